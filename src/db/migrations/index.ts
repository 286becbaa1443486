import * as v from 'valibot';
import type { Connection, SqlExecutor } from '../connection';
import { createInitialSchema } from './001-initialSchema';

export type Migration = (transaction: SqlExecutor) => Promise<void>;

/** `user_version` is the number of migrations applied. Append only: never edit a released one. */
export const MIGRATIONS: Migration[] = [createInitialSchema];

const versionRowsSchema = v.tuple([v.object({ user_version: v.number() })]);

/** Applies the pending migrations in one transaction, so a failure leaves the data unchanged. */
export async function migrateDatabase(connection: Connection, migrations: Migration[]) {
  const versionRows = await connection.selectRows('PRAGMA user_version');
  const storedVersion = v.parse(versionRowsSchema, versionRows)[0].user_version;
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}.`,
    );
  }

  await connection.runTransaction(async (transaction) => {
    for (const applyMigration of migrations.slice(storedVersion)) await applyMigration(transaction);
    await transaction.runStatement(`PRAGMA user_version = ${migrations.length}`);
  });
}
