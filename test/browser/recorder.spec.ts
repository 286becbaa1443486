import { expect, type Locator, type Page } from '@playwright/test';
import { RECORDING_FORMATS, TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import { getPeak, measureFrequencyHz } from '@test/support/soundAnalysis';
import { openTab, pressButton, test } from './support/fixtures';

const TONE_HZ = 440;
const TONE_AMPLITUDE = 0.5;
const TONE_SAMPLES = Float32Array.from(
  { length: TUNER_SAMPLE_RATE_HZ },
  (_, index) => TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_HZ * index) / TUNER_SAMPLE_RATE_HZ),
);
const DEFAULT_NAME_PATTERN = /^Clip \d{4}-\d\d-\d\d \d\d:\d\d/;

const getScrubBar = (page: Page) => page.getByRole('slider', { name: 'Position' });

async function readPositionMs(page: Page): Promise<number> {
  return Number(await getScrubBar(page).getAttribute('aria-valuenow'));
}

function pollPositionMs(page: Page) {
  return expect.poll(() => readPositionMs(page), { intervals: [100] });
}

async function runTake(page: Page, minDurationSec: number): Promise<void> {
  const readElapsedSec = async () => Number((await page.getByRole('timer').innerText()).slice(2));
  await pressButton(page, 'Record');
  await expect.poll(readElapsedSec, { intervals: [100] }).toBeGreaterThanOrEqual(minDurationSec);
}

async function reloadRecorder(page: Page): Promise<void> {
  await page.reload();
  await openTab(page, 'Recorder');
}

/** Opens a clip of 24 seconds. */
async function openSampleClip(page: Page): Promise<void> {
  await page.evaluate(() => window.pegbox.addSampleClips(1));
  await reloadRecorder(page);
  await pressButton(page, /^Etude/);
}

function listClipFileNames(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('clips')).keys());
  });
}

/** Decodes the only stored clip, and splits it into windows of 100 ms. */
async function decodeClipWindows(page: Page, sampleRateHz: number): Promise<Float32Array[]> {
  const [fileName] = await listClipFileNames(page);
  const samples = await page.evaluate(
    async (options) => {
      const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('clips');
      const file = await (await directory.getFileHandle(options.fileName)).getFile();
      const context = new OfflineAudioContext(1, 1, options.sampleRateHz);
      return (await context.decodeAudioData(await file.arrayBuffer())).getChannelData(0);
    },
    { fileName, sampleRateHz },
  );
  const windowLength = sampleRateHz / 10;
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) =>
    samples.subarray(index * windowLength, (index + 1) * windowLength),
  );
}

async function dragFromCenter(locator: Locator, offsetX: number, offsetY: number): Promise<void> {
  const { mouse } = locator.page();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  await mouse.move(centerX, centerY);
  await mouse.down();
  await mouse.move(centerX + offsetX, centerY + offsetY, { steps: 10 });
  await mouse.up();
}

test('has no clips after a fresh install', async ({ launchApp }) => {
  const page = await launchApp();
  await openTab(page, 'Recorder');
  await expect(page.getByRole('heading', { name: 'No clips yet' })).toBeVisible();
  expect(await listClipFileNames(page)).toEqual([]);
});

test('lists and plays a take of about five seconds at High quality', async ({ launchApp }) => {
  const page = await launchApp({ microphoneSamples: TONE_SAMPLES });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'High' }).click();
  await openTab(page, 'Recorder');
  await runTake(page, 5);
  await pressButton(page, 'Stop recording');

  const clipRow = page.getByRole('button', { name: DEFAULT_NAME_PATTERN });
  await expect(clipRow).toHaveAccessibleName(/, 0:0[5-7], Today .* · High · \d+\sKB$/);
  await clipRow.click();
  await pressButton(page, 'Play');
  await pollPositionMs(page).toBeGreaterThanOrEqual(2000);
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('saves the pitch and the level that were played', async ({ launchApp }) => {
  const page = await launchApp({ microphoneSamples: TONE_SAMPLES });
  await openTab(page, 'Recorder');
  await runTake(page, 3);
  await pressButton(page, 'Stop recording');
  await page.getByRole('button', { name: DEFAULT_NAME_PATTERN }).waitFor();

  const { sampleRateHz } = RECORDING_FORMATS.standard;
  const windows = await decodeClipWindows(page, sampleRateHz);
  const matchingWindows = windows.filter(
    (samples) =>
      Math.abs(measureFrequencyHz({ samples, sampleRateHz }) - TONE_HZ) < 0.5 &&
      Math.abs(getPeak(samples) - TONE_AMPLITUDE) < 0.05,
  );
  // A busy machine drops audio blocks, which distorts the windows that contain the gaps.
  expect(matchingWindows.length).toBeGreaterThan(windows.length / 2);
});

test('keeps a new name and the loop setting after a relaunch', async ({ launchApp }) => {
  const page = await launchApp({ microphoneSamples: TONE_SAMPLES });
  const loopSwitch = page.getByRole('switch', { name: 'Loop' });
  await openTab(page, 'Recorder');
  await runTake(page, 2);
  await pressButton(page, 'Stop recording');
  await pressButton(page, DEFAULT_NAME_PATTERN);
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Etude take 2');
  await pressButton(page, 'Save');
  await loopSwitch.click();
  await expect(loopSwitch).toBeChecked();

  await reloadRecorder(page);
  await pressButton(page, /^Etude take 2/);
  await pressButton(page, 'Play');
  await pollPositionMs(page).toBeGreaterThan(0);
  await pollPositionMs(page).toBe(0);
  await pollPositionMs(page).toBeGreaterThan(0);
});

test('removes a deleted clip from the list and from storage', async ({ launchApp }) => {
  const page = await launchApp();
  await openSampleClip(page);
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No clips yet' })).toBeVisible();
  expect(await listClipFileNames(page)).toEqual([]);
});

test('seeks when the scrub bar is dragged', async ({ launchApp }) => {
  const page = await launchApp();
  await openSampleClip(page);
  await dragFromCenter(getScrubBar(page), 85, 0);
  await expect(getScrubBar(page)).toHaveAttribute('aria-valuetext', /^0:1[7-9] of 0:24$/);
});

test('closes the player when it is dragged down', async ({ launchApp }) => {
  const page = await launchApp();
  await openSampleClip(page);
  await dragFromCenter(page.getByRole('heading', { name: 'Etude' }), 0, 250);
  await expect(page.getByRole('heading', { name: 'Recorder' })).toBeVisible();
});
