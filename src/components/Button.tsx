import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useControlColor } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress' | 'style'> {
  /** `danger` has red text, and `destructive` is filled with red. */
  variant?: 'primary' | 'secondary' | 'danger' | 'destructive';
  icon?: LucideIcon;
  isIconFilled?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  isIconFilled,
  style,
  ...touchableProps
}: ButtonProps) {
  const palette = usePalette();
  const controlColor = useControlColor();
  const variantColors: Record<typeof variant, { fill: ColorToken; ink: ColorToken }> = {
    primary: { fill: 'accent', ink: 'onAccent' },
    secondary: { fill: controlColor, ink: 'text' },
    danger: { fill: controlColor, ink: 'danger' },
    destructive: { fill: 'danger', ink: 'onStatus' },
  };
  const { fill, ink } = variantColors[variant];

  return (
    <Touchable
      style={[styles.button, { backgroundColor: palette[fill] }, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} size={20} color={ink} isFilled={isIconFilled} />}
      <AppText
        weight="semibold"
        color={ink}
        isCentered
        maxScale={MAX_FIXED_TEXT_SCALE}
        style={styles.label}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
