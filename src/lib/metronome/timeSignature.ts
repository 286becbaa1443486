import { BEAT_UNITS, BEATS_PER_BAR_RANGE } from '@/constants/metronome';
import { listIntegers } from '../numbers';
import type { BeatUnit, MetronomeConfig, Subdivision } from './config';

export type TimeSignature = Pick<MetronomeConfig, 'beatsPerBar' | 'beatUnit' | 'isCompound'>;

const UNITS_PER_COMPOUND_BEAT = 3;
const COMPOUND_UNIT_COUNTS = [6, 9, 12];

const SUBDIVISION_NAMES: Record<BeatUnit | 'compound', Record<Subdivision, string>> = {
  2: { 1: 'Halves', 2: 'Quarters', 3: 'Triplets', 4: 'Eighths' },
  4: { 1: 'Quarters', 2: 'Eighths', 3: 'Triplets', 4: 'Sixteenths' },
  8: { 1: 'Eighths', 2: 'Sixteenths', 3: 'Triplets', 4: '32nds' },
  compound: { 1: 'Dotted quarters', 2: 'Duplets', 3: 'Triplets', 4: 'Quadruplets' },
};

function listSignaturesOfUnit(beatUnit: BeatUnit): TimeSignature[] {
  return listIntegers(BEATS_PER_BAR_RANGE).flatMap((unitCount) => {
    const signatures = [{ beatsPerBar: unitCount, beatUnit, isCompound: false }];
    if (beatUnit === 8 && COMPOUND_UNIT_COUNTS.includes(unitCount)) {
      const beatsPerBar = unitCount / UNITS_PER_COMPOUND_BEAT;
      signatures.push({ beatsPerBar, beatUnit, isCompound: true });
    }
    return signatures;
  });
}

export const TIME_SIGNATURES = BEAT_UNITS.flatMap(listSignaturesOfUnit);

/** "4/4", "6/8 in 2". */
export function formatTimeSignature({ beatsPerBar, beatUnit, isCompound }: TimeSignature): string {
  return isCompound
    ? `${beatsPerBar * UNITS_PER_COMPOUND_BEAT}/${beatUnit} in ${beatsPerBar}`
    : `${beatsPerBar}/${beatUnit}`;
}

/** The element of `TIME_SIGNATURES` that equals `signature`, for controls that compare identity. */
export function findTimeSignature(signature: TimeSignature): TimeSignature {
  const label = formatTimeSignature(signature);
  return TIME_SIGNATURES.find((option) => formatTimeSignature(option) === label) ?? signature;
}

export function getSubdivisionName(signature: TimeSignature, subdivision: Subdivision): string {
  return SUBDIVISION_NAMES[signature.isCompound ? 'compound' : signature.beatUnit][subdivision];
}

/**
 * A bar of another length drops the beat pattern, whose grouping no longer applies. A compound
 * signature selects triplets, and leaving it removes them.
 */
export function getTimeSignatureChanges(
  config: MetronomeConfig,
  signature: TimeSignature,
): Partial<MetronomeConfig> {
  const changes: Partial<MetronomeConfig> = { ...signature };
  if (signature.beatsPerBar !== config.beatsPerBar) changes.beatPattern = [];
  if (signature.isCompound) changes.subdivision = UNITS_PER_COMPOUND_BEAT;
  else if (config.isCompound) changes.subdivision = 1;
  return changes;
}
