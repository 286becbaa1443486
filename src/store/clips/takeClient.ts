import type { AudioClient, EndReason } from '@/audio/audioClient';
import { RECORDING_FORMATS } from '@/constants/audio';
import { LEVEL_POLL_INTERVAL_MS, MAX_CLIP_DURATION_SEC } from '@/constants/recorder';
import { convertDbfsToLevel, createWaveform } from '@/lib/recorder/levels';
import type { RecordQuality } from '@/lib/settings';
import type { RecordedFile, RecordingHandle } from '@/services/clipRecorder';
import type { StoreContext } from '../context';
import type { Take } from './clipFiles';

type StopCause = EndReason | 'limit' | 'error';

interface TakeOptions {
  quality: RecordQuality;
  addTake(take: Take): Promise<void>;
  /** `idle` is the last call. */
  onStatusChange(status: 'recording' | 'saving' | 'idle'): void;
  onLevel(level: number, elapsedMs: number): void;
}

const SAVED_MESSAGES: Partial<Record<StopCause, string>> = {
  limit: `Recording stopped at the ${MAX_CLIP_DURATION_SEC / 60}-minute limit. Your clip is saved.`,
  interruption: 'Recording stopped for a call or another app’s sound. Your clip is saved.',
  background: 'Recording stopped when you left Pegbox. Your clip is saved.',
  error: 'Recording stopped because the microphone failed. Your clip is saved.',
  failure: 'Recording stopped because the microphone failed. Your clip is saved.',
};
const START_FAILED_MESSAGE = 'Couldn’t start recording. Another app may be using the microphone.';
const STOP_FAILED_MESSAGE = 'Couldn’t finish the recording.';
const EMPTY_TAKE_MESSAGE = 'Nothing was recorded, so no clip was saved.';
const SAVE_FAILED_MESSAGE =
  'Couldn’t add the clip to your list. It is safe, and will appear when you restart Pegbox.';

/**
 * Records and saves one take. Every way of ending a take leads to the coordinator's single call
 * of `stop`, so causes that coincide still save it once.
 */
export function createTakeClient(
  { services, audio, notifier, tryOperation }: StoreContext,
  { quality, addTake, onStatusChange, onLevel }: TakeOptions,
): AudioClient {
  const { clipRecorder, fileStore, logError } = services;
  const levels: number[] = [];
  let phase: 'requested' | 'preparing' | 'capturing' = 'requested';
  let handle: RecordingHandle | undefined;
  let stopCause: StopCause | undefined;
  let pollIntervalId: ReturnType<typeof setInterval> | undefined;

  function pollStatus(): void {
    if (!handle) return;
    const { peakDbfs, durationMs } = handle.getStatus();
    const level = convertDbfsToLevel(peakDbfs);
    levels.push(level);
    onLevel(level, durationMs);
  }

  function handleAutoStop(cause: StopCause): void {
    if (stopCause) return;
    stopCause = cause;
    void audio.releaseActivity('recorder');
  }

  async function saveFile({ uri, durationMs }: RecordedFile): Promise<void> {
    const sizeBytes = (await fileStore.getFileInfo(uri))?.sizeBytes;
    if (!sizeBytes || durationMs === 0) {
      notifier.showWarning(EMPTY_TAKE_MESSAGE);
      await fileStore.deleteFile(uri).catch(logError);
      return;
    }
    const waveform = createWaveform(levels);
    await addTake({ uri, durationMs, sizeBytes, quality, waveform, endedAt: new Date() });
    const message = stopCause && SAVED_MESSAGES[stopCause];
    if (message) notifier.showInfo(message);
    else services.screenReader.announce('Clip saved');
  }

  return {
    async prepare() {
      phase = 'preparing';
      handle = await clipRecorder.prepare({
        ...RECORDING_FORMATS[quality],
        maxDurationSec: MAX_CLIP_DURATION_SEC,
        onAutoStop: handleAutoStop,
      });
    },

    async start() {
      await handle?.start();
      if (stopCause) return;
      phase = 'capturing';
      pollIntervalId = setInterval(pollStatus, LEVEL_POLL_INTERVAL_MS);
      onStatusChange('recording');
    },

    onEnd(reason) {
      stopCause ??= reason;
      clearInterval(pollIntervalId);
      if (reason === 'failure' && phase !== 'capturing') notifier.showError(START_FAILED_MESSAGE);
      // The coordinator does not call `stop` for a client that it never prepared.
      onStatusChange(phase === 'requested' ? 'idle' : 'saving');
    },

    async stop() {
      await tryOperation(STOP_FAILED_MESSAGE, async () => {
        const file = await handle?.stop();
        if (file) await tryOperation(SAVE_FAILED_MESSAGE, () => saveFile(file));
      });
      onStatusChange('idle');
    },
  };
}
