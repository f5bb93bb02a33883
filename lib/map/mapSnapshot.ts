import pTimeout from 'p-timeout';

import type { ColorScheme } from '@/lib/theme/colors';

import type { MapCamera, Size } from './camera';

export const SNAPSHOT_TIMEOUT_MS = 4000;

export interface MapSnapshot {
  /** A PNG as a `data:` URI, with the aspect ratio of the requested size. */
  dataUri: string;
  /** The credit to print wherever the picture is shown. */
  attribution: string;
}

export interface MapSnapshotService {
  /**
   * Renders the street map alone, with no line or marker. Never rejects: it resolves to null when
   * no street tiles are configured, when they fail, and after `SNAPSHOT_TIMEOUT_MS`.
   */
  createSnapshot(
    view: { camera: MapCamera; size: Size },
    colorScheme: ColorScheme,
  ): Promise<MapSnapshot | null>;
}

/** Gives `rendering` the failure and timeout behaviour of `createSnapshot`. */
export function settleSnapshot(rendering: Promise<MapSnapshot>): Promise<MapSnapshot | null> {
  return pTimeout(rendering, SNAPSHOT_TIMEOUT_MS).catch(() => null);
}
