import * as v from 'valibot';
import type { SqlExecutor } from './connection';
import { createTableQueries, type TableQueries } from './tableQueries';

/** The options of one tool as a JSON object. The tool's own schema validates the fields. */
export interface PreferenceRecord {
  id: string;
  fields: Record<string, unknown>;
}

export type PreferenceQueries = TableQueries<PreferenceRecord>;

const preferenceRowSchema = v.object({
  id: v.string(),
  fields: v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown())),
});

export function createPreferenceQueries(executor: SqlExecutor): PreferenceQueries {
  return createTableQueries<PreferenceRecord>(executor, {
    tableName: 'preferences',
    orderBy: 'id',
    rowSchema: preferenceRowSchema,
    serializeEntity: ({ id, fields }) => ({ id, fields: JSON.stringify(fields) }),
  });
}
