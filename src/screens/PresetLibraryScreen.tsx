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
  // The preset is kept after the menu closes, so its content stays during the closing animation.
  const [menu, setMenu] = useState<{ preset: TuningPreset; isOpen: boolean } | null>(null);

  function selectAndGoBack(preset: TuningPreset) {
    void selectPreset(preset.id);
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title="Presets" />
      <ScrollView showsVerticalScrollIndicator={false}>
        {groupPresets(allPresets).map(({ title, presets }) => (
          <View key={title}>
            <ListHeading title={title} />
            {presets.map((preset, index) => (
              <ListRow key={preset.id} isFirst={index === 0} isLast={index === presets.length - 1}>
                <PresetRow
                  preset={preset}
                  onSelect={() => selectAndGoBack(preset)}
                  onOpenMenu={() => setMenu({ preset, isOpen: true })}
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
      {menu && <PresetMenuSheet {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moreTunings: { paddingTop: SPACING.md },
  newButton: { marginVertical: SPACING.md },
});
