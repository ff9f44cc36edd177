/* One mission from an export or a backup, from its start to its results, with no screen. */
import { isOurDoing } from '../busy';
import { BRIDGE_HAS_CHANGED } from '../connection';
import { prunePhotoFiles } from '../prunePhotos';
import { getReady } from './getReady';
import { recordMissedStart } from './scheduledStart';
import type { Session } from '../session';
import type { Sessions } from '../sessions';
import { unfinishedRun } from '../startRun';
import { startUnattended } from './startUnattended';
import { importFile } from '../../backup/importFile';
import { archiveFile } from '../../backup/writeArchive';
import { logError } from '../../base/diagnostics';
import { type IncomingFile, type OutgoingFile, safeFileName } from '../../base/files';
import { errorWords, formatBytes } from '../../base/text';
import { waitUntil } from '../../base/time/waiting';
import { listMissionSummaries } from '../../db/missions';
import { findRunSummary } from '../../db/runs';
import { checksum } from '../../merge/versions';
import { readFindings } from '../../mission/findings/needsAttention';
import { summaryOf } from '../../mission/history/totals';
import { isStrandedWithoutScreen } from '../../mission/rules/ownMoves';
import { withPreemptions } from '../../mission/runner/preemption';
import type { Address } from '../../model/address';
import type { WarningCode } from '../../model/consent';
import type { Finding } from '../../model/finding';
import { profileSettingsSchema, type RobotProfile } from '../../model/profile';
import type { RunSummary } from '../../model/runSummary';
import { runPage } from '../../report/page';
import { fileStamp } from '../../report/photoWords';

/** For the robot to stand, or for a Stop to be confirmed. */
const PATIENCE_MS = 8000;
/** The ids of the runs whose results have not been handed over yet, parted by spaces. */
const UNDELIVERED_KEY = 'undelivered run';
const CALLED_OFF = 'It was called off before it began.';

export interface FileRun {
  file: IncomingFile;
  missionName: string;
  /** In place of the file's, for this run alone. */
  address: Partial<Pick<Address, 'host' | 'port'>>;
  accepted: readonly WarningCode[];
  /** Presses Stop, or calls off a run that has not begun. Its reason is stored as the cause. */
  signal: AbortSignal;
  /** Without it, no photo is ever removed. */
  mostPhotoBytes?: number;
  onStart(session: Session): void;
  /** Nothing is left that may be removed. */
  onStorageFull?(words: string): void;
  deliver(results: RunResults): Promise<void>;
}

export interface RunResults {
  summary: RunSummary;
  /** An earlier run, whose program was killed. */
  isLeftOver: boolean;
  /** What the app imports into the same robot. */
  archive: OutgoingFile;
  makeReport(): Promise<OutgoingFile>;
}

export type FileRunResult =
  | { kind: 'notStarted'; message: string }
  /** `faults` are what went wrong apart from the mission's own steps. */
  | { kind: 'ended'; summary: RunSummary; findings: Finding[]; faults: string[] };

function pickMission(missions: readonly { id: string; name: string }[], typed: string): string {
  const alike = missions.filter(
    ({ name }) => name.localeCompare(typed.trim(), 'en', { sensitivity: 'accent' }) === 0,
  );
  const [mission, twin] = alike.length > 1 ? alike.filter(({ name }) => name === typed) : alike;
  if (mission && !twin) return mission.id;
  if (alike.length > 0)
    throw new Error(`Several missions are named “${typed}”. Rename one, and export again.`);
  const names = missions.map(({ name }) => `“${name}”`).join(', ');
  throw new Error(`This file has no mission “${typed}”. It has ${names || 'none'}.`);
}

function atAddress(profile: RobotProfile, { host, port }: FileRun['address']): RobotProfile {
  if (host === undefined && port === undefined) return profile;
  // Another host is not behind the same proxy.
  const direct = host === undefined ? {} : { host, secure: false, path: '' };
  const settings = profileSettingsSchema.safeParse({
    ...profile,
    ...direct,
    port: port ?? profile.port,
  });
  if (!settings.success) throw new Error(`${host}: ${settings.error.issues[0]?.message}.`);
  return { ...profile, ...settings.data, isDemo: false };
}

async function readUndelivered({ keyValues }: Sessions): Promise<string[]> {
  return (await keyValues.getItem(UNDELIVERED_KEY))?.split(' ').filter(Boolean) ?? [];
}

/** Never rejects: a note that cannot be kept is no reason to give up a run. */
async function noteDelivery(
  sessions: Sessions,
  runId: string,
  state: 'owed' | 'done',
): Promise<void> {
  try {
    const others = (await readUndelivered(sessions)).filter((id) => id !== runId);
    const owed = state === 'owed' ? [...others, runId] : others;
    await sessions.keyValues.setItem(UNDELIVERED_KEY, owed.join(' '));
  } catch (error) {
    logError('storage', 'note the run', error);
  }
}

/** Gives the reason where that fails. A later run tries again, and is not held up by it. */
async function deliverResults(
  sessions: Sessions,
  { deliver }: FileRun,
  summary: RunSummary,
  isLeftOver: boolean,
): Promise<string | null> {
  const { storage } = sessions;
  // A clock can be set back, and an hour comes twice when summer time ends.
  const { missionName, startedAt, id } = summary;
  const name = `${safeFileName(missionName)} ${fileStamp(startedAt)} ${checksum(id)}`;
  const makeReport = async (): Promise<OutgoingFile> => ({
    ...(await runPage(storage, id)),
    name: `${name}.html`,
  });
  const archive = archiveFile(storage, name, {
    profileId: summary.profileId,
    extent: { runId: summary.id },
  });
  try {
    await deliver({ summary, isLeftOver, archive, makeReport });
    await noteDelivery(sessions, summary.id, 'done');
    return null;
  } catch (error) {
    return `The results of ${name} could not be written: ${errorWords(error)}`;
  }
}

/** Ending a killed run cancels the goal that it left on the robot. */
async function closeEarlierRuns(
  sessions: Sessions,
  { runner, storage }: Session,
  run: FileRun,
): Promise<(string | null)[]> {
  await runner.stored();
  runner.abort('killed');
  await runner.stored();
  const killed = runner.run.getState();
  if (killed) await noteDelivery(sessions, killed.plan.id, 'owed');
  const losses: (string | null)[] = [];
  for (const runId of await readUndelivered(sessions)) {
    const summary = await findRunSummary(storage.db, runId);
    if (summary) losses.push(await deliverResults(sessions, run, summary, true));
  }
  return losses;
}

interface Chosen {
  profile: RobotProfile;
  missionId: string;
}

async function choose({ storage }: Sessions, run: FileRun): Promise<Chosen> {
  const { profile } = await importFile(storage, run.file, { follows: true });
  const missions = await listMissionSummaries(storage.db, profile.id);
  return { profile, missionId: pickMission(missions, run.missionName) };
}

async function start(
  sessions: Sessions,
  run: FileRun,
  { profile, missionId }: Chosen,
): Promise<{ session: Session; earlierLosses: (string | null)[] }> {
  const { accepted, signal } = run;
  await sessions.switchTo(atAddress(profile, run.address));
  const session = sessions.current.getState()!;
  return withPreemptions(session.robot, async (preemptions) => {
    const earlierLosses = await closeEarlierRuns(sessions, session, run);
    if (accepted.includes(BRIDGE_HAS_CHANGED)) session.robot.connection.noteBridgeChanged();
    await getReady(session, sessions.keyValues, signal);
    if (signal.aborted) throw new Error(`${CALLED_OFF} ${errorWords(signal.reason)}`);
    if (preemptions[0]) throw new Error(CALLED_OFF);
    const consent = { codes: accepted, mapId: null };
    const result = await startUnattended(session, { missionId, consent, signal });
    if (result.kind === 'started') return { session, earlierLosses };
    const codes = result.unaccepted?.join(' ');
    throw new Error(
      codes ? `${result.message} To start all the same, add --accept ${codes}` : result.message,
    );
  });
}

/** Gives the reason where the robot was not seen to stop. */
async function seeThrough(session: Session, signal: AbortSignal): Promise<string | null> {
  const { robot, runner, busy, storage } = session;
  const { clock } = storage;
  await waitUntil(clock, { signal }, () => {
    const run = unfinishedRun(session);
    return !run || isStrandedWithoutScreen(run, runner.now());
  });
  if (signal.aborted && unfinishedRun(session)) {
    runner.abort('signal', errorWords(signal.reason));
    robot.motion.stop();
  } else runner.abort('nobodyToAsk');
  const patiently = { timeoutMs: PATIENCE_MS };
  await waitUntil(clock, patiently, () => robot.motion.stopState.getState() !== 'stopping');
  await waitUntil(clock, patiently, () => !isOurDoing(busy.getState()));
  return isOurDoing(busy.getState())
    ? 'The robot was not seen to stop. It may still be moving.'
    : null;
}

/** It goes to the phone like any other night. */
async function recordRefusal(
  sessions: Sessions,
  run: FileRun,
  { profile, missionId }: Chosen,
  why: string,
): Promise<void> {
  const { storage } = sessions;
  const summary = await recordMissedStart(
    { storage, profile },
    missionId,
    storage.clock.now(),
    why,
  );
  if (!summary) return;
  await noteDelivery(sessions, summary.id, 'owed');
  await deliverResults(sessions, run, summary, false);
}

/** A photo has its copy in the ZIP of its run. Gives the reason where the limit is not met. */
async function makeRoom(
  sessions: Sessions,
  profileId: string,
  mostBytes: number,
): Promise<string | null> {
  const owed = await readUndelivered(sessions);
  const fits = await prunePhotoFiles(
    sessions.storage,
    profileId,
    mostBytes,
    ({ runId }) => runId !== null && !owed.includes(runId),
  );
  return fits ? null : `The photos that have to be kept take more than ${formatBytes(mostBytes)}.`;
}

/** Never rejects, and leaves no session open. */
export async function runFromFile(sessions: Sessions, run: FileRun): Promise<FileRunResult> {
  const chosen = await choose(sessions, run).catch(errorWords);
  if (typeof chosen === 'string') return { kind: 'notStarted', message: chosen };
  const started = await start(sessions, run, chosen).catch(errorWords);
  if (typeof started === 'string') {
    await sessions.switchTo(null);
    await recordRefusal(sessions, run, chosen, started).catch((error: unknown) =>
      logError('storage', 'record the refusal', error),
    );
    return { kind: 'notStarted', message: started };
  }
  const { session, earlierLosses } = started;
  const { plan } = session.runner.run.getState()!;
  const noted = noteDelivery(sessions, plan.id, 'owed');
  run.onStart(session);
  const doubt = await seeThrough(session, run.signal);
  const summary = summaryOf(session.runner.run.getState()!);
  await Promise.all([sessions.switchTo(null), noted]);
  const loss = await deliverResults(sessions, run, summary, false);
  const excess =
    run.mostPhotoBytes === undefined
      ? null
      : await makeRoom(sessions, plan.profileId, run.mostPhotoBytes).catch(errorWords);
  if (excess) run.onStorageFull?.(excess);
  return {
    kind: 'ended',
    summary,
    findings: await readFindings(sessions.storage.db, plan.id).catch(() => []),
    faults: [doubt, ...earlierLosses, loss, excess].filter((fault) => fault !== null),
  };
}
