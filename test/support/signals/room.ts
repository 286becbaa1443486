import { createRandom } from './random';
import { convertDbToGain, DEFAULT_SAMPLE_RATE_HZ } from './signal';

const REFLECTION_COUNT = 100;
const FIRST_REFLECTION_DB = -30;
/** The time in which the reflections fall by 60 dB in a living room. */
const REVERBERATION_SEC = 0.45;

/** Adds a room's reflections to a source that is close to the microphone. */
export function addReverberation(
  signal: Float32Array,
  sampleRateHz = DEFAULT_SAMPLE_RATE_HZ,
): Float32Array {
  const random = createRandom(1);
  const output = signal.slice();
  for (let reflection = 0; reflection < REFLECTION_COUNT; reflection++) {
    const delayShare = random();
    const delay = Math.ceil(delayShare * REVERBERATION_SEC * sampleRateHz);
    const polarity = random() < 0.5 ? -1 : 1;
    const gain = polarity * convertDbToGain(FIRST_REFLECTION_DB - 60 * delayShare);
    for (let index = delay; index < output.length; index++) {
      output[index] += gain * signal[index - delay];
    }
  }
  return output;
}
