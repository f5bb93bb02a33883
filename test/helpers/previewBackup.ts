import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Saves the backup that the open sheet offers, and returns the downloaded file. */
export async function downloadBackup(page: Page) {
  await page.getByRole('heading', { name: 'Save your backup' }).waitFor();
  const download = page.waitForEvent('download');
  await clickButton(page, 'Save to a folder');
  return readFile(await (await download).path());
}

export async function pickBackup(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Restore, From a backup file');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
