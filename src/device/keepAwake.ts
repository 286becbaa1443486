import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '@/services/system';
import { logError } from './errorLog';

export const keepAwake: KeepAwake = {
  setEnabled(tag, isEnabled) {
    const update = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
    // Android rejects both calls while the app has no activity.
    update.catch(logError);
  },
};
