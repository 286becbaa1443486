import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileStore } from '@/services/fileStore';
import { excludeFromBackup } from './backupExclusion';

const CLIP_DIRECTORY_NAME = 'clips';
// expo-audio chooses these names.
const RECORDER_CACHE_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

const getClipDirectory = () => new Directory(Paths.document, CLIP_DIRECTORY_NAME);

function listFiles(directory: Directory): File[] {
  if (!directory.exists) return [];
  return directory.list().filter((entry) => entry instanceof File);
}

const toFilePath = ({ uri }: Directory) => decodeURIComponent(uri.replace('file://', ''));

export const fileStore: FileStore = {
  getClipUri: (fileName) => new File(getClipDirectory(), fileName).uri,

  async listClipFileNames() {
    const directory = getClipDirectory();
    if (directory.exists) await excludeFromBackup(toFilePath(directory));
    return listFiles(directory).map((file) => file.name);
  },

  async listCacheUris() {
    return listFiles(new Directory(Paths.cache, RECORDER_CACHE_NAME)).map((file) => file.uri);
  },

  async getFileInfo(uri) {
    const file = new File(uri);
    if (!file.exists) return null;
    return { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? Date.now() };
  },

  async moveToClipDirectory(sourceUri, fileName) {
    const directory = getClipDirectory();
    directory.create({ intermediates: true, idempotent: true });
    await excludeFromBackup(toFilePath(directory));
    await new File(sourceUri).move(new File(directory, fileName));
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async getFreeBytes() {
    // Typed as a number, but iOS returns null when it cannot read the volume.
    return Paths.availableDiskSpace ?? null;
  },
};
