import { expect, type Page } from '@playwright/test';

import { expectNoAxeViolations, openApp, test } from '@/test/helpers/preview';
import { clickButton, downloadBackup, pickBackup } from '@/test/helpers/previewBackup';

/** Returns the SHA-256 of every attachment's file, by attachment id. */
function hashMedia(page: Page) {
  return page.evaluate(async () => {
    const { database, fileStorage } = ambleline.services.journal;
    const rows = await database.selectAll<{ id: string; path: string }>(
      'SELECT id, file_uri AS path FROM attachments WHERE file_uri IS NOT NULL',
    );
    const hashes: Record<string, string> = {};
    for (const { id, path } of rows) {
      const uri = `${fileStorage.dataDirectoryUri}/${path}`;
      hashes[id] = (await fileStorage.computeChecksums(uri)).sha256;
    }
    return hashes;
  });
}

test('a downloaded backup brings back deleted routes with their media', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/settings' });
  const expectedHashes = await hashMedia(page);
  await clickButton(page, /^Backup/);
  await expectNoAxeViolations(page);
  await clickButton(page, 'Make a backup');
  const archiveBytes = await downloadBackup(page);
  await expectNoAxeViolations(page);
  await clickButton(page, 'Done');
  await clickButton(page, 'Delete all routes');
  await clickButton(page, /^Delete \d+ routes/);

  await pickBackup(page, archiveBytes);
  await clickButton(page, 'Restore');
  await expect(page.getByRole('heading', { name: 'Restore complete' })).toBeVisible();
  await expectNoAxeViolations(page);

  expect(Object.keys(expectedHashes).length).toBeGreaterThan(0);
  expect(await hashMedia(page)).toEqual(expectedHashes);
});

test('a merge skips the routes that the phone has', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(() => ambleline.insertSyntheticRoutes([{ id: 'a' }, { id: 'b' }]));
  await clickButton(page, /^Backup/);
  await clickButton(page, 'Make a backup');
  const archiveBytes = await downloadBackup(page);
  await clickButton(page, 'Done');

  await pickBackup(page, archiveBytes);
  await page.getByRole('heading', { name: 'Restore this backup' }).waitFor();
  await expectNoAxeViolations(page);
  await clickButton(page, /^Merge/);

  await expect(page.getByText('2 skipped: already on this phone')).toBeVisible();
});

test('a file that is not a backup is refused', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await pickBackup(page, Buffer.from('not a zip'));
  await expect(page.getByText('Backup file is damaged or unsupported')).toBeVisible();
  await expectNoAxeViolations(page);
});
