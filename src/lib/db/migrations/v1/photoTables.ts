export const PHOTO_TABLES = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE
  );
`;
