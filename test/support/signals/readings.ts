import { createPitchTracker, type PitchReading, type PitchTracker } from '@/lib/pitch/tracker';

import { DEFAULT_SAMPLE_RATE_HZ, FRAME_LENGTH, splitIntoFrames } from './signal';

/** The tracker's answer to the frame that ends at `timeSec`. */
export type TimedReading = { timeSec: number; reading: PitchReading | null };

export type TrackingOptions = {
  /** Frames that end before this time are tracked but left out of the result. */
  fromSec?: number;
  sampleRateHz?: number;
  frameLength?: number;
  createTracker?: (sampleRateHz: number) => PitchTracker;
};

/** Plays `signal` to a new tracker, frame by frame. */
export function trackSignal(
  signal: Float32Array,
  {
    fromSec = 0,
    sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
    frameLength = FRAME_LENGTH,
    createTracker = createPitchTracker,
  }: TrackingOptions = {},
): TimedReading[] {
  const tracker = createTracker(sampleRateHz);
  const readings = splitIntoFrames(signal, frameLength)
    .map((frame, index) => ({
      timeSec: ((index + 1) * frameLength) / sampleRateHz,
      reading: tracker.push(frame),
    }))
    .filter(({ timeSec }) => timeSec >= fromSec);
  if (readings.length === 0) throw new Error(`signal has no frame after fromSec ${fromSec}`);
  return readings;
}

/** Returns each reading's absolute error. A frame without a reading has an infinite error. */
export function getErrorsCents(
  readings: TimedReading[],
  expectedHz: number | ((timeSec: number) => number),
): number[] {
  return readings.map(({ timeSec, reading }) => {
    const hz = typeof expectedHz === 'number' ? expectedHz : expectedHz(timeSec);
    return reading ? Math.abs(1200 * Math.log2(reading.hz / hz)) : Infinity;
  });
}

export function getWorstErrorCents(
  readings: TimedReading[],
  expectedHz: number | ((timeSec: number) => number),
): number {
  return Math.max(...getErrorsCents(readings, expectedHz));
}

/** Returns the frequency of every frame that has a reading. */
export function getReportedHz(readings: TimedReading[]): number[] {
  return readings.flatMap(({ reading }) => (reading ? [reading.hz] : []));
}
