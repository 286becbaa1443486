import { createFakePhone, type FakePhoneOptions } from '@test/support/fakePhone';
import { launchStores } from '@test/support/launchStores';

async function openTuner(options?: FakePhoneOptions) {
  const app = await launchStores(await createFakePhone(options));
  const getTunerState = app.stores.tuner.getState;
  const microphone = app.services.pitchSource;
  await app.stores.presets.getState().selectPreset('guitar');
  microphone.hz = 110;
  getTunerState().setFocused(true);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...app, getTunerState, microphone };
}

describe('the microphone', () => {
  test('stays closed without permission', async () => {
    const { microphone } = await openTuner({ permission: 'denied' });
    expect(microphone.isOpen).toBe(false);
  });

  test('closes when the user leaves while it is still opening', async () => {
    const { stores, services } = await launchStores();
    const { start } = services.pitchSource;
    services.pitchSource.start = async (...callbacks) => {
      stores.tuner.getState().setFocused(false);
      await start(...callbacks);
    };
    const stopSpy = jest.spyOn(services.pitchSource, 'stop');
    stores.tuner.getState().setFocused(true);
    await jest.advanceTimersByTimeAsync(100);
    expect(stopSpy).toHaveBeenCalledTimes(1);
    expect(services.pitchSource.isOpen).toBe(false);
  });

  test('is closed only while the app is in the background', async () => {
    const { services, microphone } = await openTuner();
    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(5000);
    expect(microphone.isOpen).toBe(false);
    services.appLifecycle.setInForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(microphone.isOpen).toBe(true);
  });

  test('stays closed after the permission is revoked in the background', async () => {
    const { services, microphone } = await openTuner();
    services.appLifecycle.setInForeground(false);
    services.microphonePermission.status = 'blocked';
    services.appLifecycle.setInForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(microphone.isOpen).toBe(false);
  });

  test('opens by itself after a call during which it was requested', async () => {
    const { services, microphone, getTunerState } = await openTuner();
    services.audioSession.setCallActive(true);
    await jest.advanceTimersByTimeAsync(0);
    getTunerState().retryMicrophone();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getTunerState().microphoneStatus).toBe('busy');
    services.audioSession.setCallActive(false);
    await jest.advanceTimersByTimeAsync(1500);
    expect(microphone.isOpen).toBe(true);
  });

  test('fails when it cannot be opened', async () => {
    const { process, getTunerState } = await openTuner();
    process.failNext(/pitchSource.start/);
    getTunerState().retryMicrophone();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getTunerState().microphoneStatus).toBe('failed');
  });

  test('restarts once after a second without frames, and then fails', async () => {
    const { microphone, getTunerState } = await openTuner();
    const startSpy = jest.spyOn(microphone, 'start');
    microphone.isStalled = true;
    await jest.advanceTimersByTimeAsync(10_000);
    expect(startSpy).toHaveBeenCalledTimes(1);
    expect(getTunerState()).toMatchObject({
      microphoneStatus: 'failed',
      tuning: { reading: null },
    });
  });

  test('restarts for each of two separate input changes', async () => {
    const { microphone, getTunerState } = await openTuner();
    const startSpy = jest.spyOn(microphone, 'start');
    microphone.requireRestart();
    await jest.advanceTimersByTimeAsync(2500);
    microphone.requireRestart();
    await jest.advanceTimersByTimeAsync(500);
    expect(startSpy).toHaveBeenCalledTimes(2);
    expect(getTunerState().microphoneStatus).toBe('open');
  });

  test('is reported as muted after five seconds of zero samples', async () => {
    const { microphone, getTunerState } = await openTuner();
    microphone.hz = null;
    await jest.advanceTimersByTimeAsync(5200);
    expect(getTunerState().microphoneStatus).toBe('muted');
  });
});

describe('tuned strings', () => {
  type App = Awaited<ReturnType<typeof openTuner>>;

  test.each<[string, (app: App) => unknown]>([
    ['the preset changes', ({ stores }) => stores.presets.getState().selectPreset('bass')],
    ['A4 changes', ({ stores }) => stores.settings.update({ a4Hz: 442 })],
    ['the user leaves the screen', ({ getTunerState }) => getTunerState().setFocused(false)],
  ])('reset when %s', async (_description, applyChange) => {
    const app = await openTuner();
    await applyChange(app);
    expect(app.getTunerState().tuning.progress.tunedStringIndexes).toEqual([]);
  });

  test('remain when the note names change', async () => {
    const { stores, getTunerState } = await openTuner();
    await stores.settings.update({ noteNaming: 'flats' });
    expect(getTunerState().tuning.progress.tunedStringIndexes).toEqual([1]);
  });
});

test.each([
  { hz: 880, durationMs: 300, expectedMidi: undefined },
  { hz: 880, durationMs: 600, expectedMidi: 81 },
  { hz: 440, durationMs: 300, expectedMidi: 69 },
])(
  'reads $hz Hz as $expectedMidi after $durationMs ms beside the metronome',
  async ({ hz, durationMs, expectedMidi }) => {
    const { stores, microphone, getTunerState } = await openTuner();
    microphone.hz = null;
    await stores.metronome.getState().startMetronome();
    await jest.advanceTimersByTimeAsync(1000);
    microphone.hz = hz;
    await jest.advanceTimersByTimeAsync(durationMs);
    expect(getTunerState().tuning.reading?.heardMidi).toBe(expectedMidi);
  },
);

describe('the reference tone', () => {
  test('suppresses the reading while it plays', async () => {
    const { services, getTunerState } = await openTuner();
    getTunerState().playTargetTone();
    await jest.advanceTimersByTimeAsync(1000);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
    expect(getTunerState().tuning.reading).toBeNull();
  });

  test('lets the reading resume after it has ended', async () => {
    const { getTunerState } = await openTuner();
    getTunerState().playTargetTone();
    await jest.advanceTimersByTimeAsync(2600);
    expect(getTunerState().tuning.reading?.status).toBe('inTune');
  });
});

test.each([
  { isScreenReaderEnabled: true, expectedCalls: [['A2, in tune']] },
  { isScreenReaderEnabled: false, expectedCalls: [] },
])(
  'announces $expectedCalls when the screen reader is $isScreenReaderEnabled',
  async ({ isScreenReaderEnabled, expectedCalls }) => {
    const { services } = await openTuner({ isScreenReaderEnabled });
    expect(services.screenReader.announce.mock.calls).toEqual(expectedCalls);
  },
);
