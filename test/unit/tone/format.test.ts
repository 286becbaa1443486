import { formatEnharmonicNote, formatNearestNote } from '@/lib/tone/format';

test.each([
  [440, 'A4'],
  [446, 'A4 +23 cents'],
  [439.8, 'A4 −1 cent'],
])('describes %f Hz as "%s"', (hz, expectedText) => {
  expect(formatNearestNote(hz, 440, 'sharps')).toBe(expectedText);
});

test.each([
  [61, 'sharps', 'D♭4'],
  [61, 'flats', 'C♯4'],
  [60, 'sharps', null],
  [70, 'german', null],
] as const)('gives MIDI %i in %s the enharmonic name %s', (midi, naming, expectedName) => {
  expect(formatEnharmonicNote(midi, naming)).toBe(expectedName);
});
