import { sumPower, type Partials } from './partials';
import { findMaxNear, type Bins } from './spectrum';
import { convertDbToPower } from './units';

/** The mean age of a note in the hop in which its partials first count as sustained. */
export const ONSET_DELAY_SEC = 0.085;

/** The spectrum from this many hops ago ended before a note that is detected now began. */
const LOOKBACK_HOP_COUNT = 3;

/** A partial of a sounding note rarely swells this much within the lookback. */
const MIN_RISE_DB = 13;

/** The share of the power that must be in risen partials: a soft pluck over a ringing string. */
const MIN_RISEN_SHARE = 0.2;

/** Past levels fade slowly, so a partial that returns from the null of a beat has not risen. */
const REFERENCE_DECAY_DB_PER_HOP = 1;

/** A partial that vibrato moves by this fraction of its frequency is still the same partial. */
const MAX_DRIFT_RATIO = 0.025;

export type OnsetDetector = {
  /** Tells whether `partials`, found in `spectrum`, include a note that has just begun. */
  hasOnset(partials: Partials, spectrum: Float64Array): boolean;
  /** Returns the spectrum of what sounded before an onset that is detected in this hop. */
  getEarlierSpectrum(): Float64Array;
  /** Stores a copy of `spectrum`. Called once at the end of each hop. */
  recordSpectrum(spectrum: Float64Array): void;
};

export function createOnsetDetector({ binCount, binWidthHz }: Bins): OnsetDetector {
  const pastSpectra = Array.from({ length: LOOKBACK_HOP_COUNT }, () => new Float64Array(binCount));
  const reference = new Float64Array(binCount);
  const minRiseRatio = convertDbToPower(MIN_RISE_DB);
  const referenceDecayRatio = convertDbToPower(-REFERENCE_DECAY_DB_PER_HOP);
  let oldestIndex = 0;

  function hasOnset(partials: Partials, spectrum: Float64Array): boolean {
    let risenPower = 0;
    for (let index = 0; index < partials.count; index++) {
      const bin = Math.round(partials.hz[index] / binWidthHz);
      const referencePower = findMaxNear(reference, bin, Math.ceil(MAX_DRIFT_RATIO * bin));
      if (spectrum[bin] > minRiseRatio * referencePower) risenPower += partials.power[index];
    }
    return risenPower > MIN_RISEN_SHARE * sumPower(partials);
  }

  function recordSpectrum(spectrum: Float64Array): void {
    pastSpectra[oldestIndex].set(spectrum);
    oldestIndex = (oldestIndex + 1) % LOOKBACK_HOP_COUNT;
    const oldestSpectrum = pastSpectra[oldestIndex];
    for (let bin = 0; bin < binCount; bin++) {
      const power = oldestSpectrum[bin];
      const decayedPower = referenceDecayRatio * reference[bin];
      reference[bin] = power > decayedPower ? power : decayedPower;
    }
  }

  return { hasOnset, getEarlierSpectrum: () => pastSpectra[oldestIndex], recordSpectrum };
}
