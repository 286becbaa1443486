import { sumPower, type Partials } from './partials';
import type { SpectrumAnalyzer } from './spectrum';

const RINGING_MARGIN = 2;
const MIN_NEW_SHARE = 0.03;

export function createRingingFilter({ binCount, binWidthHz }: SpectrumAnalyzer) {
  const before = new Float64Array(binCount);
  const peak = new Float64Array(binCount);
  function getShare(hz: number): number {
    const bin = Math.round(hz / binWidthHz);
    return Math.max(
      0,
      1 - (RINGING_MARGIN * Math.max(before[bin - 1], before[bin], before[bin + 1])) / peak[bin],
    );
  }
  return {
    startNote(spectrum: Float64Array): void {
      before.set(spectrum);
      peak.fill(0);
    },
    apply(partials: Partials, spectrum: Float64Array): void {
      let newPower = 0;
      for (let index = 0; index < partials.count; index++) {
        const bin = Math.round(partials.hz[index] / binWidthHz);
        for (let near = bin - 1; near <= bin + 1; near++)
          peak[near] = Math.max(peak[near], spectrum[bin]);
        newPower += partials.power[index] * getShare(partials.hz[index]);
      }
      if (newPower < MIN_NEW_SHARE * sumPower(partials)) return;
      for (let index = 0; index < partials.count; index++)
        partials.power[index] *= getShare(partials.hz[index]);
    },
  };
}
