import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';
import type { PlaybackNotification } from '@/services/playbackNotification';
import { logError, withErrorLogging } from './errorLog';

// From Android 13 the pause button calls the media session. Earlier versions send a broadcast that
// the library's receiver ignores, so the button would have no effect.
const MIN_PAUSE_CONTROL_API_LEVEL = 33;

async function updateNotification(title: string | null): Promise<void> {
  if (title === null) {
    await PlaybackNotificationManager.hide();
  } else {
    await PlaybackNotificationManager.show({ title, state: 'playing' });
    if (Number(Platform.Version) >= MIN_PAUSE_CONTROL_API_LEVEL) {
      await PlaybackNotificationManager.enableControl('pause', true);
    }
  }
}

export function createPlaybackNotification(): PlaybackNotification {
  // `enableControl` also shows the notification, so it must finish before a later `hide`.
  const mutex = new Mutex();

  return {
    setTitle(title) {
      // On iOS the audio background mode keeps the app running without a notification.
      if (Platform.OS !== 'android') return;
      mutex.runExclusive(() => updateNotification(title)).catch(logError);
    },

    subscribeToPause(listener) {
      const subscription = PlaybackNotificationManager.addEventListener(
        'playbackNotificationPause',
        withErrorLogging(listener),
      );
      return () => subscription.remove();
    },
  };
}
