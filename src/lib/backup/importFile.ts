/* Files first, then every record in one transaction. Until that commits, the files can be taken back. */
import { copyFiles, missingOf, undoUnfinishedImport } from './incomingFiles';
import { openSource, type Source } from './openSource';
import { logError, logEvent } from '../base/diagnostics';
import { folderOf, type IncomingFile, profileFolder } from '../base/files';
import type { Pose2D } from '../base/geometry/pose';
import type { OnProgress } from '../base/time/progress';
import { damagedZipError } from '../base/zip/readZip';
import { countRows, RECORD_KINDS, type SqlWriter } from '../db/database';
import { listPlaces, movePlaces } from '../db/places';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import { type Conflict, listConflicts } from '../merge/conflicts';
import { lastChangeNumber, readHeld, versionsOf } from '../merge/heldRecords';
import { type MergeOptions, type MergeTally, startMerge } from '../merge/mergeChanges';
import { changeParser } from '../merge/parseChanges';
import { readChanges } from '../merge/readChanges';
import { RULES, thumbnailOf } from '../merge/recordTables';
import { recordTitle } from '../merge/recordWords';
import { followMergedBookmarks, numberRobot, numberTwins } from '../merge/settleRecords';
import { stampChanges, withStamps } from '../merge/stampChanges';
import { joinVersions, type RecordChange } from '../merge/versions';
import type { Place } from '../model/place';
import type { RobotProfile } from '../model/profile';

export interface ImportOptions extends Pick<MergeOptions, 'restores' | 'follows'> {
  onProgress?: OnProgress;
}

export interface ImportReport extends MergeTally {
  profile: RobotProfile;
  newFileCount: number;
  /** The titles of the photos and maps whose files are neither in the archive nor here. */
  missing: string[];
  /** How many records it has given a further version to pick from. */
  conflictCount: number;
}

/** The part of the bar that each stage fills. */
const STAGES = {
  load: [0, 0.1],
  check: [0.1, 0.2],
  copy: [0.2, 0.85],
  merge: [0.85, 1],
} as const;

type EachPage = (
  take: (changes: RecordChange[]) => Promise<void>,
  onProgress: OnProgress,
) => Promise<void>;

/** What a run's ZIP has to say to a device that has its robot. */
const isOfRun = ({ table }: RecordChange): boolean => !!RULES[table].isResult || !RULES[table].noun;

async function pagesOf(
  { db, profileId }: Source,
  isTaken: (change: RecordChange) => boolean,
  onProgress: OnProgress,
): Promise<EachPage> {
  await stampChanges(db, () => onProgress(0));
  if ((await countRows(db, 'profiles WHERE id = ?', [profileId])) === 0)
    throw damagedZipError('it has no robot');
  const [parse, total] = [await changeParser(db, profileId), await lastChangeNumber(db)];
  return async (take, onPage) => {
    for (let since = 0, isLast = false; !isLast;) {
      await onPage(since / total);
      const page = parse(await readChanges(db, profileId, since));
      await take(page.changes.filter(isTaken));
      ({ until: since, isLast } = page);
    }
  };
}

/** Of the records that will be here after the merge. Reading them all also checks them all. */
async function findNewFiles(
  { db, files }: Storage,
  { archive, profileId }: Source,
  eachPage: EachPage,
  takesAll: boolean,
  onProgress: OnProgress,
): Promise<{ paths: string[]; missing: string[] }> {
  // The map last seen has no record.
  const wanted = [...(archive?.files.keys() ?? [])].filter(
    (path) => folderOf(path) === profileFolder(profileId),
  );
  const absentTitles = new Map<string, string>();
  await eachPage(async (changes) => {
    for (const table of ['maps', 'photos'] as const) {
      const ofTable = changes.filter((change) => change.table === table);
      const ids = ofTable.map(({ id }) => id);
      for (const [index, held] of (await readHeld(db, table, ids)).entries()) {
        const kept = joinVersions(takesAll ? [] : versionsOf(held), ofTable[index]!.versions);
        const row = kept.find((version) => version.row)?.row;
        if (!row || row.profile_id !== profileId) continue;
        const path = RULES[table].file!.pathOf(row);
        if (!archive?.files.has(path)) absentTitles.set(path, recordTitle(table, row));
        wanted.push(path);
        if (archive?.files.has(thumbnailOf(row))) wanted.push(thumbnailOf(row));
      }
    }
  }, onProgress);
  const notHere = [...(await missingOf(files, wanted))];
  return {
    paths: notHere.filter((path) => !absentTitles.has(path)),
    missing: notHere.flatMap((path) => absentTitles.get(path) ?? []),
  };
}

async function claimFiles(sql: SqlWriter, profileId: string): Promise<void> {
  const [start, end] = thumbnailOf({ id: '*', profile_id: profileId }).split('*');
  await sql.run(
    `UPDATE photos SET thumbnail_path = ?1 || id || ?2 WHERE id IN (
       SELECT replace(replace(path, ?1, ''), ?2, '') FROM incoming_files WHERE instr(path, ?1) = 1
     )`,
    [start!, end!],
  );
  await sql.run('DELETE FROM incoming_files');
  // A deletion that was cut short must not be finished on what has come back.
  await sql.run('DELETE FROM deleted_profiles WHERE id = ?', [profileId]);
}

/** A place whose file names no map stays on the one that it was first run on. */
function keepMapsOf(sql: SqlWriter, profileId: string, earlier: readonly Place[]): Promise<void> {
  const keyOf = ({ x, y, theta, frame }: Pose2D): string => [x, y, theta, frame].join();
  const poses = new Map(earlier.map(({ pose }) => [keyOf(pose), pose]));
  return movePlaces(sql, profileId, (pose) =>
    pose.mapId ? null : (poses.get(keyOf(pose)) ?? null),
  );
}

const choicesKey = ({ id, choices }: Conflict): string =>
  [id, ...choices.map(({ digest }) => digest).sort()].join();

async function importSource(
  storage: Storage,
  source: Source,
  { restores, follows }: ImportOptions,
  during: (stage: keyof typeof STAGES) => OnProgress,
): Promise<ImportReport> {
  const { db } = storage;
  const { profileId, archive, isUnversioned } = source;
  const joins = !follows && (await countRows(db, 'profiles WHERE id = ?', [profileId])) > 0;
  const isTaken = joins && archive?.manifest.isPartial ? isOfRun : () => true;
  await stampChanges(db, () => during('check')(0));
  const eachPage = await pagesOf(source, isTaken, during('check'));
  const takesAll = !!(restores ?? follows);
  const { paths, missing } = await findNewFiles(
    storage,
    source,
    eachPage,
    takesAll,
    during('check'),
  );
  if (archive) await copyFiles(storage, archive, paths, during('copy'));

  return withStamps(db, RECORD_KINDS, async (sql) => {
    const known = new Set((await listConflicts(sql)).map(choicesKey));
    const earlierPlaces = follows ? await listPlaces(sql, profileId) : [];
    const merge = await startMerge(sql, profileId, { restores, follows, isUnversioned });
    await eachPage(merge.take, during('merge'));
    await merge.end();
    await claimFiles(sql, profileId);
    if (follows) await keepMapsOf(sql, profileId, earlierPlaces);
    await followMergedBookmarks(sql, profileId);
    if (joins) await numberTwins(sql, profileId);
    await numberRobot(sql, profileId);
    const profile = await findProfile(sql, profileId);
    if (!profile)
      throw new Error('This robot is damaged on this device. Delete it, and import again.');
    const conflicts = (await listConflicts(sql)).filter((one) => !known.has(choicesKey(one)));
    const counts = { newFileCount: paths.length, conflictCount: conflicts.length };
    return { ...merge.tally, ...counts, profile, missing };
  });
}

/** An export, a backup or a run's ZIP, of any release. All or nothing. */
export async function importFile(
  storage: Storage,
  file: IncomingFile,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const during =
    (stage: keyof typeof STAGES): OnProgress =>
    async (done) => {
      const [from, to] = STAGES[stage];
      await options.onProgress?.(from + (to - from) * done);
    };
  try {
    const report = await storage.withScratch(async (scratch) => {
      const source = await openSource(storage, scratch, file, !!options.follows, during('load'));
      return importSource(storage, source, options, during);
    });
    logEvent('storage', `Imported a robot with ${report.newFileCount} new files`);
    return report;
  } catch (error) {
    await undoUnfinishedImport(storage).catch((cause: unknown) =>
      logError('storage', 'undo an import', cause),
    );
    throw error;
  }
}
