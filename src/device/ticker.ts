import type { AudioBufferSourceNode, AudioContext } from 'react-native-audio-api';
import { TICK_INTERVAL_MS } from '@/constants/audio';
import type { Ticker } from '@/services/ticker';
import { withErrorLogging } from './errorLog';

export interface OutputTicker extends Ticker {
  /** Receives the context after it resumes, and `null` after it is suspended. */
  setRunningContext(context: AudioContext | null): void;
}

function startSilentLoop(context: AudioContext, onLoopEnded: () => void): AudioBufferSourceNode {
  const sampleCount = Math.round((context.sampleRate * TICK_INTERVAL_MS) / 1000);
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(1, sampleCount, context.sampleRate);
  source.loop = true;
  source.onLoopEnded = onLoopEnded;
  source.connect(context.destination);
  source.start();
  return source;
}

/** Ticks from the audio thread, which keeps running when Android stops JavaScript timers. */
export function createTicker(): OutputTicker {
  const listeners = new Set<() => void>();
  let runningContext: AudioContext | null = null;
  // The reference also prevents garbage collection, which would remove the node's callback.
  let silentLoop: AudioBufferSourceNode | null = null;

  function emitTick(): void {
    for (const listener of [...listeners]) {
      if (listeners.has(listener)) listener();
    }
  }

  function startLoopIfRequired(): void {
    if (runningContext && listeners.size > 0) {
      silentLoop ??= startSilentLoop(runningContext, emitTick);
    }
  }

  function stopLoop(): void {
    if (!silentLoop) return;
    silentLoop.onLoopEnded = null;
    silentLoop.stop();
    silentLoop = null;
  }

  return {
    setRunningContext(context) {
      stopLoop();
      runningContext = context;
      startLoopIfRequired();
    },

    subscribe(listener) {
      const guardedListener = withErrorLogging(listener);
      listeners.add(guardedListener);
      startLoopIfRequired();
      return () => {
        listeners.delete(guardedListener);
        if (listeners.size === 0) stopLoop();
      };
    },
  };
}
