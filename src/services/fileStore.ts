export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Clip files. The last path segment of every URI is the file's name, with its extension. */
export interface FileStore {
  /** The URI of `fileName` in the clip directory. It can change between launches. */
  getClipUri(fileName: string): string;
  listClipFileNames(): Promise<string[]>;
  /** The URIs of the files in the recorder's cache directory. */
  listCacheUris(): Promise<string[]>;
  /** Resolves with `null` if the file does not exist. */
  getFileInfo(uri: string): Promise<FileInfo | null>;
  moveToClipDirectory(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves without effect if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Resolves with `null` if the platform cannot report the free space. */
  getFreeBytes(): Promise<number | null>;
}
