import { renderChimeSamples } from '@/audio/chime';
import { TICK_INTERVAL_MS } from '@/constants/audio';
import { listStoredRows, MINUTE_MS, shiftClock } from '@test/support/practiceSessions';
import { getPeak } from '@test/support/soundAnalysis';
import { getTimer, launchCountdown, launchStopwatch } from './support';

describe('a countdown that reaches zero', () => {
  test('is saved as a completed session with its label', async () => {
    const app = await launchCountdown(1);
    await getTimer(app).setLabelText('Scales');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(app.stores.history.getState().sessions).toMatchObject([
      { label: 'Scales', mode: 'countdown', plannedSec: 60, actualSec: 60, completed: true },
    ]);
  });

  test('chimes at zero and not before', async () => {
    const { services } = await launchCountdown(1);
    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
    expect(services.audioOutput.hasPendingSound()).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
  });

  test('vibrates once', async () => {
    const { services } = await launchCountdown(1);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(services.haptics.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('keeps the audio session active from the countdown into the chime', async () => {
    const { services } = await launchCountdown(1);
    const deactivateSpy = jest.spyOn(services.audioSession, 'deactivate');
    await jest.advanceTimersByTimeAsync(MINUTE_MS + 1000);
    expect(deactivateSpy).not.toHaveBeenCalled();
  });

  test('releases the audio session after the chime', async () => {
    const { services } = await launchCountdown(1);
    await jest.advanceTimersByTimeAsync(MINUTE_MS + 5000);
    expect(services.audioSession.profile).toBeNull();
  });

  test('chimes from an audio tick when the screen is locked and no timeout fires', async () => {
    const { services } = await launchCountdown(1);
    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    shiftClock(MINUTE_MS);
    await jest.advanceTimersByTimeAsync(TICK_INTERVAL_MS);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
  });

  test('vibrates during a call, when the chime cannot start', async () => {
    const { services } = await launchCountdown(1);
    services.audioSession.setCallActive(true);
    await services.audioOutput.suspend();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(services.audioOutput.hasPendingSound()).toBe(false);
    expect(services.haptics.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('defers its chime and vibration until a recording stops', async () => {
    const { services, stores } = await launchCountdown(1);
    await stores.audio.requestActivity('recorder', { start() {}, stop() {} });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(services.audioOutput.hasPendingSound()).toBe(false);
    expect(services.haptics.vibrateAlert).not.toHaveBeenCalled();

    await stores.audio.releaseActivity('recorder');
    expect(services.audioOutput.hasPendingSound()).toBe(true);
    expect(services.haptics.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('is saved without a late alert when a suspended app returns', async () => {
    const { phone, services } = await launchCountdown(1);
    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    shiftClock(10 * MINUTE_MS);
    services.appLifecycle.setInForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 60 }]);
    expect(services.haptics.vibrateAlert).not.toHaveBeenCalled();
  });
});

describe('background audio', () => {
  test('is not used by a stopwatch', async () => {
    const { services } = await launchStopwatch();
    expect(services.audioOutput.isRunning()).toBe(false);
  });

  test('is released while a countdown is paused', async () => {
    const app = await launchCountdown(1);
    await getTimer(app).pauseTimer();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.services.audioOutput.isRunning()).toBe(false);
  });

  test('has a notification whose pause button pauses the countdown', async () => {
    const app = await launchCountdown(1);
    app.services.playbackNotification.pressPause();
    await jest.advanceTimersByTimeAsync(0);
    expect(getTimer(app).run?.state).toBe('paused');
  });

  test('continues if the pause from the notification cannot be stored', async () => {
    const { process, services } = await launchCountdown(1);
    process.failNext(/INSERT INTO timerRuns/);
    services.playbackNotification.pressPause();
    await jest.advanceTimersByTimeAsync(0);
    expect(services.audioOutput.isRunning()).toBe(true);
  });
});

describe('after background audio fails to start', () => {
  async function launchCountdownWithoutAudio() {
    const app = await launchCountdown(1);
    await getTimer(app).pauseTimer();
    await jest.advanceTimersByTimeAsync(0);
    app.process.failNext(/audioOutput.resume/);
    await getTimer(app).resumeTimer();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.services.audioOutput.isRunning()).toBe(false);
    return app;
  }

  test('the countdown still ends on time', async () => {
    const { phone } = await launchCountdownWithoutAudio();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 60 }]);
  });

  test('it is requested again on foregrounding', async () => {
    const { services } = await launchCountdownWithoutAudio();
    services.appLifecycle.setInForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(services.audioOutput.isRunning()).toBe(true);
  });
});

describe.each([44_100, 48_000])('the chime at %i Hz', (sampleRateHz) => {
  test('is loud without clipping', () => {
    const peak = getPeak(renderChimeSamples(sampleRateHz));
    expect(peak).toBeGreaterThan(0.4);
    expect(peak).toBeLessThan(1);
  });

  test('decays below -60 dBFS before it ends', () => {
    expect(getPeak(renderChimeSamples(sampleRateHz).slice(-100))).toBeLessThan(0.001);
  });
});
