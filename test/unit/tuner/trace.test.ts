import { advanceTrace, buildTracePath, EMPTY_TRACE } from '@/lib/tuning/trace';
import { createTuningSimulator, getHz } from './tuningSimulator';

/** One point a second, at full smoothing. */
function createTrace(frequenciesHz: number[]) {
  const tuner = createTuningSimulator('A2 D3', { smoothing: 100 });
  return frequenciesHz.reduce(
    (trace, hz) => advanceTrace(trace, tuner.playPitch(hz)[0].reading, 1),
    EMPTY_TRACE,
  );
}

test('draws unsmoothed cents with the newest point at the right edge', () => {
  const trace = createTrace([getHz('A2', -25), getHz('A2', 25)]);
  expect(buildTracePath(trace, 600, 100)).toBe('M500.0 75.0L600.0 25.0');
});

test('starts a new line for a new note', () => {
  expect(buildTracePath(createTrace([getHz('A2'), getHz('D3')]), 600, 100)).toBe(
    'M500.0 50.0M600.0 50.0',
  );
});

test('clamps a pitch beyond 50 cents to the edge', () => {
  expect(buildTracePath(createTrace([getHz('A2', -120)]), 600, 100)).toBe('M600.0 100.0');
});

test('drops points that are older than six seconds', () => {
  expect(advanceTrace(createTrace([getHz('A2')]), null, 6.1)).toBe(EMPTY_TRACE);
});
