import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, RADIUS, SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { Divider } from './OptionRow';
import { Surface } from './Surface';

interface ListRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that a virtualized list can draw a group of rows as a single card. */
export function ListRow({ isFirst, isLast, children }: ListRowProps) {
  return (
    <Surface style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && (
        <View style={styles.dividerInset}>
          <Divider />
        </View>
      )}
      {children}
    </Surface>
  );
}

interface ListRowTextProps {
  title: string;
  subtitle: string;
  titleColor?: ColorToken;
  subtitleColor?: ColorToken;
}

export function ListRowText({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'muted',
}: ListRowTextProps) {
  return (
    <View style={styles.text}>
      <AppText color={titleColor}>{title}</AppText>
      <AppText size="caption" color={subtitleColor}>
        {subtitle}
      </AppText>
    </View>
  );
}

export function ListHeading({ title }: { title: string }) {
  return (
    <AppText role="heading" size="caption" weight="medium" color="muted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  dividerInset: { paddingHorizontal: SPACING.lg },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
