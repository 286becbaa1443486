import type { TimerOptions } from '@/lib/timer/timerOptions';
import { type LaunchedStores, launchStores } from '@test/support/launchStores';
import { shiftClock } from '@test/support/practiceSessions';

export const getTimer = (app: LaunchedStores) => app.stores.timer.getState();

async function launchRunningTimer(options: Partial<TimerOptions>): Promise<LaunchedStores> {
  const app = await launchStores();
  await getTimer(app).updateOptions(options);
  await getTimer(app).startTimer();
  // The audio coordinator starts the countdown's activity asynchronously.
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

export function launchStopwatch(): Promise<LaunchedStores> {
  return launchRunningTimer({ mode: 'stopwatch' });
}

export function launchCountdown(durationMinutes: number): Promise<LaunchedStores> {
  return launchRunningTimer({ mode: 'countdown', durationMinutes });
}

/** Kills the app, moves the clock by `offsetMs`, and launches the app again. */
export async function relaunchApp(app: LaunchedStores, offsetMs = 0): Promise<LaunchedStores> {
  shiftClock(offsetMs);
  const relaunchedApp = await launchStores(app.phone);
  await jest.advanceTimersByTimeAsync(0);
  return relaunchedApp;
}
