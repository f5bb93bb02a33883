import type { Page } from '@playwright/test';

/** Presses Import GPX in Settings, and picks a file with this content. */
export async function pickGpxFile(
  page: Page,
  content: string | Buffer,
  fileName = 'Canal path.gpx',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import GPX/ }).click();
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await (await fileChooser).setFiles({ name: fileName, mimeType: 'application/gpx+xml', buffer });
}
