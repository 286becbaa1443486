import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Select } from '@/components/Select';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatPitchClass } from '@/lib/noteNames';
import { type Note, PITCH_CLASSES } from '@/lib/notes';
import { clampToRange, listIntegers } from '@/lib/numbers';
import { getDetectableOctaves } from '@/lib/stringEditing';

interface StringRowProps {
  stringNumber: number;
  isLast: boolean;
  value: Note;
  onChange: (value: Note) => void;
  onMove: (offset: 1 | -1) => void;
  onRemove: () => void;
}

export function StringRow({
  stringNumber,
  isLast,
  value,
  onChange,
  onMove,
  onRemove,
}: StringRowProps) {
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const noteOptions = PITCH_CLASSES.map((note) => ({
    value: note,
    label: formatPitchClass(note, naming),
  }));
  const octaveOptions = listIntegers(getDetectableOctaves(value.note)).map((octave) => ({
    value: octave,
    label: String(octave),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.pickers}>
        <AppText
          size="caption"
          color="muted"
          isTabular
          isCentered
          maxScale={1}
          style={styles.stringNumber}
        >
          {stringNumber}
        </AppText>
        <Select
          label={`String ${stringNumber} note`}
          options={noteOptions}
          value={value.note}
          onChange={(note) =>
            onChange({ note, octave: clampToRange(value.octave, getDetectableOctaves(note)) })
          }
        />
        <Select
          label={`String ${stringNumber} octave`}
          options={octaveOptions}
          value={value.octave}
          onChange={(octave) => onChange({ ...value, octave })}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          label={`Move string ${stringNumber} up`}
          icon={ArrowUp}
          iconSize={20}
          isDisabled={stringNumber === 1}
          onPress={() => onMove(-1)}
        />
        <IconButton
          label={`Move string ${stringNumber} down`}
          icon={ArrowDown}
          iconSize={20}
          isDisabled={isLast}
          onPress={() => onMove(1)}
        />
        <IconButton
          label={`Remove string ${stringNumber}`}
          icon={X}
          iconSize={20}
          color="danger"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  pickers: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stringNumber: { width: 18 },
  buttons: { flexDirection: 'row' },
});
