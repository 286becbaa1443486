import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { isSupported } from 'react-native-haptic-feedback';
import type { Haptics } from '@/services/system';
import { logError } from './errorLog';

const ANDROID_BEAT_MS = 30;

export function createHaptics(): Haptics {
  return {
    hasMotor: isSupported(),

    // Impacts are too faint on Android, and `Vibration` ignores the duration on iOS.
    vibrateBeat(isAccented) {
      if (Platform.OS === 'android') {
        Vibration.vibrate(ANDROID_BEAT_MS);
      } else {
        const style = isAccented ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Medium;
        impactAsync(style).catch(logError);
      }
    },

    vibrateAlert: () => Vibration.vibrate(),
  };
}
