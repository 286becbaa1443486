import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { useWeekTotals } from '@/hooks/useWeekTotals';
import { formatPracticeDuration } from '@/lib/history/duration';
import { WeekChart } from './WeekChart';

export function HistoryCard({ onPress }: { onPress: () => void }) {
  const week = useWeekTotals();
  const description = `${formatPracticeDuration(week.totalSec)} in the last 7 days`;

  return (
    <Touchable label="Session History" hint={description} onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Icon icon={RotateCcwClock} size={30} strokeWidth={1.75} color="accentInk" />
          <View style={styles.text}>
            <AppText weight="semibold">Session History</AppText>
            <AppText size="caption" color="muted">
              {description}
            </AppText>
          </View>
          <Icon icon={ChevronRight} color="muted" />
        </View>
        <WeekChart week={week} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
