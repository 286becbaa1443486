import * as v from 'valibot';
import { RECORD_QUALITIES } from '@/constants/audio';
import {
  A4_RANGE_HZ,
  CHROMATIC_PRESET_ID,
  SMOOTHING_RANGE,
  TOLERANCE_RANGE_CENTS,
} from '@/constants/tuner';
import { NOTE_NAMINGS } from './noteNames';
import { createIntegerSchema } from './schemas';

export const TRANSPOSITIONS = ['C', 'Bb', 'Eb', 'F'] as const;

/** Each field falls back to its own default, so one invalid value does not reset the others. */
export const settingsSchema = v.object({
  a4Hz: v.fallback(createIntegerSchema(A4_RANGE_HZ), 440),
  toleranceCents: v.fallback(createIntegerSchema(TOLERANCE_RANGE_CENTS), 5),
  smoothing: v.fallback(createIntegerSchema(SMOOTHING_RANGE), 50),
  noteNaming: v.fallback(v.picklist(NOTE_NAMINGS), 'sharps'),
  transposition: v.fallback(v.picklist(TRANSPOSITIONS), 'C'),
  recordQuality: v.fallback(v.picklist(RECORD_QUALITIES), 'standard'),
  theme: v.fallback(v.picklist(['light', 'dark', 'system']), 'system'),
  activePresetId: v.fallback(v.string(), CHROMATIC_PRESET_ID),
  hasSelectedPreset: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type RecordQuality = Settings['recordQuality'];
export type ThemePreference = Settings['theme'];
export type Transposition = Settings['transposition'];
