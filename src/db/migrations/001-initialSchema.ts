import { BUILT_IN_TUNINGS } from '@/constants/tunings';
import type { SqlExecutor } from '../connection';

const SCHEMA_STATEMENTS = [
  `CREATE TABLE preferences (
    id TEXT PRIMARY KEY,
    fields TEXT NOT NULL
  )`,
  `CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    instrument TEXT NOT NULL,
    strings TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    favorite INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    label TEXT,
    mode TEXT NOT NULL,
    plannedSec INTEGER,
    actualSec INTEGER NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    completed INTEGER NOT NULL,
    note TEXT
  )`,
  'CREATE INDEX sessionsByStart ON sessions (startedAt, id)',
  `CREATE TABLE timerRuns (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    mode TEXT NOT NULL,
    plannedSec INTEGER,
    elapsedSec REAL NOT NULL,
    startedAt TEXT NOT NULL,
    resumedAt TEXT,
    label TEXT
  )`,
  `CREATE TABLE recordings (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    fileName TEXT NOT NULL UNIQUE,
    durationMs INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    quality TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    loop INTEGER NOT NULL,
    waveform TEXT NOT NULL
  )`,
  'CREATE INDEX recordingsByCreation ON recordings (createdAt, id)',
  // Lets the library's totals skip the table, in which the waveforms take most of the space.
  'CREATE INDEX recordingsBySize ON recordings (sizeBytes)',
];

export async function createInitialSchema(transaction: SqlExecutor): Promise<void> {
  for (const statement of SCHEMA_STATEMENTS) await transaction.runStatement(statement);

  const createdAt = new Date().toISOString();
  for (const { name, instrument, strings } of BUILT_IN_TUNINGS) {
    // A migration has its own SQL, because the query modules follow the latest schema.
    await transaction.runStatement(
      `INSERT INTO presets (id, name, instrument, strings, builtIn, favorite, createdAt)
       VALUES (?, ?, ?, ?, 1, 0, ?)`,
      [instrument, name, instrument, JSON.stringify(strings), createdAt],
    );
  }
}
