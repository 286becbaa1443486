import {
  createPhoneWithClips,
  expectListToMatchDisk,
  launchWithLibrary,
  listClips,
  recordClip,
  removeClipFile,
  runTake,
} from '@test/support/clips';
import { createFakePhone, type FakePhone } from '@test/support/fakePhone';
import type { RecordQuality } from '@/lib/settings';

type StartedProcess = ReturnType<FakePhone['startProcess']>;

/** Calls `configure` before the stores are created, so that it can affect the launch itself. */
function launchConfigured(phone: FakePhone, configure: (started: StartedProcess) => void) {
  const startedProcess = phone.startProcess();
  configure(startedProcess);
  return launchWithLibrary({ ...phone, startProcess: () => startedProcess });
}

async function createPhoneWithOrphan(recordQuality: RecordQuality = 'standard') {
  const app = await launchWithLibrary();
  await app.stores.settings.update({ recordQuality });
  app.process.failNext(/INSERT INTO recordings/);
  await recordClip(app);
  return app.phone;
}

describe('a take that ran when the process was killed', () => {
  let phone: FakePhone;

  beforeEach(async () => {
    phone = await createFakePhone();
    await runTake(await launchWithLibrary(phone));
  });

  test('is reported at the next launch only', async () => {
    expect((await launchWithLibrary(phone)).toasts).toEqual([
      'A recording was lost because Pegbox closed before it ended.',
    ]);
    expect((await launchWithLibrary(phone)).toasts).toEqual([]);
  });

  test('leaves no file', async () => {
    await launchWithLibrary(phone);
    expect(phone.disk.files.size).toBe(0);
  });
});

test('deletes the file of a take that could not be finalized', async () => {
  const app = await launchWithLibrary();
  app.process.failNext(/clipRecorder.stop/);
  await recordClip(app);
  expect(app.toasts).toEqual(['Couldn’t finish the recording.']);
  await launchWithLibrary(app.phone);
  expect(app.phone.disk.files.size).toBe(0);
});

describe('a playable file without a row', () => {
  test.each(['standard', 'high'] as const)('gets %s quality from its bit rate', async (quality) => {
    const app = await launchWithLibrary(await createPhoneWithOrphan(quality));
    expect(listClips(app)).toMatchObject([{ quality, waveform: [] }]);
  });

  test.each([
    /json_group_array/,
    /listClipFileNames/,
    /listCacheUris/,
    /getFileInfo/,
    /readDurationMs/,
    /INSERT INTO recordings/,
  ])('is kept for a later launch when %s fails', async (step) => {
    const phone = await createPhoneWithOrphan();
    const failedLaunch = await launchConfigured(phone, ({ process }) => process.failNext(step));
    expect(listClips(failedLaunch)).toEqual([]);
    expect(listClips(await launchWithLibrary(phone))).toHaveLength(1);
  });

  test('does not delay a new take while it is decoded', async () => {
    const app = await launchConfigured(await createPhoneWithOrphan(), ({ services }) => {
      services.clipPlayer.readDurationMs = () => new Promise(() => {});
    });
    expect(await recordClip(app, 2000)).toMatchObject({ durationMs: 2000 });
  });
});

describe('the storage scan', () => {
  test('marks a row whose file is missing', async () => {
    const phone = await createPhoneWithClips(2);
    removeClipFile(phone, '2.m4a');
    const { stores } = await launchWithLibrary(phone);
    expect([...stores.clipLibrary.getState().missingFileNames]).toEqual(['2.m4a']);
  });

  test('does not inspect files that have a row', async () => {
    const { services } = await launchConfigured(await createPhoneWithClips(20), ({ services }) => {
      jest.spyOn(services.fileStore, 'getFileInfo');
    });
    expect(services.fileStore.getFileInfo).not.toHaveBeenCalled();
  });

  test('does not treat a take that is requested meanwhile as lost', async () => {
    const app = await launchConfigured(await createFakePhone(), ({ services: { fileStore } }) => {
      const { listCacheUris } = fileStore;
      fileStore.listCacheUris = async () => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return listCacheUris();
      };
    });
    const { startRecording, stopRecording } = app.stores.recorder.getState();
    void startRecording();
    await jest.advanceTimersByTimeAsync(3000);
    await stopRecording();
    expect(app.toasts).toEqual([]);
    expect(listClips(app)).toHaveLength(1);
    expectListToMatchDisk(app);
  });
});
