import { sumPower, type Partials } from './partials';
import { convertDbToPower } from './units';

const MAINS_FREQUENCIES_HZ = [50, 60];

/** A louder sound is reported even at a mains frequency, since it may be a note. */
const MAX_HUM_LEVEL_DBFS = -50;

/** Transformers and motors have little power above this frequency. */
const MAX_HUM_HZ = 425;

/** Covers the drift of the grid, and the error of a weak peak's frequency. */
const MAX_OFFSET_HZ = 1.8;

/** Leaves room for noise peaks among the partials. */
const MIN_HUM_SHARE = 0.7;

/** Hum is always present, so a sound is not hum if most of its power began at an onset. */
const MAX_ONSET_SHARE = 0.5;

function sumMainsPower({ count, hz, power }: Partials, mainsHz: number): number {
  let sum = 0;
  for (let index = 0; index < count && hz[index] < MAX_HUM_HZ; index++) {
    const nearestHarmonicHz = mainsHz * Math.round(hz[index] / mainsHz);
    if (Math.abs(hz[index] - nearestHarmonicHz) < MAX_OFFSET_HZ) sum += power[index];
  }
  return sum;
}

/** `onsetShare` is the share of the power of `partials` that began at the last onset. */
export function isMainsHum(partials: Partials, onsetShare: number): boolean {
  const totalPower = sumPower(partials);
  return (
    onsetShare <= MAX_ONSET_SHARE &&
    totalPower < convertDbToPower(MAX_HUM_LEVEL_DBFS) &&
    MAINS_FREQUENCIES_HZ.some((hz) => sumMainsPower(partials, hz) > MIN_HUM_SHARE * totalPower)
  );
}
