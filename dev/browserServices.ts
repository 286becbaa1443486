import { openDatabaseAsync } from 'expo-sqlite';
import type { Services } from '@/services';
import { version } from '../package.json';
import {
  createBrowserAudioOutput,
  intervalTicker,
  simulatedAudioSession,
} from './adapters/audioOutput';
import { browserClipPlayer } from './adapters/clipPlayer';
import { browserClipRecorder } from './adapters/clipRecorder';
import { browserFileStore } from './adapters/fileStore';
import { browserMicrophonePermission } from './adapters/microphonePermission';
import { createBrowserPitchSource } from './adapters/pitchSource';
import {
  browserHaptics,
  browserSystemUi,
  consoleScreenReader,
  createBrowserAppLifecycle,
} from './adapters/system';

export const browserServices: Services = {
  appVersion: version,
  appLifecycle: createBrowserAppLifecycle(),
  audioOutput: createBrowserAudioOutput(),
  audioSession: simulatedAudioSession,
  clipPlayer: browserClipPlayer,
  clipRecorder: browserClipRecorder,
  fileStore: browserFileStore,
  haptics: browserHaptics,
  keepAwake: { setEnabled() {} },
  microphonePermission: browserMicrophonePermission,
  pitchSource: createBrowserPitchSource(),
  playbackNotification: { setTitle() {}, subscribeToPause: () => () => {} },
  screenReader: consoleScreenReader,
  systemUi: browserSystemUi,
  ticker: intervalTicker,
  openDatabase: () => openDatabaseAsync('pegbox.db'),
  logError: console.warn,
};
