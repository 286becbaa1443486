import { listBeatLevels } from '@/lib/metronome/beatPattern';
import type { MetronomeConfig } from '@/lib/metronome/config';
import type { OutputContext } from '@/services/audioOutput';
import type { Beat } from '@/services/clickScheduler';
import { type BeatPlayback, type ClickBuffers, scheduleBeat } from './beatPlayback';

/** The audio thread may render this far past `currentTime` before it receives a command. */
const COMMAND_LATENCY_SEC = 0.03;

type BeatPosition = Pick<Beat, 'index' | 'timeSec'>;

function createBeat(config: MetronomeConfig, position: BeatPosition): Beat {
  const index = position.index < config.beatsPerBar ? position.index : 0;
  const level = listBeatLevels(config)[index];
  return { index, level, timeSec: position.timeSec, durationSec: 60 / config.bpm };
}

/** The beats of one run that are playing or scheduled, in order of time. */
export function createBeatQueue(context: OutputContext, lookAheadSec: number) {
  let playbacks: BeatPlayback[] = [];
  let nextPosition: BeatPosition | undefined;

  return {
    listBeats: () => playbacks.map(({ beat }) => beat),

    /** Appends beats up to the look-ahead. Beats lost to a longer stall still advance the bar. */
    scheduleBeats(config: MetronomeConfig, buffers: ClickBuffers): void {
      const nowSec = context.currentTime;
      playbacks = playbacks.filter(({ beat }) => beat.timeSec + beat.durationSec > nowSec);
      nextPosition ??= { index: 0, timeSec: nowSec + COMMAND_LATENCY_SEC };

      while (nextPosition.timeSec < nowSec + lookAheadSec) {
        const beat = createBeat(config, nextPosition);
        const endTimeSec = beat.timeSec + beat.durationSec;
        if (endTimeSec > nowSec) {
          playbacks.push(scheduleBeat(context, { beat, config, buffers, earliestTimeSec: nowSec }));
        }
        nextPosition = { index: beat.index + 1, timeSec: endTimeSec };
      }
    },

    /** Cancels the beats that can still be replaced. `scheduleBeats` resumes at the first of them. */
    cancelUpcomingBeats(): void {
      const cutoffSec = context.currentTime + COMMAND_LATENCY_SEC;
      const firstIndex = playbacks.findIndex(({ beat }) => beat.timeSec > cutoffSec);
      if (firstIndex === -1) return;
      nextPosition = playbacks[firstIndex].beat;
      playbacks.splice(firstIndex).forEach((playback) => playback.cancelPendingClicks());
    },

    cancelPendingClicks(): void {
      playbacks.splice(0).forEach((playback) => playback.cancelPendingClicks());
    },

    setVolume(volume: number): void {
      playbacks.forEach((playback) => playback.setVolume(volume));
    },
  };
}
