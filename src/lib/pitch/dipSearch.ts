import { collectHarmonics, createHarmonics, measureCompleteness } from './harmonics';
import { isSameNote } from './note';
import { findStrongestIndex, MAX_PARTIAL_COUNT, type Partials } from './partials';
import { MIN_PITCH_HZ } from './range';
import { convertDbToPower } from './units';
import { computeNormalizedDifference, interpolateDip } from './yin';

/** The strongest partial of a piano's lowest note can be as high as this harmonic. */
const MAX_DIP_COUNT = 24;

/** Powers are raised to this exponent, so one loud partial cannot hide the period of the rest. */
const WHITENING_EXPONENT = 0.75;

// The penalties are in units of YIN's normalised difference.

/** A sound also repeats at every multiple of its period, so the first deep dip is preferred. */
const PENALTY_PER_OCTAVE_DOWN = 0.03;

/** A long lag fits any stray partial, such as a body resonance, but lacks most of its harmonics. */
const PENALTY_PER_HALVED_COMPLETENESS = 0.15;

/** Less than the two penalties above together, so a slur up an octave leaves the held note. */
const UPWARD_LEAP_PENALTY = 0.12;
const MIN_UPWARD_LEAP_RATIO = 1.5;

/** Any other new note brings partials that make the held note's dip far shallower than this. */
const NOTE_CHANGE_PENALTY = 0.25;

/** If the strongest partial is less far above the noise, missing harmonics may only be masked. */
const MASKING_SNR_DB = 25;

export type Dip = { lagSec: number; cost: number };

function getNoteChangePenalty(hz: number, establishedHz: number | null): number {
  if (establishedHz === null) return 0;
  const isUpwardLeap = hz > MIN_UPWARD_LEAP_RATIO * establishedHz;
  return isUpwardLeap ? UPWARD_LEAP_PENALTY : NOTE_CHANGE_PENALTY;
}

/**
 * The returned function finds the dip of YIN's normalised difference that is most likely the
 * period, favouring `establishedHz` if there is one. It takes the role of YIN's absolute threshold.
 */
export function createDipSearch(): (partials: Partials, establishedHz: number | null) => Dip {
  const whitenedPower = new Float64Array(MAX_PARTIAL_COUNT);
  const harmonics = createHarmonics();
  const maskingSnr = convertDbToPower(MASKING_SNR_DB);

  return function findBestDip(partials, establishedHz) {
    const { count, unstretchedHz, notePower, noisePower } = partials;
    for (let index = 0; index < count; index++) {
      whitenedPower[index] = notePower[index] ** WHITENING_EXPONENT;
    }
    const sinusoids = { count, hz: unstretchedHz, power: whitenedPower };

    // The difference is small only where the strongest partial repeats, so no other lag is tried.
    const strongestIndex = findStrongestIndex(partials);
    const strongestHz = unstretchedHz[strongestIndex];
    const dipCount = Math.min(MAX_DIP_COUNT, Math.floor(strongestHz / MIN_PITCH_HZ));
    const snr = notePower[strongestIndex] / noisePower[strongestIndex];
    const heldPenaltyScale = snr / (snr + maskingSnr);

    let bestDip: Dip = { lagSec: 1 / strongestHz, cost: Infinity };
    for (let cycleCount = 1; cycleCount <= dipCount; cycleCount++) {
      const lagSec = interpolateDip(sinusoids, cycleCount / strongestHz);
      const hz = 1 / lagSec;
      const isHeld = establishedHz !== null && isSameNote(hz, establishedHz);
      const penaltyScale = isHeld ? heldPenaltyScale : 1;

      // The cheapest terms come first, since a dip is abandoned once it cannot win.
      let cost = isHeld ? 0 : getNoteChangePenalty(hz, establishedHz);
      cost += penaltyScale * PENALTY_PER_OCTAVE_DOWN * Math.log2(cycleCount);
      if (cost >= bestDip.cost) continue;
      cost += computeNormalizedDifference(sinusoids, lagSec);
      if (cost >= bestDip.cost) continue;
      collectHarmonics(partials, hz, harmonics);
      const halvingCount = -Math.log2(measureCompleteness(harmonics));
      cost += penaltyScale * PENALTY_PER_HALVED_COMPLETENESS * halvingCount;
      if (cost < bestDip.cost) bestDip = { lagSec, cost };
    }
    return bestDip;
  };
}
