import type { SqlDatabase } from '@/services/sqlDatabase';
import { createConnection } from './connection';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { createPreferenceQueries, type PreferenceQueries } from './preferenceQueries';
import { createPresetQueries, type PresetQueries } from './presetQueries';
import { createRecordingQueries, type RecordingQueries } from './recordingQueries';
import { createSessionQueries, type SessionQueries } from './sessionQueries';
import { createTimerRunQueries, type TimerRunQueries } from './timerRunQueries';

export interface Repository {
  preferences: PreferenceQueries;
  presets: PresetQueries;
  recordings: RecordingQueries;
  sessions: SessionQueries;
  timerRuns: TimerRunQueries;
}

export async function openRepository(database: SqlDatabase): Promise<Repository> {
  await database.execAsync('PRAGMA journal_mode = WAL');
  const connection = createConnection(database);
  await migrateDatabase(connection, MIGRATIONS);

  return {
    preferences: createPreferenceQueries(connection),
    presets: createPresetQueries(connection),
    recordings: createRecordingQueries(connection),
    sessions: createSessionQueries(connection),
    timerRuns: createTimerRunQueries(connection),
  };
}
