import type { Page } from '@playwright/test';
import { openTab, pressButton } from './fixtures';

type InspectScreen = (screenName: string) => Promise<void>;

const LONGEST_NAME = 'Twelve-string warm-up for Wednesday jams';
const TRANSITION_TIMEOUT_MS = 500;

async function visitTuner(page: Page, inspectScreen: InspectScreen) {
  await inspectScreen('Tuner');
  await pressButton(page, /^Tuner settings/);
  await inspectScreen('Tuner settings');
  await pressButton(page, 'Close');
  await pressButton(page, /^Preset/);
  await pressButton(page, 'More tunings');
  await inspectScreen('Known tunings');
  await pressButton(page, '12-string guitar');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await inspectScreen('Preset Editor');
  await pressButton(page, 'Save');
  await inspectScreen('Preset Library');
  await pressButton(page, 'Back');
}

async function visitMetronome(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Metronome');
  await page.getByRole('combobox', { name: 'Time signature' }).selectOption({ label: '12/8' });
  await pressButton(page, 'Start');
  await inspectScreen('Metronome');
}

async function visitTools(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Tools');
  await inspectScreen('Tools');
  for (const toolName of ['BPM Tap', 'Frequency Table', 'Tone Generator']) {
    await pressButton(page, toolName);
    if (toolName === 'Tone Generator') await pressButton(page, 'Play');
    await inspectScreen(toolName);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Stop tone');

  await pressButton(page, 'Session History');
  await inspectScreen('Session History');
  await page
    .getByRole('button', { name: /Countdown · Completed/ })
    .first()
    .click();
  await inspectScreen('Edit session');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Practice Timer');
  await pressButton(page, /^Duration/);
  await inspectScreen('Duration');
  await pressButton(page, 'Close');
  await page.getByRole('textbox', { name: 'Label' }).fill(LONGEST_NAME);
  await pressButton(page, 'Start');
  await inspectScreen('Practice Timer');
}

async function visitRecorder(page: Page, inspectScreen: InspectScreen) {
  await openTab(page, 'Recorder');
  await pressButton(page, 'Record');
  await page
    .getByRole('timer')
    .filter({ hasText: /0:0[2-9]/ })
    .waitFor();
  await inspectScreen('Recorder');
  await pressButton(page, 'Stop recording');
  await page.getByText(/^5 clips/).waitFor();
  await page
    .getByRole('button', { name: /^Clip / })
    .first()
    .click();
  await pressButton(page, 'Play');
  await inspectScreen('Clip Player');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONGEST_NAME);
  await inspectScreen('Rename clip');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delete');
  await inspectScreen('Confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
}

/** Adds sample sessions and clips, and selects the generated string as the input. */
export async function loadSampleData(page: Page): Promise<void> {
  await page.evaluate(() => window.pegbox.addSampleSessions(24));
  await page.evaluate(() => window.pegbox.addSampleClips(4));
  await page.reload();
  await openTab(page, 'Tuner');
  await page.evaluate(() => window.pegbox.simulate({ input: 'string' }));
}

/** Uses every tool with sample data and the largest presets, and pauses on each screen. */
export async function visitEveryScreen(page: Page, onScreen: InspectScreen): Promise<void> {
  async function inspectScreen(screenName: string) {
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await onScreen(screenName);
  }

  await loadSampleData(page);
  await visitTuner(page, inspectScreen);
  await visitMetronome(page, inspectScreen);
  await visitTools(page, inspectScreen);
  await openTab(page, 'Tuner');
  await inspectScreen('Tuner with other tools running');
  await visitRecorder(page, inspectScreen);
  await openTab(page, 'Settings');
  await inspectScreen('Settings');
}
