import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '@/constants/tokens';
import { NEEDLE_RANGE_CENTS } from '@/constants/tuner';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { clampToRange, isInRange, listIntegers } from '@/lib/numbers';
import type { Reading } from '@/lib/tuning/reading';
import { formatCents } from '@/lib/tuning/readoutFormat';
import {
  buildArcPath,
  buildTicksPath,
  DIAL_HEIGHT,
  DIAL_WIDTH,
  getDialPoint,
} from './dialGeometry';

const OUTER_RADIUS = 203;
const MAJOR_TICK_LENGTH = 30;
const MINOR_TICK_LENGTH = 16;
const LABEL_RADIUS = 157;
const LABEL_SIZE = 12;
const MIN_LABELED_SCALE = 0.5;

const MAJOR_TICK_CENTS = [-50, -25, 0, 25, 50];
const MINOR_TICK_CENTS = listIntegers({ min: -20, max: 20 })
  .map((index) => index * 2.5)
  .filter((cents) => !MAJOR_TICK_CENTS.includes(cents));
const MAJOR_TICKS_PATH = buildTicksPath(
  MAJOR_TICK_CENTS,
  OUTER_RADIUS - MAJOR_TICK_LENGTH,
  OUTER_RADIUS,
);
const MINOR_TICKS_PATH = buildTicksPath(
  MINOR_TICK_CENTS,
  OUTER_RADIUS - MINOR_TICK_LENGTH,
  OUTER_RADIUS,
);

/** The label on which the needle stays: the center when in tune, or the end that it has reached. */
function getCoveredLabel(reading: Reading | null): number | null {
  if (reading?.status === 'inTune') return 0;
  if (!reading || isInRange(reading.cents, NEEDLE_RANGE_CENTS)) return null;
  return clampToRange(reading.cents, NEEDLE_RANGE_CENTS);
}

/** The ticks, their labels and the tolerance band. */
export function DialScale({ scale }: { scale: number }) {
  const palette = usePalette();
  const toleranceCents = useStoreValue('settings', (settings) => settings.toleranceCents);
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  const coveredCents = useStoreValue('tuner', ({ tuning }) => getCoveredLabel(tuning.reading));
  const labeledCents = MAJOR_TICK_CENTS.filter(
    (cents) => scale >= MIN_LABELED_SCALE && cents !== coveredCents,
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_WIDTH} ${DIAL_HEIGHT}`}>
        <Path
          d={buildArcPath(toleranceCents, OUTER_RADIUS - MAJOR_TICK_LENGTH / 2)}
          fill="none"
          stroke={status ? palette.inTune : palette.muted}
          strokeOpacity={status === 'inTune' ? 0.55 : 0.26}
          strokeWidth={MAJOR_TICK_LENGTH}
        />
        <Path
          d={MINOR_TICKS_PATH}
          stroke={palette.muted}
          strokeOpacity={0.65}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
        <Path d={MAJOR_TICKS_PATH} stroke={palette.text} strokeWidth={2} strokeLinecap="round" />
        {labeledCents.map((cents) => {
          const { x, y } = getDialPoint(cents, LABEL_RADIUS);
          return (
            <SvgText
              key={cents}
              x={x}
              y={y + LABEL_SIZE / 3}
              fill={palette.muted}
              fontFamily={FONT_FAMILY.regular}
              fontSize={LABEL_SIZE / Math.sqrt(Math.min(1, scale))}
              textAnchor="middle"
            >
              {formatCents(cents, 0)}
            </SvgText>
          );
        })}
      </Svg>
    </View>
  );
}
