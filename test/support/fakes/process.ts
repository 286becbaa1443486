interface Fault {
  pattern: RegExp;
  effect: 'error' | 'kill';
}

export type FakeProcess = ReturnType<typeof createFakeProcess>;

/**
 * One launch of the app. Every fake storage or device operation first calls `runOperation` with
 * its name (for SQL, the statement), so a test can fail it or kill the process just before it.
 */
export function createFakeProcess() {
  let faults: Fault[] = [];
  let isKilled = false;

  return {
    isKilled: () => isKilled,
    kill() {
      isKilled = true;
    },
    failNext: (pattern: RegExp) => void faults.push({ pattern, effect: 'error' }),
    killAtNext: (pattern: RegExp) => void faults.push({ pattern, effect: 'kill' }),
    clearFaults() {
      faults = [];
    },

    async runOperation<Result>(name: string, operation: () => Result): Promise<Result> {
      const fault = faults.find(({ pattern }) => pattern.test(name));
      faults = faults.filter((candidate) => candidate !== fault);
      if (fault?.effect === 'kill') isKilled = true;
      // A killed process never continues, so its pending operations never settle.
      if (isKilled) return new Promise(() => {});
      if (fault) throw new Error(`Injected failure in operation "${name}".`);
      return operation();
    },
  };
}
