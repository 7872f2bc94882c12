export const INITIAL_SCHEMA = `
CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

-- AUTOINCREMENT: a saved comparison refers to these ids, so none may be reused.
CREATE TABLE fields (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  folder_id TEXT NOT NULL REFERENCES folders ON DELETE CASCADE,
  label TEXT,
  label_key TEXT NOT NULL CHECK ((label IS NULL) = (label_key = '')),
  UNIQUE (folder_id, label_key)
) STRICT;

-- row_id keeps a record's values adjacent on disk, and orders records of the same instant.
CREATE TABLE records (
  row_id INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  folder_id TEXT NOT NULL REFERENCES folders ON DELETE CASCADE,
  field_id INTEGER NOT NULL REFERENCES fields,
  photo_path TEXT NOT NULL,
  photo_width INTEGER NOT NULL,
  photo_height INTEGER NOT NULL,
  tilt_deg REAL,
  captured_at TEXT NOT NULL,
  captured_at_ms INTEGER NOT NULL,
  latitude REAL CHECK (latitude BETWEEN -90 AND 90),
  longitude REAL CHECK (longitude BETWEEN -180 AND 180),
  accuracy_m REAL CHECK (accuracy_m > 0),
  notes TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK ((latitude IS NULL) = (longitude IS NULL))
) STRICT;
CREATE INDEX records_by_folder ON records (folder_id, captured_at_ms);
CREATE INDEX records_by_field ON records (field_id, captured_at_ms);

CREATE TABLE measurement_items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL CHECK (type IN ('number', 'date')),
  unit TEXT,
  decimals INTEGER NOT NULL CHECK (decimals BETWEEN 0 AND 4),
  min REAL,
  max REAL CHECK (min <= max),
  default_number REAL,
  default_date TEXT,
  sort_order INTEGER NOT NULL,
  is_active INTEGER NOT NULL CHECK (is_active IN (0, 1))
) STRICT;

-- A blank entry has no row.
CREATE TABLE measurement_values (
  record_row_id INTEGER NOT NULL REFERENCES records ON DELETE CASCADE,
  item_id TEXT NOT NULL REFERENCES measurement_items ON DELETE CASCADE,
  number_value REAL,
  date_value TEXT,
  PRIMARY KEY (record_row_id, item_id),
  CHECK ((number_value IS NULL) <> (date_value IS NULL))
) STRICT, WITHOUT ROWID;

CREATE TABLE estimates (
  id TEXT PRIMARY KEY,
  record_row_id INTEGER NOT NULL REFERENCES records ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('yield', 'biomass')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  value REAL CHECK ((value IS NOT NULL) = (status = 'done')),
  unit TEXT NOT NULL,
  confidence TEXT CHECK (confidence IN ('low', 'medium', 'high')),
  model_version TEXT,
  error_code TEXT CHECK ((error_code IS NOT NULL) = (status = 'failed')),
  requested_at TEXT NOT NULL,
  completed_at TEXT
) STRICT;
-- For each record and kind: one done estimate, and one run that may replace it.
CREATE UNIQUE INDEX estimates_by_record ON estimates (record_row_id, kind, status = 'done');

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value_json TEXT NOT NULL
) STRICT;

CREATE TABLE drafts (
  record_id TEXT PRIMARY KEY,
  folder_id TEXT NOT NULL REFERENCES folders ON DELETE CASCADE,
  content_json TEXT NOT NULL
) STRICT;

-- Every photo path that a draft has reserved. The row is written before the file.
CREATE TABLE draft_photos (
  photo_path TEXT PRIMARY KEY,
  record_id TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE
) STRICT;

-- Filled by the triggers below, in the transaction that removes a photo's last reference.
CREATE TABLE pending_photo_deletions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  photo_path TEXT NOT NULL
) STRICT;

CREATE TRIGGER after_record_delete AFTER DELETE ON records BEGIN
  INSERT INTO pending_photo_deletions (photo_path) VALUES (OLD.photo_path);
  DELETE FROM drafts WHERE record_id = OLD.id;
END;

CREATE TRIGGER after_photo_replace AFTER UPDATE OF photo_path ON records
WHEN NEW.photo_path <> OLD.photo_path BEGIN
  INSERT INTO pending_photo_deletions (photo_path) VALUES (OLD.photo_path);
  DELETE FROM estimates WHERE record_row_id = OLD.row_id;
END;

CREATE TRIGGER after_draft_photo_delete AFTER DELETE ON draft_photos
WHEN NOT EXISTS (SELECT 1 FROM records WHERE id = OLD.record_id AND photo_path = OLD.photo_path)
BEGIN
  INSERT INTO pending_photo_deletions (photo_path) VALUES (OLD.photo_path);
END`;
