import type { Unsubscribe } from '@/services/subscription';
import type { Ticker } from '@/services/ticker';
import type { AudioClient } from './audioClient';
import type { AudioCoordinator } from './audioCoordinator';

interface CountdownListeners {
  onTick(): void;
  onNotificationPause(): void;
}

/** The silent activity whose ticks let a countdown end on time with the screen locked. */
export function createCountdownActivity(
  audio: AudioCoordinator,
  ticker: Ticker,
  { onTick, onNotificationPause }: CountdownListeners,
) {
  let isRequested = false;
  let unsubscribeFromTicker: Unsubscribe | undefined;

  const client: AudioClient = {
    start() {
      unsubscribeFromTicker = ticker.subscribe(onTick);
    },
    stop: () => unsubscribeFromTicker?.(),
    onEnd(reason) {
      isRequested = false;
      if (reason === 'notification') onNotificationPause();
    },
  };

  return {
    /** Idempotent, except that enabling requests the activity again after it has failed. */
    setEnabled(isEnabled: boolean): void {
      if (isEnabled === isRequested) return;
      isRequested = isEnabled;
      if (isEnabled) void audio.requestActivity('countdown', client);
      else void audio.releaseActivity('countdown');
    },
  };
}
