import { formatPracticeDuration } from '../history/duration';
import { formatClockDuration } from '../time';
import type { TimerStatus } from './timerRun';

export interface TimerReading {
  clockText: string;
  /** The filled part of the ring, from 0 to 1. */
  ringFraction: number;
}

/** A countdown shows its remaining time and empties the ring. A stopwatch fills it each minute. */
export function getTimerReading(elapsedSec: number, plannedSec: number | null): TimerReading {
  const wholeSeconds = Math.floor(elapsedSec);
  if (plannedSec === null) {
    return { clockText: formatClockDuration(wholeSeconds), ringFraction: (wholeSeconds % 60) / 60 };
  }
  const remainingSec = plannedSec - wholeSeconds;
  return { clockText: formatClockDuration(remainingSec), ringFraction: remainingSec / plannedSec };
}

/** The words under the clock. */
export function formatTimerCaption(status: TimerStatus, plannedSec: number | null): string {
  if (status === 'idle') return 'Ready';
  if (status === 'paused') return 'Paused';
  if (status === 'finished') return 'Not saved yet';
  return plannedSec === null ? 'so far' : `left of ${formatPracticeDuration(plannedSec)}`;
}
