import { getDistanceCents } from '../pitch/units';

/** Clicks have no partial below 800 Hz, and their echoes are almost never read below this. */
const MIN_ECHO_HZ = 500;
/** In a reverberant room, the echo of a click can have a pitch for almost this long. */
const CONFIRMATION_SEC = 0.35;
const MAX_STEP_CENTS = 80;
/** A confirmed note stays confirmed through a dropout this short. */
const MAX_DROPOUT_SEC = 0.15;

/**
 * Creates a function that passes a high pitch only after it has lasted for `CONFIRMATION_SEC`.
 * That delays real notes too, so the tuner applies it only while the metronome plays.
 */
export function createEchoFilter() {
  let previousHz = NaN;
  let durationSec = 0;
  let dropoutSec = 0;

  return function filterPitch(hz: number | null, elapsedSec: number): number | null {
    if (hz === null) {
      dropoutSec += elapsedSec;
      if (durationSec < CONFIRMATION_SEC || dropoutSec > MAX_DROPOUT_SEC) durationSec = 0;
      return null;
    }
    const isSameNote = getDistanceCents(hz, previousHz) <= MAX_STEP_CENTS;
    durationSec = elapsedSec + (isSameNote ? durationSec : 0);
    dropoutSec = 0;
    previousHz = hz;
    return hz < MIN_ECHO_HZ || durationSec >= CONFIRMATION_SEC ? hz : null;
  };
}
