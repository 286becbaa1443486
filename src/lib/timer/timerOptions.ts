import * as v from 'valibot';
import { COUNTDOWN_RANGE_MINUTES, TIMER_MODES } from '@/constants/timer';
import { createIntegerSchema } from '../schemas';

export const timerOptionsSchema = v.object({
  mode: v.fallback(v.picklist(TIMER_MODES), 'countdown'),
  durationMinutes: v.fallback(createIntegerSchema(COUNTDOWN_RANGE_MINUTES), 20),
});

/** The options of the next run. */
export type TimerOptions = v.InferOutput<typeof timerOptionsSchema>;
