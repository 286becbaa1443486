import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { TunerSettingsRows } from '@/components/settings/TunerSettingsRows';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote, formatSpokenNote } from '@/lib/noteNames';
import { formatCount } from '@/lib/text';
import { Sheet } from '@/modals/Sheet';

function TargetToneChip() {
  const { noteNaming, transpositionSemitones } = useStoreValue('tuner', (state) => state.config);
  const targetMidi = useStoreValue('tuner', ({ tuning }) => tuning.lastTargetMidi);
  const playTargetTone = useStoreValue('tuner', (state) => state.playTargetTone);
  if (targetMidi === null) return null;
  const writtenMidi = targetMidi + transpositionSemitones;

  return (
    <Chip
      icon={Volume2}
      text={`Hear ${formatNote(writtenMidi, noteNaming)}`}
      label={`Hear ${formatSpokenNote(writtenMidi, noteNaming)}`}
      onPress={playTargetTone}
    />
  );
}

export function TunerFooter() {
  const { a4Hz, toleranceCents } = useStoreValue('tuner', (state) => state.config);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.footer}>
      <Chip
        icon={SlidersHorizontal}
        text={`A4 ${a4Hz} Hz · ±${toleranceCents}¢`}
        label={`Tuner settings, A4 ${a4Hz} Hz, within ${formatCount(toleranceCents, 'cent')}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <TargetToneChip />
      <Sheet isOpen={isSheetOpen} title="Tuner settings" onClose={() => setIsSheetOpen(false)}>
        <TunerSettingsRows />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
});
