import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable, type TouchableProps } from './Touchable';

interface HeaderProps {
  title: ReactNode;
  /** A control at the end of the header. */
  action?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, action }: HeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        size="heading"
        weight="semibold"
        maxScale={MAX_FIXED_TEXT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

/** The header of a pushed screen. `backAction` replaces its back arrow. */
export function StackHeader({
  title,
  action,
  backAction,
}: HeaderProps & { backAction?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.startSlot}>
        {backAction ?? (
          <IconButton
            label="Back"
            icon={ArrowLeft}
            iconSize={26}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
      </View>
      <AppText
        role="heading"
        size="title"
        weight="semibold"
        maxScale={MAX_FIXED_TEXT_SCALE}
        numberOfLines={1}
      >
        {title}
      </AppText>
      <View style={styles.endSlot}>{action}</View>
    </View>
  );
}

export function HeaderButton(props: Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress'>) {
  return (
    <Touchable style={styles.headerButton} {...props}>
      <AppText weight="medium" color="accentInk" maxScale={MAX_FIXED_TEXT_SCALE} numberOfLines={1}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
  },
  tabTitle: { flexShrink: 0, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  startSlot: { flex: 1, alignItems: 'flex-start' },
  endSlot: { flex: 1, alignItems: 'flex-end' },
  backButton: { alignItems: 'flex-start' },
  headerButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
