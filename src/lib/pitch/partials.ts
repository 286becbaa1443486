import { convertDbToPower, getDistanceCents } from './units';

/** Bounds the cost of the later stages. Partials above the lowest 48 add nothing to a pitch. */
export const MAX_PARTIAL_COUNT = 48;

/** Peaks further under the strongest are the window's side lobes, or too weak to matter. */
const DYNAMIC_RANGE_DB = 32;

/** Vibrato splits a partial into peaks this close. Harmonics up to the 48th are further apart. */
const MERGE_DISTANCE_CENTS = 35;

/** The denoised signal: a sum of `count` sinusoids in ascending order of frequency. */
export type Partials = {
  count: number;
  readonly hz: Float64Array;
  /** The frequency that an ideal string would give. Written by `removeStretch`. */
  readonly unstretchedHz: Float64Array;
  /** The mean square, less the noise. */
  readonly power: Float64Array;
  /** The part of `power` that belongs to the latest note. Written by the ringing filter. */
  readonly notePower: Float64Array;
  /** The noise floor at `hz`. */
  readonly noisePower: Float64Array;
};

export function createPartials(capacity: number): Partials {
  return {
    count: 0,
    hz: new Float64Array(capacity),
    unstretchedHz: new Float64Array(capacity),
    power: new Float64Array(capacity),
    notePower: new Float64Array(capacity),
    noisePower: new Float64Array(capacity),
  };
}

/** Appends a spectral peak, or merges it into the last partial if the two are close. */
export function addPeak(partials: Partials, hz: number, power: number, noisePower: number): void {
  const lastIndex = partials.count - 1;
  if (lastIndex >= 0 && getDistanceCents(hz, partials.hz[lastIndex]) < MERGE_DISTANCE_CENTS) {
    partials.power[lastIndex] += power;
    partials.hz[lastIndex] += ((hz - partials.hz[lastIndex]) * power) / partials.power[lastIndex];
    return;
  }
  partials.hz[partials.count] = hz;
  partials.power[partials.count] = power;
  partials.noisePower[partials.count] = noisePower;
  partials.count++;
}

export function sumPower({ count, power }: Partials): number {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += power[index];
  return sum;
}

/** Returns the index of the partial with the most `notePower`. */
export function findStrongestIndex({ count, notePower }: Partials): number {
  let strongestIndex = 0;
  for (let index = 1; index < count; index++) {
    if (notePower[index] > notePower[strongestIndex]) strongestIndex = index;
  }
  return strongestIndex;
}

/** Keeps the lowest `MAX_PARTIAL_COUNT` partials that are within the dynamic range of the note. */
export function removeWeakPartials(partials: Partials): void {
  const { count, hz, power, notePower, noisePower } = partials;
  const minPower = notePower[findStrongestIndex(partials)] * convertDbToPower(-DYNAMIC_RANGE_DB);
  let keptCount = 0;
  for (let index = 0; index < count && keptCount < MAX_PARTIAL_COUNT; index++) {
    if (power[index] < minPower) continue;
    hz[keptCount] = hz[index];
    power[keptCount] = power[index];
    notePower[keptCount] = notePower[index];
    noisePower[keptCount] = noisePower[index];
    keptCount++;
  }
  partials.count = keptCount;
}
