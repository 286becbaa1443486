import initSqlJs, { type Database } from 'sql.js';
import type { SqlDatabase, SqlValue } from '@/services/sqlDatabase';
import type { FakeProcess } from './process';

const sqlJs = initSqlJs();

/** An in-memory SQLite file. It outlives each launch of the app. */
export async function createSqliteFile(): Promise<Database> {
  return new (await sqlJs).Database();
}

export function selectRows(file: Database, sql: string, parameters: SqlValue[] = []) {
  const [result] = file.exec(sql, parameters);
  return (result?.values ?? []).map((values) =>
    Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
  );
}

function rollBackOpenTransaction(file: Database): void {
  try {
    file.run('ROLLBACK');
  } catch {
    // sql.js cannot report whether a transaction is open, and throws when none is.
  }
}

/** Opens `file` as a new process would: an uncommitted transaction is rolled back. */
export function openSqlDatabase(file: Database, process: FakeProcess): SqlDatabase {
  const runSql = (sql: string, parameters?: SqlValue[]) =>
    process.runOperation(sql, () => void file.run(sql, parameters));
  rollBackOpenTransaction(file);

  return {
    execAsync: runSql,
    runAsync: runSql,
    getAllAsync: (sql, parameters) =>
      process.runOperation(sql, () => selectRows(file, sql, parameters)),
    async withTransactionAsync(task) {
      await runSql('BEGIN');
      try {
        await task();
        await runSql('COMMIT');
      } catch (error) {
        await runSql('ROLLBACK');
        throw error;
      }
    },
  };
}
