import type { Connection } from './connection';

export type SessionQueries = object;

export function createSessionQueries(_connection: Connection): SessionQueries {
  return {};
}
