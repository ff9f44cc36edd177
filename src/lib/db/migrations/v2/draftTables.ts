/** `mission_id` has no foreign key: a new mission is a draft until it is first saved. */
export const DRAFT_TABLES = `
  CREATE TABLE mission_drafts (
    mission_id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    draft TEXT NOT NULL
  );
`;
