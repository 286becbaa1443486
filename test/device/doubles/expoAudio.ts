// A double of expo-audio.
import { AudioPlayer, type PlayerOptions } from './expoAudioPlayer';
import { AudioRecorder } from './expoAudioRecorder';
import { phone } from './phone';

export const AudioModule = { AudioRecorder };
export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

export function createAudioPlayer({ uri }: { uri: string }, options: PlayerOptions = {}) {
  return new AudioPlayer(uri, options);
}

export async function setAudioModeAsync(mode: object) {
  phone.audioModes.push(mode);
}

export async function getRecordingPermissionsAsync() {
  return { ...phone.permission, granted: phone.permission.status === 'granted' };
}

/** The user allows access whenever the dialog appears. */
export async function requestRecordingPermissionsAsync() {
  if (phone.permission.status !== 'granted' && phone.permission.canAskAgain) {
    phone.permissionDialogCount += 1;
    phone.permission.status = 'granted';
  }
  return getRecordingPermissionsAsync();
}
