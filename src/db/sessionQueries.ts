import * as v from 'valibot';
import { TIMER_MODES } from '@/constants/timer';
import type { DayInterval, DayTotal } from '@/lib/history/days';
import type { PracticeSession } from '@/lib/history/sessions';
import type { SqlExecutor } from './connection';
import { selectPageRows } from './pagination';
import {
  createTableQueries,
  parseRows,
  sqlBooleanSchema,
  type TableQueries,
  timestampSchema,
} from './tableQueries';

/** The sort key of the last row of a page. */
export type SessionCursor = Pick<PracticeSession, 'startedAt' | 'id'>;

export interface SessionPage {
  sessions: PracticeSession[];
  /** `null` after the last page. */
  nextCursor: SessionCursor | null;
}

export interface SessionQueries extends TableQueries<PracticeSession> {
  /** Newest first. */
  listPage(pageSize: number, cursor?: SessionCursor): Promise<SessionPage>;
  listDayTotals(days: DayInterval[]): Promise<DayTotal[]>;
  /** The labels among the newest `sessionCount` sessions, newest first, with repetitions. */
  listNewestLabels(sessionCount: number): Promise<string[]>;
  countAll(): Promise<number>;
  updateText(id: string, text: Pick<PracticeSession, 'label' | 'note'>): Promise<void>;
  deleteAll(): Promise<void>;
}

const NEWEST_FIRST = 'startedAt DESC, id DESC';

const sessionRowSchema = v.object({
  id: v.string(),
  label: v.nullable(v.string()),
  mode: v.picklist(TIMER_MODES),
  plannedSec: v.nullable(v.number()),
  actualSec: v.number(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  completed: sqlBooleanSchema,
  note: v.nullable(v.string()),
});
const cursorRowSchema = v.object({ startedAt: v.string(), id: v.string() });
const labelRowSchema = v.object({ label: v.string() });
const countRowSchema = v.object({ sessionCount: v.number() });
const dayTotalRowSchema = v.object({
  startsAt: v.string(),
  totalSec: v.number(),
  sessionCount: v.number(),
});

export function createSessionQueries(executor: SqlExecutor): SessionQueries {
  return {
    ...createTableQueries<PracticeSession>(executor, {
      tableName: 'sessions',
      orderBy: NEWEST_FIRST,
      rowSchema: sessionRowSchema,
      serializeEntity: (session) => ({ ...session, completed: Number(session.completed) }),
    }),

    async listPage(pageSize, cursor) {
      const rows = await selectPageRows(executor, {
        tableName: 'sessions',
        timeColumn: 'startedAt',
        pageSize,
        cursor,
      });
      // The cursor comes from the raw rows, so that a skipped corrupt row does not end the list.
      const isFullPage = rows.length === pageSize;
      return {
        sessions: parseRows(sessionRowSchema, rows),
        nextCursor: isFullPage ? v.parse(cursorRowSchema, rows[pageSize - 1]) : null,
      };
    },

    async listDayTotals(days) {
      const rows = await executor.selectRows(
        `WITH days (startsAt, endsAt) AS (VALUES ${days.map(() => '(?, ?)').join()})
         SELECT startsAt, TOTAL(actualSec) AS totalSec, COUNT(id) AS sessionCount
         FROM days LEFT JOIN sessions ON startedAt >= startsAt AND startedAt < endsAt
         GROUP BY startsAt ORDER BY startsAt`,
        days.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]),
      );
      return parseRows(dayTotalRowSchema, rows);
    },

    async listNewestLabels(sessionCount) {
      // The schema drops null labels. A WHERE clause would scan a history that has no labels.
      const rows = await executor.selectRows(
        `SELECT label FROM sessions ORDER BY ${NEWEST_FIRST} LIMIT ?`,
        [sessionCount],
      );
      return parseRows(labelRowSchema, rows).map(({ label }) => label);
    },

    async countAll() {
      const [row] = await executor.selectRows('SELECT COUNT(*) AS sessionCount FROM sessions');
      return v.parse(countRowSchema, row).sessionCount;
    },

    updateText: (id, { label, note }) =>
      executor.runStatement('UPDATE sessions SET label = ?, note = ? WHERE id = ?', [
        label,
        note,
        id,
      ]),

    deleteAll: () => executor.runStatement('DELETE FROM sessions'),
  };
}
