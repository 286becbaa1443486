import fc from 'fast-check';

import { createPitchTracker } from '@/lib/pitch/tracker';
import { getReportedHz, getWorstErrorCents, trackSignal } from '@test/support/signals/readings';
import { concatenateSignals, FRAME_LENGTH, splitIntoFrames } from '@test/support/signals/signal';
import { generateTone } from '@test/support/signals/tones';

const TONE_HZ = 196;
const tone = generateTone({ hz: TONE_HZ, durationSec: 0.8 });

describe('distorted input', () => {
  test('a clipped tone is read', () => {
    const clipped = tone.map((sample) => Math.max(-1, Math.min(1, 100 * sample)));

    expect(getWorstErrorCents(trackSignal(clipped, { fromSec: 0.2 }), TONE_HZ)).toBeLessThan(0.1);
  });

  test('a tone on a DC offset is read', () => {
    const shifted = tone.map((sample) => sample + 0.5);

    expect(getWorstErrorCents(trackSignal(shifted, { fromSec: 0.3 }), TONE_HZ)).toBeLessThan(0.1);
  });

  test('a DC offset alone gives no reading', () => {
    expect(getReportedHz(trackSignal(new Float32Array(tone.length).fill(0.5)))).toEqual([]);
  });

  test.each([NaN, Infinity, -Infinity, 3e38, 1, 0])(
    'the tracker recovers from a frame of %d',
    (value) => {
      const signal = concatenateSignals(tone, new Float32Array(FRAME_LENGTH).fill(value), tone);

      expect(getWorstErrorCents(trackSignal(signal, { fromSec: 1.3 }), TONE_HZ)).toBeLessThan(0.1);
    },
  );
});

describe('frame lengths', () => {
  test.each([1, 127, 1024, 4096, 30_000])('frames of %d samples are read', (frameLength) => {
    const readings = trackSignal(tone, { frameLength, fromSec: 0.6 });

    expect(getWorstErrorCents(readings, TONE_HZ)).toBeLessThan(0.1);
  });

  test('an empty frame repeats the last reading', () => {
    const tracker = createPitchTracker(44_100);
    tracker.push(tone);

    expect(tracker.push(new Float32Array(0))?.hz).toBeCloseTo(TONE_HZ);
  });

  test('a frame is not modified', () => {
    const [frame] = splitIntoFrames(tone);
    const copy = frame.slice();

    createPitchTracker(44_100).push(copy);

    expect(copy).toEqual(frame);
  });
});

describe('arbitrary frames', () => {
  const sampleArbitrary = fc.oneof(fc.float(), fc.float({ min: -1, max: 1 }));
  const frameArbitrary = fc
    .tuple(fc.array(sampleArbitrary, { minLength: 1, maxLength: 200, size: 'max' }), fc.nat(6000))
    .map(([pattern, length]) =>
      new Float32Array(length).map((_, index) => pattern[index % pattern.length]),
    );
  const framesArbitrary = fc.array(frameArbitrary, { maxLength: 8 });
  const parameters = { seed: 1, numRuns: 40 };

  test('give only readings within the documented ranges', () => {
    const property = fc.property(framesArbitrary, (frames) => {
      const tracker = createPitchTracker(44_100);

      const readings = frames.flatMap((frame) => tracker.push(frame) ?? []);

      return readings.every(
        ({ hz, confidence }) => hz >= 26 && hz <= 4300 && confidence >= 0.8 && confidence <= 1,
      );
    });

    fc.assert(property, parameters);
  });

  test('never keep the tracker from reading the next tone', () => {
    const property = fc.property(framesArbitrary, (frames) => {
      const tracker = createPitchTracker(44_100);
      for (const frame of frames) tracker.push(frame);

      expect(tracker.push(tone)?.hz).toBeCloseTo(TONE_HZ, 1);
    });

    fc.assert(property, parameters);
  });
});
