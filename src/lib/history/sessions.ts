import { format } from 'date-fns/format';
import * as v from 'valibot';
import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  TIMER_MODE_LABELS,
  type TimerMode,
} from '@/constants/timer';
import { createTextInputSchema } from '../schemas';

export interface PracticeSession {
  id: string;
  label: string | null;
  mode: TimerMode;
  plannedSec: number | null;
  actualSec: number;
  startedAt: string;
  endedAt: string;
  /** True only for a countdown that reached zero. */
  completed: boolean;
  note: string | null;
}

const convertBlankToNull = v.transform((text: string) => (text === '' ? null : text));

export const labelInputSchema = v.pipe(
  createTextInputSchema({ maxLength: MAX_LABEL_LENGTH }),
  convertBlankToNull,
);

export const noteInputSchema = v.pipe(
  createTextInputSchema({ maxLength: MAX_NOTE_LENGTH, isMultiline: true }),
  convertBlankToNull,
);

export const sessionDraftSchema = v.object({ label: labelInputSchema, note: noteInputSchema });

/** The editable fields of a session, as typed. */
export type SessionDraft = v.InferInput<typeof sessionDraftSchema>;

export function getSessionTitle({ label }: PracticeSession): string {
  return label ?? 'Practice';
}

export function formatStartTime({ startedAt }: PracticeSession): string {
  return format(startedAt, 'HH:mm');
}

/** "18:05 · Countdown · Completed". */
export function formatSessionDetails(session: PracticeSession): string {
  const { mode, completed } = session;
  const parts = [formatStartTime(session), TIMER_MODE_LABELS[mode]];
  if (mode === 'countdown') parts.push(completed ? 'Completed' : 'Ended early');
  return parts.join(' · ');
}
