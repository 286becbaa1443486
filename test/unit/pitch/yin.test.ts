import { computeNormalizedDifference, interpolateDip } from '@/lib/pitch/yin';

const RATE_HZ = 8000;
const sinusoids = { count: 3, hz: [200, 400, 730], power: [1, 0.5, 0.2] };

/** Equations 6 and 8 of the YIN paper, summed over one second of samples. */
function computeInTimeDomain(lag: number): number {
  const samples = Array.from({ length: RATE_HZ + lag }, (_, sampleIndex) =>
    sinusoids.hz.reduce((sum, hz, index) => {
      const amplitude = Math.sqrt(2 * sinusoids.power[index]);
      return sum + amplitude * Math.sin((2 * Math.PI * hz * sampleIndex) / RATE_HZ);
    }, 0),
  );
  let difference = 0;
  let cumulativeSum = 0;
  for (let shift = 1; shift <= lag; shift++) {
    difference = 0;
    for (let index = 0; index < RATE_HZ; index++) {
      const change = samples[index] - samples[index + shift];
      difference += change * change;
    }
    cumulativeSum += difference;
  }
  return difference / (cumulativeSum / lag);
}

test.each([33, 40, 57, 80, 150])(
  'the closed form is within 2%% of time-domain YIN at lag %d',
  (lag) => {
    const ratio = computeNormalizedDifference(sinusoids, lag / RATE_HZ) / computeInTimeDomain(lag);

    expect(Math.abs(ratio - 1)).toBeLessThan(0.02);
  },
);

test('interpolation moves a nearby lag to the period', () => {
  const harmonics = { count: 3, hz: [100, 200, 300], power: [1, 1, 1] };

  expect(1 / interpolateDip(harmonics, 1 / 101)).toBeCloseTo(100, 1);
});
