import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createRecorderStore(_context: StoreContext, _clipLibrary: unknown) {
  return createStore(() => ({}));
}
