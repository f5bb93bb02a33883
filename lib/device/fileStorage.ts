export interface FileChecksums {
  /** Lower-case hexadecimal. */
  sha256: string;
  /** Unsigned. */
  crc32: number;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `lengthBytes` only at the end of the file. */
  readBytes(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Files by URI. Every write creates missing parent directories and replaces an existing file. */
export interface FileStorage {
  /** Holds the database and media. Has no trailing slash, and may differ between launches. */
  readonly dataDirectoryUri: string;
  /** Holds exports and other temporary files. Has no trailing slash. Each launch empties it. */
  readonly temporaryDirectoryUri: string;
  /** Returns null when no file exists at `uri`. */
  getFileSizeBytes(uri: string): Promise<number | null>;
  getFreeSpaceBytes(): Promise<number>;
  readFile(uri: string): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  /** Runs off the JS thread. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(uri: string): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  /** Runs off the JS thread. */
  computeChecksums(uri: string): Promise<FileChecksums>;
}

/** Appends a slash-separated `path` to `directoryUri`, percent-encoding each segment. */
export function joinUri(directoryUri: string, path: string): string {
  return [directoryUri, ...path.split('/').map(encodeURIComponent)].join('/');
}
