import fc from 'fast-check';
import { TIMER_MODES, type TimerMode } from '@/constants/timer';
import { type LaunchedStores, launchStores } from '@test/support/launchStores';
import { HOUR_MS, listStoredRows, MINUTE_MS, shiftClock } from '@test/support/practiceSessions';
import { getTimer, relaunchApp } from './support';

type Step =
  | { type: 'startTimer'; mode: TimerMode }
  | { type: 'pauseTimer' | 'resumeTimer' | 'finishTimer' | 'discardTimer' | 'setClockBack' }
  | { type: 'wait' | 'relaunch'; durationMs: number };

/** A counter with no timestamps or storage. Every countdown lasts one minute. */
interface Model {
  run: { mode: TimerMode; state: 'running' | 'paused'; elapsedMs: number } | null;
  sessions: { mode: TimerMode; actualSec: number; completed: 0 | 1 }[];
}

function applyStepToModel({ run, sessions }: Model, step: Step): Model {
  if (step.type === 'startTimer') {
    return { run: run ?? { mode: step.mode, state: 'running', elapsedMs: 0 }, sessions };
  }
  if (!run) return { run, sessions };
  const { mode } = run;

  switch (step.type) {
    case 'setClockBack':
      return { run, sessions };
    case 'pauseTimer':
      return { run: { ...run, state: 'paused' }, sessions };
    case 'resumeTimer':
      return { run: { ...run, state: 'running' }, sessions };
    case 'discardTimer':
      return { run: null, sessions };
    case 'finishTimer': {
      const actualSec = Math.floor(run.elapsedMs / 1000);
      if (actualSec < 10) return { run: null, sessions };
      return { run: null, sessions: [...sessions, { mode, actualSec, completed: 0 }] };
    }
    case 'wait':
    case 'relaunch': {
      const elapsedMs = run.elapsedMs + (run.state === 'running' ? step.durationMs : 0);
      if (mode === 'countdown' && elapsedMs >= MINUTE_MS) {
        return { run: null, sessions: [...sessions, { mode, actualSec: 60, completed: 1 }] };
      }
      return { run: { ...run, elapsedMs }, sessions };
    }
  }
}

async function applyStepToApp(app: LaunchedStores, step: Step): Promise<LaunchedStores> {
  switch (step.type) {
    case 'relaunch':
      return relaunchApp(app, step.durationMs);
    case 'wait':
      await jest.advanceTimersByTimeAsync(step.durationMs);
      break;
    case 'setClockBack':
      // The user leaves the app to change the clock in the system settings.
      app.services.appLifecycle.setInForeground(false);
      await jest.advanceTimersByTimeAsync(0);
      shiftClock(-HOUR_MS);
      app.services.appLifecycle.setInForeground(true);
      break;
    case 'startTimer':
      await getTimer(app).updateOptions({ mode: step.mode, durationMinutes: 1 });
      await getTimer(app).startTimer();
      break;
    default:
      await getTimer(app)[step.type]();
  }
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function expectAppToMatchModel(app: LaunchedStores, model: Model): void {
  const { run } = getTimer(app);
  expect(run && [run.mode, run.state, Math.floor(run.elapsedSec)]).toEqual(
    model.run && [model.run.mode, model.run.state, Math.floor(model.run.elapsedMs / 1000)],
  );
  expect(listStoredRows(app.phone, 'sessions')).toMatchObject(model.sessions);
  expect(listStoredRows(app.phone, 'timerRuns')).toHaveLength(model.run ? 1 : 0);
  expect(app.services.keepAwake.isScreenKeptOn()).toBe(model.run?.state === 'running');
}

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  fc.record({ type: fc.constant('startTimer'), mode: fc.constantFrom(...TIMER_MODES) }),
  fc.record({ type: fc.constantFrom('pauseTimer', 'resumeTimer') }),
  fc.record({ type: fc.constantFrom('finishTimer', 'discardTimer', 'setClockBack') }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('wait', 'relaunch'),
      durationMs: fc.integer({ min: 0, max: 45_000 }),
    }),
  },
);

test('random transitions, waits, clock changes and relaunches match a simple model', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      jest.clearAllTimers();
      let app = await launchStores();
      let model: Model = { run: null, sessions: [] };
      for (const step of steps) {
        app = await applyStepToApp(app, step);
        model = applyStepToModel(model, step);
        expectAppToMatchModel(app, model);
      }
    }),
    { seed: 5, numRuns: 150 },
  );
});
