export interface Position {
  lat: number;
  lon: number;
}

/** A fix that was accepted and stored. Its row adds `id` and `routeId`. */
export interface TrackPoint extends Position {
  t: number;
  altM: number | null;
  /** 0 when unknown, as for an imported point. */
  accuracyM: number;
  /** The reported speed, or null where it is absent or not credible. */
  speedMps: number | null;
  segmentIndex: number;
}

export type PauseSource = 'manual' | 'watch' | 'auto';

/** Its row adds `id` and `routeId`. */
export interface PauseInterval {
  start: number;
  /** Null while the pause is open. */
  end: number | null;
  source: PauseSource;
}
