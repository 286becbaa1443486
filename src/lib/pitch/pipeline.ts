import { isInRange } from '../numbers';
import type { Signal } from './decimator';
import { createDenoiser } from './denoiser';
import { createGate, isLoudEnough } from './gate';
import { isMainsHum } from './hum';
import { isSameNote } from './note';
import { createNoteSelector } from './noteSelector';
import { createOnsetDetector, ONSET_DELAY_SEC } from './onset';
import { removeWeakPartials, sumPower } from './partials';
import { createPhaseAdvanceMeter, MAX_SPAN_SEC } from './phaseAdvance';
import { PITCH_RANGE_HZ } from './range';
import { createRingingFilter } from './ringing';
import { createStabilizer } from './stabilizer';
import { createSustainDetector } from './sustain';

export type PitchReading = {
  hz: number;
  /** YIN's periodicity of the denoised signal, from 0.8 to 1. */
  confidence: number;
};

/** No stage reads more of the signal than this. */
export const SIGNAL_HISTORY_SEC = MAX_SPAN_SEC;

/** A note's partials count as risen for about this long, which must not be a second onset. */
const MIN_ONSET_INTERVAL_SEC = 0.25;

/**
 * The returned function reads the pitch at the end of `signal`, which has advanced by `hopSec`
 * since the previous call. docs/pitch-detection.md explains the stages.
 */
export function createPipeline(signal: Signal): (hopSec: number) => PitchReading | null {
  const sustainDetector = createSustainDetector(signal);
  const denoiser = createDenoiser(signal, sustainDetector);
  const { bins, spectrum, partials } = denoiser;
  const onsetDetector = createOnsetDetector(bins);
  const ringingFilter = createRingingFilter(bins);
  const selectNote = createNoteSelector();
  const gate = createGate();
  const measureHarmonics = createPhaseAdvanceMeter(signal);
  const stabilizer = createStabilizer();
  let timeSec = 0;
  let noteAgeSec = 0;

  function hasOnset(): boolean {
    return (
      noteAgeSec > MIN_ONSET_INTERVAL_SEC &&
      isLoudEnough(sumPower(partials), denoiser.getNoisePower()) &&
      onsetDetector.hasOnset(partials, spectrum)
    );
  }

  function startNote(): void {
    // The window is shortened to hold only the new note, and grows again with it.
    noteAgeSec = ONSET_DELAY_SEC;
    denoiser.update(noteAgeSec);
    ringingFilter.startNote(onsetDetector.getEarlierSpectrum(), spectrum);
    gate.releaseNote();
  }

  function readPitch(): PitchReading | null {
    const heldNote = gate.getHeldNote(timeSec);
    const noisePower = denoiser.getNoisePower();
    if (!isLoudEnough(sumPower(partials), noisePower, heldNote !== null)) return null;

    const onsetShare = ringingFilter.attributePower(partials);
    removeWeakPartials(partials);
    if (isMainsHum(partials, onsetShare)) return null;

    const note = selectNote(partials, heldNote);
    if (!gate.admitNote(note, noisePower, timeSec)) return null;

    if (!heldNote || !isSameNote(note.hz, heldNote.hz)) stabilizer.reset();
    const measurements = measureHarmonics(note, noteAgeSec);
    // A piano's lowest notes can reach the microphone without any of their low harmonics.
    const hz = measurements.length > 0 ? stabilizer.update(measurements) : note.hz;
    return isInRange(hz, PITCH_RANGE_HZ) ? { hz, confidence: note.confidence } : null;
  }

  return function analyzeHop(hopSec) {
    timeSec += hopSec;
    noteAgeSec += hopSec;
    sustainDetector.update();
    denoiser.update(noteAgeSec);
    if (hasOnset()) startNote();
    onsetDetector.recordSpectrum(spectrum);
    return readPitch();
  };
}
