import { expect } from '@playwright/test';
import { findSounds, measureFrequencyHz } from '@test/support/soundAnalysis';
import { openTab, pressButton, test } from './support/fixtures';
import { configureMetronome } from './support/metronome';
import { installOutputCapture, waitForOutput } from './support/outputCapture';

test('plays 8 clicks in 4 s of eighths at 60 BPM, and accents the first', async ({ launchApp }) => {
  const page = await launchApp({ preparePage: installOutputCapture });
  await configureMetronome(page, 60, 'Eighths');
  await pressButton(page, 'Start');

  const [firstClick, ...laterClicks] = findSounds(await waitForOutput(page, 4.2));
  const endIndex = firstClick.startIndex + 4 * firstClick.sampleRateHz;
  const unaccentedClicks = laterClicks.filter(({ startIndex }) => startIndex < endIndex);

  expect(unaccentedClicks.map(({ startSec }) => startSec - firstClick.startSec)).toEqual(
    [0.5, 1, 1.5, 2, 2.5, 3, 3.5].map((timeSec) => expect.closeTo(timeSec, 3)),
  );
  for (const click of unaccentedClicks) {
    expect(firstClick.peak).toBeGreaterThan(1.3 * click.peak);
    expect(measureFrequencyHz(firstClick)).toBeGreaterThan(1.2 * measureFrequencyHz(click));
  }
});

test('plays while the tuner asks for the denied microphone', async ({ launchApp }) => {
  const page = await launchApp({ isMicrophoneAllowed: false, preparePage: installOutputCapture });
  await expect(page.getByRole('button', { name: /^Grant/ })).toBeVisible();
  await expect(page.getByText(/microphone/i).first()).toBeVisible();

  await openTab(page, 'Metronome');
  await pressButton(page, 'Start');
  expect(findSounds(await waitForOutput(page, 1.5)).length).toBeGreaterThanOrEqual(3);
});

test('lights each beat dot while playing, also with reduced motion', async ({ launchApp }) => {
  const page = await launchApp({
    preparePage: (newPage) => newPage.emulateMedia({ reducedMotion: 'reduce' }),
  });
  await openTab(page, 'Metronome');
  await pressButton(page, 'Start');

  for (const beatNumber of [1, 2, 3, 4]) {
    const light = page
      .getByRole('button', { name: `Beat ${beatNumber},` })
      .locator('div')
      .last();
    const readOpacity = () =>
      light.evaluate((element) => Number(getComputedStyle(element).opacity));
    await expect.poll(readOpacity, { intervals: [50] }).toBeGreaterThan(0.5);
    await expect.poll(readOpacity, { intervals: [50] }).toBe(0);
  }
});
