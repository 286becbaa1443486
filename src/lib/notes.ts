// prettier-ignore
export const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;

export type PitchClass = (typeof PITCH_CLASSES)[number];

/** A note in scientific pitch notation, in which middle C is C4. */
export interface Note {
  note: PitchClass;
  octave: number;
}

export const A4_MIDI = 69;

export function convertNoteToMidi({ note, octave }: Note): number {
  return 12 * (octave + 1) + PITCH_CLASSES.indexOf(note);
}

export function convertMidiToNote(midi: number): Note {
  return { note: PITCH_CLASSES[midi % 12], octave: Math.floor(midi / 12) - 1 };
}

export function convertMidiToHz(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / 12);
}

/** The result is fractional: 0.01 is one cent. */
export function convertHzToMidi(hz: number, a4Hz: number): number {
  return A4_MIDI + 12 * Math.log2(hz / a4Hz);
}

/** Positive when `hz` is above `targetHz`. */
export function getCentsOffset(hz: number, targetHz: number): number {
  return 1200 * Math.log2(hz / targetHz);
}
