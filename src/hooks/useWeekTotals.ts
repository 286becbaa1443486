import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { getMsUntilMidnight, type WeekTotals } from '@/lib/history/days';
import { useServices } from './useServices';
import { useStoreValue } from './useStores';

/** The last seven days. While the screen is focused, they follow each change of the date. */
export function useWeekTotals(): WeekTotals {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const loadWeek = useStoreValue('history', (history) => history.loadWeek);

  useEffect(() => {
    if (!isFocused) return;
    let midnightTimeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshWeek() {
      void loadWeek();
      clearTimeout(midnightTimeoutId);
      midnightTimeoutId = setTimeout(refreshWeek, getMsUntilMidnight(Date.now()));
    }

    refreshWeek();
    // Timers stop in the background, where the clock or the time zone can also change.
    const unsubscribe = appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) refreshWeek();
    });
    return () => {
      unsubscribe();
      clearTimeout(midnightTimeoutId);
    };
  }, [isFocused, appLifecycle, loadWeek]);

  return useStoreValue('history', (history) => history.week);
}
