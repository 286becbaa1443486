import * as v from 'valibot';
import {
  DETECTABLE_MIDI_RANGE,
  MAX_PRESET_NAME_LENGTH,
  STRING_COUNT_RANGE,
} from '@/constants/tuner';
import { formatNote, type NoteNaming } from './noteNames';
import { convertNoteToMidi, type Note, PITCH_CLASSES } from './notes';
import { isInRange } from './numbers';
import { createTextInputSchema } from './schemas';

export const STRING_INSTRUMENTS = [
  'guitar',
  'bass',
  'ukulele',
  'violin',
  'banjo',
  'other',
] as const;
export const INSTRUMENTS = [...STRING_INSTRUMENTS, 'chromatic'] as const;

export type Instrument = (typeof INSTRUMENTS)[number];

/** The fields of a preset that the user edits. */
export interface PresetDraft {
  name: string;
  instrument: Instrument;
  /** A string is identified by its index, because a tuning can repeat a note. */
  strings: Note[];
}

export interface TuningPreset extends PresetDraft {
  id: string;
  builtIn: boolean;
  favorite: boolean;
  createdAt: string;
}

export const stringNoteSchema = v.pipe(
  v.object({ note: v.picklist(PITCH_CLASSES), octave: v.pipe(v.number(), v.integer()) }),
  v.check(
    (note) => isInRange(convertNoteToMidi(note), DETECTABLE_MIDI_RANGE),
    'The tuner hears notes from A0 to C8.',
  ),
);

export const presetDraftSchema = v.object({
  name: createTextInputSchema({
    maxLength: MAX_PRESET_NAME_LENGTH,
    requiredMessage: 'Give this preset a name.',
  }),
  instrument: v.picklist(INSTRUMENTS),
  strings: v.pipe(
    v.array(stringNoteSchema),
    v.minLength(STRING_COUNT_RANGE.min, 'Add at least one string.'),
    v.maxLength(STRING_COUNT_RANGE.max, `Use at most ${STRING_COUNT_RANGE.max} strings.`),
  ),
});

/** Parses notes that are separated by spaces and spelled with `#`, such as "D2 A2 F#3". */
export function parseStringNotes(notation: string): Note[] {
  return notation
    .split(' ')
    .map((name) =>
      v.parse(stringNoteSchema, { note: name.slice(0, -1), octave: Number(name.slice(-1)) }),
    );
}

export function formatStringNotes(strings: Note[], naming: NoteNaming): string {
  if (strings.length === 0) return 'Any note';
  return strings.map((note) => formatNote(convertNoteToMidi(note), naming)).join(' ');
}
