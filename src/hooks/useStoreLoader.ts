import { useEffect, useState } from 'react';
import type { Services } from '@/services';
import { createStores, type Stores } from '@/store';
import type { Notifier } from '@/store/notifier';

// Android mounts the root again when it recreates the activity, while a timer may still be
// running. The new tree must attach to the same stores.
const storesByServices = new WeakMap<Services, Promise<Stores>>();

function loadStoresOnce(services: Services, notifier: Notifier): Promise<Stores> {
  const stores = storesByServices.get(services) ?? createStores(services, notifier);
  storesByServices.set(services, stores);
  return stores;
}

export function useStoreLoader(services: Services, notifier: Notifier) {
  const [stores, setStores] = useState<Stores | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    loadStoresOnce(services, notifier).then(setStores, (error: unknown) => {
      services.logError(error);
      storesByServices.delete(services);
      setHasFailed(true);
    });
  }, [services, notifier, attemptCount]);

  return { stores, hasFailed, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
