import type { SpectrumAnalyzer } from './spectrum';

const BAND_WIDTH_HZ = 340;
const FLOOR_QUANTILE = 0.25;
const QUANTILE_TO_MEAN = -1 / Math.log(1 - FLOOR_QUANTILE);
const LEARNING_RATE = 0.1;

export function createNoiseFloor({ binCount, binWidthHz }: SpectrumAnalyzer) {
  const bandCount = Math.round((binCount * binWidthHz) / BAND_WIDTH_HZ);
  const sorted = new Float64Array(binCount);
  const bands = Array.from({ length: bandCount }, (_, index) => {
    const startBin = Math.round((index * binCount) / bandCount);
    const endBin = Math.round(((index + 1) * binCount) / bandCount);
    return { startBin, endBin, values: sorted.subarray(startBin, endBin) };
  });
  const background = new Float64Array(binCount);
  const power = new Float64Array(binCount);

  return {
    power,
    estimate(spectrum: Float64Array, windowSec: number): number {
      sorted.set(spectrum);
      let sum = 0;
      for (const { startBin, endBin, values } of bands) {
        const level = QUANTILE_TO_MEAN * values.sort()[Math.floor(FLOOR_QUANTILE * values.length)];
        for (let bin = startBin; bin < endBin; bin++) {
          const learned = background[bin];
          sum += power[bin] = learned > level ? learned : level;
        }
      }
      return (sum * binWidthHz * windowSec) / 1.5;
    },
    learnBackground(spectrum: Float64Array): void {
      for (let bin = 0; bin < binCount; bin++) {
        background[bin] += LEARNING_RATE * (spectrum[bin] - background[bin]);
      }
    },
  };
}
