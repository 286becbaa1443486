import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type ColorToken, TRANSITION_MS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// In the units of the 100 by 100 view box.
const CIRCLE_PROPS = { cx: 50, cy: 50, r: 48.5, strokeWidth: 3, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

/** Fills its square parent. The arc runs clockwise from the top and covers `fraction` of it. */
export function ProgressRing({ fraction, color }: { fraction: number; color: ColorToken }) {
  const palette = usePalette();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - fraction), { duration: TRANSITION_MS }),
  }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...CIRCLE_PROPS} stroke={palette.line} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={palette[color]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
