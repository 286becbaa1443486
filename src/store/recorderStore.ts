import { createStore } from 'zustand/vanilla';
import type { AudioClient } from '@/audio/audioClient';
import { LEVEL_BAR_COUNT, MIN_FREE_STORAGE_BYTES } from '@/constants/recorder';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import type { RecordQuality } from '@/lib/settings';
import type { Take } from './clips/clipFiles';
import { createTakeClient } from './clips/takeClient';
import type { StoreContext } from './context';

interface TakeState {
  status: 'idle' | 'starting' | 'recording' | 'saving';
  /** The quality of the current take. A change in Settings applies to the next one. */
  takeQuality: RecordQuality | null;
  elapsedSec: number;
  /** One level for each bar of the meter, oldest first. */
  recentLevels: number[];
}

export interface RecorderState extends TakeState {
  startRecording: () => Promise<void>;
  /** Resolves after the take has been saved. */
  stopRecording: () => Promise<void>;
}

type ClipLibrary = ReadonlyStore<{
  waitForStorageScan: () => Promise<void>;
  addTake: (take: Take) => Promise<void>;
}>;

const IDLE_STATE: TakeState = {
  status: 'idle',
  takeQuality: null,
  elapsedSec: 0,
  recentLevels: Array<number>(LEVEL_BAR_COUNT).fill(0),
};

export function createRecorderStore(context: StoreContext, clipLibrary: ClipLibrary) {
  const { services, audio, notifier, permission, settings } = context;
  const { addTake, waitForStorageScan } = clipLibrary.getState();
  /** A take that awaits its storage checks, so the coordinator does not know of it yet. */
  let pendingClient: AudioClient | null = null;

  async function isStorageLow(): Promise<boolean> {
    const freeBytes = await services.fileStore.getFreeBytes().catch(services.logError);
    return typeof freeBytes === 'number' && freeBytes < MIN_FREE_STORAGE_BYTES;
  }

  const store = createStore<RecorderState>((set, get) => ({
    ...IDLE_STATE,

    async startRecording() {
      if (get().status !== 'idle' || permission.getState().status !== 'granted') return;
      const quality = settings.getState().recordQuality;
      const client = createTakeClient(context, {
        quality,
        addTake,
        onStatusChange: (status) => set(status === 'idle' ? IDLE_STATE : { status }),
        onLevel: (level, elapsedMs) =>
          set({
            elapsedSec: Math.floor(elapsedMs / 1000),
            recentLevels: [...get().recentLevels.slice(1), level],
          }),
      });
      pendingClient = client;
      set({ status: 'starting', takeQuality: quality });

      const [isRefused] = await Promise.all([isStorageLow(), waitForStorageScan()]);
      if (pendingClient !== client) return;
      pendingClient = null;
      if (isRefused) {
        notifier.showError('Not enough storage.');
        set(IDLE_STATE);
        return;
      }
      await audio.requestActivity('recorder', client);
    },

    async stopRecording() {
      if (pendingClient) {
        pendingClient = null;
        set(IDLE_STATE);
      }
      await audio.releaseActivity('recorder');
    },
  }));

  // The permission is read again after a return to the app, so a take can start before the result.
  permission.subscribe(({ status }) => {
    if (status !== 'granted') void store.getState().stopRecording();
  });
  return store;
}
