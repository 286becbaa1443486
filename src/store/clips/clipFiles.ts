import uuid from 'react-native-uuid';
import type { Clip, ClipFile } from '@/lib/recorder/clips';
import { formatDefaultClipName } from '@/lib/recorder/clipText';
import type { Services } from '@/services';
import type { FileStore } from '@/services/fileStore';

/** A finished recording that has no row yet. */
export interface Take extends Pick<Clip, 'durationMs' | 'sizeBytes' | 'quality' | 'waveform'> {
  uri: string;
  endedAt: Date;
}

/** Moves the file of `take` into the clip directory if it is not there, and returns its clip. */
export async function storeTakeFile(fileStore: FileStore, take: Take): Promise<Clip> {
  const { uri, endedAt, ...clipFields } = take;
  const id = uuid.v4();
  let fileName = uri.slice(uri.lastIndexOf('/') + 1);
  if (uri !== fileStore.getClipUri(fileName)) {
    fileName = id + fileName.slice(fileName.lastIndexOf('.'));
    await fileStore.moveToClipDirectory(uri, fileName);
  }
  return {
    ...clipFields,
    id,
    fileName,
    name: formatDefaultClipName(endedAt),
    createdAt: endedAt.toISOString(),
    loop: false,
  };
}

/** Continues after a failure, and resolves with the files that no longer exist. */
export async function deleteClipFiles(
  { fileStore, logError }: Services,
  files: ClipFile[],
): Promise<ClipFile[]> {
  const deletedFiles: ClipFile[] = [];
  for (const file of files) {
    try {
      await fileStore.deleteFile(fileStore.getClipUri(file.fileName));
      deletedFiles.push(file);
    } catch (error) {
      logError(error);
    }
  }
  return deletedFiles;
}
