import type { TimerMode } from '@/constants/timer';
import type { PracticeSession } from '../history/sessions';
import type { TimerOptions } from './timerOptions';

interface RunFields {
  /** Also the id of the resulting session, so that one run can never be saved twice. */
  id: string;
  mode: TimerMode;
  /** `null` for a stopwatch. */
  plannedSec: number | null;
  /** The time counted so far, with millisecond precision. */
  elapsedSec: number;
  startedAt: string;
  label: string | null;
}

/**
 * `resumedAt` is the instant up to which `elapsedSec` has been counted. A `finished` run is a
 * countdown that has reached zero and is not saved yet. An idle timer has no run.
 */
export type TimerRun = RunFields &
  ({ state: 'running' | 'finished'; resumedAt: string } | { state: 'paused'; resumedAt: null });

export type TimerStatus = TimerRun['state'] | 'idle';

const CHECKPOINT_INTERVAL_SEC = 30;

const formatTimestamp = (timeMs: number) => new Date(timeMs).toISOString();
// Sums use whole milliseconds, so that rounding errors do not accumulate.
const getElapsedMs = (run: TimerRun) => Math.round(run.elapsedSec * 1000);

export function getPlannedSec({ mode, durationMinutes }: TimerOptions): number | null {
  return mode === 'countdown' ? durationMinutes * 60 : null;
}

export function startRun(
  fields: Pick<TimerRun, 'id' | 'mode' | 'plannedSec' | 'label'>,
  nowMs: number,
): TimerRun {
  const startedAt = formatTimestamp(nowMs);
  return { ...fields, state: 'running', elapsedSec: 0, startedAt, resumedAt: startedAt };
}

/**
 * Counts the time up to `nowMs`, or up to the end of a countdown if that is earlier. If the clock
 * was set back, nothing is subtracted and counting continues from `nowMs`.
 */
export function advanceRun(run: TimerRun, nowMs: number): TimerRun {
  if (run.state !== 'running') return run;
  const elapsedMs = getElapsedMs(run) + Math.max(0, nowMs - Date.parse(run.resumedAt));

  if (run.plannedSec !== null && elapsedMs >= run.plannedSec * 1000) {
    const overrunMs = elapsedMs - run.plannedSec * 1000;
    const resumedAt = formatTimestamp(nowMs - overrunMs);
    return { ...run, state: 'finished', elapsedSec: run.plannedSec, resumedAt };
  }
  return { ...run, elapsedSec: elapsedMs / 1000, resumedAt: formatTimestamp(nowMs) };
}

export function pauseRun(run: TimerRun, nowMs: number): TimerRun {
  const advancedRun = advanceRun(run, nowMs);
  if (advancedRun.state !== 'running') return advancedRun;
  return { ...advancedRun, state: 'paused', resumedAt: null };
}

export function resumeRun(run: TimerRun, nowMs: number): TimerRun {
  if (run.state !== 'paused') return run;
  return { ...run, state: 'running', resumedAt: formatTimestamp(nowMs) };
}

/** `maxDurationSec` shortens a longer run. The session then ends that long after its start. */
export function finishRun(
  run: TimerRun,
  nowMs: number,
  maxDurationSec = Infinity,
): PracticeSession {
  const finalRun = advanceRun(run, nowMs);
  const { id, label, mode, plannedSec, elapsedSec, startedAt } = finalRun;
  const actualSec = Math.floor(Math.min(elapsedSec, maxDurationSec));
  const completed = finalRun.state === 'finished';

  const observedEndMs = completed ? Date.parse(finalRun.resumedAt) : nowMs;
  // The observed end precedes this bound only if the clock was set back.
  const earliestEndMs = Date.parse(startedAt) + actualSec * 1000;
  const isShortened = elapsedSec > maxDurationSec;
  const endMs = isShortened ? earliestEndMs : Math.max(observedEndMs, earliestEndMs);
  const endedAt = formatTimestamp(endMs);
  return { id, label, mode, plannedSec, actualSec, startedAt, endedAt, completed, note: null };
}

/** The time from `resumedAt` until `elapsedSec` reaches its next whole second. */
export function getMsUntilNextSecond(run: TimerRun): number {
  return 1000 - (getElapsedMs(run) % 1000);
}

/** True if the run has passed its next whole second, or the clock was set back. */
export function isRunStale(run: TimerRun, nowMs: number): boolean {
  if (run.state !== 'running') return false;
  const ageMs = nowMs - Date.parse(run.resumedAt);
  return ageMs < 0 || ageMs >= getMsUntilNextSecond(run);
}

/**
 * After a clock is set back, the stored timestamps no longer give the elapsed time. The run is
 * therefore stored at a fixed interval, and as soon as such a change is detected.
 */
export function requiresCheckpoint(previousRun: TimerRun, run: TimerRun): boolean {
  if (previousRun.state !== 'running' || run.state !== 'running') return false;
  const getIntervalIndex = ({ elapsedSec }: TimerRun) =>
    Math.floor(elapsedSec / CHECKPOINT_INTERVAL_SEC);
  const wasClockSetBack = run.resumedAt < previousRun.resumedAt;
  return wasClockSetBack || getIntervalIndex(run) > getIntervalIndex(previousRun);
}
