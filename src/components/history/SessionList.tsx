import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';
import { ListHeading, ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { useWeekTotals } from '@/hooks/useWeekTotals';
import { formatDayName } from '@/lib/history/days';
import type { PracticeSession } from '@/lib/history/sessions';
import { type SessionActions, SessionRow } from './SessionRow';
import { WeekSummaryCard } from './WeekSummaryCard';

function isOnSameDay(session: PracticeSession, neighbor: PracticeSession | undefined): boolean {
  return neighbor !== undefined && isSameDay(session.startedAt, neighbor.startedAt);
}

export function SessionList({ onEdit, onDelete }: SessionActions) {
  const week = useWeekTotals();
  const sessions = useStoreValue('history', (history) => history.sessions);
  const loadNextPage = useStoreValue('history', (history) => history.loadNextPage);
  const todayStartsAt = week.today.startsAt;

  function renderSession({ item: session, index }: ListRenderItemInfo<PracticeSession>) {
    const isFirstOfDay = !isOnSameDay(session, sessions[index - 1]);
    const isLastOfDay = !isOnSameDay(session, sessions[index + 1]);
    return (
      <>
        {isFirstOfDay && <ListHeading title={formatDayName(session.startedAt, todayStartsAt)} />}
        <ListRow isFirst={isFirstOfDay} isLast={isLastOfDay}>
          <SessionRow session={session} onEdit={onEdit} onDelete={onDelete} />
        </ListRow>
      </>
    );
  }

  return (
    <FlashList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={renderSession}
      ListHeaderComponent={<WeekSummaryCard week={week} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      // Otherwise a newly saved session would scroll the chart out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
});
