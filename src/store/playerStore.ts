import { createStore } from 'zustand/vanilla';
import { clampToRange } from '@/lib/numbers';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import type { Clip } from '@/lib/recorder/clips';
import { createPlaybackClient, type PlaybackClient } from './clips/playbackClient';
import type { StoreContext } from './context';

export interface PlayerState {
  /** The open clip. It follows changes in the library, and closes when it is deleted. */
  clip: Clip | null;
  isPlaying: boolean;
  positionMs: number;
  /** The position under the user's finger. Playback moves there only on `seekTo`. */
  scrubPositionMs: number | null;
  /** Opens a listed clip, paused at its start. */
  openClip: (id: string) => Promise<void>;
  closeClip: () => Promise<void>;
  playClip: () => Promise<void>;
  pauseClip: () => Promise<void>;
  scrubTo: (positionMs: number) => void;
  seekTo: (positionMs: number) => Promise<void>;
  seekBy: (offsetMs: number) => Promise<void>;
}

type ClipLibrary = ReadonlyStore<{
  clips: Clip[];
  markFilesMissing: (fileNames: string[]) => void;
}>;

export function selectShownPositionMs({ scrubPositionMs, positionMs }: PlayerState): number {
  return scrubPositionMs ?? positionMs;
}

export function createPlayerStore(context: StoreContext, clipLibrary: ClipLibrary) {
  const { audio, notifier } = context;
  const { fileStore, logError } = context.services;
  let playback: PlaybackClient | null = null;

  const findClip = (id: string) => clipLibrary.getState().clips.find((clip) => clip.id === id);

  async function reportPlaybackFailure({ fileName }: Clip): Promise<void> {
    notifier.showError('Couldn’t play this clip.');
    const fileInfo = await fileStore.getFileInfo(fileStore.getClipUri(fileName));
    if (!fileInfo) clipLibrary.getState().markFilesMissing([fileName]);
  }

  const store = createStore<PlayerState>((set, get) => {
    function selectClip(clip: Clip | null): Promise<void> {
      const release = get().pauseClip();
      set({ clip, positionMs: 0, scrubPositionMs: null });
      return release;
    }

    function setPosition(positionMs: number): void {
      set({ positionMs: clampToRange(positionMs, { min: 0, max: get().clip?.durationMs ?? 0 }) });
    }

    return {
      clip: null,
      isPlaying: false,
      positionMs: 0,
      scrubPositionMs: null,

      openClip: (id) => selectClip(findClip(id) ?? null),
      closeClip: () => selectClip(null),

      async playClip() {
        const { clip, isPlaying, positionMs } = get();
        if (!clip || isPlaying) return;
        const startPositionMs = positionMs < clip.durationMs ? positionMs : 0;
        playback = createPlaybackClient(context, {
          clip,
          startPositionMs,
          onPositionChange: setPosition,
          onEnd(reason) {
            playback = null;
            set({ isPlaying: false });
            if (reason === 'failure') reportPlaybackFailure(clip).catch(logError);
          },
        });
        set({ isPlaying: true, positionMs: startPositionMs });
        await audio.requestActivity('player', playback);
      },

      pauseClip: () => audio.releaseActivity('player'),

      scrubTo: (scrubPositionMs) => set({ scrubPositionMs }),

      async seekTo(positionMs) {
        setPosition(positionMs);
        set({ scrubPositionMs: null });
        await playback?.seekTo(get().positionMs);
      },

      seekBy: (offsetMs) => get().seekTo(get().positionMs + offsetMs),
    };
  });

  clipLibrary.subscribe(() => {
    const { clip: previousClip, closeClip } = store.getState();
    if (!previousClip) return;
    const clip = findClip(previousClip.id);
    if (!clip) {
      void closeClip();
    } else if (clip !== previousClip) {
      playback?.setLoop(clip.loop);
      store.setState({ clip });
    }
  });
  return store;
}
