import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Surface } from './Surface';

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, denied or error state. It fills the available space and scrolls if it overflows. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {icon && (
        <Surface style={styles.iconCircle}>
          <Icon icon={icon} size={40} strokeWidth={2} color="accentInk" />
        </Surface>
      )}
      <AppText role="heading" size="title" weight="semibold" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.button} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  button: { minWidth: 220, marginTop: SPACING.sm },
});
