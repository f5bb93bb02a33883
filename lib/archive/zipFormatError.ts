/** The bytes are not a zip that the reader supports, as opposed to a failure to read them. */
export class ZipFormatError extends Error {
  override readonly name = 'ZipFormatError';
}
