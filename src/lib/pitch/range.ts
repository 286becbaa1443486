/** The tuner's range is 27 to 4200 Hz. The margin keeps a note at either end from flickering. */
export const MIN_PITCH_HZ = 26;
const MAX_PITCH_HZ = 4300;

/** Upper edge of the analysed band: just above the highest fundamental. */
export const BANDWIDTH_HZ = 4400;

export function isInRange(hz: number): boolean {
  return hz >= MIN_PITCH_HZ && hz <= MAX_PITCH_HZ;
}
