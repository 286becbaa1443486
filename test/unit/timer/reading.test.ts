import { getTimerReading } from '@/lib/timer/reading';

test.each([
  [0.999, '20:00'],
  [1, '19:59'],
  [1199.999, '0:01'],
  [1200, '0:00'],
])('a 20-min countdown at %d s reads %s', (elapsedSec, expectedText) => {
  expect(getTimerReading(elapsedSec, 1200).clockText).toBe(expectedText);
});

test('the ring of a countdown shows the remaining fraction', () => {
  expect(getTimerReading(300, 1200).ringFraction).toBe(0.75);
});

test('the ring of a stopwatch shows the fraction of the current minute', () => {
  expect(getTimerReading(75, null).ringFraction).toBe(0.25);
});
