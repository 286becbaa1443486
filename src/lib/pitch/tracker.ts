import { createDecimator } from './decimator';
import { createPipeline, SIGNAL_HISTORY_SEC, type PitchReading } from './pipeline';

export type { PitchReading };

export type PitchTracker = {
  /**
   * Takes the next microphone frame, usually 2048 samples, and returns the pitch at its end, or
   * null while no note sounds. The frame is not kept, so the caller may reuse it.
   */
  push(frame: Float32Array): PitchReading | null;
};

/**
 * The pipeline runs once per hop and counts some intervals in hops, so a hop stays near the 46 ms
 * of a usual frame: longer frames are split, and shorter ones are collected.
 */
const MIN_HOP_SEC = 0.032;
const MAX_HOP_SEC = 0.065;

/** Creates a tracker for one continuous stream at `sampleRateHz`, which is 16 kHz or more. */
export function createPitchTracker(sampleRateHz: number): PitchTracker {
  const maxHopLength = Math.ceil(MAX_HOP_SEC * sampleRateHz);
  const decimator = createDecimator(sampleRateHz, maxHopLength, SIGNAL_HISTORY_SEC);
  const analyzeHop = createPipeline(decimator.signal);
  let pendingSec = 0;
  let reading: PitchReading | null = null;

  function push(frame: Float32Array): PitchReading | null {
    const hopCount = Math.ceil(frame.length / maxHopLength);
    for (let hopIndex = 0; hopIndex < hopCount; hopIndex++) {
      const startIndex = Math.floor((hopIndex * frame.length) / hopCount);
      const endIndex = Math.floor(((hopIndex + 1) * frame.length) / hopCount);
      decimator.pushBlock(frame.subarray(startIndex, endIndex));
      pendingSec += (endIndex - startIndex) / sampleRateHz;
      if (pendingSec >= MIN_HOP_SEC) {
        reading = analyzeHop(pendingSec);
        pendingSec = 0;
      }
    }
    return reading;
  }

  return { push };
}
