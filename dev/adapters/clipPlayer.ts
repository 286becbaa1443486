import { RECORDING_FORMATS } from '@/constants/audio';
import type { ClipPlayer } from '@/services/clipPlayer';
import { readFile } from './fileStore';

const PROGRESS_INTERVAL_MS = 100;

export const browserClipPlayer: ClipPlayer = {
  async load(uri, listener) {
    const audio = new Audio(URL.createObjectURL(await readFile(uri)));
    const getPositionMs = () => audio.currentTime * 1000;
    const createMediaError = () => new Error(`Playback of ${uri} failed: ${audio.error?.message}`);
    let progressIntervalId: ReturnType<typeof setInterval> | undefined;

    function release(): void {
      clearInterval(progressIntervalId);
      audio.onended = null;
      audio.onerror = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    }

    await new Promise((resolve, reject) => {
      audio.oncanplay = resolve;
      audio.onerror = () => {
        release();
        reject(createMediaError());
      };
    });
    audio.onended = () => listener.onFinish();
    audio.onerror = () => listener.onError(createMediaError());

    return {
      getPositionMs,
      release,
      play() {
        progressIntervalId = setInterval(
          () => listener.onProgress(getPositionMs()),
          PROGRESS_INTERVAL_MS,
        );
        audio.play().catch((error: Error) => {
          // `release` aborts a pending `play`.
          if (error.name !== 'AbortError') listener.onError(error);
        });
      },
      async seekTo(positionMs) {
        audio.currentTime = positionMs / 1000;
      },
      setLoop(isLooping) {
        audio.loop = isLooping;
      },
    };
  },

  async readDurationMs(uri) {
    const encodedAudio = await (await readFile(uri)).arrayBuffer();
    const context = new OfflineAudioContext(1, 1, RECORDING_FORMATS.high.sampleRateHz);
    try {
      return (await context.decodeAudioData(encodedAudio)).duration * 1000;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'EncodingError') return null;
      throw error;
    }
  },
};
