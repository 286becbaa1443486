import { createDecimator } from '@/lib/pitch/decimator';
import { BANDWIDTH_HZ } from '@/lib/pitch/range';
import { measureLevelDbfs, splitIntoFrames } from '@test/support/signals/signal';
import { generateTone, TIMBRES } from '@test/support/signals/tones';

const HISTORY_SEC = 0.1;

function decimate(input: Float32Array, sampleRateHz: number, blockLength = 500) {
  const decimator = createDecimator(sampleRateHz, blockLength, HISTORY_SEC);
  for (const block of splitIntoFrames(input, blockLength)) decimator.pushBlock(block);
  return decimator.signal;
}

function measureGainDb(hz: number, sampleRateHz: number): number {
  const sine = generateTone({
    hz,
    sampleRateHz,
    partialLevelsDb: TIMBRES.sine,
    levelDbfs: 0,
    durationSec: 0.3,
  });
  return measureLevelDbfs(decimate(sine, sampleRateHz).samples);
}

describe.each([22_050, 32_000, 44_100, 48_000])('at %d Hz', (sampleRateHz) => {
  test.each([30, 1000, 4200])('%d Hz passes within 1 dB', (hz) => {
    expect(Math.abs(measureGainDb(hz, sampleRateHz))).toBeLessThan(1);
  });

  test('the lowest frequency that aliases into the band is attenuated by 50 dB', () => {
    const { rateHz } = createDecimator(sampleRateHz, 1, HISTORY_SEC).signal;

    expect(measureGainDb(rateHz - BANDWIDTH_HZ, sampleRateHz)).toBeLessThan(-50);
  });
});

test('the output does not depend on how the input is cut into blocks', () => {
  const input = generateTone({ hz: 440, durationSec: 0.1 });

  expect(decimate(input, 44_100, 3).samples).toEqual(decimate(input, 44_100, 441).samples);
});
