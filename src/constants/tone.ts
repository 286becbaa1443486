/** C0 to B8. */
export const NOTE_RANGE_MIDI = { min: 12, max: 119 };
export const OCTAVE_RANGE = { min: 0, max: 8 };
export const FREQUENCY_RANGE_HZ = { min: 20, max: 8000 };
export const WAVEFORMS = ['sine', 'triangle'] as const;

/** A phone's speaker produces almost no sound below this frequency. */
export const MIN_SPEAKER_HZ = 100;
