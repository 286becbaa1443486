import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import type { ClipPlayer, PlaybackHandle, PlaybackListener } from '@/services/clipPlayer';
import { withErrorLogging } from './errorLog';

const LOAD_TIMEOUT_MS = 5000;
// Without `keepAudioSessionActive`, a pause deactivates the iOS session under the metronome.
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 100 };
// ExoPlayer's message for a file that it cannot parse. Its other errors say nothing of the file.
const ANDROID_SOURCE_ERROR = 'Source error';

/** Resolves with the first status that is either loaded or failed. */
function waitForLoadResult(player: AudioPlayer, uri: string): Promise<AudioStatus> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', checkStatus);
    const timeoutId = setTimeout(() => {
      subscription.remove();
      reject(new Error(`${uri} did not load within ${LOAD_TIMEOUT_MS} ms.`));
    }, LOAD_TIMEOUT_MS);
    checkStatus(player.currentStatus);

    function checkStatus(status: AudioStatus): void {
      if (!status.isLoaded && !status.error) return;
      clearTimeout(timeoutId);
      subscription.remove();
      resolve(status);
    }
  });
}

// `pause` alone lets the library resume after a call, and `remove` alone only unregisters.
function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

function createPlaybackHandle(player: AudioPlayer, listener: PlaybackListener): PlaybackHandle {
  const statusSubscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onError(new Error(status.error));
    else if (status.didJustFinish) listener.onFinish();
    else if (status.playing) listener.onProgress(status.currentTime * 1000);
  });
  // On iOS expo-audio pauses when headphones are unplugged, and has no event of its own for that.
  const routeSubscription = AudioManager.addSystemEventListener(
    'routeChange',
    withErrorLogging(({ reason }) => {
      if (reason === 'OldDeviceUnavailable') listener.onPause?.();
    }),
  );

  return {
    play: () => player.play(),
    // The tolerances are unlimited by default on iOS.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setLoop(isLooping) {
      player.loop = isLooping;
    },
    getPositionMs: () => player.currentTime * 1000,
    release() {
      statusSubscription.remove();
      routeSubscription.remove();
      releasePlayer(player);
    },
  };
}

export function createClipPlayer(): ClipPlayer {
  let requiresAudioMode = Platform.OS === 'android';

  return {
    async load(uri, listener) {
      // Otherwise Android's player takes the audio focus from the app's own session. The call also
      // turns the speakerphone on, so it is made only once.
      if (requiresAudioMode) {
        await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
        requiresAudioMode = false;
      }

      const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
      try {
        const { error } = await waitForLoadResult(player, uri);
        if (error) throw new Error(`Could not load ${uri}: ${error}`);
        return createPlaybackHandle(player, listener);
      } catch (error) {
        releasePlayer(player);
        throw error;
      }
    },

    async readDurationMs(uri) {
      const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
      try {
        const { error } = await waitForLoadResult(player, uri);
        if (!error) return player.duration > 0 ? Math.round(player.duration * 1000) : null;
        if (Platform.OS === 'ios' || error.startsWith(ANDROID_SOURCE_ERROR)) return null;
        throw new Error(`Could not read the duration of ${uri}: ${error}`);
      } finally {
        releasePlayer(player);
      }
    },
  };
}
