import Pointer from 'lucide-react-native/icons/pointer';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useFlash } from '@/hooks/useFlash';
import { usePalette } from '@/hooks/usePalette';
import { addTap, EMPTY_TAP_SEQUENCE } from '@/lib/metronome/tapTempo';
import { TAP_FLASH_MS, TapArea } from './TapArea';

export function TapButton({ onTempoChange }: { onTempoChange: (bpm: number) => void }) {
  const palette = usePalette();
  const sequenceRef = useRef(EMPTY_TAP_SEQUENCE);
  const { brightness, startFlash } = useFlash();
  const flashStyle = useAnimatedStyle(() => ({ opacity: 0.3 * brightness.get() }));

  function handleTap(timeMs: number) {
    startFlash(TAP_FLASH_MS);
    sequenceRef.current = addTap(sequenceRef.current, timeMs);
    const { bpm } = sequenceRef.current;
    if (bpm !== null) onTempoChange(bpm);
  }

  return (
    <TapArea label="Tap" onTap={handleTap} style={styles.button}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.accent }, flashStyle]}
      />
      <Icon icon={Pointer} size={20} />
      <AppText weight="semibold" maxScale={MAX_FIXED_TEXT_SCALE}>
        Tap
      </AppText>
    </TapArea>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: SPACING.sm, width: '33%', borderRadius: RADIUS.pill },
});
