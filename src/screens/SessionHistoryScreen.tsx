import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useEffect, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { SessionList } from '@/components/history/SessionList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { formatPracticeDuration } from '@/lib/history/duration';
import { getSessionTitle, type PracticeSession } from '@/lib/history/sessions';
import { requestConfirmation } from '@/modals/ConfirmDialog';
import { EditSessionSheet } from '@/modals/EditSessionSheet';
import type { ToolsStackParams } from '@/navigation/routes';

export function SessionHistoryScreen({
  navigation,
}: NativeStackScreenProps<ToolsStackParams, 'SessionHistory'>) {
  const { loadFirstPage, deleteSession } = useStores().history.getState();
  const listStatus = useStoreValue('history', (history) => history.listStatus);
  const hasSessions = useStoreValue('history', ({ sessions }) => sessions.length > 0);
  const [editedSession, setEditedSession] = useState<PracticeSession | null>(null);
  const sheetSession = useLastNonNull(editedSession);

  useEffect(() => {
    void loadFirstPage();
  }, [loadFirstPage]);

  async function confirmDeletion(session: PracticeSession): Promise<boolean> {
    const description = `“${getSessionTitle(session)}” (${formatPracticeDuration(session.actualSec)})`;
    const isConfirmed = await requestConfirmation({
      title: 'Delete this session?',
      message: `${description} will be removed from your history. This can’t be undone.`,
      confirmLabel: 'Delete session',
    });
    return isConfirmed && deleteSession(session.id);
  }

  return (
    <Screen>
      <StackHeader title="Session History" />
      {listStatus === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          title="Your sessions didn’t load"
          message="Nothing has been deleted."
          action={{ label: 'Retry', onPress: loadFirstPage }}
        />
      )}
      {listStatus === 'loaded' && hasSessions && (
        <SessionList onEdit={setEditedSession} onDelete={confirmDeletion} />
      )}
      {listStatus === 'loaded' && !hasSessions && (
        <EmptyState
          icon={RotateCcwClock}
          title={'No sessions yet —\nstart the timer.'}
          action={{ label: 'Open the timer', onPress: () => navigation.navigate('PracticeTimer') }}
        />
      )}
      {sheetSession && (
        <EditSessionSheet
          isOpen={editedSession !== null}
          session={sheetSession}
          onDelete={confirmDeletion}
          onClose={() => setEditedSession(null)}
        />
      )}
    </Screen>
  );
}
