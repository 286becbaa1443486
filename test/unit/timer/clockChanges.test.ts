import {
  convertToTimestamp,
  HOUR_MS,
  listStoredRows,
  MINUTE_MS,
  shiftClock,
} from '@test/support/practiceSessions';
import { getTimer, launchCountdown, launchStopwatch, relaunchApp } from './support';

async function recordSession(localStartTime: string, localEndTime: string) {
  jest.setSystemTime(new Date(localStartTime));
  const app = await launchStopwatch();
  jest.setSystemTime(new Date(localEndTime));
  await getTimer(app).finishTimer();
  return app.stores.history.getState();
}

test('a session from 23:50 to 00:20 is 30 min on the day of its start', async () => {
  const { week } = await recordSession('2027-01-07T23:50', '2027-01-08T00:20');
  expect(week.days.map(({ totalSec }) => totalSec)).toEqual([0, 0, 0, 0, 0, 1800, 0]);
});

test.each([
  ['spring', '2027-03-28T01:45+01:00', '2027-03-28T03:15+02:00'],
  ['autumn', '2027-10-31T02:45+02:00', '2027-10-31T02:15+01:00'],
])(
  'a session across the %s daylight-saving change keeps its length',
  async (_season, start, end) => {
    expect(new Date(start).getTimezoneOffset()).not.toBe(new Date(end).getTimezoneOffset());
    const { sessions, week } = await recordSession(start, end);
    expect(sessions).toMatchObject([{ actualSec: 1800 }]);
    expect(week.today.totalSec).toBe(1800);
  },
);

describe('when the clock is set back an hour', () => {
  async function launchStopwatchAt100Sec() {
    const app = await launchStopwatch();
    await jest.advanceTimersByTimeAsync(100_000);
    return app;
  }

  /** The next refresh detects the change. The second that precedes it cannot be measured. */
  async function setClockBackDuringRun() {
    shiftClock(-HOUR_MS);
    await jest.advanceTimersByTimeAsync(1000);
  }

  test('a stopwatch continues from the time already counted', async () => {
    const app = await launchStopwatchAt100Sec();
    await setClockBackDuringRun();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getTimer(app).run?.elapsedSec).toBe(105);
  });

  test('a countdown ends after its remaining time', async () => {
    const { phone } = await launchCountdown(1);
    await jest.advanceTimersByTimeAsync(40_000);
    await setClockBackDuringRun();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 60 }]);
  });

  test('the session does not end before it starts', async () => {
    const app = await launchStopwatchAt100Sec();
    await setClockBackDuringRun();
    await getTimer(app).finishTimer();
    expect(listStoredRows(app.phone, 'sessions')).toMatchObject([
      { actualSec: 100, endedAt: convertToTimestamp('2027-01-07T18:01:40') },
    ]);
  });

  test('a kill right after the change loses nothing', async () => {
    const app = await launchStopwatchAt100Sec();
    await setClockBackDuringRun();
    expect(getTimer(await relaunchApp(app, MINUTE_MS)).run?.elapsedSec).toBe(160);
  });

  test('an app killed in the background keeps the time counted until it left', async () => {
    const app = await launchStopwatchAt100Sec();
    app.services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(getTimer(await relaunchApp(app, -HOUR_MS)).run?.elapsedSec).toBe(100);
  });

  test('an app killed in the foreground keeps its last half-minute checkpoint', async () => {
    const app = await launchStopwatchAt100Sec();
    expect(getTimer(await relaunchApp(app, -HOUR_MS)).run?.elapsedSec).toBe(90);
  });
});
