import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MAX_CLIP_DURATION_SEC } from '@/constants/recorder';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { hasRecentClipping } from '@/lib/recorder/levels';
import { formatClockDuration } from '@/lib/time';

/** Not a live region, because a screen reader's speech would be recorded. */
export function TakeReadout({ fontSize }: { fontSize: number }) {
  const palette = usePalette();
  const isFocused = useIsFocused();
  const elapsedSec = useStoreValue('recorder', (state) => (isFocused ? state.elapsedSec : 0));
  const isTooLoud = useStoreValue(
    'recorder',
    (state) => isFocused && hasRecentClipping(state.recentLevels),
  );

  return (
    <View style={styles.readout}>
      <AppText role="timer" size={fontSize} weight="semibold" isTabular maxScale={1}>
        {formatClockDuration(elapsedSec)}
      </AppText>
      <View style={styles.caption}>
        <AppText color="muted" maxScale={MAX_FIXED_TEXT_SCALE}>
          of {formatClockDuration(MAX_CLIP_DURATION_SEC)}
        </AppText>
        {isTooLoud && (
          <View style={[styles.warning, { backgroundColor: palette.accent }]}>
            <Icon icon={TriangleAlert} size={14} color="onAccent" />
            <AppText size="label" weight="medium" color="onAccent" maxScale={MAX_FIXED_TEXT_SCALE}>
              Too loud
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  // A fixed height, so that the warning does not move the button below it.
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: 26 },
  warning: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});
