/*
 * Noise and other strings disturb a harmonic's log amplitude as much as its phase, while a change
 * of pitch moves only the phase. The fluctuation of the amplitude therefore measures the error of
 * the frequency, without mistaking a turning peg for error.
 */
import { MEASURED_HARMONIC_COUNT, type HarmonicMeasurement } from './phaseAdvance';
import { getDistanceCents } from './units';

/** The weight of the newest hop in a harmonic's variance: a memory of about 150 ms. */
const VARIANCE_UPDATE_RATE = 0.3;

/** An average this far over two samples in a row remembers a disturbance that has ended. */
const MAX_VARIANCE_RATIO = 10;

/** Harmonics with less error are weighted by power, as the ear does, and others by precision. */
const NEGLIGIBLE_ERROR_CENTS = 2;

/** A change of more standard deviations is followed at once, and a smaller one is averaged. */
const SIGNIFICANT_DEVIATION_COUNT = 4;

/** The least share of a change that is followed in each hop, so that a slow drift still shows. */
const MIN_GAIN = 0.2;

const EMPTY_HISTORY = { growthCents: 0, lastSample: 0, variance: 0 };

export type Stabilizer = {
  /** Combines one hop's measurements, of which there is at least one, into the pitch in Hz. */
  update(measurements: HarmonicMeasurement[]): number;
  /** Forgets the previous note. */
  reset(): void;
};

type Estimate = { hz: number; errorCents: number };

/** Rises steeply from `MIN_GAIN` to 1 as `changeCents` becomes significant. */
function computeGain(changeCents: number, errorCents: number): number {
  if (changeCents === 0) return 1;
  const insignificance = ((SIGNIFICANT_DEVIATION_COUNT * errorCents) / changeCents) ** 4;
  return MIN_GAIN + (1 - MIN_GAIN) / (1 + insignificance);
}

/** Removes the jitter that interference causes. A clean note passes without delay. */
export function createStabilizer(): Stabilizer {
  const histories = Array.from({ length: MEASURED_HARMONIC_COUNT }, () => ({ ...EMPTY_HISTORY }));
  let pitchHz: number | null = null;

  /** Returns the variance of the harmonic's frequency in cents². */
  function updateVariance({ number, growthCents }: HarmonicMeasurement): number {
    const history = histories[number - 1];
    // The difference between hops cancels a steady decay, and has twice the variance of one hop.
    const sample = (growthCents - history.growthCents) ** 2 / 2;
    const average = history.variance + VARIANCE_UPDATE_RATE * (sample - history.variance);
    history.variance = Math.min(average, MAX_VARIANCE_RATIO * Math.max(sample, history.lastSample));
    history.growthCents = growthCents;
    history.lastSample = sample;
    return history.variance;
  }

  function combineMeasurements(measurements: HarmonicMeasurement[]): Estimate {
    const totalPower = measurements.reduce((sum, { power }) => sum + power, 0);
    let weightSum = 0;
    let weightedHz = 0;
    let weightedVariance = 0;
    for (const measurement of measurements) {
      const variance = updateVariance(measurement);
      const powerShare = measurement.power / totalPower;
      const weight = 1 / (variance + NEGLIGIBLE_ERROR_CENTS ** 2 / powerShare);
      weightSum += weight;
      weightedHz += weight * measurement.fundamentalHz;
      weightedVariance += weight * weight * variance;
    }
    return { hz: weightedHz / weightSum, errorCents: Math.sqrt(weightedVariance) / weightSum };
  }

  function update(measurements: HarmonicMeasurement[]): number {
    const { hz, errorCents } = combineMeasurements(measurements);
    pitchHz ??= hz;
    pitchHz += computeGain(getDistanceCents(hz, pitchHz), errorCents) * (hz - pitchHz);
    return pitchHz;
  }

  function reset(): void {
    pitchHz = null;
    for (const history of histories) Object.assign(history, EMPTY_HISTORY);
  }

  return { update, reset };
}
