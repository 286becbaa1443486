import fc from 'fast-check';
import { formatCents, roundCentsMagnitude } from '@/lib/tuning/readoutFormat';
import { createTuningSimulator, getHz, getMidi, GUITAR_STRINGS } from './tuningSimulator';

test('reads 446 Hz as 23.4 cents above A4', () => {
  const [{ reading }] = createTuningSimulator().playPitch(446);
  expect(reading).toMatchObject({
    targetMidi: 69,
    status: 'sharp',
    cents: expect.closeTo(23.45, 1),
  });
});

test.each([
  [-5.1, 'flat'],
  [-4.9, 'inTune'],
  [4.9, 'inTune'],
  [5.1, 'sharp'],
])('reports an offset of %d cents as %s at a tolerance of 5', (offsetCents, expectedStatus) => {
  const [{ reading }] = createTuningSimulator().playPitch(getHz('A4', offsetCents));
  expect(reading?.status).toBe(expectedStatus);
});

test('measures against the configured A4', () => {
  const [{ reading }] = createTuningSimulator(undefined, { a4Hz: 415 }).playPitch(415);
  expect(reading).toMatchObject({ targetMidi: 69, cents: 0 });
});

test.each([
  { smoothing: 0, expectedCents: 20 },
  { smoothing: 50, expectedCents: 11 },
  { smoothing: 100, expectedCents: 2 },
])(
  'follows a 20-cent step by $expectedCents cents at smoothing $smoothing',
  ({ smoothing, expectedCents }) => {
    const tuner = createTuningSimulator(undefined, { smoothing });
    tuner.playPitch(440);
    tuner.playPitch(getHz('A4', 20));
    expect(tuner.state.reading?.cents).toBeCloseTo(expectedCents);
  },
);

test('does not pass through in tune between a flat string and a sharp one', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS, { smoothing: 100 });
  tuner.playPitch(getHz('A2', -30), 1);
  const statuses = tuner.playPitch(getHz('D3', 30), 1).map(({ reading }) => reading?.status);
  expect(new Set(statuses)).toEqual(new Set(['sharp']));
});

test('keeps one target while a pitch wobbles halfway between G3 and B3', () => {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  const states = [-3, 3, -3, 3, 3].flatMap((offsetCents) =>
    tuner.playPitch(getHz('A3', offsetCents), 0.2),
  );
  expect(new Set(states.map(({ reading }) => reading?.targetMidi)).size).toBe(1);
});

test('reports the true cents and the heard note of a string that is a semitone flat', () => {
  const [{ reading }] = createTuningSimulator(GUITAR_STRINGS).playPitch(getHz('D#2'));
  expect(reading).toMatchObject({
    targetMidi: getMidi('E2'),
    heardMidi: getMidi('D#2'),
    cents: expect.closeTo(-100),
  });
});

test.each([
  [-149, 'tuneUp'],
  [149, 'tuneDown'],
  [-151, 'selectString'],
  [151, 'selectString'],
])('advises on a pitch %d cents from the nearest string with %s', (offsetCents, expectedAdvice) => {
  const [{ advice }] = createTuningSimulator(GUITAR_STRINGS).playPitch(getHz('A2', offsetCents));
  expect(advice).toBe(expectedAdvice);
});

test('keeps the reading through a dropout of two frames', () => {
  const tuner = createTuningSimulator();
  tuner.playPitch(440, 0.5);
  tuner.playPitch(null, 0.1);
  expect(tuner.state.reading?.targetMidi).toBe(69);
});

test('returns to listening a quarter of a second after the note ends', () => {
  const tuner = createTuningSimulator();
  tuner.playPitch(440, 0.5);
  tuner.playPitch(null, 0.25);
  expect(tuner.state.reading).toBeNull();
});

test.each([
  [0.4, '0'],
  [-0.4, '0'],
  [-18.2, '−18'],
  [4.6, '+5'],
  [5.22, '+5.3'],
])('formats %d cents as %s at a tolerance of 5', (cents, expectedText) => {
  expect(formatCents(cents, 5)).toBe(expectedText);
});

test('shows cents that agree with the status for any sequence of pitches', () => {
  const offsets = fc.array(fc.double({ min: -60, max: 60, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(
      offsets,
      fc.integer({ min: 1, max: 20 }),
      fc.nat(100),
      (offsetsCents, toleranceCents, smoothing) => {
        const tuner = createTuningSimulator(undefined, { toleranceCents, smoothing });
        offsetsCents.forEach((offsetCents) => tuner.playPitch(getHz('A4', offsetCents)));
        const shownCents = roundCentsMagnitude(tuner.state.reading?.cents ?? NaN, toleranceCents);
        expect(shownCents <= toleranceCents).toBe(tuner.state.reading?.status === 'inTune');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
