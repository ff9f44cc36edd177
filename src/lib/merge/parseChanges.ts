/* Checks all that a row's place in the tables and on the disk rests on. Its JSON is parsed as it is read. */
import { z } from 'zod';

import type { ChangePage } from './readChanges';
import {
  type Column,
  isUnfinishedRun,
  listColumns,
  localColumns,
  ownerColumn,
  RECORD_TABLES,
  RULES,
  RUN_PART_TABLES,
} from './recordTables';
import type { RecordChange, Version } from './versions';
import type { SqlReader, StoredRow } from '../db/database';
import { MIGRATIONS } from '../db/migrations/migrations';
import { jsonColumn } from '../db/parseStored';
import { isRecord } from '../model/payload';
import { profileSettingsSchema } from '../model/profile';

/** For an id that names a file or a folder. */
export const SAFE_ID = /^[\w-]{1,64}$/;

const rowSchema = z.custom<StoredRow>(isRecord);

const versionSchema = z.strictObject({
  history: z.array(z.string().regex(/^[0-9a-z]{1,7}$/)).max(100_000),
  row: rowSchema.nullable(),
  parts: z.partialRecord(z.enum(RUN_PART_TABLES), z.array(rowSchema)).optional(),
});

const pageSchema = z.strictObject({
  version: z.number(),
  changes: z
    .array(
      z.strictObject({
        table: z.enum(RECORD_TABLES),
        id: z.string().min(1).max(500),
        versions: z.array(versionSchema).min(1).max(1000),
      }),
    )
    .max(1000),
  until: z.number().int().nonnegative(),
  isLast: z.boolean(),
});

const settingsColumn = jsonColumn(profileSettingsSchema);

function fits(row: StoredRow, columns: readonly Column[]): boolean {
  return (
    Object.keys(row).length === columns.length &&
    columns.every(({ name, isText, isRequired }) => {
      const value = row[name];
      if (value === null) return !isRequired;
      return isText ? typeof value === 'string' : Number.isFinite(value);
    })
  );
}

type ColumnsByTable = ReadonlyMap<string, readonly Column[]>;

async function listSentColumns(sql: SqlReader): Promise<ColumnsByTable> {
  const columns = new Map<string, Column[]>();
  for (const table of RUN_PART_TABLES) columns.set(table, await listColumns(sql, table));
  for (const table of RECORD_TABLES) {
    const local = localColumns(table);
    const all = await listColumns(sql, table);
    columns.set(
      table,
      all.filter(({ name }) => !local.includes(name)),
    );
  }
  return columns;
}

function isSoundRun(columns: ColumnsByTable, row: StoredRow, parts: Version['parts']): boolean {
  if (!parts || isUnfinishedRun(row)) return false;
  return Object.entries(parts).every(([part, rows]) =>
    rows.every((partRow) => partRow.run_id === row.id && fits(partRow, columns.get(part)!)),
  );
}

function isSound(
  columns: ColumnsByTable,
  profileId: string,
  { table, id }: RecordChange,
  { history, row, parts }: Version,
): boolean {
  if ((table === 'profiles' || RULES[table].file) && !SAFE_ID.test(id)) return false;
  if (!row) return table !== 'profiles' && history.length > 0 && !parts;
  if (row.id !== id || row[ownerColumn(table)] !== profileId || !fits(row, columns.get(table)!))
    return false;
  if (table === 'profiles' && !settingsColumn.safeParse(row.settings).success) return false;
  return table === 'runs' ? isSoundRun(columns, row, parts) : !parts;
}

/** Gives what reads the pages of one robot. That throws at a page's first fault. */
export async function changeParser(
  sql: SqlReader,
  profileId: string,
): Promise<(value: unknown) => ChangePage> {
  const columns = await listSentColumns(sql);
  return (value) => {
    if (isRecord(value) && value.version !== MIGRATIONS.length)
      throw new Error('These records are from another version of the app. Update the older one.');
    const page = pageSchema.safeParse(value).data;
    const seen = new Set<string>();
    const isWhole = page?.changes.every((change) => {
      const key = `${change.table} ${change.id}`;
      const isFirst = !seen.has(key);
      seen.add(key);
      return (
        isFirst && change.versions.every((version) => isSound(columns, profileId, change, version))
      );
    });
    if (!page || !isWhole) throw new Error('Some of its records cannot be read.');
    return page;
  };
}
