import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/test/helpers/playwrightConfig';
import { waitUntilSettled } from '@/test/helpers/preview';

import { applyFontScale } from './largeText';

/** Writes `output/screenshots/<project>/<name>.png`. */
export async function takeScreenshot(page: Page, name: string) {
  const { name: projectName, metadata } = test.info().project;
  await waitUntilSettled(page);
  if (metadata.fontScale) {
    await applyFontScale(page, metadata.fontScale);
    await waitUntilSettled(page);
  }
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'output/screenshots', projectName, `${name}.png`),
  });
}
