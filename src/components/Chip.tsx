import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useControlColor } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps {
  text: string;
  icon?: LucideIcon;
  hasChevron?: boolean;
  isSelected?: boolean;
}

/** The visible part of a chip, without touch handling. */
export function Pill({ text, icon, hasChevron, isSelected }: PillProps) {
  const palette = usePalette();
  const controlColor = useControlColor();

  return (
    <View style={[styles.pill, { backgroundColor: palette[isSelected ? 'accent' : controlColor] }]}>
      {icon && <Icon icon={icon} size={16} color={isSelected ? 'onAccent' : 'accentInk'} />}
      <AppText
        size="label"
        weight="medium"
        color={isSelected ? 'onAccent' : 'text'}
        maxScale={MAX_FIXED_TEXT_SCALE}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
      {hasChevron && <Icon icon={ChevronDown} size={16} color="muted" />}
    </View>
  );
}

interface ChipProps extends PillProps, Pick<TouchableProps, 'onPress' | 'style'> {
  /** The accessible name, where `text` alone is not enough. */
  label?: string;
}

/** A chip that is given `isSelected` is a radio button. */
export function Chip({ label, onPress, style, ...pillProps }: ChipProps) {
  return (
    <Touchable
      label={label ?? pillProps.text}
      role={pillProps.isSelected === undefined ? 'button' : 'radio'}
      isSelected={pillProps.isSelected}
      onPress={onPress}
      style={[styles.touchArea, style]}
    >
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  text: { flexShrink: 1 },
});
