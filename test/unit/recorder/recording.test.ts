import { launchWithLibrary, listClips, recordClip, runTake } from '@test/support/clips';
import { createFakePhone } from '@test/support/fakePhone';
import type { LaunchedStores } from '@test/support/launchStores';

let app: LaunchedStores;
const getRecorder = () => app.stores.recorder.getState();

beforeEach(async () => {
  app = await launchWithLibrary();
});

describe('starting a take', () => {
  test.each([
    ['standard', 44_100, 64_000],
    ['high', 48_000, 192_000],
  ] as const)(
    'requests %s quality as %i Hz at %i bit/s',
    async (quality, sampleRateHz, bitsPerSecond) => {
      await app.stores.settings.update({ recordQuality: quality });
      await runTake(app);
      expect(app.services.clipRecorder.preparedOptions).toMatchObject([
        { sampleRateHz, bitsPerSecond },
      ]);
    },
  );

  test('stops if the permission turns out to have been revoked in the background', async () => {
    const { appLifecycle, microphonePermission, clipRecorder } = app.services;
    appLifecycle.setInForeground(false);
    microphonePermission.status = 'blocked';
    appLifecycle.setInForeground(true);
    await getRecorder().startRecording();
    expect(clipRecorder.isMicrophoneOpen).toBe(false);
  });

  test('starts one take for two simultaneous requests', async () => {
    await Promise.all([getRecorder().startRecording(), getRecorder().startRecording()]);
    expect(app.services.clipRecorder.preparedOptions).toHaveLength(1);
    expect(getRecorder().status).toBe('recording');
  });

  test('stops the metronome and says why', async () => {
    await app.stores.metronome.getState().startMetronome();
    await runTake(app);
    expect(app.stores.audio.getState().runningActivities).toEqual(['recorder']);
    expect(app.toasts).toEqual([expect.stringMatching(/metronome/i)]);
  });

  test('is refused with less than 50 MB free', async () => {
    app.phone.disk.freeBytes = 49_999_999;
    await runTake(app);
    expect(getRecorder().status).toBe('idle');
    expect(app.toasts).toEqual(['Not enough storage.']);
  });

  test.each([50_000_000, null])('is allowed when the free space is %s', async (freeBytes) => {
    app.phone.disk.freeBytes = freeBytes;
    await runTake(app);
    expect(getRecorder().status).toBe('recording');
  });

  test('is allowed when reading the free space fails', async () => {
    app.process.failNext(/getFreeBytes/);
    await runTake(app);
    expect(getRecorder().status).toBe('recording');
  });

  test('leaves the microphone closed without permission', async () => {
    app = await launchWithLibrary(await createFakePhone({ permission: 'denied' }));
    await runTake(app);
    expect(app.services.clipRecorder.isMicrophoneOpen).toBe(false);
  });

  test('is canceled by a stop during the storage check', async () => {
    await Promise.all([getRecorder().startRecording(), getRecorder().stopRecording()]);
    expect(getRecorder().status).toBe('idle');
    expect(app.services.clipRecorder.preparedOptions).toEqual([]);
  });

  test('is canceled when the app goes to the background first', async () => {
    const start = getRecorder().startRecording();
    app.services.appLifecycle.setInForeground(false);
    await start;
    expect(getRecorder().status).toBe('idle');
    expect(app.services.clipRecorder.isMicrophoneOpen).toBe(false);
  });

  describe.each([
    /audioSession.activate play/,
    /clipRecorder.prepare/,
    /audioSession.activate record/,
    /clipRecorder.start/,
  ])('when %s fails', (operation) => {
    beforeEach(async () => {
      app.process.failNext(operation);
      await runTake(app);
    });

    test('reports the failure once', () => {
      expect(app.toasts).toEqual([expect.stringContaining('Couldn’t start recording.')]);
    });

    test('records on the next attempt', async () => {
      await recordClip(app);
      expect(listClips(app)).toMatchObject([{ durationMs: 5000 }]);
    });
  });
});

describe('a running take', () => {
  test('counts whole seconds', async () => {
    await runTake(app, 42_900);
    expect(getRecorder().elapsedSec).toBe(42);
  });

  test('appends each level to the meter', async () => {
    app.services.clipRecorder.peakDbfs = 0;
    await runTake(app, 100);
    expect(getRecorder().recentLevels.slice(-3)).toEqual([0, 1, 1]);
  });

  test('keeps the screen on until it stops', async () => {
    await runTake(app);
    expect(app.services.keepAwake.isScreenKeptOn()).toBe(true);
    await getRecorder().stopRecording();
    expect(app.services.keepAwake.isScreenKeptOn()).toBe(false);
  });

  test('keeps its quality when the setting changes', async () => {
    await runTake(app);
    await app.stores.settings.update({ recordQuality: 'high' });
    await getRecorder().stopRecording();
    expect(listClips(app)).toMatchObject([{ quality: 'standard' }]);
  });

  test('ignores a late stop event of the previous take', async () => {
    await recordClip(app);
    await runTake(app);
    app.services.clipRecorder.preparedOptions[0].onAutoStop('limit');
    expect(getRecorder().status).toBe('recording');
  });
});

describe('ending a take', () => {
  const STOP_TRIGGERS = {
    button: () => void getRecorder().stopRecording(),
    limit: () => app.services.clipRecorder.preparedOptions[0].onAutoStop('limit'),
    error: () => app.services.clipRecorder.preparedOptions[0].onAutoStop('error'),
    call: () => app.services.audioSession.setCallActive(true),
    background: () => app.services.appLifecycle.setInForeground(false),
  };
  const CAUSES = ['button', 'limit', 'error', 'call', 'background'] as const;
  const CAUSE_PAIRS = CAUSES.flatMap((first) => CAUSES.map((second) => [first, second] as const));

  test('lists the clip with its default name, duration and size', async () => {
    expect(await recordClip(app, 5000)).toMatchObject({
      name: 'Clip 2027-01-07 18:00',
      durationMs: 5000,
      sizeBytes: 40_000,
      loop: false,
    });
  });

  test('stores a waveform of the levels', async () => {
    app.services.clipRecorder.peakDbfs = -40;
    await runTake(app);
    app.services.clipRecorder.peakDbfs = 0;
    await jest.advanceTimersByTimeAsync(5000);
    await getRecorder().stopRecording();
    const [{ waveform }] = listClips(await launchWithLibrary(app.phone));
    expect([waveform.at(0), waveform.at(-1)]).toEqual([0.1, 1]);
  });

  test('stops by itself after ten minutes', async () => {
    await runTake(app, 601_000);
    expect(listClips(app)).toMatchObject([{ durationMs: 600_000 }]);
  });

  test.each([
    ['limit', 'at the 10-minute limit'],
    ['call', 'for a call'],
    ['background', 'when you left Pegbox'],
    ['error', 'the microphone failed'],
  ] as const)('explains a stop caused by %s', async (cause, explanation) => {
    await runTake(app);
    STOP_TRIGGERS[cause]();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.toasts).toEqual([expect.stringContaining(explanation)]);
  });

  // The clock does not advance, because Android runs no timers in the background.
  test.each(CAUSE_PAIRS)('saves once when %s and %s coincide', async (firstCause, secondCause) => {
    await runTake(app);
    STOP_TRIGGERS[firstCause]();
    STOP_TRIGGERS[secondCause]();
    await jest.advanceTimersByTimeAsync(0);
    expect(listClips(app)).toMatchObject([{ durationMs: 5000 }]);
    expect(app.phone.disk.files.size).toBe(1);
    expect(getRecorder().status).toBe('idle');
  });

  test('discards a take that holds no audio', async () => {
    await recordClip(app, 0);
    expect(app.phone.disk.files.size).toBe(0);
    expect(app.toasts).toEqual(['Nothing was recorded, so no clip was saved.']);
  });
});
