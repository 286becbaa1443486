import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { usePlaybackPosition } from '@/hooks/usePlaybackPosition';
import { useTodayMs } from '@/hooks/useTodayMs';
import type { Clip } from '@/lib/recorder/clips';
import { formatClipDetails } from '@/lib/recorder/clipText';
import { ClipActions } from './ClipActions';
import { ScrubBar } from './ScrubBar';
import { TransportControls } from './TransportControls';
import { Waveform } from './Waveform';

/** Nothing scrolls, because a vertical drag closes the player. The waveform yields its height. */
export function ClipPlayback({ clip }: { clip: Clip }) {
  const positionMs = usePlaybackPosition();
  const todayMs = useTodayMs();

  return (
    <>
      <View style={styles.waveformArea}>
        <Waveform clip={clip} positionMs={positionMs} />
      </View>
      <View style={styles.title}>
        <AppText
          role="heading"
          size="heading"
          weight="semibold"
          isCentered
          maxScale={MAX_FIXED_TEXT_SCALE}
          numberOfLines={4}
        >
          {clip.name}
        </AppText>
        <AppText size="caption" color="muted" isCentered>
          {formatClipDetails(clip, todayMs)}
        </AppText>
      </View>
      <ScrubBar clip={clip} positionMs={positionMs} />
      <View style={styles.transportArea}>
        <TransportControls clip={clip} />
      </View>
      <ClipActions clip={clip} />
    </>
  );
}

const styles = StyleSheet.create({
  waveformArea: { flexGrow: 5, justifyContent: 'center', paddingHorizontal: SPACING.md },
  title: { gap: SPACING.xs, paddingVertical: SPACING.md },
  transportArea: { flexGrow: 1, justifyContent: 'center' },
});
