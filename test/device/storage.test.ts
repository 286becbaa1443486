import {
  DOCUMENT_URI,
  failNext,
  IS_IOS,
  phone,
  RECORDER_CACHE_URI,
  writeAudioFile,
} from './doubles/phone';
import { consumeLoggedErrors, createDeviceServices, testOnIos, waitForResult } from './support';

const TAKE_URI = `${RECORDER_CACHE_URI}recording.m4a`;

async function saveClip(fileName: string) {
  const { fileStore } = createDeviceServices();
  writeAudioFile(TAKE_URI, 1000);
  await waitForResult(fileStore.moveToClipDirectory(TAKE_URI, fileName));
  return fileStore;
}

describe('file store', () => {
  test('lists nothing before its directories exist', async () => {
    const { fileStore } = createDeviceServices();
    expect(await fileStore.listClipFileNames()).toEqual([]);
    expect(await fileStore.listCacheUris()).toEqual([]);
  });

  test('lists the files in the recorder’s cache', async () => {
    writeAudioFile(TAKE_URI, 1000);
    expect(await createDeviceServices().fileStore.listCacheUris()).toEqual([TAKE_URI]);
  });

  test('a move has finished when it resolves', async () => {
    await saveClip('first.m4a');
    expect([...phone.files.keys()]).toEqual([`${DOCUMENT_URI}clips/first.m4a`]);
  });

  test('a second clip joins the existing directory', async () => {
    await saveClip('first.m4a');
    const fileStore = await saveClip('second.m4a');
    expect(await fileStore.listClipFileNames()).toEqual(['first.m4a', 'second.m4a']);
  });

  test('reads a clip’s size and modification time', async () => {
    const modifiedAtMs = Date.now();
    const fileStore = await saveClip('first.m4a');
    const info = await fileStore.getFileInfo(fileStore.getClipUri('first.m4a'));
    expect(info).toEqual({ sizeBytes: 8028, modifiedAtMs });
  });

  test('a missing file has no info', async () => {
    expect(await createDeviceServices().fileStore.getFileInfo(TAKE_URI)).toBeNull();
  });

  test('deletes a file', async () => {
    writeAudioFile(TAKE_URI, 1000);
    await createDeviceServices().fileStore.deleteFile(TAKE_URI);
    expect(phone.files.size).toBe(0);
  });

  test('deleting a missing file resolves', async () => {
    await expect(createDeviceServices().fileStore.deleteFile(TAKE_URI)).resolves.toBeUndefined();
  });

  test.each([5e9, 0, null])('reports free space of %s', async (freeBytes) => {
    phone.freeBytes = freeBytes;
    expect(await createDeviceServices().fileStore.getFreeBytes()).toBe(freeBytes);
  });
});

describe('database', () => {
  test('opens on a retry after a failure', async () => {
    const { openDatabase } = createDeviceServices();
    failNext('database.open');
    await expect(openDatabase()).rejects.toThrow('Could not open');
    const database = await openDatabase();
    expect(await database.getAllAsync('SELECT 1 AS value', [])).toEqual([{ value: 1 }]);
  });

  test('a second call reuses the connection', async () => {
    const { openDatabase } = createDeviceServices();
    await openDatabase();
    await openDatabase();
    expect(phone.databaseConnectionCount).toBe(1);
  });
});

describe('backups', () => {
  test('the database and clip directories are excluded, on iOS only', async () => {
    await createDeviceServices().openDatabase();
    await saveClip('first.m4a');
    expect([...phone.backupExcludedPaths]).toEqual(
      IS_IOS ? ['/app data/documents/SQLite', '/app data/documents/clips/'] : [],
    );
  });

  testOnIos('a failed exclusion is logged, and the clip is still saved', async () => {
    failNext('backup.exclude');
    const fileStore = await saveClip('first.m4a');
    expect(await fileStore.listClipFileNames()).toEqual(['first.m4a']);
    expect(consumeLoggedErrors()).toEqual([expect.stringContaining('clips/ from backups')]);
  });

  testOnIos('a failed exclusion is logged, and the database still opens', async () => {
    failNext('backup.exclude');
    await createDeviceServices().openDatabase();
    expect(phone.databaseConnectionCount).toBe(1);
    expect(consumeLoggedErrors()).toEqual([expect.stringContaining('SQLite from backups')]);
  });

  testOnIos('listing the clips repeats an exclusion that failed', async () => {
    failNext('backup.exclude');
    const fileStore = await saveClip('first.m4a');
    consumeLoggedErrors();
    await fileStore.listClipFileNames();
    expect(phone.backupExcludedPaths).toContain('/app data/documents/clips/');
  });
});
