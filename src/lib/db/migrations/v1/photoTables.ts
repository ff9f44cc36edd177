/*
 * `place` is JSON: the pose, the offset and the waypoint's taught pose. `flags` is a JSON list.
 * `mission_id` has no foreign key, since photos outlive their mission.
 * However a photo's record goes, by itself or with its run, the trigger notes its file, so that a
 * deletion cut short is finished at the next start. A profile takes its whole folder with it.
 */
export const PHOTO_TABLES = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    mission_id TEXT,
    run_id TEXT REFERENCES runs ON DELETE CASCADE,
    kind TEXT NOT NULL,
    lap INTEGER,
    step_id TEXT,
    waypoint_id TEXT,
    waypoint_number INTEGER,
    waypoint_label TEXT,
    file_path TEXT NOT NULL,
    thumbnail_path TEXT,
    format TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    topic TEXT NOT NULL,
    place TEXT NOT NULL,
    flags TEXT NOT NULL,
    verdict TEXT,
    note TEXT NOT NULL,
    taken_at INTEGER NOT NULL
  );
  CREATE INDEX photos_by_profile ON photos (profile_id, taken_at);
  CREATE INDEX photos_by_run ON photos (run_id, taken_at);
  CREATE INDEX photos_by_waypoint ON photos (profile_id, waypoint_id, taken_at);
  CREATE INDEX photos_without_thumbnail ON photos (profile_id, taken_at)
    WHERE thumbnail_path IS NULL;

  CREATE TABLE discarded_photos (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    file_path TEXT NOT NULL
  );
  CREATE TRIGGER photo_discarded AFTER DELETE ON photos
  WHEN EXISTS (SELECT 1 FROM profiles WHERE id = old.profile_id)
  BEGIN
    INSERT OR REPLACE INTO discarded_photos VALUES (old.id, old.profile_id, old.file_path);
  END;
`;
