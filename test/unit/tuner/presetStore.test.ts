import { formatStringNotes, parseStringNotes, type PresetDraft } from '@/lib/presets';
import { getDetectableOctaves } from '@/lib/stringEditing';
import { launchStores } from '@test/support/launchStores';

const CELLO: PresetDraft = {
  name: 'Cello',
  instrument: 'violin',
  strings: parseStringNotes('C2 G2 D3 A3'),
};

async function launchWithCello() {
  const app = await launchStores();
  const getPresetState = app.stores.presets.getState;
  const celloId = (await getPresetState().savePreset(CELLO)) ?? '';
  return { ...app, getPresetState, celloId };
}

test('seeds the six built-in presets at the first launch', async () => {
  const { stores } = await launchStores();
  const { presets } = stores.presets.getState();
  expect(
    presets.map(({ name, strings }) => `${name}: ${formatStringNotes(strings, 'sharps')}`),
  ).toEqual([
    'Chromatic: Any note',
    'Guitar: E2 A2 D3 G3 B3 E4',
    'Bass: E1 A1 D2 G2',
    'Ukulele: G4 C4 E4 A4',
    'Violin: G3 D4 A4 E5',
    'Banjo: G4 D3 G3 B3 D4',
  ]);
});

test('stores a name with SQL and path syntax as text', async () => {
  const name = `../a'b"); DROP TABLE presets; 🎻`;
  const { phone, getPresetState, celloId } = await launchWithCello();
  await getPresetState().savePreset({ ...CELLO, name: `  ${name} ` }, celloId);
  const { stores } = await launchStores(phone);
  expect(stores.presets.getState().presets.at(-1)).toMatchObject({ ...CELLO, id: celloId, name });
});

test('keeps a favorite across a relaunch', async () => {
  const { phone, getPresetState } = await launchWithCello();
  await getPresetState().toggleFavorite('bass');
  const { stores } = await launchStores(phone);
  expect(stores.presets.getState().presets.filter((preset) => preset.favorite)).toMatchObject([
    { name: 'Bass' },
  ]);
});

test('keeps the selected preset across a relaunch', async () => {
  const { phone, getPresetState, celloId } = await launchWithCello();
  await getPresetState().selectPreset(celloId);
  const { stores } = await launchStores(phone);
  expect(stores.presets.getState().activePreset.name).toBe('Cello');
});

test('selects Chromatic when the active preset is deleted', async () => {
  const { getPresetState, celloId } = await launchWithCello();
  await getPresetState().selectPreset(celloId);
  await getPresetState().deletePreset(celloId);
  expect(getPresetState().activePreset.name).toBe('Chromatic');
});

test('does not change or delete a built-in preset', async () => {
  const { getPresetState } = await launchWithCello();
  const expectedPresets = getPresetState().presets;
  await getPresetState().savePreset(CELLO, 'guitar');
  await getPresetState().deletePreset('bass');
  expect(getPresetState().presets).toEqual(expectedPresets);
});

test('keeps a preset and shows a toast when its deletion fails', async () => {
  const { process, toasts, getPresetState, celloId } = await launchWithCello();
  process.failNext(/DELETE FROM presets/);
  await getPresetState().deletePreset(celloId);
  expect(getPresetState().presets.at(-1)?.id).toBe(celloId);
  expect(toasts).toEqual(['Couldn’t delete the preset.']);
});

test('lists the other presets when one stored row is corrupt', async () => {
  const { phone, celloId } = await launchWithCello();
  phone.sqliteFile.run("UPDATE presets SET strings = '[{' WHERE id = ?", [celloId]);
  const { stores } = await launchStores(phone);
  expect(stores.presets.getState().presets).toHaveLength(6);
});

test.each([
  { note: 'C', expectedRange: { min: 1, max: 8 } },
  { note: 'G#', expectedRange: { min: 1, max: 7 } },
  { note: 'A', expectedRange: { min: 0, max: 7 } },
  { note: 'B', expectedRange: { min: 0, max: 7 } },
] as const)('offers only the detectable octaves of $note', ({ note, expectedRange }) => {
  expect(getDetectableOctaves(note)).toEqual(expectedRange);
});
