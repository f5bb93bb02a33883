import { AppError, getUserMessage } from '@/lib/errors/appError';

import { UsageError, type CliCommand } from './command';
import { runExportRoute } from './exportRoute';
import { runImportGpx } from './importGpx';
import { runReplayTrace } from './replayTrace';
import { runRestoreBackup } from './restoreBackup';

const COMMANDS = new Map<string, CliCommand>([
  ['replay-trace', runReplayTrace],
  ['export-route', runExportRoute],
  ['restore-backup', runRestoreBackup],
  ['import-gpx', runImportGpx],
]);

async function runCommand([commandName = '', ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(commandName);
  if (!command) throw new UsageError(`Usage: cli <${[...COMMANDS.keys()].join(' | ')}> ...`);
  for await (const result of command(commandArguments)) console.log(JSON.stringify(result));
}

/** Wrong arguments, or a path that the system refuses. Any other error is a bug, so has its stack. */
function isUsageError(error: unknown): error is Error {
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return error instanceof UsageError || syscall !== undefined || code.startsWith('ERR_PARSE_ARGS');
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  if (error instanceof AppError) console.error(getUserMessage(error));
  else console.error(isUsageError(error) ? error.message : error);
  process.exitCode = 1;
});
