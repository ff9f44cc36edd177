/* Triggers note which rows were written. Here those that a person changed get a new version. */
import { type HeldRecord, type Holding, isUnderWay, putVersions, readHeld } from './heldRecords';
import { RECORD_TABLES, type RecordTable, RULES } from './recordTables';
import { digestOf, historyAfter } from './versions';
import {
  type Database,
  IN_LIST,
  type RecordKind,
  type SqlReader,
  type SqlWriter,
} from '../db/database';

const RECORDS_PER_PAGE = 200;

interface Touched {
  table: RecordTable;
  id: string;
  isNumbered: number;
}

function listTouched(sql: SqlReader, limit: number): Promise<Touched[]> {
  return sql.all(
    `SELECT table_name AS "table", id, change_number IS NOT NULL AS isNumbered
     FROM record_versions INDEXED BY record_versions_touched WHERE is_touched
     ORDER BY is_touched, rowid LIMIT ${limit}`,
  );
}

/** Null where nobody has changed it. */
function stamped(table: RecordTable, before: HeldRecord): Holding | null {
  const { shown, spares, profileId } = before;
  if (!shown || isUnderWay(table, shown)) return null;
  const digest = digestOf(table, shown.row);
  if (digest === before.digest) return null;
  // The user saw these as one.
  const twins = spares.filter(({ row }) => digestOf(table, row) === before.digest);
  return {
    before,
    profileId: profileId!,
    shown: { ...shown, history: historyAfter([shown, ...twins], digest) },
    spares: spares.filter((spare) => !twins.includes(spare)),
  };
}

/** False where there was nothing left. */
async function stampPage(sql: SqlWriter): Promise<boolean> {
  const touched = await listTouched(sql, RECORDS_PER_PAGE);
  for (const table of RECORD_TABLES) {
    const page = touched.filter((record) => record.table === table);
    if (page.length === 0) continue;
    const { lateColumn } = RULES[table];
    const ids = page.map(({ id }) => id);
    const holdings = (await readHeld(sql, table, ids)).flatMap((before, index) => {
      const asItIs = { ...before, before, profileId: before.profileId! };
      const isNews = !page[index]!.isNumbered || (lateColumn && before.shown?.row?.[lateColumn]);
      return stamped(table, before) ?? (isNews ? asItIs : []);
    });
    await putVersions(sql, table, holdings);
    await sql.run(
      `UPDATE record_versions SET is_touched = 0 WHERE table_name = '${table}' AND id ${IN_LIST}`,
      [JSON.stringify(ids)],
    );
  }
  return touched.length > 0;
}

/** A page in each transaction, so that a long history holds up nothing else. */
export async function stampChanges(db: Database, onPage?: () => Promise<unknown>): Promise<void> {
  while ((await listTouched(db, 1)).length > 0) {
    await db.write([], stampPage);
    await onPage?.();
  }
}

/** One transaction, in which every record's version is up to date. */
export async function withStamps<T>(
  db: Database,
  changes: readonly RecordKind[],
  work: (sql: SqlWriter) => Promise<T>,
): Promise<T> {
  await stampChanges(db);
  return db.write(changes, async (sql) => {
    while (await stampPage(sql));
    return work(sql);
  });
}
