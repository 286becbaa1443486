/** A string that is sounding, in tune or not. */
export interface StringObservation {
  stringIndex: number;
  isInTune: boolean;
}

export interface StringProgress {
  tunedStringIndexes: number[];
  /** The current observation, and how long it has been unchanged. */
  hold: (StringObservation & { durationSec: number }) | null;
}

const IN_TUNE_HOLD_SEC = 0.5;
/** Longer, because the attack of a hard pluck is sharp even on a tuned string. */
const OUT_OF_TUNE_HOLD_SEC = 0.8;

export const EMPTY_STRING_PROGRESS: StringProgress = { tunedStringIndexes: [], hold: null };

export function advanceStringProgress(
  { tunedStringIndexes, hold: previousHold }: StringProgress,
  observation: StringObservation | null,
  elapsedSec: number,
): StringProgress {
  if (!observation) return { tunedStringIndexes, hold: null };

  const { stringIndex, isInTune } = observation;
  const isUnchanged =
    previousHold?.stringIndex === stringIndex && previousHold.isInTune === isInTune;
  const durationSec = elapsedSec + (isUnchanged ? previousHold.durationSec : 0);
  const hold = { stringIndex, isInTune, durationSec };

  const isConfirmed = durationSec >= (isInTune ? IN_TUNE_HOLD_SEC : OUT_OF_TUNE_HOLD_SEC);
  if (!isConfirmed || isInTune === tunedStringIndexes.includes(stringIndex)) {
    return { tunedStringIndexes, hold };
  }
  const otherIndexes = tunedStringIndexes.filter((index) => index !== stringIndex);
  return { tunedStringIndexes: isInTune ? [...otherIndexes, stringIndex] : otherIndexes, hold };
}
