import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { type Accidental, formatSpokenNote, spellNote } from '@/lib/noteNames';
import { AppText } from './AppText';

// Rubik has no accidentals, and the system's fallback glyphs are too light at this size.
const ACCIDENTAL_PATHS: Record<Accidental, string> = {
  '♯': 'M6 3h3.2v37H6zM14.8 0H18v37h-3.2zM1 12.5l22-5.5v5.5L1 18zM1 27.5l22-5.5v5.5L1 33z',
  '♭': 'M3 0h3.4v19c5-5 15-4.5 15 3.5c0 7-9 13-18.4 17.5zM6.4 24v10c5-3 9.6-7.5 9.6-11c0-4.5-6-4-9.6 1z',
};

/** A large note name with its accidental and octave, in the user's note names. */
export function NoteReadout({ midi, fontSize }: { midi: number; fontSize: number }) {
  const palette = usePalette();
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const { baseName, accidental, octave } = spellNote(midi, naming);
  const nameSize = naming === 'solfege' ? fontSize * 0.72 : fontSize;

  return (
    <View accessible role="img" aria-label={formatSpokenNote(midi, naming)} style={styles.row}>
      <AppText size={nameSize} weight="semibold" maxScale={1}>
        {baseName}
      </AppText>
      <View style={[styles.suffix, { paddingBottom: nameSize * 0.15 }]}>
        {accidental && (
          <Svg width={nameSize * 0.24} height={nameSize * 0.4} viewBox="0 0 24 40">
            <Path d={ACCIDENTAL_PATHS[accidental]} fill={palette.text} />
          </Svg>
        )}
        <AppText size={nameSize * 0.36} weight="semibold" color="muted" maxScale={1}>
          {octave}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  suffix: { alignItems: 'center', justifyContent: 'flex-end' },
});
