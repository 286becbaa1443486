import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { CHROMATIC_PRESET_ID } from '@/constants/tuner';
import { CHROMATIC_TUNING } from '@/constants/tunings';
import { type PresetDraft, presetDraftSchema, type TuningPreset } from '@/lib/presets';
import type { StoreContext } from './context';

export interface PresetState {
  presets: TuningPreset[];
  activePreset: PresetDraft & { id: string };
  selectPreset: (id: string) => Promise<void>;
  toggleFavorite: (id: string) => Promise<void>;
  /** Updates the preset `id`, or creates one. Resolves with its id, or `null` on failure. */
  savePreset: (draft: PresetDraft, id?: string) => Promise<string | null>;
  deletePreset: (id: string) => Promise<boolean>;
}

const FALLBACK_PRESET = { ...CHROMATIC_TUNING, id: CHROMATIC_PRESET_ID };

export async function createPresetStore({ repository, settings, tryOperation }: StoreContext) {
  function derivePresetFields(presets: TuningPreset[]) {
    const { activePresetId } = settings.getState();
    const activePreset = presets.find(({ id }) => id === activePresetId) ?? FALLBACK_PRESET;
    return { presets, activePreset };
  }

  const storedPresets = await repository.presets.list();

  const store = createStore<PresetState>((set, get) => {
    const findPreset = (id?: string) => get().presets.find((preset) => preset.id === id);

    async function putPreset(preset: TuningPreset): Promise<void> {
      await repository.presets.put(preset);
      const presets = findPreset(preset.id)
        ? get().presets.map((existing) => (existing.id === preset.id ? preset : existing))
        : [...get().presets, preset];
      set(derivePresetFields(presets));
    }

    return {
      ...derivePresetFields(storedPresets),

      selectPreset: (id) => settings.update({ activePresetId: id, hasSelectedPreset: true }),

      async toggleFavorite(id) {
        const preset = findPreset(id);
        if (!preset) return;
        await tryOperation('Couldn’t save that favorite.', () =>
          putPreset({ ...preset, favorite: !preset.favorite }),
        );
      },

      async savePreset(draft, id) {
        const basePreset = findPreset(id) ?? {
          id: uuid.v4(),
          builtIn: false,
          favorite: false,
          createdAt: new Date().toISOString(),
        };
        if (basePreset.builtIn) return null;
        const isSaved = await tryOperation('Couldn’t save the preset.', () =>
          putPreset({ ...basePreset, ...v.parse(presetDraftSchema, draft) }),
        );
        return isSaved ? basePreset.id : null;
      },

      async deletePreset(id) {
        if (findPreset(id)?.builtIn) return false;
        return tryOperation('Couldn’t delete the preset.', async () => {
          await repository.presets.delete(id);
          set(derivePresetFields(get().presets.filter((preset) => preset.id !== id)));
          if (settings.getState().activePresetId === id) {
            await settings.update({ activePresetId: CHROMATIC_PRESET_ID });
          }
        });
      },
    };
  });

  settings.subscribe(() => store.setState(({ presets }) => derivePresetFields(presets)));
  return store;
}
