/* Starting a run with nobody to ask, on consent that was given beforehand. */
import { homeFor } from '../home';
import { wholeRun } from '../missions';
import type { ScheduleEntry } from './scheduleStore';
import type { Live } from '../../base/live';
import { ONLY_BY_TAP } from '../../mission/interlock';
import type { RunRequest } from '../../mission/plan';
import { refusalWords } from '../../mission/preflight/noticeWords';
import { runPreflight } from '../../mission/preflight/preflight';
import { consentTo, isAcceptable, type Notice } from '../../mission/preflight/warnings';
import { withPreemptions } from '../../mission/runner/preemption';
import type { Runner, StartResult } from '../../mission/runner/runner';
import { type Consent, NO_CONSENT, type WarningCode } from '../../model/consent';
import { refused } from '../checked';
import type { LocalSession } from '../localSession';

interface UnattendedStart {
  missionId: string;
  consent: Consent;
  /** A device that slept on the way to the start must not make it on waking. */
  latestAt?: number;
  signal: AbortSignal;
}

/** `unaccepted` are the warnings that held the start up, and that could be agreed to beforehand. */
export type UnattendedResult = StartResult & { unaccepted?: readonly WarningCode[] };

const isAcceptableAhead = (notice: Notice): boolean =>
  isAcceptable(notice) && !ONLY_BY_TAP.includes(notice.code);

/** Null where the mission has been deleted. */
export async function unattendedRequest(
  session: LocalSession,
  missionId: string,
  consent: Consent,
): Promise<RunRequest | null> {
  const request = await wholeRun(session, missionId);
  const home = request && (await homeFor(session, request.mission));
  return request && { ...request, home, consent, isUnattended: true };
}

/** What has to be agreed to as a schedule is armed. With no link, nothing can be checked. */
export async function warningsForSchedule(
  session: LocalSession,
  missionId: string,
): Promise<{ warnings: Notice[]; consent: Consent }> {
  const request = await unattendedRequest(session, missionId, NO_CONSENT);
  if (!request || session.robot.connection.status.getState() !== 'connected')
    return { warnings: [], consent: NO_CONSENT };
  const { notices, consent } = await runPreflight(session, { ...request, isUnattended: false });
  const warnings = notices.filter(isAcceptableAhead);
  return { warnings, consent: consentTo(warnings, consent.mapId) };
}

export function startUnattended(
  session: LocalSession,
  { missionId, consent, latestAt = Infinity, signal }: UnattendedStart,
): Promise<UnattendedResult> {
  return withPreemptions(session.robot, async (preemptions) => {
    await session.robot.doze.wake();
    const request = await unattendedRequest(session, missionId, consent);
    if (!request) return refused('The mission has been deleted.');
    const { notices, refusals } = await runPreflight(session, request);
    if (signal.aborted || preemptions[0]) return refused('It was called off before it began.');
    if (session.storage.clock.now() > latestAt)
      return refused('The app was asleep, or its clock jumped.');
    const against = [...refusals, ...notices.filter(isAcceptable)];
    if (against.length === 0) return session.runner.start(request);
    const { codes: unaccepted } = consentTo(against.filter(isAcceptableAhead), null);
    return { ...refused(refusalWords(against)), unaccepted };
  });
}

/** A schedule's consent lasts while it is armed. */
export function withdrawConsentOnDisarm(
  schedules: Live<readonly ScheduleEntry[]>,
  runner: Runner,
): void {
  const isArmed = (entries: readonly ScheduleEntry[]): boolean =>
    entries.some(
      ({ missionId, nextAt }) =>
        nextAt !== null && missionId === runner.run.getState()?.plan.missionId,
    );
  schedules.subscribe((now, before) => {
    if (isArmed(before) && !isArmed(now)) runner.withdrawConsent();
  });
}
