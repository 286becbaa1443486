import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { OptionRow } from '@/components/OptionRow';
import { KnownTuningsLink } from '@/components/presets/KnownTuningsLink';
import { StringListEditor } from '@/components/presets/StringListEditor';
import { Screen } from '@/components/Screen';
import { HeaderButton, StackHeader } from '@/components/ScreenHeader';
import { Select } from '@/components/Select';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/tokens';
import { INSTRUMENT_LABELS, KNOWN_TUNINGS } from '@/constants/tunings';
import { usePresetForm } from '@/hooks/usePresetForm';
import { type PresetDraft, STRING_INSTRUMENTS } from '@/lib/presets';
import { KnownTuningsSheet } from '@/modals/KnownTuningsSheet';
import type { RootStackParams } from '@/navigation/routes';

const INSTRUMENT_OPTIONS = STRING_INSTRUMENTS.map((value) => ({
  value,
  label: INSTRUMENT_LABELS[value],
}));

export function PresetEditorScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParams, 'PresetEditor'>) {
  const { draft, nameError, stringsError, canSave, updateDraft, saveDraft, deletePreset } =
    usePresetForm(params);
  const [isSheetOpen, setIsSheetOpen] = useState(params.mode === 'template');
  const scrollRef = useRef<ScrollView>(null);

  function submitForm() {
    if (nameError || draft.name === '') scrollRef.current?.scrollTo({ y: 0 });
    void saveDraft();
  }

  function applyKnownTuning(tuning: PresetDraft) {
    const hasTypedName =
      draft.name.trim() !== '' && !KNOWN_TUNINGS.some(({ name }) => name === draft.name);
    updateDraft(hasTypedName ? { ...tuning, name: draft.name } : tuning);
    setIsSheetOpen(false);
  }

  return (
    <Screen coversTabBar>
      <StackHeader
        title={params.mode === 'edit' ? 'Edit preset' : 'New preset'}
        backAction={<HeaderButton label="Cancel" onPress={navigation.goBack} />}
        action={<HeaderButton label="Save" isDisabled={!canSave} onPress={submitForm} />}
      />
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View style={styles.fields}>
          <KnownTuningsLink
            label="Start from a known tuning"
            onPress={() => setIsSheetOpen(true)}
          />
          <TextField
            label="Name"
            placeholder="Open C, Grandpa’s fiddle…"
            value={draft.name}
            error={nameError}
            returnKeyType="done"
            onChangeText={(name) => updateDraft({ name })}
          />
          <Card>
            <OptionRow label="Instrument">
              <Select
                label="Instrument"
                options={INSTRUMENT_OPTIONS}
                value={draft.instrument}
                onChange={(instrument) => updateDraft({ instrument })}
              />
            </OptionRow>
          </Card>
        </View>
        <StringListEditor
          strings={draft.strings}
          error={stringsError}
          onChange={(strings) => updateDraft({ strings })}
        />
        {params.mode === 'edit' && (
          <Button
            label="Delete preset"
            variant="danger"
            icon={Trash}
            onPress={deletePreset}
            style={styles.deleteButton}
          />
        )}
      </ScrollView>
      <KnownTuningsSheet
        isOpen={isSheetOpen}
        onSelect={applyKnownTuning}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  fields: { gap: SPACING.md },
  deleteButton: { marginTop: SPACING.xl },
});
