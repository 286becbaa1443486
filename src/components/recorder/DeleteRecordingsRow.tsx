import { useState } from 'react';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { useStoreValue } from '@/hooks/useStores';
import { formatClipTotals, formatFileSize } from '@/lib/recorder/clipText';
import { formatCount } from '@/lib/text';
import { requestConfirmation } from '@/modals/ConfirmDialog';

export function DeleteRecordingsRow() {
  const totals = useStoreValue('clipLibrary', (state) => state.totals);
  const deleteAllClips = useStoreValue('clipLibrary', (state) => state.deleteAllClips);
  const [isDeleting, setIsDeleting] = useState(false);
  const { clipCount, sizeBytes } = totals;
  const totalsText = clipCount > 0 ? formatClipTotals(totals) : 'No recordings';

  async function confirmDeletion() {
    const subject = `${formatCount(clipCount, 'clip')} (${formatFileSize(sizeBytes)})`;
    const isConfirmed = await requestConfirmation({
      title: 'Delete all recordings?',
      message: `${subject} will be deleted from this phone. This can’t be undone.`,
      confirmLabel: 'Delete all',
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await deleteAllClips();
    setIsDeleting(false);
  }

  return (
    <DeleteAllRow
      label="Delete all recordings"
      description={isDeleting ? 'Deleting…' : totalsText}
      isDisabled={clipCount === 0 || isDeleting}
      onPress={confirmDeletion}
    />
  );
}
