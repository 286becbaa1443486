import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { create } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 350;

const usePendingTimeoutCount = create(() => 0);

/**
 * Call this from a press that puts a different control under the finger, such as a dialog's
 * Delete, so that the second tap of a double tap does not activate it.
 */
export function ignoreSecondTap(): void {
  usePendingTimeoutCount.setState((count) => count + 1);
  setTimeout(() => usePendingTimeoutCount.setState((count) => count - 1), DOUBLE_TAP_TIMEOUT_MS);
}

/** Covers its window after `ignoreSecondTap`. It must be the last child of that window. */
export function DoubleTapGuard() {
  const isActive = usePendingTimeoutCount((count) => count > 0);
  if (!isActive) return null;
  // On Android a transparent view blocks the native buttons under it only if it has a gesture.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
