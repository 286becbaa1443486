import {
  createPhoneWithClips,
  expectListToMatchDisk,
  launchWithLibrary,
  listClips,
  runTake,
} from '@test/support/clips';
import type { LaunchedStores } from '@test/support/launchStores';

const FAULTS = ['failNext', 'killAtNext'] as const;

let app: LaunchedStores;
const getLibrary = () => app.stores.clipLibrary.getState();

/** The promise of an action is not awaited, because it never settles in a killed process. */
async function runAndRelaunch(runAction: () => Promise<unknown>): Promise<void> {
  void runAction();
  await jest.advanceTimersByTimeAsync(0);
  app = await launchWithLibrary(app.phone);
}

describe.each([/getFileInfo/, /moveToClipDirectory/, /INSERT INTO recordings/])(
  'saving a take, at %s',
  (step) => {
    beforeEach(async () => {
      app = await launchWithLibrary();
      await runTake(app, 5000);
    });

    test('says that the take is safe after a failure', async () => {
      app.process.failNext(step);
      await app.stores.recorder.getState().stopRecording();
      expect(app.toasts).toEqual([expect.stringContaining('It is safe')]);
    });

    test.each(FAULTS)('recovers the take at the launch after %s', async (fault) => {
      app.process[fault](step);
      await runAndRelaunch(app.stores.recorder.getState().stopRecording);
      expect(listClips(app)).toMatchObject([{ name: 'Clip 2027-01-07 18:00', durationMs: 5000 }]);
      expect(app.toasts).toEqual(['Recovered 1 unsaved recording to your clips.']);
      expectListToMatchDisk(app);
    });
  },
);

describe.each([/SELECT \* FROM recordings/, /INSERT INTO recordings/])(
  'renaming a clip, at %s',
  (step) => {
    beforeEach(async () => {
      app = await launchWithLibrary(await createPhoneWithClips(1));
    });

    test('keeps the previous name and reports a failure', async () => {
      app.process.failNext(step);
      expect(await getLibrary().renameClip('1', 'Etude')).toBe(false);
      expect(listClips(app)).toMatchObject([{ name: 'Take 1' }]);
      expect(app.toasts).toEqual(['Couldn’t rename the clip.']);
    });

    test.each(FAULTS)('has the unchanged clip at the launch after %s', async (fault) => {
      app.process[fault](step);
      await runAndRelaunch(() => getLibrary().renameClip('1', 'Etude'));
      expect(listClips(app)).toMatchObject([{ name: 'Take 1' }]);
      expectListToMatchDisk(app);
    });
  },
);

describe.each([/SELECT .* FROM recordings/, /deleteFile .*2\.m4a/, /DELETE FROM recordings/])(
  'deleting, at %s',
  (step) => {
    beforeEach(async () => {
      app = await launchWithLibrary(await createPhoneWithClips(3));
    });

    test('keeps the row and reports a failure', async () => {
      app.process.failNext(step);
      expect(await getLibrary().deleteClip('2')).toBe(false);
      expect(listClips(app)).toHaveLength(3);
      expect(app.toasts).toEqual([expect.stringContaining('Try again.')]);
      expectListToMatchDisk(app);
    });

    test('completes on a second attempt', async () => {
      app.process.failNext(step);
      await getLibrary().deleteClip('2');
      await getLibrary().deleteClip('2');
      expect(listClips(app)).toMatchObject([{ id: '1' }, { id: '3' }]);
      expectListToMatchDisk(app);
    });

    test.each(FAULTS)('agrees with the disk at the launch after %s for one clip', async (fault) => {
      app.process[fault](step);
      await runAndRelaunch(() => getLibrary().deleteClip('2'));
      expect(listClips(app)).toHaveLength(3);
      expectListToMatchDisk(app);
    });

    test.each(FAULTS)(
      'agrees with the disk at the launch after %s for all clips',
      async (fault) => {
        app.process[fault](step);
        await runAndRelaunch(getLibrary().deleteAllClips);
        expect(listClips(app).map(({ id }) => id)).toContain('2');
        expectListToMatchDisk(app);
      },
    );
  },
);
