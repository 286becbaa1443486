import { getErrorsCents, getWorstErrorCents, trackSignal } from '@test/support/signals/readings';
import { mixSignals } from '@test/support/signals/signal';
import { generateTone, TIMBRES, transposeByCents } from '@test/support/signals/tones';

const G3_HZ = 196;
const D4_HZ = 293.66;
const A4_HZ = 440;

test.each([
  { name: 'a tempered fifth', lowerHz: D4_HZ, cents: 700, timbre: TIMBRES.sawtooth },
  { name: 'a pure fifth', lowerHz: G3_HZ, cents: 702, timbre: TIMBRES.sawtooth },
  { name: 'a narrow fifth', lowerHz: A4_HZ, cents: 685, timbre: TIMBRES.sawtooth },
  { name: "a cello's fifth", lowerHz: 98, cents: 702, timbre: TIMBRES.sawtooth },
  { name: 'a fifth of sines', lowerHz: D4_HZ, cents: 700, timbre: TIMBRES.sine },
  { name: 'a fourth', lowerHz: D4_HZ, cents: 498, timbre: TIMBRES.sawtooth },
  { name: 'a major third', lowerHz: D4_HZ, cents: 386, timbre: TIMBRES.sawtooth },
  { name: 'a major sixth', lowerHz: G3_HZ, cents: 884, timbre: TIMBRES.sawtooth },
])('$name never reads as a third note', ({ lowerHz, cents, timbre }) => {
  const upperHz = transposeByCents(lowerHz, cents);
  const signal = mixSignals(
    generateTone({ hz: lowerHz, partialLevelsDb: timbre, durationSec: 0.8 }),
    generateTone({ hz: upperHz, partialLevelsDb: timbre, durationSec: 0.8, seed: 2 }),
  );

  const readings = trackSignal(signal).filter(({ reading }) => reading !== null);

  const lowerErrorsCents = getErrorsCents(readings, lowerHz);
  const upperErrorsCents = getErrorsCents(readings, upperHz);
  const otherReadings = readings.filter(
    (_, index) => Math.min(lowerErrorsCents[index], upperErrorsCents[index]) > 20,
  );
  expect(otherReadings).toEqual([]);
});

test.each([
  { louderHz: D4_HZ, softerHz: A4_HZ },
  { louderHz: A4_HZ, softerHz: D4_HZ },
])('a fifth reads steadily as its louder note, $louderHz Hz', ({ louderHz, softerHz }) => {
  const signal = mixSignals(
    generateTone({ hz: louderHz, levelDbfs: -30, durationSec: 1 }),
    generateTone({ hz: softerHz, levelDbfs: -33, durationSec: 1, seed: 2 }),
  );

  expect(getWorstErrorCents(trackSignal(signal, { fromSec: 0.3 }), louderHz)).toBeLessThan(0.5);
});

test('a D3 without a fundamental is not taken for D4 and A4', () => {
  const hz = D4_HZ / 2;
  const tone = generateTone({
    hz,
    partialLevelsDb: [-90, ...TIMBRES.sawtooth.slice(1)],
    durationSec: 0.6,
  });

  expect(getWorstErrorCents(trackSignal(tone, { fromSec: 0.1 }), hz)).toBeLessThan(0.5);
});
