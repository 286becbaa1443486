import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListHeading, ListRow } from '@/components/ListRow';
import { KnownTuningsLink } from '@/components/presets/KnownTuningsLink';
import { PresetRow } from '@/components/presets/PresetRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants/tokens';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStoreValue } from '@/hooks/useStores';
import type { TuningPreset } from '@/lib/presets';
import { PresetMenuSheet } from '@/modals/PresetMenuSheet';

function groupPresets(presets: TuningPreset[]) {
  const otherPresets = presets.filter((preset) => !preset.favorite);
  return [
    { title: 'Favorites', presets: presets.filter((preset) => preset.favorite) },
    { title: 'Mine', presets: otherPresets.filter((preset) => !preset.builtIn) },
    { title: 'Built in', presets: otherPresets.filter((preset) => preset.builtIn) },
  ].filter((group) => group.presets.length > 0);
}

export function PresetLibraryScreen() {
  const navigation = useNavigation();
  const allPresets = useStoreValue('presets', (state) => state.presets);
  const selectPreset = useStoreValue('presets', (state) => state.selectPreset);
  const [menuPreset, setMenuPreset] = useState<TuningPreset | null>(null);
  const sheetPreset = useLastNonNull(menuPreset);

  function selectAndGoBack(preset: TuningPreset) {
    void selectPreset(preset.id);
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title="Presets" />
      {/* The key resets the scroll offset, so that a new preset is visible near the top. */}
      <ScrollView key={allPresets.length} showsVerticalScrollIndicator={false}>
        {groupPresets(allPresets).map(({ title, presets }) => (
          <View key={title}>
            <ListHeading title={title} />
            {presets.map((preset, index) => (
              <ListRow key={preset.id} isFirst={index === 0} isLast={index === presets.length - 1}>
                <PresetRow
                  preset={preset}
                  onSelect={() => selectAndGoBack(preset)}
                  onOpenMenu={() => setMenuPreset(preset)}
                />
              </ListRow>
            ))}
          </View>
        ))}
        <View style={styles.moreTunings}>
          <KnownTuningsLink
            label="More tunings"
            onPress={() => navigation.navigate('PresetEditor', { mode: 'template' })}
          />
        </View>
      </ScrollView>
      <Button
        label="New preset"
        icon={Plus}
        onPress={() => navigation.navigate('PresetEditor', { mode: 'create' })}
        style={styles.newButton}
      />
      {sheetPreset && (
        <PresetMenuSheet
          preset={sheetPreset}
          isOpen={menuPreset !== null}
          onClose={() => setMenuPreset(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moreTunings: { paddingTop: SPACING.md },
  newButton: { marginVertical: SPACING.md },
});
