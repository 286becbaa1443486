import { OUTPUT_DRAIN_MS, TICK_INTERVAL_MS } from '@/constants/audio';
import type { OutputBuffer, OutputContext, OutputParam } from '@/services/audioOutput';
import type { Ticker } from '@/services/ticker';
import type { FakeProcess } from './process';

interface ScheduledSource {
  startTimeSec: number;
  endTimeSec: number;
}

const createNode = () => ({ connect() {}, disconnect() {} });
const createParam = (): OutputParam => ({
  value: 0,
  setValueAtTime() {},
  linearRampToValueAtTime() {},
});

/** An output that records when each source plays. Its clock follows `performance.now()`. */
export function createFakeAudioOutput(process: FakeProcess) {
  let sources: ScheduledSource[] = [];
  let renderedMs = 0;
  let resumedAtMs: number | null = null;

  const getRenderedMs = () =>
    renderedMs + (resumedAtMs === null ? 0 : performance.now() - resumedAtMs);

  function createSource() {
    const schedule = { startTimeSec: 0, endTimeSec: 0 };
    const source = {
      ...createNode(),
      buffer: null as OutputBuffer | null,
      start(timeSec = 0) {
        schedule.startTimeSec = Math.max(timeSec, context.currentTime);
        schedule.endTimeSec = schedule.startTimeSec + (source.buffer?.duration ?? Infinity);
        sources.push(schedule);
      },
      stop(timeSec = 0) {
        schedule.endTimeSec = Math.min(schedule.endTimeSec, Math.max(timeSec, context.currentTime));
      },
    };
    return source;
  }

  const context: OutputContext = {
    get currentTime() {
      return getRenderedMs() / 1000;
    },
    // A low rate keeps the rendering of sounds fast in tests that never read the samples.
    sampleRate: 8000,
    destination: createNode(),
    createGain: () => ({ ...createNode(), gain: createParam() }),
    createOscillator: () =>
      Object.assign(createSource(), { type: 'sine', frequency: createParam() }),
    createBufferSource: createSource,
    createBuffer: (_channelCount, sampleCount, sampleRateHz) => ({
      duration: sampleCount / sampleRateHz,
      copyToChannel() {},
    }),
  };

  const isRunning = () => resumedAtMs !== null;

  const ticker: Ticker = {
    subscribe(listener) {
      const intervalId = setInterval(() => isRunning() && listener(), TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };

  return {
    context,
    ticker,
    isRunning,
    resume: () =>
      process.runOperation('audioOutput.resume', () => {
        resumedAtMs ??= performance.now();
      }),
    suspend: () =>
      process.runOperation('audioOutput.suspend', () => {
        renderedMs = getRenderedMs() + (isRunning() ? OUTPUT_DRAIN_MS : 0);
        resumedAtMs = null;
      }),
    /** True while the output runs and a source is playing or is scheduled to play. */
    hasPendingSound() {
      sources = sources.filter(
        ({ startTimeSec, endTimeSec }) => endTimeSec > Math.max(startTimeSec, context.currentTime),
      );
      return isRunning() && sources.length > 0;
    },
  };
}
