import { RECORDING_FORMATS } from '@/constants/audio';
import { MAX_CLIP_NAME_LENGTH } from '@/constants/recorder';
import { createTextInputSchema } from '../schemas';
import type { RecordQuality } from '../settings';

export interface ClipFile {
  /** Relative to the clip directory, because iOS moves that directory between launches. */
  fileName: string;
  sizeBytes: number;
}

export interface Clip extends ClipFile {
  id: string;
  name: string;
  durationMs: number;
  quality: RecordQuality;
  createdAt: string;
  loop: boolean;
  /** Bar heights from 0 to 1. Empty for a recovered clip, whose levels are unknown. */
  waveform: number[];
}

export interface ClipTotals {
  clipCount: number;
  sizeBytes: number;
}

export const clipNameSchema = createTextInputSchema({
  maxLength: MAX_CLIP_NAME_LENGTH,
  requiredMessage: 'Give the clip a name.',
});

/** The quality whose bit rate is nearest to the file's average bit rate. */
export function inferQuality(sizeBytes: number, durationMs: number): RecordQuality {
  const { standard, high } = RECORDING_FORMATS;
  const bitsPerSecond = (sizeBytes * 8) / (durationMs / 1000);
  return bitsPerSecond > (standard.bitsPerSecond + high.bitsPerSecond) / 2 ? 'high' : 'standard';
}

const getSortKey = ({ createdAt, id }: Clip) => `${createdAt} ${id}`;

/** Adds `newClips`, replacing clips with the same id. The result is in the database's order. */
export function mergeClips(clips: Clip[], newClips: Clip[]): Clip[] {
  const clipsById = new Map([...clips, ...newClips].map((clip) => [clip.id, clip]));
  return [...clipsById.values()].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? 1 : -1,
  );
}

export function addToTotals(totals: ClipTotals, file: ClipFile): ClipTotals {
  return { clipCount: totals.clipCount + 1, sizeBytes: totals.sizeBytes + file.sizeBytes };
}

export function subtractFromTotals(totals: ClipTotals, file: ClipFile): ClipTotals {
  return { clipCount: totals.clipCount - 1, sizeBytes: totals.sizeBytes - file.sizeBytes };
}
