// Doubles of the libraries from which the app uses only one or two functions.
import { consumeFailure, phone } from './phone';

export const reactNativeFs = {
  async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean }) {
    if (consumeFailure('backup.exclude')) throw new Error('Could not set the resource value');
    // The library strips the scheme from a URI, but does not decode it.
    const strippedPath = path.replace('file://', '');
    if (options.NSURLIsExcludedFromBackupKey) phone.backupExcludedPaths.add(strippedPath);
  },
};

export const hapticFeedback = { isSupported: () => phone.hasMotor };

export const expoHaptics = {
  ImpactFeedbackStyle: { Medium: 'medium', Heavy: 'heavy' },
  impactAsync: async (style: string) => void phone.impactStyles.push(style),
};

export const expoKeepAwake = {
  async activateKeepAwakeAsync(tag: string) {
    if (consumeFailure('keepAwake.activate')) throw new Error('The activity is not available');
    phone.keepAwakeTags.add(tag);
  },
  deactivateKeepAwake: async (tag: string) => void phone.keepAwakeTags.delete(tag),
};

export const expoSplashScreen = {
  async preventAutoHideAsync() {
    phone.splashScreen = 'held';
  },
  hide() {
    phone.splashScreen = 'hidden';
  },
};

export const expoSystemUi = {
  async setBackgroundColorAsync(color: string) {
    phone.rootBackgroundColor = color;
  },
};
