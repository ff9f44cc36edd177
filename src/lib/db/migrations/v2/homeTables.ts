export const HOME_TABLES = `
  ALTER TABLE bookmarks ADD COLUMN home TEXT;
  ALTER TABLE missions ADD COLUMN uses_home INTEGER NOT NULL DEFAULT 1;
`;
