import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { selectShownPositionMs } from '@/store/playerStore';
import { useStores } from './useStores';

// Interpolates between the player's ten reports a second.
const PROGRESS_TIMING = { duration: 100, easing: Easing.linear };

/** The player's position in milliseconds, for views that follow it without rendering. */
export function usePlaybackPosition(): SharedValue<number> {
  const { player } = useStores();
  const positionMs = useSharedValue(0);

  useEffect(
    () =>
      player.subscribe((state, previousState) => {
        const targetMs = selectShownPositionMs(state);
        const isAdvancing = state.isPlaying && state.positionMs > previousState.positionMs;
        positionMs.set(isAdvancing ? withTiming(targetMs, PROGRESS_TIMING) : targetMs);
      }),
    [player, positionMs],
  );

  return positionMs;
}
