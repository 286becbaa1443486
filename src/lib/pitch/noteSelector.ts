import { createDipSearch } from './dipSearch';
import { findDoubleStop, muteNote } from './doubleStop';
import { collectHarmonics, createHarmonics } from './harmonics';
import { isSameNote, type HeldNote, type Note } from './note';
import type { Partials } from './partials';
import { createStiffnessEstimator, removeStretch } from './stiffness';
import { computeNormalizedDifference, interpolateDip, type Sinusoids } from './yin';

/** A sound that is at least this periodic has no stretch worth a second search. */
const SUFFICIENT_CONFIDENCE = 0.95;

type Period = { lagSec: number; stiffness: number };

function getNoteSinusoids({ count, unstretchedHz, notePower }: Partials): Sinusoids {
  return { count, hz: unstretchedHz, power: notePower };
}

function measureConfidence(partials: Partials, lagSec: number): number {
  return 1 - computeNormalizedDifference(getNoteSinusoids(partials), lagSec);
}

/** Returns `repetitionHz` for a single note. Of a double stop it keeps and returns one note. */
function isolateNote(partials: Partials, repetitionHz: number, heldNote: HeldNote | null): number {
  // An established note whose harmonics fade unevenly has not become two notes.
  if (heldNote?.isEstablished && isSameNote(repetitionHz, heldNote.hz)) return repetitionHz;

  const wasDoubleStop = heldNote !== null && heldNote.hz !== heldNote.repetitionHz;
  const doubleStop = findDoubleStop(partials, repetitionHz, wasDoubleStop);
  if (!doubleStop) return repetitionHz;

  const [louder, softer] = doubleStop;
  const isSofterHeld = heldNote !== null && isSameNote(softer * repetitionHz, heldNote.hz);
  const [kept, muted] = isSofterHeld ? [softer, louder] : doubleStop;
  muteNote(partials, repetitionHz, muted);
  return 1 / interpolateDip(getNoteSinusoids(partials), 1 / (kept * repetitionHz));
}

/** The returned function chooses the note that best explains `partials`, which is not empty. */
export function createNoteSelector(): (partials: Partials, heldNote: HeldNote | null) => Note {
  const findBestDip = createDipSearch();
  const estimateStiffness = createStiffnessEstimator();
  const harmonics = createHarmonics();

  /** Leaves `partials.unstretchedHz` computed for the returned stiffness. */
  function findPeriod(partials: Partials, heldNote: HeldNote | null): Period {
    const establishedHz = heldNote?.isEstablished ? heldNote.repetitionHz : null;
    const assumedStiffness = heldNote?.stiffness ?? 0;
    removeStretch(partials, assumedStiffness);
    const dip = findBestDip(partials, establishedHz);
    const period = { lagSec: dip.lagSec, stiffness: assumedStiffness };
    if (measureConfidence(partials, dip.lagSec) >= SUFFICIENT_CONFIDENCE) return period;

    const stiffness = estimateStiffness(partials);
    if (stiffness === assumedStiffness) return period;

    removeStretch(partials, stiffness);
    const secondDip = findBestDip(partials, establishedHz);
    if (secondDip.cost < dip.cost) return { lagSec: secondDip.lagSec, stiffness };
    removeStretch(partials, assumedStiffness);
    return period;
  }

  return function selectNote(partials, heldNote) {
    const { lagSec, stiffness } = findPeriod(partials, heldNote);
    const repetitionHz = 1 / lagSec;
    const hz = isolateNote(partials, repetitionHz, heldNote);
    const confidence = measureConfidence(partials, 1 / hz);
    collectHarmonics(partials, hz, harmonics);
    return { hz, repetitionHz, stiffness, confidence, harmonics };
  };
}
