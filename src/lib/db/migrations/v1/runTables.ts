export const RUN_TABLES = `
  CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    mission_id TEXT REFERENCES missions ON DELETE SET NULL
  );
`;
