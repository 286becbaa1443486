/** Shows toasts. Every message is written for the user. */
export interface Notifier {
  showInfo(message: string): void;
  showWarning(message: string): void;
  showError(message: string): void;
}

/** Runs `operation`. If it rejects, shows `failureMessage` and resolves with false. */
export type TryOperation = (
  failureMessage: string,
  operation: () => Promise<unknown>,
) => Promise<boolean>;

export function createTryOperation(
  notifier: Notifier,
  logError: (error: unknown) => void,
): TryOperation {
  return async (failureMessage, operation) => {
    try {
      await operation();
      return true;
    } catch (error) {
      logError(error);
      notifier.showError(failureMessage);
      return false;
    }
  };
}
