import { act, screen } from '@testing-library/react-native';
import { createPhoneWithClips, removeClipFile } from '@test/support/clips';
import type { FakePhone } from '@test/support/fakePhone';
import { advanceTime, openTab, pressControl, renderApp, waitForUi } from '@test/support/renderApp';

async function openRecorder(phone?: FakePhone) {
  const app = await renderApp(phone);
  await openTab('Recorder');
  return app;
}

test('shows the elapsed time of a take', async () => {
  await openRecorder();
  await pressControl('Record');
  await advanceTime(3000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

test('warns while the input is too loud', async () => {
  const { services } = await openRecorder();
  services.clipRecorder.peakDbfs = 0;
  await pressControl('Record');
  expect(screen.getByText('Too loud')).toBeOnTheScreen();
  services.clipRecorder.peakDbfs = -12;
  await advanceTime(2000);
  expect(screen.queryByText('Too loud')).toBeNull();
});

test('offers no quality choice during a take', async () => {
  await openRecorder();
  const qualitySelect = screen.getByRole('button', { name: 'Quality, Standard' });
  await pressControl('Record');
  expect(qualitySelect).not.toBeOnTheScreen();
});

test('stops a take from the activity bar on another tab', async () => {
  await openRecorder();
  await pressControl('Record');
  await openTab('Settings');
  await pressControl('Stop recording');
  await openTab('Recorder');
  expect(screen.getByText('Clip 2027-01-07 18:00')).toBeOnTheScreen();
});

test('explains a stop in the background when the user returns', async () => {
  const { services } = await openRecorder();
  await pressControl('Record');
  await act(async () => services.appLifecycle.setInForeground(false));
  await waitForUi();
  await act(async () => services.appLifecycle.setInForeground(true));
  await waitForUi();
  expect(screen.getByText(/^Recording stopped when you left Pegbox/)).toBeOnTheScreen();
});

test('replaces the record button with an explanation when the microphone is denied', async () => {
  await openRecorder(await createPhoneWithClips(1, { permission: 'denied' }));
  expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
});

test('plays a clip when the microphone is denied', async () => {
  const { services } = await openRecorder(await createPhoneWithClips(1, { permission: 'denied' }));
  await pressControl(/^Take 1/);
  await pressControl('Play');
  expect(services.clipPlayer.isPlaying).toBe(true);
});

describe('a clip whose file is missing', () => {
  beforeEach(async () => {
    const phone = await createPhoneWithClips(1);
    removeClipFile(phone, '1.m4a');
    await openRecorder(phone);
  });

  test('offers Delete only', () => {
    expect(screen.getByText('File missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Take 1/ })).toHaveAccessibleName('Delete Take 1');
  });

  test('leaves the list after a confirmed deletion', async () => {
    await pressControl('Delete Take 1');
    await pressControl('Delete');
    expect(screen.getByText('No clips yet')).toBeOnTheScreen();
  });
});

describe('Delete all recordings', () => {
  let phone: FakePhone;

  beforeEach(async () => {
    phone = await createPhoneWithClips(8);
    await renderApp(phone);
    await openTab('Settings');
    await pressControl('Delete all recordings');
  });

  test('states the number and size of the clips, and deletes nothing on Cancel', async () => {
    expect(screen.getByText(/^8 clips \(1\.3 MB\) will be deleted/)).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(phone.disk.files.size).toBe(8);
  });

  test('deletes every file after the confirmation', async () => {
    await pressControl('Delete all');
    expect(phone.disk.files.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Delete all recordings' })).toBeDisabled();
  });
});
