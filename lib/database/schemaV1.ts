/** Every time is in milliseconds since the Unix epoch. */
export const SCHEMA_V1 = `
CREATE TABLE routes (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL,
  description TEXT,
  started_at INTEGER NOT NULL,
  ended_at INTEGER,
  utc_offset_minutes INTEGER NOT NULL,
  local_started_at INTEGER GENERATED ALWAYS AS (started_at + utc_offset_minutes * 60000),
  status TEXT NOT NULL CHECK (status IN ('recording', 'paused', 'saved', 'discarded')),
  distance_m REAL NOT NULL,
  moving_s REAL NOT NULL,
  paused_s REAL NOT NULL,
  max_speed_mps REAL NOT NULL,
  avg_speed_mps REAL NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  bbox_json TEXT NOT NULL,
  thumbnail_json TEXT NOT NULL
);
CREATE INDEX routes_by_status ON routes (status, local_started_at, id);
CREATE UNIQUE INDEX routes_one_unfinished ON routes ((1)) WHERE status IN ('recording', 'paused');

CREATE TABLE track_points (
  id INTEGER PRIMARY KEY,
  route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
  t INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  alt_m REAL,
  accuracy_m REAL NOT NULL,
  speed_mps REAL,
  segment_index INTEGER NOT NULL
);
CREATE INDEX track_points_by_time ON track_points (route_id, t);

CREATE TABLE pause_intervals (
  id INTEGER PRIMARY KEY,
  route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
  start_at INTEGER NOT NULL,
  end_at INTEGER,
  source TEXT NOT NULL CHECK (source IN ('manual', 'watch', 'auto'))
);
CREATE INDEX pause_intervals_by_time ON pause_intervals (route_id, start_at);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY NOT NULL,
  route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video', 'audio', 'note', 'mood')),
  t INTEGER NOT NULL,
  lat REAL,
  lon REAL,
  distance_m REAL,
  speed_mps REAL,
  file_uri TEXT,
  thumbnail_uri TEXT,
  duration_s REAL,
  emoji TEXT,
  origin TEXT NOT NULL CHECK (origin IN ('inApp', 'autoAdded')),
  asset_id TEXT,
  text TEXT,
  search_text TEXT,
  UNIQUE (route_id, asset_id)
);
CREATE INDEX attachments_by_time ON attachments (route_id, t);
CREATE INDEX attachments_moods ON attachments (route_id, emoji, t) WHERE kind = 'mood';

-- Library photos that the user removed from a route, so that auto-add skips them.
CREATE TABLE removed_assets (
  route_id TEXT NOT NULL REFERENCES routes ON DELETE CASCADE,
  asset_id TEXT NOT NULL,
  PRIMARY KEY (route_id, asset_id)
);

-- The recorder's working state, from which a new JS runtime continues.
CREATE TABLE recorder_state (
  route_id TEXT PRIMARY KEY NOT NULL REFERENCES routes ON DELETE CASCADE,
  state_json TEXT NOT NULL
);

-- The capture for which the camera is open, in case Android recreates the app meanwhile.
CREATE TABLE pending_capture (
  route_id TEXT PRIMARY KEY NOT NULL REFERENCES routes ON DELETE CASCADE,
  capture_json TEXT NOT NULL
);

-- Paths under the data directory that no row refers to. A launch deletes them.
CREATE TABLE unreferenced_paths (
  path TEXT PRIMARY KEY NOT NULL
);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
  auto_add_photos INTEGER NOT NULL,
  auto_pause INTEGER NOT NULL,
  full_unlocked INTEGER NOT NULL,
  last_backup_at INTEGER,
  onboarding_completed INTEGER NOT NULL,
  app_lock INTEGER NOT NULL,
  privacy_seed TEXT NOT NULL
);

CREATE TABLE entitlement_cache (
  product_id TEXT PRIMARY KEY NOT NULL,
  purchased_at INTEGER NOT NULL,
  verified INTEGER NOT NULL
);
`;
