import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
  strokeWidth?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
  strokeWidth = 1.5,
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.container}>
      <Glyph
        size={size}
        color={palette[color]}
        fill={isFilled ? palette[color] : 'none'}
        strokeWidth={strokeWidth}
        absoluteStrokeWidth
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
