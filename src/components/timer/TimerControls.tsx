import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ignoreSecondTap } from '@/components/DoubleTapGuard';
import { MAX_PLAUSIBLE_SESSION_SEC, MIN_SESSION_SEC } from '@/constants/timer';
import { SPACING } from '@/constants/tokens';
import { useStores } from '@/hooks/useStores';
import { useTextScale } from '@/hooks/useTextScale';
import { formatPracticeDuration } from '@/lib/history/duration';
import type { TimerStatus } from '@/lib/timer/timerRun';
import { requestConfirmation } from '@/modals/ConfirmDialog';
import { ShortenSessionSheet } from '@/modals/ShortenSessionSheet';

interface TimerControlsProps {
  status: TimerStatus;
  isLabelValid: boolean;
}

export function TimerControls({ status, isLabelValid }: TimerControlsProps) {
  const { timer } = useStores();
  const { startTimer, pauseTimer, resumeTimer, finishTimer, discardTimer } = timer.getState();
  const [shortenSheet, setShortenSheet] = useState({ isOpen: false, elapsedSec: 0 });
  // With enlarged text, three buttons fit a narrow screen only at equal widths and without an icon.
  const hasLargeText = useTextScale() > 1;

  const getElapsedSec = () => timer.getState().run?.elapsedSec ?? 0;
  const closeShortenSheet = () => setShortenSheet({ ...shortenSheet, isOpen: false });

  function handleStart() {
    ignoreSecondTap();
    Keyboard.dismiss();
    void startTimer();
  }

  function handleFinish() {
    ignoreSecondTap();
    const elapsedSec = getElapsedSec();
    if (elapsedSec > MAX_PLAUSIBLE_SESSION_SEC) setShortenSheet({ isOpen: true, elapsedSec });
    else void finishTimer();
  }

  function saveLongSession(maxDurationSec?: number) {
    closeShortenSheet();
    void finishTimer(maxDurationSec);
  }

  async function handleDiscard() {
    ignoreSecondTap();
    const elapsedSec = getElapsedSec();
    const canDiscard =
      elapsedSec < MIN_SESSION_SEC ||
      (await requestConfirmation({
        title: 'Discard this session?',
        message: `${formatPracticeDuration(elapsedSec)} of practice won’t be saved.`,
        confirmLabel: 'Discard session',
      }));
    if (canDiscard) await discardTimer();
  }

  const mainButtons: Record<TimerStatus, ComponentProps<typeof Button>> = {
    idle: { label: 'Start', icon: Play, isDisabled: !isLabelValid, onPress: handleStart },
    running: { label: 'Pause', icon: hasLargeText ? undefined : Pause, onPress: pauseTimer },
    paused: { label: 'Resume', icon: hasLargeText ? undefined : Play, onPress: resumeTimer },
    finished: { label: 'Save', isDisabled: !isLabelValid, onPress: handleFinish },
  };

  return (
    <View style={styles.row}>
      {status !== 'idle' && (
        <Button label="Discard" variant="danger" onPress={handleDiscard} style={styles.button} />
      )}
      {/* One element in every state, so that it keeps a screen reader's focus. */}
      <Button
        {...mainButtons[status]}
        isIconFilled
        style={[styles.button, !hasLargeText && styles.wideButton]}
      />
      {(status === 'running' || status === 'paused') && (
        <Button
          label="Finish"
          variant="secondary"
          isDisabled={!isLabelValid}
          onPress={handleFinish}
          style={styles.button}
        />
      )}
      <ShortenSessionSheet {...shortenSheet} onSave={saveLongSession} onClose={closeShortenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: 0 },
  wideButton: { flex: 1.4 },
});
