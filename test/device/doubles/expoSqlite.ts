// A double of expo-sqlite, on real SQLite.
import { createFakeProcess } from '@test/support/fakes/process';
import { createSqliteFile, openSqlDatabase } from '@test/support/fakes/sqlDatabase';
import { consumeFailure, phone } from './phone';

export const defaultDatabaseDirectory = '/app data/documents/SQLite';

export async function openDatabaseAsync() {
  if (consumeFailure('database.open')) throw new Error('Could not open database');
  phone.databaseConnectionCount += 1;
  return openSqlDatabase(await createSqliteFile(), createFakeProcess());
}
