import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';
import { getMsUntilMidnight } from '@/lib/history/days';
import { useServices } from './useServices';

const getTodayMs = () => startOfDay(Date.now()).getTime();

/** The start of the local day. It changes at midnight. */
export function useTodayMs(): number {
  const { appLifecycle } = useServices();
  const [todayMs, setTodayMs] = useState(getTodayMs);

  useEffect(() => {
    let midnightTimeoutId = setTimeout(refreshToday, getMsUntilMidnight(Date.now()));

    function refreshToday() {
      setTodayMs(getTodayMs());
      clearTimeout(midnightTimeoutId);
      midnightTimeoutId = setTimeout(refreshToday, getMsUntilMidnight(Date.now()));
    }

    // Timers stop in the background, where the clock or the time zone can also change.
    const unsubscribe = appLifecycle.subscribe(refreshToday);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimeoutId);
    };
  }, [appLifecycle]);

  return todayMs;
}
