import { createLowPass } from './lowPass';

/** At this rate or more, what would alias into the band starts at 1.4 times its upper edge. */
const MIN_OUTPUT_RATE_HZ = 10_600;

/** The corner of the DC blocker, far enough under the lowest note to leave its level unchanged. */
const DC_CORNER_HZ = 10;

/** The most recent decimated samples, oldest first. */
export type Signal = { readonly samples: Float64Array; readonly rateHz: number };

export type Decimator = {
  readonly signal: Signal;
  /** Appends a block of at most `maxBlockLength` input samples to `signal`. */
  pushBlock(block: Float32Array): void;
};

/** Band-limits the input, lowers its rate by a whole factor and removes its DC offset. */
export function createDecimator(
  sampleRateHz: number,
  maxBlockLength: number,
  historySec: number,
): Decimator {
  const factor = Math.max(1, Math.floor(sampleRateHz / MIN_OUTPUT_RATE_HZ));
  const rateHz = sampleRateHz / factor;
  const { filterBlock, getOutput } = createLowPass(sampleRateHz, maxBlockLength);
  const dcUpdateRate = (2 * Math.PI * DC_CORNER_HZ) / rateHz;
  const historyLength = Math.ceil(historySec * rateHz);
  const samples = new Float64Array(historyLength);
  let nextBlockIndex = 0;
  let dcOffset = 0;

  function pushBlock(block: Float32Array): void {
    filterBlock(block);
    const outputCount = Math.ceil((block.length - nextBlockIndex) / factor);
    samples.copyWithin(0, outputCount);
    for (let index = historyLength - outputCount; index < historyLength; index++) {
      const sample = getOutput(nextBlockIndex) - dcOffset;
      samples[index] = sample;
      dcOffset += dcUpdateRate * sample;
      nextBlockIndex += factor;
    }
    nextBlockIndex -= block.length;
  }

  return { signal: { samples, rateHz }, pushBlock };
}
