import { launchStores } from '@test/support/launchStores';
import {
  convertToTimestamp,
  HOUR_MS,
  listStoredRows,
  MINUTE_MS,
  shiftClock,
} from '@test/support/practiceSessions';
import { getTimer, launchCountdown, launchStopwatch, relaunchApp } from './support';

describe('a run', () => {
  test('counts each second', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(3000);
    expect(getTimer(app).run?.elapsedSec).toBe(3);
  });

  test('does not count the time that it is paused', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(12_400);
    await getTimer(app).pauseTimer();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await getTimer(app).resumeTimer();
    await jest.advanceTimersByTimeAsync(7600);
    expect(getTimer(app).run?.elapsedSec).toBe(20);
  });

  test('is started once when Start is pressed twice', async () => {
    const app = await launchStores();
    await Promise.all([getTimer(app).startTimer(), getTimer(app).startTimer()]);
    expect(listStoredRows(app.phone, 'timerRuns')).toHaveLength(1);
  });

  test('leaves nothing stored when it is discarded', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await getTimer(app).discardTimer();
    expect(listStoredRows(app.phone, 'timerRuns')).toEqual([]);
    expect(listStoredRows(app.phone, 'sessions')).toEqual([]);
  });
});

describe('Finish', () => {
  test('saves a run of exactly 10 s', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(10_000);
    await getTimer(app).finishTimer();
    expect(app.stores.history.getState().sessions).toEqual([
      {
        id: expect.any(String),
        label: null,
        mode: 'stopwatch',
        plannedSec: null,
        actualSec: 10,
        startedAt: convertToTimestamp('2027-01-07T18:00:00'),
        endedAt: convertToTimestamp('2027-01-07T18:00:10'),
        completed: false,
        note: null,
      },
    ]);
  });

  test('says that a run under 10 s was not saved', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(9999);
    await getTimer(app).finishTimer();
    expect(getTimer(app).run).toBeNull();
    expect(listStoredRows(app.phone, 'sessions')).toEqual([]);
    expect(app.toasts).toEqual(['That was under 10 seconds, so nothing was saved.']);
  });

  test('saves an unfinished countdown as not completed', async () => {
    const app = await launchCountdown(1);
    await jest.advanceTimersByTimeAsync(20_000);
    await getTimer(app).finishTimer();
    expect(app.stores.history.getState().sessions).toMatchObject([
      { plannedSec: 60, actualSec: 20, completed: false },
    ]);
  });

  test('saves once when it is pressed twice', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await Promise.all([getTimer(app).finishTimer(), getTimer(app).finishTimer()]);
    expect(listStoredRows(app.phone, 'sessions')).toHaveLength(1);
  });

  test('shortens a forgotten stopwatch to the given duration', async () => {
    const app = await launchStopwatch();
    shiftClock(9 * HOUR_MS);
    await getTimer(app).finishTimer(45 * 60);
    expect(listStoredRows(app.phone, 'sessions')).toMatchObject([
      { actualSec: 45 * 60, endedAt: convertToTimestamp('2027-01-07T18:45') },
    ]);
  });
});

describe('the label', () => {
  async function finishWithLabel(labelText: string) {
    const app = await launchStopwatch();
    await getTimer(app).setLabelText(labelText);
    shiftClock(MINUTE_MS);
    await getTimer(app).finishTimer();
    return app;
  }

  test.each([
    ['is trimmed', '  Scales ', 'Scales'],
    ['is null when blank', '   ', null],
    ['is limited to 40 whole emoji', '👩‍🎤'.repeat(41), '👩‍🎤'.repeat(40)],
  ])('%s', async (_behavior, labelText, expectedLabel) => {
    const app = await finishWithLabel(labelText);
    expect(listStoredRows(app.phone, 'sessions')).toMatchObject([{ label: expectedLabel }]);
  });

  test('is cleared after its session is saved', async () => {
    const app = await finishWithLabel('Scales');
    expect(getTimer(app).labelText).toBe('');
  });

  test('survives a relaunch when it is typed during the run', async () => {
    const app = await launchStopwatch();
    await getTimer(app).setLabelText('Etude');
    expect(getTimer(await relaunchApp(app)).labelText).toBe('Etude');
  });
});

test('the mode and duration are remembered after a relaunch', async () => {
  const app = await launchStores();
  await getTimer(app).updateOptions({ mode: 'stopwatch', durationMinutes: 180 });
  const { options } = getTimer(await relaunchApp(app));
  expect(options).toEqual({ mode: 'stopwatch', durationMinutes: 180 });
});

describe('the screen', () => {
  test('stays on while the timer runs', async () => {
    const { services } = await launchStopwatch();
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
  });

  test('stays on for a run that is restored at launch', async () => {
    const { services } = await relaunchApp(await launchStopwatch());
    expect(services.keepAwake.isScreenKeptOn()).toBe(true);
  });

  test.each(['pauseTimer', 'finishTimer', 'discardTimer'] as const)(
    'can lock after %s',
    async (actionName) => {
      const app = await launchStopwatch();
      await getTimer(app)[actionName]();
      expect(app.services.keepAwake.isScreenKeptOn()).toBe(false);
    },
  );
});
