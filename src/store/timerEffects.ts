import { playChime } from '@/audio/chime';
import { createCountdownActivity } from '@/audio/countdownActivity';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import { getMsUntilNextSecond, isRunStale, type TimerRun } from '@/lib/timer/timerRun';
import type { StoreContext } from './context';

interface RunCommands {
  /** Counts the time that has passed, and saves a countdown that has ended. */
  refreshRun(): Promise<unknown>;
  checkpointRun(): Promise<unknown>;
  pauseTimer(): Promise<unknown>;
}

const KEEP_AWAKE_TAG = 'timer';
/** An end that is detected later than this happened while the app was suspended. */
const MAX_CHIME_DELAY_MS = 5000;

/**
 * Connects the run to the clock, the screen lock and the chime. Three sources refresh it, because
 * Android stops timers in the background and the audio ticks stop during a call.
 */
export function bindTimerEffects(
  { audio, services }: StoreContext,
  store: ReadonlyStore<{ run: TimerRun | null }>,
  { refreshRun, checkpointRun, pauseTimer }: RunCommands,
): void {
  let refreshTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const countdownActivity = createCountdownActivity(audio, services.ticker, {
    onTick() {
      const { run } = store.getState();
      if (run && isRunStale(run, Date.now())) void refreshRun();
    },
    // If the pause cannot be stored, the countdown continues and needs its activity again.
    onNotificationPause: () => void pauseTimer().then(applyRunState),
  });

  function applyRunState(): void {
    const { run } = store.getState();
    const isRunning = run?.state === 'running';
    services.keepAwake.setEnabled(KEEP_AWAKE_TAG, isRunning);
    countdownActivity.setEnabled(isRunning && run.mode === 'countdown');
  }

  function scheduleRefresh(): void {
    const { run } = store.getState();
    clearTimeout(refreshTimeoutId);
    if (run?.state !== 'running') return;
    refreshTimeoutId = setTimeout(() => void refreshRun(), getMsUntilNextSecond(run));
  }

  store.subscribe(({ run }, { run: previousRun }) => {
    if (run !== previousRun) scheduleRefresh();
    if (run?.state === previousRun?.state) return;
    // The chime is requested before the countdown is released, so the audio session stays active.
    if (run?.state === 'finished' && Date.now() - Date.parse(run.resumedAt) <= MAX_CHIME_DELAY_MS) {
      void playChime(audio, services);
    }
    applyRunState();
  });

  // The system can kill a background app without notice. A failed activity is also retried here.
  services.appLifecycle.subscribe(() => {
    if (store.getState().run?.state === 'running') void checkpointRun().then(applyRunState);
  });

  if (store.getState().run?.state === 'running') {
    applyRunState();
    scheduleRefresh();
  }
}
