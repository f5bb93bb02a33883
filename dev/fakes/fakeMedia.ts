import type { MediaAttachment } from '@/lib/attachments/attachment';
import { joinUri, type FileStorage } from '@/lib/device/fileStorage';

type MediaKind = MediaAttachment['kind'];

export interface FakeMedia {
  bytes: Uint8Array;
  extension: string;
  durationS: number | null;
}

/** Supplies the content of what a fake device captures. */
export type FakeMediaSource = (kind: MediaKind) => Promise<FakeMedia>;

const EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4', audio: 'm4a' };

/** A few bytes that name their kind, for tests that decode nothing. */
export const createTextMedia: FakeMediaSource = async (kind) => ({
  bytes: new TextEncoder().encode(`${kind} content`),
  extension: EXTENSIONS[kind],
  durationS: kind === 'photo' ? null : 12,
});

let fileCount = 0;

/** Returns the URI of a new file in the temporary directory. */
export async function writeTemporaryMedia(
  fileStorage: FileStorage,
  { bytes, extension }: FakeMedia,
): Promise<string> {
  const uri = joinUri(fileStorage.temporaryDirectoryUri, `capture-${++fileCount}.${extension}`);
  await fileStorage.writeFile(uri, bytes);
  return uri;
}
