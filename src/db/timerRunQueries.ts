import type { Connection } from './connection';

export type TimerRunQueries = object;

export function createTimerRunQueries(_connection: Connection): TimerRunQueries {
  return {};
}
