import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PracticeSession } from '@/lib/history/sessions';
import {
  createPhoneWithSessions,
  HOUR_MS,
  listStoredRows,
  shiftClock,
} from '@test/support/practiceSessions';
import { advanceTime, openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

async function renderTab(tabName: string, sessionFields: Partial<PracticeSession>[]) {
  const app = await renderApp(await createPhoneWithSessions(sessionFields));
  await openTab(tabName);
  return app;
}

async function openHistory(sessionFields: Partial<PracticeSession>[]) {
  const app = await renderTab('Tools', sessionFields);
  await pressControl('Session History');
  return app;
}

const getChart = () => screen.getByRole('img');

test('a fresh install has an empty state that leads to the timer', async () => {
  await openHistory([]);
  expect(screen.getByText('No sessions yet — start the timer.')).toBeOnTheScreen();
  await pressControl('Open the timer');
  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const { process } = await renderTab('Tools', [{ label: 'Scales' }]);
  process.failNext(/SELECT \* FROM sessions/);
  await pressControl('Session History');
  await pressControl('Retry');
  expect(screen.getByText('Scales')).toBeOnTheScreen();
});

test('sessions are listed newest first, under one heading for each day', async () => {
  await openHistory([
    { label: 'Piece 1', startedAt: '2027-01-05T17:20' },
    { label: 'Piece 2', startedAt: '2027-01-07T08:30' },
    { label: 'Piece 3', startedAt: '2027-01-07T17:05' },
  ]);
  const texts = screen.getAllByText(/^(Piece|Today|Tuesday)/).map(({ props }) => props.children);
  expect(texts).toEqual(['Today', 'Piece 3', 'Piece 2', 'Tuesday 5 January', 'Piece 1']);
});

test('a session from 23:50 to 00:20 is 30 min on one day in the list and the chart', async () => {
  await openHistory([{ startedAt: '2027-01-06T23:50', actualSec: 1800 }]);
  expect(screen.getByText(/^(Today|Yesterday)$/)).toHaveTextContent('Yesterday');
  expect(screen.getByLabelText('Practice, 30 min, 23:50 · Stopwatch')).toBeOnTheScreen();
  expect(getChart()).toHaveAccessibleName(/Yesterday: 30 min\. Today: 0 min$/);
});

describe('after midnight', () => {
  const EXPECTED_CHART_NAME = /Yesterday: 10 min\. Today: 0 min$/;

  beforeEach(() => jest.setSystemTime(new Date('2027-01-07T23:59:55')));

  test('an open History moves the sessions of today to Yesterday', async () => {
    await openHistory([{}]);
    expect(screen.getByText('Today')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    expect(getChart()).toHaveAccessibleName(EXPECTED_CHART_NAME);
  });

  test('an open Tools hub shifts its chart', async () => {
    await renderTab('Tools', [{}]);
    await advanceTime(5000);
    expect(getChart()).toHaveAccessibleName(EXPECTED_CHART_NAME);
  });

  test('the chart shifts when a suspended app returns', async () => {
    const { services } = await renderTab('Tools', [{}]);
    await act(async () => services.appLifecycle.setInForeground(false));
    shiftClock(8 * HOUR_MS);
    await act(async () => services.appLifecycle.setInForeground(true));
    await waitForUi();
    expect(getChart()).toHaveAccessibleName(EXPECTED_CHART_NAME);
  });
});

describe('the edit sheet', () => {
  async function editSessionLabel(labelText: string) {
    const app = await openHistory([{ label: 'Scales' }]);
    await pressControl(/^Scales,/);
    fireEvent.changeText(screen.getByLabelText('Label'), labelText);
    return app;
  }

  test('shows a saved label and note in the list', async () => {
    await editSessionLabel('Etude');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Slower next time');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Etude,/ })).toHaveTextContent(/Slower next time/);
  });

  test('blocks Save with a message when the label is too long', async () => {
    await editSessionLabel('a'.repeat(41));
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed text for a retry after a failed write', async () => {
    const { phone, process } = await editSessionLabel('Etude');
    process.failNext(/UPDATE sessions/);
    await pressControl('Save');
    expect(screen.getByText('Couldn’t save your changes.')).toBeOnTheScreen();
    await pressControl('Save');
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ label: 'Etude' }]);
  });

  test('asks before it discards typed text', async () => {
    await editSessionLabel('Etude');
    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not save text that was discarded earlier', async () => {
    const { phone } = await editSessionLabel('Etude');
    await pressControl('Close');
    await pressControl('Discard');
    await pressControl(/^Scales,/);
    await pressControl('Save');
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ label: 'Scales' }]);
  });

  test.each([
    ['keeps the session if Delete is canceled', 'Cancel', 1],
    ['deletes the session if Delete is confirmed', 'Delete session', 0],
  ])('%s', async (_behavior, buttonName, expectedCount) => {
    const { phone } = await openHistory([{ label: 'Scales' }]);
    await pressControl(/^Scales,/);
    await pressControl('Delete');
    await pressControl(buttonName);
    expect(listStoredRows(phone, 'sessions')).toHaveLength(expectedCount);
  });
});

describe('"Delete all sessions" in Settings', () => {
  test('is disabled without sessions', async () => {
    await renderTab('Settings', []);
    expect(screen.getByRole('button', { name: 'Delete all sessions' })).toBeDisabled();
  });

  test('says how many sessions it will delete', async () => {
    await renderTab('Settings', [{}, {}, {}]);
    await pressControl('Delete all sessions');
    expect(screen.getByText('Delete 3 sessions?')).toBeOnTheScreen();
  });

  test('deletes them after the confirmation', async () => {
    const { phone } = await renderTab('Settings', [{}, {}, {}]);
    await pressControl('Delete all sessions');
    await pressControl('Delete all');
    expect(listStoredRows(phone, 'sessions')).toEqual([]);
  });
});
