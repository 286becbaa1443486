import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { SystemUi } from '@/services/system';
import { logError } from './errorLog';

/** Must be called before the first render, which would otherwise hide the splash screen. */
export function createSystemUi(): SystemUi {
  SplashScreen.preventAutoHideAsync().catch(logError);

  return {
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      setBackgroundColorAsync(backgroundColor).catch(logError);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
