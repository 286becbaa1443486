import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import type { NumberRange } from '@/lib/numbers';
import { StepButton } from './StepButton';

interface StepperProps {
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  range: NumberRange;
  onChange: (value: number) => void;
  children: ReactNode;
}

const BUTTON_DIAMETER = 56;

/** A screen's main reading between a minus and a plus button. */
export function Stepper({ decrementLabel, incrementLabel, children, ...valueProps }: StepperProps) {
  return (
    <View style={styles.row}>
      <StepButton label={decrementLabel} step={-1} diameter={BUTTON_DIAMETER} {...valueProps} />
      {children}
      <StepButton label={incrementLabel} step={1} diameter={BUTTON_DIAMETER} {...valueProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
