import { BANDWIDTH_HZ } from './range';
import { convertDbToPower } from './units';

/** With this order and ripple, a Chebyshev filter attenuates every alias by over 50 dB. */
const ORDER = 8;
const PASSBAND_RIPPLE_DB = 0.5;

/** A sample beyond this magnitude, 24 dB over full scale, is corrupt and is read as silence. */
const MAX_SAMPLE_MAGNITUDE = 16;

/** Added to the input so that the state never decays into slow subnormal numbers. */
const SUBNORMAL_GUARD = 1e-20;

export type LowPass = {
  /** Filters the next block of the stream, which has at most `maxBlockLength` samples. */
  filterBlock(samples: Float32Array): void;
  /** Returns the output for sample `index` of the last block. */
  getOutput(index: number): number;
};

function multiplyPolynomials(first: number[], second: number[]): number[] {
  const product = new Array<number>(first.length + second.length - 1).fill(0);
  first.forEach((firstCoefficient, firstDegree) => {
    second.forEach((secondCoefficient, secondDegree) => {
      product[firstDegree + secondDegree] += firstCoefficient * secondCoefficient;
    });
  });
  return product;
}

/** Returns the denominator of a Chebyshev type I filter, by the bilinear transform. */
function designDenominator(sampleRateHz: number): number[] {
  const warpedCorner = Math.tan((Math.PI * BANDWIDTH_HZ) / sampleRateHz);
  const rippleFactor = Math.sqrt(convertDbToPower(PASSBAND_RIPPLE_DB) - 1);
  const ellipseParameter = Math.asinh(1 / rippleFactor) / ORDER;

  return Array.from({ length: ORDER / 2 }, (_, pairIndex) => {
    const poleAngle = (Math.PI * (2 * pairIndex + 1)) / (2 * ORDER);
    const real = warpedCorner * Math.sinh(ellipseParameter) * Math.sin(poleAngle);
    const imaginary = warpedCorner * Math.cosh(ellipseParameter) * Math.cos(poleAngle);
    const norm = real ** 2 + imaginary ** 2;
    const scale = 1 + 2 * real + norm;
    return [1, (2 * (norm - 1)) / scale, (1 - 2 * real + norm) / scale];
  }).reduce(multiplyPolynomials);
}

/**
 * The anti-aliasing filter. It is the only code that runs at the input rate, so its two halves are
 * unrolled and separate: the poles run on every sample, the zeros only where output is read.
 */
export function createLowPass(sampleRateHz: number, maxBlockLength: number): LowPass {
  const denominator = designDenominator(sampleRateHz);
  const gain = denominator.reduce((sum, coefficient) => sum + coefficient) / 2 ** ORDER;
  /** The output of the poles: `ORDER` values from before the last block, then that block's. */
  const states = new Float64Array(ORDER + maxBlockLength);
  let lastBlockLength = 0;

  function filterBlock(samples: Float32Array): void {
    const blockLength = samples.length;
    states.copyWithin(0, lastBlockLength, lastBlockLength + ORDER);
    lastBlockLength = blockLength;

    const [, a1, a2, a3, a4, a5, a6, a7, a8] = denominator;
    let [y8, y7, y6, y5, y4, y3, y2, y1] = states;
    for (let index = 0; index < blockLength; index++) {
      const sample = samples[index];
      // NaN fails both comparisons. Once in the state, it would stay there.
      const isValid = sample < MAX_SAMPLE_MAGNITUDE && sample > -MAX_SAMPLE_MAGNITUDE;
      const x = isValid ? sample + SUBNORMAL_GUARD : SUBNORMAL_GUARD;
      const y = x - a1 * y1 - a2 * y2 - a3 * y3 - a4 * y4 - a5 * y5 - a6 * y6 - a7 * y7 - a8 * y8;
      y8 = y7;
      y7 = y6;
      y6 = y5;
      y5 = y4;
      y4 = y3;
      y3 = y2;
      y2 = y1;
      y1 = y;
      states[ORDER + index] = y;
    }
  }

  /** All eight zeros lie at the Nyquist frequency, so the numerator's coefficients are binomial. */
  function getOutput(index: number): number {
    const sum =
      states[index] +
      states[index + 8] +
      8 * (states[index + 1] + states[index + 7]) +
      28 * (states[index + 2] + states[index + 6]) +
      56 * (states[index + 3] + states[index + 5]) +
      70 * states[index + 4];
    return gain * sum;
  }

  return { filterBlock, getOutput };
}
