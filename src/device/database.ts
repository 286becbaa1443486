import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDatabase } from '@/services/sqlDatabase';
import { excludeFromBackup } from './backupExclusion';

const DATABASE_NAME = 'pegbox.db';

/** The returned function opens one connection, and can be called again after any failure. */
export function createDatabaseOpener(): () => Promise<SqlDatabase> {
  let database: SqlDatabase | undefined;

  return async () => {
    await excludeFromBackup(defaultDatabaseDirectory);
    // By default a retry would share the failed attempt's native handle, which Android closes
    // when that attempt is garbage collected.
    database ??= await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return database;
  };
}
