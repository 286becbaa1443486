import { expect, type Page } from '@playwright/test';
import { concatenateSignals, generateSilence } from '@test/support/signals/signal';
import {
  generatePluck,
  generateTone,
  TIMBRES,
  transposeByCents,
} from '@test/support/signals/tones';
import { openTab, pressButton, test } from './support/fixtures';

const GUITAR_STRINGS_HZ = {
  E2: 82.407,
  A2: 110,
  D3: 146.832,
  G3: 195.998,
  B3: 246.942,
  E4: 329.628,
};

const generateSine = (hz: number) =>
  generateTone({ hz, durationSec: 10, partialLevelsDb: TIMBRES.sine });

function readNeedleDegrees(page: Page): Promise<number> {
  return page.getByTestId('needle').evaluate((needle) => {
    const matrix = new DOMMatrix(getComputedStyle(needle).transform);
    return (Math.atan2(matrix.b, matrix.a) * 180) / Math.PI;
  });
}

test('shows 440 Hz as A4 and in tune', async ({ launchApp }) => {
  const page = await launchApp({ microphoneSamples: generateSine(440) });
  await expect(page.getByRole('img', { name: 'A4' })).toBeVisible();
  await expect(page.getByText('In tune', { exact: true })).toBeVisible();
});

test('shows 446 Hz as sharp, with the needle at +23 cents', async ({ launchApp }) => {
  const page = await launchApp({ microphoneSamples: generateSine(446) });
  await expect(page.getByText('Sharp', { exact: true })).toBeVisible();
  await expect(page.getByText('+23', { exact: true })).toBeVisible();
  await expect.poll(() => readNeedleDegrees(page)).toBeCloseTo(24.9, 0);
});

test('applies a change in the tuner’s settings sheet to the current note', async ({
  launchApp,
}) => {
  const page = await launchApp({ microphoneSamples: generateSine(442) });
  await expect(page.getByText('Sharp', { exact: true })).toBeVisible();
  await pressButton(page, /^Tuner settings/);
  await pressButton(page, 'Raise A4');
  await expect(page.getByText('In tune', { exact: true })).toBeVisible();
});

test('starts listening when a denied microphone is allowed', async ({ launchApp }) => {
  const page = await launchApp({
    microphoneSamples: generateSine(440),
    isMicrophoneAllowed: false,
  });
  await expect(page.getByText('Pegbox needs the microphone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Grant' })).toBeVisible();
  await page.context().grantPermissions(['microphone']);
  await expect(page.getByRole('img', { name: 'A4' })).toBeVisible();
});

test('keeps a new preset and a setting across a reload', async ({ launchApp }) => {
  const page = await launchApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Lower A4');
  await openTab(page, 'Tuner');
  await pressButton(page, 'Preset, Chromatic');
  await pressButton(page, 'More tunings');
  await pressButton(page, 'Cello');
  await pressButton(page, 'Save');
  await page.getByRole('radio', { name: 'Cello' }).waitFor();

  await page.reload();
  await expect(page.getByRole('button', { name: 'C2 string, 1 of 4' })).toBeVisible();
  await expect(page.getByText('A4 439 Hz')).toBeVisible();
});

test('tunes six guitar strings from flat to ticked', async ({ launchApp }) => {
  // Each string starts 30 cents flat and reaches its pitch between 1.5 and 2 seconds.
  const getOffsetCents = (timeSec: number) => Math.min(0, Math.max(-30, 60 * (timeSec - 2)));
  const plucks = Object.values(GUITAR_STRINGS_HZ).flatMap((hz) => [
    generateSilence({ durationSec: 0.4 }),
    generatePluck({
      hz: (timeSec) => transposeByCents(hz, getOffsetCents(timeSec)),
      durationSec: 3.2,
      levelDbfs: -20,
    }),
  ]);
  const page = await launchApp({ microphoneSamples: concatenateSignals(...plucks) });
  await pressButton(page, 'Preset, Chromatic');
  await page.getByRole('radio', { name: 'Guitar' }).click();

  for (const noteName of Object.keys(GUITAR_STRINGS_HZ)) {
    await page
      .getByRole('main')
      .filter({ has: page.getByRole('img', { name: noteName }), hasText: 'Flat' })
      .waitFor();
    await expect(page.getByRole('button', { name: `${noteName} string` })).toHaveAccessibleName(
      /tuned$/,
    );
  }
  await expect(page.getByText('All strings in tune')).toBeVisible();
});
