import { createStore } from 'zustand/vanilla';
import { getBeatLevelChanges } from '@/lib/metronome/beatPattern';
import {
  type BeatLevel,
  type MetronomeConfig,
  metronomeConfigSchema,
} from '@/lib/metronome/config';
import { getTimeSignatureChanges, type TimeSignature } from '@/lib/metronome/timeSignature';
import type { Beat, ClickScheduler } from '@/services/clickScheduler';
import type { StoreContext } from './context';
import { loadPreferences } from './preferences';
import { showSoundEndNotice } from './soundEndNotice';

export interface MetronomeState {
  config: MetronomeConfig;
  /** True from the request to start, so that the button responds before the output is running. */
  isPlaying: boolean;
  /** The last beat that the audio clock reached while the app was visible. */
  currentBeat: Beat | null;
  startMetronome: () => Promise<void>;
  stopMetronome: () => Promise<void>;
  updateConfig: (changes: Partial<MetronomeConfig>) => Promise<void>;
  setTimeSignature: (signature: TimeSignature) => Promise<void>;
  setBeatLevel: (beatIndex: number, level: BeatLevel) => Promise<void>;
}

export async function createMetronomeStore(context: StoreContext, scheduler: ClickScheduler) {
  const { audio, notifier, services } = context;
  const preferences = await loadPreferences(context, 'metronome', metronomeConfigSchema);

  const store = createStore<MetronomeState>((set, get) => {
    function handleBeat(beat: Beat) {
      if (get().config.haptics && beat.level !== 'silent') {
        services.haptics.vibrateBeat(beat.level === 'accented');
      }
      if (services.appLifecycle.isInForeground()) set({ currentBeat: beat });
    }

    return {
      config: preferences.getState(),
      isPlaying: false,
      currentBeat: null,

      async startMetronome() {
        if (get().isPlaying) return;
        set({ isPlaying: true });
        await audio.requestActivity('metronome', {
          start: () => scheduler.start(get().config, handleBeat),
          stop: scheduler.stop,
          onEnd(reason) {
            // The coordinator calls `stop` only after its current operation, which can be slow.
            scheduler.stop();
            set({ isPlaying: false, currentBeat: null });
            showSoundEndNotice(notifier, 'Metronome', reason);
          },
        });
      },

      stopMetronome: () => audio.releaseActivity('metronome'),
      updateConfig: preferences.update,
      setTimeSignature: (signature) =>
        preferences.update(getTimeSignatureChanges(get().config, signature)),
      setBeatLevel: (beatIndex, level) =>
        preferences.update(getBeatLevelChanges(get().config, beatIndex, level)),
    };
  });

  preferences.subscribe((config) => {
    scheduler.update(config);
    store.setState({ config });
  });
  return store;
}
