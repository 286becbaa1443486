import type { Services } from '@/services';
import type { PermissionStatus } from '@/services/microphonePermission';
import { createFakeAudioOutput } from './fakes/audioOutput';
import { createFakeAudioSession } from './fakes/audioSession';
import { createFakeClipServices, createFakeDisk } from './fakes/clipServices';
import { createFakePitchSource } from './fakes/pitchSource';
import { createFakeProcess, type FakeProcess } from './fakes/process';
import { createSqliteFile, openSqlDatabase } from './fakes/sqlDatabase';
import {
  createFakeAppLifecycle,
  createFakeKeepAwake,
  createFakePermission,
  createFakePlaybackNotification,
} from './fakes/system';

export interface FakePhoneOptions {
  platform?: 'ios' | 'android';
  permission?: PermissionStatus;
  hasMotor?: boolean;
  isScreenReaderEnabled?: boolean;
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;

/** A phone whose storage and permission outlive each process. It requires Jest's fake timers. */
export async function createFakePhone({
  platform = 'ios',
  permission = 'granted',
  hasMotor = true,
  isScreenReaderEnabled = false,
}: FakePhoneOptions = {}) {
  const sqliteFile = await createSqliteFile();
  const disk = createFakeDisk();
  const microphonePermission = createFakePermission(permission);
  let currentProcess: FakeProcess | undefined;

  /** Kills the previous process, if there is one, and creates the services of a new one. */
  function startProcess() {
    if (currentProcess) {
      currentProcess.kill();
      const nowMs = Date.now();
      // This also resets the fake clock.
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
    }
    const process = createFakeProcess();
    currentProcess = process;
    const audioOutput = createFakeAudioOutput(process);

    const services = {
      ...createFakeClipServices(disk, process),
      appVersion: '1.2.3',
      appLifecycle: createFakeAppLifecycle(),
      audioOutput,
      audioSession: createFakeAudioSession(process, platform === 'ios'),
      haptics: { hasMotor, vibrateBeat: jest.fn(), vibrateAlert: jest.fn() },
      keepAwake: createFakeKeepAwake(),
      microphonePermission,
      pitchSource: createFakePitchSource(process),
      playbackNotification: createFakePlaybackNotification(),
      screenReader: { isEnabled: () => isScreenReaderEnabled, announce: jest.fn() },
      systemUi: { applyTheme: jest.fn(), hideSplashScreen: jest.fn() },
      ticker: audioOutput.ticker,
      openDatabase: () =>
        process.runOperation('openDatabase', () => openSqlDatabase(sqliteFile, process)),
      logError: jest.fn(),
    } satisfies Services;
    return { services, process };
  }

  return { sqliteFile, disk, startProcess };
}
