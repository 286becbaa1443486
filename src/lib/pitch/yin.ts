/*
 * YIN (de Cheveigné and Kawahara, 2002) on the denoised signal.
 *
 * YIN's difference function is d(τ) = mean of (x(t) - x(t + τ))². The denoised signal is a sum of
 * sinusoids with mean squares P and angular frequencies ω, so the function and its cumulative mean
 * have closed forms:
 *
 *   d(τ)                  = 2 Σ P (1 - cos ωτ)
 *   mean of d over (0, τ] = 2 Σ P (1 - sin ωτ / ωτ)
 *
 * They are exact at any lag, also between samples, and cost one term per partial.
 */

/** A sum of `count` sinusoids. */
export type Sinusoids = {
  readonly count: number;
  readonly hz: ArrayLike<number>;
  readonly power: ArrayLike<number>;
};

/** YIN's cumulative mean normalised difference: 0 at a period, and near 1 at unrelated lags. */
export function computeNormalizedDifference(
  { count, hz, power }: Sinusoids,
  lagSec: number,
): number {
  const radiansPerHz = 2 * Math.PI * lagSec;
  let difference = 0;
  let cumulativeMean = 0;
  for (let index = 0; index < count; index++) {
    const phase = radiansPerHz * hz[index];
    difference += power[index] * (1 - Math.cos(phase));
    cumulativeMean += power[index] * (1 - Math.sin(phase) / phase);
  }
  return difference / cumulativeMean;
}

/**
 * YIN's parabolic interpolation: returns the lag at the bottom of the dip near `lagSec`. The
 * parabola has the curvature of a perfect dip, which no other exceeds, so it cannot overshoot.
 */
export function interpolateDip({ count, hz, power }: Sinusoids, lagSec: number): number {
  let slope = 0;
  let curvature = 0;
  for (let index = 0; index < count; index++) {
    const radiansPerSec = 2 * Math.PI * hz[index];
    slope += power[index] * radiansPerSec * Math.sin(radiansPerSec * lagSec);
    curvature += power[index] * radiansPerSec * radiansPerSec;
  }
  return lagSec - slope / curvature;
}
