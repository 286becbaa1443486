import { Mutex } from 'async-mutex';
import type { SqlDatabase, SqlValue } from '@/services/sqlDatabase';

export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
}

export interface Connection extends SqlExecutor {
  /** `task` must use the executor that it receives: the connection is locked until it ends. */
  runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

/** Serializes all access, because an open expo-sqlite transaction absorbs unrelated statements. */
export function createConnection(database: SqlDatabase): Connection {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };

  return {
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => executor.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => mutex.runExclusive(() => executor.selectRows(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(() => database.withTransactionAsync(() => task(executor))),
  };
}
