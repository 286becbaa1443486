import { convertMidiToNote, PITCH_CLASSES, type PitchClass } from './notes';

export const NOTE_NAMINGS = ['sharps', 'flats', 'solfege', 'german'] as const;

export type NoteNaming = (typeof NOTE_NAMINGS)[number];
export type Accidental = '♯' | '♭';

export interface NoteSpelling {
  /** A letter, or a syllable in solfège. */
  baseName: string;
  accidental: Accidental | null;
  octave: number;
}

const ACCIDENTALS: Accidental[] = ['♯', '♭'];

const PITCH_CLASS_NAMES: Record<NoteNaming, string[]> = {
  sharps: ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'],
  flats: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'],
  solfege: ['Do', 'Do♯', 'Re', 'Re♯', 'Mi', 'Fa', 'Fa♯', 'Sol', 'Sol♯', 'La', 'La♯', 'Si'],
  german: ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'B', 'H'],
};

/** "C♯", without an octave. */
export function formatPitchClass(pitchClass: PitchClass, naming: NoteNaming): string {
  return PITCH_CLASS_NAMES[naming][PITCH_CLASSES.indexOf(pitchClass)];
}

/** "C♯4". */
export function formatNote(midi: number, naming: NoteNaming): string {
  const { note, octave } = convertMidiToNote(midi);
  return `${formatPitchClass(note, naming)}${octave}`;
}

/** "C sharp 4", because screen readers skip or misread the accidental signs. */
export function formatSpokenNote(midi: number, naming: NoteNaming): string {
  return formatNote(midi, naming).replace('♯', ' sharp ').replace('♭', ' flat ');
}

export function spellNote(midi: number, naming: NoteNaming): NoteSpelling {
  const { note, octave } = convertMidiToNote(midi);
  const name = formatPitchClass(note, naming);
  const accidental = ACCIDENTALS.find((sign) => name.endsWith(sign)) ?? null;
  return { baseName: accidental ? name.slice(0, -1) : name, accidental, octave };
}
