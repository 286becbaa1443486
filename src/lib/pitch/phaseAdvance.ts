import type { Signal } from './decimator';
import type { Harmonics } from './harmonics';
import type { Note } from './note';
import { applyWindow, fillHannWindow } from './spectrum';
import { CENTS_PER_NEPER, convertDbToPower, getDistanceCents } from './units';

/** Higher harmonics of a string are audibly sharp of its pitch. */
export const MEASURED_HARMONIC_COUNT = 6;

/** The phase of a weaker harmonic is disturbed by leakage from the strongest. */
const DYNAMIC_RANGE_DB = 20;

/** A reading lags by half the span. The shortest span follows a peg and vibrato closely. */
const MIN_SPAN_SEC = 0.11;
export const MAX_SPAN_SEC = 0.3;

/** A shorter window does not separate neighbouring harmonics. */
const MIN_WINDOW_PERIOD_COUNT = 3;

/** In noise the span grows until the expected error is this small. */
const TARGET_ERROR_CENTS = 0.6;

/** The error, over the shortest span, of a harmonic that is as strong as the noise floor. */
const ERROR_AT_UNIT_SNR_HZ = 5;

/** The pitch is unsteady for this long after an onset, so a lengthened span leaves it out. */
const ATTACK_SEC = 0.05;

/** Over a longer step, wide vibrato moves the lowest harmonics by more than half a cycle. */
const MAX_STEP_PERIOD_COUNT = 8;

/** Limits the number of windows, each of which has a fixed cost, for the highest notes. */
const MIN_STEP_SEC = 0.006;

/** Even wide vibrato stays this close to the pitch of the longer window that chose the note. */
const MAX_CORRECTION_CENTS = 50;

export type HarmonicMeasurement = {
  readonly number: number;
  power: number;
  /** The harmonic's frequency divided by its number. */
  fundamentalHz: number;
  /** The slope of its log amplitude, scaled as a slope of its phase would be to give cents. */
  growthCents: number;
};

type Probe = HarmonicMeasurement & { hz: number; phase: number; logAmplitude: number };

function chooseSpanSec(probes: Probe[], { noisePower }: Harmonics, noteAgeSec: number): number {
  let precision = 0;
  for (const { number, hz, power } of probes) {
    const errorAtUnitSnrCents = (CENTS_PER_NEPER * ERROR_AT_UNIT_SNR_HZ) / hz;
    precision += power / noisePower[number] / errorAtUnitSnrCents ** 2;
  }
  // The error of a frequency falls with the span to the power of 3/2.
  const errorCents = 1 / Math.sqrt(precision);
  const requiredSec = MIN_SPAN_SEC * (errorCents / TARGET_ERROR_CENTS) ** (2 / 3);
  const shortestSec = Math.min(MIN_SPAN_SEC, noteAgeSec);
  return Math.max(shortestSec, Math.min(requiredSec, MAX_SPAN_SEC, noteAgeSec - ATTACK_SEC));
}

/**
 * Covers the span with overlapping windows. Their length is a whole number of periods, which puts
 * every other harmonic on a zero of the window's response. So is their step: each window then holds
 * the same waveform, and what leakage remains cancels in the phase differences.
 */
function planWindows(spanSec: number, noteHz: number, rateHz: number) {
  const spanPeriodCount = Math.max(MIN_WINDOW_PERIOD_COUNT + 1, Math.floor(spanSec * noteHz));
  const maxStepPeriodCount = Math.max(MAX_STEP_PERIOD_COUNT, MIN_STEP_SEC * noteHz);
  const stepPeriodCount = Math.floor(Math.min(maxStepPeriodCount, spanPeriodCount / 3));
  const minWindowPeriodCount = Math.max(MIN_WINDOW_PERIOD_COUNT, 2 * stepPeriodCount);
  const stepCount = Math.floor((spanPeriodCount - minWindowPeriodCount) / stepPeriodCount);
  const stepLength = Math.round((stepPeriodCount * rateHz) / noteHz);
  const spanLength = Math.floor((spanPeriodCount * rateHz) / noteHz);
  return { spanLength, stepCount, stepLength, windowLength: spanLength - stepCount * stepLength };
}

/** Goertzel's algorithm: sets the probe's phase and amplitude from the first `length` samples. */
function updateProbe(probe: Probe, samples: Float64Array, length: number, rateHz: number): void {
  const radiansPerSample = (2 * Math.PI * probe.hz) / rateHz;
  const coefficient = 2 * Math.cos(radiansPerSample);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < length; index++) {
    const state = samples[index] + coefficient * state1 - state2;
    state2 = state1;
    state1 = state;
  }
  const real = state1 - (state2 * coefficient) / 2;
  const imaginary = state2 * Math.sin(radiansPerSample);
  probe.phase = Math.atan2(imaginary, real);
  probe.logAmplitude = Math.log(real * real + imaginary * imaginary + Number.MIN_VALUE) / 2;
}

/** The returned function measures a note's low harmonics by how far their phases advance. */
export function createPhaseAdvanceMeter({
  samples,
  rateHz,
}: Signal): (note: Note, noteAgeSec: number) => HarmonicMeasurement[] {
  const window = new Float64Array(samples.length);
  const windowed = new Float64Array(samples.length);
  const allProbes: Probe[] = Array.from({ length: MEASURED_HARMONIC_COUNT }, (_, index) => ({
    number: index + 1,
    power: 0,
    fundamentalHz: 0,
    growthCents: 0,
    hz: 0,
    phase: 0,
    logAmplitude: 0,
  }));

  function selectProbes(harmonics: Harmonics): Probe[] {
    let maxPower = 0;
    for (const probe of allProbes) {
      probe.hz = harmonics.hz[probe.number];
      probe.power = harmonics.power[probe.number];
      probe.fundamentalHz = probe.hz / probe.number;
      probe.growthCents = 0;
      maxPower = Math.max(maxPower, probe.power);
    }
    const minPower = maxPower * convertDbToPower(-DYNAMIC_RANGE_DB);
    return allProbes.filter(({ power }) => power > minPower);
  }

  /** Moves the probes to `windowed`, and adds `weight` times the change to their measurements. */
  function advanceProbes(probes: Probe[], length: number, stepSec: number, weight: number): void {
    // A phase gives the advance only up to whole cycles. The lower harmonics supply those.
    let meanOffsetHz = 0;
    let totalPrecision = 0;
    for (const probe of probes) {
      const { number, hz, phase: previousPhase, logAmplitude: previousLogAmplitude } = probe;
      updateProbe(probe, windowed, length, rateHz);

      const expectedCycles = (hz + number * meanOffsetHz) * stepSec;
      const excessCycles = (probe.phase - previousPhase) / (2 * Math.PI) - expectedCycles;
      const offsetHz = meanOffsetHz + (excessCycles - Math.round(excessCycles)) / stepSec / number;
      const growthHz = (probe.logAmplitude - previousLogAmplitude) / (2 * Math.PI * stepSec);
      probe.fundamentalHz += weight * offsetHz;
      probe.growthCents += (weight * CENTS_PER_NEPER * growthHz) / hz;

      const precision = probe.power * number * number;
      totalPrecision += precision;
      meanOffsetHz += ((offsetHz - meanOffsetHz) * precision) / totalPrecision;
    }
  }

  return function measureHarmonics({ hz, harmonics }, noteAgeSec) {
    const probes = selectProbes(harmonics);
    const spanSec = chooseSpanSec(probes, harmonics, noteAgeSec);
    const { spanLength, stepCount, stepLength, windowLength } = planWindows(spanSec, hz, rateHz);
    const startIndex = samples.length - spanLength;

    fillHannWindow(window, windowLength);
    applyWindow(samples, startIndex, window, windowLength, windowed);
    for (const probe of probes) updateProbe(probe, windowed, windowLength, rateHz);

    // Parabolic weights on the steps give the least-squares slope of the phases.
    const weightSum = (stepCount * (stepCount + 1) * (stepCount + 2)) / 6;
    for (let step = 1; step <= stepCount; step++) {
      const weight = (step * (stepCount + 1 - step)) / weightSum;
      applyWindow(samples, startIndex + step * stepLength, window, windowLength, windowed);
      advanceProbes(probes, windowLength, stepLength / rateHz, weight);
    }
    // Noise or the null of a beat can slip a phase by a whole cycle.
    return probes.filter(
      ({ fundamentalHz }) => getDistanceCents(fundamentalHz, hz) < MAX_CORRECTION_CENTS,
    );
  };
}
