import { OUTPUT_DRAIN_MS, TICK_INTERVAL_MS } from '@/constants/audio';
import { beginCall, endCall, failNext, phone, setAppState } from './doubles/phone';
import {
  consumeLoggedErrors,
  createDeviceServices,
  testOnAndroid,
  testOnIos,
  waitForResult,
} from './support';

async function resumeOutput() {
  const { audioOutput, ticker } = createDeviceServices();
  await audioOutput.resume();
  return { audioOutput, ticker, listener: jest.fn() };
}

const advanceTicks = (tickCount: number) =>
  jest.advanceTimersByTimeAsync(tickCount * TICK_INTERVAL_MS);

describe('audio output', () => {
  test.each(['active', 'background'] as const)(
    'suspend renders the fade-outs first while the app state is %s',
    async (appState) => {
      const { audioOutput } = await resumeOutput();
      setAppState(appState);
      await waitForResult(audioOutput.suspend());
      expect(audioOutput.context.currentTime).toBeGreaterThanOrEqual(OUTPUT_DRAIN_MS / 1000);
      expect(phone.isOutputRendering).toBe(false);
    },
  );

  test('suspend does not wait in the background when nothing renders', async () => {
    const { audioOutput } = await resumeOutput();
    setAppState('background');
    phone.isOutputRendering = false;
    await expect(waitForResult(audioOutput.suspend())).resolves.toBeUndefined();
  });

  testOnIos('suspend resolves when a call stops the rendering during the drain', async () => {
    const { audioOutput } = await resumeOutput();
    const suspension = audioOutput.suspend();
    beginCall();
    await expect(waitForResult(suspension)).resolves.toBeUndefined();
  });

  testOnIos('resume rejects during a call', async () => {
    beginCall();
    await expect(resumeOutput()).rejects.toThrow('Failed to resume');
  });

  testOnAndroid('a held context still works after its stream was disconnected', async () => {
    const { audioOutput } = await resumeOutput();
    const { context } = audioOutput;
    await waitForResult(audioOutput.suspend());
    failNext('outputStream.start');
    await audioOutput.resume();
    context.createOscillator().start(1);
    expect(phone).toMatchObject({ isOutputRendering: true, soundStartTimesSec: [1] });
    expect(consumeLoggedErrors()).toHaveLength(1);
  });
});

describe('ticker', () => {
  test('ticks at its interval in the background', async () => {
    const { ticker, listener } = await resumeOutput();
    setAppState('background');
    ticker.subscribe(listener);
    await advanceTicks(20);
    expect(listener).toHaveBeenCalledTimes(20);
  });

  test('all listeners share one silent loop', async () => {
    const { ticker } = await resumeOutput();
    ticker.subscribe(jest.fn());
    ticker.subscribe(jest.fn());
    expect(phone.runningLoopCount).toBe(1);
  });

  test('the loop stops with the last listener', async () => {
    const { ticker, listener } = await resumeOutput();
    const unsubscribe = ticker.subscribe(listener);
    unsubscribe();
    expect(phone.runningLoopCount).toBe(0);
  });

  test('a subscription creates no node before the output resumes', () => {
    createDeviceServices().ticker.subscribe(jest.fn());
    expect(phone.runningLoopCount).toBe(0);
  });

  test('a subscription survives a suspend and a resume', async () => {
    const { audioOutput, ticker, listener } = await resumeOutput();
    ticker.subscribe(listener);
    await waitForResult(audioOutput.suspend());
    listener.mockClear();
    await audioOutput.resume();
    await advanceTicks(3);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  testOnIos('a subscription survives a call', async () => {
    const { audioOutput, ticker, listener } = await resumeOutput();
    ticker.subscribe(listener);
    beginCall();
    endCall();
    await waitForResult(audioOutput.suspend());
    await audioOutput.resume();
    await advanceTicks(3);
    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('a listener that is removed during a tick is not called', async () => {
    const { ticker, listener } = await resumeOutput();
    ticker.subscribe(() => unsubscribe());
    const unsubscribe = ticker.subscribe(listener);
    await advanceTicks(1);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a listener that throws is logged and does not block the others', async () => {
    const { ticker, listener } = await resumeOutput();
    ticker.subscribe(() => {
      throw new Error('tick failed');
    });
    ticker.subscribe(listener);
    await advanceTicks(1);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(consumeLoggedErrors()).toEqual(['Error: tick failed']);
  });
});
