import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';
import type { Stores } from '@/store';

export const StoresContext = createContext<Stores | null>(null);

/** The stores themselves, for reading or subscribing without a render. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider.');
  return stores;
}

/** Selects from one store. The component renders again only when the selected value changes. */
export function useStoreValue<Name extends keyof Stores, Value>(
  storeName: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[storeName], selectValue);
}
