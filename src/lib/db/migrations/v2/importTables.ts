/** The files of an import that is under way, so that one cut short is undone at the next start. */
export const IMPORT_TABLES = `
  CREATE TABLE incoming_files (path TEXT PRIMARY KEY) WITHOUT ROWID;
`;
