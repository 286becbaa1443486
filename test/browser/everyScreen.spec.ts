import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { test } from './support/fixtures';
import { visitEveryScreen } from './support/screenTour';

test.slow();

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page: Page): Promise<(string | null)[]> {
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('switch'))
    .or(page.getByRole('slider'))
    .or(page.getByRole('combobox'));
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel }) => ariaLabel),
    MIN_TOUCH_SIZE,
  );
}

for (const colorScheme of ['dark', 'light'] as const) {
  test(`has no serious accessibility violation in the ${colorScheme} theme`, async ({
    launchApp,
  }) => {
    const page = await launchApp({ colorScheme });
    await visitEveryScreen(page, async (screenName) => {
      expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
    });
  });
}

test('keeps 44-point touch targets on a small screen with 200% text', async ({ launchApp }) => {
  const page = await launchApp({ viewport: { width: 320, height: 568 }, textScale: 2 });
  await visitEveryScreen(page, async (screenName) => {
    expect.soft(await listSmallControls(page), screenName).toEqual([]);
  });
});

test('sends no request to another origin', async ({ launchApp, baseURL }) => {
  const origins = new Set<string>();
  const page = await launchApp({
    preparePage: async (newPage) =>
      newPage.context().on('request', (request) => origins.add(new URL(request.url()).origin)),
  });
  await visitEveryScreen(page, async () => {});
  expect([...origins]).toEqual([baseURL]);
});
