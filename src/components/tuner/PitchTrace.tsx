import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { NEEDLE_RANGE_CENTS } from '@/constants/tuner';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { buildTracePath, TRACE_DURATION_SEC } from '@/lib/tuning/trace';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PLOT_HEIGHT = 72;
const LINE_WIDTH = 2.5;
const VIEW_HEIGHT = PLOT_HEIGHT + 2 * LINE_WIDTH;

export function PitchTrace() {
  const palette = usePalette();
  const { tuner } = useStores();
  const { width, onLayout } = useLayoutSize();
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  const toleranceCents = useStoreValue('settings', (settings) => settings.toleranceCents);
  const bandHeight = (PLOT_HEIGHT * toleranceCents) / NEEDLE_RANGE_CENTS.max;
  const pathData = useSharedValue('');
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));

  useEffect(
    () =>
      tuner.subscribe(({ trace }, previous) => {
        if (trace !== previous.trace) pathData.set(buildTracePath(trace, width, PLOT_HEIGHT));
      }),
    [tuner, pathData, width],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Pitch over the last ${TRACE_DURATION_SEC} seconds`}
      onLayout={onLayout}
      style={styles.plot}
    >
      {width > 0 && (
        <Svg
          width={width}
          height={VIEW_HEIGHT}
          viewBox={`0 ${-LINE_WIDTH} ${width} ${VIEW_HEIGHT}`}
        >
          <Rect
            y={(PLOT_HEIGHT - bandHeight) / 2}
            width={width}
            height={bandHeight}
            rx={4}
            fill={status ? palette.inTune : palette.muted}
            fillOpacity={0.22}
          />
          <AnimatedPath
            animatedProps={animatedProps}
            fill="none"
            stroke={palette[status ?? 'muted']}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: VIEW_HEIGHT },
});
