import computeMagnitudes from 'fourier-transform';

import { BANDWIDTH_HZ } from './range';

export type SpectrumAnalyzer = {
  readonly binWidthHz: number;
  readonly binCount: number;
  computePower(
    samples: Float64Array,
    endIndex: number,
    windowSec: number,
    power: Float64Array,
  ): void;
};

export function fillHannWindow(window: Float64Array, length: number): void {
  const step = (2 * Math.PI) / length;
  for (let low = 0, high = length - 1; low <= high; low++, high--) {
    window[low] = window[high] = 0.5 - 0.5 * Math.cos(step * (low + 0.5));
  }
}

export function createSpectrumAnalyzer(rateHz: number, maxWindowSec: number): SpectrumAnalyzer {
  const fftSize = 2 ** Math.ceil(Math.log2(maxWindowSec * rateHz));
  const binWidthHz = rateHz / fftSize;
  const binCount = Math.ceil(BANDWIDTH_HZ / binWidthHz) + 1;
  const window = new Float64Array(fftSize);
  const windowed = new Float64Array(fftSize);
  const magnitudes = new Float64Array(fftSize / 2);
  let windowLength = 0;

  return {
    binWidthHz,
    binCount,
    computePower(samples, endIndex, windowSec, power) {
      const length = Math.floor(windowSec * rateHz);
      if (length !== windowLength) {
        windowLength = length;
        fillHannWindow(window, length);
        windowed.fill(0, length);
      }
      const startIndex = endIndex - length;
      for (let index = 0; index < length; index++) {
        windowed[index] = window[index] * samples[startIndex + index];
      }
      computeMagnitudes(windowed, magnitudes);
      const scale = 2 * (fftSize / length) ** 2;
      for (let bin = 0; bin < binCount; bin++) {
        const magnitude = magnitudes[bin];
        power[bin] = scale * magnitude * magnitude;
      }
    },
  };
}
