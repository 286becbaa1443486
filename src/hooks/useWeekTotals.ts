import { useEffect } from 'react';
import type { WeekTotals } from '@/lib/history/days';
import { useStoreValue } from './useStores';
import { useTodayMs } from './useTodayMs';

/** The last seven days. They load again when the date changes. */
export function useWeekTotals(): WeekTotals {
  const week = useStoreValue('history', (history) => history.week);
  const loadWeek = useStoreValue('history', (history) => history.loadWeek);
  const todayMs = useTodayMs();
  const loadedTodayMs = Date.parse(week.today.startsAt);

  useEffect(() => {
    if (loadedTodayMs !== todayMs) void loadWeek();
  }, [loadedTodayMs, todayMs, loadWeek]);

  return week;
}
