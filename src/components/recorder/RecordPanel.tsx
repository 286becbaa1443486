import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { TakeReadout } from './TakeReadout';

const REGULAR_SIZES = { fontSize: 68, meterHeight: 72, buttonDiameter: 84, gap: SPACING.lg };
const COMPACT_SIZES = { fontSize: 44, meterHeight: 36, buttonDiameter: 64, gap: SPACING.sm };

export function RecordPanel({ isRecording }: { isRecording: boolean }) {
  const isCompact = useIsShortScreen();
  const { fontSize, meterHeight, buttonDiameter, gap } = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View style={[styles.panel, { gap }]}>
      <TakeReadout fontSize={fontSize} />
      <LevelMeter height={meterHeight} isRecording={isRecording} />
      <RecordButton diameter={buttonDiameter} isRecording={isRecording} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
});
