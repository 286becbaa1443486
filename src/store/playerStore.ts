import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createPlayerStore(_context: StoreContext, _clipLibrary: unknown) {
  return createStore(() => ({}));
}
