import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS, TRANSITION_MS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const KNOB_DIAMETER = 22;
const KNOB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TIMING = { duration: TRANSITION_MS };

export function Toggle({ label, value, onChange }: ToggleProps) {
  const palette = usePalette();
  const trackColor = value ? palette.accent : palette.line;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, TIMING) }],
  }));

  return (
    <Touchable
      label={label}
      role="switch"
      isSelected={value}
      onPress={() => onChange(!value)}
      style={styles.touchArea}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.knob, { backgroundColor: palette.knob }, knobStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  track: {
    width: KNOB_DIAMETER + KNOB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  knob: { width: KNOB_DIAMETER, height: KNOB_DIAMETER, borderRadius: RADIUS.pill },
});
