export const MAP_TABLES = `
  CREATE TABLE maps (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    name TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    resolution REAL NOT NULL,
    origin TEXT NOT NULL,
    cells_file TEXT NOT NULL,
    created_at INTEGER NOT NULL
  );
  CREATE INDEX maps_by_profile ON maps (profile_id, created_at);
`;
