import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface ScreenProps {
  /** Drawn behind the content at full width, such as a `Glow`. */
  backdrop?: ReactNode;
  /** True for a screen outside the tabs, which must apply the bottom inset itself. */
  coversTabBar?: boolean;
  children: ReactNode;
}

/** A centered column inside the safe area and above the keyboard. It does not scroll. */
export function Screen({ backdrop, coversTabBar, children }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, SPACING.xs);
  const paddingBottom = coversTabBar ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.background }]}
    >
      {backdrop}
      <View style={[styles.column, { paddingTop, paddingBottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.md,
  },
});
