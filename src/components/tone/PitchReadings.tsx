import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { NoteReadout } from '@/components/NoteReadout';
import { Stepper } from '@/components/Stepper';
import { Touchable } from '@/components/Touchable';
import { FONT_SIZE, MAX_FIXED_TEXT_SCALE, MIN_TOUCH_SIZE } from '@/constants/tokens';
import { FREQUENCY_RANGE_HZ, NOTE_RANGE_MIDI } from '@/constants/tone';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStoreValue } from '@/hooks/useStores';
import { clampToRange } from '@/lib/numbers';
import { formatFrequency, formatNearestNote } from '@/lib/tone/format';

// Both readings have one height, so that the step buttons stay in place when the value changes.
const READING_SIZES = {
  regular: { height: 136, noteFontSize: 112, digitFontSize: 96 },
  short: { height: 80, noteFontSize: 66, digitFontSize: 60 },
};

function useReadingSize() {
  return READING_SIZES[useIsShortScreen() ? 'short' : 'regular'];
}

function Caption({ text }: { text: string }) {
  return (
    <AppText color="muted" isCentered isTabular maxScale={MAX_FIXED_TEXT_SCALE}>
      {text}
    </AppText>
  );
}

interface NoteReadingProps {
  midi: number;
  hz: number;
  onChange: (midi: number) => void;
}

export function NoteReading({ midi, hz, onChange }: NoteReadingProps) {
  const { height, noteFontSize } = useReadingSize();
  return (
    <View>
      <Stepper
        decrementLabel="Down a semitone"
        incrementLabel="Up a semitone"
        value={midi}
        range={NOTE_RANGE_MIDI}
        onChange={onChange}
      >
        <View style={[styles.value, { height }]}>
          <NoteReadout midi={midi} fontSize={noteFontSize} />
        </View>
      </Stepper>
      <Caption text={formatFrequency(hz)} />
    </View>
  );
}

interface FrequencyReadingProps {
  hz: number;
  onChange: (hz: number) => void;
  onPress: () => void;
}

/** The width of a digit relative to the font size, with a margin. */
const DIGIT_WIDTH_EM = 0.72;

export function FrequencyReading({ hz, onChange, onPress }: FrequencyReadingProps) {
  const a4Hz = useStoreValue('settings', (settings) => settings.a4Hz);
  const naming = useStoreValue('settings', (settings) => settings.noteNaming);
  const { width, onLayout } = useLayoutSize();
  const { height, digitFontSize } = useReadingSize();
  const fittingFontSize = width / (String(hz).length * DIGIT_WIDTH_EM);
  const fontSize = clampToRange(fittingFontSize, { min: FONT_SIZE.heading, max: digitFontSize });

  return (
    <View>
      <Stepper
        decrementLabel="Down 1 Hz"
        incrementLabel="Up 1 Hz"
        value={hz}
        range={FREQUENCY_RANGE_HZ}
        onChange={onChange}
      >
        <View onLayout={onLayout} style={[styles.value, { height }]}>
          <Touchable
            label={`${hz} Hz, type a frequency`}
            onPress={onPress}
            style={styles.touchArea}
          >
            <AppText size={fontSize} weight="semibold" isTabular maxScale={1} numberOfLines={1}>
              {hz}
            </AppText>
          </Touchable>
        </View>
      </Stepper>
      <Caption text={`Hz · ${formatNearestNote(hz, a4Hz, naming)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
