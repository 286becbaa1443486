import { getCentsOffset } from '../notes';

/** Cents in a frequency ratio of e. Multiplies a small relative change to give cents. */
export const CENTS_PER_NEPER = 1200 / Math.LN2;

/** Returns the size of the interval between two frequencies, whichever is higher. */
export function getDistanceCents(firstHz: number, secondHz: number): number {
  return Math.abs(getCentsOffset(firstHz, secondHz));
}

/** Converts decibels to a ratio of powers, or dBFS to a mean square. */
export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}
