// Importing this module replaces the native libraries with their doubles.
import { IS_IOS, resetPhone, setTimeoutsEnabled } from './doubles/phone';

export { createDeviceServices } from '@/device';

jest.mock('react-native-audio-api', () => jest.requireActual('./doubles/audioApi'));
jest.mock('expo-audio', () => jest.requireActual('./doubles/expoAudio'));
jest.mock('expo-file-system', () => jest.requireActual('./doubles/expoFileSystem'));
jest.mock('expo-sqlite', () => jest.requireActual('./doubles/expoSqlite'));
jest.mock('expo-haptics', () => jest.requireActual('./doubles/systemModules').expoHaptics);
jest.mock('expo-keep-awake', () => jest.requireActual('./doubles/systemModules').expoKeepAwake);
jest.mock('expo-system-ui', () => jest.requireActual('./doubles/systemModules').expoSystemUi);
jest.mock(
  'expo-splash-screen',
  () => jest.requireActual('./doubles/systemModules').expoSplashScreen,
);
jest.mock(
  'react-native-haptic-feedback',
  () => jest.requireActual('./doubles/systemModules').hapticFeedback,
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./doubles/systemModules').reactNativeFs,
);

const MAX_WAIT_MS = 10_000;

let loggedErrors: string[] = [];

beforeEach(() => {
  resetPhone();
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => loggedErrors.push(args.join(' ')));
});

afterEach(() => {
  setTimeoutsEnabled(true);
  expect(loggedErrors).toEqual([]);
});

/** Returns and clears the logged errors. Any error that a test leaves in the log fails it. */
export function consumeLoggedErrors(): string[] {
  return loggedErrors.splice(0);
}

/** Advances the fake clock until `promise` settles, and throws if it never does. */
export async function waitForResult<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += 1) {
    if (elapsedMs === MAX_WAIT_MS) throw new Error(`Still pending after ${MAX_WAIT_MS} ms.`);
    await jest.advanceTimersByTimeAsync(1);
  }
  return promise;
}

type TestBody = () => Promise<void> | void;

export function testOnIos(name: string, body: TestBody): void {
  if (IS_IOS) test(name, async () => body());
}

export function testOnAndroid(name: string, body: TestBody): void {
  if (!IS_IOS) test(name, async () => body());
}
