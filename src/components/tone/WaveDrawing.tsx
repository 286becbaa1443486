import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import type { Waveform } from '@/lib/tone/config';

interface WaveDrawingProps {
  waveform: Waveform;
  hz: number;
  isPlaying: boolean;
}

/** A multiple of 4, so that every peak of a triangle wave is a point. */
const POINTS_PER_CYCLE = 32;
const STROKE_WIDTH = 2.5;
const MIN_HEIGHT = 32;

const WAVE_FUNCTIONS: Record<Waveform, (phase: number) => number> = {
  sine: Math.sin,
  triangle: (phase) => (2 / Math.PI) * Math.asin(Math.sin(phase)),
};

/** The wave has one more cycle for each octave, and tapers toward both ends. */
function getWavePoints(waveform: Waveform, hz: number, width: number, height: number): string {
  const cycleCount = Math.log2(hz) - 2;
  const segmentCount = Math.round(cycleCount * POINTS_PER_CYCLE);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const progress = index / segmentCount;
    const amplitude = (height / 2 - STROKE_WIDTH) * Math.sin(Math.PI * progress) ** 1.5;
    const sample = WAVE_FUNCTIONS[waveform]((2 * Math.PI * index) / POINTS_PER_CYCLE);
    return `${(progress * width).toFixed(1)},${(height / 2 - amplitude * sample).toFixed(1)}`;
  }).join(' ');
}

/** It uses only spare height, and is omitted where there is too little. */
export function WaveDrawing({ waveform, hz, isPlaying }: WaveDrawingProps) {
  const palette = usePalette();
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      {height >= MIN_HEIGHT && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Polyline
            points={getWavePoints(waveform, hz, width, height)}
            fill="none"
            stroke={isPlaying ? palette.accentInk : palette.muted}
            strokeOpacity={isPlaying ? 1 : 0.5}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, maxHeight: 88 },
});
