import { AppError, getUserMessage } from '@/lib/errors/appError';

import { UsageError, type CliCommand } from './command';
import { exportRouteCommand } from './exportRoute';
import { runImportGpx } from './importGpx';
import { replayTraceCommand } from './replayTrace';
import { runRestoreBackup } from './restoreBackup';

const COMMANDS = new Map<string, CliCommand>([
  ['replay-trace', replayTraceCommand],
  ['export-route', exportRouteCommand],
  ['restore-backup', runRestoreBackup],
  ['import-gpx', runImportGpx],
]);

async function runCommand([commandName = '', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new UsageError(`Usage: cli <${[...COMMANDS.keys()].join(' | ')}> ...`);
  for await (const result of command(commandArguments)) console.log(JSON.stringify(result));
}

function isUsageError(error: unknown): error is Error {
  const { code } = error as NodeJS.ErrnoException;
  return error instanceof UsageError || (code?.startsWith('ERR_PARSE_ARGS') ?? false);
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  if (error instanceof AppError) console.error(getUserMessage(error));
  else console.error(isUsageError(error) ? error.message : error);
  process.exitCode = 1;
});
