/* A record as this device holds it: one version in the record's own table, and any others spare. */
import {
  isUnfinishedRun,
  localColumns,
  omit,
  parentIdOf,
  type RecordTable,
  RULES,
  RUN_PART_TABLES,
} from './recordTables';
import { DELETED, digestOf, type RunParts, type Version } from './versions';
import {
  IN_LIST,
  listValues,
  putRows,
  type SqlReader,
  type SqlWriter,
  type StoredRow,
} from '../db/database';

export interface HeldRecord {
  id: string;
  /** Null for a record that has never been here. */
  profileId: string | null;
  /** A run's lacks its parts. Null where the record is new, or waits for its parent. */
  shown: Version | null;
  /** Of `shown`, when it was last stamped. */
  digest: string;
  spares: Version[];
}

export const versionsOf = ({ shown, spares }: Pick<HeldRecord, 'shown' | 'spares'>): Version[] =>
  shown ? [shown, ...spares] : spares;

/** It is the runner's, and no merge touches it. */
export const isUnderWay = (table: RecordTable, version: Version | null): boolean =>
  table === 'runs' && !!version?.row && isUnfinishedRun(version.row);

const stampsIn = (history: string): string[] => history.split(' ').filter(Boolean);

/** In the order of `ids`. */
export async function readHeld(
  sql: SqlReader,
  table: RecordTable,
  ids: readonly string[],
): Promise<HeldRecord[]> {
  const list = JSON.stringify(ids);
  const ofThese = `WHERE table_name = '${table}' AND id ${IN_LIST}`;
  const rows = await sql.all<StoredRow>(`SELECT * FROM ${table} WHERE id ${IN_LIST}`, [list]);
  const local = localColumns(table);
  const rowById = new Map(rows.map((row) => [row.id, omit(row, local)]));
  const held = new Map<string, HeldRecord>(
    ids.map((id) => [id, { id, profileId: null, shown: null, digest: '', spares: [] }]),
  );
  for (const { history, ...stored } of await sql.all<HeldRecord & { history: string | null }>(
    `SELECT id, profile_id AS profileId, digest, history FROM record_versions ${ofThese}`,
    [list],
  )) {
    const row = rowById.get(stored.id) ?? null;
    const shown = history === null && !row ? null : { history: stampsIn(history ?? ''), row };
    held.set(stored.id, { ...stored, shown, spares: [] });
  }
  for (const { id, history, content } of await sql.all<{
    id: string;
    history: string;
    content: string | null;
  }>(`SELECT id, history, content FROM spare_versions ${ofThese}`, [list])) {
    const { row = null, parts } = JSON.parse(content ?? '{}') as Partial<Version>;
    held.get(id)?.spares.push({ history: stampsIn(history), row, ...(parts && { parts }) });
  }
  return [...held.values()];
}

/** A shown version as it can be sent, or kept spare. */
export async function withParts(
  sql: SqlReader,
  table: RecordTable,
  version: Version,
): Promise<Version> {
  if (table !== 'runs' || !version.row || version.parts) return version;
  const parts: RunParts = {};
  for (const part of RUN_PART_TABLES) {
    const query = `SELECT * FROM ${part} WHERE run_id = ?`;
    parts[part] = await sql.all<StoredRow>(query, [String(version.row.id)]);
  }
  return { ...version, parts };
}

export async function lastChangeNumber(sql: SqlReader): Promise<number> {
  return (await listValues<number>(sql, 'SELECT number FROM last_change'))[0]!;
}

/** What a record is to hold from now on. */
export interface Holding {
  before: HeldRecord;
  profileId: string;
  shown: Version | null;
  spares: Version[];
}

/** Notes what the records' own table holds, as their newest changes. */
export async function putVersions(
  sql: SqlWriter,
  table: RecordTable,
  holdings: readonly Holding[],
): Promise<void> {
  let changeNumber = await lastChangeNumber(sql);
  const keyOf = ({ before, profileId }: Holding): StoredRow => ({
    table_name: table,
    id: before.id,
    profile_id: profileId,
  });
  const rows = holdings.map((holding): StoredRow => {
    const known = [holding, holding.before].flatMap(versionsOf).find(({ row }) => row)?.row;
    return {
      ...keyOf(holding),
      history: holding.shown && holding.shown.history.join(' '),
      digest: holding.shown ? digestOf(table, holding.shown.row) : DELETED,
      is_touched: 0,
      change_number: ++changeNumber,
      ...(known && { is_result: Number(RULES[table].isResult?.(known) ?? false) }),
      ...(!RULES[table].isResult && { is_result: 0 }),
    };
  });
  await putRows(sql, 'record_versions', rows);
  if (rows.length > 0) await sql.run('UPDATE last_change SET number = ?', [changeNumber]);

  const hadSpares = holdings.filter(({ before }) => before.spares.length > 0);
  if (hadSpares.length > 0) {
    await sql.run(`DELETE FROM spare_versions WHERE table_name = '${table}' AND id ${IN_LIST}`, [
      JSON.stringify(hadSpares.map(({ before }) => before.id)),
    ]);
  }
  const spares = holdings.flatMap((holding) =>
    holding.spares.map(({ history, row, parts }) => ({
      ...keyOf(holding),
      history: history.join(' '),
      parent_id: row && parentIdOf(table, row),
      content: row && JSON.stringify({ row, parts }),
    })),
  );
  await putRows(sql, 'spare_versions', spares);
}
