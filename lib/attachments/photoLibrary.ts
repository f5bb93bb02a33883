import type { PermissionStatus } from '@/lib/device/permission';
import type { Position } from '@/lib/track/trackPoint';

/** `limited`: the app sees only photos that the user selected, so it never sees a new one. */
export type PhotoLibraryPermission = PermissionStatus | 'limited';

export interface LibraryPhoto {
  assetId: string;
  /** Readable by `ImageProcessor` only. It is the user's original: never delete it. */
  uri: string;
  takenAt: number;
  isScreenshot: boolean;
  /** Reading the photo would download it. */
  isInCloud: boolean;
}

export interface PickedPhoto {
  /** Null when the picker does not disclose it. */
  assetId: string | null;
  /** A temporary copy. The caller deletes it. */
  uri: string;
  /** The camera's wall-clock time, encoded as if it were UTC. Null without metadata. */
  takenAtLocalTimeMs: number | null;
  position: Position | null;
}

/** Read-only access to the phone's photos. */
export interface PhotoLibrary {
  getPermission(): Promise<PhotoLibraryPermission>;
  /** Shows the system prompt only while the status is `undetermined`. */
  requestPermission(): Promise<PhotoLibraryPermission>;
  /** Returns the photos taken from `startMs` to `endMs` inclusive, oldest first. */
  listPhotos(startMs: number, endMs: number): Promise<LibraryPhoto[]>;
  /** Returns the position in the photo's metadata. */
  getPhotoPosition(assetId: string): Promise<Position | null>;
  /** Opens the system picker, which needs no permission. Empty when the user cancels. */
  pickPhotos(): Promise<PickedPhoto[]>;
}
