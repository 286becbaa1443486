import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { type ColorToken, RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { formatSpokenNote } from '@/lib/noteNames';
import { NoteCircle } from './NoteCircle';

interface BadgeProps {
  icon: LucideIcon;
  color: ColorToken;
  side: 'left' | 'right';
}

function Badge({ icon, color, side }: BadgeProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.badge,
        { [side]: 0, backgroundColor: palette[color], borderColor: palette.background },
      ]}
    >
      <Icon icon={icon} size={11} strokeWidth={1.6} color="onStatus" />
    </View>
  );
}

interface StringChipProps {
  stringIndex: number;
  stringCount: number;
  midi: number;
  diameter: number;
}

export const CHIP_PADDING = 3;

export function StringChip({ stringIndex, stringCount, midi, diameter }: StringChipProps) {
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const toggleLock = useStoreValue('tuner', (state) => state.toggleLock);
  const isLocked = useStoreValue('tuner', ({ tuning }) => tuning.lock?.stringIndex === stringIndex);
  const isTuned = useStoreValue('tuner', ({ tuning }) =>
    tuning.progress.tunedStringIndexes.includes(stringIndex),
  );
  const status = useStoreValue('tuner', ({ tuning: { reading, lock } }) => {
    const isTarget = lock ? lock.stringIndex === stringIndex : reading?.targetMidi === midi;
    return isTarget ? reading?.status : undefined;
  });
  const labelParts = [
    `${formatSpokenNote(midi, naming)} string`,
    `${stringIndex + 1} of ${stringCount}`,
    isTuned && 'tuned',
    isLocked && 'locked',
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      hint={isLocked ? 'Returns to automatic' : 'Locks the tuner to this string'}
      onPress={() => toggleLock(stringIndex)}
      style={styles.chip}
    >
      <NoteCircle
        midi={midi}
        diameter={diameter}
        status={status}
        isOutlined={isLocked && !status}
      />
      {isLocked && <Badge icon={Lock} color="text" side="left" />}
      {isTuned && <Badge icon={Check} color="inTune" side="right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { padding: CHIP_PADDING },
  badge: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 21,
    height: 21,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
