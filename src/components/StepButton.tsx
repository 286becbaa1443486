import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { isInRange, type NumberRange } from '@/lib/numbers';
import { IconButton } from './IconButton';
import { useControlColor } from './Surface';

interface StepButtonProps {
  label: string;
  step: 1 | -1;
  value: number;
  range: NumberRange;
  diameter?: number;
  onChange: (value: number) => void;
}

const REPEAT_INTERVAL_MS = 70;

/** Changes `value` by one step, and repeats while it is held. */
export function StepButton({ label, step, value, range, diameter, onChange }: StepButtonProps) {
  const controlColor = useControlColor();
  const [isHeld, setIsHeld] = useState(false);
  const canStep = isInRange(value + step, range);

  // A button that becomes disabled while it is held does not report the release.
  const repeatStep = useEffectEvent(() => (canStep ? onChange(value + step) : setIsHeld(false)));

  useEffect(() => {
    if (!isHeld) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      label={label}
      icon={step > 0 ? Plus : Minus}
      backgroundColor={controlColor}
      diameter={diameter}
      isDisabled={!canStep}
      onPress={() => onChange(value + step)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
