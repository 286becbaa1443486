import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '@test/support/renderApp';

async function openLibrary() {
  const app = await renderApp();
  await pressControl('Preset, Chromatic');
  return app;
}

async function duplicateBass() {
  const app = await openLibrary();
  await pressControl('Options for Bass');
  await pressControl('Duplicate');
  return app;
}

const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name);

test('moves a favorite to the top of the library', async () => {
  await openLibrary();
  await pressControl('Favorite Violin', 'switch');
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Violin');
});

test('offers only Duplicate for a built-in preset', async () => {
  await openLibrary();
  await pressControl('Options for Guitar');
  expect(screen.getByRole('button', { name: /^(Edit|Duplicate|Delete)$/ })).toHaveAccessibleName(
    'Duplicate',
  );
});

test('creates and selects a preset from a known tuning', async () => {
  await openLibrary();
  await pressControl('More tunings');
  await pressControl('DADGAD');
  await pressControl('Save');
  expect(screen.getByRole('radio', { name: 'DADGAD', checked: true })).toHaveTextContent(
    /D2 A2 D3 G3 A3 D4/,
  );
});

test('keeps a typed name when a known tuning is applied', async () => {
  await openLibrary();
  await pressControl('New preset');
  typeName('Slide guitar');
  await pressControl('Start from a known tuning');
  await pressControl('Open G');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slide guitar');
});

test.each([
  ['Move string 1 down', 'A1 E1 D2 G2'],
  ['Move string 4 up', 'E1 A1 G2 D2'],
  ['Remove string 2', 'E1 D2 G2'],
  ['Add string', 'E1 A1 D2 G2 C3'],
])('saves the result of "%s"', async (buttonName, expectedNotes) => {
  await duplicateBass();
  await pressControl(buttonName);
  await pressControl('Save');
  expect(screen.getByText(expectedNotes)).toBeOnTheScreen();
});

test.each([
  ['', 'Give this preset a name.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('refuses the name %j', async (name, expectedMessage) => {
  await duplicateBass();
  typeName(name);
  await pressControl('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the edits when the user declines to discard them', async () => {
  await duplicateBass();
  typeName('Fretless');
  await pressControl('Cancel');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fretless');
});

test('keeps the edits when the save fails', async () => {
  const { process } = await duplicateBass();
  typeName('Fretless');
  process.failNext(/INSERT INTO presets/);
  await pressControl('Save');
  expect(screen.getByText('Couldn’t save the preset.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fretless');
});

test('deletes a preset from the editor after a confirmation', async () => {
  await duplicateBass();
  await pressControl('Save');
  await pressControl('Options for Bass copy');
  await pressControl('Edit');
  await pressControl('Delete preset');
  await pressControl('Delete');
  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('announces the error of a field', async () => {
  const { services } = await openLibrary();
  await pressControl('New preset');
  await pressControl('Save');
  expect(services.screenReader.announce).toHaveBeenCalledWith('Give this preset a name.');
});
