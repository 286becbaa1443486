import { createClickScheduler } from '@/audio/clickScheduler';
import type { MetronomeConfig } from '@/lib/metronome/config';
import { listIntegers } from '@/lib/numbers';
import { createMetronomeConfig } from '@test/support/metronomeConfig';
import { createOfflineAudio, type OfflineAudioOptions } from '@test/support/offlineAudio';
import { findSounds, type Sound } from '@test/support/soundAnalysis';

function startScheduler(overrides: Partial<MetronomeConfig>, options: OfflineAudioOptions) {
  const audio = createOfflineAudio(options);
  const scheduler = createClickScheduler(audio.context, audio.ticker);
  const config = createMetronomeConfig(overrides);
  scheduler.start(config, () => {});

  return {
    ticker: audio.ticker,
    scheduleUpdate: (timeSec: number, changes: Partial<MetronomeConfig>) =>
      audio.scheduleAction(timeSec, () => scheduler.update({ ...config, ...changes })),
    scheduleStop: (timeSec: number) => audio.scheduleAction(timeSec, scheduler.stop),
    renderClicks: async () => findSounds(await audio.renderSignal()),
  };
}

/** Whole milliseconds after the first click. */
function listTimesMs(clicks: Sound[]): number[] {
  return clicks.map(({ startSec }) => Math.round((startSec - clicks[0].startSec) * 1000));
}

function listIntervalsInSamples(clicks: Sound[]): number[] {
  return clicks.slice(1).map(({ startIndex }, index) => startIndex - clicks[index].startIndex);
}

function listRelativePeaks(clicks: Sound[]): number[] {
  return clicks.map(({ peak }) => Number((peak / clicks[0].peak).toFixed(2)));
}

describe('timing', () => {
  test.each([44_100, 48_000])(
    'plays click 1,201 at 120 BPM 600 s after the first, within one sample at %i Hz',
    async (sampleRateHz) => {
      const options = { durationSec: 600.3, sampleRateHz, tickIntervalSec: 1 };
      const clicks = await startScheduler({ bpm: 120 }, options).renderClicks();
      expect(clicks).toHaveLength(1201);
      const sampleCount = clicks[1200].startIndex - clicks[0].startIndex;
      expect(Math.abs(sampleCount - 600 * sampleRateHz)).toBeLessThanOrEqual(1);
    },
  );

  test('does not drift when a beat is not a whole number of samples', async () => {
    const options = { durationSec: 60.3, sampleRateHz: 44_100 };
    const clicks = await startScheduler({ bpm: 97, beatsPerBar: 1 }, options).renderClicks();
    const sampleCount = clicks[97].startIndex - clicks[0].startIndex;
    expect(Math.abs(sampleCount - 60 * 44_100)).toBeLessThanOrEqual(1);
  });

  test('loses no click at 300 BPM in sixteenths through stalls of 1 s', async () => {
    const options = { durationSec: 12, isStalled: (timeSec: number) => timeSec % 1.2 > 0.2 };
    const clicks = await startScheduler({ bpm: 300, subdivision: 4 }, options).renderClicks();
    expect(listIntervalsInSamples(clicks)).toEqual(Array(239).fill(2400));
  });

  test('skips overdue clicks after a stall longer than the look-ahead', async () => {
    const options = { durationSec: 5.2, isStalled: (timeSec: number) => timeSec < 4.2 };
    const clicks = await startScheduler({ bpm: 60, subdivision: 2 }, options).renderClicks();
    expect(listTimesMs(clicks)).toEqual([0, 500, 1000, 1500, 4500, 5000]);
  });

  test('keeps its position in the bar through a stall longer than the look-ahead', async () => {
    const options = { durationSec: 5.2, isStalled: (timeSec: number) => timeSec < 3.5 };
    const clicks = await startScheduler({ bpm: 60 }, options).renderClicks();
    expect(listRelativePeaks(clicks)).toEqual([1, 0.7, 1, 0.7]);
  });

  test('plays the first click whole when the audio clock starts late', async () => {
    const run = startScheduler({ bpm: 120, beatsPerBar: 1 }, { durationSec: 1 });
    setInterval(run.ticker.emit, 50);
    jest.advanceTimersByTime(700);
    const [firstClick, secondClick] = await run.renderClicks();
    expect(firstClick.samples).toHaveLength(secondClick.samples.length);
    expect(firstClick.peak).toBeCloseTo(secondClick.peak, 4);
  });
});

describe('levels', () => {
  test('plays accents, plain beats and subdivisions at descending levels', async () => {
    const run = startScheduler({ bpm: 60, beatsPerBar: 2, subdivision: 2 }, { durationSec: 2.4 });
    expect(listRelativePeaks(await run.renderClicks())).toEqual([1, 0.35, 0.7, 0.35, 1]);
  });

  test('omits a silent beat with its subdivisions', async () => {
    const run = startScheduler(
      { bpm: 60, subdivision: 2, beatPattern: ['accented', 'silent'] },
      { durationSec: 3 },
    );
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 500, 2000, 2500]);
  });
});

describe('changes while running', () => {
  test('applies a tempo from the next beat', async () => {
    const run = startScheduler({ bpm: 60, subdivision: 2 }, { durationSec: 2 });
    run.scheduleUpdate(0.2, { bpm: 120 });
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 500, 1000, 1250, 1500, 1750]);
  });

  test('applies a tempo from a next beat that lies beyond the look-ahead', async () => {
    const run = startScheduler({ bpm: 20 }, { durationSec: 4 });
    run.scheduleUpdate(0.2, { bpm: 120 });
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 3000, 3500]);
  });

  test('plays a beat once when a change arrives just before it', async () => {
    const run = startScheduler({ bpm: 60 }, { durationSec: 2 });
    run.scheduleUpdate(1.025, { bpm: 61 });
    expect(listRelativePeaks(await run.renderClicks())).toEqual([1, 0.7]);
  });

  test('applies the last of several changes within one tick', async () => {
    const run = startScheduler({ bpm: 60 }, { durationSec: 2 });
    [80, 100, 120].forEach((bpm) => run.scheduleUpdate(0.21, { bpm }));
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 1000, 1500]);
  });

  test('gives each beat the length of the current tempo during a slider drag', async () => {
    const getSliderBpm = (timeSec: number) => Math.round(170 + 110 * Math.sin(timeSec));
    const run = startScheduler({ bpm: getSliderBpm(0), beatsPerBar: 1 }, { durationSec: 10.5 });
    for (const frameIndex of listIntegers({ min: 1, max: 600 })) {
      run.scheduleUpdate(frameIndex / 60, { bpm: getSliderBpm(frameIndex / 60) });
    }
    run.scheduleStop(10.1);
    const clicks = await run.renderClicks();

    const errorsBpm = listIntervalsInSamples(clicks).map((sampleCount, index) =>
      Math.abs((60 * 48_000) / sampleCount - getSliderBpm(clicks[index].startSec)),
    );
    // The slider moves by at most 11 BPM in 100 ms.
    expect(Math.max(...errorsBpm)).toBeLessThanOrEqual(11);
    expect(clicks.length).toBeGreaterThan(28);
    // Two clicks at one time would double the peak.
    expect(new Set(listRelativePeaks(clicks))).toEqual(new Set([1]));
  });

  test('starts a new bar when the bar shrinks below the next beat', async () => {
    const run = startScheduler({ bpm: 60, beatsPerBar: 7 }, { durationSec: 5.5 });
    run.scheduleUpdate(2.5, { beatsPerBar: 2 });
    expect(listRelativePeaks(await run.renderClicks())).toEqual([1, 0.7, 0.7, 1, 0.7, 1]);
  });

  test('applies a volume from the next click', async () => {
    const run = startScheduler({ bpm: 60, subdivision: 4 }, { durationSec: 2 });
    run.scheduleUpdate(0.4, { volume: 0 });
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 250]);
  });

  test('plays no queued click after stop', async () => {
    const run = startScheduler({ bpm: 120 }, { durationSec: 4 });
    run.scheduleStop(1.02);
    expect(listTimesMs(await run.renderClicks())).toEqual([0, 500]);
  });

  test('ignores a change after stop', async () => {
    const run = startScheduler({ bpm: 120 }, { durationSec: 4 });
    run.scheduleStop(0.2);
    run.scheduleUpdate(0.3, { bpm: 200 });
    expect(await run.renderClicks()).toHaveLength(1);
  });
});
