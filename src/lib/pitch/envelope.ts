import { convertDbToPower } from './range';
import { createSpectrumAnalyzer } from './spectrum';

const SLICE_SEC = 0.02;
const SLICE_STEP_SEC = 0.031;
const MAX_SUSTAIN_DROP_DB = 11;
const ONSET_RISE = 1.5;
const MIN_ONSET_SHARE = 0.25;

export function createEnvelope(rateHz: number) {
  const analyzer = createSpectrumAnalyzer(rateHz, SLICE_SEC);
  const { binCount, binWidthHz } = analyzer;
  const slices = [0, 1, 2].map(() => new Float64Array(binCount));
  const peaks = [0, 1, 2, 3, 4].map(() => new Float64Array(binCount));
  const sustained = new Float64Array(binCount);
  const minRatio = convertDbToPower(-MAX_SUSTAIN_DROP_DB);
  let step = 5;
  return {
    update(history: Float64Array): boolean {
      slices.forEach((slice, index) =>
        analyzer.computePower(
          history,
          history.length - Math.round(index * SLICE_STEP_SEC * rateHz),
          SLICE_SEC,
          slice,
        ),
      );
      step++;
      const peak = peaks[step % 5];
      const before = peaks[(step - 3) % 5];
      const earlier = peaks[(step - 4) % 5];
      let total = 0;
      let risen = 0;
      for (let bin = 0; bin < binCount; bin++) {
        sustained[bin] = Math.min(slices[0][bin], slices[1][bin], slices[2][bin]);
        peak[bin] = Math.max(slices[0][bin], slices[1][bin], slices[2][bin]);
        total += sustained[bin];
        risen += Math.max(0, sustained[bin] - ONSET_RISE * Math.max(before[bin], earlier[bin]));
      }
      return risen > MIN_ONSET_SHARE * total;
    },
    isSustained(hz: number, power: number): boolean {
      const bin = Math.floor(hz / binWidthHz);
      return Math.max(sustained[bin], sustained[bin + 1]) > minRatio * power;
    },
  };
}
