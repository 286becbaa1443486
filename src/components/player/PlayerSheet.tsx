import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, TRANSITION_MS } from '@/constants/tokens';
import { SheetHandle } from '@/modals/SheetParts';

const DRAG_ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_POINTS_PER_SEC = 900;

interface PlayerSheetProps {
  backdrop: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Puts a grab handle above its children, and closes when it is pressed or they are dragged down. */
export function PlayerSheet({ backdrop, onClose, children }: PlayerSheetProps) {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, hasCompleted) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_POINTS_PER_SEC;
      if (hasCompleted && isDismissed) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, dragStyle]}>
        <Screen coversTabBar backdrop={backdrop}>
          <Touchable label="Close" onPress={onClose} style={styles.handle}>
            <SheetHandle />
          </Touchable>
          {children}
        </Screen>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  handle: { alignSelf: 'center', justifyContent: 'center', width: 120, height: MIN_TOUCH_SIZE },
});
