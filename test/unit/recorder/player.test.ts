import { selectShownPositionMs } from '@/store/playerStore';
import {
  createPhoneWithClips,
  launchWithLibrary,
  removeClipFile,
  runTake,
} from '@test/support/clips';
import type { LaunchedStores } from '@test/support/launchStores';

let app: LaunchedStores;
const getPlayer = () => app.stores.player.getState();
const getLibrary = () => app.stores.clipLibrary.getState();

async function playFor(durationMs: number): Promise<void> {
  await getPlayer().playClip();
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  app = await launchWithLibrary(await createPhoneWithClips(2));
  await getPlayer().openClip('1');
});

test('resumes from the position at which it was paused', async () => {
  await playFor(3000);
  await getPlayer().pauseClip();
  await jest.advanceTimersByTimeAsync(5000);
  await playFor(1000);
  expect(getPlayer().positionMs).toBe(4000);
});

test('stops and returns to the start when the clip ends', async () => {
  await playFor(21_000);
  expect(getPlayer()).toMatchObject({ isPlaying: false, positionMs: 0 });
});

test('repeats a clip that loops', async () => {
  await getLibrary().toggleLoop('1');
  await playFor(21_000);
  expect(getPlayer()).toMatchObject({ isPlaying: true, positionMs: 1000 });
});

test('applies a loop change during playback', async () => {
  await playFor(1000);
  await getLibrary().toggleLoop('1');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(app.services.clipPlayer.isPlaying).toBe(true);
});

test('plays from the start after a seek to the end', async () => {
  await getPlayer().seekTo(20_000);
  await playFor(1000);
  expect(getPlayer().positionMs).toBe(1000);
});

test.each([
  [8000, 5000, 13_000],
  [3000, -5000, 0],
  [18_000, 5000, 20_000],
])('skips from %i ms by %i ms to %i ms', async (startMs, offsetMs, expectedMs) => {
  await playFor(startMs);
  await getPlayer().seekBy(offsetMs);
  expect(getPlayer().positionMs).toBe(expectedMs);
});

test('applies a seek that is made while the clip loads', async () => {
  await Promise.all([getPlayer().playClip(), getPlayer().seekTo(9000)]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(getPlayer().positionMs).toBe(10_000);
});

test('shows the scrub position until the drag ends', async () => {
  getPlayer().scrubTo(15_000);
  await playFor(1000);
  expect(selectShownPositionMs(getPlayer())).toBe(15_000);
  await getPlayer().seekTo(15_000);
  await jest.advanceTimersByTimeAsync(1000);
  expect(selectShownPositionMs(getPlayer())).toBe(16_000);
});

test.each([
  ['a pause', () => void getPlayer().pauseClip()],
  ['a call', () => app.services.audioSession.setCallActive(true)],
  ['backgrounding', () => app.services.appLifecycle.setInForeground(false)],
  ['a new take', () => void app.stores.recorder.getState().startRecording()],
])('keeps the position and releases the native player on %s', async (_cause, stopPlayback) => {
  await playFor(3000);
  stopPlayback();
  await jest.advanceTimersByTimeAsync(0);
  expect(getPlayer()).toMatchObject({ isPlaying: false, positionMs: 3000 });
  expect(app.services.clipPlayer.loadedCount).toBe(0);
});

test('pauses when the system pauses the native player', async () => {
  const loadSpy = jest.spyOn(app.services.clipPlayer, 'load');
  await playFor(3000);
  const [, listener] = loadSpy.mock.calls[0];
  listener.onPause?.();
  expect(getPlayer()).toMatchObject({ isPlaying: false, positionMs: 3000 });
});

test('holds one native player after rapid presses of Play and Pause', async () => {
  const { playClip, pauseClip } = getPlayer();
  await Promise.all([playClip(), pauseClip(), playClip(), playClip()]);
  expect(app.services.clipPlayer).toMatchObject({ isPlaying: true, loadedCount: 1 });
});

test('opens another clip paused at its start', async () => {
  await playFor(3000);
  await getPlayer().openClip('2');
  expect(getPlayer()).toMatchObject({ clip: { id: '2' }, isPlaying: false, positionMs: 0 });
});

test('closes a clip that is deleted during playback', async () => {
  await playFor(3000);
  await getLibrary().deleteClip('1');
  await jest.advanceTimersByTimeAsync(0);
  expect(getPlayer().clip).toBeNull();
  expect(app.services.clipPlayer.loadedCount).toBe(0);
});

test('refuses to play during a take', async () => {
  await runTake(app);
  await playFor(1000);
  expect(getPlayer().isPlaying).toBe(false);
  expect(app.toasts).toEqual([expect.stringContaining('Stop the recording first')]);
});

test('plays a clip after the document directory has moved', async () => {
  app.phone.disk.moveClipDirectory('file:///new-container/clips/');
  app = await launchWithLibrary(app.phone);
  await getPlayer().openClip('1');
  await playFor(1000);
  expect(app.services.clipPlayer.isPlaying).toBe(true);
});

test('marks a clip as missing when its file has disappeared since the launch', async () => {
  removeClipFile(app.phone, '1.m4a');
  await playFor(0);
  expect([...getLibrary().missingFileNames]).toEqual(['1.m4a']);
});

test('reports a decoder failure without marking the file as missing', async () => {
  app.process.failNext(/clipPlayer.load/);
  await playFor(0);
  expect(app.toasts).toEqual(['Couldn’t play this clip.']);
  expect(getLibrary().missingFileNames.size).toBe(0);
});
