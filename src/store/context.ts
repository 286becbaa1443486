import type { AudioCoordinator } from '@/audio/audioCoordinator';
import type { Repository } from '@/db/repository';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';
import type { PermissionStatus } from '@/services/microphonePermission';
import type { Notifier, TryOperation } from './notifier';
import type { Preferences } from './preferences';

/** The dependencies from which each tool's store is created. */
export interface StoreContext {
  services: Services;
  repository: Repository;
  audio: AudioCoordinator;
  notifier: Notifier;
  tryOperation: TryOperation;
  settings: Preferences<Settings>;
  permission: ReadonlyStore<{ status: PermissionStatus }>;
}
