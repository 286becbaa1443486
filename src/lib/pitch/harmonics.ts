import type { Partials } from './partials';
import { convertDbToPower } from './units';

/** Covers the strong partials of a piano's lowest note. */
export const MAX_HARMONIC_NUMBER = 40;

/** Vibrato and noise move a low harmonic by up to this fraction of its own frequency. */
const MAX_DETUNING_RATIO = 0.04;

/** A cap on that, as a fraction of the fundamental, lest high harmonics match by chance. */
const MAX_OFFSET_RATIO = 0.18;

/** A harmonic further under the strongest counts as partly missing. */
const PRESENCE_RANGE_DB = 20;

/** Completeness is judged on the lowest harmonics that together hold this share of the power. */
const JUDGED_POWER_SHARE = 0.95;

/** The partials that fit one fundamental. The arrays are indexed by harmonic number, from 1. */
export type Harmonics = {
  totalPower: number;
  maxPower: number;
  /** Zero for a missing harmonic, whose other entries then mean nothing. */
  readonly power: Float64Array;
  readonly noisePower: Float64Array;
  /** The multiple of the fundamental, with the stretch of a stiff string restored. */
  readonly hz: Float64Array;
};

export function createHarmonics(): Harmonics {
  return {
    totalPower: 0,
    maxPower: 0,
    power: new Float64Array(MAX_HARMONIC_NUMBER + 1),
    noisePower: new Float64Array(MAX_HARMONIC_NUMBER + 1),
    hz: new Float64Array(MAX_HARMONIC_NUMBER + 1),
  };
}

export function collectHarmonics(
  partials: Partials,
  fundamentalHz: number,
  harmonics: Harmonics,
): void {
  const { count, hz, unstretchedHz, notePower, noisePower } = partials;
  harmonics.power.fill(0);
  harmonics.totalPower = 0;
  harmonics.maxPower = 0;
  for (let index = 0; index < count; index++) {
    const multiple = unstretchedHz[index] / fundamentalHz;
    const number = Math.round(multiple);
    if (number > MAX_HARMONIC_NUMBER) return;
    const tolerance = Math.min(MAX_DETUNING_RATIO * number, MAX_OFFSET_RATIO);
    if (Math.abs(multiple - number) > tolerance) continue;
    harmonics.power[number] += notePower[index];
    harmonics.noisePower[number] = noisePower[index];
    harmonics.hz[number] = (hz[index] * number) / multiple;
    harmonics.totalPower += notePower[index];
    harmonics.maxPower = Math.max(harmonics.maxPower, harmonics.power[number]);
  }
}

/** Returns the share of harmonics that are present: 1 for a full series, 1/2 an octave below it. */
export function measureCompleteness({ power, totalPower, maxPower }: Harmonics): number {
  const fullPresencePower = maxPower * convertDbToPower(-PRESENCE_RANGE_DB);
  let judgedCount = 0;
  let judgedPower = 0;
  let presentCount = 0;
  while (judgedPower < JUDGED_POWER_SHARE * totalPower) {
    judgedCount++;
    judgedPower += power[judgedCount];
    presentCount += Math.min(1, Math.sqrt(power[judgedCount] / fullPresencePower));
  }
  return presentCount / Math.max(1, judgedCount);
}
