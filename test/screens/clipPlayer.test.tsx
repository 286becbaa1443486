import { fireEvent, screen } from '@testing-library/react-native';
import { createPhoneWithClips, removeClipFile } from '@test/support/clips';
import { openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

let app: Awaited<ReturnType<typeof renderApp>>;
const getScrubBar = () => screen.getByRole('adjustable', { name: 'Position' });

async function typeNewName(name: string): Promise<void> {
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

beforeEach(async () => {
  app = await renderApp(await createPhoneWithClips(1));
  await openTab('Recorder');
  await pressControl(/^Take 1/);
});

test('shows the elapsed and remaining time after skipping', async () => {
  await pressControl('Forward 5 seconds');
  await pressControl('Forward 5 seconds');
  await pressControl('Back 5 seconds');
  expect(screen.getByText('0:05')).toBeOnTheScreen();
  expect(screen.getByText('−0:15')).toBeOnTheScreen();
});

test('returns to the start', async () => {
  await pressControl('Forward 5 seconds');
  await pressControl('Back to the start');
  expect(getScrubBar()).toHaveAccessibilityValue({ text: '0:00 of 0:20' });
});

test('seeks with a screen reader gesture', async () => {
  fireEvent(getScrubBar(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitForUi();
  expect(getScrubBar()).toHaveAccessibilityValue({ text: '0:05 of 0:20' });
});

test('releases the native player when it is closed', async () => {
  await pressControl('Play');
  await pressControl('Close');
  expect(app.services.clipPlayer.loadedCount).toBe(0);
});

test('shows a name with markup and path characters as text', async () => {
  const name = `../a'b"; 🎻 <b>`;
  await typeNewName(name);
  await pressControl('Save');
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('asks for a name when the field is empty', async () => {
  await typeNewName('');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Give the clip a name.');
});

test('keeps the typed name when saving fails', async () => {
  await typeNewName('Etude');
  app.process.failNext(/INSERT INTO recordings/);
  await pressControl('Save');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Etude');
});

test('asks before it discards a typed name', async () => {
  await typeNewName('Etude');
  fireEvent(screen.getByLabelText('Rename clip'), 'accessibilityEscape');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Etude');
});

test('stays open when the file cannot be deleted', async () => {
  app.process.failNext(/deleteFile/);
  await pressControl('Delete');
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Delete' });
  fireEvent.press(confirmButton);
  await waitForUi();
  expect(screen.getByText('Couldn’t delete 1 clip. Try again.')).toBeOnTheScreen();
  expect(getScrubBar()).toBeOnTheScreen();
});

test('offers Delete instead of playback when the file has disappeared', async () => {
  removeClipFile(app.phone, '1.m4a');
  await pressControl('Play');
  expect(screen.getByRole('heading', { name: 'File missing' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Play|Rename/ })).toBeNull();
});
