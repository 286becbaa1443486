import * as v from 'valibot';
import { type MetronomeConfig, metronomeConfigSchema } from '@/lib/metronome/config';

export function createMetronomeConfig(overrides: Partial<MetronomeConfig> = {}): MetronomeConfig {
  return { ...v.parse(metronomeConfigSchema, {}), ...overrides };
}
