import { addTap, EMPTY_TAP_SEQUENCE } from '@/lib/metronome/tapTempo';

/** Taps once, and then once after each interval. */
function tapWithIntervals(intervalsMs: number[]) {
  let timeMs = 50_000;
  let sequence = addTap(EMPTY_TAP_SEQUENCE, timeMs);
  for (const intervalMs of intervalsMs) {
    timeMs += intervalMs;
    sequence = addTap(sequence, timeMs);
  }
  return sequence;
}

test('has no tempo after one tap', () => {
  expect(tapWithIntervals([])).toMatchObject({ tapCount: 1, bpm: null });
});

test('gives 122 for five taps 1000 ms apart, a 3 s wait and five taps 492 ms apart', () => {
  const sequence = tapWithIntervals([1000, 1000, 1000, 1000, 3000, 492, 492, 492, 492]);
  expect(sequence).toMatchObject({ tapCount: 5, bpm: 122 });
});

test('averages exactly the last eight intervals', () => {
  expect(tapWithIntervals([1900, 1300, ...Array(7).fill(500)]).bpm).toBe(100);
});

test('counts taps beyond those that it averages', () => {
  expect(tapWithIntervals(Array(19).fill(500)).tapCount).toBe(20);
});

test('continues after a gap of exactly 2 s', () => {
  expect(tapWithIntervals([2000]).bpm).toBe(30);
});

test.each([2001, -1])('restarts after an interval of %i ms', (intervalMs) => {
  expect(tapWithIntervals([500, intervalMs])).toMatchObject({ tapCount: 1, bpm: null });
});

test.each([100, 0])('clamps an interval of %i ms to 300 BPM', (intervalMs) => {
  expect(tapWithIntervals([intervalMs]).bpm).toBe(300);
});
