import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';

test('leads from Routes through the mood map to a walk', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true });
  await page.getByRole('button', { name: 'Insights' }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('heading', { name: /^You ended \d+ of \d+ walks/ })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Open the mood map' }).click();
  await expectNoAxeViolations(page);
  await page
    .getByRole('button', { name: /moods, mostly/ })
    .last()
    .click();
  await expectNoAxeViolations(page);
  await page.getByRole('dialog').getByRole('button', { name: / km/ }).first().click();

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test('previews a report and shares it as CSV', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/insights/report' });
  await page.getByRole('radio', { name: /30 days/ }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: /^From/ }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('radio', { name: /^CSV/ }).click();
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expectNoAxeViolations(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(',Mood,Calm,');
});
