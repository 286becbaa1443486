import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useFlash } from '@/hooks/useFlash';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import type { TapSequence } from '@/lib/metronome/tapTempo';
import { clampToRange } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import { TAP_FLASH_MS, TapArea } from './TapArea';

interface TapPadProps {
  sequence: TapSequence;
  onTap: (timeMs: number) => void;
}

const CIRCLE_OPACITY = 0.1;
const DIAMETER_RANGE = { min: 140, max: 290 };

export function TapPad({ sequence: { bpm, tapCount }, onTap }: TapPadProps) {
  const palette = usePalette();
  const { width, height, onLayout } = useLayoutSize();
  const diameter = clampToRange(Math.min(width, height), DIAMETER_RANGE);
  const pulseGrowth = useReducedMotion() ? 0 : 0.06;
  const { brightness, startFlash } = useFlash();
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: CIRCLE_OPACITY + 0.15 * brightness.get(),
    transform: [{ scale: 1 + pulseGrowth * brightness.get() }],
  }));
  const tapCountText = formatCount(tapCount, 'tap');
  const resultText = bpm === null ? tapCountText : `${bpm} BPM, ${tapCountText}`;

  function handleTap(timeMs: number) {
    startFlash(TAP_FLASH_MS);
    onTap(timeMs);
  }

  return (
    <TapArea label={`Tap on the beat, ${resultText}`} onTap={handleTap} style={styles.pad}>
      <View onLayout={onLayout} style={styles.readingArea}>
        <View style={[styles.reading, { width: diameter, height: diameter }]}>
          <Animated.View
            style={[styles.outerCircle, { backgroundColor: palette.accent }, pulseStyle]}
          />
          <View style={[styles.innerCircle, { backgroundColor: palette.accent }]} />
          <AppText
            size={diameter * 0.34}
            weight="semibold"
            color={bpm === null ? 'muted' : 'text'}
            isTabular
            maxScale={1}
          >
            {bpm ?? '–'}
          </AppText>
          <AppText isTabular maxScale={MAX_FIXED_TEXT_SCALE}>
            BPM · {tapCountText}
          </AppText>
        </View>
      </View>
      <AppText color="muted" isCentered maxScale={MAX_FIXED_TEXT_SCALE}>
        Tap anywhere here on the beat
      </AppText>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    gap: SPACING.lg,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  readingArea: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    height: DIAMETER_RANGE.max,
  },
  reading: { alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.md },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  innerCircle: {
    position: 'absolute',
    inset: '7%',
    borderRadius: RADIUS.pill,
    opacity: CIRCLE_OPACITY,
  },
});
