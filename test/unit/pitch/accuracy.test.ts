import { generateNoise } from '@test/support/signals/noise';
import { getReportedHz, getWorstErrorCents, trackSignal } from '@test/support/signals/readings';
import { mixSignals } from '@test/support/signals/signal';
import {
  generateTone,
  spreadOverRange,
  TIMBRES,
  transposeByCents,
} from '@test/support/signals/tones';

describe('steady tones', () => {
  test.each(Object.entries(TIMBRES))(
    '%s is within 0.1 cent from 27 to 4200 Hz',
    (_, partialLevelsDb) => {
      const inaccurateHz = spreadOverRange(30).filter((hz, seed) => {
        const tone = generateTone({ hz, partialLevelsDb, durationSec: 0.55, seed });
        return getWorstErrorCents(trackSignal(tone, { fromSec: 0.4 }), hz) > 0.1;
      });

      expect(inaccurateHz).toEqual([]);
    },
  );

  test.each([16_000, 21_000, 22_050, 24_000, 32_000, 44_100, 48_000])(
    'a sample rate of %d Hz gives the same accuracy',
    (sampleRateHz) => {
      const inaccurateHz = spreadOverRange(6).filter((hz) => {
        const tone = generateTone({ hz, durationSec: 0.7, sampleRateHz });
        return getWorstErrorCents(trackSignal(tone, { fromSec: 0.4, sampleRateHz }), hz) > 0.1;
      });

      expect(inaccurateHz).toEqual([]);
    },
  );

  test('a clean tone has a confidence of nearly 1', () => {
    const [{ reading }] = trackSignal(generateTone({ hz: 110, durationSec: 0.4 }), {
      fromSec: 0.3,
    });

    expect(reading?.confidence).toBeCloseTo(1, 2);
  });

  test.each([2349, 2960, 3520])('loud partials above the band do not alias into %d Hz', (hz) => {
    const tone = generateTone({ hz, partialLevelsDb: [-10, 0, 0, 0, 0], durationSec: 0.5 });

    expect(getWorstErrorCents(trackSignal(tone, { fromSec: 0.3 }), hz)).toBeLessThan(0.1);
  });

  test('a low E with noise 10 dB under it stays within 5 cents', () => {
    const signal = mixSignals(
      generateTone({ hz: 82.41, levelDbfs: -38, durationSec: 3 }),
      generateNoise({ color: 'pink', levelDbfs: -48, durationSec: 3 }),
    );

    expect(getWorstErrorCents(trackSignal(signal, { fromSec: 0.6 }), 82.41)).toBeLessThan(5);
  });
});

describe('moving pitch', () => {
  test.each([41.2, 196, 659.26])('a peg turned at %d Hz is followed within 60 ms', (startHz) => {
    const centsPerSec = 40;
    const getHz = (timeSec: number) => transposeByCents(startHz, centsPerSec * timeSec);

    const readings = trackSignal(generateTone({ hz: getHz, durationSec: 1.2 }), { fromSec: 0.5 });

    expect(getWorstErrorCents(readings, getHz) / centsPerSec).toBeLessThan(0.06);
  });

  test.each([130.8, 440, 1760])(
    'vibrato of 30 cents at 6 Hz around %d Hz is followed',
    (centerHz) => {
      const { PI, sin } = Math;
      const getHz = (timeSec: number) => transposeByCents(centerHz, 30 * sin(2 * PI * 6 * timeSec));
      const lagSec = 0.055;

      const readings = trackSignal(generateTone({ hz: getHz, durationSec: 1.2 }), { fromSec: 0.3 });

      expect(getWorstErrorCents(readings, (timeSec) => getHz(timeSec - lagSec))).toBeLessThan(10);
    },
  );

  test.each([100, -100, 700, 1200, -1200])(
    'a slur of %d cents is followed within 0.25 s',
    (cents) => {
      const secondHz = transposeByCents(196, cents);
      const signal = mixSignals(
        generateTone({ hz: (timeSec) => (timeSec < 0.6 ? 196 : secondHz), durationSec: 1.2 }),
        generateNoise({ color: 'pink', levelDbfs: -50, durationSec: 1.2 }),
      );

      expect(getWorstErrorCents(trackSignal(signal, { fromSec: 0.85 }), secondHz)).toBeLessThan(3);
    },
  );
});

describe('range', () => {
  test.each([20, 4380, 5000, 9000])('a sine at %d Hz gives no reading', (hz) => {
    const signal = mixSignals(
      generateTone({ hz, partialLevelsDb: TIMBRES.sine, durationSec: 0.8 }),
      generateNoise({ color: 'white', levelDbfs: -75, durationSec: 0.8 }),
    );

    expect(getReportedHz(trackSignal(signal))).toEqual([]);
  });
});
