import * as v from 'valibot';
import { INSTRUMENTS, stringNoteSchema, type TuningPreset } from '@/lib/presets';
import type { SqlExecutor } from './connection';
import { createTableQueries, sqlBooleanSchema, type TableQueries } from './tableQueries';

export type PresetQueries = TableQueries<TuningPreset>;

const presetRowSchema = v.object({
  id: v.string(),
  name: v.string(),
  instrument: v.picklist(INSTRUMENTS),
  strings: v.pipe(v.string(), v.parseJson(), v.array(stringNoteSchema)),
  builtIn: sqlBooleanSchema,
  favorite: sqlBooleanSchema,
  createdAt: v.string(),
});

export function createPresetQueries(executor: SqlExecutor): PresetQueries {
  return createTableQueries<TuningPreset>(executor, {
    tableName: 'presets',
    orderBy: 'rowid',
    rowSchema: presetRowSchema,
    serializeEntity: (preset) => ({
      ...preset,
      strings: JSON.stringify(preset.strings),
      builtIn: Number(preset.builtIn),
      favorite: Number(preset.favorite),
    }),
  });
}
