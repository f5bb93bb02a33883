import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expectNoAxeViolations, openApp, simulateWalk, test } from '../helpers/preview';

const OPTIONS = [
  { name: 'Picture', buttonName: 'Share picture', extension: 'png', signature: '\x89PNG' },
  { name: 'PDF summary', buttonName: 'Share PDF', extension: 'pdf', signature: '%PDF' },
  { name: 'GPX file', buttonName: 'Share GPX', extension: 'gpx', signature: '<?xm' },
  { name: 'Route package', buttonName: 'Share package', extension: 'zip', signature: 'PK\x03\x04' },
];

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openPreview(page: Page, optionName: string) {
  await clickButton(page, 'Share');
  await clickButton(page, new RegExp(`^${optionName}`));
  await page.getByText(/^Contains the title/).waitFor();
}

async function clickAndDownload(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return download;
}

for (const { name, buttonName, extension, signature } of OPTIONS) {
  test(`previews and downloads the ${name}`, async ({ page }) => {
    await openApp(page, { hasDemoJournal: true, path: '/route/demo-1' });
    await openPreview(page, name);
    await expectNoAxeViolations(page);

    const download = await clickAndDownload(page, buttonName);

    expect(download.suggestedFilename()).toBe(`Ambleline-Up-to-Buena-Vista.${extension}`);
    expect((await readFile(await download.path(), 'latin1')).slice(0, 4)).toBe(signature);
  });
}

test('the Share sheet is accessible', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/route/demo-1' });

  await clickButton(page, 'Share');

  await expectNoAxeViolations(page);
});

test("no request leaves the preview's origin while recording, sharing and backing up", async ({
  page,
  context,
  baseURL,
}) => {
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await openApp(page);

  await clickButton(page, 'Start');
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
  await simulateWalk(page, 60);
  await clickButton(page, 'Stop');
  await clickButton(page, 'Stop walk');
  await clickButton(page, 'Save');
  for (const { name, buttonName } of OPTIONS) {
    await openPreview(page, name);
    await clickAndDownload(page, buttonName);
    await page.getByRole('tab', { name: 'Timeline' }).waitFor();
  }
  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Backup/);
  await clickButton(page, 'Make a backup');
  await clickAndDownload(page, 'Save to a folder');
  await page.getByRole('heading', { name: 'Backup saved' }).waitFor();

  const origins = requestedUrls
    .filter((url) => !url.startsWith('data:'))
    .map((url) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([baseURL]);
});
