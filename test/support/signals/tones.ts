import { createRandom } from './random';
import {
  convertDbToGain,
  DEFAULT_SAMPLE_RATE_HZ,
  generateSilence,
  type SignalOptions,
} from './signal';

/** Relative levels of successive partials, in dB. */
export const TIMBRES = {
  sine: [0],
  sawtooth: Array.from({ length: 12 }, (_, index) => -20 * Math.log10(index + 1)),
  clarinet: [0, -35, -4, -30, -8, -25, -14],
  /** A low string through a phone's microphone. */
  weakFundamental: [-20, 0, -3, -7, -10, -14, -18, -20],
};

export type ToneOptions = SignalOptions & {
  /** The frequency of the first partial: constant, or a function of time. */
  hz: number | ((timeSec: number) => number);
  partialLevelsDb?: readonly number[];
  /** RMS level at the start. */
  levelDbfs?: number;
  /** Coefficient B of a stiff string, whose partial n is proportional to n * sqrt(1 + B * n²). */
  inharmonicity?: number;
  /** Decay of the first partial. Each further partial decays a little faster. */
  decayDbPerSec?: number;
  /** Chooses the phases of the partials. */
  seed?: number;
};

const EXTRA_DECAY_PER_PARTIAL = 0.15;
const PLUCK_DECAY_DB_PER_SEC = 8;
const PLUCK_INHARMONICITY = 5e-5;

export function transposeByCents(hz: number, cents: number): number {
  return hz * 2 ** (cents / 1200);
}

/** Returns `count` frequencies at equal intervals, by default across the tuner's range. */
export function spreadOverRange(count: number, lowestHz = 27, highestHz = 4200): number[] {
  return Array.from(
    { length: count },
    (_, index) => lowestHz * (highestHz / lowestHz) ** (index / (count - 1)),
  );
}

/** Generates a sum of partials, leaving out those that start above the Nyquist frequency. */
export function generateTone({
  hz,
  durationSec,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
  partialLevelsDb = TIMBRES.sawtooth,
  levelDbfs = -30,
  inharmonicity = 0,
  decayDbPerSec = 0,
  seed = 1,
}: ToneOptions): Float32Array {
  const { PI, sin } = Math;
  const random = createRandom(seed);
  const getHz = typeof hz === 'number' ? () => hz : hz;
  const tone = generateSilence({ durationSec, sampleRateHz });

  const phases = new Float64Array(tone.length);
  for (let index = 1; index < phases.length; index++) {
    phases[index] = phases[index - 1] + (2 * PI * getHz(index / sampleRateHz)) / sampleRateHz;
  }

  const gains = partialLevelsDb.map(convertDbToGain);
  const scale = (Math.SQRT2 * convertDbToGain(levelDbfs)) / Math.hypot(...gains);
  gains.forEach((gain, partialIndex) => {
    const number = partialIndex + 1;
    const ratio = number * Math.sqrt((1 + inharmonicity * number ** 2) / (1 + inharmonicity));
    if (ratio * getHz(0) >= sampleRateHz / 2) return;
    const partialDecayDbPerSec = decayDbPerSec * (1 + EXTRA_DECAY_PER_PARTIAL * partialIndex);
    const decayPerSample = convertDbToGain(-partialDecayDbPerSec / sampleRateHz);
    const startPhase = 2 * PI * random();
    let amplitude = scale * gain;
    for (let index = 0; index < tone.length; index++) {
      tone[index] += amplitude * sin(startPhase + ratio * phases[index]);
      amplitude *= decayPerSample;
    }
  });
  return tone;
}

/** Generates a tone that decays and has slightly stretched partials, like a guitar string. */
export function generatePluck(options: ToneOptions): Float32Array {
  return generateTone({
    decayDbPerSec: PLUCK_DECAY_DB_PER_SEC,
    inharmonicity: PLUCK_INHARMONICITY,
    ...options,
  });
}
