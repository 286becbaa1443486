import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Glow } from '@/components/Glow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { SegmentPicker } from '@/components/SegmentPicker';
import { LabelCard } from '@/components/timer/LabelCard';
import { TimerControls } from '@/components/timer/TimerControls';
import { TimerDial } from '@/components/timer/TimerDial';
import { TIMER_MODE_LABELS, TIMER_MODES } from '@/constants/timer';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStoreValue } from '@/hooks/useStores';
import { labelInputSchema } from '@/lib/history/sessions';
import { getValidationError } from '@/lib/schemas';
import { SessionSummarySheet } from '@/modals/SessionSummarySheet';

const MODE_OPTIONS = TIMER_MODES.map((mode) => ({ value: mode, label: TIMER_MODE_LABELS[mode] }));

export function PracticeTimerScreen() {
  const isFocused = useIsFocused();
  const status = useStoreValue('timer', ({ run }) => run?.state ?? 'idle');
  const selectedMode = useStoreValue('timer', ({ run, options }) => (run ?? options).mode);
  const updateOptions = useStoreValue('timer', (timer) => timer.updateOptions);
  const labelError = useStoreValue('timer', ({ labelText }) =>
    getValidationError(labelInputSchema, labelText),
  );
  const summarySession = useStoreValue('history', (history) => history.summarySession);
  const closeSummary = useStoreValue('history', (history) => history.closeSummary);
  const sheetSession = useLastNonNull(summarySession);

  return (
    <Screen backdrop={<Glow color="accent" isVisible={status === 'running'} centerY="40%" />}>
      <StackHeader title="Practice Timer" />
      <View style={styles.content}>
        <SegmentPicker
          label="Timer mode"
          options={MODE_OPTIONS}
          value={selectedMode}
          isDisabled={status !== 'idle'}
          onChange={(mode) => updateOptions({ mode })}
        />
        <TimerDial status={status} />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.options, labelError !== undefined && styles.optionsWithError]}
        >
          <LabelCard error={labelError} />
        </ScrollView>
        <TimerControls status={status} isLabelValid={labelError === undefined} />
      </View>
      {sheetSession && (
        <SessionSummarySheet
          isOpen={isFocused && summarySession !== null}
          session={sheetSession}
          onClose={closeSummary}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  // The options shrink before the dial does, down to the height of the label field.
  options: { flexGrow: 0, flexShrink: 100, minHeight: 70, borderRadius: RADIUS.card },
  optionsWithError: { flexShrink: 0 },
});
