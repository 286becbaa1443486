import type { NumberRange } from '@/lib/numbers';

export const A4_RANGE_HZ: NumberRange = { min: 415, max: 466 };
export const TOLERANCE_RANGE_CENTS: NumberRange = { min: 1, max: 20 };
export const SMOOTHING_RANGE: NumberRange = { min: 0, max: 100 };
export const NEEDLE_RANGE_CENTS: NumberRange = { min: -50, max: 50 };

/** A0 to C8: the notes inside the pitch tracker's range of 27 to 4200 Hz. */
export const DETECTABLE_MIDI_RANGE: NumberRange = { min: 21, max: 108 };
export const STRING_COUNT_RANGE: NumberRange = { min: 1, max: 12 };
export const MAX_PRESET_NAME_LENGTH = 40;
export const CHROMATIC_PRESET_ID = 'chromatic';
