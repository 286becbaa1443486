import { PitchDetector } from 'pitchy';
import { renderReferenceTone } from '@/audio/referenceTone';
import { getCentsOffset } from '@/lib/notes';

const SAMPLE_RATE_HZ = 48_000;

function measureAmplitude(samples: Float32Array, hz: number): number {
  const phaseStep = (2 * Math.PI * hz) / SAMPLE_RATE_HZ;
  const correlate = (basis: (phase: number) => number) =>
    samples.reduce((sum, sample, index) => sum + sample * basis(index * phaseStep), 0);
  return (2 * Math.hypot(correlate(Math.sin), correlate(Math.cos))) / samples.length;
}

test.each([41.2, 82.41, 440, 1318.51])('has a pitch of %d Hz', (hz) => {
  const window = renderReferenceTone(hz, SAMPLE_RATE_HZ).subarray(4096, 4096 + 16_384);
  const [measuredHz] = PitchDetector.forFloat32Array(window.length).findPitch(
    window,
    SAMPLE_RATE_HZ,
  );
  expect(Math.abs(getCentsOffset(measuredHz, hz))).toBeLessThan(0.2);
});

test('gives a low E harmonics in the range of a phone’s speaker', () => {
  const samples = renderReferenceTone(82.41, SAMPLE_RATE_HZ);
  expect(measureAmplitude(samples, 8 * 82.41) / measureAmplitude(samples, 82.41)).toBeGreaterThan(
    0.15,
  );
});

test('starts and ends at zero', () => {
  const samples = renderReferenceTone(82.41, SAMPLE_RATE_HZ);
  expect([samples[0], samples.at(-1)]).toEqual([expect.closeTo(0, 4), expect.closeTo(0, 4)]);
});
