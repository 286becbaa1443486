export const TIMER_MODES = ['countdown', 'stopwatch'] as const;
export type TimerMode = (typeof TIMER_MODES)[number];

export const TIMER_MODE_LABELS: Record<TimerMode, string> = {
  countdown: 'Countdown',
  stopwatch: 'Stopwatch',
};

export const COUNTDOWN_RANGE_MINUTES = { min: 1, max: 180 };
export const QUICK_DURATIONS_MINUTES = [5, 10, 20, 30, 45, 60];

/** A shorter run is not saved, and is discarded without a confirmation. */
export const MIN_SESSION_SEC = 10;
/** A longer stopwatch run was probably left on by mistake, so Finish offers to shorten it. */
export const MAX_PLAUSIBLE_SESSION_SEC = 3 * 3600;

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
