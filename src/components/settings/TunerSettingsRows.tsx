import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import type { ChoiceOption } from '@/components/choice';
import { Divider, OptionRow } from '@/components/OptionRow';
import { Select } from '@/components/Select';
import { StepButton } from '@/components/StepButton';
import { SPACING } from '@/constants/tokens';
import { A4_RANGE_HZ, SMOOTHING_RANGE, TOLERANCE_RANGE_CENTS } from '@/constants/tuner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { NoteNaming } from '@/lib/noteNames';
import { TRANSPOSITIONS } from '@/lib/settings';
import { formatCount } from '@/lib/text';
import { formatTranspositionKey } from '@/lib/transposition';
import { SliderRow } from './SliderRow';

const NOTE_NAMING_OPTIONS: ChoiceOption<NoteNaming>[] = [
  { value: 'sharps', label: 'Sharps (C♯)' },
  { value: 'flats', label: 'Flats (D♭)' },
  { value: 'solfege', label: 'Do Re Mi' },
  { value: 'german', label: 'German (H)' },
];

function listTranspositionOptions(naming: NoteNaming) {
  return TRANSPOSITIONS.map((value) => ({
    value,
    label: value === 'C' ? 'None' : formatTranspositionKey(value, naming),
  }));
}

/** Shown both in Settings and in the tuner's own sheet. */
export function TunerSettingsRows() {
  const settings = useStoreValue('settings', (state) => state);
  const { update } = useStores().settings;
  const a4Props = {
    value: settings.a4Hz,
    range: A4_RANGE_HZ,
    onChange: (a4Hz: number) => update({ a4Hz }),
  };
  useAnnouncement(`${settings.a4Hz} Hz`);

  return (
    <View>
      <OptionRow label="A4 reference">
        <View style={styles.stepper}>
          <StepButton label="Lower A4" step={-1} {...a4Props} />
          <AppText weight="semibold" color="accentInk" isTabular>
            {settings.a4Hz} Hz
          </AppText>
          <StepButton label="Raise A4" step={1} {...a4Props} />
        </View>
      </OptionRow>
      <Divider />
      <SliderRow
        label="In-tune tolerance"
        value={settings.toleranceCents}
        valueText={`±${formatCount(settings.toleranceCents, 'cent')}`}
        range={TOLERANCE_RANGE_CENTS}
        onChange={(toleranceCents) => update({ toleranceCents })}
      />
      <Divider />
      <SliderRow
        label="Needle smoothing"
        value={settings.smoothing}
        valueText={String(settings.smoothing)}
        range={SMOOTHING_RANGE}
        accessibilityStep={5}
        onChange={(smoothing) => update({ smoothing })}
      />
      <Divider />
      <OptionRow label="Note names">
        <Select
          label="Note names"
          options={NOTE_NAMING_OPTIONS}
          value={settings.noteNaming}
          onChange={(noteNaming) => update({ noteNaming })}
        />
      </OptionRow>
      <Divider />
      <OptionRow label="Transposition" description="Chromatic preset only">
        <Select
          label="Transposition"
          options={listTranspositionOptions(settings.noteNaming)}
          value={settings.transposition}
          onChange={(transposition) => update({ transposition })}
        />
      </OptionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
