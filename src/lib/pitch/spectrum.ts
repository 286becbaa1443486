import computeMagnitudes from 'fourier-transform';

import type { Signal } from './decimator';
import { BANDWIDTH_HZ } from './range';

/** The frequency axis of a spectrum. */
export type Bins = { readonly binWidthHz: number; readonly binCount: number };

export type SpectrumAnalyzer = Bins & {
  /**
   * Writes the power spectrum of the `windowSec` of signal that ended `delaySec` ago. Whatever the
   * window's length, a steady sinusoid peaks at its mean square.
   */
  computeSpectrum(windowSec: number, delaySec: number, spectrum: Float64Array): void;
};

export function fillHannWindow(window: Float64Array, length: number): void {
  const step = (2 * Math.PI) / length;
  for (let low = 0, high = length - 1; low <= high; low++, high--) {
    window[low] = window[high] = 0.5 - 0.5 * Math.cos(step * (low + 0.5));
  }
}

/** Writes `length` samples from `startIndex`, each multiplied by `window`, to `output`. */
export function applyWindow(
  samples: Float64Array,
  startIndex: number,
  window: Float64Array,
  length: number,
  output: Float64Array,
): void {
  for (let index = 0; index < length; index++) {
    output[index] = window[index] * samples[startIndex + index];
  }
}

export function createSpectrumAnalyzer(
  { samples, rateHz }: Signal,
  maxWindowSec: number,
): SpectrumAnalyzer {
  const fftSize = 2 ** Math.ceil(Math.log2(maxWindowSec * rateHz));
  const binWidthHz = rateHz / fftSize;
  const binCount = Math.ceil(BANDWIDTH_HZ / binWidthHz) + 1;
  const window = new Float64Array(fftSize);
  const windowed = new Float64Array(fftSize);
  const magnitudes = new Float64Array(fftSize / 2);
  let windowLength = 0;

  function computeSpectrum(windowSec: number, delaySec: number, spectrum: Float64Array): void {
    const length = Math.floor(windowSec * rateHz);
    if (length !== windowLength) {
      windowLength = length;
      fillHannWindow(window, length);
      windowed.fill(0, length);
    }
    const startIndex = samples.length - Math.round(delaySec * rateHz) - length;
    applyWindow(samples, startIndex, window, length, windowed);
    computeMagnitudes(windowed, magnitudes);

    const scale = 2 * (fftSize / length) ** 2;
    for (let bin = 0; bin < binCount; bin++) {
      const magnitude = magnitudes[bin];
      spectrum[bin] = scale * magnitude * magnitude;
    }
  }

  return { binWidthHz, binCount, computeSpectrum };
}

/** Returns the largest value of `spectrum` within `radiusBins` of `centerBin`. */
export function findMaxNear(spectrum: Float64Array, centerBin: number, radiusBins: number): number {
  const lastBin = Math.min(spectrum.length - 1, centerBin + radiusBins);
  let max = 0;
  for (let bin = Math.max(0, centerBin - radiusBins); bin <= lastBin; bin++) {
    if (spectrum[bin] > max) max = spectrum[bin];
  }
  return max;
}
