import type { Signal } from './decimator';
import { createSpectrumAnalyzer } from './spectrum';
import { convertDbToPower } from './units';

/**
 * Three slices cover the last 78 ms. A 50 ms beep cannot fill both outer slices, while a note
 * fills them about 65 ms after its onset. That delay is most of the time to the first reading.
 */
const SLICE_SEC = 0.02;
const SLICE_SPACING_SEC = 0.029;

/** A 50 ms beep is at least 16 dB weaker in one outer slice. No note decays nearly that fast. */
const MAX_SLICE_DROP_DB = 12.5;

/** A bass note is a train of pulses, and a slice can fall between two. The release bridges that. */
const SUSTAIN_RELEASE_DB_PER_HOP = 6;

/** The echo of a burst fades at least this fast in a room with up to 0.6 s of reverberation. */
const ECHO_DECAY_DB_PER_HOP = 4.5;

/** The abrupt edges of a burst spread its power this far to each side. */
const BURST_SPREAD_HZ = 170;

/** A phone's speaker emits almost nothing lower, so a burst there is the attack of a note. */
const MIN_BURST_HZ = 400;

export type SustainDetector = {
  /** Reads the end of the signal. Called once per hop. */
  update(): void;
  /** Tells whether a peak of `power` at `hz` has sounded throughout the slices. */
  isSustained(hz: number, power: number): boolean;
};

/** Tells the partials of notes from bursts, such as metronome clicks, and from their echoes. */
export function createSustainDetector(signal: Signal): SustainDetector {
  const { binCount, binWidthHz, computeSpectrum } = createSpectrumAnalyzer(signal, SLICE_SEC);
  const newestSlice = new Float64Array(binCount);
  const middleSlice = new Float64Array(binCount);
  const oldestSlice = new Float64Array(binCount);
  const lowestPower = new Float64Array(binCount);
  const maxEchoPower = new Float64Array(binCount);
  const sustainedPower = new Float64Array(binCount);
  const minSliceRatio = convertDbToPower(-MAX_SLICE_DROP_DB);
  const releaseRatio = convertDbToPower(-SUSTAIN_RELEASE_DB_PER_HOP);
  const echoDecayRatio = convertDbToPower(-ECHO_DECAY_DB_PER_HOP);
  const burstSpreadBins = Math.round(BURST_SPREAD_HZ / binWidthHz);
  const minBurstBin = MIN_BURST_HZ / binWidthHz;

  function recordBurst(burstBin: number, echoPower: number): void {
    const lastBin = Math.min(binCount - 1, burstBin + burstSpreadBins);
    for (let bin = burstBin - burstSpreadBins; bin <= lastBin; bin++) {
      if (maxEchoPower[bin] < echoPower) maxEchoPower[bin] = echoPower;
    }
  }

  function update(): void {
    computeSpectrum(SLICE_SEC, 0, newestSlice);
    computeSpectrum(SLICE_SEC, SLICE_SPACING_SEC, middleSlice);
    computeSpectrum(SLICE_SEC, 2 * SLICE_SPACING_SEC, oldestSlice);

    for (let bin = 0; bin < binCount; bin++) {
      lowestPower[bin] = Math.min(newestSlice[bin], middleSlice[bin], oldestSlice[bin]);
      const highestPower = Math.max(newestSlice[bin], middleSlice[bin], oldestSlice[bin]);
      const minPower = minSliceRatio * highestPower;
      if (bin > minBurstBin && lowestPower[bin] < minPower) recordBurst(bin, minPower);
    }
    for (let bin = 0; bin < binCount; bin++) {
      const power = lowestPower[bin] < maxEchoPower[bin] ? 0 : lowestPower[bin];
      sustainedPower[bin] = Math.max(power, releaseRatio * sustainedPower[bin]);
      maxEchoPower[bin] *= echoDecayRatio;
    }
  }

  function isSustained(hz: number, power: number): boolean {
    const binBelow = Math.min(Math.floor(hz / binWidthHz), binCount - 2);
    return Math.max(sustainedPower[binBelow], sustainedPower[binBelow + 1]) > minSliceRatio * power;
  }

  return { update, isSustained };
}
