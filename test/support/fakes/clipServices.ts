import { createFakeClipPlayer } from './clipPlayer';
import { createFakeClipRecorder } from './clipRecorder';
import { createFakeFileStore, type FakeDisk } from './fileStore';
import type { FakeProcess } from './process';

export { createFakeDisk } from './fileStore';

export function createFakeClipServices(disk: FakeDisk, process: FakeProcess) {
  return {
    clipPlayer: createFakeClipPlayer(disk, process),
    clipRecorder: createFakeClipRecorder(disk, process),
    fileStore: createFakeFileStore(disk, process),
  };
}
