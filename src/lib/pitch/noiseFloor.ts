import type { Bins } from './spectrum';

/** A band is wide enough to include gaps between partials, and narrow enough to follow rumble. */
const MIN_BAND_WIDTH_HZ = 150;
const BAND_WIDTH_TO_START_RATIO = 0.3;

/** The partials of the lowest notes cover over half of a band, so its median is not noise. */
const FLOOR_QUANTILE = 0.25;

/** The power of a noise bin is exponentially distributed, which fixes this ratio. */
const MEAN_TO_QUANTILE_RATIO = -1 / Math.log(1 - FLOOR_QUANTILE);

/** A Hann window of T seconds collects noise from a bandwidth of 1.5 / T Hz. */
const HANN_TIME_BANDWIDTH_PRODUCT = 1.5;

/** A click raises the floor for about three hops, so the lowest of four is the room's own noise. */
const TOTAL_POWER_HOP_COUNT = 4;

export type NoiseFloor = {
  /** The mean power of the noise in each bin. */
  readonly spectrum: Float64Array;
  update(signalSpectrum: Float64Array, windowSec: number): void;
  /** Returns the mean square of the steady noise across all bins. */
  getTotalPower(): number;
};

type Band = { startBin: number; powers: Float64Array };

function splitIntoBands(spectrum: Float64Array, binWidthHz: number): Band[] {
  const bands: Band[] = [];
  for (let startBin = 0; startBin < spectrum.length;) {
    const width = Math.max(MIN_BAND_WIDTH_HZ / binWidthHz, BAND_WIDTH_TO_START_RATIO * startBin);
    const isLastBand = spectrum.length - startBin < 1.5 * width;
    const endBin = isLastBand ? spectrum.length : Math.round(startBin + width);
    bands.push({ startBin, powers: spectrum.subarray(startBin, endBin) });
    startBin = endBin;
  }
  return bands;
}

/**
 * Estimates the noise from the bins between the peaks of one spectrum. Nothing is averaged over
 * time, so the floor follows the room at once and a held tone cannot become part of it.
 */
export function createNoiseFloor({ binCount, binWidthHz }: Bins): NoiseFloor {
  const spectrum = new Float64Array(binCount);
  const sortBuffer = new Float64Array(binCount);
  const bands = splitIntoBands(sortBuffer, binWidthHz);
  const recentTotalPowers = new Float64Array(TOTAL_POWER_HOP_COUNT).fill(Infinity);

  function update(signalSpectrum: Float64Array, windowSec: number): void {
    sortBuffer.set(signalSpectrum);
    let powerSum = 0;
    for (const { startBin, powers } of bands) {
      const quantile = powers.sort()[Math.floor(FLOOR_QUANTILE * powers.length)];
      const meanPower = MEAN_TO_QUANTILE_RATIO * quantile;
      spectrum.fill(meanPower, startBin, startBin + powers.length);
      powerSum += meanPower * powers.length;
    }
    recentTotalPowers.copyWithin(1, 0);
    recentTotalPowers[0] = (powerSum * binWidthHz * windowSec) / HANN_TIME_BANDWIDTH_PRODUCT;
  }

  return { spectrum, update, getTotalPower: () => Math.min(...recentTotalPowers) };
}
