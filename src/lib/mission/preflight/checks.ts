/* What is worth saying before a run. Whatever the robot cannot be asked is passed over in silence. */
import { type HomeFacts, homeFindings } from './homeChecks';
import { firstFew, formatBytes } from '../../base/text';
import { cellAt } from '../../map/cells';
import type { MissionStep, StepOf, StepType } from '../../model/mission';
import { inNamespace } from '../../model/profile';
import { stepTitle } from '../../model/stepTitle';
import { topicRefusal } from '../../robot/camera/cameraMessages';
import type { PoseEstimate } from '../../robot/localization/localization';
import type { Mover } from '../../robot/motion/motion';

/** Null means that it is not known. */
export interface PreflightFacts extends HomeFacts {
  /** Those that the run will come to. */
  steps: readonly MissionStep[];
  /** Those to which Nav2's planner has found no route. */
  unreachable: readonly StepOf<'waypoint'>[];
  isFirstRun: boolean;
  estimate: PoseEstimate;
  isNavigationActive: boolean | null;
  freeBytes: number | null;
  mover: Mover;
  /** What a redo leaves out. */
  deleted: readonly string[];
}

export interface PreflightNotice {
  /** A warning can be overridden, and a note only needs reading. */
  kind: 'warning' | 'note';
  title: string;
  hint: string;
}

/** A warning, unless it says otherwise. */
export type Finding = (Omit<PreflightNotice, 'kind'> & Partial<PreflightNotice>) | false | null;

const SPARE_BYTES = 50 * 2 ** 20;
const BYTES_PER_PHOTO = 2 ** 20;

function stepsOf<Type extends StepType>({ steps }: PreflightFacts, type: Type): StepOf<Type>[] {
  return steps.filter((step): step is StepOf<Type> => step.type === type);
}

function navigationFindings(facts: PreflightFacts): Finding[] {
  const { estimate, isNavigationActive, grid, map } = facts;
  const waypoints = stepsOf(facts, 'waypoint');
  if (waypoints.length === 0) return [];
  const lying = (where: ReturnType<typeof cellAt>): string =>
    firstFew(waypoints.filter(({ pose }) => grid && cellAt(grid, pose) === where).map(stepTitle));
  const strays = waypoints.filter(({ pose }) => map.isOther(pose.mapId));
  const [inWall, unmapped, offMap] = [lying('occupied'), lying('unknown'), lying('outside')];
  return [
    estimate.kind !== 'localized' && {
      title: 'Not localized',
      hint: 'The robot has not said where it is. If it does not know, set its initial pose in Mapping.',
    },
    isNavigationActive === false && {
      title: 'Nav2 is not active',
      hint: 'It will reject every goal. Set the initial pose, or restart Nav2.',
    },
    strays.length > 0 && {
      title: `Made on another map: ${firstFew(strays.map(stepTitle))}`,
      hint: 'They may now point at other places. Move or confirm them under Bookmarks.',
    },
    inWall !== '' && {
      title: `In a wall: ${inWall}`,
      hint: 'Nav2 will fail there, or stop up to a metre away.',
    },
    unmapped !== '' && {
      title: `Not on mapped floor: ${unmapped}`,
      hint: 'The map shows nothing there. It may be inside a rack or a machine.',
    },
    offMap !== '' && { title: `Off the map: ${offMap}`, hint: 'Nav2 cannot plan a route there.' },
  ];
}

function nameFindings(facts: PreflightFacts): Finding[] {
  const { profile, catalog } = facts;
  const missing = (what: string, names: string[], offered: readonly string[] | null): Finding => {
    const inFull = names.map((name) => inNamespace(profile, name));
    const absent = firstFew(inFull.filter((name) => offered !== null && !offered.includes(name)));
    const hint = 'The steps that need it will fail.';
    return absent !== '' && { title: `The robot has no ${what} ${absent}`, hint };
  };
  const targets = (type: 'service' | 'action'): string[] =>
    stepsOf(facts, type).map(({ target }) => target);
  const navigation = stepsOf(facts, 'waypoint').length > 0 ? [profile.navActionName] : [];
  const cameras = [
    ...new Set(stepsOf(facts, 'capture').map(({ target }) => target || profile.imageTopic)),
  ];
  return [
    missing('service', targets('service'), catalog.services),
    missing('action', [...navigation, ...targets('action')], catalog.actions),
    missing('camera on', cameras, catalog.topics && [...catalog.topics.keys()]),
    ...cameras.map((name) => {
      const topic = inNamespace(profile, name);
      const hint = topicRefusal(topic, catalog.topics?.get(topic) ?? null, catalog);
      return hint !== null && { title: `No photo can be taken from ${topic}`, hint };
    }),
  ];
}

function storageFinding(facts: PreflightFacts): Finding {
  const { freeBytes } = facts;
  const neededBytes = SPARE_BYTES + stepsOf(facts, 'capture').length * BYTES_PER_PHOTO;
  if (freeBytes === null || freeBytes >= neededBytes) return null;
  return {
    title: `Only ${formatBytes(freeBytes)} is free on this device`,
    hint: 'Photos and the run’s record may not fit. Delete old runs in the Gallery.',
  };
}

function routeFinding({ unreachable, grid }: PreflightFacts): Finding {
  const cutOff = unreachable.filter(({ pose }) => !grid || cellAt(grid, pose) === 'free');
  if (cutOff.length === 0) return null;
  const endsRun = cutOff.some(({ onFailure }) => onFailure === 'stop');
  return {
    kind: endsRun ? 'warning' : 'note',
    title: `No route to ${firstFew(cutOff.map(stepTitle))}`,
    hint: `Nav2 finds no way there now. Unless that clears, the run ${endsRun ? 'will end there' : 'will try, and go on'}.`,
  };
}

export function preflightNotices(facts: PreflightFacts): PreflightNotice[] {
  const { mover, deleted, isFirstRun } = facts;
  const findings: Finding[] = [
    mover === 'externalGoal' && {
      title: 'Someone else is driving',
      hint: 'The run would take the robot away from them.',
    },
    ...navigationFindings(facts),
    ...nameFindings(facts),
    storageFinding(facts),
    ...homeFindings(facts),
    routeFinding(facts),
    deleted.length > 0 && {
      kind: 'note',
      title: `Left out: ${firstFew(deleted)}`,
      hint: 'No longer in the mission.',
    },
    isFirstRun && {
      kind: 'note',
      title: 'This device runs the mission',
      hint: 'Keep the app open and in Wi-Fi range. If it leaves the screen or loses the link, the robot finishes its leg and the run pauses.',
    },
  ];
  return findings.flatMap((finding) => (finding ? [{ kind: 'warning', ...finding }] : []));
}
