import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { formatPitchClass } from '@/lib/noteNames';
import { convertMidiToNote } from '@/lib/notes';
import type { TuningStatus } from '@/lib/tuning/reading';

interface NoteCircleProps {
  midi: number;
  diameter: number;
  /** Set while this note is the target of a reading. */
  status?: TuningStatus;
  isOutlined?: boolean;
  isMuted?: boolean;
}

export function NoteCircle({ midi, diameter, status, isOutlined, isMuted }: NoteCircleProps) {
  const palette = usePalette();
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const { note, octave } = convertMidiToNote(midi);
  const fontSize = diameter * (naming === 'solfege' ? 0.28 : 0.35);
  const restingTextColor = isMuted ? 'muted' : 'text';
  const textProps = {
    weight: 'semibold',
    color: status ? 'onStatus' : restingTextColor,
    maxScale: 1,
  } as const;
  const backgroundColor = palette[status ?? 'card'];
  const borderColor = isOutlined ? palette.text : backgroundColor;

  return (
    <View
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor, borderColor }]}
    >
      <AppText size={fontSize} {...textProps}>
        {formatPitchClass(note, naming)}
        <AppText size={fontSize * 0.7} {...textProps}>
          {octave}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
