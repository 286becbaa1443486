// A file and its row cannot be written atomically, so each launch compares the two.
import { inferQuality } from '@/lib/recorder/clips';
import { formatCount } from '@/lib/text';
import type { Services } from '@/services';
import type { StoreContext } from '../context';
import type { Take } from './clipFiles';

interface StorageScan {
  /** The file names of rows that have no file. */
  missingFileNames: string[];
  /** Files that have no row. */
  orphanUris: string[];
}

/** No take may run during the scan, or its unfinished file would be listed as an orphan. */
export async function scanClipStorage({
  services,
  repository,
}: StoreContext): Promise<StorageScan> {
  const { fileStore } = services;
  const [rowFileNames, storedFileNames, cacheUris] = await Promise.all([
    repository.recordings.listFileNames(),
    fileStore.listClipFileNames(),
    fileStore.listCacheUris(),
  ]);
  const orphanFileNames = excludeNames(storedFileNames, rowFileNames);
  return {
    missingFileNames: excludeNames(rowFileNames, storedFileNames),
    orphanUris: [...orphanFileNames.map((name) => fileStore.getClipUri(name)), ...cacheUris],
  };
}

function excludeNames(names: string[], excludedNames: string[]): string[] {
  const exclusions = new Set(excludedNames);
  return names.filter((name) => !exclusions.has(name));
}

/** Resolves with `null` for an unplayable file, and rejects if its playability is unknown. */
async function readOrphan({ clipPlayer, fileStore }: Services, uri: string): Promise<Take | null> {
  const fileInfo = await fileStore.getFileInfo(uri);
  if (!fileInfo) throw new Error(`The listed file ${uri} has no file info.`);
  const { sizeBytes, modifiedAtMs } = fileInfo;
  const durationMs = sizeBytes > 0 ? await clipPlayer.readDurationMs(uri) : null;
  if (!durationMs) return null;
  return {
    uri,
    sizeBytes,
    durationMs: Math.ceil(durationMs),
    quality: inferQuality(sizeBytes, durationMs),
    waveform: [],
    endedAt: new Date(modifiedAtMs),
  };
}

/**
 * Adds each playable orphan to the library and deletes each unplayable one, which is what remains
 * of a take when the process is killed. After an error the file stays for the next launch.
 */
export async function recoverOrphans(
  { services, notifier }: StoreContext,
  orphanUris: string[],
  addTake: (take: Take) => Promise<void>,
): Promise<void> {
  let recoveredCount = 0;
  let hasLostTake = false;
  for (const uri of orphanUris) {
    try {
      const take = await readOrphan(services, uri);
      if (take) {
        await addTake(take);
        recoveredCount += 1;
      } else {
        hasLostTake = true;
        await services.fileStore.deleteFile(uri);
      }
    } catch (error) {
      services.logError(error);
    }
  }

  // One toast replaces another, so both results share a message.
  const messages = [];
  if (hasLostTake) messages.push('A recording was lost because Pegbox closed before it ended.');
  if (recoveredCount > 0) {
    messages.push(`Recovered ${formatCount(recoveredCount, 'unsaved recording')} to your clips.`);
  }
  if (messages.length > 0) notifier.showWarning(messages.join(' '));
}
