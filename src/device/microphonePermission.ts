import {
  getRecordingPermissionsAsync,
  type PermissionResponse,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking } from 'react-native';
import type { MicrophonePermission, PermissionStatus } from '@/services/microphonePermission';

function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Uses expo-audio, because react-native-audio-api reports a permanent denial as undetermined. */
export const microphonePermission: MicrophonePermission = {
  getStatus: () => getRecordingPermissionsAsync().then(toPermissionStatus),
  requestAccess: () => requestRecordingPermissionsAsync().then(toPermissionStatus),
  openSystemSettings: () => Linking.openSettings(),
};
