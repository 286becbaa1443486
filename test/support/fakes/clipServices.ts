import type { Services } from '@/services';
import type { FakeProcess } from './process';

/** The clip files of a fake phone. They outlive each launch of the app. */
export function createFakeDisk() {
  return {};
}

export function createFakeClipServices(
  _disk: ReturnType<typeof createFakeDisk>,
  _process: FakeProcess,
) {
  return {} as Pick<Services, 'clipPlayer' | 'clipRecorder' | 'fileStore'>;
}
