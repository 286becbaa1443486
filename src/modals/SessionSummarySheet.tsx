import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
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

interface LabeledDurationProps {
  label: string;
  durationSec: number;
  color: ColorToken;
}

function LabeledDuration({ label, durationSec, color }: LabeledDurationProps) {
  return (
    <View accessible style={styles.total}>
      <AppText size="caption" weight="medium" color="muted" numberOfLines={1}>
        {label}
      </AppText>
      <AppText size={32} weight="semibold" color={color} maxScale={MAX_FIXED_TEXT_SCALE}>
        {formatPracticeDuration(durationSec)}
      </AppText>
    </View>
  );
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
      <View style={styles.totals}>
        <LabeledDuration
          label={getSessionTitle(session)}
          durationSec={session.actualSec}
          color="accentInk"
        />
        <LabeledDuration label="Today’s total" durationSec={today.totalSec} color="text" />
      </View>
      {isFromEarlierDay && (
        <AppText size="caption" color="muted">
          This session counts toward the day on which it began.
        </AppText>
      )}
      <TextField
        label="Note"
        placeholder="How did it go?"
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
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginBottom: SPACING.xs },
  total: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
