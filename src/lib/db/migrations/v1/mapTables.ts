export const MAP_TABLES = `
  CREATE TABLE maps (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE
  );
`;
