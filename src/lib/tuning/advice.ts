import type { Reading } from './reading';
import { isAttributable, type StringLock } from './stringLock';

export type TuningAdvice =
  | 'none'
  | 'tuneUp'
  | 'tuneDown'
  /** The pitch is too far from every string to tell which one is being tuned. */
  | 'selectString'
  | 'moveLock'
  /** The pitch is far from the locked string, and may be a transient or a harmonic. */
  | 'uncertainSource'
  | 'breakRisk';

const MAX_STRING_DISTANCE_CENTS = 150;

export function selectAdvice(reading: Reading, lock: StringLock | null): TuningAdvice {
  const { cents, status } = reading;
  if (lock && lock.suggestedStringIndex !== null) return 'moveLock';
  if (Math.abs(cents) > MAX_STRING_DISTANCE_CENTS) {
    if (!lock) return 'selectString';
    if (!isAttributable(reading)) return 'uncertainSource';
    if (status === 'sharp') return 'breakRisk';
  }
  if (status === 'inTune') return 'none';
  return status === 'flat' ? 'tuneUp' : 'tuneDown';
}
