import { createStore } from 'zustand/vanilla';

/** The device conditions that the panel and the browser tests control. */
export interface SimulatorState {
  input: 'microphone' | 'string';
  stringMidi: number;
  detuneCents: number;
  isCallActive: boolean;
  isInBackground: boolean;
  isStorageLow: boolean;
  isScreenReaderEnabled: boolean;
}

export const simulator = createStore<SimulatorState>(() => ({
  input: 'microphone',
  stringMidi: 45,
  detuneCents: -18,
  isCallActive: false,
  isInBackground: false,
  isStorageLow: false,
  isScreenReaderEnabled: false,
}));

export function subscribeToSimulator<Key extends keyof SimulatorState>(
  key: Key,
  listener: (value: SimulatorState[Key]) => void,
) {
  return simulator.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
