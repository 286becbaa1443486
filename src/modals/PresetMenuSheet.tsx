import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { usePresetDeletion } from '@/hooks/usePresetDeletion';
import type { TuningPreset } from '@/lib/presets';
import { Sheet } from './Sheet';

interface PresetMenuSheetProps {
  preset: TuningPreset;
  isOpen: boolean;
  onClose: () => void;
}

export function PresetMenuSheet({ preset, isOpen, onClose }: PresetMenuSheetProps) {
  const navigation = useNavigation();
  const confirmAndDeletePreset = usePresetDeletion();

  function openEditor(mode: 'edit' | 'duplicate') {
    onClose();
    navigation.navigate('PresetEditor', { mode, presetId: preset.id });
  }

  async function deletePreset() {
    if (await confirmAndDeletePreset(preset)) onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={preset.name} onClose={onClose}>
      {!preset.builtIn && (
        <Button label="Edit" variant="secondary" icon={Pencil} onPress={() => openEditor('edit')} />
      )}
      <Button
        label="Duplicate"
        variant="secondary"
        icon={Copy}
        onPress={() => openEditor('duplicate')}
      />
      {!preset.builtIn && (
        <Button label="Delete" variant="danger" icon={Trash} onPress={deletePreset} />
      )}
    </Sheet>
  );
}
