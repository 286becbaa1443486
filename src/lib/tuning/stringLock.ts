import { findNearestMidi, getPitchDistanceCents, type Reading } from './reading';

export interface StringLock {
  stringIndex: number;
  /** The last pitch that was attributed to the locked string. */
  lastPitch: number | null;
  /** Another string that was played instead. It outlasts the note, so the user can select it. */
  suggestedStringIndex: number | null;
}

/** A peg does not move a string further than this between two plucks. */
const MAX_PEG_STEP_CENTS = 150;
/** A string that has not been tuned yet is still expected within this distance of its note. */
const OTHER_STRING_RANGE_CENTS = 100;
/** Narrower until the locked string has been heard, because it may itself be far out of tune. */
const INITIAL_OTHER_STRING_RANGE_CENTS = 50;
/** No string can be tightened this far, so such a pitch is a harmonic or another sound. */
const MAX_REACHABLE_CENTS = 1100;
/** The first readings of a note can be transients. */
const MIN_NOTE_DURATION_SEC = 0.2;

export function createStringLock(stringIndex: number): StringLock {
  return { stringIndex, lastPitch: null, suggestedStringIndex: null };
}

/** True if `reading` is settled, and within the locked string's reach. */
export function isAttributable({ cents, noteDurationSec }: Reading): boolean {
  return noteDurationSec >= MIN_NOTE_DURATION_SEC && cents <= MAX_REACHABLE_CENTS;
}

/** Distinguishes a locked string that moves gradually from a jump to another string. */
export function advanceStringLock(
  lock: StringLock,
  reading: Reading,
  stringMidis: number[],
): StringLock {
  const { pitch, noteDurationSec } = reading;
  const nearestMidi = findNearestMidi(pitch, stringMidis);
  const rangeCents =
    lock.lastPitch === null ? INITIAL_OTHER_STRING_RANGE_CENTS : OTHER_STRING_RANGE_CENTS;
  const isNearOtherString =
    nearestMidi !== stringMidis[lock.stringIndex] &&
    getPitchDistanceCents(pitch, nearestMidi) <= rangeCents;
  const hasJumped =
    lock.lastPitch === null || getPitchDistanceCents(pitch, lock.lastPitch) > MAX_PEG_STEP_CENTS;

  if (isNearOtherString && hasJumped) {
    if (noteDurationSec < MIN_NOTE_DURATION_SEC) return lock;
    return { ...lock, suggestedStringIndex: stringMidis.indexOf(nearestMidi) };
  }
  const lastPitch = isAttributable(reading) ? pitch : lock.lastPitch;
  return { ...lock, lastPitch, suggestedStringIndex: null };
}
