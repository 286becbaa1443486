import { TICK_INTERVAL_MS } from '@/constants/audio';
import { openRepository } from '@/db/repository';
import type { MetronomeConfig } from '@/lib/metronome/config';
import { createMetronomeStore } from '@/store/metronomeStore';
import { createTryOperation } from '@/store/notifier';
import { createFakeClickScheduler } from '@test/support/fakes/clickScheduler';
import { launchStores } from '@test/support/launchStores';

async function launchPlayingMetronome(changes: Partial<MetronomeConfig> = {}) {
  const app = await launchStores();
  const getMetronome = app.stores.metronome.getState;
  await getMetronome().updateConfig(changes);
  await getMetronome().startMetronome();
  return { ...app, getMetronome };
}

describe('with a fake scheduler', () => {
  async function createStoreWithFakeScheduler() {
    const { services, stores } = await launchStores();
    const notifier = { showInfo() {}, showWarning() {}, showError() {} };
    const repository = await openRepository(await services.openDatabase());
    const tryOperation = createTryOperation(notifier, services.logError);
    const context = { ...stores, services, repository, notifier, tryOperation };
    const scheduler = createFakeClickScheduler();
    const store = await createMetronomeStore(context, scheduler);
    return { metronome: store.getState(), scheduledTimesSec: scheduler.scheduledTimesSec };
  }

  test('schedules the configured clicks between start and stop', async () => {
    const { metronome, scheduledTimesSec } = await createStoreWithFakeScheduler();
    await metronome.updateConfig({ bpm: 60, subdivision: 2 });
    await metronome.startMetronome();
    jest.advanceTimersByTime(3999);
    await metronome.stopMetronome();
    jest.advanceTimersByTime(5000);
    expect(scheduledTimesSec).toEqual([0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]);
  });

  test('passes a new tempo on without restarting', async () => {
    const { metronome, scheduledTimesSec } = await createStoreWithFakeScheduler();
    await metronome.updateConfig({ bpm: 60 });
    await metronome.startMetronome();
    await metronome.updateConfig({ bpm: 120 });
    jest.advanceTimersByTime(2000);
    expect(scheduledTimesSec).toEqual([0, 1, 1.5, 2]);
  });

  test('ignores a second start', async () => {
    const { metronome, scheduledTimesSec } = await createStoreWithFakeScheduler();
    await metronome.startMetronome();
    await metronome.startMetronome();
    expect(scheduledTimesSec).toEqual([0]);
  });
});

test('keeps every option across launches', async () => {
  const config: MetronomeConfig = {
    bpm: 132,
    beatsPerBar: 3,
    beatUnit: 8,
    isCompound: true,
    subdivision: 3,
    accentFirst: false,
    beatPattern: ['plain', 'accented', 'silent'],
    sound: 'wood',
    volume: 0.4,
    haptics: true,
  };
  const { phone } = await launchPlayingMetronome(config);
  const { stores } = await launchStores(phone);
  expect(stores.metronome.getState().config).toEqual(config);
});

describe('haptics', () => {
  test('fire on main beats only, except silent ones', async () => {
    const { services } = await launchPlayingMetronome({
      bpm: 60,
      subdivision: 4,
      beatPattern: ['accented', 'plain', 'silent', 'plain'],
      haptics: true,
    });
    jest.advanceTimersByTime(4000);
    expect(services.haptics.vibrateBeat.mock.calls).toEqual([[true], [false], [false]]);
  });

  test('do not fire while disabled', async () => {
    const { services } = await launchPlayingMetronome({ haptics: false });
    jest.advanceTimersByTime(4000);
    expect(services.haptics.vibrateBeat).not.toHaveBeenCalled();
  });

  test('fire from the tick in the background, where timeouts stop', async () => {
    const { services } = await launchPlayingMetronome({ bpm: 60, haptics: true });
    services.appLifecycle.setInForeground(false);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation();
    jest.advanceTimersByTime(4000);
    setTimeoutSpy.mockRestore();
    expect(services.haptics.vibrateBeat).toHaveBeenCalledTimes(4);
  });
});

describe('current beat', () => {
  test('follows the audio clock within 2 ms', async () => {
    const { services, stores } = await launchPlayingMetronome({ bpm: 97 });
    const delaysSec: number[] = [];
    stores.metronome.subscribe(({ currentBeat }) => {
      if (currentBeat)
        delaysSec.push(services.audioOutput.context.currentTime - currentBeat.timeSec);
    });
    jest.advanceTimersByTime(60_000);
    expect(delaysSec).toHaveLength(97);
    expect(Math.max(...delaysSec.map(Math.abs))).toBeLessThan(0.002);
  });

  test('does not advance while the audio clock is halted', async () => {
    const { services, getMetronome } = await launchPlayingMetronome({ bpm: 120 });
    jest.advanceTimersByTime(TICK_INTERVAL_MS);
    await services.audioOutput.suspend();
    jest.advanceTimersByTime(1200);
    expect(getMetronome().currentBeat?.index).toBe(0);
  });
});

describe('playback', () => {
  test('stops at once while the coordinator is busy', async () => {
    const { services, stores, getMetronome } = await launchPlayingMetronome();
    void stores.audio.requestActivity('tuner', { start: () => new Promise(() => {}), stop() {} });
    await jest.advanceTimersByTimeAsync(200);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
    void getMetronome().stopMetronome();
    expect(services.audioOutput.hasPendingSound()).toBe(false);
  });

  test('continues in the background', async () => {
    const { services } = await launchPlayingMetronome();
    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
  });

  test('stops from the notification without a toast', async () => {
    const { services, toasts, getMetronome } = await launchPlayingMetronome();
    services.playbackNotification.pressPause();
    expect(getMetronome().isPlaying).toBe(false);
    expect(toasts).toEqual([]);
  });

  test('stops with a toast when a recording starts', async () => {
    const { stores, toasts, getMetronome } = await launchPlayingMetronome();
    await stores.audio.requestActivity('recorder', { start() {}, stop() {} });
    expect(getMetronome().isPlaying).toBe(false);
    expect(toasts).toEqual(['Metronome stopped, so that it stays out of your recording.']);
  });

  test('stops with a toast when a call arrives', async () => {
    const { services, toasts, getMetronome } = await launchPlayingMetronome();
    services.audioSession.setCallActive(true);
    expect(getMetronome().isPlaying).toBe(false);
    expect(toasts).toEqual([expect.stringContaining('Metronome stopped for a call')]);
  });

  test('stops with a toast when the output fails to start', async () => {
    const { process, stores, toasts } = await launchStores();
    process.failNext(/audioOutput.resume/);
    await stores.metronome.getState().startMetronome();
    expect(stores.metronome.getState().isPlaying).toBe(false);
    expect(toasts).toEqual([expect.stringContaining('Couldn’t play the metronome')]);
  });
});
