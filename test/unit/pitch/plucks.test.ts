import { generateMetronome, METRONOME_SOUNDS } from '@test/support/signals/metronome';
import { generateNoise } from '@test/support/signals/noise';
import { getReportedHz, getWorstErrorCents, trackSignal } from '@test/support/signals/readings';
import { concatenateSignals, delaySignal, mixSignals } from '@test/support/signals/signal';
import { generatePluck, TIMBRES, type ToneOptions } from '@test/support/signals/tones';

const E1_HZ = 41.2;
const GUITAR_HZ = { E2: 82.41, A2: 110, D3: 146.83, G3: 196, B3: 246.94, E4: 329.63 };

const ONSET_SEC = 0.6;
const SETTLED_SEC = ONSET_SEC + 0.25;
const DURATION_SEC = 1.6;

/** A pluck at `ONSET_SEC`, over the noise of a room. */
function generateScene(pluck: Omit<ToneOptions, 'durationSec'>, noiseDbfs = -65): Float32Array {
  return mixSignals(
    delaySignal(generatePluck({ ...pluck, durationSec: DURATION_SEC - ONSET_SEC }), ONSET_SEC),
    generateNoise({ color: 'pink', levelDbfs: noiseDbfs, durationSec: DURATION_SEC }),
  );
}

function measureSettledErrorCents(scene: Float32Array, expectedHz: number): number {
  return getWorstErrorCents(trackSignal(scene, { fromSec: SETTLED_SEC }), expectedHz);
}

describe('the octave', () => {
  test('41.2 Hz with its fundamental 20 dB under the second partial is E1', () => {
    const scene = generateScene({ hz: E1_HZ, partialLevelsDb: [-20, 0, -6, -9, -14] });

    expect(measureSettledErrorCents(scene, E1_HZ)).toBeLessThan(2);
  });

  test('82.41 Hz with the fourth partial loudest is E2', () => {
    const scene = generateScene({
      hz: GUITAR_HZ.E2,
      partialLevelsDb: [-16, -12, -14, 0, -15, -18],
    });

    expect(measureSettledErrorCents(scene, GUITAR_HZ.E2)).toBeLessThan(2);
  });

  test('82.41 Hz with the fourth partial loudest is never E4, even during its attack', () => {
    const scene = generateScene({
      hz: GUITAR_HZ.E2,
      partialLevelsDb: [-16, -12, -14, 0, -15, -18],
    });

    expect(Math.max(...getReportedHz(trackSignal(scene)))).toBeCloseTo(GUITAR_HZ.E2, 0);
  });

  test('a low B without its first two partials is B0', () => {
    const scene = generateScene({ hz: 30.87, partialLevelsDb: [-90, -90, 0, 0, -4, -8, -10] });

    expect(measureSettledErrorCents(scene, 30.87)).toBeLessThan(3);
  });

  test('a body resonance at a third of the pitch does not lower the note', () => {
    const scene = mixSignals(
      generateScene({ hz: GUITAR_HZ.E4 }),
      generateScene({ hz: GUITAR_HZ.E4 / 3, partialLevelsDb: TIMBRES.sine, levelDbfs: -42 }),
    );

    expect(measureSettledErrorCents(scene, GUITAR_HZ.E4)).toBeLessThan(2);
  });
});

describe('stretched partials', () => {
  test('a stiff guitar string reads within 2 cents of its first partial', () => {
    const scene = generateScene({ hz: GUITAR_HZ.E2, inharmonicity: 2e-4 });

    expect(measureSettledErrorCents(scene, GUITAR_HZ.E2)).toBeLessThan(2);
  });

  test.each([2e-4, 6e-4])("a piano's A0 with an inharmonicity of %d is A0", (inharmonicity) => {
    const partialLevelsDb = [-40, -20, ...new Array<number>(22).fill(0)];

    const scene = generateScene({ hz: 27.5, partialLevelsDb, inharmonicity, decayDbPerSec: 2 });

    expect(measureSettledErrorCents(scene, 27.5)).toBeLessThan(15);
  });
});

describe('attack, decay and noise', () => {
  test.each(Object.entries(GUITAR_HZ))('%s has a reading 0.12 s after the pluck', (_, hz) => {
    const readings = trackSignal(generateScene({ hz }), { fromSec: ONSET_SEC + 0.12 });

    expect(getWorstErrorCents(readings, hz)).toBeLessThan(2);
  });

  test.each(Object.entries(GUITAR_HZ))('%s is read with noise 12 dB under its attack', (_, hz) => {
    const scene = generateScene({ hz, partialLevelsDb: TIMBRES.weakFundamental }, -42);

    expect(measureSettledErrorCents(scene, hz)).toBeLessThan(5);
  });

  test('a note is followed while it decays by 40 dB', () => {
    const scene = generateScene({ hz: GUITAR_HZ.G3, levelDbfs: -20, decayDbPerSec: 40 }, -75);

    expect(measureSettledErrorCents(scene, GUITAR_HZ.G3)).toBeLessThan(2);
  });

  test('the reading ends within 0.2 s of damping the string', () => {
    const scene = mixSignals(
      generatePluck({ hz: GUITAR_HZ.A2, durationSec: 0.6 }),
      generateNoise({ color: 'pink', levelDbfs: -65, durationSec: 1.2 }),
    );

    expect(getReportedHz(trackSignal(scene, { fromSec: 0.8 }))).toEqual([]);
  });

  test.each(METRONOME_SOUNDS)('a louder %s at 300 BPM does not disturb a note', (sound) => {
    const scene = mixSignals(
      generateScene({ hz: GUITAR_HZ.A2 }),
      generateMetronome({ sound, hz: 1200, bpm: 300, peakDbfs: -15, durationSec: DURATION_SEC }),
    );

    expect(measureSettledErrorCents(scene, GUITAR_HZ.A2)).toBeLessThan(3);
  });
});

describe('an earlier note', () => {
  test.each([
    ['A2', 'E2'],
    ['E2', 'A2'],
    ['B3', 'G3'],
    ['B3', 'E2'],
    ['E4', 'E2'],
  ] as const)('%s is read while %s still rings', (pluckedName, ringingName) => {
    const scene = mixSignals(
      generatePluck({ hz: GUITAR_HZ[ringingName], durationSec: DURATION_SEC, seed: 2 }),
      generateScene({ hz: GUITAR_HZ[pluckedName] }),
    );

    expect(measureSettledErrorCents(scene, GUITAR_HZ[pluckedName])).toBeLessThan(5);
  });

  test('the ringing string is read again once the later one is damped', () => {
    const scene = mixSignals(
      generatePluck({ hz: GUITAR_HZ.A2, durationSec: 2 }),
      delaySignal(generatePluck({ hz: GUITAR_HZ.D3, durationSec: 0.5 }), 0.6),
    );

    expect(getWorstErrorCents(trackSignal(scene, { fromSec: 1.5 }), GUITAR_HZ.A2)).toBeLessThan(2);
  });

  test('a string that is plucked again with another timbre keeps its octave', () => {
    const scene = concatenateSignals(
      generatePluck({ hz: GUITAR_HZ.D3, durationSec: ONSET_SEC }),
      generatePluck({ hz: GUITAR_HZ.D3, partialLevelsDb: TIMBRES.weakFundamental, durationSec: 1 }),
    );

    expect(measureSettledErrorCents(scene, GUITAR_HZ.D3)).toBeLessThan(2);
  });
});
