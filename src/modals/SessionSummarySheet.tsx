import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider, OptionRow } from '@/components/OptionRow';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/tokens';
import { useSessionForm } from '@/hooks/useSessionForm';
import { useWeekTotals } from '@/hooks/useWeekTotals';
import { formatPracticeDuration } from '@/lib/history/duration';
import { getSessionTitle, type PracticeSession } from '@/lib/history/sessions';
import { Sheet } from './Sheet';

interface SessionSummarySheetProps {
  isOpen: boolean;
  session: PracticeSession;
  onClose: () => void;
}

export function SessionSummarySheet({ isOpen, session, onClose }: SessionSummarySheetProps) {
  const { today } = useWeekTotals();
  const form = useSessionForm(session, onClose);
  const isFromEarlierDay = session.startedAt < today.startsAt;

  return (
    <Sheet
      isOpen={isOpen}
      title="Session saved"
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={form.cancelForm}
    >
      <View style={styles.reading}>
        <AppText size={48} weight="semibold" color="accentInk" maxScale={1} isCentered>
          {formatPracticeDuration(session.actualSec)}
        </AppText>
        <AppText color="muted" isCentered>
          {getSessionTitle(session)}
          {session.completed && ' · Completed'}
        </AppText>
      </View>
      <View>
        <Divider />
        <OptionRow
          label="Today’s total"
          description={isFromEarlierDay ? 'This session counts on the day it began.' : undefined}
        >
          <AppText weight="semibold">{formatPracticeDuration(today.totalSec)}</AppText>
        </OptionRow>
        <Divider />
      </View>
      <TextField
        label="Note"
        placeholder="What went well? What needs work?"
        multiline
        {...form.getFieldProps('note')}
      />
      <Button
        label={form.hasUnsavedChanges ? 'Save note' : 'Done'}
        isDisabled={!form.isValid}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reading: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
