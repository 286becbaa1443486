import { sumPower, type Partials } from './partials';
import { findMaxNear, type Bins } from './spectrum';
import { convertDbToPower } from './units';

/** A ringing partial can measure this much louder than before, through beats and noise. */
const RINGING_MARGIN_DB = 1;

/** A partial may belong to both notes, so it is attenuated and never removed. */
const MAX_ATTENUATION_DB = 20;

/** If a smaller share of the earlier power outlasts the onset, the earlier note has ended. */
const MIN_SURVIVING_SHARE = 0.15;

/** If the latest note holds a smaller share of the power, it has ended and the rest is heard. */
const MIN_NOTE_SHARE = 0.04;

export type RingingFilter = {
  /** Marks an onset between `earlierSpectrum` and `spectrum`. */
  startNote(earlierSpectrum: Float64Array, spectrum: Float64Array): void;
  /** Writes `partials.notePower`. Returns the share of the power that began at the last onset. */
  attributePower(partials: Partials): number;
};

function measureSurvivingShare(earlierSpectrum: Float64Array, spectrum: Float64Array): number {
  let earlierPower = 0;
  let survivingPower = 0;
  for (let bin = 0; bin < spectrum.length; bin++) {
    earlierPower += earlierSpectrum[bin];
    survivingPower += Math.min(earlierSpectrum[bin], spectrum[bin]);
  }
  return earlierPower > 0 ? survivingPower / earlierPower : 0;
}

/** Attenuates what already sounded before the last onset, such as the previous string. */
export function createRingingFilter({ binCount, binWidthHz }: Bins): RingingFilter {
  const powerBeforeOnset = new Float64Array(binCount);
  // A partial is judged by its highest power, so it stays with its note while it decays.
  const maxPowerSinceOnset = new Float64Array(binCount);
  const ringingMargin = convertDbToPower(RINGING_MARGIN_DB);
  const minGain = convertDbToPower(-MAX_ATTENUATION_DB);
  let hasNoteStarted = false;

  function startNote(earlierSpectrum: Float64Array, spectrum: Float64Array): void {
    if (measureSurvivingShare(earlierSpectrum, spectrum) >= MIN_SURVIVING_SHARE) {
      powerBeforeOnset.set(earlierSpectrum);
    } else {
      powerBeforeOnset.fill(0);
    }
    maxPowerSinceOnset.fill(0);
    hasNoteStarted = true;
  }

  function attenuateRinging(partials: Partials): number {
    const { count, hz, power, notePower } = partials;
    let totalNotePower = 0;
    for (let index = 0; index < count; index++) {
      const bin = Math.round(hz[index] / binWidthHz);
      maxPowerSinceOnset[bin] = Math.max(maxPowerSinceOnset[bin], power[index]);
      const ringingPower = ringingMargin * findMaxNear(powerBeforeOnset, bin, 1);
      const gain = 1 - ringingPower / findMaxNear(maxPowerSinceOnset, bin, 1);
      notePower[index] = power[index] * Math.max(minGain, gain);
      totalNotePower += notePower[index];
    }
    return totalNotePower / sumPower(partials);
  }

  function attributePower(partials: Partials): number {
    const noteShare = hasNoteStarted ? attenuateRinging(partials) : 0;
    if (noteShare < MIN_NOTE_SHARE) partials.notePower.set(partials.power);
    return noteShare;
  }

  return { startNote, attributePower };
}
