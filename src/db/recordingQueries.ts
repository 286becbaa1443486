import type { Connection } from './connection';

export type RecordingQueries = object;

export function createRecordingQueries(_connection: Connection): RecordingQueries {
  return {};
}
