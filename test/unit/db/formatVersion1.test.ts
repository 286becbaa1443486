import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Stores } from '@/store';
import { createFakePhone, type FakePhone } from '@test/support/fakePhone';
import { selectRows } from '@test/support/fakes/sqlDatabase';
import { launchStores } from '@test/support/launchStores';

let phone: FakePhone;
let stores: Stores;

beforeEach(async () => {
  phone = await createFakePhone();
  phone.sqliteFile.run(readFileSync(path.join(__dirname, 'formatVersion1.sql'), 'utf8'));
  ({ stores } = await launchStores(phone));
});

test.each([
  { id: 'settings', getOptions: () => stores.settings.getState() },
  { id: 'metronome', getOptions: () => stores.metronome.getState().config },
  { id: 'tone', getOptions: () => stores.tone.getState().config },
  { id: 'timer', getOptions: () => stores.timer.getState().options },
])('loads every $id option', ({ id, getOptions }) => {
  const [{ fields }] = selectRows(phone.sqliteFile, 'SELECT fields FROM preferences WHERE id = ?', [
    id,
  ]);
  expect(getOptions()).toMatchObject(JSON.parse(String(fields)));
});

test('loads the active preset', () => {
  expect(stores.presets.getState().activePreset).toMatchObject({
    name: 'Erhu',
    favorite: true,
    strings: [
      { note: 'D', octave: 4 },
      { note: 'A', octave: 4 },
    ],
  });
});

test('loads the session', async () => {
  await stores.history.getState().loadFirstPage();
  expect(stores.history.getState().sessions).toMatchObject([
    { label: 'Scales', actualSec: 1200, completed: true, note: 'Slowly' },
  ]);
});

test('restores the timer run', () => {
  expect(stores.timer.getState().run).toMatchObject({
    state: 'paused',
    elapsedSec: 95.5,
    label: 'Etude',
  });
});

test('loads the clip', async () => {
  await stores.clipLibrary.getState().waitForStorageScan();
  expect(stores.clipLibrary.getState().clips).toMatchObject([
    { name: 'Etude take 2', fileName: 'clip-1.m4a', loop: true, waveform: [0.2, 0.9, 0.4] },
  ]);
});
