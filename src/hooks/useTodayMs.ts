import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

const getTodayMs = () => startOfDay(Date.now()).getTime();

/** The start of the local day. It is read again on each render and each return to the app. */
export function useTodayMs(): number {
  return useSyncExternalStore(useServices().appLifecycle.subscribe, getTodayMs);
}
