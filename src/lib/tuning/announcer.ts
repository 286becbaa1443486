import { formatSpokenNote } from '../noteNames';
import { formatCount } from '../text';
import type { TuningAdvice } from './advice';
import type { Reading } from './reading';
import { roundCentsMagnitude } from './readoutFormat';
import type { TunerConfig } from './tunerConfig';
import { areAllStringsTuned, type TuningState } from './tuningState';

/** A reading is announced after its note and status have been unchanged for this long. */
const SETTLE_DURATION_SEC = 0.6;
/** Enough time for a screen reader to finish the previous announcement. */
const MIN_INTERVAL_SEC = 2.5;

const SPOKEN_ADVICE: Partial<Record<TuningAdvice, string>> = {
  selectString: 'Select the string you are tuning',
  moveLock: 'That sounds like another string',
  breakRisk: 'Too tight, the string may break',
};

function describeReading(reading: Reading, state: TuningState, config: TunerConfig): string {
  const note = formatSpokenNote(
    reading.targetMidi + config.transpositionSemitones,
    config.noteNaming,
  );
  if (reading.status === 'inTune') {
    return `${note}, in tune${areAllStringsTuned(state, config) ? '. All strings in tune' : ''}`;
  }
  const cents = formatCount(roundCentsMagnitude(reading.cents, config.toleranceCents), 'cent');
  const advice = SPOKEN_ADVICE[state.advice];
  return `${note}, ${cents} ${reading.status}${advice ? `. ${advice}` : ''}`;
}

/** Creates a function that takes each frame's state and returns the text to speak, if any. */
export function createAnnouncer() {
  let previousReading: Reading | null = null;
  let settledDurationSec = 0;
  let sinceAnnouncementSec = Infinity;
  let lastMessage: string | null = null;

  return function getAnnouncement(
    state: TuningState,
    elapsedSec: number,
    config: TunerConfig,
  ): string | null {
    sinceAnnouncementSec += elapsedSec;
    const { reading } = state;
    // During a dropout the state repeats its last reading, which must not count as settling.
    if (reading === previousReading) return null;

    const continuesNote = reading !== null && reading.noteDurationSec > 0;
    const isUnchanged = continuesNote && reading.status === previousReading?.status;
    previousReading = reading;
    settledDurationSec = isUnchanged ? settledDurationSec + elapsedSec : 0;
    // A new pluck gets an answer even if it is the same one. A held note does not repeat it.
    if (!continuesNote) lastMessage = null;

    const isDue =
      settledDurationSec >= SETTLE_DURATION_SEC && sinceAnnouncementSec >= MIN_INTERVAL_SEC;
    if (!reading || !isDue) return null;
    const message = describeReading(reading, state, config);
    if (message === lastMessage) return null;
    lastMessage = message;
    sinceAnnouncementSec = 0;
    return message;
  };
}
