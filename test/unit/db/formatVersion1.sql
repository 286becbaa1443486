-- A database of format version 1. Every release must open it, so do not edit it.
CREATE TABLE preferences (
  id TEXT PRIMARY KEY,
  fields TEXT NOT NULL
);
CREATE TABLE presets (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  instrument TEXT NOT NULL,
  strings TEXT NOT NULL,
  builtIn INTEGER NOT NULL,
  favorite INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  label TEXT,
  mode TEXT NOT NULL,
  plannedSec INTEGER,
  actualSec INTEGER NOT NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT NOT NULL,
  completed INTEGER NOT NULL,
  note TEXT
);
CREATE INDEX sessionsByStart ON sessions (startedAt, id);
CREATE TABLE timerRuns (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL,
  mode TEXT NOT NULL,
  plannedSec INTEGER,
  elapsedSec REAL NOT NULL,
  startedAt TEXT NOT NULL,
  resumedAt TEXT,
  label TEXT
);
CREATE TABLE recordings (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  fileName TEXT NOT NULL UNIQUE,
  durationMs INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL,
  quality TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  loop INTEGER NOT NULL,
  waveform TEXT NOT NULL
);
CREATE INDEX recordingsByCreation ON recordings (createdAt, id);
CREATE INDEX recordingsBySize ON recordings (sizeBytes);

INSERT INTO preferences VALUES
  ('settings', '{"a4Hz":442,"toleranceCents":3,"smoothing":70,"noteNaming":"german","transposition":"Bb","recordQuality":"high","theme":"dark","activePresetId":"preset-1","hasSelectedPreset":true}'),
  ('metronome', '{"bpm":132,"beatsPerBar":3,"beatUnit":8,"isCompound":true,"subdivision":3,"accentFirst":false,"beatPattern":["plain","accented","silent"],"sound":"wood","volume":0.5,"haptics":true}'),
  ('tone', '{"mode":"frequency","midi":60,"frequencyHz":415.5,"waveform":"triangle","volume":0.4}'),
  ('timer', '{"mode":"stopwatch","durationMinutes":45}');
INSERT INTO presets VALUES
  ('preset-1', 'Erhu', 'other', '[{"note":"D","octave":4},{"note":"A","octave":4}]', 0, 1, '2027-01-01T09:00:00.000Z');
INSERT INTO sessions VALUES
  ('session-1', 'Scales', 'countdown', 1200, 1200, '2027-01-06T17:00:00.000Z', '2027-01-06T17:20:00.000Z', 1, 'Slowly');
INSERT INTO timerRuns VALUES
  ('session-2', 'paused', 'stopwatch', NULL, 95.5, '2027-01-07T16:00:00.000Z', NULL, 'Etude');
INSERT INTO recordings VALUES
  ('clip-1', 'Etude take 2', 'clip-1.m4a', 5000, 120000, 'high', '2027-01-06T17:30:00.000Z', 1, '[0.2,0.9,0.4]');

PRAGMA user_version = 1;
