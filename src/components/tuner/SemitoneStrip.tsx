import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { A4_MIDI } from '@/lib/notes';
import { NoteCircle } from './NoteCircle';

const SEMITONE_OFFSETS = [-2, -1, 0, 1, 2];

/** Replaces the string chips in the chromatic preset: the last note between its neighbors. */
export function SemitoneStrip() {
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  const centerMidi = useStoreValue(
    'tuner',
    ({ tuning, config }) => (tuning.lastTargetMidi ?? A4_MIDI) + config.transpositionSemitones,
  );

  return (
    <View aria-hidden style={styles.strip}>
      {SEMITONE_OFFSETS.map((offset) => (
        <NoteCircle
          key={offset}
          midi={centerMidi + offset}
          diameter={offset === 0 ? 56 : 46}
          status={offset === 0 ? status : undefined}
          isMuted
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: 62,
  },
});
