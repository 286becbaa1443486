import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { clampToRange, type NumberRange } from '@/lib/numbers';
import { WHEEL_ROW_HEIGHT, WheelColumn } from './WheelColumn';

interface DurationWheelProps {
  durationMinutes: number;
  rangeMinutes: NumberRange;
  onChange: (durationMinutes: number) => void;
}

export function DurationWheel({ durationMinutes, rangeMinutes, onChange }: DurationWheelProps) {
  const palette = usePalette();
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;

  function changeDuration(newHours: number, newMinutes: number) {
    onChange(clampToRange(newHours * 60 + newMinutes, rangeMinutes));
  }

  return (
    <View style={styles.wheel}>
      <View style={[styles.selectionBand, { backgroundColor: palette.well }]} />
      {/* A virtualized list must not be directly inside a scroll view of the same orientation. */}
      <ScrollView horizontal scrollEnabled={false} contentContainerStyle={styles.columns}>
        <WheelColumn
          label="Hours"
          unit="h"
          value={hours}
          lastItem={Math.floor(rangeMinutes.max / 60)}
          onChange={(newHours) => changeDuration(newHours, minutes)}
        />
        <WheelColumn
          label="Minutes"
          unit="min"
          value={minutes}
          lastItem={59}
          enabledRange={{
            min: Math.max(0, rangeMinutes.min - hours * 60),
            max: Math.min(59, rangeMinutes.max - hours * 60),
          }}
          onChange={(newMinutes) => changeDuration(hours, newMinutes)}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { justifyContent: 'center' },
  selectionBand: {
    position: 'absolute',
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADIUS.control,
  },
  columns: { width: '100%', paddingHorizontal: SPACING.xl },
});
