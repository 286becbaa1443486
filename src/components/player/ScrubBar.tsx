import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Slider } from '@/components/Slider';
import { SKIP_INTERVAL_SEC } from '@/constants/recorder';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { Clip } from '@/lib/recorder/clips';
import { formatClipDuration, getDisplayedDurationSec } from '@/lib/recorder/clipText';
import { formatClockDuration } from '@/lib/time';
import { selectShownPositionMs } from '@/store/playerStore';

interface ScrubBarProps {
  clip: Clip;
  positionMs: SharedValue<number>;
}

export function ScrubBar({ clip, positionMs }: ScrubBarProps) {
  const { scrubTo, seekTo } = useStores().player.getState();
  const elapsedSec = useStoreValue('player', (state) =>
    Math.floor(selectShownPositionMs(state) / 1000),
  );
  const elapsedText = formatClockDuration(elapsedSec);
  const remainingText = `−${formatClockDuration(getDisplayedDurationSec(clip) - elapsedSec)}`;

  return (
    <View style={styles.scrubBar}>
      <Slider
        label="Position"
        value={elapsedSec * 1000}
        liveValue={positionMs}
        valueText={`${elapsedText} of ${formatClipDuration(clip)}`}
        range={{ min: 0, max: clip.durationMs }}
        accessibilityStep={SKIP_INTERVAL_SEC * 1000}
        onChange={scrubTo}
        onComplete={seekTo}
      />
      <View style={styles.times}>
        <TimeLabel text={elapsedText} />
        <TimeLabel text={remainingText} />
      </View>
    </View>
  );
}

function TimeLabel({ text }: { text: string }) {
  return (
    <AppText size="caption" color="muted" isTabular maxScale={MAX_FIXED_TEXT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  scrubBar: { paddingHorizontal: SPACING.md },
  // The labels overlap the slider's touch area, so that they sit close to its track.
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});
