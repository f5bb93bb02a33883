/** A copy in the temporary directory. The caller deletes it when done. */
export interface PickedFile {
  uri: string;
  /** The name that the user knows the file by. */
  name: string;
  sizeBytes: number;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface PickOptions {
  /** A larger file is refused before it is copied. */
  maxSizeBytes: number;
  /** Called between the user's choice and the copy, which takes a while for a large file. */
  onCopyStart?(): void;
}

/** The system's file and directory pickers. */
export interface DocumentPicker {
  pickFile(options: PickOptions): Promise<PickResult>;
  /**
   * Copies a file, under its own name, to a directory that the user chooses, and overwrites
   * nothing there. Resolves to `saved` only when the whole copy exists.
   */
  saveCopy(sourceUri: string): Promise<'saved' | 'cancelled'>;
}
