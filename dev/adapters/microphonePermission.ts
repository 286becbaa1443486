import type { MicrophonePermission, PermissionStatus } from '@/services/microphonePermission';
import { simulator } from '../simulator';

// A browser does not ask again after a denial, so its `denied` is permanent.
const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

export const queryMicrophonePermission = () => navigator.permissions.query({ name: 'microphone' });

export const browserMicrophonePermission: MicrophonePermission = {
  async getStatus() {
    if (simulator.getState().input === 'string') return 'granted';
    return STATUS_BY_STATE[(await queryMicrophonePermission()).state];
  },

  async requestAccess() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      if (isDenied)
        return (await queryMicrophonePermission()).state === 'denied' ? 'blocked' : 'denied';
    }
    return 'granted';
  },

  async openSystemSettings() {
    window.alert('A phone opens its settings here. Allow the microphone in the site settings.');
  },
};
