import { launchStores } from '@test/support/launchStores';
import {
  convertToTimestamp,
  HOUR_MS,
  listStoredRows,
  MINUTE_MS,
} from '@test/support/practiceSessions';
import { getTimer, launchCountdown, launchStopwatch, relaunchApp } from './support';

const FINISH_STATEMENTS = [/BEGIN/, /INSERT INTO sessions/, /DELETE FROM timerRuns/, /COMMIT/];
const SAVE_FAILURE_TOAST = expect.stringContaining('Couldn’t save the session.');

describe('after a relaunch', () => {
  test('a stopwatch includes the 30 s that the app was closed', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(5000);
    const { run } = getTimer(await relaunchApp(app, 30_000));
    expect(run).toMatchObject({ state: 'running', elapsedSec: 35 });
  });

  test('a paused timer has the same elapsed time', async () => {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(5000);
    await getTimer(app).pauseTimer();
    const { run } = getTimer(await relaunchApp(app, HOUR_MS));
    expect(run).toMatchObject({ state: 'paused', elapsedSec: 5 });
  });

  test('a countdown with time left chimes at its original end', async () => {
    const { services } = await relaunchApp(await launchCountdown(1), 50_000);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(services.audioOutput.hasPendingSound()).toBe(true);
  });

  test('a countdown that ended 10 min ago is one completed session of its planned length', async () => {
    const app = await relaunchApp(await launchCountdown(20), 30 * MINUTE_MS);
    expect(getTimer(app).run).toBeNull();
    expect(app.stores.history.getState().sessions).toMatchObject([
      { actualSec: 1200, completed: true, endedAt: convertToTimestamp('2027-01-07T18:20') },
    ]);
  });

  test('a countdown that ended while the app was closed does not chime', async () => {
    const { services } = await relaunchApp(await launchCountdown(1), MINUTE_MS + 1000);
    expect(services.audioOutput.hasPendingSound()).toBe(false);
    expect(services.haptics.vibrateAlert).not.toHaveBeenCalled();
  });

  test('a corrupt run leaves the timer idle', async () => {
    const app = await launchStopwatch();
    app.phone.sqliteFile.run("UPDATE timerRuns SET resumedAt = 'invalid'");
    expect(getTimer(await relaunchApp(app)).run).toBeNull();
  });
});

describe('an interrupted Finish', () => {
  async function launchMinuteOldStopwatch() {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return app;
  }

  async function killDuringFinish(statement: RegExp) {
    const app = await launchMinuteOldStopwatch();
    app.process.killAtNext(statement);
    void getTimer(app).finishTimer();
    await jest.advanceTimersByTimeAsync(0);
    expect(app.process.isKilled()).toBe(true);
    return relaunchApp(app);
  }

  test.each(FINISH_STATEMENTS)('leaves only the run after a kill at %s', async (statement) => {
    const app = await killDuringFinish(statement);
    expect(getTimer(app).run).toMatchObject({ state: 'running', elapsedSec: 60 });
    expect(listStoredRows(app.phone, 'sessions')).toEqual([]);
  });

  test('leaves only the session after a kill that follows the commit', async () => {
    const app = await killDuringFinish(/SELECT/);
    expect(getTimer(app).run).toBeNull();
    expect(listStoredRows(app.phone, 'sessions')).toMatchObject([{ actualSec: 60 }]);
  });

  test.each(FINISH_STATEMENTS)('leaves only the run after a failure at %s', async (statement) => {
    const app = await launchMinuteOldStopwatch();
    app.process.failNext(statement);
    await getTimer(app).finishTimer();
    expect(app.toasts).toEqual([SAVE_FAILURE_TOAST]);
    expect(listStoredRows(app.phone, 'timerRuns')).toHaveLength(1);
    expect(listStoredRows(app.phone, 'sessions')).toEqual([]);
  });

  test.each(FINISH_STATEMENTS)('saves once on a retry after a failure at %s', async (statement) => {
    const app = await launchMinuteOldStopwatch();
    app.process.failNext(statement);
    await getTimer(app).finishTimer();
    await getTimer(app).finishTimer();
    expect(listStoredRows(app.phone, 'timerRuns')).toEqual([]);
    expect(listStoredRows(app.phone, 'sessions')).toMatchObject([{ actualSec: 60 }]);
  });
});

describe('a failed write at the end of a countdown', () => {
  const EXPECTED_SESSION = {
    actualSec: 60,
    completed: true,
    endedAt: convertToTimestamp('2027-01-07T18:01'),
  };

  async function failCountdownSave() {
    const app = await launchCountdown(1);
    app.process.failNext(/INSERT INTO sessions/);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    expect(getTimer(app).run?.state).toBe('finished');
    return app;
  }

  test('causes one toast and one alert', async () => {
    const { services, toasts } = await failCountdownSave();
    expect(toasts).toEqual([SAVE_FAILURE_TOAST]);
    expect(services.haptics.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('is retried by Finish', async () => {
    const app = await failCountdownSave();
    await getTimer(app).finishTimer();
    expect(app.stores.history.getState().sessions).toMatchObject([EXPECTED_SESSION]);
  });

  test('is retried at the next launch', async () => {
    const { stores } = await relaunchApp(await failCountdownSave());
    expect(stores.history.getState().sessions).toMatchObject([EXPECTED_SESSION]);
  });

  test('is retried at the next launch with a label that was typed since', async () => {
    const app = await failCountdownSave();
    await getTimer(app).setLabelText('Etude');
    const { sessions } = (await relaunchApp(app)).stores.history.getState();
    expect(sessions).toMatchObject([{ ...EXPECTED_SESSION, label: 'Etude' }]);
  });
});

describe('a failed write', () => {
  test('of Start leaves the timer idle', async () => {
    const app = await launchStores();
    app.process.failNext(/timerRuns/);
    await getTimer(app).startTimer();
    expect(getTimer(app).run).toBeNull();
    expect(app.toasts).toEqual(['Couldn’t start the timer.']);
  });

  test.each([
    ['pauseTimer', 'Couldn’t pause the timer.'],
    ['discardTimer', 'Couldn’t discard the timer.'],
  ] as const)('of %s leaves the timer running', async (actionName, expectedToast) => {
    const app = await launchStopwatch();
    app.process.failNext(/timerRuns/);
    await getTimer(app)[actionName]();
    await jest.advanceTimersByTimeAsync(2000);
    expect(getTimer(app).run).toMatchObject({ state: 'running', elapsedSec: 2 });
    expect(app.toasts).toEqual([expectedToast]);
  });

  test('of a checkpoint is logged without a toast', async () => {
    const { process, services, toasts } = await launchStopwatch();
    process.failNext(/timerRuns/);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(services.logError).toHaveBeenCalledTimes(1);
    expect(toasts).toEqual([]);
  });
});
