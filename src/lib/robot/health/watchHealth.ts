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
const ASK_PERIOD_MS = { inView: 3000, whileFaulty: 10_000, otherwise: 60_000 };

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
    unplacedLaserFrame: sensors.unplacedLaserFrame.getState(),
    camera: camera.view.getState(),
    power: robot.power.state.getState(),
    velocityKind: motion.velocityKind.getState(),
    stickRoute: motion.stickRoute.getState(),
  });
}

/** The connection check, kept up to date for the badge and the notices. It asks little unless it is in view. */
export function watchHealth(robot: Robot, clock: Clock): HealthWatch {
  const { connection, discovery, localization, motion, profile } = robot;
  let answers = UNANSWERED;
  let connectedAtMs = clock.uptimeMs();
  let askedAtMs = -Infinity;
  /** Set by an event that may have changed the answers. */
  let askByMs = Infinity;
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
    const { inView, whileFaulty, otherwise } = ASK_PERIOD_MS;
    const periodMs = viewerCount > 0 ? inView : faults.length > 0 ? whileFaulty : otherwise;
    if (isConnected() && !isAsking && nowMs >= Math.min(askedAtMs + periodMs, askByMs)) void ask();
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
      askByMs = clock.uptimeMs() + ASK_PERIOD_MS.whileFaulty;
    }),
    // A slow rosapi answers after the first questions have been given up.
    discovery.catalog.subscribe((next, before) => {
      if (next.topics && !before.topics) askByMs = clock.uptimeMs();
    }),
    motion.goal.subscribe((goal, before) => {
      const hasFailed = goal?.state === 'rejected' || goal?.state === 'aborted';
      if (hasFailed && goal.state !== before?.state) askByMs = clock.uptimeMs();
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
    askAgain: () => void (askByMs = clock.uptimeMs()),
    close: () => cancels.forEach((cancel) => cancel()),
  };
}
