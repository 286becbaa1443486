import { formatClipDate, formatClipDuration, formatFileSize } from '@/lib/recorder/clipText';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [2_304_000, '2.3 MB'],
  [999_960_000, '1.0 GB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText.replace(' ', '\u00a0'));
});

test.each([
  [400, '0:01'],
  [5900, '0:05'],
  [600_000, '10:00'],
])('formats a clip of %i ms as %s', (durationMs, expectedText) => {
  expect(formatClipDuration({ durationMs })).toBe(expectedText);
});

test.each([
  ['2027-01-07T00:05:00', 'Today 00:05'],
  ['2027-01-06T23:55:00', 'Yesterday'],
  ['2027-01-03T12:00:00', '3 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
  ['2027-01-08T12:00:00', '8 Jan'],
])('on 7 January 2027 formats %s as %s', (localTime, expectedText) => {
  expect(formatClipDate(new Date(localTime), Date.now())).toBe(expectedText);
});
