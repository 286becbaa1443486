import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';

interface CardProps {
  title?: string;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card has horizontal padding only, because rows have their own vertical padding. */
export function Card({ title, icon, style, children }: CardProps) {
  return (
    <Surface style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          {icon && <Icon icon={icon} size={24} color="accentInk" />}
          <AppText role="heading" weight="semibold" style={styles.title}>
            {title}
          </AppText>
        </View>
      )}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
