import * as v from 'valibot';
import {
  BEAT_LEVELS,
  BEAT_UNITS,
  BEATS_PER_BAR_RANGE,
  CLICK_SOUNDS,
  SUBDIVISIONS,
  TEMPO_RANGE_BPM,
} from '@/constants/metronome';
import { createIntegerSchema, createNumberInputSchema } from '../schemas';
import { volumeSchema } from '../volume';

export const metronomeConfigSchema = v.object({
  /** Counts the beats of the bar, whatever their unit: 6/8 at 120 is 120 eighths a minute. */
  bpm: v.fallback(createIntegerSchema(TEMPO_RANGE_BPM), 100),
  beatsPerBar: v.fallback(createIntegerSchema(BEATS_PER_BAR_RANGE), 4),
  beatUnit: v.fallback(v.picklist(BEAT_UNITS), 4),
  /** True if each beat spans three of `beatUnit`, as in 6/8 counted in 2. */
  isCompound: v.fallback(v.boolean(), false),
  subdivision: v.fallback(v.picklist(SUBDIVISIONS), 1),
  accentFirst: v.fallback(v.boolean(), true),
  /** Can be shorter than the bar. Read it with `listBeatLevels`. */
  beatPattern: v.fallback(v.array(v.picklist(BEAT_LEVELS)), []),
  sound: v.fallback(v.picklist(CLICK_SOUNDS), 'click'),
  volume: v.fallback(volumeSchema, 0.9),
  haptics: v.fallback(v.boolean(), false),
});

export type MetronomeConfig = v.InferOutput<typeof metronomeConfigSchema>;
export type BeatLevel = (typeof BEAT_LEVELS)[number];
export type BeatUnit = MetronomeConfig['beatUnit'];
export type ClickSound = MetronomeConfig['sound'];
export type Subdivision = MetronomeConfig['subdivision'];

export const tempoInputSchema = v.pipe(
  createNumberInputSchema(TEMPO_RANGE_BPM, 'BPM'),
  v.transform(Math.round),
);
