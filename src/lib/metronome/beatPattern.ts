import { BEAT_LEVELS } from '@/constants/metronome';
import type { BeatLevel, MetronomeConfig } from './config';

type PatternFields = Pick<MetronomeConfig, 'accentFirst' | 'beatPattern'>;

/** One level for each beat of the bar. Only `accentFirst` decides if the first is accented. */
export function listBeatLevels(config: MetronomeConfig): BeatLevel[] {
  const { beatsPerBar, accentFirst, beatPattern } = config;
  const levels = Array.from({ length: beatsPerBar }, (_, index) => beatPattern[index] ?? 'plain');
  if (accentFirst) levels[0] = 'accented';
  else if (levels[0] === 'accented') levels[0] = 'plain';
  return levels;
}

export function getBeatLevelChanges(
  config: MetronomeConfig,
  beatIndex: number,
  level: BeatLevel,
): PatternFields {
  const beatPattern = listBeatLevels(config);
  beatPattern[beatIndex] = level;
  return { beatPattern, accentFirst: beatPattern[0] === 'accented' };
}

export function getNextBeatLevel(level: BeatLevel): BeatLevel {
  return BEAT_LEVELS[(BEAT_LEVELS.indexOf(level) + 1) % BEAT_LEVELS.length];
}
