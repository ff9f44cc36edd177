import { type PreflightNotice, preflightNotices } from './checks';
import { isUnreachable, type RouteChecker } from './routeCheck';
import { withDeadline } from '../../base/time/waiting';
import { readUsedPercents } from '../../db/runRecords';
import { listRuns } from '../../db/runs';
import type { Storage } from '../../db/storage';
import type { MapWatch } from '../../model/knownMap';
import type { StepOf } from '../../model/mission';
import type { Robot } from '../../robot/robot';
import { wayHome } from '../homeLegs';
import { isLooping, type RunRequest, stepsAhead } from '../plan';
import type { Runner } from '../runner/runner';

/** Legs that the planner has not come to by then are guessed, and asked for before the next run. */
const ROUTE_CHECK_MS = 5000;

interface PreflightParts {
  robot: Robot;
  storage: Storage;
  routes: RouteChecker;
  runner: Runner;
  maps: MapWatch;
}

async function unreachableOf(
  { storage, routes }: PreflightParts,
  request: RunRequest,
): Promise<StepOf<'waypoint'>[]> {
  const waypoints = stepsAhead(request).filter((step) => step.type === 'waypoint');
  const loop = isLooping(request);
  const homeward = request.home && !loop ? wayHome(request.home) : [];
  const drives = [...waypoints, ...homeward].filter((step) => step.type === 'waypoint');
  const route = { poses: drives.map(({ pose }) => pose), loop };
  const legs = await withDeadline(
    storage.clock,
    { timeoutMs: ROUTE_CHECK_MS, signals: [] },
    (signal) => routes.check(route, { signal }),
  );
  return waypoints.filter((_, index) => isUnreachable(legs, index));
}

/** Takes a few seconds at most. With nothing to say, the run can start without a question. */
export async function runPreflight(
  parts: PreflightParts,
  request: RunRequest,
): Promise<PreflightNotice[]> {
  const { robot, storage, runner } = parts;
  const { profile, discovery } = robot;
  const steps = stepsAhead(request);
  const navigates = steps.some(({ type }) => type === 'waypoint');
  const [catalog, navigatorState, freeBytes, earlierRuns] = await Promise.all([
    discovery.refresh(),
    navigates ? discovery.navigatorState() : 'unknown',
    storage.files.freeBytes(),
    listRuns(storage.db, { profileId: profile.id }, 1),
  ]);
  const unreachable = navigates ? await unreachableOf(parts, request) : [];
  const isWhole = request.scope.kind === 'whole' && !request.redo;
  const usedPercents = isWhole ? await readUsedPercents(storage.db, request.missionId) : [];
  return preflightNotices({
    steps,
    // A cart may be gone by the time the robot is there, and must not cost the whole night.
    unreachable: request.isUnattended ? [] : unreachable,
    profile,
    catalog,
    isNavigationActive: navigatorState === 'unknown' ? null : navigatorState === 'active',
    freeBytes,
    isFirstRun: earlierRuns.every(({ scope }) => scope === 'sample'),
    map: parts.maps.identity.getState(),
    mover: robot.motion.mover.getState(),
    deleted: request.redo?.deleted ?? [],
    estimate: robot.localization.estimate.getState(),
    grid: robot.map.grid.getState(),
    home: request.home ?? null,
    chargePercent: runner.chargePercent.getState(),
    usedPercents,
  });
}
