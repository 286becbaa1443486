import { act, screen } from '@testing-library/react-native';
import { createFakePhone, type FakePhoneOptions } from '@test/support/fakePhone';
import { launchStores } from '@test/support/launchStores';
import { advanceTime, pressControl, renderApp, waitForUi } from '@test/support/renderApp';
import type { Settings } from '@/lib/settings';

async function renderTuner(settings: Partial<Settings> = {}, options?: FakePhoneOptions) {
  const { phone, stores } = await launchStores(await createFakePhone(options));
  await stores.settings.update(settings);
  const app = await renderApp(phone);

  async function playPitch(hz: number) {
    app.services.pitchSource.hz = hz;
    await advanceTime(1000);
  }
  return { ...app, playPitch };
}

describe('the permission prompt', () => {
  test.each(['undetermined', 'denied', 'blocked'] as const)(
    'asks and starts listening when the status is %s',
    async (permission) => {
      await renderTuner({}, { permission });
      await pressControl('Grant');
      expect(screen.getByText('Listening')).toBeOnTheScreen();
    },
  );

  test('opens the system settings after a permanent denial', async () => {
    const { services } = await renderTuner({}, { permission: 'blocked' });
    services.microphonePermission.dialogResult = 'blocked';
    await pressControl('Grant');
    expect(services.microphonePermission.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test.each(['Settings', 'Preset, Chromatic'])(
  'closes the microphone when the user presses %s',
  async (name) => {
    const { services } = await renderTuner();
    expect(services.pitchSource.isOpen).toBe(true);
    await pressControl(name);
    expect(services.pitchSource.isOpen).toBe(false);
  },
);

test('recovers from a dead microphone with Retry', async () => {
  const { services } = await renderTuner();
  services.pitchSource.isStalled = true;
  await advanceTime(4000);
  expect(screen.getByText('The microphone isn’t responding')).toBeOnTheScreen();
  services.pitchSource.isStalled = false;
  await pressControl('Retry');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

test('says that it is paused during a call', async () => {
  const { services } = await renderTuner();
  act(() => services.audioSession.setCallActive(true));
  await waitForUi();
  expect(screen.getByText('The tuner is paused')).toBeOnTheScreen();
});

test('suggests choosing an instrument until any preset is selected', async () => {
  await renderTuner();
  expect(screen.getByText('Choose your instrument')).toBeOnTheScreen();
  await pressControl('Preset, Chromatic');
  await pressControl('Chromatic', 'radio');
  expect(screen.queryByText('Choose your instrument')).not.toBeOnTheScreen();
});

test('shows the heard note of a slack locked string', async () => {
  const { playPitch } = await renderTuner({ activePresetId: 'guitar' });
  await pressControl('E4 string, 6 of 6');
  await playPitch(277);
  expect(screen.getByText('Flat')).toBeOnTheScreen();
  expect(screen.getByText('tune up · heard C♯4')).toBeOnTheScreen();
});

test('warns that an overtightened locked string may break', async () => {
  const { playPitch } = await renderTuner({ activePresetId: 'guitar' });
  await pressControl('E4 string, 6 of 6');
  await playPitch(370);
  expect(screen.getByText('Too tight. This string may break.')).toBeOnTheScreen();
});

test('moves the lock to the string that was played', async () => {
  const { playPitch } = await renderTuner({ activePresetId: 'guitar' });
  await pressControl('E2 string, 1 of 6');
  await playPitch(108);
  await pressControl('Move lock to A2');
  expect(screen.getByRole('button', { name: 'A2 string, 2 of 6, locked' })).toBeOnTheScreen();
});

test('shows concert B♭ as C for a B♭ instrument', async () => {
  const { playPitch } = await renderTuner({ transposition: 'Bb' });
  await playPitch(466.16);
  expect(screen.getByRole('img', { name: 'C5' })).toBeOnTheScreen();
  expect(screen.getByText('Chromatic in B♭')).toBeOnTheScreen();
});

test('does not transpose a string preset', async () => {
  const { playPitch } = await renderTuner({ transposition: 'Bb', activePresetId: 'violin' });
  await playPitch(440);
  expect(screen.getByRole('img', { name: 'A4' })).toBeOnTheScreen();
});

test('names the strings with the selected note names', async () => {
  await renderTuner({ noteNaming: 'german', activePresetId: 'guitar' });
  expect(screen.getByRole('button', { name: 'H3 string, 5 of 6' })).toBeOnTheScreen();
});
