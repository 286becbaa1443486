import type { ClickSound, MetronomeConfig } from '@/lib/metronome/config';
import { convertVolumeToGain, MAX_CLICK_GAIN } from '@/lib/volume';
import type { OutputBuffer, OutputContext } from '@/services/audioOutput';
import type { Beat } from '@/services/clickScheduler';
import { createMonoBuffer, scheduleBuffer } from './buffers';
import { type ClickLevel, renderClick } from './clickSounds';

export type ClickBuffers = Record<ClickLevel, OutputBuffer>;

/** The audio nodes of one beat and its subdivisions. */
export interface BeatPlayback {
  beat: Beat;
  setVolume(volume: number): void;
  /** A click that has started plays to its end, because cutting it would pop. */
  cancelPendingClicks(): void;
}

interface BeatPlaybackOptions {
  beat: Beat;
  config: MetronomeConfig;
  buffers: ClickBuffers;
  /** Earlier clicks are skipped, because an overdue source would play immediately. */
  earliestTimeSec: number;
}

export function createClickBuffers(context: OutputContext, sound: ClickSound): ClickBuffers {
  const createBuffer = (level: ClickLevel) =>
    createMonoBuffer(context, renderClick(sound, level, context.sampleRate));
  return {
    accented: createBuffer('accented'),
    plain: createBuffer('plain'),
    subdivision: createBuffer('subdivision'),
  };
}

function listClicks(
  { level, timeSec, durationSec }: Beat,
  clickCount: number,
): { level: ClickLevel; timeSec: number }[] {
  if (level === 'silent') return [];
  return Array.from({ length: clickCount }, (_, index) => ({
    level: index === 0 ? level : 'subdivision',
    timeSec: timeSec + (index * durationSec) / clickCount,
  }));
}

export function scheduleBeat(
  context: OutputContext,
  { beat, config, buffers, earliestTimeSec }: BeatPlaybackOptions,
): BeatPlayback {
  // Each beat has its own gain. A shared one would be idle during slow or silent beats, and the
  // phone drops the writes to an idle gain after the first 64.
  const output = context.createGain();
  function setVolume(volume: number) {
    output.gain.value = convertVolumeToGain(volume, MAX_CLICK_GAIN);
  }
  setVolume(config.volume);
  // The phone keeps processing a connected gain that never had a source.
  if (beat.level !== 'silent') output.connect(context.destination);

  const { sampleRate } = context;
  const clicks = listClicks(beat, config.subdivision)
    .filter(({ timeSec }) => timeSec >= earliestTimeSec)
    .map(({ level, timeSec }) => {
      // A start between two samples can be interpolated, which would vary the timbre.
      const startSec = Math.round(timeSec * sampleRate) / sampleRate;
      return { startSec, source: scheduleBuffer(context, buffers[level], output, startSec) };
    });

  return {
    beat,
    setVolume,
    cancelPendingClicks() {
      for (const { startSec, source } of clicks) {
        if (startSec >= context.currentTime) source.stop();
      }
    },
  };
}
