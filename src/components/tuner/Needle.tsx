import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '@/constants/tokens';
import { NEEDLE_RANGE_CENTS } from '@/constants/tuner';
import { usePalette } from '@/hooks/usePalette';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { clampToRange } from '@/lib/numbers';
import { DEGREES_PER_CENT } from './dialGeometry';

// Slightly longer than an audio frame, so that the needle is still moving when the next arrives.
const GLIDE_TIMING = { duration: 60, easing: Easing.linear };
const REST_TIMING = { duration: 300 };
// Less than one point at the tip. Skipping smaller movements lets a steady note stop animating.
const MIN_MOVEMENT_CENTS = 0.2;
const ACTIVE_SIZE = { width: 7, height: 84 };
const RESTING_SIZE = { width: 3, height: 52 };

/** The needle's position in cents. It follows the store without rendering. */
function useNeedleCents() {
  const { tuner } = useStores();
  const needleCents = useSharedValue(0);

  useEffect(() => {
    let targetCents = 0;
    return tuner.subscribe(({ tuning: { reading } }, previous) => {
      if (reading === previous.tuning.reading) return;
      if (!reading) return needleCents.set(withTiming(0, REST_TIMING));

      const cents = clampToRange(reading.cents, NEEDLE_RANGE_CENTS);
      const isNewNote = reading.noteDurationSec === 0;
      if (!isNewNote && Math.abs(cents - targetCents) < MIN_MOVEMENT_CENTS) return;
      targetCents = cents;
      // A new note is not animated, because the needle could cross the tolerance band.
      needleCents.set(isNewNote ? cents : withTiming(cents, GLIDE_TIMING));
    });
  }, [tuner, needleCents]);

  return needleCents;
}

export function Needle({ scale }: { scale: number }) {
  const palette = usePalette();
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  const needleCents = useNeedleCents();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${needleCents.get() * DEGREES_PER_CENT}deg` }],
  }));
  // At rest the needle is also centered, so it is thin and gray to differ from "In tune".
  const { width, height } = status ? ACTIVE_SIZE : RESTING_SIZE;

  return (
    <Animated.View testID="needle" style={[styles.arm, rotationStyle]}>
      <View
        style={[
          styles.tip,
          {
            width: width * scale,
            height: height * scale,
            backgroundColor: palette[status ?? 'muted'],
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arm: { position: 'absolute', height: '100%', alignSelf: 'center', transformOrigin: 'bottom' },
  tip: { borderRadius: RADIUS.pill },
});
