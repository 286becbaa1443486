import { trackSignal } from '@test/support/signals/readings';
import { mixSignals } from '@test/support/signals/signal';
import { generateTone } from '@test/support/signals/tones';
import { createTuningSimulator, getHz, getMidi, GUITAR_STRINGS } from './tuningSimulator';

const G_STRING_INDEX = 3;
const B_STRING_INDEX = 4;
const HIGH_E_STRING_INDEX = 5;

function createLockedGuitar(stringIndex: number) {
  const tuner = createTuningSimulator(GUITAR_STRINGS);
  tuner.toggleLock(stringIndex);
  return tuner;
}

describe('a locked string', () => {
  test('reads a high E slackened to 277 Hz as flat and heard as C♯4', () => {
    const tuner = createLockedGuitar(HIGH_E_STRING_INDEX);
    tuner.playPitch(277, 0.5);
    expect(tuner.state).toMatchObject({
      advice: 'tuneUp',
      reading: { status: 'flat', targetMidi: getMidi('E4'), heardMidi: getMidi('C#4') },
    });
  });

  test('warns when it climbs past 150 cents', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    const advices = [100, 145, 160].map(
      (offsetCents) => tuner.playPitch(getHz('G3', offsetCents), 0.5).at(-1)?.advice,
    );
    expect(advices).toEqual(['tuneDown', 'tuneDown', 'breakRisk']);
  });

  test('still warns when it is tightened, pluck by pluck, to the next string’s note', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    for (const offsetCents of [0, 100, 200, 300, 400]) {
      tuner.playPitch(null, 0.5);
      tuner.playPitch(getHz('G3', offsetCents), 0.5);
    }
    expect(tuner.state.advice).toBe('breakRisk');
  });

  test.each([
    { stringIndex: G_STRING_INDEX, hz: getHz('G3', 320), expectedAdvice: 'breakRisk' },
    { stringIndex: HIGH_E_STRING_INDEX, hz: 257, expectedAdvice: 'tuneUp' },
  ])(
    'advises $expectedAdvice when it starts near another string',
    ({ stringIndex, hz, expectedAdvice }) => {
      const tuner = createLockedGuitar(stringIndex);
      tuner.playPitch(hz, 0.5);
      expect(tuner.state.advice).toBe(expectedAdvice);
    },
  );

  test.each(['A3', 'B3'])('gives no advice for a transient at %s', (noteName) => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.playPitch(getHz(noteName), 0.15);
    expect(tuner.state.advice).toBe('uncertainSource');
  });

  test('does not warn of its octave harmonic', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.playPitch(getHz('G4'), 0.5);
    expect(tuner.state.advice).toBe('uncertainSource');
  });

  test('suggests moving the lock when the pitch jumps to another string', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.playPitch(getHz('G3'), 1);
    tuner.playPitch(getHz('B3', -30), 1);
    expect(tuner.state).toMatchObject({
      advice: 'moveLock',
      lock: { suggestedStringIndex: B_STRING_INDEX },
    });
  });

  test('keeps the suggestion after the note has ended', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.playPitch(getHz('B3'), 1);
    tuner.playPitch(null, 2);
    expect(tuner.state.lock?.suggestedStringIndex).toBe(B_STRING_INDEX);
  });

  test('returns to automatic selection when it is toggled again', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.toggleLock(G_STRING_INDEX);
    tuner.playPitch(getHz('B3'));
    expect(tuner.state.reading?.targetMidi).toBe(getMidi('B3'));
  });
});

describe('tuned strings', () => {
  test.each([
    { durationSec: 0.4, expectedIndexes: [] },
    { durationSec: 0.55, expectedIndexes: [G_STRING_INDEX] },
  ])(
    'are $expectedIndexes after G3 is in tune for $durationSec s',
    ({ durationSec, expectedIndexes }) => {
      const tuner = createTuningSimulator(GUITAR_STRINGS);
      tuner.playPitch(getHz('G3', 2), durationSec);
      expect(tuner.state.progress.tunedStringIndexes).toEqual(expectedIndexes);
    },
  );

  test.each([
    { durationSec: 0.4, expectedIndexes: [G_STRING_INDEX] },
    { durationSec: 1, expectedIndexes: [] },
  ])(
    'are $expectedIndexes after a tuned G3 is sharp for $durationSec s',
    ({ durationSec, expectedIndexes }) => {
      const tuner = createTuningSimulator(GUITAR_STRINGS);
      tuner.playPitch(getHz('G3'), 1);
      tuner.playPitch(getHz('G3', 15), durationSec);
      expect(tuner.state.progress.tunedStringIndexes).toEqual(expectedIndexes);
    },
  );

  test('are unchanged by a pitch that is far from every string', () => {
    const tuner = createTuningSimulator(GUITAR_STRINGS);
    tuner.playPitch(getHz('E4'), 1);
    tuner.playPitch(getHz('C5'), 2);
    expect(tuner.state.progress.tunedStringIndexes).toEqual([HIGH_E_STRING_INDEX]);
  });

  test('are unchanged when another string is played during a lock', () => {
    const tuner = createLockedGuitar(G_STRING_INDEX);
    tuner.playPitch(getHz('G3'), 1);
    tuner.playPitch(getHz('B3'), 2);
    expect(tuner.state.progress.tunedStringIndexes).toEqual([G_STRING_INDEX]);
  });

  test('exclude unison strings while none is locked', () => {
    const tuner = createTuningSimulator('G3 G3 D4 D4');
    tuner.playPitch(getHz('G3'), 1);
    expect(tuner.state.progress.tunedStringIndexes).toEqual([]);
  });

  test('include only the locked one of two unison strings', () => {
    const tuner = createTuningSimulator('G3 G3 D4 D4');
    tuner.toggleLock(1);
    tuner.playPitch(getHz('G3'), 1);
    expect(tuner.state.progress.tunedStringIndexes).toEqual([1]);
  });
});

test('targets only a sounding string when D4 and A4 are bowed together', () => {
  const doubleStop = mixSignals(
    generateTone({ hz: getHz('D4'), durationSec: 1.5, seed: 1 }),
    generateTone({ hz: getHz('A4'), durationSec: 1.5, seed: 2 }),
  );
  const tuner = createTuningSimulator('G3 D4 A4 E5');
  const targetMidis = trackSignal(doubleStop)
    .flatMap(({ reading }) => tuner.playPitch(reading?.hz ?? null))
    .flatMap(({ reading }) => reading?.targetMidi ?? []);

  expect(targetMidis.length).toBeGreaterThan(20);
  expect([getMidi('D4'), getMidi('A4')]).toEqual(expect.arrayContaining(targetMidis));
});
