import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DurationWheel } from '@/components/timer/DurationWheel';
import { COUNTDOWN_RANGE_MINUTES, QUICK_DURATIONS_MINUTES } from '@/constants/timer';
import { SPACING } from '@/constants/tokens';
import { formatPracticeDuration } from '@/lib/history/duration';
import { Sheet } from './Sheet';

interface DurationFormProps {
  durationMinutes: number;
  onSelect: (durationMinutes: number) => void;
}

function DurationForm({ durationMinutes, onSelect }: DurationFormProps) {
  const [wheelMinutes, setWheelMinutes] = useState(durationMinutes);

  function selectQuickDuration(minutes: number) {
    setWheelMinutes(minutes);
    onSelect(minutes);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Quick durations" style={styles.chips}>
        {QUICK_DURATIONS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            text={formatPracticeDuration(minutes * 60)}
            isSelected={minutes === wheelMinutes}
            onPress={() => selectQuickDuration(minutes)}
            style={styles.chip}
          />
        ))}
      </View>
      <DurationWheel
        durationMinutes={wheelMinutes}
        rangeMinutes={COUNTDOWN_RANGE_MINUTES}
        onChange={setWheelMinutes}
      />
      <Button
        label={`Set ${formatPracticeDuration(wheelMinutes * 60)}`}
        onPress={() => onSelect(wheelMinutes)}
      />
    </>
  );
}

export function CountdownDurationSheet({
  isOpen,
  onClose,
  ...formProps
}: DurationFormProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} title="Duration" onClose={onClose}>
      <DurationForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  chip: { flexGrow: 1, flexBasis: '30%' },
});
