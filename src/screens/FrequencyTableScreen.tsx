import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { FrequencyColumnHeadings, FrequencyRow } from '@/components/tone/FrequencyRow';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote } from '@/lib/noteNames';
import { A4_MIDI } from '@/lib/notes';
import { searchNotes } from '@/lib/tone/noteSearch';
import type { ToolsStackParams } from '@/navigation/routes';

const ROW_COUNT_ABOVE_A4 = 4;
const EXAMPLE_MIDI = 61;

export function FrequencyTableScreen({
  navigation,
}: NativeStackScreenProps<ToolsStackParams, 'FrequencyTable'>) {
  const a4Hz = useStoreValue('settings', (settings) => settings.a4Hz);
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const updateToneConfig = useStoreValue('tone', (state) => state.updateConfig);
  const [query, setQuery] = useState('');
  const notes = searchNotes(query, naming, a4Hz);
  const isSearching = query.trim() !== '';

  function openNote(midi: number) {
    Keyboard.dismiss();
    void updateToneConfig({ mode: 'note', midi });
    navigation.navigate('ToneGenerator');
  }

  return (
    <Screen>
      <StackHeader title="Frequency Table" />
      <TextField
        label="Search notes"
        icon={Search}
        placeholder="Note or Hz"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        accessory={
          query !== '' && (
            <IconButton label="Clear search" icon={X} color="muted" onPress={() => setQuery('')} />
          )
        }
      />
      {notes.length === 0 ? (
        <EmptyState
          title="No matching note"
          message={`Try a note such as ${formatNote(EXAMPLE_MIDI, naming)}, or a frequency such as ${a4Hz}.`}
        />
      ) : (
        <>
          <FrequencyColumnHeadings />
          <View style={styles.list}>
            <FlashList
              // A new result starts at its own initial row, not at the previous scroll offset.
              key={notes.join()}
              data={notes}
              keyExtractor={String}
              initialScrollIndex={isSearching ? 0 : notes.indexOf(A4_MIDI) - ROW_COUNT_ABOVE_A4}
              onScrollBeginDrag={() => Keyboard.dismiss()}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item: midi, index }) => (
                <ListRow isFirst={index === 0} isLast={index === notes.length - 1}>
                  <FrequencyRow midi={midi} onPress={() => openNote(midi)} />
                </ListRow>
              )}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: SPACING.md, borderRadius: RADIUS.card, overflow: 'hidden' },
});
