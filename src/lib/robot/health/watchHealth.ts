import { checkHealth, faultsOf } from './checkHealth';
import type { HealthFacts, HealthReport } from './health';
import { logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';
import { hasPublisher } from '../discovery/discovery';
import type { Robot } from '../robot';

const REPORT_PERIOD_MS = 500;
/** By then a robot has sent what it has, and answered what it can. */
const SETTLING_MS = 2500;
const ASK_IN_VIEW_MS = 3000;
/** Nav2 comes up this long after what it was waiting for. */
const START_UP_MS = 10_000;

type Answers = Pick<HealthFacts, 'navigatorState' | 'isVelocityHeard' | 'isCameraPublished'>;

const UNANSWERED: Answers = {
  navigatorState: 'unknown',
  isVelocityHeard: null,
  isCameraPublished: null,
};

export interface HealthWatch {
  report: Live<HealthReport>;
  /** Asks the robot often, so that a line turns fine as its fault is mended. */
  lookClosely(): Unsubscribe;
  askAgain(): void;
  close(): void;
}

function readHealth(robot: Robot, answers: Answers, isSettling: boolean): HealthReport {
  const { profile, connection, discovery, map, localization, sensors, camera, motion } = robot;
  const estimate = localization.estimate.getState();
  return checkHealth({
    ...answers,
    profile,
    isSettling,
    estimate,
    status: connection.status.getState(),
    linkFault: connection.fault.getState(),
    roundTripMs: connection.roundTripMs.getState(),
    catalog: discovery.catalog.getState(),
    mappingMode: discovery.mappingMode.getState(),
    grid: map.grid.getState(),
    mapFault: map.fault.getState(),
    baseFrameOffers: estimate.kind === 'notLocalized' ? localization.baseFrameOffers() : [],
    isLaserHeard: sensors.isLaserHeard.getState(),
    isOdometryHeard: localization.odometry.getState().kind !== 'unheard',
    unplacedLaserFrame: sensors.unplacedLaserFrame.getState(),
    camera: camera.view.getState(),
    power: robot.power.state.getState(),
    velocityKind: motion.velocityKind.getState(),
    stickRoute: motion.stickRoute.getState(),
  });
}

/**
 * The connection check, kept up to date for the badge and the notices. A question can end an old
 * rosapi or bridge, so out of view it asks only after an event that may have changed the answers.
 */
export function watchHealth(robot: Robot, clock: Clock): HealthWatch {
  const { connection, discovery, localization, motion, profile } = robot;
  let answers = UNANSWERED;
  let connectedAtMs = clock.uptimeMs();
  let askedAtMs = -Infinity;
  /** Set by an event that may have changed the answers. */
  let askByMs = connectedAtMs;
  let isAsking = false;
  let viewerCount = 0;
  const report = createLive(readHealth(robot, answers, true));
  const isConnected = (): boolean => connection.status.getState() === 'connected';

  async function ask(): Promise<void> {
    isAsking = true;
    askedAtMs = clock.uptimeMs();
    askByMs = Infinity;
    const hasRosapi = (await discovery.refresh()).topics !== null;
    const next = {
      navigatorState: await discovery.navigatorState(),
      isVelocityHeard: hasRosapi ? await discovery.hasListener(profile.cmdVelTopic) : null,
      isCameraPublished: hasRosapi ? await hasPublisher(discovery, profile.imageTopic) : null,
    };
    if (askedAtMs >= connectedAtMs) answers = next;
    isAsking = false;
  }

  function update(): void {
    const nowMs = clock.uptimeMs();
    const earlier = faultsOf(report.getState());
    report.set(readHealth(robot, answers, nowMs - connectedAtMs < SETTLING_MS));
    const faults = faultsOf(report.getState());
    for (const { item, finding } of faults) {
      if (!earlier.some((line) => line.item === item)) logEvent('link', `Check: ${finding}`);
    }
    // More of the robot may have started along with what was mended.
    const isMended = faults.length > 0 && faults.length < earlier.length;
    if (isMended) askWithin(START_UP_MS);
    if (viewerCount > 0) askWithin(askedAtMs + ASK_IN_VIEW_MS - nowMs);
    if (isConnected() && !isAsking && nowMs >= askByMs) void ask();
  }

  function askWithin(delayMs: number): void {
    askByMs = Math.min(askByMs, clock.uptimeMs() + delayMs);
  }

  const cancels = [
    clock.every(REPORT_PERIOD_MS, update),
    connection.status.subscribe(() => {
      connectedAtMs = clock.uptimeMs();
      answers = UNANSWERED;
      askByMs = connectedAtMs;
      update();
    }),
    localization.estimate.subscribe((next, before) => {
      if (before.kind !== 'notLocalized' || next.kind === 'notLocalized') return;
      // Nav2 starts up once it has a pose, so what it said before no longer holds.
      if (answers.navigatorState !== 'inactive') return;
      answers = { ...answers, navigatorState: 'unknown' };
      askByMs = clock.uptimeMs() + START_UP_MS;
    }),
    // A slow rosapi answers after the first questions have been given up.
    discovery.catalog.subscribe((next, before) => {
      if (next.topics && !before.topics) askWithin(0);
    }),
    motion.goal.subscribe((goal, before) => {
      const hasFailed = goal?.state === 'rejected' || goal?.state === 'aborted';
      const isNews = hasFailed || faultsOf(report.getState()).length > 0;
      if (isNews && goal?.state !== before?.state) askWithin(0);
    }),
  ];
  update();

  return {
    report,
    lookClosely() {
      viewerCount++;
      update();
      return () => void viewerCount--;
    },
    askAgain: () => askWithin(0),
    close: () => cancels.forEach((cancel) => cancel()),
  };
}
