import { View, type ViewProps } from 'react-native';
import type { NumberRange } from '@/lib/numbers';

interface AdjustableProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  onStep: (direction: 1 | -1) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents its children to a screen reader as one control that a swipe up or down adjusts. */
export function Adjustable({
  label,
  value,
  valueText,
  range,
  onStep,
  ...viewProps
}: AdjustableProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...viewProps}
    />
  );
}
