import type { Partials } from './partials';
import { fillHannWindow } from './spectrum';

const MAX_HARMONIC_COUNT = 6;
const MIN_HARMONIC_SHARE = 0.01;
const WINDOW_PERIODS = 16;
const MIN_WINDOW_SEC = 0.012;
const MAX_WINDOW_SHARE = 0.66;
const MAX_DETUNE = 0.03;

export function createRefiner(history: Float64Array, rateHz: number) {
  const window = new Float64Array(history.length);
  const windowed = new Float64Array(history.length);
  const harmonics = Array.from({ length: MAX_HARMONIC_COUNT }, () => ({
    number: 0,
    power: 0,
    omega: 0,
    phase: 0,
  }));

  function measurePhase(omega: number, length: number): number {
    const samples = windowed;
    const coefficient = 2 * Math.cos(omega);
    let state1 = 0;
    let state2 = 0;
    for (let index = 0; index < length; index++) {
      const state = samples[index] + coefficient * state1 - state2;
      state2 = state1;
      state1 = state;
    }
    return Math.atan2(state2 * Math.sin(omega), state1 - state2 * Math.cos(omega));
  }

  return function refine(partials: Partials, coarseHz: number, spanSec: number): number {
    let count = 0;
    let maxPower = 0;
    for (let index = 0; index < partials.count; index++)
      maxPower = Math.max(maxPower, partials.power[index]);
    for (let index = 0; index < partials.count; index++) {
      const ratio = partials.hz[index] / coarseHz;
      const number = Math.round(ratio);
      const power = partials.power[index];
      if (power < MIN_HARMONIC_SHARE * maxPower || Math.abs(ratio - number) > MAX_DETUNE * number)
        continue;
      if (count > 0 && harmonics[count - 1].number === number) harmonics[count - 1].power += power;
      else if (count < MAX_HARMONIC_COUNT)
        Object.assign(harmonics[count++], {
          number,
          power,
          omega: (2 * Math.PI * number * coarseHz) / rateHz,
        });
    }
    if (count === 0) return coarseHz;
    const period = rateHz / coarseHz;
    const span = Math.round(Math.max(spanSec * rateHz, 4 * period));
    const target = Math.min(
      MAX_WINDOW_SHARE * span,
      Math.max(WINDOW_PERIODS * period, MIN_WINDOW_SEC * rateHz),
    );
    const hopCount = Math.max(1, Math.round((span - target) / (target / 2)));
    const hop = Math.round(Math.max(1, Math.floor((span - target) / hopCount / period)) * period);
    const length = Math.min(span - hopCount * hop, Math.round(1.3 * target));
    fillHannWindow(window, length);
    let sum = 0;
    let weightSum = 0;
    for (let step = 0; step <= hopCount; step++) {
      const start = history.length - length - (hopCount - step) * hop;
      for (let index = 0; index < length; index++)
        windowed[index] = window[index] * history[start + index];
      let offset = 0;
      let power = 0;
      for (let index = 0; index < count; index++) {
        const harmonic = harmonics[index];
        const phase = measurePhase(harmonic.omega, length);
        const error = phase - harmonic.phase - (harmonic.omega + harmonic.number * offset) * hop;
        harmonic.phase = phase;
        const wrapped = error - 2 * Math.PI * Math.round(error / (2 * Math.PI));
        power += harmonic.power;
        offset += ((harmonic.power / power) * wrapped) / hop / harmonic.number;
      }
      const weight = step * (hopCount + 1 - step);
      sum += weight * offset;
      weightSum += weight;
    }
    return coarseHz + ((sum / weightSum) * rateHz) / (2 * Math.PI);
  };
}
