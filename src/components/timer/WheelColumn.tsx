import { useEffect, useRef, useState } from 'react';
import { type FlatListProps, StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { TimerPicker, type TimerPickerRef } from 'react-native-timer-picker';
import { Adjustable } from '@/components/Adjustable';
import { FONT_FAMILY, FONT_SIZE } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { clampToRange, type NumberRange } from '@/lib/numbers';

interface WheelColumnProps {
  label: string;
  unit: string;
  value: number;
  /** The column lists the integers from 0 to this one. */
  lastItem: number;
  /** The items that can be selected. The default is all of them. */
  enabledRange?: NumberRange;
  onChange: (value: number) => void;
}

export const WHEEL_ROW_HEIGHT = 48;

/** In heights of the wheel. It covers all 60 rows, so that a jump never shows blank ones. */
const RENDER_WINDOW_SIZE = 43;

/** The gesture handler's list, because the sheet's gestures intercept drags on the standard one. */
function WheelList(props: FlatListProps<string>) {
  return <FlatList {...props} windowSize={RENDER_WINDOW_SIZE} />;
}

/** Each column is a picker of its own, so that a screen reader can adjust it separately. */
export function WheelColumn({
  label,
  unit,
  value,
  lastItem,
  enabledRange,
  onChange,
}: WheelColumnProps) {
  const palette = usePalette();
  const range = enabledRange ?? { min: 0, max: lastItem };
  const [initialValue] = useState(value);
  const pickerRef = useRef<TimerPickerRef>(null);
  const pickerValueRef = useRef(value);

  // The picker is uncontrolled, so it is scrolled to each value that it did not report itself.
  useEffect(() => {
    if (value !== pickerValueRef.current) pickerRef.current?.setValue({ minutes: value });
  }, [value]);

  function handlePickerChange({ minutes: pickerValue }: { minutes: number }) {
    pickerValueRef.current = pickerValue;
    if (pickerValue !== value) onChange(pickerValue);
  }

  return (
    <Adjustable
      label={label}
      value={value}
      valueText={`${value} ${unit}`}
      range={range}
      onStep={(direction) => onChange(clampToRange(value + direction, range))}
      style={styles.column}
    >
      <TimerPicker
        ref={pickerRef}
        FlatList={WheelList}
        hideHours
        hideSeconds
        disableInfiniteScroll
        repeatMinuteNumbersNTimes={1}
        padMinutesWithZero={false}
        initialValue={{ minutes: initialValue }}
        maximumMinutes={lastItem}
        minuteLimit={range}
        minuteLabel={unit}
        onDurationChange={handlePickerChange}
        pickerContainerProps={{ 'aria-hidden': true }}
        styles={{
          backgroundColor: 'transparent',
          text: { fontFamily: FONT_FAMILY.regular, color: palette.muted },
          pickerItemContainer: { height: WHEEL_ROW_HEIGHT },
          pickerItem: { fontSize: FONT_SIZE.heading, fontVariant: ['tabular-nums'] },
          selectedPickerItem: { fontFamily: FONT_FAMILY.semibold, color: palette.text },
          pickerLabel: { fontSize: FONT_SIZE.body, fontWeight: 'normal' },
        }}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
