import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DurationWheel } from '@/components/timer/DurationWheel';
import { formatPracticeDuration } from '@/lib/history/duration';
import { Sheet } from './Sheet';

interface ShortenSessionSheetProps {
  isOpen: boolean;
  elapsedSec: number;
  /** `maxDurationSec` is omitted if the user keeps the whole time. */
  onSave: (maxDurationSec?: number) => void;
  onClose: () => void;
}

const SUGGESTED_MINUTES = 60;
const MAX_WHEEL_MINUTES = 12 * 60;

export function ShortenSessionSheet({
  isOpen,
  elapsedSec,
  onSave,
  onClose,
}: ShortenSessionSheetProps) {
  const [wheelMinutes, setWheelMinutes] = useState(SUGGESTED_MINUTES);
  const maxMinutes = Math.min(MAX_WHEEL_MINUTES, Math.floor(elapsedSec / 60));
  const durationMinutes = Math.min(wheelMinutes, maxMinutes);
  const elapsedText = formatPracticeDuration(elapsedSec);

  return (
    <Sheet isOpen={isOpen} title="Left it running?" onClose={onClose}>
      <AppText color="muted">
        The stopwatch has counted {elapsedText}. If you stopped playing earlier, choose how long you
        practiced.
      </AppText>
      <DurationWheel
        durationMinutes={durationMinutes}
        rangeMinutes={{ min: 1, max: maxMinutes }}
        onChange={setWheelMinutes}
      />
      <Button
        label={`Save ${formatPracticeDuration(durationMinutes * 60)}`}
        onPress={() => onSave(durationMinutes * 60)}
      />
      <Button label={`Keep all ${elapsedText}`} variant="secondary" onPress={() => onSave()} />
    </Sheet>
  );
}
