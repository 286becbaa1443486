import * as v from 'valibot';
import type { SqlValue } from '@/services/sqlDatabase';
import type { SqlExecutor } from './connection';

export interface TableQueries<Entity> {
  list(): Promise<Entity[]>;
  get(id: string): Promise<Entity | null>;
  /** Inserts the entity, or updates the row that has its id. */
  put(entity: Entity): Promise<void>;
  delete(id: string): Promise<void>;
}

interface TableDefinition<Entity> {
  tableName: string;
  orderBy: string;
  rowSchema: v.GenericSchema<unknown, Entity>;
  serializeEntity(entity: Entity): Record<string, SqlValue>;
}

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const sqlBooleanSchema = v.pipe(
  v.number(),
  v.transform((value) => value !== 0),
);

/** Skips rows that fail the schema, so that one corrupt row does not hide the others. */
export function parseRows<Entity>(
  rowSchema: v.GenericSchema<unknown, Entity>,
  rows: unknown[],
): Entity[] {
  return rows.flatMap((row) => {
    const result = v.safeParse(rowSchema, row);
    return result.success ? [result.output] : [];
  });
}

/** The queries common to every table whose primary key is `id`. */
export function createTableQueries<Entity>(
  executor: SqlExecutor,
  { tableName, orderBy, rowSchema, serializeEntity }: TableDefinition<Entity>,
): TableQueries<Entity> {
  return {
    async list() {
      const rows = await executor.selectRows(`SELECT * FROM ${tableName} ORDER BY ${orderBy}`);
      return parseRows(rowSchema, rows);
    },

    async get(id) {
      const rows = await executor.selectRows(`SELECT * FROM ${tableName} WHERE id = ?`, [id]);
      return parseRows(rowSchema, rows)[0] ?? null;
    },

    put(entity) {
      const row = serializeEntity(entity);
      const columns = Object.keys(row);
      const placeholders = columns.map(() => '?');
      const assignments = columns.map((column) => `${column} = excluded.${column}`);
      return executor.runStatement(
        `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})
         ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
        Object.values(row),
      );
    },

    delete: (id) => executor.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
