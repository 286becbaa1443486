export const TEMPO_RANGE_BPM = { min: 20, max: 300 };
export const BEATS_PER_BAR_RANGE = { min: 1, max: 12 };
/** In the order of the picker, most common first. */
export const BEAT_UNITS = [4, 8, 2] as const;
export const SUBDIVISIONS = [1, 2, 3, 4] as const;
export const CLICK_SOUNDS = ['click', 'wood', 'beep'] as const;

/** In the order in which a tap on a beat's dot cycles through them. */
export const BEAT_LEVELS = ['plain', 'accented', 'silent'] as const;
