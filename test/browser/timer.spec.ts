import { expect, type Locator, type Page } from '@playwright/test';
import { findSounds } from '@test/support/soundAnalysis';
import { openTab, pressButton, test } from './support/fixtures';
import { installOutputCapture, waitForOutput } from './support/outputCapture';

async function openTool(page: Page, toolName: string) {
  await openTab(page, 'Tools');
  await pressButton(page, toolName);
}

async function openDurationSheet(page: Page) {
  await openTool(page, 'Practice Timer');
  await pressButton(page, 'Duration, 20 min');
  await expect(page.getByRole('button', { name: 'Set 20 min' })).toBeInViewport({ ratio: 1 });
  // This waits until the double-tap guard no longer covers the sheet.
  await page.getByRole('heading', { name: 'Duration' }).hover();
}

async function dragElement(element: Locator, offset: { x: number; y: number }) {
  const { mouse } = element.page();
  await element.hover();
  const box = await element.evaluate((node) => node.getBoundingClientRect());
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 10,
  });
  await mouse.up();
}

async function readClockSec(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

test('a fresh install has no sessions', async ({ launchApp }) => {
  const page = await launchApp();
  await openTool(page, 'Session History');
  await expect(page.getByText('No sessions yet — start the timer.')).toBeVisible();
});

test('a 1-min countdown labeled "Scales" chimes and appears in History', async ({ launchApp }) => {
  const page = await launchApp({
    async preparePage(newPage) {
      await newPage.clock.install();
      await installOutputCapture(newPage);
    },
  });
  await openDurationSheet(page);
  await page.getByRole('slider', { name: 'Minutes' }).hover();
  await page.mouse.wheel(0, -2000);
  await pressButton(page, 'Set 1 min');
  await page.getByRole('textbox', { name: 'Label' }).fill('Scales');
  await pressButton(page, 'Start');
  await page.getByText('left of 1 min').waitFor();
  await page.clock.fastForward(50_000);

  const [chime] = findSounds(await waitForOutput(page, 1.5));
  expect(chime.peak).toBeGreaterThan(0.3);
  expect(chime.durationSec).toBeGreaterThan(1);

  await pressButton(page, 'Done');
  await openTool(page, 'Session History');
  await expect(
    page.getByRole('button', { name: /^Scales, 1 min, .* Countdown · Completed$/ }),
  ).toBeVisible();
});

test('a stopwatch includes the 30 s for which the page was unloaded', async ({ launchApp }) => {
  const page = await launchApp({ preparePage: (newPage) => newPage.clock.install() });
  await openTool(page, 'Practice Timer');
  await page.getByRole('radio', { name: 'Stopwatch' }).click();
  await pressButton(page, 'Start');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  const elapsedBeforeSec = await readClockSec(page);

  await page.goto('about:blank');
  await page.clock.fastForward(30_000);
  await page.goto('/');

  await pressButton(page, /^Open Practice Timer/);
  expect(await readClockSec(page)).toBeGreaterThanOrEqual(elapsedBeforeSec + 30);
});

test('the duration wheel snaps to the nearest minute after a drag', async ({ launchApp }) => {
  const page = await launchApp();
  await openDurationSheet(page);
  await dragElement(page.getByRole('slider', { name: 'Minutes' }), { x: 0, y: -130 });
  await pressButton(page, 'Set 23 min');
  await expect(page.getByRole('timer')).toHaveText('23:00');
});

test('a swipe deletes a session after a confirmation', async ({ launchApp }) => {
  const page = await launchApp();
  await page.evaluate(() => window.pegbox.addSampleSessions(2));
  await openTool(page, 'Session History');
  const rows = page.getByRole('button', { name: /Countdown|Stopwatch/ });
  await expect(rows).toHaveText([/^Scales/, /^Etude/]);

  await dragElement(rows.first(), { x: -130, y: 0 });
  await pressButton(page, 'Delete session');
  await expect(rows).toHaveText([/^Etude/]);
});
