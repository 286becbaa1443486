import fc from 'fast-check';
import { formatNote, formatSpokenNote, spellNote } from '@/lib/noteNames';
import {
  convertHzToMidi,
  convertMidiToHz,
  convertMidiToNote,
  convertNoteToMidi,
} from '@/lib/notes';

test.each([
  { midi: 69, a4Hz: 440, expectedHz: 440 },
  { midi: 40, a4Hz: 440, expectedHz: 82.41 },
  { midi: 60, a4Hz: 432, expectedHz: 256.87 },
])('converts MIDI $midi to $expectedHz Hz when A4 is $a4Hz Hz', ({ midi, a4Hz, expectedHz }) => {
  expect(convertMidiToHz(midi, a4Hz)).toBeCloseTo(expectedHz, 2);
});

test('converts any note to hertz and back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 12, max: 119 }),
      fc.integer({ min: 415, max: 466 }),
      (midi, a4Hz) => {
        const hz = convertMidiToHz(convertNoteToMidi(convertMidiToNote(midi)), a4Hz);
        expect(convertHzToMidi(hz, a4Hz)).toBeCloseTo(midi, 9);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  { naming: 'sharps', expectedNames: ['C♯4', 'A♯4', 'B4'] },
  { naming: 'flats', expectedNames: ['D♭4', 'B♭4', 'B4'] },
  { naming: 'solfege', expectedNames: ['Do♯4', 'La♯4', 'Si4'] },
  { naming: 'german', expectedNames: ['C♯4', 'B4', 'H4'] },
] as const)('formats notes with the $naming naming', ({ naming, expectedNames }) => {
  expect([61, 70, 71].map((midi) => formatNote(midi, naming))).toEqual(expectedNames);
});

test('separates a solfège syllable from its accidental', () => {
  expect(spellNote(68, 'solfege')).toEqual({ baseName: 'Sol', accidental: '♯', octave: 4 });
});

test('spells out the accidental for a screen reader', () => {
  expect(formatSpokenNote(70, 'flats')).toBe('B flat 4');
});
