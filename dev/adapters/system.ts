import type { AppLifecycle, Haptics, ScreenReader, SystemUi } from '@/services/system';
import { simulator, subscribeToSimulator } from '../simulator';
import { queryMicrophonePermission } from './microphonePermission';

export function createBrowserAppLifecycle(): AppLifecycle {
  document.addEventListener('visibilitychange', () =>
    simulator.setState({ isInBackground: document.hidden }),
  );

  // On a phone the permission changes only in the system settings, with the app in the background.
  function simulateReturnToApp() {
    simulator.setState({ isInBackground: true });
    setTimeout(() => simulator.setState({ isInBackground: document.hidden }));
  }
  subscribeToSimulator('input', simulateReturnToApp);
  void queryMicrophonePermission().then((status) => (status.onchange = simulateReturnToApp));

  return {
    isInForeground: () => !simulator.getState().isInBackground,
    subscribe: (listener) =>
      subscribeToSimulator('isInBackground', (isInBackground) => listener(!isInBackground)),
  };
}

export const browserHaptics: Haptics = {
  hasMotor: 'vibrate' in navigator,
  vibrateBeat: () => navigator.vibrate?.(30),
  vibrateAlert: () => navigator.vibrate?.(400),
};

/** A page cannot detect a screen reader, so the panel enables it and the console shows its speech. */
export const consoleScreenReader: ScreenReader = {
  isEnabled: () => simulator.getState().isScreenReaderEnabled,
  announce(message) {
    if (simulator.getState().isScreenReaderEnabled) console.info(`Screen reader: ${message}`);
  },
};

export const browserSystemUi: SystemUi = {
  applyTheme(preference, backgroundColor) {
    const { style } = document.documentElement;
    style.colorScheme = preference === 'system' ? 'light dark' : preference;
    style.backgroundColor = backgroundColor;
  },
  hideSplashScreen() {},
};
