import { StyleSheet } from 'react-native';
import { OptionRow } from './OptionRow';
import { Slider } from './Slider';

interface VolumeRowProps {
  /** From 0 to 1. */
  volume: number;
  onChange: (volume: number) => void;
}

const PERCENT_RANGE = { min: 0, max: 100 };

export function VolumeRow({ volume, onChange }: VolumeRowProps) {
  const percent = Math.round(volume * 100);
  return (
    <OptionRow label="Volume">
      <Slider
        label="Volume"
        value={percent}
        valueText={`${percent}%`}
        range={PERCENT_RANGE}
        accessibilityStep={5}
        onChange={(nextPercent) => onChange(nextPercent / 100)}
        style={styles.slider}
      />
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexBasis: 120 },
});
