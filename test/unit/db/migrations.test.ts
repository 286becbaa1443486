import { createConnection } from '@/db/connection';
import { migrateDatabase, type Migration, MIGRATIONS } from '@/db/migrations';
import { createFakeProcess } from '@test/support/fakes/process';
import { createSqliteFile, openSqlDatabase, selectRows } from '@test/support/fakes/sqlDatabase';

async function openMigratedDatabase() {
  const file = await createSqliteFile();
  const connection = createConnection(openSqlDatabase(file, createFakeProcess()));
  await migrateDatabase(connection, MIGRATIONS);
  return { connection, countPresets: () => selectRows(file, 'SELECT id FROM presets').length };
}

const deleteBanjo: Migration = (transaction) =>
  transaction.runStatement("DELETE FROM presets WHERE id = 'banjo'");
const runInvalidSql: Migration = (transaction) => transaction.runStatement('NOT SQL');

test('applies only the migrations that are newer than the database', async () => {
  const { connection, countPresets } = await openMigratedDatabase();
  await migrateDatabase(connection, [...MIGRATIONS, deleteBanjo]);
  expect(countPresets()).toBe(5);
});

test('rolls back every pending migration when one of them fails', async () => {
  const { connection, countPresets } = await openMigratedDatabase();
  await expect(
    migrateDatabase(connection, [...MIGRATIONS, deleteBanjo, runInvalidSql]),
  ).rejects.toThrow('syntax error');
  expect(countPresets()).toBe(6);
});

test('refuses a database from a newer release', async () => {
  const { connection } = await openMigratedDatabase();
  await connection.runStatement('PRAGMA user_version = 99');
  await expect(migrateDatabase(connection, MIGRATIONS)).rejects.toThrow('user_version 99');
});

test('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const { connection, countPresets } = await openMigratedDatabase();
  await Promise.allSettled([connection.runTransaction(runInvalidSql), deleteBanjo(connection)]);
  expect(countPresets()).toBe(5);
});
