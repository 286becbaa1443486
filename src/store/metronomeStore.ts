import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createMetronomeStore(_context: StoreContext, _scheduler: unknown) {
  return createStore(() => ({}));
}
