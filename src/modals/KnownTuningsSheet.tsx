import { StyleSheet, View } from 'react-native';
import { ListHeading, ListRowText } from '@/components/ListRow';
import { Divider } from '@/components/OptionRow';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { INSTRUMENT_LABELS, KNOWN_TUNINGS } from '@/constants/tunings';
import { useStoreValue } from '@/hooks/useStores';
import { formatStringNotes, type PresetDraft, STRING_INSTRUMENTS } from '@/lib/presets';
import { Sheet } from './Sheet';

interface KnownTuningsSheetProps {
  isOpen: boolean;
  onSelect: (tuning: PresetDraft) => void;
  onClose: () => void;
}

export function KnownTuningsSheet({ isOpen, onSelect, onClose }: KnownTuningsSheetProps) {
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);

  function renderTuning(tuning: PresetDraft) {
    const notes = formatStringNotes(tuning.strings, naming);
    return (
      <View key={tuning.name}>
        <Divider />
        <Touchable
          label={tuning.name}
          hint={notes}
          onPress={() => onSelect(tuning)}
          style={styles.row}
        >
          <ListRowText title={tuning.name} subtitle={notes} />
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet isOpen={isOpen} title="Known tunings" onClose={onClose}>
      {STRING_INSTRUMENTS.map((instrument) => (
        <View key={instrument}>
          <ListHeading title={INSTRUMENT_LABELS[instrument]} />
          {KNOWN_TUNINGS.filter((tuning) => tuning.instrument === instrument).map(renderTuning)}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
});
