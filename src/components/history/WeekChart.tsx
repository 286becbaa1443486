import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { formatDayName, type WeekTotals } from '@/lib/history/days';
import { formatPracticeDuration } from '@/lib/history/duration';

const MAX_BAR_HEIGHT = 90;
const MIN_BAR_HEIGHT = 3;

function formatBarMinutes(totalSec: number): string {
  // A space keeps the line's height, so that the chart is as tall with data as without.
  if (totalSec === 0) return '\u00A0';
  return totalSec < 60 ? '<1' : String(Math.floor(totalSec / 60));
}

function describeWeek({ days, today }: WeekTotals): string {
  return days
    .map(
      ({ startsAt, totalSec }) =>
        `${formatDayName(startsAt, today.startsAt)}: ${formatPracticeDuration(totalSec)}`,
    )
    .join('. ');
}

function ChartLabel({ text, isToday }: { text: string; isToday: boolean }) {
  return (
    <AppText
      size={12}
      weight={isToday ? 'semibold' : 'regular'}
      color={isToday ? 'text' : 'muted'}
      maxScale={MAX_FIXED_TEXT_SCALE}
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

/** One bar for each day, labeled with its minutes. */
export function WeekChart({ week }: { week: WeekTotals }) {
  const palette = usePalette();
  const maxTotalSec = Math.max(1, ...week.days.map(({ totalSec }) => totalSec));

  return (
    <View accessible role="img" aria-label={describeWeek(week)} style={styles.chart}>
      {week.days.map((day) => {
        const isToday = day === week.today;
        const isEmpty = day.totalSec === 0;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * day.totalSec) / maxTotalSec);
        return (
          <View key={day.startsAt} style={[styles.day, { paddingTop: MAX_BAR_HEIGHT - height }]}>
            <ChartLabel text={formatBarMinutes(day.totalSec)} isToday={isToday} />
            <View
              style={[
                styles.bar,
                { height, backgroundColor: isEmpty ? palette.line : palette.accent },
                !isToday && !isEmpty && styles.pastBar,
              ]}
            />
            <ChartLabel text={format(day.startsAt, 'EEE')} isToday={isToday} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer bars, which are narrower than their columns, with the card's text.
  chart: { flexDirection: 'row', marginHorizontal: -5 },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '78%', borderRadius: 5 },
  pastBar: { opacity: 0.45 },
});
