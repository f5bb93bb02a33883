import type { PermissionStatus } from '@/lib/device/permission';

/** A temporary file, and the only copy of its content. The caller deletes it. */
export interface CapturedFile {
  uri: string;
  /** Null for a photo. */
  durationS: number | null;
}

/** The system camera. A capture resolves to null when the user cancels. */
export interface Camera {
  /** Shows the system prompt only while the status is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  capturePhoto(): Promise<CapturedFile | null>;
  /** Some Android camera apps ignore `maxDurationS`. */
  captureVideo(maxDurationS: number): Promise<CapturedFile | null>;
  /** Returns, once, a capture that finished after Android had destroyed the app's activity. */
  consumePendingResult(): Promise<CapturedFile | null>;
}
