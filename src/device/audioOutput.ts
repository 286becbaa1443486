import { Platform } from 'react-native';
import { AudioContext } from 'react-native-audio-api';
import { OUTPUT_DRAIN_MS, TICK_INTERVAL_MS } from '@/constants/audio';
import type { AudioOutput } from '@/services/audioOutput';
import type { Ticker } from '@/services/ticker';
import { logError } from './errorLog';
import type { OutputTicker } from './ticker';

// The default is the rate of the current route, which on iOS can be 16 kHz during a call.
const OUTPUT_SAMPLE_RATE_HZ = 48_000;
const DRAIN_TIMEOUT_MS = OUTPUT_DRAIN_MS + 2 * TICK_INTERVAL_MS;

/**
 * Resolves after `OUTPUT_DRAIN_MS` of rendering. It uses both clocks, because Android stops timers
 * in the background and iOS stops rendering during an interruption.
 */
function drainOutput(context: AudioContext, ticker: Ticker): Promise<void> {
  const endTimeSec = context.currentTime + OUTPUT_DRAIN_MS / 1000;
  return new Promise((resolve) => {
    const timeoutId = setTimeout(finishDrain, DRAIN_TIMEOUT_MS);
    const unsubscribe = ticker.subscribe(() => {
      if (context.currentTime >= endTimeSec) finishDrain();
    });

    function finishDrain(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}

export function createAudioOutput(ticker: OutputTicker): AudioOutput {
  // Created on first use, because a context starts a worklet runtime that the tuner does not need.
  let nativeContext: AudioContext | null = null;
  const getContext = () =>
    (nativeContext ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE_HZ }));

  async function resumeContext(): Promise<void> {
    try {
      await getContext().resume();
    } catch (error) {
      if (Platform.OS !== 'android') throw error;
      // An Android context never reopens a stream that failed to start, so it is replaced.
      logError(error);
      await getContext().close();
      nativeContext = null;
      await getContext().resume();
    }
  }

  return {
    context: {
      sampleRate: OUTPUT_SAMPLE_RATE_HZ,
      get currentTime() {
        return getContext().currentTime;
      },
      get destination() {
        return getContext().destination;
      },
      createGain: () => getContext().createGain(),
      createOscillator: () => getContext().createOscillator(),
      createBufferSource: () => getContext().createBufferSource(),
      createBuffer: (...args) => getContext().createBuffer(...args),
    },

    async resume() {
      await resumeContext();
      ticker.setRunningContext(getContext());
    },

    async suspend() {
      if (nativeContext?.state === 'running') await drainOutput(nativeContext, ticker);
      await nativeContext?.suspend();
      ticker.setRunningContext(null);
    },
  };
}
