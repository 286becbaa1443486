/*
 * Two notes a fifth apart repeat at the period of a note that nobody plays: D4 and A4 are harmonics
 * 2 and 3 of D3. A real D3 with a weak fundamental differs in having harmonics, such as 5 and 7,
 * that belong to neither note.
 */
import type { Partials } from './partials';
import { convertDbToPower } from './units';

/** The two notes as harmonic numbers of their common period, the louder one first. */
export type DoubleStop = readonly [number, number];

/** Every interval from a third to a sixth. The fifth is last, because a fourth also fits it. */
const INTERVALS = [
  { lower: 5, upper: 8 },
  { lower: 5, upper: 7 },
  { lower: 5, upper: 6 },
  { lower: 4, upper: 5 },
  { lower: 3, upper: 5 },
  { lower: 3, upper: 4 },
  { lower: 2, upper: 3 },
];

/** Higher harmonics are too close together to be numbered reliably for a mistuned interval. */
const MAX_JUDGED_HARMONIC_NUMBER = 20;

/** Each note must exceed the unexplained harmonics, those of neither note, by this much. */
const MIN_NOTE_EXCESS_DB = 15;

/** So must its overtones alone. In a single note, harmonic 9 is not far above 5 and 7. */
const MIN_OVERTONE_EXCESS_DB = 8;

/** Hysteresis: bow noise must not turn a double stop that is under way into its common period. */
const MIN_HELD_OVERTONE_EXCESS_DB = -3;

/** Without overtones as evidence, the common fundamental must be all but absent. */
const MIN_PURE_NOTE_EXCESS_DB = 23;

/** A phone's microphone loses what lies under a lower note, so its absence is no evidence. */
const MIN_PURE_NOTE_HZ = 180;

/** Sums the power that belongs to only one note of the interval, and to neither. */
function dividePower(partials: Partials, commonHz: number, lower: number, upper: number) {
  const lowerNote = { fundamental: 0, overtones: 0 };
  const upperNote = { fundamental: 0, overtones: 0 };
  let unexplained = 0;
  for (let index = 0; index < partials.count; index++) {
    const number = Math.round(partials.unstretchedHz[index] / commonHz);
    if (number > MAX_JUDGED_HARMONIC_NUMBER) break;
    const isInLower = number % lower === 0;
    const isInUpper = number % upper === 0;
    // Not `notePower`: the gaps that the ringing filter leaves in one note can resemble two notes.
    const power = partials.power[index];
    if (number === lower) lowerNote.fundamental += power;
    else if (number === upper) upperNote.fundamental += power;
    else if (isInLower && !isInUpper) lowerNote.overtones += power;
    else if (isInUpper && !isInLower) upperNote.overtones += power;
    else if (!isInLower && !isInUpper) unexplained += power;
  }
  return { lowerNote, upperNote, unexplained };
}

/** Returns the two notes that explain the harmonics of `commonHz`, or null if it is one note. */
export function findDoubleStop(
  partials: Partials,
  commonHz: number,
  wasDoubleStop: boolean,
): DoubleStop | null {
  const overtoneExcessDb = wasDoubleStop ? MIN_HELD_OVERTONE_EXCESS_DB : MIN_OVERTONE_EXCESS_DB;
  const minOvertoneRatio = convertDbToPower(overtoneExcessDb);
  const minNoteRatio = convertDbToPower(MIN_NOTE_EXCESS_DB);
  const minPureNoteRatio = convertDbToPower(MIN_PURE_NOTE_EXCESS_DB);

  for (const { lower, upper } of INTERVALS) {
    const { lowerNote, upperNote, unexplained } = dividePower(partials, commonHz, lower, upper);
    const lowerPower = lowerNote.fundamental + lowerNote.overtones;
    const upperPower = upperNote.fundamental + upperNote.overtones;
    const softerPower = Math.min(lowerPower, upperPower);
    const areRichTones =
      softerPower > minNoteRatio * unexplained &&
      Math.min(lowerNote.overtones, upperNote.overtones) > minOvertoneRatio * unexplained;
    const arePureTones =
      upperNote.overtones === 0 &&
      lower * commonHz > MIN_PURE_NOTE_HZ &&
      softerPower > minPureNoteRatio * unexplained;
    if (!areRichTones && !arePureTones) continue;
    return lowerPower > upperPower ? [lower, upper] : [upper, lower];
  }
  return null;
}

/** Zeroes the `notePower` of the note at harmonic `number` of `commonHz`, shared partials too. */
export function muteNote(partials: Partials, commonHz: number, number: number): void {
  for (let index = 0; index < partials.count; index++) {
    const isInNote = Math.round(partials.unstretchedHz[index] / commonHz) % number === 0;
    if (isInNote) partials.notePower[index] = 0;
  }
}
