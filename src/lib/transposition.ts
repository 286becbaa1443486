import type { Transposition } from './settings';

/** `semitones` is how far the written note lies above the sounding one. */
export const TRANSPOSITIONS: Record<Transposition, { keyName: string; semitones: number }> = {
  C: { keyName: 'C', semitones: 0 },
  Bb: { keyName: 'B♭', semitones: 2 },
  Eb: { keyName: 'E♭', semitones: 9 },
  F: { keyName: 'F', semitones: 7 },
};
