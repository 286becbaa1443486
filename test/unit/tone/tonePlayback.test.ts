import { playTone, type Tone } from '@/audio/tonePlayback';
import { OUTPUT_DRAIN_MS } from '@/constants/audio';
import { WAVEFORMS } from '@/constants/tone';
import { getCentsOffset } from '@/lib/notes';
import { listIntegers } from '@/lib/numbers';
import { MAX_TONE_GAIN } from '@/lib/volume';
import { createOfflineAudio } from '@test/support/offlineAudio';
import {
  type AudioSignal,
  findSounds,
  getPeak,
  measureFrequencyHz,
} from '@test/support/soundAnalysis';

const LOW_TONE: Tone = { hz: 107, waveform: 'sine', volume: 1 };
/** 1.5 times the largest difference between two samples of `LOW_TONE` at 48 kHz. */
const MAX_SMOOTH_STEP = (1.5 * MAX_TONE_GAIN * 2 * Math.PI * LOW_TONE.hz) / 48_000;

function startTone(tone: Tone, durationSec = 1, sampleRateHz = 48_000) {
  const audio = createOfflineAudio({ durationSec, sampleRateHz });
  return { ...audio, playback: playTone(audio.context, audio.ticker, tone) };
}

function trimStart({ samples, sampleRateHz }: AudioSignal, startSec: number): AudioSignal {
  return { samples: samples.subarray(startSec * sampleRateHz), sampleRateHz };
}

function getLargestStep({ samples }: AudioSignal): number {
  return getPeak(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

describe.each(WAVEFORMS)('%s', (waveform) => {
  test.each([
    [16.3516, 48_000],
    [256.8687, 44_100],
    [440, 48_000],
    [7902.133, 44_100],
  ])('is within 0.01 cent of %f Hz at a sample rate of %i Hz', async (hz, sampleRateHz) => {
    const signal = await startTone({ hz, waveform, volume: 1 }, 4, sampleRateHz).renderSignal();
    const measuredHz = measureFrequencyHz(trimStart(signal, 0.2));
    expect(Math.abs(getCentsOffset(measuredHz, hz))).toBeLessThan(0.01);
  });
});

test('fades in', async () => {
  const [sound] = findSounds(await startTone({ ...LOW_TONE, hz: 2000 }).renderSignal());
  expect(getPeak(sound.samples.subarray(0, 48))).toBeLessThan(0.1 * sound.peak);
});

test.each<Partial<Tone>>([{ hz: 131 }, { volume: 0.1 }, { waveform: 'triangle' }])(
  'does not pop on the change %j',
  async (changes) => {
    const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
    scheduleAction(0.41, () => playback.update({ ...LOW_TONE, ...changes }));
    expect(getLargestStep(await renderSignal())).toBeLessThan(MAX_SMOOTH_STEP);
  },
);

test('does not pop while the volume is dragged', async () => {
  const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
  for (const index of listIntegers({ min: 1, max: 90 })) {
    scheduleAction(index / 120, () => playback.update({ ...LOW_TONE, volume: (index % 11) / 10 }));
  }
  expect(getLargestStep(await renderSignal())).toBeLessThan(MAX_SMOOTH_STEP);
});

test.each([0.01, 0.04, 0.41])('does not pop when stopped after %f s', async (stopSec) => {
  const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
  scheduleAction(stopSec, playback.fadeOut);
  expect(getLargestStep(await renderSignal())).toBeLessThan(MAX_SMOOTH_STEP);
});

test('reaches a new frequency', async () => {
  const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
  scheduleAction(0.21, () => playback.update({ ...LOW_TONE, hz: 432 }));
  expect(measureFrequencyHz(trimStart(await renderSignal(), 0.32))).toBeCloseTo(432, 2);
});

test('reaches a new waveform', async () => {
  const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
  scheduleAction(0.21, () => playback.update({ ...LOW_TONE, waveform: 'triangle' }));
  const triangleStep = (4 * MAX_TONE_GAIN * LOW_TONE.hz) / 48_000;
  expect(getLargestStep(trimStart(await renderSignal(), 0.32))).toBeCloseTo(triangleStep, 3);
});

test('is silent within the drain time when stopped during a ramp', async () => {
  const { playback, scheduleAction, renderSignal } = startTone(LOW_TONE);
  scheduleAction(0.38, () => playback.update({ ...LOW_TONE, waveform: 'triangle' }));
  scheduleAction(0.404, playback.fadeOut);
  const remainder = trimStart(await renderSignal(), 0.404 + OUTPUT_DRAIN_MS / 1000);
  expect(getPeak(remainder.samples)).toBe(0);
});
