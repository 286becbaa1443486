import { formatDayName, getMsUntilMidnight } from '@/lib/history/days';
import { formatPracticeDuration } from '@/lib/history/duration';
import { convertToTimestamp, HOUR_MS } from '@test/support/practiceSessions';

test.each([
  [0, '0 min'],
  [45.9, '45 s'],
  [60, '1 min'],
  [599, '9 min 59 s'],
  [659, '10 min'],
  [3599, '59 min'],
  [3605, '1 h'],
  [13_500, '3 h 45 min'],
  [360_000, '100 h'],
])('a duration of %d s reads "%s"', (durationSec, expectedText) => {
  expect(formatPracticeDuration(durationSec)).toBe(expectedText);
});

test.each([
  ['2027-01-07T00:00', 'Today'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tuesday 5 January'],
  ['2027-01-08T12:00', 'Friday 8 January'],
  ['2026-12-31T23:30', 'Thursday 31 December 2026'],
])('on 7 January 2027, the day of %s is named "%s"', (localTime, expectedName) => {
  const todayTimestamp = convertToTimestamp('2027-01-07T00:00');
  expect(formatDayName(convertToTimestamp(localTime), todayTimestamp)).toBe(expectedName);
});

test.each([
  ['2027-01-07T00:00', 24],
  ['2027-03-28T00:00', 23],
  ['2027-10-31T00:00', 25],
])('the next midnight after %s is %i hours away', (localTime, expectedHours) => {
  expect(getMsUntilMidnight(Date.parse(localTime))).toBe(expectedHours * HOUR_MS);
});
