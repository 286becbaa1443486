import * as v from 'valibot';
import { TIMER_MODES } from '@/constants/timer';
import type { PracticeSession } from '@/lib/history/sessions';
import type { TimerRun } from '@/lib/timer/timerRun';
import type { Connection, SqlExecutor } from './connection';
import { createSessionQueries } from './sessionQueries';
import { createTableQueries, type TableQueries, timestampSchema } from './tableQueries';

/** The table holds at most one row: the current run. */
export interface TimerRunQueries extends TableQueries<TimerRun> {
  /** Saves `session` and deletes the run that has its id, in one transaction. */
  replaceWithSession(session: PracticeSession): Promise<void>;
}

const runColumns = {
  id: v.string(),
  mode: v.picklist(TIMER_MODES),
  plannedSec: v.nullable(v.pipe(v.number(), v.minValue(1))),
  elapsedSec: v.pipe(v.number(), v.minValue(0)),
  startedAt: timestampSchema,
  label: v.nullable(v.string()),
};

const runRowSchema = v.variant('state', [
  v.object({
    ...runColumns,
    state: v.picklist(['running', 'finished']),
    resumedAt: timestampSchema,
  }),
  v.object({ ...runColumns, state: v.literal('paused'), resumedAt: v.null() }),
]);

function createRunTableQueries(executor: SqlExecutor): TableQueries<TimerRun> {
  return createTableQueries<TimerRun>(executor, {
    tableName: 'timerRuns',
    orderBy: 'rowid',
    rowSchema: runRowSchema,
    serializeEntity: (run) => ({ ...run }),
  });
}

export function createTimerRunQueries(connection: Connection): TimerRunQueries {
  return {
    ...createRunTableQueries(connection),

    replaceWithSession: (session) =>
      connection.runTransaction(async (transaction) => {
        await createSessionQueries(transaction).put(session);
        await createRunTableQueries(transaction).delete(session.id);
      }),
  };
}
