import { useState } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useStoreValue } from '@/hooks/useStores';
import { type Clip, clipNameSchema } from '@/lib/recorder/clips';
import { getValidationError } from '@/lib/schemas';
import { requestDiscardConfirmation } from './ConfirmDialog';
import { Sheet } from './Sheet';

interface RenameClipSheetProps {
  clip: Clip;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameClipSheet({ clip, isOpen, onClose }: RenameClipSheetProps) {
  const renameClip = useStoreValue('clipLibrary', (state) => state.renameClip);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const name = typedName ?? clip.name;
  const error = getValidationError(clipNameSchema, name);
  const hasUnsavedChanges = name !== clip.name && name.trim() !== '';

  function closeSheet() {
    setTypedName(null);
    setHasSubmitted(false);
    onClose();
  }

  async function saveName() {
    setHasSubmitted(true);
    if (error === undefined && (await renameClip(clip.id, name))) closeSheet();
  }

  async function confirmDiscard() {
    if (await requestDiscardConfirmation()) closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Rename clip"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={hasUnsavedChanges ? confirmDiscard : closeSheet}
    >
      <TextField
        label="Name"
        defaultValue={clip.name}
        // Clearing the field to type a new name is not yet a mistake.
        error={name !== '' || hasSubmitted ? error : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setTypedName}
        onSubmitEditing={saveName}
      />
      <Button label="Save" onPress={saveName} />
    </Sheet>
  );
}
