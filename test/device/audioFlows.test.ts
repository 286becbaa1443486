// The stores and the audio coordinator, running on the real adapters.
import { createStores, type Stores } from '@/store';
import { beginCall, endCall, phone, setAppState } from './doubles/phone';
import { createDeviceServices, testOnAndroid, testOnIos, waitForResult } from './support';

async function createDeviceStores(): Promise<Stores> {
  const notifier = { showInfo: jest.fn(), showWarning: jest.fn(), showError: jest.fn() };
  return createStores(createDeviceServices(), notifier);
}

async function recordTake({ recorder }: Stores, durationMs: number): Promise<void> {
  await waitForResult(recorder.getState().startRecording());
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function startOneMinuteCountdown({ timer }: Stores): Promise<void> {
  await timer.getState().updateOptions({ mode: 'countdown', durationMinutes: 1 });
  await timer.getState().startTimer();
  await jest.advanceTimersByTimeAsync(100);
}

test('the metronome keeps scheduling clicks in the background', async () => {
  const { metronome } = await createDeviceStores();
  await metronome.getState().updateConfig({ bpm: 120 });
  await waitForResult(metronome.getState().startMetronome());
  setAppState('background');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(phone.soundStartTimesSec.filter((timeSec) => timeSec < 20)).toHaveLength(40);
});

testOnAndroid('pause in the notification stops the output in the background', async () => {
  const { metronome } = await createDeviceStores();
  await waitForResult(metronome.getState().startMetronome());
  setAppState('background');
  phone.events.emit('playbackNotificationPause');
  await jest.advanceTimersByTimeAsync(500);
  expect(phone).toMatchObject({ isOutputRendering: false, notification: null, focus: false });
});

test('a countdown chimes in the background', async () => {
  await startOneMinuteCountdown(await createDeviceStores());
  setAppState('background');
  await jest.advanceTimersByTimeAsync(61_000);
  expect(phone.soundStartTimesSec).toHaveLength(1);
});

testOnIos('a countdown renders again after a call', async () => {
  await startOneMinuteCountdown(await createDeviceStores());
  beginCall();
  await jest.advanceTimersByTimeAsync(1000);
  endCall();
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.isOutputRendering).toBe(true);
});

testOnIos('a take replaces the session options that preparing wrote', async () => {
  await recordTake(await createDeviceStores(), 100);
  expect(phone.session.options.iosOptions).toContain('allowBluetoothA2DP');
});

test.each([
  ['going to the background', () => setAppState('background')],
  ['a call', beginCall],
])('%s saves the take, also beside a countdown', async (_cause, interruptTake) => {
  const stores = await createDeviceStores();
  await startOneMinuteCountdown(stores);
  await recordTake(stores, 3000);
  interruptTake();
  await jest.advanceTimersByTimeAsync(500);
  expect(stores.clipLibrary.getState().clips).toMatchObject([{ durationMs: 3000 }]);
});

test('a saved take plays', async () => {
  const stores = await createDeviceStores();
  await recordTake(stores, 3000);
  await waitForResult(stores.recorder.getState().stopRecording());
  const [clip] = stores.clipLibrary.getState().clips;
  await stores.player.getState().openClip(clip.id);
  await waitForResult(stores.player.getState().playClip());
  await jest.advanceTimersByTimeAsync(1000);
  expect(stores.player.getState()).toMatchObject({ isPlaying: true, positionMs: 1000 });
});
