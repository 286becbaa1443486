import type { MetronomeConfig } from '@/lib/metronome/config';
import type { ClickScheduler } from '@/services/clickScheduler';

/** Records the time of each click, in seconds since `start`, as Jest's fake timers advance. */
export function createFakeClickScheduler(): ClickScheduler & { scheduledTimesSec: number[] } {
  const scheduledTimesSec: number[] = [];
  let config: MetronomeConfig;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function recordBeat(timeSec: number) {
    const durationSec = 60 / config.bpm;
    for (let index = 0; index < config.subdivision; index++) {
      scheduledTimesSec.push(timeSec + (index * durationSec) / config.subdivision);
    }
    timeoutId = setTimeout(() => recordBeat(timeSec + durationSec), durationSec * 1000);
  }

  return {
    scheduledTimesSec,
    start(initialConfig) {
      config = initialConfig;
      recordBeat(0);
    },
    update(nextConfig) {
      config = nextConfig;
    },
    stop: () => clearTimeout(timeoutId),
  };
}
