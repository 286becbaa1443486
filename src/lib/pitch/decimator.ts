import { BANDWIDTH_HZ } from './range';

/** Lowest output rate. What would alias into the band then starts at 1.4 times its upper edge. */
const MIN_OUTPUT_RATE_HZ = 10_600;

/** An eighth-order Chebyshev filter with this ripple attenuates every alias by 55 dB or more. */
const FILTER_ORDER = 8;
const PASSBAND_RIPPLE_DB = 0.5;

/** Corner of the DC blocker: far enough under the lowest note to leave its level unchanged. */
const DC_CORNER_HZ = 10;

/** Samples beyond this magnitude, 24 dB over full scale, are corrupt and are read as silence. */
const MAX_SAMPLE_MAGNITUDE = 16;

/** Added to the input so that filter states never decay into slow subnormal numbers. */
const SUBNORMAL_GUARD = 1e-20;

type LowPassSection = {
  readonly gain: number;
  readonly feedback1: number;
  readonly feedback2: number;
  state1: number;
  state2: number;
};

export type Decimator = {
  readonly outputRateHz: number;
  /** The most recent output, oldest sample first. */
  readonly history: Float64Array;
  pushSamples(samples: Float32Array): void;
};

function designLowPass(sampleRateHz: number): LowPassSection[] {
  const warpedCorner = Math.tan((Math.PI * BANDWIDTH_HZ) / sampleRateHz);
  const rippleFactor = Math.sqrt(10 ** (PASSBAND_RIPPLE_DB / 10) - 1);
  const ellipseParameter = Math.asinh(1 / rippleFactor) / FILTER_ORDER;

  return Array.from({ length: FILTER_ORDER / 2 }, (_, index) => {
    const poleAngle = (Math.PI * (2 * index + 1)) / (2 * FILTER_ORDER);
    const poleReal = warpedCorner * Math.sinh(ellipseParameter) * Math.sin(poleAngle);
    const poleImaginary = warpedCorner * Math.cosh(ellipseParameter) * Math.cos(poleAngle);
    const poleNorm = poleReal ** 2 + poleImaginary ** 2;
    const scale = 1 / (1 + 2 * poleReal + poleNorm);
    return {
      gain: poleNorm * scale,
      feedback1: 2 * (poleNorm - 1) * scale,
      feedback2: (1 - 2 * poleReal + poleNorm) * scale,
      state1: 0,
      state2: 0,
    };
  });
}

function filterInPlace(section: LowPassSection, samples: Float64Array, sampleCount: number): void {
  const { gain, feedback1, feedback2 } = section;
  let { state1, state2 } = section;
  for (let index = 0; index < sampleCount; index++) {
    const state = samples[index] - feedback1 * state1 - feedback2 * state2;
    samples[index] = gain * (state + 2 * state1 + state2);
    state2 = state1;
    state1 = state;
  }
  section.state1 = state1;
  section.state2 = state2;
}

/** Band-limits the input, lowers its rate by a whole factor and removes its DC offset. */
export function createDecimator(
  sampleRateHz: number,
  maxInputLength: number,
  historySec: number,
): Decimator {
  const factor = Math.max(1, Math.floor(sampleRateHz / MIN_OUTPUT_RATE_HZ));
  const outputRateHz = sampleRateHz / factor;
  const sections = designLowPass(sampleRateHz);
  const dcStep = (2 * Math.PI * DC_CORNER_HZ) / outputRateHz;
  const filtered = new Float64Array(maxInputLength);
  const history = new Float64Array(Math.ceil(historySec * outputRateHz));
  let nextInputIndex = 0;
  let dcOffset = 0;

  function pushSamples(samples: Float32Array): void {
    const inputCount = samples.length;
    for (let index = 0; index < inputCount; index++) {
      const sample = samples[index];
      const isValid = sample < MAX_SAMPLE_MAGNITUDE && sample > -MAX_SAMPLE_MAGNITUDE;
      filtered[index] = isValid ? sample + SUBNORMAL_GUARD : SUBNORMAL_GUARD;
    }
    for (const section of sections) filterInPlace(section, filtered, inputCount);

    const outputCount = Math.ceil((inputCount - nextInputIndex) / factor);
    const historyLength = history.length;
    history.copyWithin(0, outputCount);
    for (let index = historyLength - outputCount; index < historyLength; index++) {
      const sample = filtered[nextInputIndex] - dcOffset;
      history[index] = sample;
      dcOffset += dcStep * sample;
      nextInputIndex += factor;
    }
    nextInputIndex -= inputCount;
  }

  return { outputRateHz, history, pushSamples };
}
