/* The one way in for records from another device, whether a file brings them or a link. */
import {
  type HeldRecord,
  type Holding,
  lastChangeNumber,
  readHeld,
  versionsOf,
} from './heldRecords';
import { holdVersions, type Outcome } from './holdVersions';
import type { ChangePage } from './readChanges';
import { RECORD_TABLES, type RecordTable, RULES } from './recordTables';
import { followMergedBookmarks, numberTwins } from './settleRecords';
import { withStamps } from './stampChanges';
import {
  descendsFrom,
  digestOf,
  historyAfter,
  joinVersions,
  leadingVersion,
  type RecordChange,
  type Version,
} from './versions';
import { type Database, IN_LIST, listValues, RECORD_KINDS, type SqlWriter } from '../db/database';

export type RecordCounts = Partial<Record<RecordTable, number>>;

export interface MergeTally {
  added: RecordCounts;
  changed: RecordCounts;
  removed: RecordCounts;
  /** Left out, since they were deleted here. */
  deletedHere: RecordCounts;
  /** Settings, places and missions that were left out, since they were changed here afterwards. */
  newerHere: RecordCounts;
}

export interface MergeOptions {
  /** What the user has asked to have back as the other side has it. */
  restores?: readonly ('deletedHere' | 'newerHere')[];
  /** For an older release's records, which cannot say what they came from: a tie shows this device's. */
  isUnversioned?: boolean;
  /**
   * For a store that only runs what a file says: the setup becomes the other side's, whatever it
   * was, and no result is deleted.
   */
  follows?: boolean;
}

/** Why the leading version that came is of no use here, if it is not. */
function outdatedAs(
  table: RecordTable,
  { shown }: HeldRecord,
  version: Version,
): 'deletedHere' | 'newerHere' | null {
  if (!shown || !version.row || !descendsFrom(shown, version)) return null;
  if (!shown.row) return 'deletedHere';
  const isPlanned = !RULES[table].isResult?.(version.row);
  return isPlanned && digestOf(table, shown.row) !== digestOf(table, version.row)
    ? 'newerHere'
    : null;
}

function keepingShown(table: RecordTable, { shown }: HeldRecord, versions: Version[]): Version[] {
  if (!shown?.row || !versions.includes(shown) || leadingVersion(versions) === shown)
    return versions;
  const ahead = { ...shown, history: historyAfter([shown], digestOf(table, shown.row)) };
  return joinVersions(versions, [ahead]);
}

function filledIn(table: RecordTable, kept: Version[], known: readonly Version[]): Version[] {
  const { lateColumn } = RULES[table];
  const value = lateColumn && known.find(({ row }) => row?.[lateColumn])?.row?.[lateColumn];
  if (!lateColumn || !value) return kept;
  return kept.map((version) =>
    version.row?.[lateColumn] === null
      ? { ...version, row: { ...version.row, [lateColumn]: value } }
      : version,
  );
}

function effectOf(table: RecordTable, { before, shown }: Holding): keyof MergeTally | null {
  const [was, is] = [before.shown?.row ?? null, shown?.row ?? null];
  if (!was || !is) return (is && 'added') ?? (was && 'removed');
  return digestOf(table, was) === digestOf(table, is) ? null : 'changed';
}

/** They leave no deletion behind, since nobody deleted them. */
async function forgetOthers(
  sql: SqlWriter,
  profileId: string,
  takenKeys: ReadonlySet<string>,
): Promise<void> {
  for (const table of ['bookmarks', 'missions']) {
    const query = `SELECT id FROM ${table} WHERE profile_id = ?`;
    const ids = await listValues(sql, query, [profileId]);
    const others = [JSON.stringify(ids.filter((id) => !takenKeys.has(`${table} ${id}`)))];
    await sql.run(`DELETE FROM ${table} WHERE id ${IN_LIST}`, others);
    for (const versions of ['record_versions', 'spare_versions'])
      await sql.run(
        `DELETE FROM ${versions} WHERE table_name = '${table}' AND id ${IN_LIST}`,
        others,
      );
  }
}

export interface Merge {
  /** They have been through `changeParser`. They can come in any order, but for the robot's own. */
  take(changes: readonly RecordChange[]): Promise<void>;
  end(): Promise<void>;
  tally: MergeTally;
}

/** Inside `withStamps`. */
export async function startMerge(
  sql: SqlWriter,
  profileId: string,
  { restores = [], isUnversioned = false, follows = false }: MergeOptions = {},
): Promise<Merge> {
  const tally: MergeTally = { added: {}, changed: {}, removed: {}, deletedHere: {}, newerHere: {} };
  const [lastOwnPhoto = 0] = await listValues<number>(sql, 'SELECT max(rowid) FROM photos');

  const takenKeys = follows ? new Set<string>() : null;

  function count(effect: keyof MergeTally | null, table: RecordTable): void {
    if (effect && RULES[table].noun) tally[effect][table] = (tally[effect][table] ?? 0) + 1;
  }

  function outcomeOf(table: RecordTable, before: HeldRecord, incoming: Version[]): Outcome | null {
    const held = versionsOf(before);
    const theirs = leadingVersion(incoming);
    const outdated = outdatedAs(table, before, theirs);
    if (outdated && restores.includes(outdated)) {
      const replaced = held.filter((version) => version === before.shown || !version.row);
      const history = historyAfter(replaced, digestOf(table, theirs.row));
      return { before, versions: joinVersions(held, [{ ...theirs, history }]) };
    }
    count(outdated, table);
    const joined = joinVersions(held, incoming);
    const kept = isUnversioned ? keepingShown(table, before, joined) : joined;
    const versions = filledIn(table, kept, [...held, ...incoming]);
    return versions.every((version) => held.includes(version)) ? null : { before, versions };
  }

  function followedOutcomeOf(
    table: RecordTable,
    before: HeldRecord,
    incoming: Version[],
  ): Outcome | null {
    const theirs = leadingVersion(incoming).row;
    const row = theirs ?? before.shown?.row;
    if (row && !RULES[table].isResult?.(row)) return { before, versions: incoming };
    return theirs && outcomeOf(table, before, incoming);
  }

  /** The photos that were here were cropped and read by the subject and dial that were here. */
  async function searchAgainFor({ before, shown }: Holding): Promise<void> {
    const row = shown?.row ?? before.shown?.row;
    const isSame = (column: string): boolean =>
      shown?.row?.[column] === before.shown?.row?.[column];
    if (row?.kind !== 'reference' || ['subject_box', 'dial'].every(isSame)) return;
    await sql.run(
      `UPDATE photos SET is_searched = 0
       WHERE profile_id = ? AND step_id = ? AND kind = 'step' AND rowid <= ?`,
      [profileId, row.step_id ?? null, lastOwnPhoto],
    );
  }

  async function takeTable(table: RecordTable, changes: readonly RecordChange[]): Promise<void> {
    const held = await readHeld(
      sql,
      table,
      changes.map(({ id }) => id),
    );
    const outcomes = held.flatMap((before, index) => {
      if ((before.profileId ?? profileId) !== profileId)
        throw new Error(`Some of its ${table} belong to another robot on this device.`);
      const { versions } = changes[index]!;
      takenKeys?.add(`${table} ${before.id}`);
      return (follows ? followedOutcomeOf : outcomeOf)(table, before, versions) ?? [];
    });
    for (const holding of await holdVersions(sql, table, profileId, outcomes)) {
      count(effectOf(table, holding), table);
      if (table === 'photos') await searchAgainFor(holding);
    }
  }

  return {
    tally,
    async take(changes) {
      for (const table of RECORD_TABLES) {
        const ofTable = changes.filter((change) => change.table === table);
        if (ofTable.length > 0) await takeTable(table, ofTable);
      }
    },
    async end() {
      if (takenKeys) await forgetOthers(sql, profileId, takenKeys);
    },
  };
}

export interface MergedPage {
  tally: MergeTally;
  /** This device's last change number, on either side of the merge. */
  numbers: { before: number; after: number };
}

/** One page that `changeParser` has read, all or nothing. Taking it twice does no harm. */
export function mergeChanges(
  db: Database,
  profileId: string,
  { changes, isLast }: Pick<ChangePage, 'changes' | 'isLast'>,
): Promise<MergedPage> {
  return withStamps(db, RECORD_KINDS, async (sql) => {
    const before = await lastChangeNumber(sql);
    const merge = await startMerge(sql, profileId);
    await merge.take(changes);
    if (isLast) {
      await followMergedBookmarks(sql, profileId);
      await numberTwins(sql, profileId);
    }
    return { tally: merge.tally, numbers: { before, after: await lastChangeNumber(sql) } };
  });
}
