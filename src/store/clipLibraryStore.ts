import { createStore } from 'zustand/vanilla';
import type { StoreContext } from './context';

export async function createClipLibraryStore(_context: StoreContext) {
  return createStore(() => ({}));
}
