import { type ClickLevel, renderClick } from '@/audio/clickSounds';
import { FRAME_SAMPLE_COUNT, TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import { CLICK_SOUNDS } from '@/constants/metronome';
import type { ClickSound } from '@/lib/metronome/config';
import { createPitchTracker } from '@/lib/pitch/tracker';
import { MAX_CLICK_GAIN, MAX_TONE_GAIN } from '@/lib/volume';
import { getPeak, measureFrequencyHz } from '@test/support/soundAnalysis';

const sampleRateHz = TUNER_SAMPLE_RATE_HZ;

function renderBars(sound: ClickSound, bpm: number, subdivision: number): Float32Array {
  const clickCount = 8 * subdivision;
  const intervalSampleCount = Math.round((60 * sampleRateHz) / (bpm * subdivision));
  const samples = new Float32Array((clickCount + 1) * intervalSampleCount);
  for (let index = 0; index < clickCount; index++) {
    let level: ClickLevel = index % subdivision === 0 ? 'plain' : 'subdivision';
    if (index % (4 * subdivision) === 0) level = 'accented';
    samples.set(renderClick(sound, level, sampleRateHz), (index + 1) * intervalSampleCount);
  }
  return samples;
}

function countPitchReadings(samples: Float32Array): number {
  const tracker = createPitchTracker(sampleRateHz);
  let readingCount = 0;
  for (let end = FRAME_SAMPLE_COUNT; end <= samples.length; end += FRAME_SAMPLE_COUNT) {
    if (tracker.push(samples.subarray(end - FRAME_SAMPLE_COUNT, end))) readingCount++;
  }
  return readingCount;
}

describe.each(CLICK_SOUNDS)('%s', (sound) => {
  const accent = renderClick(sound, 'accented', sampleRateHz);
  const plainBeat = renderClick(sound, 'plain', sampleRateHz);

  test('is at least 3 dB louder on the accent', () => {
    expect(20 * Math.log10(getPeak(accent) / getPeak(plainBeat))).toBeGreaterThanOrEqual(3);
  });

  test('is higher on the accent', () => {
    const accentHz = measureFrequencyHz({ samples: accent, sampleRateHz });
    const plainHz = measureFrequencyHz({ samples: plainBeat, sampleRateHz });
    expect(accentHz / plainHz).toBeGreaterThan(1.25);
  });

  test('does not clip together with a tone at full volume', () => {
    expect(getPeak(accent) * MAX_CLICK_GAIN + MAX_TONE_GAIN).toBeLessThanOrEqual(1);
  });

  test('starts and ends at zero', () => {
    expect([accent[0], accent.at(-1)]).toEqual([0, expect.closeTo(0, 2)]);
  });

  // At 20 clicks a second, the maximum, the tracker can read wood and beep as a sustained note.
  test.each([
    [60, 1],
    [120, 2],
    [120, 4],
    [200, 3],
    [200, 4],
    [300, 1],
    [300, 3],
  ])('gives the tuner no reading at %i BPM with subdivision %i', (bpm, subdivision) => {
    expect(countPitchReadings(renderBars(sound, bpm, subdivision))).toBe(0);
  });
});
