import { resolveMediaUri, type Journal } from '@/lib/journal/journal';
import { commitWithNewFiles } from '@/lib/journal/mediaFiles';

import { DEFAULT_ATTACHMENT_FIELDS, type MediaAttachment } from './attachment';
import { insertAttachment, runAttachmentWrite, type AttachmentTarget } from './attachmentWrites';
import type { CapturedFile } from './camera';
import type { ImageProcessor, JpegOptions } from './imageProcessor';

export type MediaKind = MediaAttachment['kind'];

export interface MediaServices {
  journal: Journal;
  imageProcessor: ImageProcessor;
}

/** A portrait 3:4 picture is then 1,200 px wide, which fills a 400-point card at 3× density. */
const THUMBNAIL_OPTIONS: JpegOptions = { maxSizePx: 1600, quality: 0.7 };
/** Keeps a 12-megapixel photo at its full size. */
const LIBRARY_PHOTO_OPTIONS: JpegOptions = { maxSizePx: 4096, quality: 0.9 };

const DEFAULT_EXTENSIONS: Record<MediaKind, string> = { photo: 'jpg', video: 'mp4', audio: 'm4a' };

/** Players select a decoder by extension, so a copy keeps that of its source. */
function getExtension(uri: string, kind: MediaKind): string {
  return /\.([a-z0-9]{1,5})$/i.exec(uri)?.[1]?.toLowerCase() ?? DEFAULT_EXTENSIONS[kind];
}

/** Returns false on failure: a picture that cannot be decoded may still be the only copy. */
async function writeThumbnail(
  { journal, imageProcessor }: MediaServices,
  { kind, fileUri }: MediaAttachment,
  thumbnailPath: string,
): Promise<boolean> {
  const sourceUri = resolveMediaUri(journal, fileUri);
  const thumbnailUri = resolveMediaUri(journal, thumbnailPath);
  try {
    await (kind === 'video'
      ? imageProcessor.writeVideoFrame(sourceUri, thumbnailUri, THUMBNAIL_OPTIONS)
      : imageProcessor.writeJpeg(sourceUri, thumbnailUri, THUMBNAIL_OPTIONS));
    return true;
  } catch (error) {
    journal.logError(`Failed to write the thumbnail of ${fileUri}`, error);
    await journal.fileStorage.deletePath(thumbnailUri);
    return false;
  }
}

function commitMediaAttachment(
  services: MediaServices,
  attachment: MediaAttachment,
  writeFile: (destinationUri: string) => Promise<unknown>,
): Promise<void> {
  const { journal } = services;
  const thumbnailPath = attachment.kind === 'audio' ? null : `media/${attachment.id}-thumbnail.jpg`;
  let hasThumbnail = false;
  return runAttachmentWrite(attachment.routeId, () =>
    commitWithNewFiles(
      journal,
      [attachment.fileUri, thumbnailPath].filter((path) => path !== null),
      async () => {
        await writeFile(resolveMediaUri(journal, attachment.fileUri));
        if (thumbnailPath) hasThumbnail = await writeThumbnail(services, attachment, thumbnailPath);
      },
      (transaction) =>
        insertAttachment(
          transaction,
          { ...attachment, thumbnailUri: hasThumbnail ? thumbnailPath : null },
          journal.clock.getTimeMs(),
        ),
    ),
  );
}

/** Attaches an unchanged copy of `file`, which stays in place. */
export function addMediaFile(
  services: MediaServices,
  { routeId, stamp }: AttachmentTarget,
  kind: MediaKind,
  file: CapturedFile,
  id = services.journal.crypto.createUuid(),
): Promise<void> {
  const attachment: MediaAttachment = {
    ...DEFAULT_ATTACHMENT_FIELDS,
    ...stamp,
    id,
    routeId,
    kind,
    fileUri: `media/${id}.${getExtension(file.uri, kind)}`,
    durationS: file.durationS,
  };
  return commitMediaAttachment(services, attachment, (destinationUri) =>
    services.journal.fileStorage.copyFile(file.uri, destinationUri),
  );
}

export interface LibraryPhotoSource {
  uri: string;
  assetId: string;
  origin: MediaAttachment['origin'];
}

/** Attaches a library photo as an upright JPEG, because not every phone or viewer reads HEIC. */
export function addLibraryPhoto(
  services: MediaServices,
  { routeId, stamp }: AttachmentTarget,
  { uri, assetId, origin }: LibraryPhotoSource,
): Promise<void> {
  const id = services.journal.crypto.createUuid();
  const attachment: MediaAttachment = {
    ...DEFAULT_ATTACHMENT_FIELDS,
    ...stamp,
    id,
    routeId,
    kind: 'photo',
    origin,
    assetId,
    fileUri: `media/${id}.jpg`,
  };
  return commitMediaAttachment(services, attachment, (destinationUri) =>
    services.imageProcessor.writeJpeg(uri, destinationUri, LIBRARY_PHOTO_OPTIONS),
  );
}

/** Never rejects: the operating system eventually purges a file that stays in the cache. */
export async function deleteTemporaryFile(journal: Journal, uri: string): Promise<void> {
  try {
    await journal.fileStorage.deletePath(uri);
  } catch (error) {
    journal.logError('Failed to delete a temporary media file', error);
  }
}
