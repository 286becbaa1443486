import { setTimeout as waitRealTime } from 'node:timers/promises';
import { OfflineAudioContext } from 'node-web-audio-api';
import { TICK_INTERVAL_MS } from '@/constants/audio';
import { createListenerSet } from './fakes/listenerSet';
import type { AudioSignal } from './soundAnalysis';

export interface OfflineAudioOptions {
  durationSec: number;
  sampleRateHz?: number;
  tickIntervalSec?: number;
  /** No tick is delivered while this returns true, as when the JavaScript thread is blocked. */
  isStalled?: (timeSec: number) => boolean;
}

const QUANTUM_SAMPLE_COUNT = 128;
// The library registers suspensions on another thread, and does not report when it has done so.
const SUSPENSION_SETUP_MS = 100;

/** A real Web Audio engine that renders faster than real time, pausing for ticks and actions. */
export function createOfflineAudio({
  durationSec,
  sampleRateHz = 48_000,
  tickIntervalSec = TICK_INTERVAL_MS / 1000,
  isStalled,
}: OfflineAudioOptions) {
  const context = new OfflineAudioContext(1, Math.round(durationSec * sampleRateHz), sampleRateHz);
  const ticks = createListenerSet();
  const actionsByQuantum = new Map<number, (() => void)[]>();
  const quantumSec = QUANTUM_SAMPLE_COUNT / sampleRateHz;

  function scheduleAction(timeSec: number, action: () => void): void {
    const quantumIndex = Math.round(timeSec / quantumSec);
    actionsByQuantum.set(quantumIndex, [...(actionsByQuantum.get(quantumIndex) ?? []), action]);
  }

  async function runActions(quantumIndex: number, actions: (() => void)[]): Promise<void> {
    // `suspend` rounds up to a whole quantum.
    await context.suspend((quantumIndex - 0.5) * quantumSec);
    try {
      actions.forEach((action) => action());
    } finally {
      await context.resume();
    }
  }

  async function renderSignal(): Promise<AudioSignal> {
    for (
      let timeSec = tickIntervalSec;
      timeSec < durationSec - quantumSec;
      timeSec += tickIntervalSec
    ) {
      if (!isStalled?.(timeSec)) scheduleAction(timeSec, ticks.emit);
    }
    const pendingActions = [...actionsByQuantum].map((entry) => runActions(...entry));
    await waitRealTime(SUSPENSION_SETUP_MS);
    const [buffer] = await Promise.all([context.startRendering(), ...pendingActions]);
    // The channel's memory is native, and is freed with the buffer.
    return { samples: buffer.getChannelData(0).slice(), sampleRateHz };
  }

  return {
    context,
    ticker: ticks,
    scheduleAction,
    renderSignal,
  };
}
