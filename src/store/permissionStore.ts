import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services';
import type { PermissionStatus } from '@/services/microphonePermission';
import type { TryOperation } from './notifier';

export interface PermissionState {
  status: PermissionStatus;
  /** Shows the system dialog, or the system settings after a permanent denial. */
  requestPermission: () => Promise<void>;
}

export async function createPermissionStore(
  { appLifecycle, microphonePermission, logError }: Services,
  tryOperation: TryOperation,
) {
  const store = createStore<PermissionState>((set, get) => ({
    status: 'undetermined',

    async requestPermission() {
      await tryOperation('Allow the microphone for Pegbox in your phone’s settings.', async () => {
        const wasBlocked = get().status === 'blocked';
        // Android also reports a dismissed dialog as blocked, and only a request corrects that.
        const status = await microphonePermission.requestAccess();
        set({ status });
        if (wasBlocked && status === 'blocked') await microphonePermission.openSystemSettings();
      });
    },
  }));

  async function refreshStatus(): Promise<void> {
    try {
      store.setState({ status: await microphonePermission.getStatus() });
    } catch (error) {
      logError(error);
    }
  }

  // This must never request: Android reports its permission dialog as a return to the foreground.
  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) void refreshStatus();
  });
  await refreshStatus();
  return store;
}
