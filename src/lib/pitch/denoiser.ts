import type { Signal } from './decimator';
import { createNoiseFloor } from './noiseFloor';
import { addPeak, createPartials, type Partials } from './partials';
import { MIN_PITCH_HZ } from './range';
import { createSpectrumAnalyzer, type Bins } from './spectrum';
import type { SustainDetector } from './sustain';
import { convertDbToPower } from './units';

/** Separates partials that are 27 Hz apart, and still fits a 2048-point FFT at 48 kHz / 4. */
const MAX_WINDOW_SEC = 0.17;

/** Under 1% of noise bins exceed the floor by this much. Only the excess counts as signal. */
const NOISE_MARGIN_DB = 7;

export type Denoiser = {
  readonly bins: Bins;
  readonly spectrum: Float64Array;
  readonly partials: Partials;
  /** Recomputes `spectrum` and `partials` from no more than the last `noteAgeSec` of the signal. */
  update(noteAgeSec: number): void;
  /** Returns the mean square of the steady noise. */
  getNoisePower(): number;
};

/** Reduces the signal to the sustained sinusoids that stand above its noise floor. */
export function createDenoiser(signal: Signal, sustain: SustainDetector): Denoiser {
  const { binCount, binWidthHz, computeSpectrum } = createSpectrumAnalyzer(signal, MAX_WINDOW_SEC);
  const bins = { binCount, binWidthHz };
  const spectrum = new Float64Array(binCount);
  const noiseFloor = createNoiseFloor(bins);
  const noiseSpectrum = noiseFloor.spectrum;
  const partials = createPartials(binCount);
  const noiseMargin = convertDbToPower(NOISE_MARGIN_DB);
  const firstBin = Math.floor(MIN_PITCH_HZ / binWidthHz);

  /** Locates the peak between bins: the vertex of a parabola through three logarithmic powers. */
  function addInterpolatedPeak(bin: number): void {
    const logBelow = Math.log(spectrum[bin - 1] / spectrum[bin]);
    const logAbove = Math.log(spectrum[bin + 1] / spectrum[bin]);
    const offsetBins = (logBelow - logAbove) / (2 * (logBelow + logAbove));
    const peakPower = spectrum[bin] * Math.exp((offsetBins * (logAbove - logBelow)) / 4);
    const excessPower = peakPower - noiseMargin * noiseSpectrum[bin];
    // A neighbour that is exactly zero has no logarithm, and is no part of a sinusoid's peak.
    if (!Number.isFinite(excessPower)) return;
    addPeak(partials, (bin + offsetBins) * binWidthHz, excessPower, noiseSpectrum[bin]);
  }

  function update(noteAgeSec: number): void {
    const windowSec = Math.min(noteAgeSec, MAX_WINDOW_SEC);
    computeSpectrum(windowSec, 0, spectrum);
    noiseFloor.update(spectrum, windowSec);

    partials.count = 0;
    for (let bin = firstBin; bin < binCount - 1; bin++) {
      const power = spectrum[bin];
      if (power <= noiseMargin * noiseSpectrum[bin]) continue;
      const isPeak = power > spectrum[bin - 1] && power >= spectrum[bin + 1];
      if (isPeak && sustain.isSustained(bin * binWidthHz, power)) addInterpolatedPeak(bin);
    }
  }

  return { bins, spectrum, partials, update, getNoisePower: noiseFloor.getTotalPower };
}
