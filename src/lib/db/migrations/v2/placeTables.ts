export const PLACE_TABLES = `
  ALTER TABLE profiles ADD COLUMN place_maps TEXT NOT NULL DEFAULT '[]';
`;
