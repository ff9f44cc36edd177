import { z } from 'zod';

import { type HeldRecord, isUnderWay, lastChangeNumber, readHeld, withParts } from './heldRecords';
import { RECORD_TABLES, type RecordTable } from './recordTables';
import { withStamps } from './stampChanges';
import type { RecordChange, Version } from './versions';
import { type Database, listValues, type SqlReader, type StoredRow } from '../db/database';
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

/** `results` came of using the robot, and `setup` is all else. */
export type Share = 'setup' | 'results';

interface ReadOptions {
  /** Without one, all records. */
  share?: Share;
  /** Why the copy of an unfinished run has ended: it is in a file, or goes on at its runner. */
  unfinishedAs?: 'imported' | 'underWay';
}

const activeResultColumn = jsonColumn(z.looseObject({ state: z.literal('active') }));

function cutShort(row: StoredRow, code: string): StoredRow {
  const result = activeResultColumn.safeParse(row.result).data;
  if (!result) return row;
  const ending = { state: 'skipped', isCutShort: true, code, message: '' };
  return { ...row, result: JSON.stringify({ ...result, ...ending }) };
}

/** It cannot be resumed elsewhere, and with no history it gives way to any finished copy. */
function endedCopy({ row, parts }: Version, code: string): Version {
  const endedAt = Number(row?.started_at) + Number(row?.duration_ms);
  return {
    history: [],
    row: { ...row, status: 'aborted', end_code: code, ended_at: endedAt },
    parts: {
      ...parts,
      run_results: parts?.run_results?.map((result) => cutShort(result, code)) ?? [],
    },
  };
}

interface Listed {
  table: RecordTable;
  id: string;
  changeNumber: number;
}

/** By table and id. */
async function readListed(
  sql: SqlReader,
  listed: readonly Listed[],
): Promise<Map<string, HeldRecord>> {
  const held = new Map<string, HeldRecord>();
  for (const table of RECORD_TABLES) {
    const ids = listed.filter((record) => record.table === table).map(({ id }) => id);
    for (const record of ids.length > 0 ? await readHeld(sql, table, ids) : [])
      held.set(`${table} ${record.id}`, record);
  }
  return held;
}

async function readPage(
  sql: SqlReader,
  profileId: string,
  since: number,
  mostCharacters: number,
  { share, unfinishedAs = 'imported' }: ReadOptions,
): Promise<ChangePage> {
  const ofShare = share ? `AND is_result = ${Number(share === 'results')}` : '';
  const listed = await sql.all<Listed>(
    `SELECT table_name AS "table", id, change_number AS changeNumber FROM record_versions
     WHERE change_number > ? AND profile_id = ? ${ofShare}
     ORDER BY change_number LIMIT ${MOST_RECORDS + 1}`,
    [since, profileId],
  );
  const page: ChangePage = { version: MIGRATIONS.length, changes: [], until: since, isLast: false };
  const isLastList = listed.splice(MOST_RECORDS).length === 0;
  // Nothing can be stored before its robot.
  if (since === 0) listed.unshift({ table: 'profiles', id: profileId, changeNumber: 0 });
  const held = await readListed(sql, listed);

  let characters = 0;
  for (const { table, id, changeNumber } of listed) {
    const record = held.get(`${table} ${id}`);
    held.delete(`${table} ${id}`);
    const shown = record?.shown && (await withParts(sql, table, record.shown));
    const sent = shown ? [isUnderWay(table, shown) ? endedCopy(shown, unfinishedAs) : shown] : [];
    const change = { table, id, versions: [...sent, ...(record?.spares ?? [])] };
    characters += JSON.stringify(change).length;
    if (characters > mostCharacters && page.until > since) return page;
    if (change.versions.length > 0) page.changes.push(change);
    page.until = changeNumber;
  }
  return isLastList ? { ...page, until: await lastChangeNumber(sql), isLast: true } : page;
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
  options: ReadOptions = {},
): Promise<ChangePage> {
  return withStamps(db, [], (sql) => readPage(sql, profileId, since, mostCharacters, options));
}

/** Up to date, so that it can be compared with a page's `until`. */
export function readChangeNumber(db: Database): Promise<number> {
  return withStamps(db, [], lastChangeNumber);
}

export function listChangedIds(
  db: Database,
  profileId: string,
  table: RecordTable,
  since: number,
): Promise<string[]> {
  const query = `SELECT id FROM record_versions
    WHERE change_number > ? AND profile_id = ? AND table_name = ? ORDER BY id`;
  return withStamps(db, [], (sql) => listValues(sql, query, [since, profileId, table]));
}
