import { TEMPO_RANGE_BPM } from '@/constants/metronome';
import { clampToRange, isInRange } from '../numbers';

export interface TapSequence {
  tapCount: number;
  /** The times of the taps that the tempo is averaged over. */
  recentTimesMs: number[];
  /** `null` until the second tap. */
  bpm: number | null;
}

const MAX_INTERVAL_COUNT = 8;
const INTERVAL_RANGE_MS = { min: 0, max: 2000 };

export const EMPTY_TAP_SEQUENCE: TapSequence = { tapCount: 0, recentTimesMs: [], bpm: null };

/** A tap whose interval is outside `INTERVAL_RANGE_MS` starts a new sequence. */
export function addTap(sequence: TapSequence, timeMs: number): TapSequence {
  const previousTimeMs = sequence.recentTimesMs.at(-1);
  if (previousTimeMs === undefined || !isInRange(timeMs - previousTimeMs, INTERVAL_RANGE_MS)) {
    return { tapCount: 1, recentTimesMs: [timeMs], bpm: null };
  }

  const earlierTimesMs = sequence.recentTimesMs.slice(-MAX_INTERVAL_COUNT);
  const meanIntervalMs = (timeMs - earlierTimesMs[0]) / earlierTimesMs.length;
  return {
    tapCount: sequence.tapCount + 1,
    recentTimesMs: [...earlierTimesMs, timeMs],
    bpm: Math.round(clampToRange(60_000 / meanIntervalMs, TEMPO_RANGE_BPM)),
  };
}
