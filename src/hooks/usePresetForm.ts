import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MAX_PRESET_NAME_LENGTH } from '@/constants/tuner';
import { GUITAR_TUNING } from '@/constants/tunings';
import { type PresetDraft, presetDraftSchema } from '@/lib/presets';
import { getValidationError } from '@/lib/schemas';
import { truncateText } from '@/lib/text';
import { requestDiscardConfirmation } from '@/modals/ConfirmDialog';
import type { PresetEditorParams } from '@/navigation/routes';
import { usePresetDeletion } from './usePresetDeletion';
import { useStores } from './useStores';

const COPY_SUFFIX = ' copy';

function createDraft(sourcePreset: PresetDraft | undefined, isCopy: boolean): PresetDraft {
  if (!sourcePreset) return { ...GUITAR_TUNING, name: '' };
  const { name, instrument, strings } = sourcePreset;
  const copyName = truncateText(name, MAX_PRESET_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return { name: isCopy ? copyName : name, instrument, strings };
}

/** The state of the preset editor. It asks before the screen closes with unsaved changes. */
export function usePresetForm(params: PresetEditorParams) {
  const navigation = useNavigation();
  const presetStore = useStores().presets;
  const confirmAndDeletePreset = usePresetDeletion();
  const [sourcePreset] = useState(() =>
    presetStore.getState().presets.find(({ id }) => 'presetId' in params && id === params.presetId),
  );
  const editedPreset = params.mode === 'edit' ? sourcePreset : undefined;
  const initialDraft = createDraft(sourcePreset, params.mode === 'duplicate');
  const [draft, setDraft] = useState(initialDraft);
  const [phase, setPhase] = useState<'editing' | 'rejected' | 'saving' | 'done'>('editing');

  const nameError = getValidationError(presetDraftSchema.entries.name, draft.name);
  const stringsError = getValidationError(presetDraftSchema.entries.strings, draft.strings);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  usePreventRemove(hasChanges && phase !== 'done', async ({ data }) => {
    if (await requestDiscardConfirmation()) navigation.dispatch(data.action);
  });

  // The screen closes after a render, in which the guard above has been disabled.
  useEffect(() => {
    if (phase === 'done') navigation.goBack();
  }, [phase, navigation]);

  async function saveDraft(): Promise<void> {
    if (nameError || stringsError) {
      setPhase('rejected');
      return;
    }
    setPhase('saving');
    const { savePreset, selectPreset } = presetStore.getState();
    const savedId = await savePreset(draft, editedPreset?.id);
    if (savedId !== null && !editedPreset) await selectPreset(savedId);
    setPhase(savedId === null ? 'rejected' : 'done');
  }

  async function deletePreset(): Promise<void> {
    if (editedPreset && (await confirmAndDeletePreset(editedPreset))) setPhase('done');
  }

  return {
    draft,
    // A new preset's name starts blank, which is an error only after an attempt to save.
    nameError: phase === 'editing' && draft.name === '' ? undefined : nameError,
    stringsError,
    canSave: phase === 'editing' || phase === 'rejected',
    updateDraft: (changes: Partial<PresetDraft>) => setDraft({ ...draft, ...changes }),
    saveDraft,
    deletePreset,
  };
}
