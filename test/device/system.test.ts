import { AccessibilityInfo, Appearance, Linking, Vibration } from 'react-native';
import { version } from '../../package.json';
import { failNext, phone, setAppState } from './doubles/phone';
import { consumeLoggedErrors, createDeviceServices, testOnAndroid, testOnIos } from './support';

test('the app version is the package version', () => {
  expect(createDeviceServices().appVersion).toBe(version);
});

test('the inactive app state counts as the foreground', () => {
  const listener = jest.fn();
  createDeviceServices().appLifecycle.subscribe(listener);
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(setAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('microphone permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('%s with canAskAgain %s reads as %s', async (status, canAskAgain, expectedStatus) => {
    phone.permission = { status, canAskAgain };
    expect(await createDeviceServices().microphonePermission.getStatus()).toBe(expectedStatus);
  });

  test('a request shows the system dialog', async () => {
    phone.permission.status = 'undetermined';
    expect(await createDeviceServices().microphonePermission.requestAccess()).toBe('granted');
    expect(phone.permissionDialogCount).toBe(1);
  });

  test('opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await createDeviceServices().microphonePermission.openSystemSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('playback notification', () => {
  async function setTitles(...titles: (string | null)[]): Promise<void> {
    const { playbackNotification } = createDeviceServices();
    titles.forEach((title) => playbackNotification.setTitle(title));
    await jest.advanceTimersByTimeAsync(10);
  }

  testOnAndroid('shows the title with a pause control', async () => {
    await setTitles('Metronome');
    expect(phone.notification).toEqual({ title: 'Metronome', hasPauseControl: true });
  });

  testOnAndroid('has no pause control below API level 33', async () => {
    phone.androidApiLevel = 32;
    await setTitles('Metronome');
    expect(phone.notification).toEqual({ title: 'Metronome' });
  });

  testOnAndroid('stays hidden when it is hidden right after it was shown', async () => {
    await setTitles('Metronome', null);
    expect(phone.notification).toBeNull();
  });

  testOnAndroid('reports a press of pause', () => {
    const listener = jest.fn();
    createDeviceServices().playbackNotification.subscribeToPause(listener);
    phone.events.emit('playbackNotificationPause');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  testOnIos('is never shown', async () => {
    await setTitles('Metronome');
    expect(phone.notification).toBeNull();
  });
});

describe('haptics', () => {
  const spyOnVibrate = () => jest.spyOn(Vibration, 'vibrate').mockReset();

  test.each([true, false])('hasMotor is %s as the hardware reports', (hasMotor) => {
    phone.hasMotor = hasMotor;
    expect(createDeviceServices().haptics.hasMotor).toBe(hasMotor);
  });

  testOnIos('an accented beat is a heavier impact', () => {
    const { haptics } = createDeviceServices();
    haptics.vibrateBeat(true);
    haptics.vibrateBeat(false);
    expect(phone.impactStyles).toEqual(['heavy', 'medium']);
  });

  testOnAndroid('a beat is a 30 ms vibration', () => {
    const vibrate = spyOnVibrate();
    createDeviceServices().haptics.vibrateBeat(false);
    expect(vibrate.mock.calls).toEqual([[30]]);
  });

  test('an alert is the system’s default vibration', () => {
    const vibrate = spyOnVibrate();
    createDeviceServices().haptics.vibrateAlert();
    expect(vibrate.mock.calls).toEqual([[]]);
  });
});

describe('keep awake', () => {
  test('disabling one tag keeps the other', () => {
    const { keepAwake } = createDeviceServices();
    keepAwake.setEnabled('audio', true);
    keepAwake.setEnabled('timer', true);
    keepAwake.setEnabled('audio', false);
    expect([...phone.keepAwakeTags]).toEqual(['timer']);
  });

  test('a rejection is logged', async () => {
    failNext('keepAwake.activate');
    createDeviceServices().keepAwake.setEnabled('audio', true);
    await jest.advanceTimersByTimeAsync(0);
    expect(consumeLoggedErrors()).toEqual(['Error: The activity is not available']);
  });
});

describe('screen reader', () => {
  test('reads the initial state', async () => {
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
    const { screenReader } = createDeviceServices();
    await jest.advanceTimersByTimeAsync(0);
    expect(screenReader.isEnabled()).toBe(true);
  });

  test('follows a change of the setting', async () => {
    const { screenReader } = createDeviceServices();
    await jest.advanceTimersByTimeAsync(0);
    phone.events.emit('screenReaderChanged', true);
    expect(screenReader.isEnabled()).toBe(true);
  });

  test('announces a message', () => {
    createDeviceServices().screenReader.announce('In tune');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('In tune');
  });
});

describe('system UI', () => {
  test('the splash screen stays until it is hidden', () => {
    const { systemUi } = createDeviceServices();
    expect(phone.splashScreen).toBe('held');
    systemUi.hideSplashScreen();
    expect(phone.splashScreen).toBe('hidden');
  });

  test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('the %s theme sets the native appearance to %s', (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    createDeviceServices().systemUi.applyTheme(preference, '#1C1C1C');
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  test('a theme sets the root view’s background', () => {
    createDeviceServices().systemUi.applyTheme('dark', '#1C1C1C');
    expect(phone.rootBackgroundColor).toBe('#1C1C1C');
  });
});
