import type { PlaybackHandle, PlaybackListener } from '@/services/clipPlayer';
import type { FakeDisk } from './fileStore';
import type { FakeProcess } from './process';

const PROGRESS_INTERVAL_MS = 100;

export function createFakeClipPlayer(disk: FakeDisk, process: FakeProcess) {
  const player = {
    isPlaying: false,
    /** The number of native players that have not been released. */
    loadedCount: 0,
    load: (uri: string, listener: PlaybackListener): Promise<PlaybackHandle> =>
      process.runOperation('clipPlayer.load', () => {
        const durationMs = disk.files.get(uri)?.durationMs;
        if (!durationMs) throw new Error(`The file ${uri} is missing or unplayable.`);
        player.loadedCount += 1;
        return createHandle(durationMs, listener);
      }),
    readDurationMs: (uri: string) =>
      process.runOperation(
        'clipPlayer.readDurationMs',
        () => disk.files.get(uri)?.durationMs ?? null,
      ),
  };

  function createHandle(durationMs: number, listener: PlaybackListener): PlaybackHandle {
    let positionMs = 0;
    let isLooping = false;
    let intervalId: ReturnType<typeof setInterval> | undefined;

    function stopPlayback() {
      player.isPlaying = false;
      clearInterval(intervalId);
    }

    function advancePosition() {
      positionMs += PROGRESS_INTERVAL_MS;
      if (isLooping) positionMs %= durationMs;
      if (positionMs < durationMs) {
        listener.onProgress(positionMs);
      } else {
        stopPlayback();
        listener.onFinish();
      }
    }

    return {
      play() {
        player.isPlaying = true;
        intervalId = setInterval(advancePosition, PROGRESS_INTERVAL_MS);
      },
      seekTo: (targetMs) =>
        process.runOperation('clipPlayer.seekTo', () => {
          positionMs = targetMs;
        }),
      setLoop(shouldLoop) {
        isLooping = shouldLoop;
      },
      getPositionMs: () => positionMs,
      release() {
        stopPlayback();
        player.loadedCount -= 1;
      },
    };
  }

  return player;
}
