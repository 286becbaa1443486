import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '@/services/system';
import { logError } from './errorLog';

export function createScreenReader(): ScreenReader {
  let isEnabled = false;

  function setEnabled(value: boolean): void {
    isEnabled = value;
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, logError);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
