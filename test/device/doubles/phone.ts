import { EventEmitter } from 'node:events';
import { AccessibilityInfo, AppState, type AppStateStatus, Platform } from 'react-native';
import type { SessionOptions } from 'react-native-audio-api';

export const IS_IOS = Platform.OS === 'ios';
// The space checks that the adapters convert between URIs and paths.
export const DOCUMENT_URI = 'file:///app%20data/documents/';
export const CACHE_URI = 'file:///app%20data/cache/';
export const RECORDER_CACHE_URI = `${CACHE_URI}${IS_IOS ? 'ExpoAudio' : 'Audio'}/`;

export interface NativeFile {
  sizeBytes: number;
  modifiedAtMs: number;
  /** `null` for a file that no decoder can open. */
  durationMs: number | null;
}

function createPhoneState() {
  return {
    events: new EventEmitter().setMaxListeners(0),
    failingOperations: new Set<string>(),
    androidApiLevel: 33,
    isInCall: false,
    permission: { status: 'granted', canAskAgain: true },
    permissionDialogCount: 0,
    session: { isActive: false, options: {} as SessionOptions },
    /** Android's focus request. On iOS any truthy value only observes interruptions. */
    focus: false as string | boolean,
    inputFrequencyHz: 440,
    inputDeviceIds: ['built-in'],
    meteringDbfs: -30,
    isInputStreamOpen: false,
    isOutputRendering: false,
    /** The scheduled start times of the sources that are not loops. */
    soundStartTimesSec: [] as number[],
    runningLoopCount: 0,
    notification: null as { title?: string; hasPauseControl?: boolean } | null,
    audioModes: [] as { interruptionMode?: string }[],
    encoderOptions: [] as object[],
    unreleasedObjects: new Set<object>(),
    files: new Map<string, NativeFile>(),
    directoryUris: new Set([DOCUMENT_URI, CACHE_URI]),
    backupExcludedPaths: new Set<string>(),
    freeBytes: 8e9 as number | null,
    databaseConnectionCount: 0,
    hasMotor: true,
    impactStyles: [] as string[],
    keepAwakeTags: new Set<string>(),
    splashScreen: 'auto' as 'auto' | 'held' | 'hidden',
    rootBackgroundColor: null as string | null,
  };
}

/** The operating system's state, which all the doubles share. It is reset before each test. */
export const phone = createPhoneState();

export function subscribeToPhone<Args extends unknown[]>(
  eventName: string,
  listener: (...args: Args) => void,
) {
  const { events } = phone;
  const handler = (...args: unknown[]) => listener(...(args as Args));
  events.on(eventName, handler);
  return { remove: () => void events.off(eventName, handler) };
}

export function resetPhone(): void {
  Object.assign(phone, createPhoneState());
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener: (type: string, listener: () => void) =>
      subscribeToPhone(`appState.${type}`, listener),
  });
  Object.assign(AccessibilityInfo, { addEventListener: subscribeToPhone });
  if (!IS_IOS) Object.defineProperty(Platform, 'Version', { get: () => phone.androidApiLevel });
}

/** Makes the next call of a native operation fail. */
export function failNext(operation: string): void {
  phone.failingOperations.add(operation);
}

export function consumeFailure(operation: string): boolean {
  return phone.failingOperations.delete(operation);
}

/** A native timeout. Unlike `setTimeout`, it also fires in Android's background. */
export function setNativeTimeout(callback: () => void, delayMs = 1) {
  const timerId = setInterval(() => {
    clearInterval(timerId);
    callback();
  }, delayMs);
  return timerId;
}

export function waitForNativeThread(delayMs = 1): Promise<void> {
  return new Promise((resolve) => setNativeTimeout(resolve, delayMs));
}

/** While disabled, `setTimeout` never fires, as in Android's background. */
export function setTimeoutsEnabled(isEnabled: boolean): void {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  if (isEnabled) setTimeoutSpy.mockRestore();
  else setTimeoutSpy.mockImplementation(jest.fn());
}

export function setAppState(state: AppStateStatus): void {
  setTimeoutsEnabled(IS_IOS || state !== 'background');
  AppState.currentState = state;
  // Native modules receive the change before JavaScript does.
  phone.events.emit(`lifecycle.${state}`);
  phone.events.emit('appState.change', state);
}

export function beginCall(): void {
  phone.isInCall = true;
  if (IS_IOS) {
    phone.session.isActive = false;
    phone.isOutputRendering = false;
    phone.events.emit('session.interrupted');
  }
  if (phone.focus) phone.events.emit('interruption', { type: 'began' });
}

export function endCall(): void {
  phone.isInCall = false;
  if (phone.focus) phone.events.emit('interruption', { type: 'ended' });
}

export function writeAudioFile(uri: string, durationMs: number | null): void {
  phone.directoryUris.add(uri.slice(0, uri.lastIndexOf('/') + 1));
  const sizeBytes = 28 + 8 * (durationMs ?? 0);
  phone.files.set(uri, { sizeBytes, modifiedAtMs: Date.now(), durationMs });
}
