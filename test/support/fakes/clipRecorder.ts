import { randomUUID } from 'node:crypto';
import type { RecordingHandle, RecordingOptions } from '@/services/clipRecorder';
import { CACHE_DIRECTORY_URI, type FakeDisk } from './fileStore';
import type { FakeProcess } from './process';

/** As on a phone, the file of a take is unplayable until `stop` finalizes it. */
export function createFakeClipRecorder(disk: FakeDisk, process: FakeProcess) {
  const recorder = {
    isMicrophoneOpen: false,
    peakDbfs: -20 as number | null,
    /** The options of each prepared take, oldest first. */
    preparedOptions: [] as RecordingOptions[],
    prepare: (options: RecordingOptions): Promise<RecordingHandle> =>
      process.runOperation('clipRecorder.prepare', () => {
        recorder.preparedOptions.push(options);
        return createHandle(options);
      }),
  };

  function createHandle(options: RecordingOptions): RecordingHandle {
    const uri = `${CACHE_DIRECTORY_URI}recording-${randomUUID()}.m4a`;
    const maxDurationMs = options.maxDurationSec * 1000;
    let startedAtMs: number | null = null;
    let limitTimeoutId: ReturnType<typeof setTimeout> | undefined;

    const getDurationMs = () =>
      startedAtMs === null ? 0 : Math.min(performance.now() - startedAtMs, maxDurationMs);

    return {
      start: () =>
        process.runOperation('clipRecorder.start', () => {
          if (recorder.isMicrophoneOpen) throw new Error('Another take is already running.');
          recorder.isMicrophoneOpen = true;
          startedAtMs = performance.now();
          limitTimeoutId = setTimeout(() => options.onAutoStop('limit'), maxDurationMs);
          disk.files.set(uri, { sizeBytes: 4096, modifiedAtMs: Date.now(), durationMs: null });
        }),

      getStatus: () => ({ durationMs: getDurationMs(), peakDbfs: recorder.peakDbfs }),

      stop() {
        // The native recorder is freed even if the file cannot be finalized.
        recorder.isMicrophoneOpen = false;
        clearTimeout(limitTimeoutId);
        return process.runOperation('clipRecorder.stop', () => {
          if (startedAtMs === null) return null;
          const durationMs = getDurationMs();
          const sizeBytes = Math.round((options.bitsPerSecond / 8) * (durationMs / 1000));
          disk.files.set(uri, { sizeBytes, modifiedAtMs: Date.now(), durationMs });
          return { uri, durationMs };
        });
      },
    };
  }

  return recorder;
}
