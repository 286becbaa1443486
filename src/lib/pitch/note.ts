import type { Harmonics } from './harmonics';
import { getDistanceCents } from './units';

/** More than vibrato or a peg moves a pitch in one hop, and less than a semitone. */
const SAME_NOTE_CENTS = 70;

/** The note that best explains one hop. */
export type Note = {
  /** Accurate to a few cents. */
  hz: number;
  /** The rate at which the whole sound repeats: `hz`, except in a double stop. */
  repetitionHz: number;
  /** See `stiffness.ts`. */
  stiffness: number;
  /** One minus YIN's normalised difference at the note's period. */
  confidence: number;
  /** Overwritten in the next hop. */
  harmonics: Harmonics;
};

/** The note of the latest reading. */
export type HeldNote = Pick<Note, 'hz' | 'repetitionHz' | 'stiffness'> & {
  /** The note has outlasted its attack, during which a wrong choice must stay easy to correct. */
  isEstablished: boolean;
};

export function isSameNote(firstHz: number, secondHz: number): boolean {
  return getDistanceCents(firstHz, secondHz) < SAME_NOTE_CENTS;
}
