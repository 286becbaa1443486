import { OUTPUT_DRAIN_MS, TICK_INTERVAL_MS } from '@/constants/audio';
import type { ToneConfig } from '@/lib/tone/config';
import { launchStores } from '@test/support/launchStores';

async function launchPlayingTone(changes: Partial<ToneConfig> = {}) {
  const app = await launchStores();
  const { context } = app.services.audioOutput;
  const oscillator = context.createOscillator();
  jest.spyOn(context, 'createOscillator').mockReturnValueOnce(oscillator);
  const getTone = app.stores.tone.getState;
  await getTone().updateConfig(changes);
  await getTone().startTone();
  return { ...app, getTone, oscillator };
}

test('retunes a playing note when A4 changes', async () => {
  const { stores, oscillator } = await launchPlayingTone({ midi: 57 });
  const rampSpy = jest.spyOn(oscillator.frequency, 'linearRampToValueAtTime');
  await stores.settings.update({ a4Hz: 432 });
  jest.advanceTimersByTime(TICK_INTERVAL_MS);
  expect(rampSpy).toHaveBeenLastCalledWith(216, expect.any(Number));
});

test('keeps a typed frequency when A4 changes', async () => {
  const { stores, getTone } = await launchPlayingTone({ mode: 'frequency', frequencyHz: 1000 });
  await stores.settings.update({ a4Hz: 432 });
  expect(getTone().hz).toBe(1000);
});

test('keeps every option across launches', async () => {
  const config: ToneConfig = {
    mode: 'frequency',
    midi: 12,
    frequencyHz: 123.45,
    waveform: 'triangle',
    volume: 0.25,
  };
  const { phone } = await launchPlayingTone(config);
  const { stores } = await launchStores(phone);
  expect(stores.tone.getState().config).toEqual(config);
});

test('fades out while the coordinator is busy', async () => {
  const { services, stores, getTone } = await launchPlayingTone();
  void stores.audio.requestActivity('tuner', { start: () => new Promise(() => {}), stop() {} });
  await jest.advanceTimersByTimeAsync(200);
  expect(services.audioOutput.hasPendingSound()).toBe(true);
  void getTone().stopTone();
  jest.advanceTimersByTime(OUTPUT_DRAIN_MS);
  expect(services.audioOutput.hasPendingSound()).toBe(false);
});

test('leaves no fade to be played after a call', async () => {
  const { services } = await launchPlayingTone();
  services.audioSession.setCallActive(true);
  expect(services.audioOutput.hasPendingSound()).toBe(false);
});

test('stops with a toast when a call arrives', async () => {
  const { services, toasts, getTone } = await launchPlayingTone();
  services.audioSession.setCallActive(true);
  expect(getTone().isPlaying).toBe(false);
  expect(toasts).toEqual([expect.stringContaining('Tone stopped for a call')]);
});

test('shows a toast when started during a call', async () => {
  const { services, stores, toasts } = await launchStores();
  services.audioSession.setCallActive(true);
  await stores.tone.getState().startTone();
  expect(stores.tone.getState().isPlaying).toBe(false);
  expect(toasts).toEqual([expect.stringContaining('Couldn’t play the tone')]);
});
