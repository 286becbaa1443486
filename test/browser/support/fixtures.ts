import { writeFileSync } from 'node:fs';
import {
  type Browser,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { WaveFile } from 'wavefile';
import { TUNER_SAMPLE_RATE_HZ } from '@/constants/audio';
import { launchChromium } from './chromium';

export interface LaunchOptions extends Pick<
  BrowserContextOptions,
  'viewport' | 'colorScheme' | 'deviceScaleFactor' | 'timezoneId'
> {
  /** Mono samples at 44.1 kHz, looped from the moment the microphone opens. Default: silence. */
  microphoneSamples?: Float32Array;
  isMicrophoneAllowed?: boolean;
  textScale?: number;
  /** Runs before the app loads, to add init scripts or listeners. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export type LaunchApp = (options?: LaunchOptions) => Promise<Page>;

function writeWavFile(filePath: string, samples: Float32Array): void {
  const wavFile = new WaveFile();
  wavFile.fromScratch(
    1,
    TUNER_SAMPLE_RATE_HZ,
    '16',
    Int16Array.from(samples, (sample) => sample * 32767),
  );
  writeFileSync(filePath, wavFile.toBuffer());
}

/** Each launch has its own browser, because the microphone's file is a command-line argument. */
export const test = base.extend<{ launchApp: LaunchApp }>({
  async launchApp({ baseURL }, provideFixture, testInfo) {
    const browsers: Browser[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (options = {}) => {
      const {
        microphoneSamples,
        isMicrophoneAllowed = true,
        textScale = 1,
        preparePage,
        ...contextOptions
      } = options;
      const microphonePath = testInfo.outputPath(`microphone-${browsers.length}.wav`);
      writeWavFile(microphonePath, microphoneSamples ?? new Float32Array(TUNER_SAMPLE_RATE_HZ));
      const browser = await launchChromium(microphonePath);
      browsers.push(browser);

      const context = await browser.newContext({
        baseURL,
        viewport: { width: 390, height: 844 },
        colorScheme: 'dark',
        permissions: isMicrophoneAllowed ? ['microphone'] : [],
        ...contextOptions,
      });
      context.setDefaultTimeout(30_000);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await preparePage?.(page);
      await page.goto(`/?textScale=${textScale}`);
      await page.getByRole('tablist').waitFor();
      return page;
    });

    await Promise.all(browsers.map((browser) => browser.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
