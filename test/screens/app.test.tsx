import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createFakePhone } from '@test/support/fakePhone';
import { launchStores } from '@test/support/launchStores';
import { openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('opens the stored data with Retry after the database failed to open', async () => {
  const { phone, stores } = await launchStores();
  await stores.presets.getState().selectPreset('violin');
  const { services, process } = phone.startProcess();
  process.failNext(/openDatabase/);
  render(<App services={services} />);
  await waitForUi();

  expect(screen.getByText('Pegbox couldn’t open its data')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: 'Preset, Violin' })).toBeOnTheScreen();
});

test('applies only the stored theme before it hides the splash screen', async () => {
  const { phone, stores } = await launchStores();
  await stores.settings.update({ theme: 'dark' });
  const { applyTheme, hideSplashScreen } = (await renderApp(phone)).services.systemUi;

  expect(applyTheme.mock.calls).toEqual([['dark', '#1C1C1C']]);
  expect(applyTheme.mock.invocationCallOrder[0]).toBeLessThan(
    hideSplashScreen.mock.invocationCallOrder[0],
  );
});

test('recovers from a rendering error with Retry', async () => {
  const { services } = await renderApp();
  jest.spyOn(console, 'error').mockImplementation();
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('Injected failure while rendering Settings.');
    },
  });

  await openTab('Settings');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('reuses the running stores when Android mounts the root again', async () => {
  const { services } = (await createFakePhone({ platform: 'android' })).startProcess();
  const openSpy = jest.spyOn(services, 'openDatabase');
  render(<App services={services} />);
  await waitForUi();
  screen.unmount();
  render(<App services={services} />);
  await waitForUi();
  expect(openSpy).toHaveBeenCalledTimes(1);
});

test('stops the metronome when the root unmounts', async () => {
  const { services } = await renderApp();
  await openTab('Metronome');
  await pressControl('Start');
  screen.unmount();
  await jest.advanceTimersByTimeAsync(100);
  expect(services.audioOutput.isRunning()).toBe(false);
});

test('hides the screen from a screen reader while a sheet is open', async () => {
  await renderApp();
  await pressControl(/^Tuner settings/);
  expect(screen.queryByRole('button', { name: 'Metronome' })).not.toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.getByRole('button', { name: 'Metronome' })).toBeOnTheScreen();
});
