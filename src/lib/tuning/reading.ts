import { convertHzToMidi } from '../notes';

export interface TuningConfig {
  a4Hz: number;
  toleranceCents: number;
  smoothing: number;
  /** Empty for the chromatic preset. */
  stringMidis: number[];
}

export type TuningStatus = 'inTune' | 'flat' | 'sharp';

/** Pitches are fractional MIDI numbers, in which 0.01 is one cent. */
export interface Reading {
  rawPitch: number;
  /** The smoothed pitch. `cents`, `status` and the needle all derive from it, so they agree. */
  pitch: number;
  targetMidi: number;
  /** The semitone nearest to `pitch`. */
  heardMidi: number;
  cents: number;
  status: TuningStatus;
  /** Time since the note began. It is 0 in the note's first reading. */
  noteDurationSec: number;
}

/** Another note must be this much nearer to replace the current one, which prevents flicker. */
const HYSTERESIS_CENTS = 14;
/** A larger change within one frame is a new note. A wide vibrato changes by about 75 cents. */
const NEW_NOTE_JUMP_CENTS = 80;

export function getPitchDistanceCents(firstPitch: number, secondPitch: number): number {
  return 100 * Math.abs(firstPitch - secondPitch);
}

/** The candidate nearest to `pitch`, or the nearest semitone if there are no candidates. */
export function findNearestMidi(pitch: number, candidateMidis: number[]): number {
  if (candidateMidis.length === 0) return Math.round(pitch);
  return candidateMidis.reduce((nearestMidi, midi) =>
    Math.abs(pitch - midi) < Math.abs(pitch - nearestMidi) ? midi : nearestMidi,
  );
}

function selectStableMidi(
  pitch: number,
  candidateMidis: number[],
  currentMidi: number | null,
): number {
  const nearestMidi = findNearestMidi(pitch, candidateMidis);
  if (currentMidi === null) return nearestMidi;
  const gainCents =
    getPitchDistanceCents(pitch, currentMidi) - getPitchDistanceCents(pitch, nearestMidi);
  return gainCents > HYSTERESIS_CENTS ? nearestMidi : currentMidi;
}

function getTuningStatus(cents: number, toleranceCents: number): TuningStatus {
  if (Math.abs(cents) <= toleranceCents) return 'inTune';
  return cents > 0 ? 'sharp' : 'flat';
}

interface ReadingInput {
  hz: number;
  elapsedSec: number;
  previousReading: Reading | null;
  previousTargetMidi: number | null;
  lockedMidi: number | null;
}

export function createReading(
  { hz, elapsedSec, previousReading, previousTargetMidi, lockedMidi }: ReadingInput,
  config: TuningConfig,
): Reading {
  const rawPitch = convertHzToMidi(hz, config.a4Hz);
  const targetMidi =
    lockedMidi ?? selectStableMidi(rawPitch, config.stringMidis, previousTargetMidi);

  // The filter restarts with each note, or the needle would pass through "In tune" on its way.
  const isSameNote =
    previousReading?.targetMidi === targetMidi &&
    getPitchDistanceCents(rawPitch, previousReading.rawPitch) <= NEW_NOTE_JUMP_CENTS;
  const alpha = 1 - (config.smoothing / 100) * 0.9;
  const pitch = isSameNote
    ? previousReading.pitch + alpha * (rawPitch - previousReading.pitch)
    : rawPitch;
  const cents = 100 * (pitch - targetMidi);

  return {
    rawPitch,
    pitch,
    targetMidi,
    heardMidi: selectStableMidi(pitch, [], isSameNote ? previousReading.heardMidi : null),
    cents,
    status: getTuningStatus(cents, config.toleranceCents),
    noteDurationSec: isSameNote ? previousReading.noteDurationSec + elapsedSec : 0,
  };
}
