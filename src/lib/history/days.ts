import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfDay } from 'date-fns/startOfDay';
import { listIntegers } from '../numbers';

/** One local day as ISO timestamps. `endsAt` is exclusive. */
export interface DayInterval {
  startsAt: string;
  endsAt: string;
}

/** A session counts in full toward the day on which it started. */
export interface DayTotal {
  startsAt: string;
  totalSec: number;
  sessionCount: number;
}

export interface WeekTotals {
  /** Oldest first. */
  days: DayTotal[];
  today: DayTotal;
  totalSec: number;
  sessionCount: number;
}

/** Uses calendar arithmetic, because a day lasts 23 or 25 hours at a daylight-saving change. */
function getDayStart(nowMs: number, dayOffset: number): Date {
  return startOfDay(addDays(nowMs, dayOffset));
}

/** Today and the six local days before it, oldest first. */
export function listLastSevenDays(nowMs: number): DayInterval[] {
  return listIntegers({ min: -6, max: 0 }).map((dayOffset) => ({
    startsAt: getDayStart(nowMs, dayOffset).toISOString(),
    endsAt: getDayStart(nowMs, dayOffset + 1).toISOString(),
  }));
}

export function getMsUntilMidnight(nowMs: number): number {
  return getDayStart(nowMs, 1).getTime() - nowMs;
}

export function summarizeWeek(days: DayTotal[]): WeekTotals {
  return {
    days,
    today: days[days.length - 1],
    totalSec: days.reduce((sum, day) => sum + day.totalSec, 0),
    sessionCount: days.reduce((sum, day) => sum + day.sessionCount, 0),
  };
}

export function createEmptyWeek(nowMs: number): WeekTotals {
  return summarizeWeek(
    listLastSevenDays(nowMs).map(({ startsAt }) => ({ startsAt, totalSec: 0, sessionCount: 0 })),
  );
}

/** "Today", "Yesterday", "Tuesday 5 January", or with the year if it is not the current one. */
export function formatDayName(timestamp: string, todayTimestamp: string): string {
  const ageDays = differenceInCalendarDays(todayTimestamp, timestamp);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(timestamp, isSameYear(timestamp, todayTimestamp) ? 'EEEE d MMMM' : 'EEEE d MMMM y');
}
