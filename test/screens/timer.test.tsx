import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '@test/support/fakePhone';
import {
  createPhoneWithSessions,
  HOUR_MS,
  listStoredRows,
  MINUTE_MS,
  shiftClock,
} from '@test/support/practiceSessions';
import { advanceTime, openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

async function openTimer(phone?: FakePhone) {
  const app = await renderApp(phone);
  await openTab('Tools');
  await pressControl('Practice Timer');
  return app;
}

/** Renders only the last second, so that a long run is fast to test. */
async function skipTime(durationMs: number) {
  shiftClock(durationMs - 1000);
  await advanceTime(1000);
}

async function runStopwatch(durationMs: number, phone?: FakePhone) {
  const app = await openTimer(phone);
  await pressControl('Stopwatch', 'radio');
  await pressControl('Start');
  await skipTime(durationMs);
  return app;
}

async function adjustWheel(name: 'Hours' | 'Minutes', stepCount: number) {
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index++) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent });
  }
  await waitForUi();
}

async function typeText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await waitForUi();
}

describe('the duration', () => {
  async function openDurationSheet() {
    await openTimer();
    await pressControl('Duration, 20 min');
  }

  test('is set by a quick duration', async () => {
    await openDurationSheet();
    await pressControl('45 min', 'radio');
    expect(screen.getByRole('timer')).toHaveTextContent('45:00');
  });

  test.each([
    ['stops at 1 min', 'Minutes', -21, '1:00'],
    ['stops at 3 h', 'Hours', 4, '3:00:00'],
    ['keeps its minutes when the hours change', 'Hours', 1, '1:20:00'],
  ] as const)(
    '%s with screen reader gestures',
    async (_behavior, name, stepCount, expectedText) => {
      await openDurationSheet();
      await adjustWheel(name, stepCount);
      await pressControl(/^Set \d/);
      expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
    },
  );
});

describe('the label', () => {
  test('is filled by a recent label', async () => {
    await openTimer(await createPhoneWithSessions([{ label: 'Scales' }]));
    await pressControl('Scales', 'radio');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Scales');
  });

  test('blocks Start with a message when it is too long', async () => {
    await openTimer();
    await typeText('Label', 'a'.repeat(41));
    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

test('the mode cannot change during a run', async () => {
  await runStopwatch(1000);
  expect(screen.getByRole('radio', { name: 'Countdown' })).toBeDisabled();
});

describe('Discard', () => {
  test('does not ask under 10 s', async () => {
    await runStopwatch(9000);
    await pressControl('Discard');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['keeps a run of 10 s if it is canceled', 'Cancel', 1],
    ['removes a run of 10 s if it is confirmed', 'Discard session', 0],
  ])('%s', async (_behavior, buttonName, expectedRunCount) => {
    const { phone } = await runStopwatch(10_000);
    await pressControl('Discard');
    await pressControl(buttonName);
    expect(listStoredRows(phone, 'timerRuns')).toHaveLength(expectedRunCount);
  });
});

describe('the summary', () => {
  test('gives the time of the session and the total of today', async () => {
    await runStopwatch(25 * MINUTE_MS, await createPhoneWithSessions([{ actualSec: 600 }]));
    await pressControl('Finish');
    expect(screen.getByLabelText('Session saved')).toHaveTextContent(
      /25 min.*Today’s total.*35 min/,
    );
  });

  test('saves a note', async () => {
    const { phone } = await runStopwatch(MINUTE_MS);
    await pressControl('Finish');
    await typeText('Note', 'Bar 12 rushes');
    await pressControl('Save note');
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ note: 'Bar 12 rushes' }]);
  });

  test('waits for the timer screen when a countdown ends on another tab', async () => {
    await openTimer();
    await pressControl('Start');
    await openTab('Settings');
    await skipTime(20 * MINUTE_MS);
    expect(screen.getByText('Your 20 min countdown has ended and is saved.')).toBeOnTheScreen();
    expect(screen.queryByText('Session saved', { includeHiddenElements: true })).toBeNull();

    await openTab('Tools');
    expect(screen.getByText('Session saved')).toBeOnTheScreen();
  });
});

describe('a stopwatch past three hours', () => {
  test('can be shortened', async () => {
    const { phone } = await runStopwatch(9 * HOUR_MS);
    await pressControl('Finish');
    await adjustWheel('Hours', 1);
    await pressControl('Save 2 h');
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 2 * 3600 }]);
  });

  test('can be kept whole', async () => {
    const { phone } = await runStopwatch(9 * HOUR_MS);
    await pressControl('Finish');
    await pressControl('Keep all 9 h');
    expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 9 * 3600 }]);
  });
});

test('a countdown whose session failed to save has a Save button', async () => {
  const { phone, process } = await openTimer();
  await pressControl('Start');
  process.failNext(/INSERT INTO sessions/);
  await skipTime(20 * MINUTE_MS);
  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  await pressControl('Save');
  expect(listStoredRows(phone, 'sessions')).toMatchObject([{ actualSec: 1200 }]);
});

describe('the activity bar', () => {
  test('shows the timer together with the metronome', async () => {
    await runStopwatch(MINUTE_MS);
    await openTab('Metronome');
    await pressControl('Start');
    await openTab('Settings');
    expect(screen.getByRole('button', { name: /^Open Practice Timer, 1:0\d/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Open Metronome/ })).toBeOnTheScreen();
  });

  test('pauses the timer from another tab', async () => {
    const { phone } = await runStopwatch(MINUTE_MS);
    await openTab('Settings');
    await pressControl('Pause timer');
    expect(listStoredRows(phone, 'timerRuns')).toMatchObject([{ state: 'paused' }]);
  });
});
