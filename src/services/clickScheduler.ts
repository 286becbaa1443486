import type { BeatLevel, MetronomeConfig } from '@/lib/metronome/config';

export interface Beat {
  /** The position in the bar, from 0. */
  index: number;
  level: BeatLevel;
  /** On the audio clock. */
  timeSec: number;
  durationSec: number;
}

export type BeatListener = (beat: Beat) => void;

/** Schedules the metronome's clicks ahead of time on the audio clock. */
export interface ClickScheduler {
  /** Requires a running output. `onBeat` runs when the audio clock reaches each main beat. */
  start(config: MetronomeConfig, onBeat: BeatListener): void;
  /** Applies `config` from the next beat, which keeps its time. Does nothing while stopped. */
  update(config: MetronomeConfig): void;
  /** Cancels every click that has not started. Does nothing while stopped. */
  stop(): void;
}
