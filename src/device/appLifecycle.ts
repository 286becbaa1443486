import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '@/services/system';

const isForegroundState = (state: AppStateStatus) => state !== 'background';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let isInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = isForegroundState(state);
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
