import { isInRange } from '../numbers';
import { MAX_HARMONIC_NUMBER, type Harmonics } from './harmonics';
import { isSameNote, type HeldNote, type Note } from './note';
import { PITCH_RANGE_HZ } from './range';
import { convertDbToPower, getDistanceCents } from './units';

/** Below this, over a fifth of the denoised power does not repeat at the note's period. */
const MIN_CONFIDENCE = 0.8;

/** Near the self-noise of a phone's microphone. Fainter tones are not an instrument being tuned. */
const MIN_LEVEL_DBFS = -70;

/**
 * The power of a note over all the noise. Fans and hum stand out of the floor too, but stay well
 * under the noise as a whole. A held note gets a lower limit so that it fades without flicker.
 */
const MIN_NEW_NOTE_SNR_DB = -3;
const MIN_HELD_NOTE_SNR_DB = -6;

/** Noise does not reach this prominence, so such a note is reported in its first hop. */
const CLEAR_PROMINENCE_DB = 20;

/** Rumble is too uneven for the noise floor to follow, so lower harmonics count for less. */
const RUMBLE_CORNER_HZ = 150;

/** A less prominent note must keep its pitch for this many hops, which a noise peak does not. */
const CONFIRMATION_HOP_COUNT = 3;
const MAX_CONFIRMATION_STEP_CENTS = 30;

/** Just over the longest hop, so that the confirming hops are consecutive. */
const MAX_CONFIRMATION_GAP_SEC = 0.07;

/** A note stays held through a gap this long, such as one that a click causes. */
const HOLD_TIMEOUT_SEC = 0.2;

/** The noise of an attack and the resonance of the body have mostly faded after this long. */
const ESTABLISHED_NOTE_SEC = 0.2;

/** A wrong period can fit dense partials just well enough to be reported, but not this well. */
const ESTABLISHED_NOTE_CONFIDENCE = 0.9;

export type Gate = {
  getHeldNote(timeSec: number): HeldNote | null;
  /** Decides whether `note` is reported. If so, it becomes the held note. */
  admitNote(note: Note, noisePower: number, timeSec: number): boolean;
  releaseNote(): void;
};

/** Tells whether partials with a total of `power` are loud enough to be a note. */
export function isLoudEnough(power: number, noisePower: number, isHeld = false): boolean {
  const minSnr = convertDbToPower(isHeld ? MIN_HELD_NOTE_SNR_DB : MIN_NEW_NOTE_SNR_DB);
  return power > minSnr * noisePower && power > convertDbToPower(MIN_LEVEL_DBFS);
}

/** Sums each harmonic's power over the noise floor at its own frequency. */
function measureProminence({ power, noisePower, hz }: Harmonics): number {
  let prominence = 0;
  for (let number = 1; number <= MAX_HARMONIC_NUMBER; number++) {
    if (power[number] === 0) continue;
    prominence += power[number] / noisePower[number] / (1 + (RUMBLE_CORNER_HZ / hz[number]) ** 2);
  }
  return prominence;
}

export function createGate(): Gate {
  let heldNote: HeldNote | null = null;
  let firstAdmittedSec = 0;
  let lastAdmittedSec = 0;
  let candidate = { hz: 0, hopCount: 0, lastSeenSec: -Infinity };

  function getHeldNote(timeSec: number): HeldNote | null {
    return timeSec - lastAdmittedSec <= HOLD_TIMEOUT_SEC ? heldNote : null;
  }

  function confirmNewNote({ hz, harmonics }: Note, timeSec: number): boolean {
    const isRepeated =
      timeSec - candidate.lastSeenSec <= MAX_CONFIRMATION_GAP_SEC &&
      getDistanceCents(hz, candidate.hz) < MAX_CONFIRMATION_STEP_CENTS;
    candidate = { hz, hopCount: isRepeated ? candidate.hopCount + 1 : 1, lastSeenSec: timeSec };
    return (
      candidate.hopCount >= CONFIRMATION_HOP_COUNT ||
      measureProminence(harmonics) >= convertDbToPower(CLEAR_PROMINENCE_DB)
    );
  }

  function admitNote(note: Note, noisePower: number, timeSec: number): boolean {
    const previousNote = getHeldNote(timeSec);
    const isHeld = previousNote !== null && isSameNote(note.hz, previousNote.hz);
    const isAdmitted =
      note.confidence >= MIN_CONFIDENCE &&
      isInRange(note.hz, PITCH_RANGE_HZ) &&
      isLoudEnough(note.harmonics.totalPower, noisePower, isHeld) &&
      (isHeld || confirmNewNote(note, timeSec));
    if (!isAdmitted) return false;

    if (!isHeld) firstAdmittedSec = timeSec;
    const isEstablished =
      (isHeld && previousNote.isEstablished) ||
      (timeSec - firstAdmittedSec >= ESTABLISHED_NOTE_SEC &&
        note.confidence >= ESTABLISHED_NOTE_CONFIDENCE);
    lastAdmittedSec = timeSec;
    heldNote = { ...note, isEstablished };
    return true;
  }

  function releaseNote(): void {
    heldNote = null;
  }

  return { getHeldNote, admitNote, releaseNote };
}
