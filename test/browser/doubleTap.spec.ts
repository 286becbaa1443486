import { expect, type Locator } from '@playwright/test';
import { openTab, pressButton, test as baseTest } from './support/fixtures';

/** The page's clock is paused, so that the taps are a double tap on a machine of any speed. */
async function tapTwice(firstControl: Locator, secondControl?: Locator): Promise<void> {
  const page = firstControl.page();
  await firstControl.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(100);

  const box = await secondControl?.boundingBox();
  if (box) await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  // The unintended action would be asynchronous, so it gets time to take effect.
  await page.waitForTimeout(1000);
}

const test = baseTest.extend({
  page: async ({ launchApp }, providePage) =>
    providePage(await launchApp({ preparePage: (page) => page.clock.install() })),
});

test('does not confirm a deletion with a second tap', async ({ page }) => {
  await page.evaluate(() => window.pegbox.addSampleSessions(3));
  await openTab(page, 'Settings');
  await tapTwice(
    page.getByRole('button', { name: 'Delete all sessions' }),
    page.getByRole('button', { name: 'Delete all', exact: true }),
  );
  await expect(page.getByText('Delete 3 sessions?')).toBeVisible();
});

test('does not close a sheet with a second tap', async ({ page }) => {
  await openTab(page, 'Metronome');
  await tapTwice(page.getByRole('button', { name: 'type a tempo' }));
  await expect(page.getByRole('dialog', { name: 'Tempo' })).toBeInViewport();
});

test('does not discard a new timer with a second tap', async ({ page }) => {
  await openTab(page, 'Tools');
  await pressButton(page, 'Practice Timer');
  await tapTwice(
    page.getByRole('button', { name: 'Start' }),
    page.getByRole('button', { name: 'Discard' }),
  );
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('does not stop a new take with a second tap', async ({ page }) => {
  await page.evaluate(() => window.pegbox.simulate({ input: 'string' }));
  await openTab(page, 'Recorder');
  const stopButton = page.getByRole('button', { name: 'Stop recording' });
  await tapTwice(page.getByRole('button', { name: 'Record', exact: true }), stopButton);
  await expect(stopButton).toBeVisible();
});
