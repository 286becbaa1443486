import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

test('raises A4 by one hertz', async () => {
  await openSettings();
  await pressControl('Raise A4');
  expect(screen.getByText('441 Hz')).toBeOnTheScreen();
});

test('keeps the previous A4 and shows a toast when the write fails', async () => {
  const { process } = await openSettings();
  process.failNext(/INSERT INTO preferences/);
  await pressControl('Raise A4');
  expect(screen.getByText('440 Hz')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t save that change.')).toBeOnTheScreen();
});

test('adjusts the tolerance with a screen reader gesture', async () => {
  await openSettings();
  const slider = screen.getByRole('adjustable', { name: 'In-tune tolerance' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitForUi();
  expect(slider).toHaveAccessibilityValue({ text: '±6 cents' });
});

test('selects note names from the iOS wheel in a sheet', async () => {
  await openSettings();
  await pressControl('Note names, Sharps (C♯)');
  fireEvent(screen.getAllByLabelText('Note names')[1], 'valueChange', '2');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Note names, Do Re Mi' })).toBeOnTheScreen();
});

test('applies the dark theme to the system UI', async () => {
  const { services } = await openSettings();
  await pressControl('Dark', 'radio');
  expect(services.systemUi.applyTheme).toHaveBeenLastCalledWith('dark', '#1C1C1C');
});
