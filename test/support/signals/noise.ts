import { createRandom } from './random';
import {
  convertDbToGain,
  DEFAULT_SAMPLE_RATE_HZ,
  generateSilence,
  measureLevelDbfs,
  type SignalOptions,
} from './signal';

export const NOISE_COLORS = ['white', 'pink', 'brown'] as const;
export type NoiseColor = (typeof NOISE_COLORS)[number];

export type NoiseOptions = SignalOptions & {
  color: NoiseColor;
  levelDbfs: number;
  seed?: number;
};

type SampleSource = () => number;

const PINK_OCTAVE_COUNT = 10;
const BROWN_CORNER_HZ = 40;

/** Voss's method: a sum of random values, each redrawn half as often as the one before. */
function createPinkSource(getWhiteSample: SampleSource): SampleSource {
  const octaves = Array.from({ length: PINK_OCTAVE_COUNT }, getWhiteSample);
  let sampleIndex = 0;
  return () => {
    sampleIndex++;
    let sum = 0;
    for (let octave = 0; octave < PINK_OCTAVE_COUNT; octave++) {
      if (sampleIndex % (1 << octave) === 0) octaves[octave] = getWhiteSample();
      sum += octaves[octave];
    }
    return sum;
  };
}

/** A leaky integrator: the rumble of traffic or ventilation. */
function createBrownSource(getWhiteSample: SampleSource, sampleRateHz: number): SampleSource {
  const feedback = Math.exp((-2 * Math.PI * BROWN_CORNER_HZ) / sampleRateHz);
  let sample = 0;
  return () => (sample = feedback * sample + getWhiteSample());
}

export function generateNoise({
  color,
  levelDbfs,
  durationSec,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
  seed = 1,
}: NoiseOptions): Float32Array {
  const random = createRandom(seed);
  const getWhiteSample = () => random() - 0.5;
  const sources: Record<NoiseColor, SampleSource> = {
    white: getWhiteSample,
    pink: createPinkSource(getWhiteSample),
    brown: createBrownSource(getWhiteSample, sampleRateHz),
  };
  const noise = generateSilence({ durationSec, sampleRateHz }).map(sources[color]);
  const gain = convertDbToGain(levelDbfs - measureLevelDbfs(noise));
  return noise.map((sample) => gain * sample);
}
