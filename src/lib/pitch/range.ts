/** The tuner's range is 27 to 4200 Hz. The margin keeps a note at either end from flickering. */
export const MIN_PITCH_HZ = 26;
export const MAX_PITCH_HZ = 4300;

/** Upper edge of the analysed band: just above the highest fundamental. */
export const BANDWIDTH_HZ = 4400;

/** Returns the size of the interval between two frequencies, whichever is higher. */
export function getDistanceCents(firstHz: number, secondHz: number): number {
  return Math.abs(1200 * Math.log2(firstHz / secondHz));
}

/** Converts decibels to a ratio of powers, or dBFS to a mean square. */
export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}
