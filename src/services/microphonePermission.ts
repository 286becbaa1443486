/** `blocked` is a permanent denial, which only the system settings can reverse. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface MicrophonePermission {
  /** Reads the status without showing the system dialog. */
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
