import type { AudioFrame } from '@/services/pitchSource';
import { phone } from './doubles/phone';
import { consumeLoggedErrors, createDeviceServices, testOnAndroid, waitForResult } from './support';

async function startPitchSource() {
  const { pitchSource } = createDeviceServices();
  const onFrame = jest.fn<void, [AudioFrame]>();
  const onRestartRequired = jest.fn();
  await waitForResult(pitchSource.start(onFrame, onRestartRequired));
  return { pitchSource, onFrame, onRestartRequired };
}

test('frames hold 2048 samples and their sample rate', async () => {
  const { onFrame } = await startPitchSource();
  await jest.advanceTimersByTimeAsync(50);
  const [[{ samples, sampleRateHz }]] = onFrame.mock.calls;
  expect([samples.length, sampleRateHz]).toEqual([2048, 44_100]);
});

test('start rejects when the library resolves with an error status', async () => {
  phone.permission.status = 'denied';
  await expect(startPitchSource()).rejects.toThrow('Failed to start stream');
});

test('no frame is delivered after stop is called', async () => {
  const { pitchSource, onFrame } = await startPitchSource();
  await waitForResult(pitchSource.stop());
  expect(onFrame).not.toHaveBeenCalled();
});

test('a stop during start leaves the microphone closed', async () => {
  const { pitchSource } = createDeviceServices();
  await waitForResult(Promise.all([pitchSource.start(jest.fn(), jest.fn()), pitchSource.stop()]));
  expect(phone.isInputStreamOpen).toBe(false);
});

test('a start during stop receives only whole frames', async () => {
  const { pitchSource, onFrame } = await startPitchSource();
  await waitForResult(Promise.all([pitchSource.stop(), pitchSource.start(onFrame, jest.fn())]));
  await jest.advanceTimersByTimeAsync(100);
  const sampleCounts = onFrame.mock.calls.map(([{ samples }]) => samples.length);
  expect(new Set(sampleCounts)).toEqual(new Set([2048]));
});

test('stop resolves when the microphone is already closed', async () => {
  await expect(waitForResult(createDeviceServices().pitchSource.stop())).resolves.toBeUndefined();
});

test('an error in the frame listener is logged', async () => {
  const { onFrame } = await startPitchSource();
  onFrame.mockImplementationOnce(() => {
    throw new Error('analysis failed');
  });
  await jest.advanceTimersByTimeAsync(50);
  expect(consumeLoggedErrors()).toEqual(['Error: analysis failed']);
});

test('a stream error requires a restart', async () => {
  const { onRestartRequired } = await startPitchSource();
  phone.events.emit('inputStream.error', { message: 'ErrorInternal' });
  expect(onRestartRequired).toHaveBeenCalledTimes(1);
  expect(consumeLoggedErrors()).toEqual([expect.stringContaining('ErrorInternal')]);
});

testOnAndroid('a new input device requires one restart', async () => {
  const { onRestartRequired } = await startPitchSource();
  phone.inputDeviceIds.push('headset');
  await jest.advanceTimersByTimeAsync(3000);
  expect(onRestartRequired).toHaveBeenCalledTimes(1);
});

testOnAndroid('a reordered device list requires no restart', async () => {
  phone.inputDeviceIds.push('headset');
  const { onRestartRequired } = await startPitchSource();
  phone.inputDeviceIds.reverse();
  await jest.advanceTimersByTimeAsync(3000);
  expect(onRestartRequired).not.toHaveBeenCalled();
});

test('stop leaves no timer running', async () => {
  const { pitchSource } = await startPitchSource();
  await waitForResult(pitchSource.stop());
  expect(jest.getTimerCount()).toBe(0);
});
