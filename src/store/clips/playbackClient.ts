import type { AudioClient, EndReason } from '@/audio/audioClient';
import type { Clip } from '@/lib/recorder/clips';
import type { PlaybackHandle, PlaybackListener } from '@/services/clipPlayer';
import type { StoreContext } from '../context';

export interface PlaybackClient extends AudioClient {
  seekTo(positionMs: number): Promise<void>;
  setLoop(isLooping: boolean): void;
}

interface PlaybackOptions {
  clip: Clip;
  startPositionMs: number;
  onPositionChange(positionMs: number): void;
  onEnd(reason: EndReason): void;
}

/**
 * Plays a clip until it is paused or ends, and then releases the native player, because iOS
 * resumes a paused player by itself after a call or a return to the foreground.
 */
export function createPlaybackClient(
  { services, audio }: StoreContext,
  { clip, startPositionMs, onPositionChange, onEnd }: PlaybackOptions,
): PlaybackClient {
  const { clipPlayer, fileStore, logError } = services;
  let handle: PlaybackHandle | undefined;
  // Both can change while the clip loads.
  let seekTargetMs = startPositionMs;
  let isLooping = clip.loop;
  // The native player reports its previous position until a seek completes.
  let pendingSeekCount = 0;
  let hasEnded = false;

  const listener: PlaybackListener = {
    onProgress(positionMs) {
      if (!hasEnded && pendingSeekCount === 0) onPositionChange(positionMs);
    },
    onFinish() {
      if (hasEnded) return;
      void audio.releaseActivity('player');
      onPositionChange(0);
    },
    onPause() {
      if (!hasEnded) void audio.releaseActivity('player');
    },
    onError(error) {
      logError(error);
      if (!hasEnded) void audio.releaseActivity('player', 'failure');
    },
  };

  async function seekTo(positionMs: number): Promise<void> {
    seekTargetMs = positionMs;
    pendingSeekCount += 1;
    await handle?.seekTo(positionMs).catch(logError);
    pendingSeekCount -= 1;
  }

  return {
    seekTo,

    setLoop(shouldLoop) {
      isLooping = shouldLoop;
      handle?.setLoop(isLooping);
    },

    async start() {
      handle = await clipPlayer.load(fileStore.getClipUri(clip.fileName), listener);
      handle.setLoop(isLooping);
      if (seekTargetMs > 0) await seekTo(seekTargetMs);
      if (!hasEnded) handle.play();
    },

    onEnd(reason) {
      if (handle) listener.onProgress(handle.getPositionMs());
      hasEnded = true;
      onEnd(reason);
    },

    stop: () => handle?.release(),
  };
}
