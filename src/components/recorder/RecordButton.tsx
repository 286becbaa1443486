import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ignoreSecondTap } from '@/components/DoubleTapGuard';
import { Touchable } from '@/components/Touchable';
import { RADIUS, TRANSITION_MS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useStores } from '@/hooks/useStores';

interface RecordButtonProps {
  diameter: number;
  isRecording: boolean;
}

const MORPH_TIMING = { duration: TRANSITION_MS };

/** A disc that becomes a square during a take. */
export function RecordButton({ diameter, isRecording }: RecordButtonProps) {
  const { danger } = usePalette();
  const { startRecording, stopRecording } = useStores().recorder.getState();

  function toggleRecording() {
    ignoreSecondTap();
    void (isRecording ? stopRecording() : startRecording());
  }

  const morphStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? RADIUS.card : diameter / 2, MORPH_TIMING),
    transform: [{ scale: withTiming(isRecording ? 0.42 : 1, MORPH_TIMING) }],
  }));

  return (
    <Touchable label={isRecording ? 'Stop recording' : 'Record'} onPress={toggleRecording}>
      <View style={[styles.ring, { width: diameter, height: diameter, borderColor: danger }]}>
        <Animated.View style={[styles.symbol, { backgroundColor: danger }, morphStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 5, borderWidth: 3, borderRadius: RADIUS.pill },
  symbol: { flex: 1 },
});
