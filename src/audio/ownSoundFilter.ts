import { createEchoFilter } from '@/lib/tuning/echoFilter';
import { ACTIVITY_POLICIES, type AudioActivity } from './activityPolicy';

/** A tone remains in the output buffer, the room and the analysis window after it has stopped. */
const TONE_DECAY_SEC = 0.4;

export function includesPitchedSound(activities: AudioActivity[]): boolean {
  return activities.some(
    (activity) => ACTIVITY_POLICIES[activity].isAudible && activity !== 'metronome',
  );
}

/** Creates a function that replaces a pitch with `null` if the app's own output can be its source. */
export function createOwnSoundFilter() {
  const filterEcho = createEchoFilter();
  let sinceToneSec = Infinity;

  return function filterPitch(
    hz: number | null,
    elapsedSec: number,
    runningActivities: AudioActivity[],
  ): number | null {
    sinceToneSec = includesPitchedSound(runningActivities) ? 0 : sinceToneSec + elapsedSec;
    if (sinceToneSec <= TONE_DECAY_SEC) return null;
    return runningActivities.includes('metronome') ? filterEcho(hz, elapsedSec) : hz;
  };
}
