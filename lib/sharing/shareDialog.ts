export interface SharedFile {
  /** A local file. Receivers see its name, and iOS takes the type from its extension. */
  uri: string;
  mimeType: string;
}

export interface ShareDialog {
  /** Resolves when the dialog closes. Neither platform reports whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}
