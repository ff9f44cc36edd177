export const PROFILE_TABLES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    settings TEXT NOT NULL,
    is_demo INTEGER NOT NULL,
    last_used_at INTEGER
  );

  CREATE TABLE deleted_profiles (id TEXT PRIMARY KEY);

  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    label TEXT NOT NULL,
    icon TEXT NOT NULL,
    pose TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX bookmarks_by_profile ON bookmarks (profile_id, created_at);

  CREATE TABLE missions (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    name TEXT NOT NULL,
    loop INTEGER NOT NULL,
    carry_on_after_link_loss INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    step_count INTEGER NOT NULL,
    steps TEXT NOT NULL
  );
  CREATE INDEX missions_by_profile ON missions (profile_id);
`;
