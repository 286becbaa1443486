import { MIN_SESSION_SEC } from '@/constants/timer';
import { KNOWN_TUNINGS } from '@/constants/tunings';
import { findClipFile, listRowIds, type WalkState } from './walkState';

const STORAGE_OPERATIONS = [
  /INSERT|UPDATE/,
  /DELETE/,
  /COMMIT/,
  /fileStore\.move/,
  /fileStore\.delete/,
];
const DEVICE_OPERATIONS = [
  /audioSession\.activate/,
  /audioOutput\.resume/,
  /pitchSource\.start/,
  /clipRecorder\./,
  /clipPlayer\.load/,
];

function listTunerActions(state: WalkState) {
  const { app, deletableItems, pickRandom } = state;
  const tuner = app.stores.tuner.getState();
  const presets = app.stores.presets.getState();
  const presetId = pickRandom(presets.presets).id;
  const stringIndexes = [...tuner.config.stringMidis.keys()];

  return {
    switchTab() {
      state.isTunerFocused = !state.isTunerFocused;
      tuner.setFocused(state.isTunerFocused);
    },
    requestPermission: app.stores.permission.getState().requestPermission,
    retryMicrophone: tuner.retryMicrophone,
    toggleLock: () => stringIndexes.length > 0 && tuner.toggleLock(pickRandom(stringIndexes)),
    playTargetTone: tuner.playTargetTone,
    changeA4: () => app.stores.settings.update({ a4Hz: pickRandom([415, 440, 466]) }),
    selectPreset: () => presets.selectPreset(presetId),
    toggleFavorite: () => presets.toggleFavorite(presetId),
    savePreset: () =>
      presets.savePreset(pickRandom(KNOWN_TUNINGS), pickRandom([presetId, undefined])),
    deletePreset() {
      deletableItems.add(presetId);
      return presets.deletePreset(presetId);
    },
  };
}

function listSoundActions({ app, pickRandom }: WalkState) {
  const metronome = app.stores.metronome.getState();
  const tone = app.stores.tone.getState();
  return {
    startMetronome: metronome.startMetronome,
    stopMetronome: metronome.stopMetronome,
    changeTempo: () => metronome.updateConfig({ bpm: pickRandom([20, 96, 300]), haptics: true }),
    startTone: tone.startTone,
    stopTone: tone.stopTone,
    changeWaveform: () => tone.updateConfig({ waveform: pickRandom(['sine', 'triangle']) }),
  };
}

function listTimerActions(state: WalkState) {
  const { app, deletableItems, pickRandom } = state;
  const timer = app.stores.timer.getState();
  const history = app.stores.history.getState();
  const pickSessionId = () => pickRandom(listRowIds(state, 'sessions')) ?? '';

  return {
    changeTimerMode: () =>
      timer.updateOptions({ mode: pickRandom(['countdown', 'stopwatch']), durationMinutes: 1 }),
    startTimer: timer.startTimer,
    pauseTimer: timer.pauseTimer,
    resumeTimer: timer.resumeTimer,
    labelTimer: () => timer.setLabelText(pickRandom(['Scales', ''])),
    finishTimer() {
      if (timer.run && timer.run.elapsedSec < MIN_SESSION_SEC) deletableItems.add(timer.run.id);
      return timer.finishTimer();
    },
    discardTimer() {
      deletableItems.add(timer.run?.id);
      return timer.discardTimer();
    },
    openHistory: history.loadFirstPage,
    editSession: () => history.updateSession(pickSessionId(), { label: 'Etude', note: 'Slowly' }),
    deleteSession() {
      const sessionId = pickSessionId();
      deletableItems.add(sessionId);
      return history.deleteSession(sessionId);
    },
    deleteAllSessions() {
      // A run that is being finished becomes a session before the deletion executes.
      [...listRowIds(state, 'sessions'), timer.run?.id].forEach((id) => deletableItems.add(id));
      return history.deleteAllSessions();
    },
  };
}

function listRecorderActions(state: WalkState) {
  const { app, deletableItems, pickRandom } = state;
  const recorder = app.stores.recorder.getState();
  const library = app.stores.clipLibrary.getState();
  const player = app.stores.player.getState();
  const clipIds = listRowIds(state, 'recordings');
  const clipId = pickRandom(clipIds) ?? '';
  const markClipDeletable = (id: string) => deletableItems.add(id).add(findClipFile(state, id));

  return {
    startRecording: recorder.startRecording,
    stopRecording: recorder.stopRecording,
    playClip: () => Promise.all([player.openClip(clipId), player.playClip()]),
    pauseClip: player.pauseClip,
    seekClip: () => player.seekBy(pickRandom([-5000, 5000])),
    closeClip: player.closeClip,
    renameClip: () => library.renameClip(clipId, 'Etude take 2'),
    toggleLoop: () => library.toggleLoop(clipId),
    deleteClip() {
      markClipDeletable(clipId);
      return library.deleteClip(clipId);
    },
    deleteAllClips() {
      clipIds.forEach(markClipDeletable);
      return library.deleteAllClips();
    },
  };
}

function listSystemActions({ app: { services, process, phone }, pickRandom }: WalkState) {
  const { appLifecycle, audioSession } = services;
  return {
    switchApp: () => appLifecycle.setInForeground(!appLifecycle.isInForeground()),
    changeCallState() {
      const isCallActive = !audioSession.isCallActive && pickRandom([true, false, false]);
      if (isCallActive !== audioSession.isCallActive) audioSession.setCallActive(isCallActive);
    },
    pressNotificationPause: () => services.playbackNotification.pressPause(),
    changeFreeSpace: () => (phone.disk.freeBytes = pickRandom([1e6, 8e9, 8e9, null])),
    changeClock: () => jest.setSystemTime(Date.now() + pickRandom([-3_600_000, 30_000, 59_000])),
    failOperation: () =>
      process.failNext(pickRandom([...STORAGE_OPERATIONS, ...DEVICE_OPERATIONS])),
    killProcess: () =>
      pickRandom([true, false, false]) &&
      process.killAtNext(pickRandom([...STORAGE_OPERATIONS, /./])),
  };
}

/** The actions that are possible in `state`, by name. */
export function listActions(state: WalkState): Record<string, () => unknown> {
  const { appLifecycle, microphonePermission } = state.app.services;
  if (!appLifecycle.isInForeground()) {
    return {
      ...listSystemActions(state),
      changePermission: () =>
        (microphonePermission.status = state.pickRandom([
          'granted',
          'granted',
          'denied',
          'blocked',
        ])),
    };
  }
  return {
    ...listSystemActions(state),
    ...listTunerActions(state),
    ...listSoundActions(state),
    ...listTimerActions(state),
    ...listRecorderActions(state),
  };
}
