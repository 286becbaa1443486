import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createHistoryStore(_context: StoreContext) {
  return createStore(() => ({}));
}
