export interface CryptoService {
  createUuid(): string;
  /** Returns lower-case hexadecimal. For a file, use `FileStorage.computeChecksums`. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
