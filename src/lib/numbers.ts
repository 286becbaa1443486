/** Both bounds are inclusive. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function listIntegers({ min, max }: NumberRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
