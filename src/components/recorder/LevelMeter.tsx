import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { SPACING } from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';
import { createBarPath, getBarWidth } from '@/lib/recorder/barPath';
import { CLIPPING_LEVEL } from '@/lib/recorder/levels';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The last seconds of input, scrolling to the left. Bars that clipped have their own color. */
export function LevelMeter({ height, isRecording }: { height: number; isRecording: boolean }) {
  const palette = usePalette();
  const { recorder } = useStores();
  const isFocused = useIsFocused();
  const { width, onLayout } = useLayoutSize();
  const levels = useSharedValue<number[]>([]);

  useEffect(() => {
    if (!isFocused) return;
    levels.set(recorder.getState().recentLevels);
    return recorder.subscribe(({ recentLevels }) => levels.set(recentLevels));
  }, [isFocused, levels, recorder]);

  const allBars = useAnimatedProps(() => ({ d: createBarPath(levels.get(), width, height) }));
  const clippedBars = useAnimatedProps(() => ({
    d: createBarPath(levels.get(), width, height, CLIPPING_LEVEL),
  }));

  return (
    <View aria-hidden onLayout={onLayout} style={styles.meter}>
      <Svg width="100%" height={height} strokeWidth={getBarWidth(width)} strokeLinecap="round">
        <AnimatedPath
          animatedProps={allBars}
          stroke={isRecording ? palette.danger : palette.line}
        />
        <AnimatedPath animatedProps={clippedBars} stroke={palette.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', marginHorizontal: SPACING.md },
});
