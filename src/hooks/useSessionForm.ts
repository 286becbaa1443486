import { useState } from 'react';
import {
  labelInputSchema,
  noteInputSchema,
  type PracticeSession,
  type SessionDraft,
} from '@/lib/history/sessions';
import { getValidationError } from '@/lib/schemas';
import { requestDiscardConfirmation } from '@/modals/ConfirmDialog';
import { useStoreValue } from './useStores';

/** The state of a sheet that edits the text of `session`. */
export function useSessionForm(session: PracticeSession, onClose: () => void) {
  const updateSession = useStoreValue('history', (history) => history.updateSession);
  const [changes, setChanges] = useState<Partial<SessionDraft>>({});
  const savedDraft = { label: session.label ?? '', note: session.note ?? '' };
  const draft = { ...savedDraft, ...changes };
  const errors = {
    label: getValidationError(labelInputSchema, draft.label),
    note: getValidationError(noteInputSchema, draft.note),
  };
  const hasUnsavedChanges = draft.label !== savedDraft.label || draft.note !== savedDraft.note;
  const isValid = errors.label === undefined && errors.note === undefined;

  function getFieldProps(name: keyof SessionDraft) {
    return {
      defaultValue: savedDraft[name],
      error: errors[name],
      onChangeText: (text: string) => setChanges((previous) => ({ ...previous, [name]: text })),
    };
  }

  function closeForm() {
    setChanges({});
    onClose();
  }

  async function submitForm() {
    if (!hasUnsavedChanges || (await updateSession(session.id, draft))) closeForm();
  }

  async function cancelForm() {
    if (!hasUnsavedChanges || (await requestDiscardConfirmation())) closeForm();
  }

  return { hasUnsavedChanges, isValid, getFieldProps, submitForm, cancelForm, closeForm };
}
