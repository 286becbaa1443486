import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createTimerStore(_context: StoreContext, _history: unknown) {
  return createStore(() => ({}));
}
