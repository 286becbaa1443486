import type { FileInfo, FileStore } from '@/services/fileStore';
import type { FakeProcess } from './process';

export interface FakeFile extends FileInfo {
  /** `null` for an unplayable file. */
  durationMs: number | null;
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;

export const CACHE_DIRECTORY_URI = 'file:///cache/';

/** The clip files of a fake phone. They outlive each launch of the app. */
export function createFakeDisk() {
  const disk = {
    /** Keyed by URI. */
    files: new Map<string, FakeFile>(),
    clipDirectoryUri: 'file:///documents/clips/',
    freeBytes: 8e9 as number | null,

    listFileNames: (directoryUri: string): string[] =>
      [...disk.files.keys()]
        .filter((uri) => uri.startsWith(directoryUri))
        .map((uri) => uri.slice(directoryUri.length)),

    moveFile(sourceUri: string, targetUri: string) {
      const file = disk.files.get(sourceUri);
      if (!file) throw new Error(`The file ${sourceUri} does not exist.`);
      disk.files.delete(sourceUri);
      disk.files.set(targetUri, file);
    },

    /** iOS does this when it updates an app. */
    moveClipDirectory(targetUri: string) {
      for (const fileName of disk.listFileNames(disk.clipDirectoryUri)) {
        disk.moveFile(disk.clipDirectoryUri + fileName, targetUri + fileName);
      }
      disk.clipDirectoryUri = targetUri;
    },
  };
  return disk;
}

export function createFakeFileStore(disk: FakeDisk, process: FakeProcess): FileStore {
  const getClipUri = (fileName: string) => disk.clipDirectoryUri + fileName;

  return {
    getClipUri,
    listClipFileNames: () =>
      process.runOperation('fileStore.listClipFileNames', () =>
        disk.listFileNames(disk.clipDirectoryUri),
      ),
    listCacheUris: () =>
      process.runOperation('fileStore.listCacheUris', () =>
        disk.listFileNames(CACHE_DIRECTORY_URI).map((fileName) => CACHE_DIRECTORY_URI + fileName),
      ),
    getFileInfo: (uri) =>
      process.runOperation('fileStore.getFileInfo', () => disk.files.get(uri) ?? null),
    moveToClipDirectory: (sourceUri, fileName) =>
      process.runOperation('fileStore.moveToClipDirectory', () =>
        disk.moveFile(sourceUri, getClipUri(fileName)),
      ),
    deleteFile: (uri) =>
      process.runOperation(`fileStore.deleteFile ${uri}`, () => void disk.files.delete(uri)),
    getFreeBytes: () => process.runOperation('fileStore.getFreeBytes', () => disk.freeBytes),
  };
}
