import type { TuningPreset } from '@/lib/presets';
import { requestConfirmation } from '@/modals/ConfirmDialog';
import { useStoreValue } from './useStores';

/** Returns a function that asks first, and resolves with true if the preset was deleted. */
export function usePresetDeletion() {
  const deletePreset = useStoreValue('presets', (state) => state.deletePreset);

  return async function confirmAndDeletePreset(preset: TuningPreset): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this preset?',
      message: `“${preset.name}” will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    return isConfirmed && deletePreset(preset.id);
  };
}
