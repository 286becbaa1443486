import type { AudioOutput } from './audioOutput';
import type { AudioSession } from './audioSession';
import type { ClipPlayer } from './clipPlayer';
import type { ClipRecorder } from './clipRecorder';
import type { FileStore } from './fileStore';
import type { MicrophonePermission } from './microphonePermission';
import type { PitchSource } from './pitchSource';
import type { PlaybackNotification } from './playbackNotification';
import type { SqlDatabase } from './sqlDatabase';
import type { AppLifecycle, Haptics, KeepAwake, ScreenReader, SystemUi } from './system';
import type { Ticker } from './ticker';

/** Everything that the app needs from a device. Each entry point passes its own to `<App>`. */
export interface Services {
  appVersion: string;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  clipPlayer: ClipPlayer;
  clipRecorder: ClipRecorder;
  fileStore: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  microphonePermission: MicrophonePermission;
  pitchSource: PitchSource;
  playbackNotification: PlaybackNotification;
  screenReader: ScreenReader;
  systemUi: SystemUi;
  ticker: Ticker;
  openDatabase: () => Promise<SqlDatabase>;
  /** Writes a handled error to the local log. */
  logError: (error: unknown) => void;
}
