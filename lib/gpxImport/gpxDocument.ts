import type { Position } from '@/lib/track/trackPoint';

/** The parts of a GPX file that the import uses, in file order. */
export interface GpxDocument {
  name: string;
  tracks: GpxTrack[];
  waypoints: GpxWaypoint[];
}

export interface GpxTrack {
  name: string;
  description: string;
  segments: GpxPoint[][];
}

export interface GpxPoint extends Position {
  altM: number | null;
  /** Null when the time is absent or unreadable. */
  t: number | null;
  /** Null when the time is written in UTC, which says nothing about the local time. */
  utcOffsetMinutes: number | null;
}

export interface GpxWaypoint extends GpxPoint {
  name: string;
  description: string;
}
