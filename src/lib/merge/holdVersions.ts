/* Makes the tables show the version of each record that leads, and keeps the others spare. */
import {
  type HeldRecord,
  type Holding,
  isUnderWay,
  putVersions,
  readHeld,
  versionsOf,
  withParts,
} from './heldRecords';
import {
  parentIdOf,
  RECORD_TABLES,
  type RecordTable,
  RULES,
  RUN_PART_TABLES,
} from './recordTables';
import { leadingVersion, type Version } from './versions';
import { IN_LIST, listValues, putRows, type SqlWriter, type StoredRow } from '../db/database';

/** All the versions that a record is to have. */
export interface Outcome {
  before: HeldRecord;
  versions: Version[];
}

const listOf = (holdings: readonly Holding[]): string =>
  JSON.stringify(holdings.map(({ before }) => before.id));

async function findShownParents(
  sql: SqlWriter,
  table: RecordTable,
  rows: readonly (StoredRow | null)[],
): Promise<Set<string | null>> {
  const { parent } = RULES[table];
  const ids = JSON.stringify(rows.map((row) => row && parentIdOf(table, row)));
  const found = parent
    ? await listValues(sql, `SELECT id FROM ${parent.table} WHERE id ${IN_LIST}`, [ids])
    : [];
  return new Set([null, ...found]);
}

async function choose(
  sql: SqlWriter,
  table: RecordTable,
  profileId: string,
  outcomes: readonly Outcome[],
): Promise<Holding[]> {
  const leaders = outcomes.map(({ before, versions }) =>
    isUnderWay(table, before.shown) ? before.shown! : leadingVersion(versions),
  );
  const parents = await findShownParents(
    sql,
    table,
    leaders.map(({ row }) => row),
  );
  const holdings: Holding[] = [];
  for (const [index, { before, versions }] of outcomes.entries()) {
    const leader = leaders[index]!;
    const shown = !leader.row || parents.has(parentIdOf(table, leader.row)) ? leader : null;
    const spares: Version[] = [];
    for (const version of versions)
      if (version !== shown) spares.push(await withParts(sql, table, version));
    holdings.push({ before, profileId, shown, spares });
  }
  return holdings;
}

const childTablesOf = (table: RecordTable): RecordTable[] =>
  RECORD_TABLES.filter((child) => RULES[child].parent?.table === table);

/** Else they would be deleted with their parent, also those that whoever deleted it never saw. */
async function setChildrenAside(
  sql: SqlWriter,
  table: RecordTable,
  leaving: readonly Holding[],
): Promise<void> {
  for (const child of childTablesOf(table)) {
    const query = `SELECT id FROM ${child} WHERE ${RULES[child].parent!.column} ${IN_LIST}`;
    const held = await readHeld(sql, child, await listValues(sql, query, [listOf(leaving)]));
    const { profileId } = leaving[0]!;
    await putHoldings(
      sql,
      child,
      held.map((before) => ({ before, profileId, shown: null, spares: versionsOf(before) })),
    );
  }
}

async function bringChildrenOut(
  sql: SqlWriter,
  table: RecordTable,
  arriving: readonly Holding[],
): Promise<void> {
  for (const child of childTablesOf(table)) {
    const query = `SELECT DISTINCT id FROM spare_versions WHERE table_name = '${child}' AND parent_id ${IN_LIST}`;
    const held = await readHeld(sql, child, await listValues(sql, query, [listOf(arriving)]));
    const outcomes = held.map((before) => ({ before, versions: versionsOf(before) }));
    await holdVersions(sql, child, arriving[0]!.profileId, outcomes);
  }
}

async function putShownRows(
  sql: SqlWriter,
  table: RecordTable,
  holdings: readonly Holding[],
): Promise<void> {
  const { file } = RULES[table];
  const rows = holdings.map(({ shown }) => shown!.row!);
  await putRows(
    sql,
    table,
    file ? rows.map((row) => ({ ...row, [file.column]: file.pathOf(row) })) : rows,
  );
  const withNewParts = holdings.filter(({ shown }) => shown?.parts);
  const replaced = withNewParts.filter(({ before }) => before.shown?.row);
  for (const part of withNewParts.length > 0 ? RUN_PART_TABLES : []) {
    if (replaced.length > 0)
      await sql.run(`DELETE FROM ${part} WHERE run_id ${IN_LIST}`, [listOf(replaced)]);
    await putRows(
      sql,
      part,
      withNewParts.flatMap(({ shown }) => shown?.parts?.[part] ?? []),
    );
  }
}

/** A photo's file stays for as long as any version of it does. */
async function noteDiscardedPhotos(sql: SqlWriter, holdings: readonly Holding[]): Promise<void> {
  const rowOf = (record: Holding | HeldRecord): StoredRow | null | undefined =>
    versionsOf(record).find(({ row }) => row)?.row;
  const query = `SELECT id FROM discarded_photos WHERE id ${IN_LIST}`;
  const spared = await listValues(sql, query, [listOf(holdings.filter(rowOf))]);
  if (spared.length > 0)
    await sql.run(`DELETE FROM discarded_photos WHERE id ${IN_LIST}`, [JSON.stringify(spared)]);
  const gone = holdings
    .filter((holding) => !rowOf(holding))
    .map(({ before }) => rowOf(before))
    .filter((row) => !!row);
  await putRows(
    sql,
    'discarded_photos',
    gone.map((row) => ({
      id: row.id!,
      profile_id: row.profile_id!,
      file_path: RULES.photos.file!.pathOf(row),
    })),
  );
}

async function putHoldings(
  sql: SqlWriter,
  table: RecordTable,
  holdings: readonly Holding[],
): Promise<void> {
  if (holdings.length === 0) return;
  const leaving = holdings.filter(({ before, shown }) => before.shown?.row && !shown?.row);
  if (leaving.length > 0) {
    await setChildrenAside(sql, table, leaving);
    await sql.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [listOf(leaving)]);
  }
  const written = holdings.filter(
    ({ before, shown }) => shown?.row && shown.row !== before.shown?.row,
  );
  await putShownRows(sql, table, written);
  await putVersions(sql, table, holdings);
  if (table === 'photos') await noteDiscardedPhotos(sql, holdings);
  const arriving = written.filter(({ before }) => !before.shown?.row);
  if (arriving.length > 0) await bringChildrenOut(sql, table, arriving);
}

/** Gives what each record now holds. */
export async function holdVersions(
  sql: SqlWriter,
  table: RecordTable,
  profileId: string,
  outcomes: readonly Outcome[],
): Promise<Holding[]> {
  if (outcomes.length === 0) return [];
  const holdings = await choose(sql, table, profileId, outcomes);
  await putHoldings(sql, table, holdings);
  return holdings;
}
