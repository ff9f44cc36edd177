import { type PreflightFacts, preflightNotices } from './checks';
import { isUnreachable, type RouteChecker } from './routeCheck';
import { consentTo, isAcceptable, type Notice } from './warnings';
import { withDeadline } from '../../base/time/waiting';
import { readUsedPercents } from '../../db/runRecords';
import { listRuns } from '../../db/runs';
import type { Storage } from '../../db/storage';
import { type Consent, NO_CONSENT } from '../../model/consent';
import type { MapWatch } from '../../model/knownMap';
import type { MissionStep, StepOf } from '../../model/mission';
import { stepTitle } from '../../model/stepTitle';
import { isOnDock, percentOf, type PowerState } from '../../robot/power/powerState';
import type { Robot } from '../../robot/robot';
import { commandFault } from '../editing/targets';
import { wayHome } from '../homeLegs';
import { acceptedCodes, movesBase, type Objection } from '../interlock';
import { isLooping, type RunRequest, stepsAhead } from '../plan';
import type { Runner } from '../runner/runner';

/** Legs that the planner has not come to by then are guessed, and asked for before the next run. */
const ROUTE_CHECK_MS = 5000;
const COMMAND_CHECK_MS = 5000;
const MOST_BAD_STEPS = 3;

interface PreflightParts {
  robot: Robot;
  storage: Storage;
  routes: RouteChecker;
  runner: Runner;
  maps: MapWatch;
}

export interface Preflight {
  /** What nobody can overrule. */
  refusals: Objection[];
  /** The notes, and the warnings that the request has no consent to. */
  notices: Notice[];
  /** To those warnings, on the map that they were found on. */
  consent: Consent;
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
  // A cart may be gone by the time the robot is there, and must not cost the whole night.
  return request.isUnattended ? [] : waypoints.filter((_, index) => isUnreachable(legs, index));
}

/** One at a time and each command once, to spare the bridge. A few are enough to stop a start. */
async function badStepsOf(
  { robot: { discovery }, storage: { clock } }: PreflightParts,
  steps: readonly MissionStep[],
): Promise<PreflightFacts['badSteps']> {
  const commands = steps.filter((step) => 'payload' in step);
  const byContent = new Map(commands.map((one) => [one.target + one.msgType + one.payload, one]));
  const endMs = clock.uptimeMs() + COMMAND_CHECK_MS;
  const bad = [];
  for (const step of byContent.values()) {
    if (clock.uptimeMs() > endMs || bad.length === MOST_BAD_STEPS) break;
    const fault = await commandFault(discovery, step);
    if (fault) bad.push({ name: stepTitle(step), fault });
  }
  return bad;
}

function batteryFacts({
  charge,
  supply,
  volts,
}: PowerState): Pick<PreflightFacts, 'chargePercent' | 'hasBattery'> {
  const hasBattery = charge.kind !== 'unknown' || supply !== 'unknown' || volts !== null;
  return { chargePercent: percentOf(charge), hasBattery };
}

async function gatherFacts(parts: PreflightParts, request: RunRequest): Promise<PreflightFacts> {
  const { robot, storage, maps } = parts;
  const { profile, discovery, power } = robot;
  const { home = null, scope, redo } = request;
  const steps = stepsAhead(request);
  const navigates = steps.some(({ type }) => type === 'waypoint');
  const isWhole = scope.kind === 'whole' && !redo;
  const isTest = scope.kind === 'oneStep';
  const [catalog, navigatorState, freeBytes, earlierRuns, usedPercents] = await Promise.all([
    discovery.refresh(),
    navigates ? discovery.navigatorState() : 'unknown',
    storage.files.freeBytes(),
    listRuns(storage.db, { profileId: profile.id }, 1),
    isWhole ? readUsedPercents(storage.db, request.missionId) : [],
  ]);
  const unreachable = navigates ? await unreachableOf(parts, request) : [];
  const badSteps = catalog.topics ? await badStepsOf(parts, steps) : [];
  const map = await maps.settled();
  return {
    steps,
    unreachable,
    badSteps,
    deleted: redo?.deleted ?? [],
    home: isTest ? null : home,
    profile,
    catalog,
    grid: robot.map.grid.getState(),
    map,
    estimate: robot.localization.estimate.getState(),
    isNavigationActive: navigatorState === 'unknown' ? null : navigatorState === 'active',
    freeBytes,
    ...batteryFacts(power.state.getState()),
    usedPercents,
    undocksForTest: isTest && !navigates && steps.some(movesBase) && isOnDock(power.contact(home)),
    isFirstRun: earlierRuns.every((run) => run.scope === 'sample'),
  };
}

/** Takes a few seconds at most. With nothing to say, the run can start without a question. */
export async function runPreflight(parts: PreflightParts, request: RunRequest): Promise<Preflight> {
  const facts = await gatherFacts(parts, request);
  const objections = parts.runner.objectionsTo(request);
  const accepted: readonly string[] = acceptedCodes(request.consent ?? NO_CONSENT, facts);
  const notices = [
    ...objections.filter(isAcceptable),
    ...preflightNotices(facts).filter(({ code }) => !accepted.includes(code)),
  ];
  const refusals = objections.filter((objection) => !isAcceptable(objection));
  return { refusals, notices, consent: consentTo(notices, facts.map.id) };
}
