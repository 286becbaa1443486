import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Surface } from '@/components/Surface';
import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

/** Keeps VoiceOver inside the top sheet when one sheet opens over another. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const palette = usePalette();
  // The index runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  return (
    <Animated.View aria-hidden style={[style, { backgroundColor: palette.scrim }, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <Surface style={[style, styles.background]} />;
}

export function SheetHandle() {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.muted }]} />;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
  },
});
