import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { createBarPath, getBarWidth } from '@/lib/recorder/barPath';
import type { Clip } from '@/lib/recorder/clips';

interface WaveformProps {
  clip: Clip;
  positionMs: SharedValue<number>;
}

/** The bars are drawn twice, and a view whose width follows the position reveals the played copy. */
export function Waveform({ clip: { waveform, durationMs }, positionMs }: WaveformProps) {
  const palette = usePalette();
  const { width, height, onLayout } = useLayoutSize();
  const playedStyle = useAnimatedStyle(() => ({ width: (width * positionMs.get()) / durationMs }));
  const barProps = {
    d: createBarPath(waveform, width, height),
    strokeWidth: getBarWidth(width),
    strokeLinecap: 'round',
  } as const;

  return (
    <View aria-hidden onLayout={onLayout} style={styles.waveform}>
      <View style={styles.layer}>
        <Svg width={width} height={height}>
          <Path {...barProps} stroke={palette.muted} strokeOpacity={0.45} />
        </Svg>
      </View>
      <Animated.View style={[styles.layer, playedStyle]}>
        <Svg width={width} height={height}>
          <Path {...barProps} stroke={palette.accentInk} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, maxHeight: 176 },
  layer: { position: 'absolute', overflow: 'hidden' },
});
