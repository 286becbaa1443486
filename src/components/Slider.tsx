import { useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Slider as AwesomeSlider } from 'react-native-awesome-slider';
import {
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { clampToRange, type NumberRange } from '@/lib/numbers';
import { Adjustable } from './Adjustable';

export interface SliderProps {
  label: string;
  value: number;
  /** Moves the thumb without a render. `value` then serves only the screen reader. */
  liveValue?: SharedValue<number>;
  /** How a screen reader reads `value`, such as "96 BPM". */
  valueText: string;
  range: NumberRange;
  /** The change that one screen reader gesture makes. */
  accessibilityStep?: number;
  /** Receives integers only, and only values that differ from `value`. */
  onChange: (value: number) => void;
  /** Receives the final value of a drag, a tap or a screen reader gesture. */
  onComplete?: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

// A drag must start horizontally, so that scrolling across the slider does not change its value.
const ACTIVE_OFFSET_X: [number, number] = [-3, 3];
const FAIL_OFFSET_Y: [number, number] = [-10, 10];
const NO_HIT_SLOP = { top: 0, bottom: 0 };
const renderNoBubble = () => null;

export function Slider({
  label,
  value,
  liveValue,
  valueText,
  range,
  accessibilityStep = 1,
  onChange,
  onComplete,
  style,
}: SliderProps) {
  const palette = usePalette();
  const { min, max } = range;
  const progress = useSharedValue(value);
  const isScrubbing = useSharedValue(false);
  const minimumValue = useDerivedValue(() => min);
  const maximumValue = useDerivedValue(() => max);

  useEffect(() => {
    if (!liveValue && !isScrubbing.get()) progress.set(value);
  }, [value, liveValue, progress, isScrubbing]);

  useAnimatedReaction(
    () => liveValue?.get(),
    (currentValue) => {
      if (currentValue !== undefined && !isScrubbing.get()) progress.set(currentValue);
    },
  );

  const roundToRange = (rawValue: number) => clampToRange(Math.round(rawValue), range);

  function changeValue(rawValue: number) {
    if (roundToRange(rawValue) !== value) onChange(roundToRange(rawValue));
  }

  function completeChange(rawValue: number) {
    onComplete?.(roundToRange(rawValue));
  }

  function stepValue(direction: 1 | -1) {
    changeValue(value + direction * accessibilityStep);
    completeChange(value + direction * accessibilityStep);
  }

  return (
    <Adjustable
      label={label}
      value={value}
      valueText={valueText}
      range={range}
      onStep={stepValue}
      style={style}
    >
      <AwesomeSlider
        progress={progress}
        minimumValue={minimumValue}
        maximumValue={maximumValue}
        isScrubbing={isScrubbing}
        onValueChange={changeValue}
        onSlidingComplete={completeChange}
        activeOffsetX={ACTIVE_OFFSET_X}
        failOffsetY={FAIL_OFFSET_Y}
        panHitSlop={NO_HIT_SLOP}
        renderBubble={renderNoBubble}
        sliderHeight={3}
        thumbWidth={18}
        theme={{ minimumTrackTintColor: palette.accent, maximumTrackTintColor: palette.line }}
        containerStyle={styles.track}
        style={styles.touchArea}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE },
  track: { borderRadius: RADIUS.pill },
});
