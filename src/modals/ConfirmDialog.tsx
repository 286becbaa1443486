import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DoubleTapGuard, ignoreSecondTap } from '@/components/DoubleTapGuard';
import { Surface } from '@/components/Surface';
import { RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

function resolveConfirmation(isConfirmed: boolean): void {
  ignoreSecondTap();
  usePendingConfirmation.getState()?.resolve(isConfirmed);
  usePendingConfirmation.setState(null, true);
}

/** Asks before a destructive action. Resolves with true only if the user confirms it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  ignoreSecondTap();
  usePendingConfirmation.getState()?.resolve(false);
  return new Promise((resolve) => usePendingConfirmation.setState({ ...options, resolve }, true));
}

export function requestDiscardConfirmation(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

/** Mounted once, at the root of the app. */
export function ConfirmDialog() {
  const palette = usePalette();
  const confirmation = usePendingConfirmation();
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel' } = confirmation;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => resolveConfirmation(false)}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Surface style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text} alwaysBounceVertical={false}>
            <AppText role="heading" size="title" weight="semibold">
              {title}
            </AppText>
            <AppText color="muted">{message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => resolveConfirmation(false)}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant="destructive"
              onPress={() => resolveConfirmation(true)}
              style={styles.button}
            />
          </View>
        </Surface>
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    gap: 20,
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
  text: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: 110, minHeight: 48 },
});
