import * as v from 'valibot';
import { RECORD_QUALITIES } from '@/constants/audio';
import type { Clip, ClipFile, ClipTotals } from '@/lib/recorder/clips';
import type { SqlExecutor } from './connection';
import { selectPageRows } from './pagination';
import {
  createTableQueries,
  parseRows,
  sqlBooleanSchema,
  type TableQueries,
  timestampSchema,
} from './tableQueries';

export type ClipCursor = Pick<Clip, 'createdAt' | 'id'>;

export interface RecordingQueries extends TableQueries<Clip> {
  /** The newest clips that are older than `cursor`, or the newest of all without one. */
  listPage(pageSize: number, cursor?: ClipCursor): Promise<Clip[]>;
  listFileNames(): Promise<string[]>;
  listFiles(): Promise<ClipFile[]>;
  getTotals(): Promise<ClipTotals>;
  deleteByFileNames(fileNames: string[]): Promise<void>;
}

const NEWEST_FIRST = 'createdAt DESC, id DESC';

const fileRowSchema = v.object({ fileName: v.string(), sizeBytes: v.fallback(v.number(), 0) });

const recordingRowSchema = v.object({
  ...fileRowSchema.entries,
  id: v.string(),
  name: v.string(),
  durationMs: v.pipe(v.number(), v.minValue(1)),
  quality: v.picklist(RECORD_QUALITIES),
  createdAt: timestampSchema,
  loop: sqlBooleanSchema,
  waveform: v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.number())), []),
});

const fileNamesRowSchema = v.object({
  fileNames: v.pipe(v.string(), v.parseJson(), v.array(v.string())),
});
const totalsRowSchema = v.object({ clipCount: v.number(), sizeBytes: v.number() });

export function createRecordingQueries(executor: SqlExecutor): RecordingQueries {
  return {
    ...createTableQueries<Clip>(executor, {
      tableName: 'recordings',
      orderBy: NEWEST_FIRST,
      rowSchema: recordingRowSchema,
      serializeEntity: (clip) => ({
        ...clip,
        loop: Number(clip.loop),
        waveform: JSON.stringify(clip.waveform),
      }),
    }),

    async listPage(pageSize, cursor) {
      const rows = await selectPageRows(executor, {
        tableName: 'recordings',
        timeColumn: 'createdAt',
        pageSize,
        cursor,
      });
      return parseRows(recordingRowSchema, rows);
    },

    async listFileNames() {
      // One row instead of thousands, because this runs at every launch.
      const [row] = await executor.selectRows(
        'SELECT json_group_array(fileName) AS fileNames FROM recordings',
      );
      return v.parse(fileNamesRowSchema, row).fileNames;
    },

    async listFiles() {
      const rows = await executor.selectRows('SELECT fileName, sizeBytes FROM recordings');
      return parseRows(fileRowSchema, rows);
    },

    async getTotals() {
      const [row] = await executor.selectRows(
        'SELECT COUNT(*) AS clipCount, TOTAL(sizeBytes) AS sizeBytes FROM recordings',
      );
      return v.parse(totalsRowSchema, row);
    },

    deleteByFileNames: (fileNames) =>
      executor.runStatement(
        'DELETE FROM recordings WHERE fileName IN (SELECT value FROM json_each(?))',
        [JSON.stringify(fileNames)],
      ),
  };
}
