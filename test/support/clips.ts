import { openRepository } from '@/db/repository';
import { listIntegers } from '@/lib/numbers';
import type { Clip } from '@/lib/recorder/clips';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from './fakePhone';
import { CACHE_DIRECTORY_URI } from './fakes/fileStore';
import { type LaunchedStores, launchStores } from './launchStores';

/** Launches the stores, and waits until the library has loaded and recovered its files. */
export async function launchWithLibrary(phone?: FakePhone): Promise<LaunchedStores> {
  const app = await launchStores(phone);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

export function listClips({ stores }: LaunchedStores): Clip[] {
  return stores.clipLibrary.getState().clips;
}

export async function runTake({ stores }: LaunchedStores, durationMs = 5000): Promise<void> {
  await stores.recorder.getState().startRecording();
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function recordClip(app: LaunchedStores, durationMs?: number): Promise<Clip> {
  await runTake(app, durationMs);
  await app.stores.recorder.getState().stopRecording();
  return listClips(app)[0];
}

/** Each clip lasts 20 seconds. "Take 1" is the newest, with the id `1` and the file `1.m4a`. */
export async function createPhoneWithClips(clipCount: number, options?: FakePhoneOptions) {
  const phone = await createFakePhone(options);
  const { services } = phone.startProcess();
  const { recordings } = await openRepository(await services.openDatabase());
  for (const number of listIntegers({ min: 1, max: clipCount })) {
    const modifiedAtMs = Date.now() - number * 60_000;
    const file = { sizeBytes: 160_000, durationMs: 20_000 };
    const fileName = `${number}.m4a`;
    phone.disk.files.set(services.fileStore.getClipUri(fileName), { ...file, modifiedAtMs });
    await recordings.put({
      ...file,
      id: String(number),
      name: `Take ${number}`,
      fileName,
      quality: 'standard',
      createdAt: new Date(modifiedAtMs).toISOString(),
      loop: false,
      waveform: [],
    });
  }
  return phone;
}

export function removeClipFile({ disk }: FakePhone, fileName: string): void {
  disk.files.delete(disk.clipDirectoryUri + fileName);
}

/** Every stored file has one row, and every row without a file is shown as missing. */
export function expectListToMatchDisk(app: LaunchedStores): void {
  const { disk } = app.phone;
  const { clips, missingFileNames } = app.stores.clipLibrary.getState();
  const listedFileNames = clips
    .map(({ fileName }) => fileName)
    .filter((fileName) => !missingFileNames.has(fileName));
  expect(listedFileNames.sort()).toEqual(disk.listFileNames(disk.clipDirectoryUri).sort());
  expect(disk.listFileNames(CACHE_DIRECTORY_URI)).toEqual([]);
}
