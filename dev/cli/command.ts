import { accessSync, constants, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

/** Runs with the arguments after the command name, and yields one JSON line per input file. */
export type CliCommand = (commandArguments: string[]) => AsyncIterable<object>;

/** Wrong arguments or an unreadable input. Its message is printed as it is. */
export class UsageError extends Error {}

/** Returns the URI of `filePath`. Throws a `UsageError` unless that is a readable file. */
export function getInputUri(filePath: string): string {
  try {
    accessSync(filePath, constants.R_OK);
  } catch (error) {
    throw new UsageError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
  if (!statSync(filePath).isFile()) throw new UsageError(`Cannot read ${filePath}: not a file`);
  return pathToFileURL(filePath).href;
}
