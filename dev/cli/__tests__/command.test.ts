import path from 'node:path';

import { UsageError } from '../command';
import { runImportGpx } from '../importGpx';
import { runRestoreBackup } from '../restoreBackup';

describe.each([
  ['import-gpx', runImportGpx],
  ['restore-backup', runRestoreBackup],
])('%s', (_, runCommand) => {
  it.each([
    ['no argument', []],
    ['a missing file', [path.join(__dirname, 'missing')]],
    ['a directory', [__dirname]],
    ['a path that continues below a file', [path.join(__filename, 'child')]],
  ])('rejects %s with a UsageError', async (_, filePaths) => {
    await expect(runCommand(filePaths)[Symbol.asyncIterator]().next()).rejects.toThrow(UsageError);
  });
});
