import type { AudioRecorder, RecordingStatus as FinishEvent } from 'expo-audio';
import { Platform } from 'react-native';
import type { RecordedFile, RecordingHandle, RecordingOptions } from '@/services/clipRecorder';
import { logError } from './errorLog';
import { fileStore } from './fileStore';

// Android meters the peak and iOS the average power. An instrument's peaks are typically this far
// above its average.
const METERING_TO_PEAK_DB = Platform.OS === 'ios' ? 10 : 0;
// Covers the drift between the recorder's clock and `performance.now()`.
const LIMIT_TOLERANCE_MS = 1000;

function estimatePeakDbfs(meteringDbfs: number | undefined): number | null {
  return meteringDbfs === undefined ? null : Math.min(meteringDbfs + METERING_TO_PEAK_DB, 0);
}

function waitForFinish(recorder: AudioRecorder): Promise<FinishEvent> {
  return new Promise((resolve) => {
    const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
      if (!event.isFinished) return;
      subscription.remove();
      resolve(event);
    });
  });
}

// After a media services reset, iOS reports no error but also no URL.
const isFailure = (event: FinishEvent) => event.hasError || !event.url;

/** Takes ownership of `recorder`, which is prepared to write `uri`, and releases it in `stop`. */
export function createRecordingHandle(
  recorder: AudioRecorder,
  uri: string,
  { maxDurationSec, onAutoStop }: RecordingOptions,
): RecordingHandle {
  const maxDurationMs = maxDurationSec * 1000;
  const firstFinish = waitForFinish(recorder);
  let startedAtMs: number | null = null;
  let finalDurationMs: number | null = null;

  /** The native duration excludes pauses, but is zero once the recorder has stopped itself. */
  function resolveDurationMs(nativeDurationMs: number): number {
    if (startedAtMs === null) return 0;
    const durationMs = nativeDurationMs > 0 ? nativeDurationMs : performance.now() - startedAtMs;
    return Math.min(Math.round(durationMs), maxDurationMs);
  }

  function reportAutoStop(event: FinishEvent): void {
    if (finalDurationMs !== null) return;
    const durationMs = resolveDurationMs(recorder.getStatus().durationMillis);
    // iOS reports success also when it gave up early, so the duration identifies the limit.
    const isAtLimit = !isFailure(event) && durationMs >= maxDurationMs - LIMIT_TOLERANCE_MS;
    finalDurationMs = isAtLimit ? maxDurationMs : durationMs;
    onAutoStop(isAtLimit ? 'limit' : 'error');
  }

  /** Resolves with `null` on iOS, where the file is complete as soon as the native stop is. */
  async function stopNativeRecorder(): Promise<FinishEvent | null> {
    // On Android a failed stop also resolves, and only the event tells the two apart.
    const finish = Platform.OS === 'android' ? waitForFinish(recorder) : null;
    await recorder.stop();
    return finish;
  }

  async function finalizeFile(): Promise<RecordedFile | null> {
    const { canRecord, durationMillis } = recorder.getStatus();
    finalDurationMs ??= resolveDurationMs(durationMillis);
    if (startedAtMs === null) {
      // Preparing created an empty file, which the next launch would report as a lost take.
      await fileStore.deleteFile(uri).catch(logError);
      return null;
    }

    // A media services reset on iOS leaves the recorder prepared again, with a different file.
    const isOpen = canRecord && recorder.uri === uri;
    const event = await (isOpen ? stopNativeRecorder() : firstFinish);
    if (event && isFailure(event)) {
      // Android's file is invalid. The iOS file may be playable, so the next launch decides.
      if (Platform.OS === 'android') await fileStore.deleteFile(uri).catch(logError);
      throw new Error(`Could not finalize ${uri}: ${event.error}`);
    }
    return { uri, durationMs: finalDurationMs };
  }

  firstFinish.then(reportAutoStop).catch(logError);

  return {
    async start() {
      recorder.record({ forDuration: maxDurationSec });
      // After a failed start on iOS, `getStatus()` still reports recording. This property does not.
      if (!recorder.isRecording) throw new Error(`The recorder for ${uri} did not start.`);
      startedAtMs = performance.now();
    },

    getStatus() {
      if (finalDurationMs !== null) return { durationMs: finalDurationMs, peakDbfs: null };
      const { durationMillis, metering } = recorder.getStatus();
      return {
        durationMs: resolveDurationMs(durationMillis),
        peakDbfs: estimatePeakDbfs(metering),
      };
    },

    // iOS starts any recorder that is still prepared when the app returns to the foreground.
    stop: () => finalizeFile().finally(() => recorder.release()),
  };
}
