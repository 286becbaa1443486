import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';

interface OptionRowProps {
  label: string;
  description?: string;
  /** The control at the end of the row. It wraps below the label when both do not fit. */
  children?: ReactNode;
}

export function OptionRow({ label, description, children }: OptionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText size="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function Divider() {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.line }]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs },
  divider: { height: StyleSheet.hairlineWidth },
});
