import { DETECTABLE_MIDI_RANGE } from '@/constants/tuner';
import { convertMidiToNote, convertNoteToMidi, type Note, type PitchClass } from './notes';
import { clampToRange, type NumberRange } from './numbers';

const FIRST_STRING: Note = { note: 'E', octave: 2 };
const PERFECT_FOURTH_SEMITONES = 5;

/** The octaves in which the tuner can detect `note`. */
export function getDetectableOctaves(note: PitchClass): NumberRange {
  const octaveZeroMidi = convertNoteToMidi({ note, octave: 0 });
  return {
    min: Math.max(0, Math.ceil((DETECTABLE_MIDI_RANGE.min - octaveZeroMidi) / 12)),
    max: Math.floor((DETECTABLE_MIDI_RANGE.max - octaveZeroMidi) / 12),
  };
}

/** Adds a string a fourth above the last one, which is the most common interval. */
export function appendString(strings: Note[]): Note[] {
  const lastString = strings.at(-1);
  if (!lastString) return [FIRST_STRING];
  const midi = convertNoteToMidi(lastString) + PERFECT_FOURTH_SEMITONES;
  return [...strings, convertMidiToNote(clampToRange(midi, DETECTABLE_MIDI_RANGE))];
}

export function replaceString(strings: Note[], stringIndex: number, replacement: Note): Note[] {
  return strings.map((note, index) => (index === stringIndex ? replacement : note));
}

export function removeString(strings: Note[], stringIndex: number): Note[] {
  return strings.filter((_, index) => index !== stringIndex);
}

export function swapStrings(strings: Note[], firstIndex: number, secondIndex: number): Note[] {
  const swappedStrings = [...strings];
  swappedStrings[firstIndex] = strings[secondIndex];
  swappedStrings[secondIndex] = strings[firstIndex];
  return swappedStrings;
}
