/** The tuner's range is 27 to 4200 Hz. The margin keeps a note at either end from flickering. */
export const MIN_PITCH_HZ = 26;
export const PITCH_RANGE_HZ = { min: MIN_PITCH_HZ, max: 4300 };

/** Upper edge of the analysed band: just above the highest fundamental. */
export const BANDWIDTH_HZ = 4400;
