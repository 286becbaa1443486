import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { ChoiceOption } from '@/components/choice';
import { Divider, OptionRow } from '@/components/OptionRow';
import { SegmentPicker } from '@/components/SegmentPicker';
import { Select } from '@/components/Select';
import { VolumeRow } from '@/components/VolumeRow';
import { OCTAVE_RANGE } from '@/constants/tone';
import { useStoreValue } from '@/hooks/useStores';
import { formatPitchClass } from '@/lib/noteNames';
import { convertMidiToNote, convertNoteToMidi, type Note, PITCH_CLASSES } from '@/lib/notes';
import { listIntegers } from '@/lib/numbers';
import type { Waveform } from '@/lib/tone/config';

const OCTAVE_OPTIONS = listIntegers(OCTAVE_RANGE).map((octave) => ({
  value: octave,
  label: String(octave),
}));

const WAVEFORM_OPTIONS: ChoiceOption<Waveform>[] = [
  { value: 'sine', label: 'Sine' },
  { value: 'triangle', label: 'Triangle' },
];

function NoteRow({ midi, onChange }: { midi: number; onChange: (midi: number) => void }) {
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const selectedNote = convertMidiToNote(midi);
  const pitchClassOptions = PITCH_CLASSES.map((pitchClass) => ({
    value: pitchClass,
    label: formatPitchClass(pitchClass, naming),
  }));

  function changeNote(changes: Partial<Note>) {
    onChange(convertNoteToMidi({ ...selectedNote, ...changes }));
  }

  return (
    <OptionRow label="Note">
      <Select
        label="Note"
        options={pitchClassOptions}
        value={selectedNote.note}
        onChange={(note) => changeNote({ note })}
      />
      <Select
        label="Octave"
        options={OCTAVE_OPTIONS}
        value={selectedNote.octave}
        onChange={(octave) => changeNote({ octave })}
      />
    </OptionRow>
  );
}

export function ToneOptions({ onEditFrequency }: { onEditFrequency: () => void }) {
  const config = useStoreValue('tone', (state) => state.config);
  const updateConfig = useStoreValue('tone', (state) => state.updateConfig);

  return (
    <Card>
      {config.mode === 'note' ? (
        <NoteRow midi={config.midi} onChange={(midi) => updateConfig({ midi })} />
      ) : (
        <OptionRow label="Frequency">
          <Chip
            label={`Frequency, ${config.frequencyHz} Hz`}
            text={`${config.frequencyHz} Hz`}
            icon={Pencil}
            onPress={onEditFrequency}
          />
        </OptionRow>
      )}
      <Divider />
      <OptionRow label="Waveform">
        <SegmentPicker
          label="Waveform"
          options={WAVEFORM_OPTIONS}
          value={config.waveform}
          onChange={(waveform) => updateConfig({ waveform })}
          style={styles.waveformPicker}
        />
      </OptionRow>
      <Divider />
      <VolumeRow volume={config.volume} onChange={(volume) => updateConfig({ volume })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  waveformPicker: { width: 172 },
});
