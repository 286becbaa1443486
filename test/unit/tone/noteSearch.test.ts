import { NOTE_RANGE_MIDI } from '@/constants/tone';
import { formatNote, NOTE_NAMINGS, type NoteNaming } from '@/lib/noteNames';
import { listIntegers } from '@/lib/numbers';
import { searchNotes } from '@/lib/tone/noteSearch';

function searchNames(query: string, naming: NoteNaming = 'sharps'): string[] {
  return searchNotes(query, naming, 440).map((midi) => formatNote(midi, 'sharps'));
}

test('lists C0 to B8 for a blank query', () => {
  const names = searchNames('  ');
  expect([names.length, names[0], names.at(-1)]).toEqual([108, 'C0', 'B8']);
});

test.each([
  ['c#4', 'C♯4'],
  ['C♯ 4', 'C♯4'],
  ['c4#', 'C♯4'],
  ['Ｃ＃４', 'C♯4'],
  ['Bb3', 'A♯3'],
  ['B♭3', 'A♯3'],
  ['F sharp 2', 'F♯2'],
  ['E-flat 5', 'D♯5'],
  ['Cb4', 'B3'],
  ['B#3', 'C4'],
  ['Ré 4', 'D4'],
  ['si bémol 3', 'A♯3'],
  ['Fa dièse 3', 'F♯3'],
  ['440', 'A4'],
  ['261,6 Hz', 'C4'],
])('resolves "%s" to %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  ['a', 'A'],
  ['b', 'B'],
  ['db', 'C♯'],
  ['g sha', 'G♯'],
])('resolves "%s" to %s in every octave', (query, expectedName) => {
  const expectedNames = listIntegers({ min: 0, max: 8 }).map((octave) => expectedName + octave);
  expect(searchNames(query)).toEqual(expectedNames);
});

test.each([
  ['H3', 'B3'],
  ['B3', 'A♯3'],
  ['Bb3', 'A♯3'],
  ['Fis4', 'F♯4'],
  ['Es4', 'D♯4'],
  ['as 2', 'G♯2'],
])('resolves "%s" to %s with German names', (query, expectedName) => {
  expect(searchNames(query, 'german')).toEqual([expectedName]);
});

test('resolves a digit to its octave', () => {
  expect(searchNotes('4', 'sharps', 440)).toEqual(listIntegers({ min: 60, max: 71 }));
});

test('resolves a frequency at the given A4', () => {
  expect(searchNotes('415', 'sharps', 415)).toEqual([69]);
});

test.each(NOTE_NAMINGS)('finds every note by its displayed name in %s', (naming) => {
  for (const midi of listIntegers(NOTE_RANGE_MIDI)) {
    expect(searchNotes(formatNote(midi, naming), naming, 440)).toEqual([midi]);
  }
});

test.each(['x', 'h', 'c9', 'c44', '00', '99999', '.*', '🎸', 'constructor'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);
