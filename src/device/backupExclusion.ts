import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { logError } from './errorLog';

/**
 * Excludes a directory from iOS backups. Android's manifest turns backups off altogether.
 * A failure is logged and does not reject, because it must not prevent a save. Callers repeat the
 * call at each launch or write, which is the retry.
 */
export async function excludeFromBackup(directoryPath: string): Promise<void> {
  if (Platform.OS !== 'ios') return;
  try {
    // For an existing directory this only sets the attribute, and keeps the contents.
    await mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
  } catch (error) {
    logError(new Error(`Could not exclude ${directoryPath} from backups: ${String(error)}`));
  }
}
