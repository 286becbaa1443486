import { useEffect } from 'react';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { formatCount } from '@/lib/text';
import { requestConfirmation } from '@/modals/ConfirmDialog';

export function DeleteSessionsRow() {
  const { loadSessionCount, deleteAllSessions } = useStores().history.getState();
  const sessionCount = useStoreValue('history', (history) => history.sessionCount);
  const countText = sessionCount === null ? 'Counting…' : formatCount(sessionCount, 'session');

  useEffect(() => {
    void loadSessionCount();
  }, [loadSessionCount]);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${countText}?`,
      message: 'Your whole practice history and its notes will be deleted. This can’t be undone.',
      confirmLabel: 'Delete all',
    });
    if (isConfirmed) await deleteAllSessions();
  }

  return (
    <DeleteAllRow
      label="Delete all sessions"
      description={sessionCount === 0 ? 'No sessions' : countText}
      isDisabled={!sessionCount}
      onPress={confirmDeletion}
    />
  );
}
