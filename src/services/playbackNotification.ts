import type { Unsubscribe } from './subscription';

/** Android's media notification, whose foreground service keeps audio running in the background. */
export interface PlaybackNotification {
  /** Shows or updates the notification. `null` hides it. */
  setTitle(title: string | null): void;
  subscribeToPause(listener: () => void): Unsubscribe;
}
