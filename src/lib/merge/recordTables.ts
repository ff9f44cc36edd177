/* What the merge has to know of each table. Any column that is not named here travels as it is. */
import { z } from 'zod';

import { photoPath, thumbnailPath } from '../capture/photoPaths';
import type { SqlReader, StoredRow } from '../db/database';
import { mapsFolder } from '../db/maps';
import { jsonColumn } from '../db/parseStored';
import { stepSchema } from '../model/mission';
import { profileSettingsSchema } from '../model/profile';

/** Those that others refer to come first. */
export const RECORD_TABLES = [
  'profiles',
  'known_maps',
  'bookmarks',
  'missions',
  'maps',
  'runs',
  'photos',
  'dealt_findings',
] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

/** Their rows go with the run of their `run_id`. Without its checkpoint, no run can be resumed. */
export const RUN_PART_TABLES = [
  'run_plans',
  'run_results',
  'run_timeline',
  'run_trails',
  'run_step_times',
  'run_events',
] as const;
export type RunPartTable = (typeof RUN_PART_TABLES)[number];

interface TableRules {
  /** In the user's word. Without one, it is too small a thing to count or ask about. */
  noun?: string;
  /** What a person can change of it. Null while there is nothing that anybody would miss. */
  authored(row: StoredRow): object | null;
  /** Whether it came of using the robot, and so is left out of an export. */
  isResult?(row: StoredRow): boolean;
  /** It shows only while this record does. */
  parent?: { table: RecordTable; column: string };
  /** The app fills this in, perhaps later and on one device only. A value beats null. */
  lateColumn?: string;
  /** These stay on their device. */
  ownColumns?: readonly string[];
  /** Its path is made from the record's id, so that none is ever taken from outside. */
  file?: { column: string; pathOf(row: StoredRow): string };
}

export function omit(row: StoredRow, columns: readonly string[]): StoredRow {
  return Object.fromEntries(Object.entries(row).filter(([column]) => !columns.includes(column)));
}

export const isUnfinishedRun = (row: StoredRow): boolean =>
  row.ended_at === null || row.status === 'running' || row.status === 'paused';

const settingsColumn = jsonColumn(profileSettingsSchema);
const stepsColumn = jsonColumn(z.array(stepSchema));

/** A waypoint's pose follows its bookmark, so moving a bookmark is no change to the mission. */
function authoredSteps(column: StoredRow[string] | undefined): unknown {
  const steps = stepsColumn.safeParse(column).data;
  return (
    steps?.map((step) =>
      step.type === 'waypoint' && step.bookmarkId !== null ? { ...step, pose: null } : step,
    ) ?? column
  );
}

const isReference = (photo: StoredRow): boolean => photo.kind === 'reference';

function authoredOfPhoto(photo: StoredRow): object | null {
  if (isReference(photo)) return omit(photo, ['flags', 'is_searched', 'answer']);
  const { verdict, reading, reading_state: state, note } = photo;
  if (verdict === null && reading === null && state === null && note === '') return null;
  return { verdict, reading, state, note, unit: reading === null ? '' : photo.reading_unit };
}

const keyOf = (row: StoredRow): { id: string; profileId: string } => ({
  id: String(row.id),
  profileId: String(row.profile_id),
});

export const thumbnailOf = (photo: StoredRow): string => thumbnailPath(keyOf(photo));

export const RULES: Record<RecordTable, TableRules> = {
  profiles: {
    noun: 'robot',
    authored: (row) => ({
      ...row,
      settings: settingsColumn.safeParse(row.settings).data ?? row.settings,
    }),
    ownColumns: ['last_used_at'],
  },
  known_maps: { authored: () => null },
  bookmarks: { noun: 'bookmark', authored: (row) => omit(row, ['created_at']) },
  missions: {
    noun: 'mission',
    authored: (row) => ({ ...omit(row, ['updated_at']), steps: authoredSteps(row.steps) }),
  },
  maps: {
    noun: 'map',
    authored: (row) => row,
    file: {
      column: 'cells_file',
      pathOf: (row) => `${mapsFolder(keyOf(row).profileId)}/${row.id}.grid`,
    },
  },
  runs: {
    noun: 'run',
    authored: ({ status, passes, ended_at, end_code }) =>
      end_code === 'imported' || end_code === 'underWay' ? null : { status, passes, ended_at },
    isResult: () => true,
  },
  photos: {
    noun: 'photo',
    authored: authoredOfPhoto,
    isResult: (row) => !isReference(row),
    parent: { table: 'runs', column: 'run_id' },
    lateColumn: 'answer',
    ownColumns: ['thumbnail_path'],
    file: {
      column: 'file_path',
      pathOf: (row) => photoPath(keyOf(row), row.format === 'png' ? 'png' : 'jpeg'),
    },
  },
  dealt_findings: {
    authored: () => null,
    isResult: () => true,
    parent: { table: 'runs', column: 'run_id' },
  },
};

export function ownerColumn(table: RecordTable): string {
  return table === 'profiles' ? 'id' : 'profile_id';
}

/** The columns that never leave this device. */
export function localColumns(table: RecordTable): string[] {
  const { ownColumns = [], file } = RULES[table];
  return file ? [...ownColumns, file.column] : [...ownColumns];
}

export function parentIdOf(table: RecordTable, row: StoredRow): string | null {
  const { parent } = RULES[table];
  return (parent && (row[parent.column] as string | null)) ?? null;
}

export interface Column {
  name: string;
  isText: number;
  isRequired: number;
}

export function listColumns(sql: SqlReader, table: string): Promise<Column[]> {
  const query = `SELECT name, type = 'TEXT' AS isText, "notnull" OR pk AS isRequired
    FROM pragma_table_info(?)`;
  return sql.all(query, [table]);
}
