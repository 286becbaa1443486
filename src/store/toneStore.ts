import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createToneStore(_context: StoreContext) {
  return createStore(() => ({}));
}
