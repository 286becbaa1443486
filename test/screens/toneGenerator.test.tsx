import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '@test/support/renderApp';

async function openToneGenerator() {
  const app = await renderApp();
  await openTab('Tools');
  await pressControl(/^Tone Generator/);
  return app;
}

async function typeFrequency(text: string) {
  await pressControl('Frequency', 'radio');
  await pressControl(/type a frequency/);
  fireEvent.changeText(screen.getByLabelText(/^Hertz/), text);
  await pressControl('Set');
}

test('shows the frequency of the selected note', async () => {
  await openToneGenerator();
  await pressControl('Up a semitone');
  expect(screen.getByText('466.16 Hz')).toBeOnTheScreen();
});

test('accepts a frequency with a decimal comma', async () => {
  await openToneGenerator();
  await typeFrequency('442,5');
  expect(screen.getByText('442.5')).toBeOnTheScreen();
});

test('names the range when a typed frequency is outside it', async () => {
  await openToneGenerator();
  await typeFrequency('19');
  expect(screen.getByText('Enter a number from 20 to 8000 Hz.')).toBeOnTheScreen();
});

test('warns about the speaker only below 100 Hz', async () => {
  await openToneGenerator();
  await typeFrequency('100');
  expect(screen.queryByText(/phone’s speaker/)).toBeNull();
  await pressControl('Down 1 Hz');
  expect(screen.getByText(/phone’s speaker/)).toBeOnTheScreen();
});

test('plays on another tab until it is stopped from the activity bar', async () => {
  const { services } = await openToneGenerator();
  await pressControl('Play');
  await openTab('Settings');
  expect(services.audioOutput.hasPendingSound()).toBe(true);
  await pressControl('Stop tone');
  expect(services.audioOutput.hasPendingSound()).toBe(false);
});
