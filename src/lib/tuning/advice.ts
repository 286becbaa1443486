import type { Reading } from './reading';
import { isUnreachablePitch, type StringLock } from './stringLock';

export type TuningAdvice =
  | 'none'
  | 'tuneUp'
  | 'tuneDown'
  /** The pitch is too far from every string to tell which one is being tuned. */
  | 'selectString'
  | 'moveLock'
  /** The pitch is neither the locked string nor another one, such as a harmonic. */
  | 'unrelatedPitch'
  | 'breakRisk';

const MAX_STRING_DISTANCE_CENTS = 150;

export function selectAdvice(reading: Reading, lock: StringLock | null): TuningAdvice {
  const { cents, status } = reading;
  if (lock && lock.suggestedStringIndex !== null) return 'moveLock';
  if (lock && isUnreachablePitch(reading)) return 'unrelatedPitch';
  if (lock && cents > MAX_STRING_DISTANCE_CENTS) return 'breakRisk';
  if (!lock && Math.abs(cents) > MAX_STRING_DISTANCE_CENTS) return 'selectString';
  if (status === 'inTune') return 'none';
  return status === 'flat' ? 'tuneUp' : 'tuneDown';
}
