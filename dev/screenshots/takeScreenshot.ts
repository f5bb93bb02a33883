import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/test/helpers/playwrightConfig';
import { waitUntilSettled } from '@/test/helpers/preview';

/** Writes `output/screenshots/<scheme>-<width>/<name>.png`. */
export async function takeScreenshot(page: Page, name: string) {
  await waitUntilSettled(page);
  const projectName = test.info().project.name;
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, 'output/screenshots', projectName, `${name}.png`),
  });
}
