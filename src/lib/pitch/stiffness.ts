/*
 * A stiff string stretches its partials: partial n lies at n * f0 * sqrt(1 + B * n²). On a piano's
 * lowest strings the stretch exceeds a whole partial, and the sound has no period for YIN to find.
 *
 * "Stiffness" here is B / f0², in s². In that form it can be measured and removed before f0 is
 * known, because the spacing of neighbouring partials near f obeys, to within 1%,
 *
 *   spacing³ = f0³ * (1 + 4.5 * stiffness * f²).
 */
import { findStrongestIndex, MAX_PARTIAL_COUNT, type Partials } from './partials';
import { convertDbToPower } from './units';

const SPACING_LAW_COEFFICIENT = 4.5;

/** Weaker peaks are often not part of the series, and would split the spacing of two that are. */
const DYNAMIC_RANGE_DB = 20;

/** A line fits fewer spacings than this by chance. */
const MIN_SPACING_COUNT = 4;

/** Each round refits the spacings that are within this fraction of the previous fit. */
const FIT_TOLERANCE_RATIOS = [0.2, 0.06, 0.06];

/** The first guess is this quantile of the spacings, since missing partials widen many of them. */
const INITIAL_SPACING_QUANTILE = 1 / 3;

/** The cube of the spacing as a function of the square of the frequency. */
type Line = { intercept: number; slope: number };

/** Writes `partials.unstretchedHz`: where each partial would lie without `stiffness`. */
export function removeStretch({ count, hz, unstretchedHz }: Partials, stiffness: number): void {
  for (let index = 0; index < count; index++) {
    const stretchSquared = (1 + Math.sqrt(1 + 4 * stiffness * hz[index] * hz[index])) / 2;
    unstretchedHz[index] = hz[index] / Math.sqrt(stretchSquared);
  }
}

/** The returned function gives 0 for partials whose spacing does not grow regularly. */
export function createStiffnessEstimator(): (partials: Partials) => number {
  const spacingsHz = new Float64Array(MAX_PARTIAL_COUNT);
  const centersHzSquared = new Float64Array(MAX_PARTIAL_COUNT);
  const weights = new Float64Array(MAX_PARTIAL_COUNT);
  const sortBuffer = new Float64Array(MAX_PARTIAL_COUNT);
  let spacingCount = 0;

  function collectSpacings(partials: Partials): void {
    const { count, hz, notePower } = partials;
    const minPower = notePower[findStrongestIndex(partials)] * convertDbToPower(-DYNAMIC_RANGE_DB);
    let lowerIndex = -1;
    spacingCount = 0;
    for (let index = 0; index < count; index++) {
      if (notePower[index] < minPower) continue;
      if (lowerIndex >= 0) {
        spacingsHz[spacingCount] = hz[index] - hz[lowerIndex];
        centersHzSquared[spacingCount] = hz[index] * hz[lowerIndex];
        weights[spacingCount] = Math.sqrt(Math.min(notePower[index], notePower[lowerIndex]));
        spacingCount++;
      }
      lowerIndex = index;
    }
  }

  function guessLine(): Line {
    sortBuffer.set(spacingsHz);
    sortBuffer.fill(Infinity, spacingCount).sort();
    const spacingHz = sortBuffer[Math.floor(INITIAL_SPACING_QUANTILE * spacingCount)];
    return { intercept: spacingHz ** 3, slope: 0 };
  }

  /** Weighted least squares over the spacings that are close to `line`. */
  function refitLine(line: Line, toleranceRatio: number): Line | null {
    const sums = { count: 0, weight: 0, x: 0, y: 0, xx: 0, xy: 0 };
    for (let index = 0; index < spacingCount; index++) {
      const x = centersHzSquared[index];
      const y = spacingsHz[index] ** 3;
      const expectedSpacingHz = Math.cbrt(line.intercept + line.slope * x);
      if (Math.abs(spacingsHz[index] / expectedSpacingHz - 1) > toleranceRatio) continue;
      const weight = weights[index];
      sums.count++;
      sums.weight += weight;
      sums.x += weight * x;
      sums.y += weight * y;
      sums.xx += weight * x * x;
      sums.xy += weight * x * y;
    }
    if (sums.count < MIN_SPACING_COUNT) return null;
    const slope = (sums.weight * sums.xy - sums.x * sums.y) / (sums.weight * sums.xx - sums.x ** 2);
    return { intercept: (sums.y - slope * sums.x) / sums.weight, slope };
  }

  return function estimateStiffness(partials) {
    collectSpacings(partials);
    let line: Line | null = guessLine();
    for (const toleranceRatio of FIT_TOLERANCE_RATIOS) {
      line = refitLine(line, toleranceRatio);
      if (!line) return 0;
    }
    const isStretched = line.slope > 0 && line.intercept > 0;
    return isStretched ? line.slope / line.intercept / SPACING_LAW_COEFFICIENT : 0;
  };
}
