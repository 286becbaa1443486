import { launchStores } from '@test/support/launchStores';

async function launchWithStoredSettings(fieldsJson: string) {
  const { phone } = await launchStores();
  phone.sqliteFile.run("REPLACE INTO preferences VALUES ('settings', ?)", [fieldsJson]);
  return (await launchStores(phone)).stores.settings.getState();
}

test('starts with the default settings', async () => {
  const { stores } = await launchStores();
  expect(stores.settings.getState()).toMatchObject({
    a4Hz: 440,
    toleranceCents: 5,
    smoothing: 50,
    recordQuality: 'standard',
    theme: 'system',
    activePresetId: 'chromatic',
  });
});

test('keeps the last of many rapid changes across a relaunch', async () => {
  const { phone, stores } = await launchStores();
  await Promise.all([10, 20, 30].map((smoothing) => stores.settings.update({ smoothing })));
  const relaunched = await launchStores(phone);
  expect(relaunched.stores.settings.getState().smoothing).toBe(30);
});

test('reverts to the stored value when a write fails', async () => {
  const { process, stores } = await launchStores();
  await stores.settings.update({ a4Hz: 442 });
  process.failNext(/INSERT INTO preferences/);
  await stores.settings.update({ a4Hz: 415 });
  expect(stores.settings.getState().a4Hz).toBe(442);
});

test.each([9000, 440.5, '432', null])(
  'replaces a stored A4 of %j with the default only',
  async (a4Hz) => {
    const settings = await launchWithStoredSettings(JSON.stringify({ a4Hz, theme: 'dark' }));
    expect(settings).toMatchObject({ a4Hz: 440, theme: 'dark' });
  },
);

test('uses the defaults when the stored settings are not JSON', async () => {
  expect(await launchWithStoredSettings('{"a4Hz":43')).toMatchObject({ a4Hz: 440 });
});
