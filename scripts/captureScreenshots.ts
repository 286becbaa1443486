// Captures the README's screenshots from the browser build.
import path from 'node:path';
import type { Page } from '@playwright/test';
import { type LaunchApp, openTab, pressButton, test } from '@test/browser/support/fixtures';
import { loadSampleData } from '@test/browser/support/screenTour';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
const TRANSITION_TIMEOUT_MS = 700;

async function launchWithSampleData(launchApp: LaunchApp, colorScheme: 'dark' | 'light') {
  const page = await launchApp({ colorScheme, deviceScaleFactor: 1.5 });
  await loadSampleData(page);
  return page;
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

/** Plays the generated string flat, and raises it to its pitch. */
async function tuneString(page: Page, stringMidi: number): Promise<void> {
  for (let detuneCents = -38; detuneCents < -0.5; detuneCents *= 0.92) {
    await page.evaluate((pitch) => window.pegbox.simulate(pitch), { stringMidi, detuneCents });
    await page.waitForTimeout(100);
  }
}

test('dark screens', async ({ launchApp }) => {
  const page = await launchWithSampleData(launchApp, 'dark');
  await pressButton(page, /^Preset/);
  await page.getByRole('radio', { name: 'Guitar' }).click();
  for (const stringMidi of [40, 45, 50]) await tuneString(page, stringMidi);
  await saveScreenshot(page, 'tuner');

  await openTab(page, 'Recorder');
  await pressButton(page, 'Record');
  await page.waitForTimeout(6500);
  await saveScreenshot(page, 'recorder');
  await pressButton(page, 'Stop recording');

  await openTab(page, 'Metronome');
  await pressButton(page, 'Start');
  await saveScreenshot(page, 'metronome');
});

test('light screens', async ({ launchApp }) => {
  const page = await launchWithSampleData(launchApp, 'light');
  await openTab(page, 'Tools');
  await pressButton(page, 'Session History');
  await saveScreenshot(page, 'history');
});
