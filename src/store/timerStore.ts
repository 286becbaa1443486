import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { MIN_SESSION_SEC } from '@/constants/timer';
import { formatPracticeDuration } from '@/lib/history/duration';
import { coerceLabel } from '@/lib/history/labels';
import type { PracticeSession } from '@/lib/history/sessions';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import { type TimerOptions, timerOptionsSchema } from '@/lib/timer/timerOptions';
import {
  advanceRun,
  finishRun,
  getPlannedSec,
  pauseRun,
  requiresCheckpoint,
  resumeRun,
  startRun,
  type TimerRun,
} from '@/lib/timer/timerRun';
import type { StoreContext } from './context';
import { loadPreferences } from './preferences';
import { bindTimerEffects } from './timerEffects';

export interface TimerState {
  options: TimerOptions;
  /** The label as typed. The run holds its normalized form. */
  labelText: string;
  /** `null` while the timer is idle. A running run is replaced once a second. */
  run: TimerRun | null;
  updateOptions: (changes: Partial<TimerOptions>) => Promise<void>;
  setLabelText: (labelText: string) => Promise<void>;
  startTimer: () => Promise<void>;
  pauseTimer: () => Promise<void>;
  resumeTimer: () => Promise<void>;
  /** Saves the run as a session of at most `maxDurationSec`. */
  finishTimer: (maxDurationSec?: number) => Promise<void>;
  discardTimer: () => Promise<void>;
}

type History = ReadonlyStore<{ showSavedSession: (session: PracticeSession) => Promise<void> }>;
type Transition = (run: TimerRun, nowMs: number) => Promise<unknown>;

export async function createTimerStore(context: StoreContext, history: History) {
  const { repository, services, notifier, tryOperation } = context;
  const { timerRuns } = repository;
  const [preferences, [storedRun = null]] = await Promise.all([
    loadPreferences(context, 'timer', timerOptionsSchema),
    timerRuns.list(),
  ]);
  const mutex = new Mutex();

  const store = createStore<TimerState>((set, get) => ({
    options: preferences.getState(),
    labelText: storedRun?.label ?? '',
    run: storedRun,

    updateOptions: (changes) =>
      preferences.update(v.parse(timerOptionsSchema, { ...get().options, ...changes })),

    setLabelText(labelText) {
      set({ labelText });
      return applyTransition(async (run) => {
        // The label is kept if this write fails, because the next write stores it too.
        const labeledRun = { ...run, label: coerceLabel(labelText) };
        set({ run: labeledRun });
        await tryOperation('Couldn’t save the label.', () => timerRuns.put(labeledRun));
      });
    },

    startTimer: () =>
      mutex.runExclusive(async () => {
        const { options, labelText, run } = get();
        if (run) return;
        const fields = {
          id: uuid.v4(),
          mode: options.mode,
          plannedSec: getPlannedSec(options),
          label: coerceLabel(labelText),
        };
        await saveRun(startRun(fields, Date.now()), 'Couldn’t start the timer.');
      }),

    pauseTimer: () =>
      applyTransition((run, nowMs) => saveRun(pauseRun(run, nowMs), 'Couldn’t pause the timer.')),

    resumeTimer: () =>
      applyTransition((run, nowMs) => saveRun(resumeRun(run, nowMs), 'Couldn’t resume the timer.')),

    finishTimer: (maxDurationSec) =>
      applyTransition(async (run, nowMs) => {
        const session = finishRun(run, nowMs, maxDurationSec);
        if (session.actualSec >= MIN_SESSION_SEC) {
          await saveSession(session);
        } else if (await deleteRun(run, 'Couldn’t finish the timer.')) {
          notifier.showInfo(`That was under ${MIN_SESSION_SEC} seconds, so nothing was saved.`);
        }
      }),

    discardTimer: () => applyTransition((run) => deleteRun(run, 'Couldn’t discard the timer.')),
  }));

  /**
   * Advances the run to the present and passes it to `transition`. Calls are serialized. A
   * countdown that turns out to have ended is saved instead, because its end came first.
   */
  function applyTransition(transition?: Transition): Promise<void> {
    return mutex.runExclusive(async () => {
      const { run: previousRun } = store.getState();
      if (!previousRun) return;
      const nowMs = Date.now();
      const run = advanceRun(previousRun, nowMs);
      store.setState({ run });

      if (previousRun.state === 'running' && run.state === 'finished') {
        await saveSession(finishRun(run, nowMs));
        return;
      }
      if (requiresCheckpoint(previousRun, run)) await saveCheckpoint(run);
      await transition?.(run, nowMs);
    });
  }

  function saveRun(run: TimerRun, failureMessage: string): Promise<boolean> {
    return tryOperation(failureMessage, async () => {
      await timerRuns.put(run);
      store.setState({ run });
    });
  }

  function deleteRun(run: TimerRun, failureMessage: string): Promise<boolean> {
    return tryOperation(failureMessage, async () => {
      await timerRuns.delete(run.id);
      store.setState({ run: null });
    });
  }

  /** A failure shows no toast, because the previous row's timestamps still restore the run. */
  function saveCheckpoint(run: TimerRun): Promise<void> {
    return timerRuns.put(run).catch(services.logError);
  }

  /** After a failure the run remains, both here and in the database, until Finish is retried. */
  async function saveSession(session: PracticeSession): Promise<void> {
    const isSaved = await tryOperation(
      'Couldn’t save the session. The timer has kept it, so you can try again.',
      () => timerRuns.replaceWithSession(session),
    );
    if (!isSaved) return;
    store.setState({ run: null, labelText: '' });
    if (session.completed) {
      const duration = formatPracticeDuration(session.actualSec);
      notifier.showInfo(`Your ${duration} countdown has ended and is saved.`);
    }
    await history.getState().showSavedSession(session);
  }

  preferences.subscribe((options) => store.setState({ options }));
  // This precedes the effects, so that a countdown that ended while the app was closed is silent.
  await (storedRun?.state === 'finished' ? store.getState().finishTimer() : applyTransition());
  bindTimerEffects(context, store, {
    refreshRun: () => applyTransition(),
    checkpointRun: () => applyTransition(saveCheckpoint),
    pauseTimer: store.getState().pauseTimer,
  });
  return store;
}
