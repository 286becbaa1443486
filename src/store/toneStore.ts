import { createStore } from 'zustand/vanilla';
import type { EndReason } from '@/audio/audioClient';
import { playTone, type Tone, type TonePlayback } from '@/audio/tonePlayback';
import { getToneHz, type ToneConfig, toneConfigSchema } from '@/lib/tone/config';
import type { StoreContext } from './context';
import { loadPreferences } from './preferences';
import { showSoundEndNotice } from './soundEndNotice';

export interface ToneState {
  config: ToneConfig;
  /** The frequency that `config` selects at the current A4. */
  hz: number;
  isPlaying: boolean;
  startTone: () => Promise<void>;
  stopTone: () => Promise<void>;
  updateConfig: (changes: Partial<ToneConfig>) => Promise<void>;
}

function selectTone({ hz, config: { waveform, volume } }: ToneState): Tone {
  return { hz, waveform, volume };
}

export async function createToneStore(context: StoreContext) {
  const { audio, notifier, services, settings } = context;
  const preferences = await loadPreferences(context, 'tone', toneConfigSchema);
  let playback: TonePlayback | undefined;

  function deriveToneFields() {
    const config = preferences.getState();
    return { config, hz: getToneHz(config, settings.getState().a4Hz) };
  }

  function stopPlayback(reason?: EndReason) {
    // An interruption halts the output, so a fade would be heard when it next resumes.
    if (reason === 'interruption') playback?.stopImmediately();
    else playback?.fadeOut();
    playback = undefined;
  }

  const store = createStore<ToneState>((set, get) => ({
    ...deriveToneFields(),
    isPlaying: false,

    async startTone() {
      if (get().isPlaying) return;
      set({ isPlaying: true });
      await audio.requestActivity('tone', {
        start() {
          playback = playTone(services.audioOutput.context, services.ticker, selectTone(get()));
        },
        stop: stopPlayback,
        onEnd(reason) {
          // The coordinator calls `stop` only after its current operation, which can be slow.
          stopPlayback(reason);
          set({ isPlaying: false });
          showSoundEndNotice(notifier, 'Tone', reason);
        },
      });
    },

    stopTone: () => audio.releaseActivity('tone'),
    updateConfig: preferences.update,
  }));

  function refreshTone() {
    store.setState(deriveToneFields());
    playback?.update(selectTone(store.getState()));
  }

  preferences.subscribe(refreshTone);
  settings.subscribe(refreshTone);
  return store;
}
