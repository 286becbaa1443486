import { RECORDING_FORMATS } from '@/constants/audio';
import { beginCall, failNext, IS_IOS, phone, setAppState } from './doubles/phone';
import { createDeviceServices, testOnAndroid, testOnIos, waitForResult } from './support';

const LIMIT_MS = 600_000;

async function prepareTake(quality: keyof typeof RECORDING_FORMATS = 'standard') {
  const onAutoStop = jest.fn();
  const handle = await createDeviceServices().clipRecorder.prepare({
    ...RECORDING_FORMATS[quality],
    maxDurationSec: LIMIT_MS / 1000,
    onAutoStop,
  });
  return { handle, onAutoStop, stopTake: () => waitForResult(handle.stop()) };
}

async function recordTake(durationMs: number) {
  const take = await prepareTake();
  await take.handle.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  return take;
}

async function emitRecorderEvent(eventName: string): Promise<void> {
  phone.events.emit(`recorder.${eventName}`);
  await jest.advanceTimersByTimeAsync(1);
}

/** The expected result of `stop`: the one playable file of that duration. */
function findPlayableFile(durationMs: number) {
  const [uri] = [...phone.files].find(([, file]) => file.durationMs === durationMs) ?? [];
  return { uri, durationMs };
}

describe('prepare', () => {
  test.each([
    ['standard', 44_100, 64_000],
    ['high', 48_000, 192_000],
  ] as const)(
    '%s quality is mono AAC at %d Hz and %d bit/s',
    async (quality, sampleRate, bitRate) => {
      await prepareTake(quality);
      const expectedOptions = {
        extension: '.m4a',
        numberOfChannels: 1,
        sampleRate,
        bitRate,
        isMeteringEnabled: true,
        ...(IS_IOS
          ? { outputFormat: 'aac ', audioQuality: 127 }
          : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
      };
      // The constructor and `prepareToRecordAsync` each receive the options.
      expect(phone.encoderOptions).toEqual([expectedOptions, expectedOptions]);
    },
  );

  test('only iOS sets the audio mode', async () => {
    await prepareTake();
    const iosMode = {
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    };
    expect(phone.audioModes).toEqual(IS_IOS ? [iosMode] : []);
  });

  test('a failure releases the native recorder', async () => {
    failNext('recorder.prepare');
    await expect(prepareTake()).rejects.toThrow('Failed to prepare');
    expect(phone.unreleasedObjects.size).toBe(0);
  });
});

describe('start', () => {
  test('rejects when capture does not start', async () => {
    const { handle } = await prepareTake();
    failNext('recorder.record');
    await expect(handle.start()).rejects.toThrow(/start/);
  });

  test('a take that failed to start leaves no file', async () => {
    const { handle, stopTake } = await prepareTake();
    failNext('recorder.record');
    await Promise.allSettled([handle.start()]);
    expect(await stopTake()).toBeNull();
    expect(phone.files.size).toBe(0);
  });
});

describe('status', () => {
  test('reports the elapsed time', async () => {
    const { handle } = await recordTake(1500);
    expect(handle.getStatus().durationMs).toBe(1500);
  });

  test('a signal with a 10 dB crest factor has the same peak on both platforms', async () => {
    const { handle } = await recordTake(100);
    phone.meteringDbfs = IS_IOS ? -16 : -6;
    expect(handle.getStatus().peakDbfs).toBe(-6);
  });

  testOnIos('the estimated peak does not exceed full scale', async () => {
    const { handle } = await recordTake(100);
    phone.meteringDbfs = -3;
    expect(handle.getStatus().peakDbfs).toBe(0);
  });

  testOnAndroid('the peak is null while the platform gives no metering', async () => {
    const { handle } = await prepareTake();
    expect(handle.getStatus().peakDbfs).toBeNull();
  });

  test('can be read after stop', async () => {
    const { handle, stopTake } = await recordTake(1500);
    await stopTake();
    expect(handle.getStatus()).toEqual({ durationMs: 1500, peakDbfs: null });
  });
});

describe('stop', () => {
  test('returns the file with its duration', async () => {
    const { stopTake } = await recordTake(5000);
    expect(await stopTake()).toEqual(findPlayableFile(5000));
  });

  test('releases the native recorder', async () => {
    const { stopTake } = await recordTake(5000);
    await stopTake();
    expect(phone.unreleasedObjects.size).toBe(0);
  });

  test('is not reported as an automatic stop', async () => {
    const { stopTake, onAutoStop } = await recordTake(5000);
    await stopTake();
    await jest.advanceTimersByTimeAsync(LIMIT_MS);
    expect(onAutoStop).not.toHaveBeenCalled();
  });

  test('in the background excludes the time for which the library paused', async () => {
    const { stopTake } = await recordTake(5000);
    setAppState('background');
    await jest.advanceTimersByTimeAsync(700);
    expect(await stopTake()).toEqual(findPlayableFile(5000));
  });

  test('during a call returns the take', async () => {
    const { stopTake } = await recordTake(5000);
    beginCall();
    expect(await stopTake()).toEqual(findPlayableFile(5000));
  });

  testOnAndroid('rejects and deletes the file when the native stop fails', async () => {
    const { stopTake } = await recordTake(10);
    failNext('recorder.stop');
    await expect(stopTake()).rejects.toThrow('stop failed');
    expect([phone.files.size, phone.unreleasedObjects.size]).toEqual([0, 0]);
  });
});

describe('automatic stop', () => {
  test('the limit is reported once', async () => {
    const { stopTake, onAutoStop } = await recordTake(LIMIT_MS + 100);
    await stopTake();
    expect(onAutoStop.mock.calls).toEqual([['limit']]);
  });

  test.each([
    ['before', 0],
    ['after', 3000],
  ])('a stop %s the limit’s event returns the whole take', async (_order, delayMs) => {
    const { stopTake } = await recordTake(LIMIT_MS + delayMs);
    expect(await stopTake()).toEqual(findPlayableFile(LIMIT_MS));
  });

  testOnAndroid('stop rejects when the file was not finalized at the limit', async () => {
    failNext('recorder.stop');
    const { stopTake } = await recordTake(LIMIT_MS + 100);
    await expect(stopTake()).rejects.toThrow('stop failed');
  });

  test('an encoder error is reported', async () => {
    const { onAutoStop } = await recordTake(5000);
    await emitRecorderEvent('error');
    expect(onAutoStop.mock.calls).toEqual([['error']]);
  });

  testOnAndroid('a take that can be finalized after an error is returned', async () => {
    const { stopTake } = await recordTake(4999);
    await emitRecorderEvent('error');
    expect(await stopTake()).toEqual(findPlayableFile(5000));
  });

  testOnIos('an early finish is not mistaken for the limit', async () => {
    const { stopTake, onAutoStop } = await recordTake(5000);
    await emitRecorderEvent('earlyFinish');
    expect(onAutoStop.mock.calls).toEqual([['error']]);
    expect((await stopTake())?.durationMs).toBeCloseTo(5000, -1);
  });

  testOnIos('stop rejects after a media services reset, and keeps the file', async () => {
    const { stopTake } = await recordTake(5000);
    const [uri] = phone.files.keys();
    await emitRecorderEvent('mediaServicesReset');
    await expect(stopTake()).rejects.toThrow('Could not finalize');
    expect(phone.files.has(uri)).toBe(true);
  });
});
