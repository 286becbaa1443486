import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { useStoreValue } from '@/hooks/useStores';
import { formatPracticeDuration } from '@/lib/history/duration';
import { CountdownDurationSheet } from '@/modals/CountdownDurationSheet';

export function DurationChip() {
  const durationMinutes = useStoreValue('timer', ({ options }) => options.durationMinutes);
  const updateOptions = useStoreValue('timer', (timer) => timer.updateOptions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const durationText = formatPracticeDuration(durationMinutes * 60);

  function selectDuration(selectedMinutes: number) {
    setIsSheetOpen(false);
    void updateOptions({ durationMinutes: selectedMinutes });
  }

  return (
    <>
      <Chip
        label={`Duration, ${durationText}`}
        text={durationText}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <CountdownDurationSheet
        isOpen={isSheetOpen}
        durationMinutes={durationMinutes}
        onSelect={selectDuration}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
