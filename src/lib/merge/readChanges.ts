import { z } from 'zod';

import { type HeldRecord, isUnderWay, readHeld, withParts } from './heldRecords';
import { RECORD_TABLES, type RecordTable } from './recordTables';
import { withStamps } from './stampChanges';
import type { RecordChange, Version } from './versions';
import type { Database, SqlReader, StoredRow } from '../db/database';
import { MIGRATIONS } from '../db/migrations/migrations';
import { jsonColumn } from '../db/parseStored';

const MOST_RECORDS = 200;
const USUAL_CHARACTERS = 256 * 1024;

/** Plain JSON. */
export interface ChangePage {
  /** Of the database, whose rows these are. */
  version: number;
  changes: RecordChange[];
  /** The `since` of the next page. It means something only to the database that gave it. */
  until: number;
  isLast: boolean;
}

const activeResultColumn = jsonColumn(z.looseObject({ state: z.literal('active') }));

function cutShort(row: StoredRow): StoredRow {
  const result = activeResultColumn.safeParse(row.result).data;
  if (!result) return row;
  const ending = { state: 'skipped', isCutShort: true, code: 'imported', message: '' };
  return { ...row, result: JSON.stringify({ ...result, ...ending }) };
}

/** It cannot be resumed elsewhere, and with no history it gives way to any finished copy. */
function endedCopy({ row, parts }: Version): Version {
  const endedAt = Number(row?.started_at) + Number(row?.duration_ms);
  return {
    history: [],
    row: { ...row, status: 'aborted', end_code: 'imported', ended_at: endedAt },
    parts: { ...parts, run_results: parts?.run_results?.map(cutShort) ?? [] },
  };
}

interface Listed {
  table: RecordTable;
  id: string;
  changeNumber: number;
}

async function readPage(
  sql: SqlReader,
  profileId: string,
  since: number,
  mostCharacters: number,
): Promise<ChangePage> {
  const listed = await sql.all<Listed>(
    `SELECT table_name AS "table", id, change_number AS changeNumber FROM record_versions
     WHERE change_number > ? AND profile_id = ? ORDER BY change_number LIMIT ${MOST_RECORDS + 1}`,
    [since, profileId],
  );
  const page: ChangePage = { version: MIGRATIONS.length, changes: [], until: since, isLast: false };
  const isLastList = listed.splice(MOST_RECORDS).length === 0;
  // Nothing can be stored before its robot.
  if (since === 0) listed.unshift({ table: 'profiles', id: profileId, changeNumber: 0 });
  const held = new Map<string, HeldRecord>();
  for (const table of RECORD_TABLES) {
    const ids = listed.filter((record) => record.table === table).map(({ id }) => id);
    for (const record of ids.length > 0 ? await readHeld(sql, table, ids) : [])
      held.set(`${table} ${record.id}`, record);
  }

  let characters = 0;
  for (const { table, id, changeNumber } of listed) {
    const record = held.get(`${table} ${id}`);
    held.delete(`${table} ${id}`);
    const shown = record?.shown && (await withParts(sql, table, record.shown));
    const sent = shown ? [isUnderWay(table, shown) ? endedCopy(shown) : shown] : [];
    const change = { table, id, versions: [...sent, ...(record?.spares ?? [])] };
    characters += JSON.stringify(change).length;
    if (characters > mostCharacters && page.until > since) return page;
    if (change.versions.length > 0) page.changes.push(change);
    page.until = changeNumber;
  }
  return { ...page, isLast: isLastList };
}

/**
 * A robot's records that changed after `since`, which is 0 for all of them. A page is longer than
 * `mostCharacters` only where one record is.
 */
export function readChanges(
  db: Database,
  profileId: string,
  since: number,
  mostCharacters = USUAL_CHARACTERS,
): Promise<ChangePage> {
  return withStamps(db, [], (sql) => readPage(sql, profileId, since, mostCharacters));
}
