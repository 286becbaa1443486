export interface RecordingOptions {
  sampleRateHz: number;
  bitsPerSecond: number;
  maxDurationSec: number;
  /** Called when capture ends without `stop`. The caller must still call `stop`. */
  onAutoStop(cause: 'limit' | 'error'): void;
}

export interface RecordingStatus {
  durationMs: number;
  /** Estimated peak level since the previous call, or `null` when the platform gives none. */
  peakDbfs: number | null;
}

export interface RecordedFile {
  /** A file in the recorder's cache directory. */
  uri: string;
  durationMs: number;
}

export interface RecordingHandle {
  /** Opens the microphone, and rejects if capture does not start. */
  start(): Promise<void>;
  getStatus(): RecordingStatus;
  /**
   * Ends capture and frees the native recorder. Call it exactly once for each handle. Resolves
   * with `null` if capture never started, and rejects if the file could not be finalized.
   */
  stop(): Promise<RecordedFile | null>;
}

export interface ClipRecorder {
  /** Prepares one mono recording. The microphone stays closed until `start`. */
  prepare(options: RecordingOptions): Promise<RecordingHandle>;
}
