import { findClipFile, listRowIds, type WalkState } from './walkState';

// A timer run and its session share an id, so finishing a run keeps the id stored.
const TABLE_NAMES = ['presets', 'timerRuns', 'sessions', 'recordings'];

export function listStoredItems(state: WalkState): WalkState['savedItems'] {
  const playableFiles = [...state.app.phone.disk.files.values()].filter((file) => file.durationMs);
  return new Set([
    ...TABLE_NAMES.flatMap((tableName) => listRowIds(state, tableName)),
    ...playableFiles,
  ]);
}

export function listViolatedInvariants(state: WalkState): string[] {
  const { services, stores } = state.app;
  const isTunerOpen = services.pitchSource.isOpen;
  const isRecorderOpen = services.clipRecorder.isMicrophoneOpen;
  const mayUseMicrophone =
    services.appLifecycle.isInForeground() &&
    services.microphonePermission.status === 'granted' &&
    !services.audioSession.isCallActive;
  const hasTunerFailed = ['busy', 'failed'].includes(stores.tuner.getState().microphoneStatus);
  const isSounding = services.audioOutput.hasPendingSound() || services.clipPlayer.isPlaying;
  const isMetronomePlaying = stores.metronome.getState().isPlaying;
  const isTimerRunning = stores.timer.getState().run?.state === 'running';
  const storedItems = listStoredItems(state);

  const invariants = {
    'the tuner listens exactly while it is visible and allowed to':
      isTunerOpen ===
      (state.isTunerFocused && mayUseMicrophone && !isRecorderOpen && !hasTunerFailed),
    'the recorder captures exactly while it shows a take':
      isRecorderOpen === (stores.recorder.getState().status === 'recording'),
    'the recorder captures only while it is allowed to': !isRecorderOpen || mayUseMicrophone,
    'nothing sounds during a take': !(isRecorderOpen && isSounding),
    'the output runs while the metronome plays':
      !isMetronomePlaying || services.audioOutput.isRunning(),
    'the screen is kept on exactly while a tool runs':
      services.keepAwake.isScreenKeptOn() ===
      (isTunerOpen || isRecorderOpen || isMetronomePlaying || isTimerRunning),
    'every saved row and file is still stored': [...state.savedItems].every(
      (item) => storedItems.has(item) || state.deletableItems.has(item),
    ),
    'every clip has its file': listRowIds(state, 'recordings').every(
      (id) => state.deletableItems.has(id) || findClipFile(state, id),
    ),
  };
  return Object.entries(invariants).flatMap(([name, isSatisfied]) => (isSatisfied ? [] : [name]));
}
