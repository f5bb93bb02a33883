import type { Page } from '@playwright/test';

import { openApp, test } from '@/test/helpers/preview';
import { clickButton, downloadBackup, pickBackup } from '@/test/helpers/previewBackup';

import { takeScreenshot } from './takeScreenshot';

/** Holds the next operation at its 20th file, for a picture of its progress. */
async function suspendAtTwentiethFile(page: Page) {
  const suspension = await page.evaluateHandle(() => {
    const { fileStorage } = ambleline.services;
    const { computeChecksums } = fileStorage;
    const [suspended, resumed] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
    let callCount = 0;
    fileStorage.computeChecksums = async (uri) => {
      if (++callCount === 20) {
        suspended.resolve();
        await resumed.promise;
      }
      return computeChecksums(uri);
    };
    return { suspended, resumed };
  });
  return async function captureProgress(name: string) {
    await suspension.evaluate(({ suspended }) => suspended.promise);
    await takeScreenshot(page, name);
    await suspension.evaluate(({ resumed }) => resumed.resolve());
  };
}

async function captureSheet(page: Page, title: string, name: string) {
  await page.getByRole('heading', { name: title }).waitFor();
  await takeScreenshot(page, name);
}

test('Backup and restore', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/settings' });
  await page.evaluate(async () => {
    const { settings, journal, fileStorage } = ambleline.services;
    await settings.updateSettings({
      lastBackupAt: ambleline.device.clock.getTimeMs() - 5 * 86_400_000,
    });
    const [photo] = await journal.database.selectAll<{ path: string }>(
      `SELECT file_uri AS path FROM attachments WHERE kind = 'photo'`,
    );
    await fileStorage.deletePath(`${fileStorage.dataDirectoryUri}/${photo!.path}`);
  });

  await clickButton(page, /^Backup/);
  await takeScreenshot(page, 'backup-introduction');
  const captureBackupProgress = await suspendAtTwentiethFile(page);
  await clickButton(page, 'Make a backup');
  await captureBackupProgress('backup-progress');
  await captureSheet(page, 'Save your backup', 'backup-ready');
  await clickButton(page, 'Share the file');
  await captureSheet(page, 'Did you save the file?', 'backup-confirm-saved');
  await clickButton(page, 'Not yet');
  const archiveBytes = await downloadBackup(page);
  await captureSheet(page, 'Backup saved', 'backup-done');
  await clickButton(page, 'Done');

  await page.evaluate(async () => {
    await ambleline.services.journal.database.runTransaction((transaction) =>
      transaction.run(`DELETE FROM routes WHERE id IN ('demo-1', 'demo-2')`),
    );
    await ambleline.insertSyntheticRoutes([{ id: 'newer-than-backup' }]);
  });
  await pickBackup(page, archiveBytes);
  await captureSheet(page, 'Restore this backup', 'restore-preview');
  await clickButton(page, /^Replace,/);
  await takeScreenshot(page, 'restore-confirm-replace');
  await clickButton(page, 'Go back');
  const captureRestoreProgress = await suspendAtTwentiethFile(page);
  await clickButton(page, /^Merge/);
  await captureRestoreProgress('restore-progress');
  await captureSheet(page, 'Restore complete', 'restore-done');
  await clickButton(page, 'Done');

  await pickBackup(page, archiveBytes.subarray(0, 1000));
  await captureSheet(page, 'Could not restore', 'restore-damaged');
  await clickButton(page, 'Close');

  await clickButton(page, 'Delete all routes');
  await clickButton(page, /^Delete \d+ routes/);
  await pickBackup(page, archiveBytes);
  await captureSheet(page, 'Restore this backup', 'restore-preview-empty-phone');
  await clickButton(page, 'Close');
  await clickButton(page, /^Backup/);
  await takeScreenshot(page, 'backup-empty');
});
