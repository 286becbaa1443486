import { MAX_PARTIAL_COUNT, type Partials } from './partials';
import { getDistanceCents, MIN_PITCH_HZ } from './range';

const MAX_DIP_COUNT = 16;
const COMPRESSION = 0.75;
const DIP_MARGIN = 0.06;
const HELD_BONUS = 0.05;
const HELD_BONUS_DOWN = 0.1;
const TILT_HZ = 1000;

export function createYin() {
  const weights = new Float64Array(MAX_PARTIAL_COUNT);
  const dips = Array.from({ length: MAX_DIP_COUNT }, () => ({ hz: 0, confidence: 0 }));

  function computeNormalizedDifference({ count, hz }: Partials, lagSec: number): number {
    let difference = 0;
    let mean = 0;
    for (let index = 0; index < count; index++) {
      const phase = 2 * Math.PI * hz[index] * lagSec;
      difference += weights[index] * (1 - Math.cos(phase));
      mean += weights[index] * (1 - Math.sin(phase) / phase);
    }
    return difference / mean;
  }

  function descend({ count, hz }: Partials, lagSec: number): number {
    let slope = 0;
    let curvature = 0;
    for (let index = 0; index < count; index++) {
      const omega = 2 * Math.PI * hz[index];
      slope += weights[index] * omega * Math.sin(omega * lagSec);
      curvature += weights[index] * omega * omega;
    }
    return lagSec - slope / curvature;
  }

  return function findPitch(partials: Partials, heldHz: number) {
    let strongest = 0;
    for (let index = 0; index < partials.count; index++) {
      weights[index] = partials.power[index] ** COMPRESSION / (1 + partials.hz[index] / TILT_HZ);
      if (weights[index] > weights[strongest]) strongest = index;
    }
    const dipCount = Math.min(MAX_DIP_COUNT, Math.floor(partials.hz[strongest] / MIN_PITCH_HZ));
    let best = 0;
    let held = -1;
    for (let index = 0; index < dipCount; index++) {
      const lagSec = descend(partials, descend(partials, (index + 1) / partials.hz[strongest]));
      dips[index].hz = 1 / lagSec;
      dips[index].confidence = 1 - computeNormalizedDifference(partials, lagSec);
      best = Math.max(best, dips[index].confidence);
      if (getDistanceCents(1 / lagSec, heldHz) < 50) held = index;
    }
    let threshold = best - DIP_MARGIN;
    if (held >= 0 && dips[held].confidence > threshold - HELD_BONUS_DOWN)
      threshold = dips[held].confidence - DIP_MARGIN + HELD_BONUS;
    for (let index = 0; index < dipCount; index++) {
      if (dips[index].confidence >= threshold) return dips[index];
    }
    return null;
  };
}
