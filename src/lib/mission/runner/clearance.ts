/* The last look at the robot before a step is sent, and the watch on it while it drives. */
import type { Clock } from '../../base/time/clock';
import { waitUntil } from '../../base/time/waiting';
import type { Robot } from '../../robot/robot';
import type { AttemptOutcome } from '../events';
import { movesBase } from '../interlock';
import type { Observation } from '../observation';
import { waypointIndexOf } from '../plan';
import { noticeWords } from '../preflight/noticeWords';
import { objectionsToStep, pauseReasonOf } from '../rules/departures';
import { holdIfElsewhere } from '../rules/place';
import { navigates, presentStep, type Run } from '../state';

const POSE_BACK_WITHIN_MS = 5000;
const JUST_BACK_MS = 5000;
/** A base coasts, and its controller's goal lingers, for a moment after a goal of ours has ended. */
const COME_TO_REST_MS = 2000;
/** A battery can go on saying that it charges for this long after the robot has left its dock. */
const UNPLUGGED_WITHIN_MS = 7000;

/** A Wait can do no harm. Before the first waypoint, nor can what does not move the robot. */
export function needsClearance(run: Run): boolean {
  const step = presentStep(run);
  if (step.type === 'action' || movesBase(step)) return true;
  return step.type !== 'wait' && waypointIndexOf(run.plan, run.state.index) !== null;
}

/** For a goal that follows one of the run's own, whose wheels may still be turning. */
export function withoutWheels(seen: Observation): Observation {
  return seen.driver === 'unknown' ? { ...seen, driver: null } : seen;
}

function holdByInterlock(run: Run, seen: Observation): AttemptOutcome | null {
  const [objection] = objectionsToStep(run, seen);
  if (!objection) return null;
  return { kind: 'held', reason: pauseReasonOf(objection), message: noticeWords(objection).title };
}

/** Before each goal of a step that has been cleared. Docking backs off the contacts and on again. */
export function holdInStep(run: Run, seen: Observation): AttemptOutcome | null {
  const contact = run.state.phase.kind === 'steps' ? seen.contact : 'unknown';
  return needsClearance(run) ? holdByInterlock(run, { ...withoutWheels(seen), contact }) : null;
}

/** Another map, or a localizer that is lost, can come after a goal has gone out. */
export function holdOnTheWay(run: Run, seen: Observation): AttemptOutcome | null {
  const isDriving = run.state.attempt && navigates(run);
  const underWay = { isConnected: true, isOnScreen: true, driver: null, contact: 'away' } as const;
  return isDriving ? holdByInterlock(run, { ...seen, ...underWay }) : null;
}

interface Look {
  robot: Robot;
  clock: Clock;
  signal: AbortSignal;
  look(): Observation;
}

/** Waits a little for a pose that is due, and for a robot that may only be coming to rest. */
export async function awaitClearance(
  run: Run,
  { robot, clock, signal, look }: Look,
): Promise<AttemptOutcome | null> {
  const isAfterOutage = clock.now() - run.state.watchedSince < JUST_BACK_MS;
  await waitUntil(clock, { timeoutMs: POSE_BACK_WITHIN_MS, signal }, () => {
    const now = robot.localization.estimate.getState();
    if (now.kind === 'localized') return true;
    return now.kind === 'notLocalized' && !(isAfterOutage && now.lastPose);
  });
  const timeoutMs = look().contact === 'cable' ? UNPLUGGED_WITHIN_MS : COME_TO_REST_MS;
  await waitUntil(clock, { timeoutMs, signal }, () => !holdByInterlock(run, look()));
  return holdByInterlock(run, look()) ?? holdIfElsewhere(run, look());
}
