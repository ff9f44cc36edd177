/* A program that has just connected listens to the robot, before it starts a run with no countdown. */
import { logError } from '../../base/diagnostics';
import { sleep, waitUntil } from '../../base/time/waiting';
import { refusalWords } from '../../mission/preflight/noticeWords';
import { hasPublisher } from '../../robot/discovery/discovery';
import { requireLink } from '../connection';
import type { Session } from '../session';
import type { Sessions } from '../sessions';

/** For other clients' goals, before the robot is taken to be at rest. */
const GOALS_HEARD_MS = 600;
const MAP_HEARD_MS = 3000;
/** A TurtleBot 4 reports its battery every 5 s, and nothing else shows that it is on a cable. */
const BATTERY_HEARD_MS = 7000;
/** Where nothing speaks for there being a battery topic. */
const BATTERY_GUESSED_MS = 1600;
/** For a pose, and for the robot to stand. */
const PATIENCE_MS = 8000;
/** A robot also stands between another client's goals. */
const REST_MS = 1000;

type KeyValues = Sessions['keyValues'];

const logFailure = (error: unknown): void => logError('storage', 'remember the battery', error);

/** Waits for a topic's first message, unless the robot is known not to publish it. */
async function hear(
  { robot, storage }: Session,
  topic: string,
  limits: { timeoutMs: number; signal: AbortSignal },
  isEnough: () => boolean,
): Promise<void> {
  let isPublished: boolean | null = null;
  void hasPublisher(robot.discovery, topic).then((answer) => (isPublished = answer));
  await waitUntil(storage.clock, limits, () => isEnough() || isPublished === false);
}

/** A bridge without rosapi cannot say whether there is one, so a battery once heard is remembered. */
async function hearBattery(
  session: Session,
  keyValues: KeyValues,
  signal: AbortSignal,
): Promise<void> {
  const { robot, profile, storage } = session;
  const key = `battery heard ${profile.id}`;
  const isHeard = (): boolean => robot.power.state.getState().charge.kind === 'known';
  const guessUntilMs = storage.clock.uptimeMs() + BATTERY_GUESSED_MS;
  const wasHeard = Boolean(await keyValues.getItem(key).catch(logFailure));
  const stopNoting = robot.power.state.subscribe(() => {
    if (!isHeard()) return;
    stopNoting();
    if (!wasHeard) keyValues.setItem(key, 'yes').catch(logFailure);
  });
  const isGivenUp = (): boolean =>
    !wasHeard &&
    robot.discovery.catalog.getState().topics === null &&
    storage.clock.uptimeMs() >= guessUntilMs;
  const limits = { timeoutMs: BATTERY_HEARD_MS, signal };
  await hear(session, profile.batteryTopic, limits, () => isHeard() || isGivenUp());
}

/** Rejects with what to do. What it could not hear is left to the start's own checks. */
export async function getReady(
  session: Session,
  keyValues: KeyValues,
  signal: AbortSignal,
): Promise<void> {
  const { robot, storage, busy, profile, map } = session;
  const { clock } = storage;
  const { motion, localization } = robot;
  // Nobody can say whether an old Stop is still meant, and it would end another client's goal.
  if (motion.stopState.getState() === 'expired') motion.dropStop();
  await requireLink(session, signal);
  let hasListened = false;
  void Promise.all([
    // Asked now, so that the preflight does not wait for a service that stays silent.
    robot.discovery.navigatorState(),
    hearBattery(session, keyValues, signal),
    hear(
      session,
      profile.mapTopic,
      { timeoutMs: MAP_HEARD_MS, signal },
      () => map.getState().isLive,
    ),
    waitUntil(
      clock,
      { timeoutMs: PATIENCE_MS, signal },
      () => localization.estimate.getState().kind === 'localized',
    ),
  ]).then(() => (hasListened = true));
  await sleep(clock, GOALS_HEARD_MS, signal);
  let busyAtMs = clock.uptimeMs();
  const hasRested = (): boolean => {
    if (busy.getState() !== null) busyAtMs = clock.uptimeMs();
    return clock.uptimeMs() - busyAtMs >= REST_MS;
  };
  const timeoutMs = PATIENCE_MS + REST_MS;
  await waitUntil(clock, { timeoutMs, signal }, () => hasRested() && hasListened);
  // Where it is busy now, the start's own checks say with what.
  if (!signal.aborted && !hasRested() && busy.getState() === null)
    throw new Error(refusalWords([{ code: 'notAtRest' }]));
}
