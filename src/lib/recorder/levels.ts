// A level is a bar height from 0 (silence) to 1 (full scale).
import { LEVEL_BAR_COUNT, LEVEL_POLL_INTERVAL_MS } from '@/constants/recorder';

/** The square root of the amplitude, which keeps quiet playing visible beside loud attacks. */
export function convertDbfsToLevel(peakDbfs: number | null): number {
  return peakDbfs === null ? 0 : Math.min(1, 10 ** (peakDbfs / 40));
}

export const CLIPPING_LEVEL = convertDbfsToLevel(-1);
const CLIPPING_HOLD_MS = 1500;
/** Limits the gain of normalization, so that a silent clip is not drawn as a loud one. */
const MIN_NORMALIZATION_LEVEL = convertDbfsToLevel(-24);

/** True for a moment after the input clipped, long enough for a warning to be read. */
export function hasRecentClipping(levels: number[]): boolean {
  const heldLevels = levels.slice(-CLIPPING_HOLD_MS / LEVEL_POLL_INTERVAL_MS);
  return heldLevels.some((level) => level >= CLIPPING_LEVEL);
}

/** Resamples the levels of a take to `LEVEL_BAR_COUNT` normalized bars with two decimals each. */
export function createWaveform(levels: number[]): number[] {
  if (levels.length === 0) return [];
  const levelsPerBar = levels.length / LEVEL_BAR_COUNT;
  const meanLevels = Array.from({ length: LEVEL_BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levelsPerBar);
    const barLevels = levels.slice(startIndex, Math.ceil((barIndex + 1) * levelsPerBar));
    return barLevels.reduce((sum, level) => sum + level) / barLevels.length;
  });
  const referenceLevel = Math.max(MIN_NORMALIZATION_LEVEL, ...meanLevels);
  return meanLevels.map((level) => Math.round((100 * level) / referenceLevel) / 100);
}
