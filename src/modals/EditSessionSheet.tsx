import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/tokens';
import { useSessionForm } from '@/hooks/useSessionForm';
import { useStoreValue } from '@/hooks/useStores';
import { formatDayName } from '@/lib/history/days';
import { formatPracticeDuration } from '@/lib/history/duration';
import { formatStartTime, type PracticeSession } from '@/lib/history/sessions';
import { Sheet } from './Sheet';

interface EditSessionSheetProps {
  isOpen: boolean;
  session: PracticeSession;
  /** Resolves with true if the session was deleted. */
  onDelete: (session: PracticeSession) => Promise<boolean>;
  onClose: () => void;
}

export function EditSessionSheet({ isOpen, session, onDelete, onClose }: EditSessionSheetProps) {
  const todayStartsAt = useStoreValue('history', ({ week }) => week.today.startsAt);
  const form = useSessionForm(session, onClose);
  const details = [
    formatDayName(session.startedAt, todayStartsAt),
    formatStartTime(session),
    formatPracticeDuration(session.actualSec),
  ];

  async function deleteSession() {
    if (await onDelete(session)) form.closeForm();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Edit session"
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={form.cancelForm}
    >
      <AppText size="caption" color="muted">
        {details.join(' · ')}
      </AppText>
      <TextField label="Label" returnKeyType="done" {...form.getFieldProps('label')} />
      <TextField label="Note" multiline {...form.getFieldProps('note')} />
      <View style={styles.buttons}>
        <Button
          label="Delete"
          variant="danger"
          onPress={deleteSession}
          style={styles.deleteButton}
        />
        <Button
          label="Save"
          isDisabled={!form.isValid}
          onPress={form.submitForm}
          style={styles.saveButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  deleteButton: { flex: 2 },
  saveButton: { flex: 3 },
});
