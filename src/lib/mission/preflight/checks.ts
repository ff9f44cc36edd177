/* What is worth saying before a run, beside the interlock's objections. What cannot be asked passes. */
import type { Notice } from './warnings';
import { cellAt } from '../../map/cells';
import type { Grid } from '../../map/grid';
import type { Home } from '../../model/home';
import type { MapIdentity } from '../../model/knownMap';
import type { MissionStep, StepOf, StepType } from '../../model/mission';
import { inNamespace, type RobotProfile } from '../../model/profile';
import { stepTitle } from '../../model/stepTitle';
import { topicRefusal } from '../../robot/camera/cameraMessages';
import type { Catalog } from '../../robot/discovery/catalog';
import { dockActionsOf } from '../../robot/docking/dockActions';
import type { PoseEstimate } from '../../robot/localization/localization';

/** Null means that it is not known. */
export interface PreflightFacts {
  /** Those that the run will come to. */
  steps: readonly MissionStep[];
  /** Those to which Nav2's planner has found no route. */
  unreachable: readonly StepOf<'waypoint'>[];
  /** Commands that the robot would drop or refuse. */
  badSteps: readonly { name: string; fault: string }[];
  /** What a redo leaves out. */
  deleted: readonly string[];
  /** Where the run ends. A test of one step has none. */
  home: Home | null;
  profile: RobotProfile;
  catalog: Catalog;
  grid: Grid | null;
  map: MapIdentity;
  estimate: PoseEstimate;
  isNavigationActive: boolean | null;
  freeBytes: number | null;
  chargePercent: number | null;
  /** Its battery has been heard, with or without a percentage. */
  hasBattery: boolean;
  /** What the mission's latest whole rounds took. Empty for a part of it. */
  usedPercents: readonly number[];
  /** A test of a step that moves, on a robot that is on its dock. */
  undocksForTest: boolean;
  isFirstRun: boolean;
}

type Check = Notice | false;
type NamingCode = Extract<Notice, { names: unknown }>['code'];

const SPARE_BYTES = 50 * 2 ** 20;
const BYTES_PER_PHOTO = 2 ** 20;
const LOW_WITHOUT_HOME_PERCENT = 20;

const naming = (code: NamingCode, names: readonly string[]): Check =>
  names.length > 0 && { code, names };

function stepsOf<Type extends StepType>({ steps }: PreflightFacts, type: Type): StepOf<Type>[] {
  return steps.filter((step): step is StepOf<Type> => step.type === type);
}

function navigationChecks(facts: PreflightFacts): Check[] {
  const { estimate, isNavigationActive, grid, unreachable } = facts;
  const waypoints = stepsOf(facts, 'waypoint');
  if (waypoints.length === 0) return [];
  const cellOf = ({ pose }: StepOf<'waypoint'>): string => (grid ? cellAt(grid, pose) : 'free');
  const lying = (where: ReturnType<typeof cellAt>): string[] =>
    waypoints.filter((step) => cellOf(step) === where).map(stepTitle);
  const cutOff = unreachable.filter((step) => cellOf(step) === 'free');
  const endsRun = cutOff.some(({ onFailure }) => onFailure === 'stop');
  return [
    estimate.kind !== 'localized' && { code: 'notLocalized' },
    isNavigationActive === false && { code: 'navigatorInactive' },
    naming('inWall', lying('occupied')),
    naming('unmapped', lying('unknown')),
    naming('offMap', lying('outside')),
    naming(endsRun ? 'noRoute' : 'routeMayClear', cutOff.map(stepTitle)),
  ];
}

function nameChecks(facts: PreflightFacts): Check[] {
  const { profile, catalog, home } = facts;
  const inFull = (names: string[]): string[] => [
    ...new Set(names.map((name) => inNamespace(profile, name))),
  ];
  const missing = (code: NamingCode, names: string[], offered: readonly string[] | null): Check =>
    naming(
      code,
      inFull(names).filter((name) => offered?.includes(name) === false),
    );
  const targets = (type: 'service' | 'action'): string[] =>
    stepsOf(facts, type).map(({ target }) => target);
  const navigation = stepsOf(facts, 'waypoint').map(() => profile.navActionName);
  const cameras = stepsOf(facts, 'capture').map(({ target }) => target || profile.imageTopic);
  return [
    missing('noService', targets('service'), catalog.services),
    missing('noAction', [...navigation, ...targets('action')], catalog.actions),
    missing('noDock', home ? dockActionsOf(home) : [], catalog.actions),
    missing('noCamera', cameras, catalog.topics && [...catalog.topics.keys()]),
    ...inFull(cameras).map((name): Check => {
      const fault = topicRefusal(name, catalog.topics?.get(name) ?? null, catalog);
      return fault !== null && { code: 'wrongCamera', name, fault };
    }),
  ];
}

function storageCheck(facts: PreflightFacts): Check {
  const { freeBytes } = facts;
  const neededBytes = SPARE_BYTES + stepsOf(facts, 'capture').length * BYTES_PER_PHOTO;
  return freeBytes !== null && freeBytes < neededBytes && { code: 'lowStorage', freeBytes };
}

/** A run that sees to its own charging needs nobody's consent for that. */
function chargeCheck({
  home,
  chargePercent: percent,
  usedPercents,
  hasBattery,
}: PreflightFacts): Check {
  if (percent === null) return home !== null && hasBattery && { code: 'batteryUnknown' };
  const usedPercent = Math.max(0, ...usedPercents);
  const short = { code: 'lowBattery', percent, usedPercent, hasHome: home !== null } as const;
  if (!home) {
    if (percent <= LOW_WITHOUT_HOME_PERCENT) return { ...short, usedPercent: null };
    return percent < usedPercent && short;
  }
  if (percent < home.lowPercent) return { code: 'chargesFirst', percent };
  if (percent - usedPercent >= home.lowPercent) return false;
  return home.dock === 'none' ? short : { code: 'chargesOnTheWay', percent, usedPercent };
}

export function preflightNotices(facts: PreflightFacts): Notice[] {
  const { home, map } = facts;
  const checks: Check[] = [
    ...navigationChecks(facts),
    ...nameChecks(facts),
    ...facts.badSteps.map((bad): Check => ({ code: 'badStep', ...bad })),
    storageCheck(facts),
    chargeCheck(facts),
    home !== null && map.isOther(home.pose.mapId) && naming('noWayHome', [home.label]),
    facts.undocksForTest && { code: 'undocksFirst' },
    naming('leftOut', facts.deleted),
    facts.isFirstRun && { code: 'firstRun' },
  ];
  return checks.filter((check) => check !== false);
}
