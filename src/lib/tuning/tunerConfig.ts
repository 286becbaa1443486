import type { NoteNaming } from '../noteNames';
import { convertNoteToMidi, type Note } from '../notes';
import type { Settings } from '../settings';
import { TRANSPOSITION_SEMITONES } from '../transposition';
import type { TuningConfig } from './reading';

export interface TunerConfig extends TuningConfig {
  noteNaming: NoteNaming;
  /** Added to a sounding note to get the written one. A string preset is never transposed. */
  transpositionSemitones: number;
}

export function createTunerConfig(settings: Settings, strings: Note[]): TunerConfig {
  const { a4Hz, toleranceCents, smoothing, noteNaming, transposition } = settings;
  return {
    a4Hz,
    toleranceCents,
    smoothing,
    noteNaming,
    stringMidis: strings.map(convertNoteToMidi),
    transpositionSemitones: strings.length === 0 ? TRANSPOSITION_SEMITONES[transposition] : 0,
  };
}
