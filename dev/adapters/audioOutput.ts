import { OUTPUT_DRAIN_MS, TICK_INTERVAL_MS } from '@/constants/audio';
import type { AudioOutput } from '@/services/audioOutput';
import type { AudioSession } from '@/services/audioSession';
import type { Ticker } from '@/services/ticker';
import { simulator, subscribeToSimulator } from '../simulator';

export function createBrowserAudioOutput(): AudioOutput {
  const context = new AudioContext();

  return {
    context,

    async resume() {
      // Before the first gesture `resume` stays pending, which would block the audio coordinator.
      if (navigator.userActivation.hasBeenActive) await context.resume();
      else
        window.addEventListener('click', () => void context.resume(), {
          once: true,
          capture: true,
        });
    },

    async suspend() {
      if (context.state !== 'running') return;
      await new Promise((resolve) => setTimeout(resolve, OUTPUT_DRAIN_MS));
      await context.suspend();
    },
  };
}

export const intervalTicker: Ticker = {
  subscribe(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};

export const simulatedAudioSession: AudioSession = {
  restartsOnProfileChange: false,
  async activate() {
    if (simulator.getState().isCallActive) throw new Error('A simulated call holds the session.');
  },
  async deactivate() {},
  setFocus() {},
  subscribeToInterruptions: (listener) =>
    subscribeToSimulator('isCallActive', (isActive) => listener(isActive ? 'began' : 'ended')),
};
