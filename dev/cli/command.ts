/** Runs with the arguments after the command name, and yields one JSON line per input file. */
export type CliCommand = (commandArguments: string[]) => AsyncIterable<object>;

/** Wrong arguments or an unreadable input. Its message is printed as it is. */
export class UsageError extends Error {}
