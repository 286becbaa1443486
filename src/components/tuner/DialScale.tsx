import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useStoreValue } from '@/hooks/useStores';
import { listIntegers } from '@/lib/numbers';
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

/** The ticks, their labels and the tolerance band. */
export function DialScale({ scale }: { scale: number }) {
  const palette = usePalette();
  const toleranceCents = useStoreValue('settings', (settings) => settings.toleranceCents);
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  // The needle covers the center label when it is in tune.
  const labeledCents = MAJOR_TICK_CENTS.filter((cents) => cents !== 0 || status !== 'inTune');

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
