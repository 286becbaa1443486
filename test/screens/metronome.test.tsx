import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePhone, type FakePhoneOptions } from '@test/support/fakePhone';
import { advanceTime, openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

async function openMetronome(phoneOptions?: FakePhoneOptions) {
  const app = await renderApp(await createFakePhone(phoneOptions));
  await openTab('Metronome');
  return app;
}

/** Sends only the touch down of each tap. */
async function tapAtTimes(name: string | RegExp, timesMs: number[]) {
  for (const timestamp of timesMs) {
    fireEvent(screen.getByRole('button', { name }), 'responderStart', {
      nativeEvent: { timestamp },
    });
  }
  await waitForUi();
}

function getTempoReadout() {
  return screen.getByRole('button', { name: /type a tempo/ });
}

async function typeTempo(text: string) {
  await pressControl(/type a tempo/);
  fireEvent.changeText(screen.getByLabelText(/Beats per minute/), text);
  await pressControl('Set');
}

describe('Metronome', () => {
  test('shows 120 after five taps 500 ms apart', async () => {
    await openMetronome();
    await tapAtTimes('Tap', [0, 500, 1000, 1500, 2000]);
    expect(getTempoReadout()).toHaveTextContent('120');
  });

  test('shows a typed tempo with its Italian name', async () => {
    await openMetronome();
    await typeTempo('72');
    expect(getTempoReadout()).toHaveTextContent('72');
    expect(screen.getByText('BPM · Adagio')).toBeOnTheScreen();
  });

  test('names the range when a typed tempo is outside it', async () => {
    await openMetronome();
    await typeTempo('301');
    expect(screen.getByText('Enter a number from 20 to 300 BPM.')).toBeOnTheScreen();
  });

  test('repeats the step while plus is held', async () => {
    await openMetronome();
    fireEvent(screen.getByRole('button', { name: 'Faster' }), 'longPress');
    for (let stepCount = 0; stepCount < 3; stepCount++) await advanceTime(70);
    expect(getTempoReadout()).toHaveTextContent('103');
  });

  test('turns the accent toggle off when the first dot is tapped', async () => {
    await openMetronome();
    await pressControl('Beat 1, accented');
    expect(screen.getByRole('switch', { name: 'Accent first beat' })).not.toBeChecked();
  });

  test('makes the first dot plain when the accent toggle is turned off', async () => {
    await openMetronome();
    await pressControl('Accent first beat', 'switch');
    expect(screen.getByRole('button', { name: 'Beat 1, plain' })).toBeOnTheScreen();
  });

  test('hides the haptics toggle without a motor', async () => {
    await openMetronome({ hasMotor: false });
    expect(screen.queryByRole('switch', { name: 'Vibrate on the beat' })).toBeNull();
  });

  test('vibrates after the haptics toggle is turned on', async () => {
    const { services } = await openMetronome();
    await pressControl('Vibrate on the beat', 'switch');
    await pressControl('Start');
    expect(services.haptics.vibrateBeat).toHaveBeenCalled();
  });

  test('stops from the activity bar', async () => {
    const { services } = await openMetronome();
    await pressControl('Start');
    await openTab('Tools');
    await pressControl('Stop metronome');
    expect(services.audioOutput.hasPendingSound()).toBe(false);
  });

  test('opens from the activity bar', async () => {
    await openMetronome();
    await pressControl('Start');
    await openTab('Tools');
    await pressControl('Open Metronome, 100 BPM');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('BPM Tap', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Tools');
    await pressControl(/^BPM Tap/);
    await tapAtTimes(/^Tap on the beat/, [0, 492, 984, 1476, 1968]);
  });

  test('shows the tempo and the number of taps', () => {
    expect(screen.getByText('122')).toBeOnTheScreen();
    expect(screen.getByText('BPM · 5 taps')).toBeOnTheScreen();
  });

  test('has nothing to send after Reset', async () => {
    await pressControl('Reset');
    expect(screen.getByText('BPM · 0 taps')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send to metronome' })).toBeDisabled();
  });

  test('opens the metronome at the tapped tempo', async () => {
    await pressControl('Send to metronome');
    expect(getTempoReadout()).toHaveTextContent('122');
  });
});
