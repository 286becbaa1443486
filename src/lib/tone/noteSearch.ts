import { NOTE_RANGE_MIDI, OCTAVE_RANGE } from '@/constants/tone';
import type { NoteNaming } from '../noteNames';
import { convertHzToMidi, convertNoteToMidi } from '../notes';
import { listIntegers } from '../numbers';

/** A normalized spelling, and its semitones above the C of its octave. C♭ is -1 and B♯ is 12. */
type Spelling = [text: string, semitones: number];

const LETTERS = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };
const SYLLABLES = { do: 0, re: 2, mi: 4, fa: 5, sol: 7, so: 7, la: 9, si: 11, ti: 11 };
const SHARP_SUFFIXES = ['#', 'sharp', 'diese', 'diesis', 'sostenido'];
const FLAT_SUFFIXES = ['b', 'flat', 'bemol', 'bemolle'];

// prettier-ignore
const GERMAN_ALTERED_NAMES = {
  cis: 1, dis: 3, eis: 5, fis: 6, gis: 8, ais: 10, his: 12,
  ces: -1, des: 1, es: 3, fes: 4, ges: 6, as: 8, b: 10,
};

function listSpellings(naturalNotes: Record<string, number>): Spelling[] {
  return Object.entries(naturalNotes).flatMap(([name, semitones]): Spelling[] => [
    [name, semitones],
    ...SHARP_SUFFIXES.map((suffix): Spelling => [name + suffix, semitones + 1]),
    ...FLAT_SUFFIXES.map((suffix): Spelling => [name + suffix, semitones - 1]),
  ]);
}

const COMMON_SPELLINGS = new Map(listSpellings({ ...LETTERS, ...SYLLABLES }));
// The later entries win, so "b" is B♭ here.
const GERMAN_SPELLINGS = new Map([
  ...COMMON_SPELLINGS,
  ...listSpellings({ h: 11 }),
  ...Object.entries(GERMAN_ALTERED_NAMES),
]);

/** The octave can also precede the accidental, as in "c4#". */
const NOTE_PATTERN = /^([a-z#]*)(?:(\d)([a-z#]*))?$/;
const FREQUENCY_PATTERN = /^(\d{2,}[.,]?\d*)(hz?)?$/;

function normalizeQuery(query: string): string {
  return query
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe0e\ufe0f\s-]/g, '')
    .replace('♯', '#')
    .replace('♭', 'b');
}

/** A complete name matches only itself. An incomplete one, such as "csha", matches as a prefix. */
function findSemitones(name: string, naming: NoteNaming): number[] {
  if (name === '') return listIntegers({ min: 0, max: 11 });
  const spellings = naming === 'german' ? GERMAN_SPELLINGS : COMMON_SPELLINGS;
  const exactMatch = spellings.get(name);
  if (exactMatch !== undefined) return [exactMatch];
  return [...spellings].filter(([text]) => text.startsWith(name)).map(([, semitones]) => semitones);
}

function listCandidateNotes(text: string, naming: NoteNaming, a4Hz: number): number[] {
  const frequencyMatch = FREQUENCY_PATTERN.exec(text);
  if (frequencyMatch) {
    const hz = Number(frequencyMatch[1].replace(',', '.'));
    return [Math.round(convertHzToMidi(hz, a4Hz))];
  }

  const noteMatch = NOTE_PATTERN.exec(text);
  if (!noteMatch) return [];
  const [, prefix, octaveDigit = '', suffix = ''] = noteMatch;
  const offsets = findSemitones(prefix + suffix, naming);
  const octaves = octaveDigit === '' ? listIntegers(OCTAVE_RANGE) : [Number(octaveDigit)];
  return octaves.flatMap((octave) =>
    offsets.map((semitones) => convertNoteToMidi({ note: 'C', octave }) + semitones),
  );
}

/**
 * The MIDI numbers, in ascending order, of the notes that `query` selects. It can hold a note name,
 * an octave, both, or a frequency, which selects the nearest note. A blank query selects all notes.
 */
export function searchNotes(query: string, naming: NoteNaming, a4Hz: number): number[] {
  const candidates = listCandidateNotes(normalizeQuery(query), naming, a4Hz);
  return listIntegers(NOTE_RANGE_MIDI).filter((midi) => candidates.includes(midi));
}
