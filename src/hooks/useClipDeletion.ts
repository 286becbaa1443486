import type { Clip } from '@/lib/recorder/clips';
import { requestConfirmation } from '@/modals/ConfirmDialog';
import { useStores } from './useStores';

/** Returns a function that deletes `clip` after the user confirms it. */
export function useClipDeletion({ id, name }: Clip): () => Promise<void> {
  const { clipLibrary } = useStores();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this clip?',
      message: `“${name}” will be deleted from this phone. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await clipLibrary.getState().deleteClip(id);
  };
}
