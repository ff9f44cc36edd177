/* Records that two devices changed, each unaware of the other. Both versions stay until a person picks. */
import { type HeldRecord, readHeld, versionsOf } from './heldRecords';
import { holdVersions } from './holdVersions';
import { parentIdOf, RECORD_TABLES, type RecordTable, RULES } from './recordTables';
import { differenceWords, recordTitle } from './recordWords';
import { followMergedBookmarks } from './settleRecords';
import { withStamps } from './stampChanges';
import { DELETED, digestOf, historyAfter, type Version } from './versions';
import { type Database, listValues, RECORD_KINDS, type SqlReader } from '../db/database';

export interface Conflict {
  profileId: string;
  table: RecordTable;
  id: string;
  noun: string;
  title: string;
  /** The one in use comes first. */
  choices: { digest: string; lines: string[] }[];
}

/** One that waits for a deleted run is as good as deleted. */
function choicesOf(table: RecordTable, held: HeldRecord): Map<string, Version> {
  const choices = new Map<string, Version>();
  for (const version of [held.shown ?? { history: [], row: null }, ...held.spares]) {
    const digest = digestOf(table, version.row);
    if (!choices.has(digest)) choices.set(digest, version);
  }
  return choices;
}

/** Leaves out one whose run has yet to come, or may be brought back. */
const LISTED = `SELECT DISTINCT id FROM spare_versions AS spare WHERE table_name = ? AND (
  parent_id IS NULL OR EXISTS (
    SELECT 1 FROM record_versions WHERE table_name = ? AND id = spare.parent_id AND (
      digest <> '${DELETED}' OR NOT EXISTS (SELECT 1 FROM spare_versions
        WHERE table_name = record_versions.table_name AND id = spare.parent_id AND content IS NOT NULL)
    )
  )
) ORDER BY id`;

export async function listConflicts(sql: SqlReader): Promise<Conflict[]> {
  const conflicts: Conflict[] = [];
  for (const table of RECORD_TABLES) {
    const { noun, parent } = RULES[table];
    const ids = noun ? await listValues(sql, LISTED, [table, parent?.table ?? null]) : [];
    for (const held of ids.length > 0 ? await readHeld(sql, table, ids) : []) {
      const choices = [...choicesOf(table, held)];
      if (choices.length < 2) continue;
      const rows = choices.map(([, { row }]) => row);
      const lines = differenceWords(table, rows);
      conflicts.push({
        profileId: held.profileId!,
        table,
        id: held.id,
        noun: noun!,
        title: recordTitle(
          table,
          rows.find((row) => row)!,
        ),
        choices: choices.map(([digest], index) => ({ digest, lines: lines[index]! })),
      });
    }
  }
  return conflicts;
}

/** A photo that is kept though its run was deleted stands by itself. */
async function standingAlone(
  sql: SqlReader,
  table: RecordTable,
  chosen: Version,
): Promise<Version> {
  const { parent } = RULES[table];
  const parentId = chosen.row && parentIdOf(table, chosen.row);
  if (!parent || parentId === null) return chosen;
  const [held] = await readHeld(sql, parent.table, [parentId]);
  return held?.shown?.row ? chosen : { ...chosen, row: { ...chosen.row, [parent.column]: null } };
}

export interface Decision {
  conflict: Conflict;
  digest: string;
}

/** The chosen version replaces the others, on every device that hears of it. */
export function decideConflicts(db: Database, decisions: readonly Decision[]): Promise<void> {
  return withStamps(db, RECORD_KINDS, async (sql) => {
    for (const { conflict, digest } of decisions) {
      const { table, id, profileId } = conflict;
      const [before] = await readHeld(sql, table, [id]);
      const chosen = choicesOf(table, before!).get(digest);
      if (!chosen || before!.spares.length === 0) continue;
      const history = historyAfter(versionsOf(before!), digest);
      const version = await standingAlone(sql, table, { ...chosen, history });
      await holdVersions(sql, table, profileId, [{ before: before!, versions: [version] }]);
    }
    for (const profileId of new Set(decisions.map(({ conflict }) => conflict.profileId)))
      await followMergedBookmarks(sql, profileId);
  });
}
