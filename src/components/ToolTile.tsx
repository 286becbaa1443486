import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToolTileProps {
  title: string;
  description: string;
  icon: LucideIcon;
  onPress: () => void;
}

const MIN_TILE_WIDTH = 136;

export function ToolTile({ title, description, icon, onPress }: ToolTileProps) {
  const palette = usePalette();
  const minWidth = MIN_TILE_WIDTH * useTextScale();

  return (
    <Touchable
      label={title}
      hint={description}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: palette.card, minWidth }]}
    >
      <Icon icon={icon} size={30} strokeWidth={1.75} color="accentInk" />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        <AppText size="caption" color="muted">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: 132,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { gap: SPACING.xs },
});
