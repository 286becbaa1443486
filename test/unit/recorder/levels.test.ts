import fc from 'fast-check';
import { LEVEL_BAR_COUNT } from '@/constants/recorder';
import { createBarPath } from '@/lib/recorder/barPath';
import { convertDbfsToLevel, createWaveform, hasRecentClipping } from '@/lib/recorder/levels';

const repeatLevel = (level: number, count: number) => Array<number>(count).fill(level);

test.each([
  [null, 0],
  [-Infinity, 0],
  [-40, 0.1],
  [0, 1],
  [3, 1],
])('converts %s dBFS to the level %s', (peakDbfs, expectedLevel) => {
  expect(convertDbfsToLevel(peakDbfs)).toBeCloseTo(expectedLevel);
});

test('does not count a peak of -2 dBFS as clipping', () => {
  expect(hasRecentClipping([convertDbfsToLevel(-2)])).toBe(false);
});

test('holds a clipping warning for 30 readings', () => {
  expect(hasRecentClipping([1, ...repeatLevel(0.5, 29)])).toBe(true);
  expect(hasRecentClipping([1, ...repeatLevel(0.5, 30)])).toBe(false);
});

test('resamples any number of levels to a fixed number of bars from 0 to 1', () => {
  const levelArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(levelArbitrary, { minLength: 1, maxLength: 300, size: 'max' }),
      (levels) => {
        const validBars = createWaveform(levels).filter((bar) => bar >= 0 && bar <= 1);
        expect(validBars).toHaveLength(LEVEL_BAR_COUNT);
      },
    ),
    { seed: 1 },
  );
});

test('stores the waveform of a ten-minute take in less than 300 bytes', () => {
  const levels = Array.from({ length: 12_000 }, (_, index) => Math.abs(Math.sin(index / 700)));
  expect(JSON.stringify(createWaveform(levels)).length).toBeLessThan(300);
});

test('does not enlarge room noise to full height', () => {
  const waveform = createWaveform(repeatLevel(convertDbfsToLevel(-70), 100));
  expect(Math.max(...waveform)).toBeLessThan(0.1);
});

test('draws every bar of an empty waveform', () => {
  expect(createBarPath([], 340, 100).match(/v/g)).toHaveLength(LEVEL_BAR_COUNT);
});

test('omits the bars below minLevel from a path', () => {
  expect(createBarPath([0.2, 1, 0.5, 0.95], 340, 100, 0.9).match(/v/g)).toHaveLength(2);
});
