import { AudioManager } from 'react-native-audio-api';
import type { Unsubscribe } from '@/services/subscription';
import { logError } from './errorLog';

const POLL_INTERVAL_MS = 1000;

/** Calls `onChange` when a microphone is connected or removed. Android has no event for that. */
export function pollInputDevices(onChange: () => void): Unsubscribe {
  let previousDeviceIds: string | null = null;
  let isPolling = true;

  async function compareDevices(): Promise<void> {
    const { availableInputs } = await AudioManager.getDevicesInfo();
    const deviceIds = String(availableInputs.map(({ id }) => id).sort());
    const hasChanged = previousDeviceIds !== null && deviceIds !== previousDeviceIds;
    previousDeviceIds = deviceIds;
    if (hasChanged && isPolling) onChange();
  }

  compareDevices().catch(logError);
  const intervalId = setInterval(() => compareDevices().catch(logError), POLL_INTERVAL_MS);
  return () => {
    isPolling = false;
    clearInterval(intervalId);
  };
}
