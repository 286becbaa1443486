export interface AudioFrame {
  /** `FRAME_SAMPLE_COUNT` mono samples. The array is valid only during the callback. */
  samples: Float32Array;
  /** Sent with each frame, because 48 kHz audio analysed as 44.1 kHz reads 147 cents flat. */
  sampleRateHz: number;
}

export interface PitchSource {
  /**
   * Opens the microphone, and rejects if it cannot be opened. `onRestartRequired` reports that
   * the open stream is no longer reliable, after a stream error or a change of input device.
   */
  start(onFrame: (frame: AudioFrame) => void, onRestartRequired: () => void): Promise<void>;
  /** No callback runs after this call. Resolves without effect if the microphone is closed. */
  stop(): Promise<void>;
}
