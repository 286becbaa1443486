import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote } from '@/lib/noteNames';
import { areAllStringsTuned, isUnison } from '@/lib/tuning/tuningState';
import type { TunerState } from '@/store/tunerStore';

interface Hint {
  text: string;
  /** A hint with a color is emphasized. */
  color?: ColorToken;
}

function selectChromaticHint({ tuning: { reading }, config }: TunerState): Hint {
  if (config.transpositionSemitones === 0) return { text: 'Tuning to the nearest note' };
  if (!reading) return { text: 'Showing written pitch' };
  return {
    text: `Showing written pitch. Sounds as ${formatNote(reading.targetMidi, config.noteNaming)}.`,
  };
}

function selectHint(state: TunerState): Hint {
  const { tuning, config } = state;
  if (config.stringMidis.length === 0) return selectChromaticHint(state);
  if (tuning.lock && tuning.lock.suggestedStringIndex !== null) {
    const { stringIndex, suggestedStringIndex, lastPitch } = tuning.lock;
    const isHigher = config.stringMidis[suggestedStringIndex] > config.stringMidis[stringIndex];
    // Until the locked string has been heard, it can itself be the one that sounds so high.
    return {
      text: isHigher && lastPitch === null ? 'Too tight, or another string?' : 'Another string?',
    };
  }
  if (tuning.advice === 'breakRisk')
    return { text: 'Too tight. This string may break.', color: 'danger' };
  if (tuning.advice === 'selectString')
    return { text: 'Tap the string you are tuning', color: 'accentInk' };
  if (areAllStringsTuned(tuning, config)) return { text: 'All strings in tune', color: 'inTune' };
  if (tuning.lock) return { text: 'Locked to this string. Tap it again for automatic.' };
  if (tuning.lastTargetMidi !== null && isUnison(tuning.lastTargetMidi, config.stringMidis)) {
    return { text: 'Same note twice. Lock each string to tick it.' };
  }
  return { text: 'Tap a string to lock it' };
}

function HintRow({
  text,
  color,
  action,
}: Hint & { action?: { text: string; onPress: () => void } }) {
  return (
    <View style={styles.row}>
      <AppText
        size={color ? 'body' : 'caption'}
        weight={color ? 'medium' : 'regular'}
        color={color ?? 'muted'}
        isCentered
        maxScale={MAX_FIXED_TEXT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && <Chip {...action} style={styles.action} />}
    </View>
  );
}

/** The line under the chips, with a button when the hint offers an action. */
export function TunerHint() {
  const hint = useStoreValue('tuner', useShallow(selectHint));
  const config = useStoreValue('tuner', (state) => state.config);
  const isMuted = useStoreValue('tuner', (state) => state.microphoneStatus === 'muted');
  const suggestedIndex = useStoreValue(
    'tuner',
    ({ tuning }) => tuning.lock?.suggestedStringIndex ?? null,
  );
  const toggleLock = useStoreValue('tuner', (state) => state.toggleLock);
  const retryMicrophone = useStoreValue('tuner', (state) => state.retryMicrophone);

  if (isMuted) {
    return (
      <HintRow
        text="No sound from the microphone"
        action={{ text: 'Retry', onPress: retryMicrophone }}
      />
    );
  }
  if (suggestedIndex !== null) {
    const note = formatNote(config.stringMidis[suggestedIndex], config.noteNaming);
    return (
      <HintRow
        {...hint}
        action={{ text: `Move lock to ${note}`, onPress: () => toggleLock(suggestedIndex) }}
      />
    );
  }
  return <HintRow {...hint} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flexShrink: 1 },
  action: { flexShrink: 0 },
});
