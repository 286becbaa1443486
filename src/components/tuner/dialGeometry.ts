import { NEEDLE_RANGE_CENTS } from '@/constants/tuner';

// Lengths are in points at a scale of 1.
export const DIAL_WIDTH = 372;
export const DIAL_HEIGHT = 226;
const PIVOT_X = DIAL_WIDTH / 2;
const PIVOT_Y = DIAL_HEIGHT;
export const DEGREES_PER_CENT = 53 / NEEDLE_RANGE_CENTS.max;

export function getDialPoint(cents: number, radius: number) {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return { x: PIVOT_X + radius * Math.sin(radians), y: PIVOT_Y - radius * Math.cos(radians) };
}

export function buildTicksPath(
  tickCents: number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return tickCents
    .map((cents) => {
      const start = getDialPoint(cents, innerRadius);
      const end = getDialPoint(cents, outerRadius);
      return `M${start.x} ${start.y}L${end.x} ${end.y}`;
    })
    .join('');
}

/** An arc from `-halfWidthCents` to `+halfWidthCents`. */
export function buildArcPath(halfWidthCents: number, radius: number): string {
  const start = getDialPoint(-halfWidthCents, radius);
  const end = getDialPoint(halfWidthCents, radius);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}
