/* A run with nobody to ask: when it may start, and when a paused one goes on by itself. */
import { refused } from './checked';
import { homeFor } from './home';
import { wholeRun } from './missions';
import type { Session } from './session';
import { checkRun, unfinishedRun } from './startRun';
import type { Unsubscribe } from '../base/time/clock';
import { sleep } from '../base/time/waiting';
import { aloneStep, hasWaitedTooLong } from '../mission/rules/alone';
import type { StartResult } from '../mission/runner/runner';
import type { Run } from '../mission/state';
import { seeDock } from '../mission/steps/homeLeg';
import type { Home } from '../model/home';

const LOOK_MS = 1000;
const WAIT_MS = 60_000;

export const NOT_AT_REST = 'The robot is not at rest. Someone else may be driving.';

/** Why the robot must not set off by itself now. */
export function obstacleTo({ robot, busy }: Session, home: Home | null): string | null {
  if (!robot.isInForeground.getState()) return 'The app was not on the screen.';
  if (robot.connection.status.getState() !== 'connected') return 'The robot was not connected.';
  // That is a step of the run itself, which the pause has left to finish.
  if (busy.getState() !== null && busy.getState() !== 'run') return NOT_AT_REST;
  if (robot.power.contact(home) === 'cable') {
    return 'The robot is charging, and not on the dock of its Home. It may be on a cable.';
  }
  return null;
}

function isDue({ robot, runner }: Session, { plan: { home }, state: { pause } }: Run): boolean {
  if (pause?.reason !== 'charging') return pause !== null && runner.now() - pause.at >= WAIT_MS;
  const isCharged = (runner.chargePercent.getState() ?? 0) >= (home?.chargedPercent ?? Infinity);
  return isCharged && seeDock(robot, home) !== 'off';
}

async function attendPause(session: Session, signal: AbortSignal): Promise<void> {
  const { runner, countdown, storage } = session;
  while (await sleep(storage.clock, LOOK_MS, signal)) {
    const run = unfinishedRun(session);
    const step = run && aloneStep(run);
    if (!run || !step) return;
    if (hasWaitedTooLong(run, runner.now())) return runner.abort('nobodyToAsk');
    if (!isDue(session, run)) continue;
    if (step === 'end') runner.goOnAlone();
    if (step === 'end' || obstacleTo(session, run.plan.home)) continue;
    const what = `${run.plan.mission.name} ${step === 'resume' ? 'goes on' : 'goes home'}`;
    const end = await countdown.run(what, signal);
    if (end === 'canceled') return runner.pause();
    const isStillDue = isDue(session, run) && !obstacleTo(session, run.plan.home);
    if (end === 'passed' && isStillDue && !signal.aborted) runner.goOnAlone();
  }
}

/** Sees to each pause of each run, for as long as the session lasts. */
export function attendPauses(session: Session): Unsubscribe {
  let attending = new AbortController();
  const unsubscribe = session.runner.run.subscribe((run, before) => {
    if (run?.state.pause === before?.state.pause) return;
    attending.abort();
    attending = new AbortController();
    if (run?.state.pause) void attendPause(session, attending.signal);
  });
  return () => {
    unsubscribe();
    attending.abort();
  };
}

interface UnattendedStart {
  missionId: string;
  /** The titles of the preflight's warnings that someone has read and agreed to. */
  accepted: readonly string[];
  /** A device that slept on the way to the start must not make it on waking. */
  latestAt?: number;
  signal: AbortSignal;
}

export async function startUnattended(
  session: Session,
  { missionId, accepted, latestAt = Infinity, signal }: UnattendedStart,
): Promise<StartResult> {
  let home: Home | null = null;
  const checked = await checkRun(session, async () => {
    const request = await wholeRun(session, missionId);
    home = request && (await homeFor(session, request.mission));
    return request && { ...request, isUnattended: true };
  });
  if (checked.kind === 'refused') return checked;
  const news = checked.questions.filter(
    ({ kind, title }) => kind === 'warning' && !accepted.includes(title),
  );
  const reasons = [
    signal.aborted && 'It was called off before it began.',
    session.storage.clock.now() > latestAt && 'The app was asleep, or its clock jumped.',
    obstacleTo(session, home),
    ...news.map(({ title, hint }) => `“${title}”. ${hint}`),
  ].filter(Boolean);
  return reasons.length > 0 ? refused(reasons.join(' ')) : checked.proceed();
}
