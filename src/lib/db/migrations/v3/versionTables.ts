const RECORD_TABLES = [
  'profiles',
  'known_maps',
  'bookmarks',
  'missions',
  'maps',
  'runs',
  'photos',
  'dealt_findings',
];

function trackTable(table: string): string {
  const owner = table === 'profiles' ? 'id' : 'profile_id';
  const trigger = (event: string, row: 'new' | 'old'): string => `
    CREATE TRIGGER ${table}_version_after_${event} AFTER ${event} ON ${table}
    WHEN EXISTS (SELECT 1 FROM profiles WHERE id = ${row}.${owner})
    BEGIN
      INSERT INTO record_versions (table_name, id, profile_id)
        VALUES ('${table}', ${row}.id, ${row}.${owner})
        ON CONFLICT DO UPDATE SET is_touched = 1 WHERE NOT is_touched;
    END;`;
  return `
    INSERT INTO record_versions (table_name, id, profile_id)
      SELECT '${table}', id, ${owner} FROM ${table}
      WHERE ${owner} IN (SELECT id FROM profiles) ORDER BY rowid;
    ${trigger('insert', 'new')} ${trigger('update', 'new')} ${trigger('delete', 'old')}`;
}

/*
 * `record_versions` describes what a record's own table holds, and outlives the record. Its
 * `history` is null while all versions are spare. The triggers only note that a row was written:
 * lib/merge works out later whether anybody changed it. `last_change` outlives a deleted robot's
 * versions, since a number that came round again would pass for one that had been sent.
 */
export const VERSION_TABLES = `
  CREATE TABLE record_versions (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    history TEXT DEFAULT '',
    digest TEXT NOT NULL DEFAULT '',
    is_result INTEGER NOT NULL DEFAULT 1,
    is_touched INTEGER NOT NULL DEFAULT 1,
    change_number INTEGER,
    UNIQUE (table_name, id)
  );
  CREATE INDEX record_versions_in_order ON record_versions (change_number);
  CREATE INDEX record_versions_touched ON record_versions (is_touched) WHERE is_touched;

  CREATE TABLE last_change (number INTEGER NOT NULL);
  INSERT INTO last_change VALUES (0);

  CREATE TABLE spare_versions (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
    history TEXT NOT NULL,
    parent_id TEXT,
    content TEXT,
    UNIQUE (table_name, id, history)
  );
  CREATE INDEX spare_versions_by_parent ON spare_versions (parent_id);
  ${RECORD_TABLES.map(trackTable).join('')}
`;
