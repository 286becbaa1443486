import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { type ColorToken, MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  iconSize?: number;
  color?: ColorToken;
  isIconFilled?: boolean;
  /** The fill of the circle. The button is transparent without it. */
  backgroundColor?: ColorToken;
  diameter?: number;
}

export function IconButton({
  icon,
  iconSize,
  color,
  isIconFilled,
  backgroundColor,
  diameter = MIN_TOUCH_SIZE,
  style,
  ...touchableProps
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      style={[
        styles.button,
        { width: diameter, height: diameter },
        backgroundColor && { backgroundColor: palette[backgroundColor] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} size={iconSize} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
