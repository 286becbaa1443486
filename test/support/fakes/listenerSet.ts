export function createListenerSet<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args: Args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
