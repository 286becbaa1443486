import { openRepository } from '@/db/repository';
import type { PracticeSession } from '@/lib/history/sessions';
import { createFakePhone, type FakePhone } from './fakePhone';
import { selectRows } from './fakes/sqlDatabase';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Converts a local time such as "2027-01-07T18:00" to the stored form. */
export function convertToTimestamp(localTime: string | number): string {
  return new Date(localTime).toISOString();
}

/** Each session defaults to a 10-minute stopwatch run, an hour older than the one before it. */
export async function createPhoneWithSessions(
  sessionFields: Partial<PracticeSession>[],
): Promise<FakePhone> {
  const phone = await createFakePhone();
  const repository = await openRepository(await phone.startProcess().services.openDatabase());

  for (const [index, fields] of sessionFields.entries()) {
    const startedAt = convertToTimestamp(fields.startedAt ?? Date.now() - (index + 1) * HOUR_MS);
    const actualSec = fields.actualSec ?? 600;
    await repository.sessions.put({
      id: `session-${index}`,
      label: null,
      mode: 'stopwatch',
      plannedSec: null,
      completed: false,
      note: null,
      ...fields,
      actualSec,
      startedAt,
      endedAt: convertToTimestamp(Date.parse(startedAt) + actualSec * 1000),
    });
  }
  return phone;
}

export function listStoredRows({ sqliteFile }: FakePhone, tableName: 'sessions' | 'timerRuns') {
  return selectRows(sqliteFile, `SELECT * FROM ${tableName} ORDER BY rowid`);
}

/** Changes the wall clock without firing timers, as while the app is suspended or closed. */
export function shiftClock(offsetMs: number): void {
  jest.setSystemTime(Date.now() + offsetMs);
}
