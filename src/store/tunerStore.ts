import { createStore } from 'zustand/vanilla';
import { playOneShotSound } from '@/audio/oneShotSound';
import { createOwnSoundFilter, includesPitchedSound } from '@/audio/ownSoundFilter';
import { createPitchListener, type MicrophoneStatus } from '@/audio/pitchListener';
import { renderReferenceTone } from '@/audio/referenceTone';
import { convertMidiToHz, type Note } from '@/lib/notes';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import { createAnnouncer } from '@/lib/tuning/announcer';
import { advanceTrace, EMPTY_TRACE, type Trace } from '@/lib/tuning/trace';
import { createTunerConfig, type TunerConfig } from '@/lib/tuning/tunerConfig';
import {
  advanceTuning,
  clearProgress,
  clearReading,
  INITIAL_TUNING_STATE,
  toggleStringLock,
  type TuningState,
} from '@/lib/tuning/tuningState';
import type { StoreContext } from './context';

export interface TunerState {
  config: TunerConfig;
  /** Changes with every audio frame, so components select single values from it. */
  tuning: TuningState;
  trace: Trace;
  microphoneStatus: MicrophoneStatus;
  /** True while the app plays a pitched sound, which the tuner must not read. */
  isOwnTonePlaying: boolean;
  /** The microphone is open only while the Tuner screen is focused. */
  setFocused: (isFocused: boolean) => void;
  retryMicrophone: () => void;
  toggleLock: (stringIndex: number) => void;
  playTargetTone: () => void;
}

type PresetSource = ReadonlyStore<{ activePreset: { strings: Note[] } }>;

export function createTunerStore(
  { services, audio, notifier, settings, permission }: StoreContext,
  presets: PresetSource,
) {
  const getAnnouncement = createAnnouncer();
  const filterOwnSound = createOwnSoundFilter();
  const readConfig = () =>
    createTunerConfig(settings.getState(), presets.getState().activePreset.strings);
  let isScreenFocused = false;

  const store = createStore<TunerState>((set, get) => ({
    config: readConfig(),
    tuning: INITIAL_TUNING_STATE,
    trace: EMPTY_TRACE,
    microphoneStatus: 'closed',
    isOwnTonePlaying: false,

    setFocused(isFocused) {
      isScreenFocused = isFocused;
      resetTuning();
      updateMicrophoneRequest();
    },

    retryMicrophone: updateMicrophoneRequest,

    toggleLock: (stringIndex) =>
      set(({ tuning, config }) => ({ tuning: toggleStringLock(tuning, stringIndex, config) })),

    playTargetTone() {
      const { tuning, config } = get();
      if (tuning.lastTargetMidi === null) return;
      const hz = convertMidiToHz(tuning.lastTargetMidi, config.a4Hz);
      void playOneShotSound(audio, services, {
        activity: 'referenceTone',
        renderSamples: (sampleRateHz) => renderReferenceTone(hz, sampleRateHz),
        onEnd(reason) {
          if (reason === 'failure') notifier.showError('Couldn’t play the note.');
        },
      });
    },
  }));

  const pitchListener = createPitchListener(audio, services.pitchSource, {
    onPitch: handlePitch,
    onStatusChange: (microphoneStatus) =>
      store.setState(({ tuning }) => ({ microphoneStatus, tuning: clearReading(tuning) })),
  });

  function handlePitch(hz: number | null, elapsedSec: number): void {
    const state = store.getState();
    const externalHz = filterOwnSound(hz, elapsedSec, audio.getState().runningActivities);
    const tuning = advanceTuning(state.tuning, externalHz, elapsedSec, state.config);
    const trace = advanceTrace(
      state.trace,
      externalHz === null ? null : tuning.reading,
      elapsedSec,
    );
    if (tuning !== state.tuning || trace !== state.trace) store.setState({ tuning, trace });

    if (services.screenReader.isEnabled()) {
      const announcement = getAnnouncement(tuning, elapsedSec, state.config);
      if (announcement) services.screenReader.announce(announcement);
    }
  }

  function resetTuning(): void {
    store.setState({ tuning: INITIAL_TUNING_STATE, trace: EMPTY_TRACE });
  }

  function updateMicrophoneRequest(): void {
    if (isScreenFocused && permission.getState().status === 'granted')
      pitchListener.startListening();
    else pitchListener.stopListening();
  }

  permission.subscribe(({ status }, previous) => {
    if (status !== previous.status) updateMicrophoneRequest();
  });

  settings.subscribe(({ a4Hz }, previous) => {
    store.setState({ config: readConfig() });
    if (a4Hz !== previous.a4Hz) store.setState(({ tuning }) => ({ tuning: clearProgress(tuning) }));
  });

  presets.subscribe(({ activePreset }, previous) => {
    if (activePreset === previous.activePreset) return;
    resetTuning();
    store.setState({ config: readConfig() });
  });

  audio.subscribe(({ runningActivities }) => {
    const isOwnTonePlaying = includesPitchedSound(runningActivities);
    if (isOwnTonePlaying === store.getState().isOwnTonePlaying) return;
    store.setState(({ tuning }) => ({ isOwnTonePlaying, tuning: clearReading(tuning) }));
  });

  return store;
}
