import { expect, type Page } from '@playwright/test';
import { findSounds, measureFrequencyHz } from '@test/support/soundAnalysis';
import { openTab, pressButton, test } from './support/fixtures';
import { installOutputCapture, waitForOutput } from './support/outputCapture';

async function openFrequencyTable(page: Page) {
  await openTab(page, 'Tools');
  await pressButton(page, /^Frequency Table/);
}

const getRow = (page: Page, name: string) => page.getByRole('button', { name: `${name},` });
const getSearchField = (page: Page) => page.getByRole('textbox', { name: 'Search notes' });

test('shows 432.00 for A4 and 256.87 for C4 when A4 is 432 Hz', async ({ launchApp }) => {
  const page = await launchApp();
  await openTab(page, 'Settings');
  for (let hz = 440; hz > 432; hz--) await pressButton(page, 'Lower A4');
  await openFrequencyTable(page);

  await expect(getRow(page, 'A4')).toContainText('432.00');
  await getSearchField(page).fill('c4');
  await expect(getRow(page, 'C4')).toContainText('256.87');
});

test('shows A4 on opening and after a search without matches is cleared', async ({ launchApp }) => {
  const page = await launchApp({ viewport: { width: 320, height: 568 } });
  await openFrequencyTable(page);
  await expect(getRow(page, 'A4')).toBeInViewport();

  await getSearchField(page).fill('xyz');
  await expect(page.getByText('No matching note')).toBeVisible();
  await pressButton(page, 'Clear search');
  await expect(getRow(page, 'A4')).toBeInViewport();
});

test('plays the note of a row in the Tone Generator', async ({ launchApp }) => {
  const page = await launchApp({ preparePage: installOutputCapture });
  await openFrequencyTable(page);
  await getSearchField(page).fill('Bb3');
  await getRow(page, 'A sharp 3').click();
  await pressButton(page, 'Play');

  const [tone] = findSounds(await waitForOutput(page, 2));
  expect(measureFrequencyHz(tone)).toBeCloseTo(233.08, 1);
});
