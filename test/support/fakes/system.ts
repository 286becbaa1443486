import type { PermissionStatus } from '@/services/microphonePermission';
import { createListenerSet } from './listenerSet';

export function createFakeAppLifecycle() {
  const changes = createListenerSet<[boolean]>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    setInForeground(value: boolean) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}

export function createFakePermission(initialStatus: PermissionStatus) {
  const permission = {
    status: initialStatus,
    /** The status that the system dialog produces. */
    dialogResult: 'granted' as PermissionStatus,
    getStatus: async (): Promise<PermissionStatus> => permission.status,
    requestAccess: jest.fn(
      async (): Promise<PermissionStatus> => (permission.status = permission.dialogResult),
    ),
    openSystemSettings: jest.fn(async () => {}),
  };
  return permission;
}

export function createFakeKeepAwake() {
  const enabledTags = new Set<string>();
  return {
    isScreenKeptOn: () => enabledTags.size > 0,
    setEnabled(tag: string, isEnabled: boolean) {
      if (isEnabled) enabledTags.add(tag);
      else enabledTags.delete(tag);
    },
  };
}

export function createFakePlaybackNotification() {
  const pausePresses = createListenerSet();
  const notification = {
    title: null as string | null,
    setTitle(title: string | null) {
      notification.title = title;
    },
    subscribeToPause: pausePresses.subscribe,
    pressPause: pausePresses.emit,
  };
  return notification;
}
