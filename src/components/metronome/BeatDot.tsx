import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '@/components/Touchable';
import { type ColorToken, MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useFlash } from '@/hooks/useFlash';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';
import { getNextBeatLevel } from '@/lib/metronome/beatPattern';
import type { BeatLevel } from '@/lib/metronome/config';
import type { Beat } from '@/services/clickScheduler';

/** The levels differ in size and shape as well as in color: a silent beat is a dash. */
const SHAPES: Record<BeatLevel, { width: number; height: number; outline: ColorToken }> = {
  accented: { width: 38, height: 38, outline: 'accentInk' },
  plain: { width: 28, height: 28, outline: 'muted' },
  silent: { width: 20, height: 6, outline: 'muted' },
};

/** The brightness of the dot of beat `beatIndex`. It changes without a render. */
function useBeatBrightness(beatIndex: number) {
  const { metronome } = useStores();
  const isFocused = useIsFocused();
  const { brightness, startFlash } = useFlash();

  const showBeat = useEffectEvent((beat: Beat | null) => {
    if (beat?.index === beatIndex) startFlash(beat.durationSec * 1000);
    else brightness.set(0);
  });

  useEffect(() => {
    if (!isFocused) return;
    return metronome.subscribe(({ currentBeat }, previousState) => {
      if (currentBeat !== previousState.currentBeat) showBeat(currentBeat);
    });
  }, [metronome, isFocused]);

  return brightness;
}

interface BeatDotProps {
  beatIndex: number;
  level: BeatLevel;
  onLevelChange: (level: BeatLevel) => void;
}

export function BeatDot({ beatIndex, level, onLevelChange }: BeatDotProps) {
  const palette = usePalette();
  const brightness = useBeatBrightness(beatIndex);
  const lightStyle = useAnimatedStyle(() => ({ opacity: brightness.get() }));
  const { outline, ...size } = SHAPES[level];

  return (
    <Touchable
      label={`Beat ${beatIndex + 1}, ${level}`}
      hint={`Makes this beat ${getNextBeatLevel(level)}`}
      onPress={() => onLevelChange(getNextBeatLevel(level))}
      style={styles.touchArea}
    >
      <View
        style={[styles.dot, size, { backgroundColor: palette.well, borderColor: palette[outline] }]}
      />
      <Animated.View
        style={[
          styles.light,
          size,
          { backgroundColor: palette.accent, boxShadow: `0 0 14px ${palette.accent}` },
          lightStyle,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  dot: { borderWidth: 1.5, borderRadius: RADIUS.pill },
  light: { position: 'absolute', borderRadius: RADIUS.pill },
});
