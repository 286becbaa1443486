import { DOCUMENT_URI, failNext, phone, setAppState, writeAudioFile } from './doubles/phone';
import { createDeviceServices, testOnAndroid, testOnIos, waitForResult } from './support';

const CLIP_URI = `${DOCUMENT_URI}clips/take.m4a`;

async function loadClip(services = createDeviceServices()) {
  const listener = {
    onProgress: jest.fn(),
    onFinish: jest.fn(),
    onPause: jest.fn(),
    onError: jest.fn(),
  };
  const handle = await waitForResult(services.clipPlayer.load(CLIP_URI, listener));
  return { handle, listener, services };
}

const readDurationMs = () =>
  waitForResult(createDeviceServices().clipPlayer.readDurationMs(CLIP_URI));

beforeEach(() => writeAudioFile(CLIP_URI, 3000));

describe('playback', () => {
  test('reports progress ten times a second', async () => {
    const { handle, listener } = await loadClip();
    handle.play();
    await jest.advanceTimersByTimeAsync(300);
    expect(listener.onProgress.mock.calls).toEqual([[100], [200], [300]]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with loop set to %s the end is reported %d times', async (isLooping, expectedCount) => {
    const { handle, listener } = await loadClip();
    handle.setLoop(isLooping);
    handle.play();
    await jest.advanceTimersByTimeAsync(7000);
    expect(listener.onFinish).toHaveBeenCalledTimes(expectedCount);
  });

  test('seeks to the exact position', async () => {
    const { handle } = await loadClip();
    await handle.seekTo(1750);
    expect(handle.getPositionMs()).toBe(1750);
  });

  test('a clip that was released in the background does not resume', async () => {
    const { handle, listener } = await loadClip();
    handle.play();
    setAppState('background');
    handle.release();
    setAppState('active');
    await jest.advanceTimersByTimeAsync(500);
    expect(listener.onProgress).not.toHaveBeenCalled();
    expect(phone.unreleasedObjects.size).toBe(0);
  });

  test('an unplayable file rejects and releases the native player', async () => {
    writeAudioFile(CLIP_URI, null);
    await expect(loadClip()).rejects.toThrow('Could not load');
    expect(phone.unreleasedObjects.size).toBe(0);
  });

  testOnIos('unplugging the headphones is reported as a pause', async () => {
    const { handle, listener } = await loadClip();
    handle.play();
    phone.events.emit('routeChange', { reason: 'OldDeviceUnavailable' });
    expect(listener.onPause).toHaveBeenCalledTimes(1);
  });

  testOnIos('release leaves the session active for the metronome', async () => {
    const { handle, services } = await loadClip();
    await services.audioSession.activate('play');
    handle.play();
    handle.release();
    expect(phone.session.isActive).toBe(true);
  });

  testOnIos('loading does not overwrite the session', async () => {
    await loadClip();
    expect(phone.audioModes).toEqual([]);
  });

  testOnAndroid('playing does not interrupt the app’s own focus', async () => {
    const { handle, services } = await loadClip();
    const onInterruption = jest.fn();
    services.audioSession.subscribeToInterruptions(onInterruption);
    services.audioSession.setFocus('exclusive');
    handle.play();
    expect(onInterruption).not.toHaveBeenCalled();
  });

  testOnAndroid('the audio mode is set only for the first clip', async () => {
    const { services } = await loadClip();
    await loadClip(services);
    expect(phone.audioModes).toEqual([
      { interruptionMode: 'mixWithOthers', playsInSilentMode: true },
    ]);
  });
});

describe('readDurationMs', () => {
  test('reads the duration of a playable file', async () => {
    expect(await readDurationMs()).toBe(3000);
  });

  test('releases the native player', async () => {
    await readDurationMs();
    expect(phone.unreleasedObjects.size).toBe(0);
  });

  test('resolves with null for an unplayable file', async () => {
    writeAudioFile(CLIP_URI, null);
    expect(await readDurationMs()).toBeNull();
  });

  test('rejects when the player never loads', async () => {
    failNext('player.load');
    await expect(readDurationMs()).rejects.toThrow('did not load');
  });

  testOnAndroid('rejects when the decoder fails for a reason other than the file', async () => {
    failNext('player.decoder');
    await expect(readDurationMs()).rejects.toThrow('MediaCodecAudioRenderer');
  });
});
