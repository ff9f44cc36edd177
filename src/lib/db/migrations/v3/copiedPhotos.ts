/** It is the device's own, and never travels. */
export const COPIED_PHOTO_TABLE = `
  CREATE TABLE copied_photos (
    id TEXT PRIMARY KEY REFERENCES photos ON DELETE CASCADE
  ) WITHOUT ROWID;
`;
