import { selectAdvice, type TuningAdvice } from './advice';
import { createReading, type Reading, type TuningConfig } from './reading';
import { advanceStringLock, createStringLock, type StringLock } from './stringLock';
import {
  advanceStringProgress,
  EMPTY_STRING_PROGRESS,
  type StringObservation,
  type StringProgress,
} from './stringProgress';

export interface TuningState {
  /** `null` is the Listening state. */
  reading: Reading | null;
  advice: TuningAdvice;
  /** The locked string's note, or else the target of the last reading. */
  lastTargetMidi: number | null;
  lock: StringLock | null;
  progress: StringProgress;
  silenceDurationSec: number;
}

/** A reading outlasts a dropout this short, such as a metronome click or the next pluck. */
const DROPOUT_TIMEOUT_SEC = 0.2;

const AMBIGUOUS_ADVICES: TuningAdvice[] = ['selectString', 'moveLock', 'uncertainSource'];

export const INITIAL_TUNING_STATE: TuningState = {
  reading: null,
  advice: 'none',
  lastTargetMidi: null,
  lock: null,
  progress: EMPTY_STRING_PROGRESS,
  silenceDurationSec: 0,
};

export function isUnison(midi: number, stringMidis: number[]): boolean {
  return stringMidis.indexOf(midi) !== stringMidis.lastIndexOf(midi);
}

export function areAllStringsTuned({ progress }: TuningState, { stringMidis }: TuningConfig) {
  return stringMidis.length > 0 && progress.tunedStringIndexes.length === stringMidis.length;
}

/** The string that `reading` belongs to, or `null` if that is ambiguous. */
function observeString(
  reading: Reading,
  lock: StringLock | null,
  advice: TuningAdvice,
  stringMidis: number[],
): StringObservation | null {
  if (stringMidis.length === 0 || AMBIGUOUS_ADVICES.includes(advice)) return null;
  if (!lock && isUnison(reading.targetMidi, stringMidis)) return null;
  return {
    stringIndex: lock?.stringIndex ?? stringMidis.indexOf(reading.targetMidi),
    isInTune: reading.status === 'inTune',
  };
}

export function clearReading(state: TuningState): TuningState {
  return { ...state, reading: null, advice: 'none', progress: { ...state.progress, hold: null } };
}

export function clearProgress(state: TuningState): TuningState {
  return { ...state, progress: EMPTY_STRING_PROGRESS };
}

/** Applies one frame of the pitch tracker. `hz` is `null` when the frame has no pitch. */
export function advanceTuning(
  state: TuningState,
  hz: number | null,
  elapsedSec: number,
  config: TuningConfig,
): TuningState {
  if (hz === null) {
    if (!state.reading) return state;
    const silenceDurationSec = state.silenceDurationSec + elapsedSec;
    return silenceDurationSec > DROPOUT_TIMEOUT_SEC
      ? clearReading(state)
      : { ...state, silenceDurationSec };
  }

  const { stringMidis } = config;
  const reading = createReading(
    {
      hz,
      elapsedSec,
      previousReading: state.reading,
      previousTargetMidi: state.lastTargetMidi,
      lockedMidi: state.lock && stringMidis[state.lock.stringIndex],
    },
    config,
  );
  const lock = state.lock && advanceStringLock(state.lock, reading, stringMidis);
  const advice = selectAdvice(reading, lock);
  const observation = observeString(reading, lock, advice, stringMidis);

  return {
    reading,
    advice,
    lastTargetMidi: reading.targetMidi,
    lock,
    progress: advanceStringProgress(state.progress, observation, elapsedSec),
    silenceDurationSec: 0,
  };
}

/** Locks the string, or unlocks it if it is the locked one. */
export function toggleStringLock(
  state: TuningState,
  stringIndex: number,
  { stringMidis }: TuningConfig,
): TuningState {
  const lock = state.lock?.stringIndex === stringIndex ? null : createStringLock(stringIndex);
  const lastTargetMidi = stringMidis[stringIndex];
  const keepsTarget = state.reading?.targetMidi === lastTargetMidi;
  return { ...(keepsTarget ? state : clearReading(state)), lock, lastTargetMidi };
}
