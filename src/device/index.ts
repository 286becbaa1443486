import type { Services } from '@/services';
import { version } from '../../package.json';
import { appLifecycle } from './appLifecycle';
import { createAudioOutput } from './audioOutput';
import { audioSession } from './audioSession';
import { createClipPlayer } from './clipPlayer';
import { clipRecorder } from './clipRecorder';
import { createDatabaseOpener } from './database';
import { logError } from './errorLog';
import { fileStore } from './fileStore';
import { createHaptics } from './haptics';
import { keepAwake } from './keepAwake';
import { microphonePermission } from './microphonePermission';
import { createPitchSource } from './pitchSource';
import { createPlaybackNotification } from './playbackNotification';
import { createScreenReader } from './screenReader';
import { createSystemUi } from './systemUi';
import { createTicker } from './ticker';

/** Does not activate the audio session, so another app's music continues through a launch. */
export function createDeviceServices(): Services {
  const ticker = createTicker();
  return {
    appVersion: version,
    appLifecycle,
    audioOutput: createAudioOutput(ticker),
    audioSession,
    clipPlayer: createClipPlayer(),
    clipRecorder,
    fileStore,
    haptics: createHaptics(),
    keepAwake,
    microphonePermission,
    pitchSource: createPitchSource(),
    playbackNotification: createPlaybackNotification(),
    screenReader: createScreenReader(),
    systemUi: createSystemUi(),
    ticker,
    openDatabase: createDatabaseOpener(),
    logError,
  };
}
