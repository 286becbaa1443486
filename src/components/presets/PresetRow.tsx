import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRowText } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatStringNotes, type TuningPreset } from '@/lib/presets';

interface PresetRowProps {
  preset: TuningPreset;
  onSelect: () => void;
  onOpenMenu: () => void;
}

export function PresetRow({ preset, onSelect, onOpenMenu }: PresetRowProps) {
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const isActive = useStoreValue('presets', ({ activePreset }) => activePreset.id === preset.id);
  const toggleFavorite = useStoreValue('presets', (state) => state.toggleFavorite);
  const notes = formatStringNotes(preset.strings, naming);

  return (
    <View style={styles.row}>
      <IconButton
        label={`Favorite ${preset.name}`}
        role="switch"
        isSelected={preset.favorite}
        icon={Star}
        color={preset.favorite ? 'accentInk' : 'muted'}
        isIconFilled={preset.favorite}
        onPress={() => toggleFavorite(preset.id)}
      />
      <Touchable
        label={preset.name}
        hint={notes}
        role="radio"
        isSelected={isActive}
        onPress={onSelect}
        style={styles.selectArea}
      >
        <ListRowText
          title={preset.name}
          titleColor={isActive ? 'accentInk' : 'text'}
          subtitle={notes}
        />
        {isActive && <Icon icon={Check} color="accentInk" />}
      </Touchable>
      <View style={styles.menuSlot}>
        {/* The chromatic preset has no strings to edit or duplicate. */}
        {preset.strings.length > 0 && (
          <IconButton
            label={`Options for ${preset.name}`}
            icon={EllipsisVertical}
            color="muted"
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  selectArea: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  menuSlot: { width: MIN_TOUCH_SIZE },
});
