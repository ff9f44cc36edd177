import { checkHealth } from './checkHealth';
import type { HealthFacts, HealthReport } from './health';
import type { Unsubscribe, Clock } from '../../base/time/clock';
import { firstValue } from '../../base/time/waiting';
import type { Robot } from '../robot';

const REPORT_PERIOD_MS = 500;
const ASK_PERIOD_MS = 3000;

type Answers = Pick<HealthFacts, 'isNavigationActive' | 'isVelocityHeard'>;

const UNANSWERED: Answers = { isNavigationActive: null, isVelocityHeard: null };

function readHealth(robot: Robot, answers: Answers): HealthReport {
  const { profile, connection, discovery, map, localization, sensors, camera } = robot;
  return checkHealth({
    ...answers,
    profile,
    status: connection.status.getState(),
    linkFault: connection.fault.getState(),
    roundTripMs: connection.roundTripMs.getState(),
    catalog: discovery.catalog.getState(),
    mappingMode: discovery.mappingMode.getState(),
    grid: map.grid.getState(),
    mapFault: map.fault.getState(),
    estimate: localization.estimate.getState(),
    isLaserHeard: sensors.isLaserHeard.getState(),
    unplacedLaserFrame: sensors.unplacedLaserFrame.getState(),
    camera: camera.view.getState(),
    battery: sensors.battery.getState(),
  });
}

/** Keeps asking and reporting until cancelled, so that a line turns fine as its fault is mended. */
export function watchHealth(
  robot: Robot,
  clock: Clock,
  onReport: (report: HealthReport) => void,
): Unsubscribe {
  const { connection, discovery, profile } = robot;
  const watching = new AbortController();
  let answers = UNANSWERED;
  const report = (): void => {
    if (!watching.signal.aborted) onReport(readHealth(robot, answers));
  };

  async function keepAsking(): Promise<void> {
    const { signal } = watching;
    while (!signal.aborted) {
      if (connection.status.getState() !== 'connected') answers = UNANSWERED;
      else await ask();
      report();
      await firstValue(clock, { timeoutMs: ASK_PERIOD_MS, signal }, connection.status.subscribe);
    }
  }

  async function ask(): Promise<void> {
    await discovery.refresh();
    const navigator = await discovery.navigatorState();
    answers = {
      isVelocityHeard: await discovery.hasListener(profile.cmdVelTopic),
      isNavigationActive: navigator === 'unknown' ? null : navigator === 'active',
    };
  }

  const stopReporting = clock.every(REPORT_PERIOD_MS, report);
  report();
  void keepAsking();
  return () => {
    watching.abort();
    stopReporting();
  };
}
