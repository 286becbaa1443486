import type { Page } from '@playwright/test';
import { openTab, pressButton } from './fixtures';

export async function configureMetronome(page: Page, bpm: number, subdivisionName: string) {
  await openTab(page, 'Metronome');
  await pressButton(page, /type a tempo/);
  await page.getByRole('textbox', { name: 'Beats per minute' }).fill(String(bpm));
  await pressButton(page, 'Set');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page
    .getByRole('combobox', { name: 'Subdivision' })
    .selectOption({ label: subdivisionName });
}
