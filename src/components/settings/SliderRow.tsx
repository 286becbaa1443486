import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Slider, type SliderProps } from '@/components/Slider';
import { SPACING } from '@/constants/tokens';

export function SliderRow(sliderProps: SliderProps) {
  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText style={styles.label}>{sliderProps.label}</AppText>
        <AppText weight="semibold" color="accentInk" isTabular>
          {sliderProps.valueText}
        </AppText>
      </View>
      <Slider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  label: { flexShrink: 1 },
});
