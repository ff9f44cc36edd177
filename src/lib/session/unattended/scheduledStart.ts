/* One start that has fallen due: it becomes a run, or a record of why it could not. */
import type { ArmedEntry } from './scheduleStore';
import type { LocalSession } from '../localSession';
import { unfinishedRun } from '../startRun';
import { startUnattended, unattendedRequest } from './startUnattended';
import { logEvent } from '../../base/diagnostics';
import { clamp } from '../../base/geometry/pose';
import { waitUntil } from '../../base/time/waiting';
import { findMission } from '../../db/missions';
import { updateRun } from '../../db/runUpdates';
import { endedRun } from '../../mission/history/totals';
import { refusalWords } from '../../mission/preflight/noticeWords';
import { COUNTDOWN_MS, type CountdownEnd } from '../../mission/runner/countdown';
import type { RunPlan } from '../../model/run';
import type { RunSummary } from '../../model/runSummary';

/** For a start that was begun late, its countdown and a slow preflight. */
const STARTS_WITHIN_MS = 90_000;

const CALLED_OFF: Record<Exclude<CountdownEnd, 'passed'>, string> = {
  canceled: 'It was canceled during the countdown.',
  withdrawn: 'The schedule was changed or switched off.',
  otherDriver: refusalWords([{ code: 'notAtRest' }]),
  stop: 'Stop was pressed.',
  stick: 'Someone took the stick.',
  goal: 'Someone sent a goal.',
  leftScreen: 'The app left the screen.',
};

/** Gives the reason where it did not start. */
export async function tryScheduledStart(
  session: LocalSession,
  { missionId, consent, nextAt }: ArmedEntry,
  signal: AbortSignal,
): Promise<string | null> {
  const { clock } = session.storage;
  const request = await unattendedRequest(session, missionId, consent);
  if (!request) return 'The mission has been deleted.';
  const obstacle = (): string => {
    const other = unfinishedRun(session);
    if (other) return `${other.plan.mission.name} was not finished.`;
    return refusalWords(session.runner.objectionsTo(request));
  };
  // What clears before the start's own time only puts its countdown off.
  const timeoutMs = clamp(nextAt - clock.now(), 0, COUNTDOWN_MS);
  await waitUntil(clock, { timeoutMs, signal }, () => obstacle() === '');
  const why = obstacle();
  if (why) return why;
  const end = await session.countdown.run(`${request.mission.name} starts`, signal);
  if (end !== 'passed') return CALLED_OFF[end];
  const result = await startUnattended(session, {
    missionId,
    consent,
    signal,
    latestAt: nextAt + STARTS_WITHIN_MS,
  });
  return result.kind === 'refused' ? result.message : null;
}

/** It is kept as a run that did nothing, so that it shows among the mission's results. */
export async function recordMissedStart(
  { storage: { db, newId }, profile }: Pick<LocalSession, 'storage' | 'profile'>,
  missionId: string,
  at: number,
  why: string,
): Promise<RunSummary | null> {
  logEvent('run', `A start was missed: ${why}`);
  const mission = await findMission(db, missionId);
  if (!mission) return null;
  const plan: RunPlan = {
    id: newId(),
    profileId: profile.id,
    missionId,
    mission,
    scope: { kind: 'whole' },
    startedAt: at,
    home: null,
    isUnattended: true,
  };
  const change = endedRun(plan, [], { status: 'aborted', endCode: 'notStarted', endMessage: why });
  await updateRun(db, { runId: plan.id, seen: { at, wallAt: at }, trail: [], change });
  return change.summary;
}
