import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { clampToRange } from '@/lib/numbers';
import { formatTimerCaption, getTimerReading } from '@/lib/timer/reading';
import { getPlannedSec, type TimerStatus } from '@/lib/timer/timerRun';
import { DurationChip } from './DurationChip';
import { ProgressRing } from './ProgressRing';

/** With less height than the minimum, as when the keyboard is open, only the text is shown. */
const DIAMETER_RANGE = { min: 170, max: 300 };
const MIN_TEXT_HEIGHT = 80;
const LONGEST_MINUTES_CLOCK = '59:59';

const subscribeToNothing = () => () => {};

/** The whole seconds counted so far. The value stops updating while the screen is not focused. */
function useElapsedSec(): number {
  const { timer } = useStores();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? timer.subscribe : subscribeToNothing, () =>
    Math.floor(timer.getState().run?.elapsedSec ?? 0),
  );
}

export function TimerDial({ status }: { status: TimerStatus }) {
  const { width, height, onLayout } = useLayoutSize();
  const plannedSec = useStoreValue('timer', ({ run, options }) =>
    run ? run.plannedSec : getPlannedSec(options),
  );
  const { clockText, ringFraction } = getTimerReading(useElapsedSec(), plannedSec);

  const hasRing = height >= DIAMETER_RANGE.min;
  const diameter = clampToRange(Math.min(width, height), DIAMETER_RANGE);
  const hasHours = clockText.length > LONGEST_MINUTES_CLOCK.length;
  const fontSize = Math.round(diameter * (hasHours ? 0.19 : 0.25));

  return (
    <View onLayout={onLayout} style={styles.container}>
      {height >= MIN_TEXT_HEIGHT && (
        <View style={hasRing && [styles.ringContent, { width: diameter, height: diameter }]}>
          {hasRing && (
            <ProgressRing
              fraction={ringFraction}
              color={status === 'paused' ? 'muted' : 'accent'}
            />
          )}
          <AppText role="timer" size={fontSize} weight="semibold" maxScale={1} isTabular isCentered>
            {clockText}
          </AppText>
          <View style={styles.caption}>
            {status === 'idle' && plannedSec !== null ? (
              <DurationChip />
            ) : (
              <AppText size="label" color="muted" maxScale={MAX_FIXED_TEXT_SCALE}>
                {formatTimerCaption(status, plannedSec)}
              </AppText>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  // The padding offsets part of the caption's height, so that the clock is near the center.
  ringContent: { justifyContent: 'center', paddingTop: MIN_TOUCH_SIZE / 2 },
  caption: { alignItems: 'center', height: MIN_TOUCH_SIZE },
});
