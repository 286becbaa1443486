import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

// A flash carries information and is only a fade. Reduced motion would skip it altogether.
const reduceMotion = ReduceMotion.Never;

/** `startFlash` sets `brightness` to 1, from where it falls to 0, slowly at first. */
export function useFlash() {
  const brightness = useSharedValue(0);

  function startFlash(durationMs: number) {
    brightness.set(
      withSequence(
        reduceMotion,
        withTiming(1, { duration: 0, reduceMotion }),
        withTiming(0, { duration: durationMs, easing: Easing.cubic, reduceMotion }),
      ),
    );
  }

  return { brightness, startFlash };
}
