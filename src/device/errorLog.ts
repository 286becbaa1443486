/** Writes to the system log: logcat on Android, the unified log on iOS. */
export function logError(error: unknown): void {
  console.error(error);
}

/** react-native-audio-api discards whatever its callbacks throw, so each one is wrapped in this. */
export function withErrorLogging<Args extends unknown[]>(callback: (...args: Args) => void) {
  return (...args: Args): void => {
    try {
      callback(...args);
    } catch (error) {
      logError(error);
    }
  };
}
