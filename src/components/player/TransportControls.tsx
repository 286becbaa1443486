import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { SKIP_INTERVAL_SEC } from '@/constants/recorder';
import { usePalette } from '@/hooks/usePalette';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { Clip } from '@/lib/recorder/clips';

const SIDE_BUTTON_DIAMETER = 48;

export function TransportControls({ clip }: { clip: Clip }) {
  const palette = usePalette();
  const { playClip, pauseClip, seekTo } = useStores().player.getState();
  const toggleLoop = useStoreValue('clipLibrary', (state) => state.toggleLoop);
  const isPlaying = useStoreValue('player', (state) => state.isPlaying);

  return (
    <View style={styles.controls}>
      <IconButton
        label="Back to the start"
        icon={SkipBack}
        diameter={SIDE_BUTTON_DIAMETER}
        backgroundColor="card"
        onPress={() => seekTo(0)}
      />
      <SkipButton direction="Back" />
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? Pause : Play}
        iconSize={34}
        isIconFilled
        diameter={84}
        color="onAccent"
        backgroundColor="accent"
        onPress={isPlaying ? pauseClip : playClip}
      />
      <SkipButton direction="Forward" />
      <IconButton
        label="Loop"
        role="switch"
        isSelected={clip.loop}
        icon={Repeat}
        diameter={SIDE_BUTTON_DIAMETER}
        color={clip.loop ? 'accentInk' : 'text'}
        backgroundColor="card"
        onPress={() => toggleLoop(clip.id)}
        style={clip.loop && [styles.activeLoop, { borderColor: palette.accentInk }]}
      />
    </View>
  );
}

function SkipButton({ direction }: { direction: 'Back' | 'Forward' }) {
  const seekBy = useStoreValue('player', (state) => state.seekBy);
  const isBack = direction === 'Back';

  return (
    <Touchable
      label={`${direction} ${SKIP_INTERVAL_SEC} seconds`}
      onPress={() => seekBy(SKIP_INTERVAL_SEC * (isBack ? -1000 : 1000))}
      style={styles.skipButton}
    >
      <Icon icon={isBack ? RotateCcw : RotateCw} size={34} strokeWidth={2} />
      <AppText size={12} weight="medium" maxScale={1} style={styles.skipLabel}>
        {SKIP_INTERVAL_SEC}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 342,
  },
  activeLoop: { borderWidth: 2 },
  skipButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIDE_BUTTON_DIAMETER,
    height: SIDE_BUTTON_DIAMETER,
  },
  skipLabel: { position: 'absolute' },
});
