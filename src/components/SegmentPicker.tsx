import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, RADIUS, TRANSITION_MS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface SegmentPickerProps<Value> extends ChoiceProps<Value> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}: SegmentPickerProps<Value>) {
  const palette = usePalette();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(`${100 * selectedIndex}%` as const, { duration: TRANSITION_MS }) },
    ],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.well }, style]}
    >
      <Animated.View
        style={[styles.selection, { width: `${100 / options.length}%` }, selectionStyle]}
      >
        <View style={[styles.selectionFill, { backgroundColor: palette.accent }]} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          label={option.label}
          role="radio"
          isSelected={option.value === value}
          isDisabled={isDisabled && option.value !== value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            size="label"
            weight="medium"
            color={option.value === value ? 'onAccent' : 'muted'}
            maxScale={MAX_FIXED_TEXT_SCALE}
            numberOfLines={1}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  selection: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  selectionFill: { flex: 1, borderRadius: RADIUS.control - 2 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
