// Files are kept in the origin private file system. A URI is "<directory>/<file name>".
import type { FileStore } from '@/services/fileStore';
import { simulator } from '../simulator';

declare global {
  // Browsers implement this method, but TypeScript's DOM library does not declare it.
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, fileName: string): Promise<void>;
  }
}

const CLIP_DIRECTORY = 'clips';
const CACHE_DIRECTORY = 'recorder-cache';
const LOW_STORAGE_BYTES = 10_000_000;

export const getCacheUri = (fileName: string) => `${CACHE_DIRECTORY}/${fileName}`;

async function openDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function openFile(uri: string, options?: FileSystemGetFileOptions) {
  const [directoryName, fileName] = uri.split('/');
  return (await openDirectory(directoryName)).getFileHandle(fileName, options);
}

async function listFileNames(directoryName: string): Promise<string[]> {
  return Array.fromAsync((await openDirectory(directoryName)).keys());
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function readFile(uri: string): Promise<File> {
  return (await openFile(uri)).getFile();
}

export async function writeFile(uri: string, contents: Blob): Promise<void> {
  const stream = await (await openFile(uri, { create: true })).createWritable();
  await stream.write(contents);
  await stream.close();
}

export const browserFileStore: FileStore = {
  getClipUri: (fileName) => `${CLIP_DIRECTORY}/${fileName}`,
  listClipFileNames: () => listFileNames(CLIP_DIRECTORY),
  listCacheUris: async () => (await listFileNames(CACHE_DIRECTORY)).map(getCacheUri),

  async getFileInfo(uri) {
    const file = await readFile(uri).catch(ignoreNotFound);
    return file && { sizeBytes: file.size, modifiedAtMs: file.lastModified };
  },

  async moveToClipDirectory(sourceUri, fileName) {
    const file = await openFile(sourceUri);
    await file.move(await openDirectory(CLIP_DIRECTORY), fileName);
  },

  async deleteFile(uri) {
    const [directoryName, fileName] = uri.split('/');
    await (await openDirectory(directoryName)).removeEntry(fileName).catch(ignoreNotFound);
  },

  async getFreeBytes() {
    if (simulator.getState().isStorageLow) return LOW_STORAGE_BYTES;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
