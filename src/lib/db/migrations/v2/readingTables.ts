export const READING_TABLES = `
  ALTER TABLE photos ADD COLUMN reading_unit TEXT NOT NULL DEFAULT '';

  CREATE INDEX photos_by_lap ON photos (run_id, lap, step_id);
  CREATE INDEX photos_by_capture ON photos (profile_id, step_id, taken_at);
  CREATE INDEX photos_with_reading ON photos (profile_id, step_id, taken_at)
    WHERE reading IS NOT NULL;
`;
