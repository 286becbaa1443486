import type { ClickSound, MetronomeConfig } from '@/lib/metronome/config';
import type { OutputContext } from '@/services/audioOutput';
import type { BeatListener, ClickScheduler } from '@/services/clickScheduler';
import type { Ticker } from '@/services/ticker';
import { type ClickBuffers, createClickBuffers } from './beatPlayback';
import { createBeatQueue } from './beatQueue';
import { createBeatReporter } from './beatReporter';

/** The clicks play on through a stall of the JavaScript thread that is almost this long. */
const LOOK_AHEAD_SEC = 2;

type Run = Omit<ClickScheduler, 'start'>;

export function createClickScheduler(context: OutputContext, ticker: Ticker): ClickScheduler {
  const buffersBySound = new Map<ClickSound, ClickBuffers>();
  let run: Run | undefined;

  function getBuffers(sound: ClickSound): ClickBuffers {
    const buffers = buffersBySound.get(sound) ?? createClickBuffers(context, sound);
    buffersBySound.set(sound, buffers);
    return buffers;
  }

  function startRun(initialConfig: MetronomeConfig, onBeat: BeatListener): Run {
    const queue = createBeatQueue(context, LOOK_AHEAD_SEC);
    const reporter = createBeatReporter(context, queue.listBeats, onBeat);
    let config = initialConfig;
    let scheduledConfig = initialConfig;
    let hasRescheduledSinceTick = false;

    function refreshQueue() {
      // Rendering a new sound takes time, so it precedes every reading of the audio clock.
      const buffers = getBuffers(config.sound);
      if (config !== scheduledConfig) {
        queue.cancelUpcomingBeats();
        if (config.volume !== scheduledConfig.volume) queue.setVolume(config.volume);
        scheduledConfig = config;
        hasRescheduledSinceTick = true;
      }
      queue.scheduleBeats(config, buffers);
      reporter.reportDueBeat();
    }

    refreshQueue();
    const unsubscribe = ticker.subscribe(() => {
      hasRescheduledSinceTick = false;
      refreshQueue();
    });

    return {
      update(nextConfig) {
        config = nextConfig;
        // The phone keeps a canceled source in its graph until the source's start time, so a
        // slider drag reschedules at most once a tick.
        if (!hasRescheduledSinceTick) refreshQueue();
      },
      stop() {
        queue.cancelPendingClicks();
        reporter.cancelTimeout();
        unsubscribe();
      },
    };
  }

  function stopRun() {
    run?.stop();
    run = undefined;
  }

  return {
    start(config, onBeat) {
      stopRun();
      run = startRun(config, onBeat);
    },
    update: (config) => run?.update(config),
    stop: stopRun,
  };
}
