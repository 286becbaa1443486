import * as v from 'valibot';
import { getBeatLevelChanges, listBeatLevels } from '@/lib/metronome/beatPattern';
import { metronomeConfigSchema, tempoInputSchema } from '@/lib/metronome/config';
import { getTempoMarking } from '@/lib/metronome/tempoMarking';
import {
  formatTimeSignature,
  getSubdivisionName,
  getTimeSignatureChanges,
  TIME_SIGNATURES,
  type TimeSignature,
} from '@/lib/metronome/timeSignature';
import { createMetronomeConfig } from '@test/support/metronomeConfig';

const THREE_FOUR: TimeSignature = { beatsPerBar: 3, beatUnit: 4, isCompound: false };
const SIX_EIGHT_IN_TWO: TimeSignature = { beatsPerBar: 2, beatUnit: 8, isCompound: true };

test('replaces only the invalid fields of a stored config', () => {
  const config = v.parse(metronomeConfigSchema, { bpm: 0, beatPattern: [7], sound: 'wood' });
  expect(config).toEqual(createMetronomeConfig({ sound: 'wood' }));
});

describe('tempo', () => {
  test.each([
    ['96', 96],
    [' 92,6 bpm', 93],
  ])('parses the input "%s" as %i', (text, expectedBpm) => {
    expect(v.parse(tempoInputSchema, text)).toBe(expectedBpm);
  });

  test.each([
    [20, 'Grave'],
    [96, 'Andante'],
    [119, 'Moderato'],
    [120, 'Allegro'],
    [300, 'Prestissimo'],
  ])('names %i BPM %s', (bpm, expectedName) => {
    expect(getTempoMarking(bpm)).toBe(expectedName);
  });
});

describe('time signatures', () => {
  test('include 1 to 12 beats over each of the three units', () => {
    const labels = TIME_SIGNATURES.filter(({ isCompound }) => !isCompound).map(formatTimeSignature);
    expect(new Set(labels).size).toBe(36);
    expect(labels).toEqual(expect.arrayContaining(['1/2', '5/4', '12/8']));
  });

  test('include three compound shortcuts', () => {
    const labels = TIME_SIGNATURES.filter(({ isCompound }) => isCompound).map(formatTimeSignature);
    expect(labels).toEqual(['6/8 in 2', '9/8 in 3', '12/8 in 4']);
  });

  test('select triplets for a compound shortcut', () => {
    const changes = getTimeSignatureChanges(createMetronomeConfig(), SIX_EIGHT_IN_TWO);
    expect(changes).toMatchObject({ beatsPerBar: 2, subdivision: 3 });
  });

  test('remove the triplets on leaving a compound shortcut', () => {
    const config = createMetronomeConfig({ ...SIX_EIGHT_IN_TWO, subdivision: 3 });
    expect(getTimeSignatureChanges(config, THREE_FOUR).subdivision).toBe(1);
  });

  test('reset the pattern when the length of the bar changes', () => {
    const config = createMetronomeConfig({ beatPattern: ['accented', 'silent', 'accented'] });
    const nextConfig = { ...config, ...getTimeSignatureChanges(config, THREE_FOUR) };
    expect(listBeatLevels(nextConfig)).toEqual(['accented', 'plain', 'plain']);
  });

  test.each([
    [2, 'Quarters'],
    [4, 'Eighths'],
    [8, 'Sixteenths'],
  ] as const)('name half of the unit %i "%s"', (beatUnit, expectedName) => {
    expect(getSubdivisionName({ ...THREE_FOUR, beatUnit }, 2)).toBe(expectedName);
  });
});

describe('beat pattern', () => {
  test('follows accentFirst when the stored pattern disagrees', () => {
    const config = createMetronomeConfig({ accentFirst: false, beatPattern: ['accented'] });
    expect(listBeatLevels(config)[0]).toBe('plain');
  });

  test('changes only the selected beat', () => {
    expect(getBeatLevelChanges(createMetronomeConfig(), 2, 'silent')).toEqual({
      accentFirst: true,
      beatPattern: ['accented', 'plain', 'silent', 'plain'],
    });
  });
});
