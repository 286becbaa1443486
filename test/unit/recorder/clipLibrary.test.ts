import { CLIP_PAGE_SIZE } from '@/constants/recorder';
import { listIntegers } from '@/lib/numbers';
import {
  createPhoneWithClips,
  expectListToMatchDisk,
  launchWithLibrary,
  listClips,
  recordClip,
  removeClipFile,
  runTake,
} from '@test/support/clips';
import type { LaunchedStores } from '@test/support/launchStores';

let app: LaunchedStores;
const getLibrary = () => app.stores.clipLibrary.getState();
const listNames = () => listClips(app).map(({ name }) => name);

describe('a library of three clips', () => {
  beforeEach(async () => {
    app = await launchWithLibrary(await createPhoneWithClips(3));
  });

  test.each([`../a'b"; 🎻`, `'); DROP TABLE recordings; --`, '%2e%2e/?#', '👩‍👩‍👧‍👦'.repeat(60)])(
    'stores unusual name %# as text and leaves the file unchanged',
    async (name) => {
      await getLibrary().renameClip('1', name);
      app = await launchWithLibrary(app.phone);
      expect(listClips(app)[0]).toMatchObject({ name, fileName: '1.m4a' });
      expectListToMatchDisk(app);
    },
  );

  test('trims a name', async () => {
    await getLibrary().renameClip('1', '  Etude take 2\n');
    expect(listNames()[0]).toBe('Etude take 2');
  });

  test('allows two clips to have the same name', async () => {
    await getLibrary().renameClip('1', 'Take 2');
    expect(listNames()).toEqual(['Take 2', 'Take 2', 'Take 3']);
  });

  test.each(['', '   ', 'x'.repeat(61)])('rejects the name "%s"', async (name) => {
    expect(await getLibrary().renameClip('1', name)).toBe(false);
    expect(listNames()[0]).toBe('Take 1');
  });

  test('keeps a loop setting for each clip', async () => {
    await getLibrary().toggleLoop('2');
    app = await launchWithLibrary(app.phone);
    expect(listClips(app).map(({ loop }) => loop)).toEqual([false, true, false]);
  });

  test('applies a simultaneous rename and loop change', async () => {
    await Promise.all([getLibrary().renameClip('1', 'Etude'), getLibrary().toggleLoop('1')]);
    expect(listClips(app)[0]).toMatchObject({ name: 'Etude', loop: true });
  });

  test('does not restore a deleted clip through a simultaneous rename', async () => {
    await Promise.all([getLibrary().deleteClip('1'), getLibrary().renameClip('1', 'Etude')]);
    app = await launchWithLibrary(app.phone);
    expect(listNames()).toEqual(['Take 2', 'Take 3']);
  });

  test('deletes the row of a missing file', async () => {
    removeClipFile(app.phone, '2.m4a');
    await getLibrary().deleteClip('2');
    expect(listNames()).toEqual(['Take 1', 'Take 3']);
  });

  test('updates the totals after a take and a deletion', async () => {
    await recordClip(app, 5000);
    await getLibrary().deleteClip('1');
    expect(getLibrary().totals).toEqual({ clipCount: 3, sizeBytes: 360_000 });
  });

  test('keeps a running take when all clips are deleted', async () => {
    await runTake(app, 5000);
    await getLibrary().deleteAllClips();
    await app.stores.recorder.getState().stopRecording();
    expect(listClips(app)).toMatchObject([{ durationMs: 5000 }]);
  });

  test('lists a clip whose stored waveform is corrupt', async () => {
    app.phone.sqliteFile.run(`UPDATE recordings SET waveform = '[0.5,' WHERE id = '1'`);
    app = await launchWithLibrary(app.phone);
    expect(listClips(app)[0]).toMatchObject({ id: '1', waveform: [] });
  });

  test('can be loaded again after a failed read', async () => {
    app.process.failNext(/FROM recordings/);
    await getLibrary().loadFirstPage();
    expect(getLibrary().status).toBe('failed');
    await getLibrary().loadFirstPage();
    expect(getLibrary().status).toBe('ready');
  });
});

describe('a library of several pages', () => {
  const CLIP_COUNT = 120;
  const ALL_NAMES = listIntegers({ min: 1, max: CLIP_COUNT }).map((number) => `Take ${number}`);
  const loadTwoPages = () =>
    Promise.all([getLibrary().loadNextPage(), getLibrary().loadNextPage()]);

  beforeEach(async () => {
    app = await launchWithLibrary(await createPhoneWithClips(CLIP_COUNT));
  });

  test('loads only the newest page at launch', () => {
    expect(listNames()).toEqual(ALL_NAMES.slice(0, CLIP_PAGE_SIZE));
  });

  test('counts the clips that are not loaded', () => {
    expect(getLibrary().totals).toEqual({ clipCount: CLIP_COUNT, sizeBytes: 19_200_000 });
  });

  test('lists each clip once when pages are requested simultaneously', async () => {
    await loadTwoPages();
    expect(listNames()).toEqual(ALL_NAMES);
  });

  test('skips no page after a take that was recorded with the clock set back', async () => {
    jest.setSystemTime(new Date('2020-01-01T12:00:00'));
    await recordClip(app);
    await loadTwoPages();
    expect(listNames()).toEqual([...ALL_NAMES, 'Clip 2020-01-01 12:00']);
  });

  test('deletes all clips, loaded or not', async () => {
    expect(await getLibrary().deleteAllClips()).toBe(true);
    expect(app.phone.disk.files.size).toBe(0);
    expect(listClips(await launchWithLibrary(app.phone))).toEqual([]);
  });

  test('lists and reports a clip whose file could not be deleted with the others', async () => {
    app.process.failNext(/deleteFile .*110\.m4a/);
    expect(await getLibrary().deleteAllClips()).toBe(false);
    expect(listNames()).toEqual(['Take 110']);
    expect(app.toasts).toEqual(['Couldn’t delete 1 clip. Try again.']);
  });
});
