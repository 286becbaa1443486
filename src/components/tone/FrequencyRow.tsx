import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote, formatSpokenNote } from '@/lib/noteNames';
import { A4_MIDI, convertMidiToHz } from '@/lib/notes';
import { formatEnharmonicNote, formatFrequency } from '@/lib/tone/format';

/** The largest text scale at which three columns fit a 320-point screen. */
const MAX_CELL_TEXT_SCALE = 1.5;
const CHEVRON_SIZE = 18;

function Cell(props: AppTextProps) {
  return <AppText isTabular maxScale={MAX_CELL_TEXT_SCALE} {...props} />;
}

export function FrequencyColumnHeadings() {
  return (
    <View aria-hidden style={styles.headings}>
      <Cell size="caption" weight="medium" color="muted" style={styles.noteColumn}>
        Note
      </Cell>
      <Cell size="caption" weight="medium" color="muted" style={styles.hzColumn}>
        Hz
      </Cell>
      <Cell size="caption" weight="medium" color="muted" style={styles.midiColumn}>
        MIDI
      </Cell>
    </View>
  );
}

export function FrequencyRow({ midi, onPress }: { midi: number; onPress: () => void }) {
  const a4Hz = useStoreValue('settings', (settings) => settings.a4Hz);
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const hz = convertMidiToHz(midi, a4Hz);
  const color = midi === A4_MIDI ? 'accentInk' : 'text';

  return (
    <Touchable
      label={`${formatSpokenNote(midi, naming)}, ${formatFrequency(hz)}, MIDI ${midi}`}
      hint="Opens the Tone Generator"
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.noteColumn, styles.noteNames]}>
        <Cell weight="semibold" color={color}>
          {formatNote(midi, naming)}
        </Cell>
        <Cell size="caption" color="muted">
          {formatEnharmonicNote(midi, naming)}
        </Cell>
      </View>
      <Cell color={color} style={styles.hzColumn}>
        {hz.toFixed(2)}
      </Cell>
      <Cell color="muted" style={styles.midiColumn}>
        {midi}
      </Cell>
      <Icon icon={ChevronRight} size={CHEVRON_SIZE} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md + CHEVRON_SIZE,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  noteColumn: { flex: 1 },
  noteNames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  hzColumn: { textAlign: 'right' },
  midiColumn: { width: 64, marginRight: SPACING.sm, textAlign: 'right' },
});
