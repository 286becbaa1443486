import type { OutputContext } from '@/services/audioOutput';
import type { Beat, BeatListener } from '@/services/clickScheduler';

/** A flash or vibration later than this would mislead the player, so it is omitted. */
const MAX_REPORT_DELAY_SEC = 0.12;

/**
 * Calls `onBeat` when the audio clock reaches each beat. A timeout provides the precision. Android
 * stops timeouts in the background, so the owner must also call `reportDueBeat` on every tick.
 */
export function createBeatReporter(
  context: OutputContext,
  listBeats: () => Beat[],
  onBeat: BeatListener,
) {
  let reportedUntilSec = -Infinity;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function reportDueBeat(): void {
    const nowSec = context.currentTime;
    const earliestSec = Math.max(reportedUntilSec, nowSec - MAX_REPORT_DELAY_SEC);
    const beats = listBeats();
    const dueBeat = beats.find(({ timeSec }) => timeSec > earliestSec && timeSec <= nowSec);
    const nextBeat = beats.find(({ timeSec }) => timeSec > nowSec);
    reportedUntilSec = nowSec;

    clearTimeout(timeoutId);
    if (nextBeat) {
      timeoutId = setTimeout(reportDueBeat, Math.ceil((nextBeat.timeSec - nowSec) * 1000));
    }
    if (dueBeat) onBeat(dueBeat);
  }

  return { reportDueBeat, cancelTimeout: () => clearTimeout(timeoutId) };
}
