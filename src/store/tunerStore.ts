import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createTunerStore(_context: StoreContext, _presets: unknown) {
  return createStore(() => ({}));
}
