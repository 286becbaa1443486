import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { formatNote } from '@/lib/noteNames';
import type { TuningAdvice } from '@/lib/tuning/advice';
import type { TuningStatus } from '@/lib/tuning/reading';
import type { TunerState } from '@/store/tunerStore';

const STATUS_LABELS: Record<TuningStatus, string> = {
  inTune: 'In tune',
  flat: 'Flat',
  sharp: 'Sharp',
};

const ADVICE_APPEARANCES: Record<TuningAdvice, { icon: LucideIcon; direction?: string }> = {
  none: { icon: CircleCheck },
  tuneUp: { icon: ArrowUp, direction: 'tune up' },
  tuneDown: { icon: ArrowDown, direction: 'tune down' },
  breakRisk: { icon: TriangleAlert, direction: 'tune down' },
  selectString: { icon: CircleQuestionMark },
  moveLock: { icon: CircleQuestionMark },
  uncertainSource: { icon: CircleQuestionMark },
};

function selectHeardNote({ tuning: { reading }, config }: TunerState): string | null {
  const hasStrings = config.stringMidis.length > 0;
  if (!reading || !hasStrings || reading.heardMidi === reading.targetMidi) return null;
  return formatNote(reading.heardMidi, config.noteNaming);
}

function selectPrompt({
  tuning: { lock },
  config: { stringMidis, noteNaming },
}: TunerState): string {
  if (lock) return `play ${formatNote(stringMidis[lock.stringIndex], noteNaming)}`;
  return stringMidis.length > 0 ? 'play a string' : 'play a note';
}

interface StatusTextProps {
  icon?: LucideIcon;
  label: string;
  color: ColorToken;
  detail: string;
}

function StatusText({ icon, label, color, detail }: StatusTextProps) {
  return (
    <View style={styles.line}>
      {icon && <Icon icon={icon} size={26} strokeWidth={1.75} color={color} />}
      <View style={styles.text}>
        <AppText size="heading" weight="semibold" color={color} maxScale={MAX_FIXED_TEXT_SCALE}>
          {label}
        </AppText>
        {detail !== '' && (
          <AppText color="muted" maxScale={MAX_FIXED_TEXT_SCALE} style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** The tuning state as a word, a color and a shape. */
export function StatusLine() {
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  const advice = useStoreValue('tuner', ({ tuning }) => tuning.advice);
  const heardNote = useStoreValue('tuner', selectHeardNote);
  const isOwnTonePlaying = useStoreValue('tuner', (state) => state.isOwnTonePlaying);
  const prompt = useStoreValue('tuner', selectPrompt);

  if (isOwnTonePlaying)
    return <StatusText label="Paused" color="muted" detail="a tone is playing" />;
  if (!status) {
    return <StatusText label="Listening" color="muted" detail={prompt} />;
  }

  const { icon, direction } = ADVICE_APPEARANCES[advice];
  const details = [direction, heardNote && `heard ${heardNote}`].filter(Boolean);
  return (
    <StatusText
      icon={icon}
      label={STATUS_LABELS[status]}
      color={status}
      detail={details.join(' · ')}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
  },
  text: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  detail: { flexShrink: 1 },
});
