import { beginCall, endCall, IS_IOS, phone } from './doubles/phone';
import { consumeLoggedErrors, createDeviceServices, testOnAndroid, testOnIos } from './support';

const INPUT_OPTIONS = ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'];
const PROFILES = [
  ['play', 'playback', 'default', ['mixWithOthers']],
  ['tune', 'playAndRecord', 'measurement', INPUT_OPTIONS],
  ['record', 'playAndRecord', 'default', INPUT_OPTIONS],
] as const;

test('creating the services leaves the audio of other apps alone', async () => {
  createDeviceServices();
  await jest.advanceTimersByTimeAsync(100);
  expect(phone).toMatchObject({
    session: { isActive: false },
    focus: false,
    audioModes: [],
    isInputStreamOpen: false,
    isOutputRendering: false,
  });
});

for (const [profile, iosCategory, iosMode, iosOptions] of PROFILES) {
  testOnIos(`the ${profile} profile sets every session option`, async () => {
    await createDeviceServices().audioSession.activate(profile);
    expect(phone.session).toEqual({
      isActive: true,
      options: { iosCategory, iosMode, iosOptions, iosAllowHaptics: true },
    });
  });
}

testOnIos('activation rejects during a call', async () => {
  beginCall();
  await expect(createDeviceServices().audioSession.activate('play')).rejects.toThrow();
});

testOnIos('deactivation releases the session', async () => {
  const { audioSession } = createDeviceServices();
  await audioSession.activate('play');
  await audioSession.deactivate();
  expect(phone.session.isActive).toBe(false);
});

test('only iOS restarts on a profile change', () => {
  expect(createDeviceServices().audioSession.restartsOnProfileChange).toBe(IS_IOS);
});

test.each([
  ['duck', 'gainTransientMayDuck'],
  ['exclusive', 'gain'],
] as const)('the %s focus requests %s', (focus, expectedRequest) => {
  createDeviceServices().audioSession.setFocus(focus);
  expect(phone.focus).toBe(expectedRequest);
});

test('a null focus abandons the request', () => {
  const { audioSession } = createDeviceServices();
  audioSession.setFocus('duck');
  audioSession.setFocus(null);
  expect(phone.focus).toBe(false);
});

testOnAndroid('the mix focus holds no focus request', () => {
  const { audioSession } = createDeviceServices();
  audioSession.setFocus('duck');
  audioSession.setFocus('mix');
  expect(phone.focus).toBe(false);
});

testOnIos('the mix focus observes interruptions', () => {
  createDeviceServices().audioSession.setFocus('mix');
  expect(phone.focus).toBe(true);
});

test('a call is reported when it begins and when it ends', () => {
  const { audioSession } = createDeviceServices();
  const listener = jest.fn();
  audioSession.subscribeToInterruptions(listener);
  audioSession.setFocus('duck');
  beginCall();
  endCall();
  expect(listener.mock.calls).toEqual([['began'], ['ended']]);
});

test('an error in an interruption listener is logged', () => {
  const { audioSession } = createDeviceServices();
  audioSession.subscribeToInterruptions(() => {
    throw new Error('listener failed');
  });
  audioSession.setFocus('duck');
  beginCall();
  expect(consumeLoggedErrors()).toEqual(['Error: listener failed']);
});
