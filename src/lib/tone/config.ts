import * as v from 'valibot';
import { FREQUENCY_RANGE_HZ, NOTE_RANGE_MIDI, WAVEFORMS } from '@/constants/tone';
import { A4_MIDI, convertMidiToHz } from '../notes';
import { createIntegerSchema, createNumberInputSchema, createNumberSchema } from '../schemas';
import { volumeSchema } from '../volume';

export const toneConfigSchema = v.object({
  /** Selects whether `midi` or `frequencyHz` sets the pitch. */
  mode: v.fallback(v.picklist(['note', 'frequency']), 'note'),
  midi: v.fallback(createIntegerSchema(NOTE_RANGE_MIDI), A4_MIDI),
  frequencyHz: v.fallback(createNumberSchema(FREQUENCY_RANGE_HZ), 440),
  waveform: v.fallback(v.picklist(WAVEFORMS), 'sine'),
  volume: v.fallback(volumeSchema, 0.8),
});

export type ToneConfig = v.InferOutput<typeof toneConfigSchema>;
export type ToneMode = ToneConfig['mode'];
export type Waveform = ToneConfig['waveform'];

export const frequencyInputSchema = createNumberInputSchema(FREQUENCY_RANGE_HZ, 'Hz');

/** Rounds to the two decimals that are displayed. */
export function roundFrequency(hz: number): number {
  return Math.round(hz * 100) / 100;
}

export function getToneHz({ mode, midi, frequencyHz }: ToneConfig, a4Hz: number): number {
  return mode === 'note' ? convertMidiToHz(midi, a4Hz) : frequencyHz;
}
