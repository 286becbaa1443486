import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import type { WeekTotals } from '@/lib/history/days';
import { formatPracticeDuration } from '@/lib/history/duration';
import { formatCount } from '@/lib/text';
import { WeekChart } from './WeekChart';

export function WeekSummaryCard({ week }: { week: WeekTotals }) {
  return (
    <Card style={styles.card}>
      <AppText size="caption" color="muted">
        Last 7 days
      </AppText>
      <View style={styles.totals}>
        <AppText size={32} weight="semibold" maxScale={MAX_FIXED_TEXT_SCALE}>
          {formatPracticeDuration(week.totalSec)}
        </AppText>
        <AppText size="caption" color="muted">
          {formatCount(week.sessionCount, 'session')}
        </AppText>
      </View>
      <WeekChart week={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.md,
  },
});
