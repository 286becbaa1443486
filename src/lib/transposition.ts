import { formatPitchClass, type NoteNaming } from './noteNames';
import type { Transposition } from './settings';

/** How far the written note lies above the sounding one. */
export const TRANSPOSITION_SEMITONES: Record<Transposition, number> = { C: 0, Bb: 2, Eb: 9, F: 7 };

// These keys are named with flats, even by musicians who otherwise prefer sharps.
const FLAT_KEY_NAMES: Record<NoteNaming, { Bb: string; Eb: string }> = {
  sharps: { Bb: 'B♭', Eb: 'E♭' },
  flats: { Bb: 'B♭', Eb: 'E♭' },
  solfege: { Bb: 'Si♭', Eb: 'Mi♭' },
  german: { Bb: 'B', Eb: 'Es' },
};

export function formatTranspositionKey(key: Transposition, naming: NoteNaming): string {
  return key === 'C' || key === 'F' ? formatPitchClass(key, naming) : FLAT_KEY_NAMES[naming][key];
}
