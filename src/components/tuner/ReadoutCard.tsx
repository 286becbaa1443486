import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { convertMidiToHz } from '@/lib/notes';
import type { Reading, TuningConfig } from '@/lib/tuning/reading';
import { formatCents, formatReadoutHz } from '@/lib/tuning/readoutFormat';
import { PitchTrace } from './PitchTrace';

type ReadingFormatter = (reading: Reading, config: TuningConfig) => string;

const formatHeardHz: ReadingFormatter = ({ pitch }, { a4Hz }) =>
  formatReadoutHz(convertMidiToHz(pitch, a4Hz));
const formatTargetHz: ReadingFormatter = ({ targetMidi }, { a4Hz }) =>
  formatReadoutHz(convertMidiToHz(targetMidi, a4Hz));
const formatOffset: ReadingFormatter = ({ cents }, { toleranceCents }) =>
  formatCents(cents, toleranceCents);

interface LiveValueProps {
  formatValue: ReadingFormatter;
  color?: ColorToken;
}

/** The only component that renders for each audio frame. */
function LiveValue({ formatValue, color }: LiveValueProps) {
  const text = useStoreValue(
    'tuner',
    ({ tuning: { reading }, config }) => reading && formatValue(reading, config),
  );
  return (
    <AppText
      size="title"
      weight="semibold"
      color={text ? color : 'muted'}
      isTabular
      maxScale={MAX_FIXED_TEXT_SCALE}
    >
      {text ?? '–'}
    </AppText>
  );
}

function Readout({ label, ...valueProps }: LiveValueProps & { label: string }) {
  return (
    <View accessible style={styles.readout}>
      <LiveValue {...valueProps} />
      <AppText size="caption" color="muted" maxScale={MAX_FIXED_TEXT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

export function ReadoutCard({ hasTrace }: { hasTrace: boolean }) {
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);

  return (
    <Card style={hasTrace ? styles.card : styles.compactCard}>
      <View style={styles.readouts}>
        <Readout label="Heard, Hz" formatValue={formatHeardHz} />
        <Readout label="Cents" formatValue={formatOffset} color={status} />
        <Readout label="Target, Hz" formatValue={formatTargetHz} />
      </View>
      {hasTrace && <PitchTrace />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  compactCard: { paddingVertical: SPACING.sm },
  readouts: { flexDirection: 'row' },
  readout: { flex: 1, alignItems: 'center' },
});
