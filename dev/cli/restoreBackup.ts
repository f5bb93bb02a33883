import { runWithNodeJournal } from '@/dev/node/nodeJournal';
import { inspectBackup } from '@/lib/backup/inspectBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';

import { getInputUri, UsageError, type CliCommand } from './command';

/** Restores each file into its own empty journal. */
export const runRestoreBackup: CliCommand = async function* (filePaths) {
  if (filePaths.length === 0) throw new UsageError('Usage: restore-backup BACKUP.zip...');
  for (const filePath of filePaths) {
    const uri = getInputUri(filePath);
    const result = await runWithNodeJournal(async (services) => {
      const backup = await inspectBackup(services.journal, uri);
      return restoreBackup(services, backup, 'replace');
    });
    yield {
      filePath,
      routeCount: result.addedRouteCount,
      attachmentCount: result.addedAttachmentCount,
    };
  }
};
