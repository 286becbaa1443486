import type { PracticeSession } from '@/lib/history/sessions';
import { launchStores } from '@test/support/launchStores';
import { createPhoneWithSessions, listStoredRows } from '@test/support/practiceSessions';

async function launchHistory(sessionFields: Partial<PracticeSession>[]) {
  const app = await launchStores(await createPhoneWithSessions(sessionFields));
  const getHistory = app.stores.history.getState;
  await getHistory().loadFirstPage();

  async function loadAllSessionIds(): Promise<string[]> {
    while (getHistory().nextCursor) await getHistory().loadNextPage();
    return getHistory().sessions.map(({ id }) => id);
  }
  return { ...app, getHistory, loadAllSessionIds };
}

function repeatSession(sessionCount: number, fields: Partial<PracticeSession> = {}) {
  return Array.from({ length: sessionCount }, () => fields);
}

describe('the list', () => {
  test('is not read at launch', async () => {
    const { stores } = await launchStores(await createPhoneWithSessions(repeatSession(3)));
    expect(stores.history.getState().sessions).toEqual([]);
  });

  test('opens with one page', async () => {
    const { getHistory } = await launchHistory(repeatSession(120));
    expect(getHistory().sessions).toHaveLength(50);
  });

  test('pages through every session, newest first', async () => {
    const { loadAllSessionIds } = await launchHistory(repeatSession(120));
    const expectedIds = Array.from({ length: 120 }, (_, index) => `session-${index}`);
    expect(await loadAllSessionIds()).toEqual(expectedIds);
  });

  test('pages through sessions that share a start time', async () => {
    const app = await launchHistory(repeatSession(120, { startedAt: '2027-01-07T09:00' }));
    const sessionIds = await app.loadAllSessionIds();
    expect(sessionIds).toHaveLength(120);
    expect(new Set(sessionIds).size).toBe(120);
  });

  test('repeats no session when two page requests overlap', async () => {
    const { getHistory } = await launchHistory(repeatSession(70));
    await Promise.all([getHistory().loadNextPage(), getHistory().loadNextPage()]);
    expect(getHistory().sessions).toHaveLength(70);
  });

  test('skips no session after the last one of a page is deleted', async () => {
    const { getHistory, loadAllSessionIds } = await launchHistory(repeatSession(70));
    await getHistory().deleteSession('session-49');
    expect(await loadAllSessionIds()).toHaveLength(69);
  });

  test('continues past a corrupt row', async () => {
    const { phone, getHistory, loadAllSessionIds } = await launchHistory(repeatSession(70));
    phone.sqliteFile.run("UPDATE sessions SET mode = 'invalid' WHERE id = 'session-49'");
    await getHistory().loadFirstPage();
    expect(await loadAllSessionIds()).toHaveLength(69);
  });
});

describe('the last 7 days', () => {
  test('are today and the six local days before it', async () => {
    const { getHistory } = await launchHistory([
      { startedAt: '2027-01-08T00:00:00', actualSec: 10 },
      { startedAt: '2027-01-07T23:59:59', actualSec: 20 },
      { startedAt: '2027-01-07T00:00:00', actualSec: 40 },
      { startedAt: '2027-01-01T00:00:00', actualSec: 80 },
      { startedAt: '2026-12-31T23:59:59', actualSec: 160 },
    ]);
    const { days } = getHistory().week;
    expect(days.map(({ totalSec }) => totalSec)).toEqual([80, 0, 0, 0, 0, 0, 60]);
  });

  test('include sessions beyond the loaded page', async () => {
    const { getHistory } = await launchHistory(repeatSession(120, { actualSec: 60 }));
    expect(getHistory().week).toMatchObject({ totalSec: 7200, sessionCount: 120 });
  });

  test.each([
    ['23-hour', '2027-03-28', '2027-03-29T00:30'],
    ['25-hour', '2027-10-31', '2027-11-01T23:30'],
  ])('keep both ends of a %s day in one bar', async (_length, date, localNow) => {
    jest.setSystemTime(new Date(localNow));
    const { getHistory } = await launchHistory([
      { startedAt: `${date}T00:10` },
      { startedAt: `${date}T23:50` },
    ]);
    const { days } = getHistory().week;
    expect(days.map(({ sessionCount }) => sessionCount)).toEqual([0, 0, 0, 0, 0, 2, 0]);
  });
});

describe('recent labels', () => {
  async function getRecentLabels(labels: (string | null)[]) {
    const { getHistory } = await launchHistory(labels.map((label) => ({ label })));
    return getHistory().recentLabels;
  }

  test('are the five newest distinct labels', async () => {
    const labels = await getRecentLabels(['A', null, 'B', 'A', 'C', 'D', 'E', 'F']);
    expect(labels).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test('merge labels that differ only in case or spaces', async () => {
    const labels = await getRecentLabels(['Étude 2', 'étude  2', 'ÉTUDE2', 'Étude 3']);
    expect(labels).toEqual(['Étude 2', 'Étude 3']);
  });
});

describe('an edit', () => {
  test('stores a blank label as null and keeps the lines of a note', async () => {
    const { phone, getHistory } = await launchHistory([{ label: 'Scales' }]);
    await getHistory().updateSession('session-0', { label: ' ', note: ' Slow\nthen fast ' });
    expect(listStoredRows(phone, 'sessions')).toMatchObject([
      { label: null, note: 'Slow\nthen fast' },
    ]);
  });

  test('updates the recent labels', async () => {
    const { getHistory } = await launchHistory([{ label: 'Scalse' }]);
    await getHistory().updateSession('session-0', { label: 'Scales', note: '' });
    expect(getHistory().recentLabels).toEqual(['Scales']);
  });

  test.each([
    ['label', 40, true],
    ['label', 41, false],
    ['note', 500, true],
    ['note', 501, false],
  ])('with a %s of %i emoji resolves with %s', async (field, length, expectedResult) => {
    const { getHistory } = await launchHistory([{}]);
    const draft = { label: '', note: '', [field]: '🎻'.repeat(length) };
    expect(await getHistory().updateSession('session-0', draft)).toBe(expectedResult);
  });
});

describe('a deletion', () => {
  test('updates the totals', async () => {
    const { getHistory } = await launchHistory([{ actualSec: 60 }, { actualSec: 120 }]);
    await getHistory().deleteSession('session-0');
    expect(getHistory()).toMatchObject({ sessionCount: 1, week: { totalSec: 120 } });
  });

  test('closes the pending summary of that session', async () => {
    const { getHistory } = await launchHistory([{}]);
    await getHistory().showSavedSession(getHistory().sessions[0]);
    await getHistory().deleteSession('session-0');
    expect(getHistory().summarySession).toBeNull();
  });

  test('that fails keeps the session and shows a toast', async () => {
    const { process, toasts, getHistory } = await launchHistory([{}]);
    process.failNext(/DELETE FROM sessions/);
    await getHistory().deleteSession('session-0');
    expect(getHistory().sessions).toHaveLength(1);
    expect(toasts).toEqual(['Couldn’t delete the session.']);
  });

  test('of all sessions includes those that are not loaded', async () => {
    const { phone, getHistory } = await launchHistory(repeatSession(70));
    await getHistory().deleteAllSessions();
    expect(listStoredRows(phone, 'sessions')).toEqual([]);
  });

  test('of all sessions leaves a running timer', async () => {
    const { phone, stores, getHistory } = await launchHistory([{}]);
    await stores.timer.getState().startTimer();
    await getHistory().deleteAllSessions();
    expect(listStoredRows(phone, 'timerRuns')).toHaveLength(1);
  });
});
