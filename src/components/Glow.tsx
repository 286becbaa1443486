import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { ColorToken } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface GlowProps {
  color: ColorToken;
  isVisible?: boolean;
  /** The center's distance from the top, as a percentage of the parent's height. */
  centerY?: `${number}%`;
}

const FADE_TIMING = { duration: 300 };

/** A radial gradient that fills its parent. Only its opacity animates, so it is drawn once. */
export function Glow({ color, isVisible = true, centerY = '30%' }: GlowProps) {
  const palette = usePalette();
  const gradientId = useId();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.glow, fadeStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy={centerY} fx="50%" fy={centerY} r="42%">
            <Stop offset="0" stopColor={palette[color]} stopOpacity={0.22} />
            <Stop offset="1" stopColor={palette[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect x={-50} width={200} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { pointerEvents: 'none' },
});
