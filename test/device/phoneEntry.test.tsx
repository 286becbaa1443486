import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createSqliteFile } from '@test/support/fakes/sqlDatabase';
import { advanceTime, openTab, pressControl, waitForUi } from '@test/support/renderApp';
import { phone } from './doubles/phone';
import './support';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));

async function bootEntry(): Promise<void> {
  // SQLite's WebAssembly compiles in real time, which the fake clock would not wait for.
  await createSqliteFile();
  // Loaded here, because the entry creates its services at once and the phone must be reset first.
  jest.requireActual('../../index');
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  expect(phone.splashScreen).toBe('held');
  await waitForUi();
  expect(phone.splashScreen).toBe('hidden');
}

async function tuneNote(): Promise<void> {
  await pressControl('Grant');
  await advanceTime(1000);
  expect(screen.getByRole('img', { name: 'A4' })).toBeOnTheScreen();
  expect(screen.getByText('In tune')).toBeOnTheScreen();
}

async function playMetronome(): Promise<void> {
  await openTab('Metronome');
  expect(phone.isInputStreamOpen).toBe(false);
  await pressControl('Start');
  await advanceTime(2000);
  const [firstClickSec, ...laterClicksSec] = phone.soundStartTimesSec;
  const offsetsMs = laterClicksSec.map((timeSec) => Math.round(1000 * (timeSec - firstClickSec)));
  expect(offsetsMs.slice(0, 5)).toEqual([600, 1200, 1800, 2400, 3000]);
}

async function recordClip(): Promise<void> {
  await openTab('Recorder');
  await pressControl('Record');
  expect(phone.isOutputRendering).toBe(false);
  await advanceTime(3000);
  await pressControl('Stop recording');
  expect(screen.getByRole('button', { name: /0:03/ })).toBeOnTheScreen();
  expect([...phone.files.keys()]).toEqual([expect.stringMatching(/documents\/clips\/.+\.m4a$/)]);
}

test('the phone entry boots, tunes, clicks and records, and then releases the audio', async () => {
  phone.permission.status = 'undetermined';
  await bootEntry();
  await tuneNote();
  await playMetronome();
  await recordClip();
  expect(phone).toMatchObject({
    session: { isActive: false },
    focus: false,
    notification: null,
    keepAwakeTags: new Set(),
    unreleasedObjects: new Set(),
  });
});
