import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import uuid from 'react-native-uuid';
import type { PracticeSession } from '@/lib/history/sessions';
import type { Services } from '@/services';

// The lengths of these lists are coprime, so their combinations rarely repeat.
const LABELS = ['Scales', 'Etude', 'Sight-reading', 'Scales', 'Bach prelude', null, 'Long tones'];
const DURATIONS_MINUTES = [20, 25, 15, 40, 30];
const START_INTERVALS_MINUTES = [185, 1130, 1475, 95, 2710, 150, 1390, 1505];
const NOTES = [null, 'Bars 17 to 24 still rush. Try 72 BPM.', null];

const COLUMNS: (keyof PracticeSession)[] = [
  'id',
  'label',
  'mode',
  'plannedSec',
  'actualSec',
  'startedAt',
  'endedAt',
  'completed',
  'note',
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length];
}

function createSampleSessions(sessionCount: number): PracticeSession[] {
  const sessions: PracticeSession[] = [];
  let startDate = subMinutes(Date.now(), 45);

  for (let index = 0; index < sessionCount; index++) {
    const actualSec = getCyclicItem(DURATIONS_MINUTES, index) * 60;
    const isCountdown = index % 2 === 0;
    sessions.push({
      id: uuid.v4(),
      label: getCyclicItem(LABELS, index),
      mode: isCountdown ? 'countdown' : 'stopwatch',
      plannedSec: isCountdown ? actualSec : null,
      actualSec,
      startedAt: startDate.toISOString(),
      endedAt: addSeconds(startDate, actualSec).toISOString(),
      completed: isCountdown,
      note: getCyclicItem(NOTES, index),
    });
    startDate = subMinutes(startDate, getCyclicItem(START_INTERVALS_MINUTES, index));
  }
  return sessions;
}

/** Adds sessions that go back from now. One statement inserts them all, from a JSON array. */
export async function addSampleSessions(services: Services, sessionCount: number): Promise<void> {
  const database = await services.openDatabase();
  const values = COLUMNS.map((column) => `value ->> '${column}'`);
  await database.runAsync(
    `INSERT INTO sessions (${COLUMNS.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(createSampleSessions(sessionCount))],
  );
}
