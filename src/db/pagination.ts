import type { SqlExecutor } from './connection';

interface PageQuery<TimeColumn extends string> {
  tableName: string;
  timeColumn: TimeColumn;
  pageSize: number;
  /** The sort key of the previous page's last row. */
  cursor?: Record<NoInfer<TimeColumn> | 'id', string>;
}

/** Newest first. The cursor is an index seek, so every page has the same cost. */
export function selectPageRows<TimeColumn extends string>(
  executor: SqlExecutor,
  { tableName, timeColumn, pageSize, cursor }: PageQuery<TimeColumn>,
): Promise<unknown[]> {
  const whereClause = cursor ? `WHERE (${timeColumn}, id) < (?, ?)` : '';
  return executor.selectRows(
    `SELECT * FROM ${tableName} ${whereClause} ORDER BY ${timeColumn} DESC, id DESC LIMIT ?`,
    cursor ? [cursor[timeColumn], cursor.id, pageSize] : [pageSize],
  );
}
