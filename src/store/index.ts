import { createAudioCoordinator } from '@/audio/audioCoordinator';
import { createClickScheduler } from '@/audio/clickScheduler';
import { bindKeepAwake, bindPlaybackNotification } from '@/audio/systemBindings';
import { openRepository } from '@/db/repository';
import { settingsSchema } from '@/lib/settings';
import type { Services } from '@/services';
import { createClipLibraryStore } from './clipLibraryStore';
import type { StoreContext } from './context';
import { createHistoryStore } from './historyStore';
import { createMetronomeStore } from './metronomeStore';
import { createTryOperation, type Notifier } from './notifier';
import { createPermissionStore } from './permissionStore';
import { createPlayerStore } from './playerStore';
import { loadPreferences } from './preferences';
import { createPresetStore } from './presetStore';
import { createRecorderStore } from './recorderStore';
import { createTimerStore } from './timerStore';
import { createToneStore } from './toneStore';
import { createTunerStore } from './tunerStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/**
 * Opens the database and creates every store. The stores live as long as the process. A store
 * that needs another one receives it here, as a parameter typed with only what it uses.
 */
export async function createStores(services: Services, notifier: Notifier) {
  const repository = await openRepository(await services.openDatabase());
  const tryOperation = createTryOperation(notifier, services.logError);
  const [settings, permission] = await Promise.all([
    loadPreferences({ repository, tryOperation }, 'settings', settingsSchema),
    createPermissionStore(services, tryOperation),
  ]);

  const audio = createAudioCoordinator(services, () =>
    notifier.showWarning('Stop the recording first, so that this sound stays out of your clip.'),
  );
  bindKeepAwake(audio, services.keepAwake);
  bindPlaybackNotification(audio, services.playbackNotification);

  const context: StoreContext = {
    services,
    repository,
    audio,
    notifier,
    tryOperation,
    settings,
    permission,
  };
  const clickScheduler = createClickScheduler(services.audioOutput.context, services.ticker);
  const [presets, metronome, tone] = await Promise.all([
    createPresetStore(context),
    createMetronomeStore(context, clickScheduler),
    createToneStore(context),
  ]);
  const history = createHistoryStore(context);
  const timer = await createTimerStore(context, history);

  // The remaining reads grow with the user's data, so they are queued last and are not awaited.
  void history.getState().loadWeek();
  void history.getState().loadRecentLabels();
  const clipLibrary = createClipLibraryStore(context);
  const tuner = createTunerStore(context, presets);
  const recorder = createRecorderStore(context, clipLibrary);
  const player = createPlayerStore(context, clipLibrary);

  return {
    audio,
    settings,
    permission,
    presets,
    tuner,
    metronome,
    tone,
    history,
    timer,
    clipLibrary,
    recorder,
    player,
  };
}
