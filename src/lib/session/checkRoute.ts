import type { Session } from './session';
import { unfinishedRun } from './startRun';
import type { Pose2D } from '../base/geometry/pose';
import { countOf, firstFew, formatDistance, formatDuration } from '../base/text';
import { cellAt } from '../map/cells';
import type { MissionDraft } from '../mission/editing/missionDraft';
import { placedWaypoints } from '../mission/editing/stepList';
import { isUnreachable } from '../mission/preflight/routeCheck';
import { legGuess } from '../mission/progress/travel';
import { offMapOf } from '../model/place';

export interface RouteVerdict {
  isSound: boolean;
  words: string;
}

const nameOf = (label: string, number: number): string => label.trim() || `waypoint ${number}`;

const CELL_FAULTS = {
  occupied: 'In a wall',
  unknown: 'Not on mapped floor',
  outside: 'Off the map',
  free: null,
};

/** The planner finds a way to near a waypoint in a pillar, so the map is asked first. */
function placeFault(session: Session, steps: MissionDraft['steps']): string | null {
  const { grid } = session.map.getState();
  const offMap = offMapOf(session.maps.identity.getState(), session.profile.mapFrame);
  const faultAt = (pose: Pose2D | null): string | null => {
    if (!pose) return 'No place yet';
    if (offMap(pose)) return 'Not placed on this map';
    return grid && CELL_FAULTS[cellAt(grid, pose)];
  };
  const waypoints = steps
    .filter((step) => step.type === 'waypoint')
    .map(({ label, pose }, index) => ({ name: nameOf(label, index + 1), fault: faultAt(pose) }));
  const faults = new Set(waypoints.flatMap(({ fault }) => fault ?? []));
  const namesWith = (wanted: string): string =>
    firstFew(waypoints.filter(({ fault }) => fault === wanted).map(({ name }) => name));
  return [...faults].map((fault) => `${fault}: ${namesWith(fault)}`).join('. ') || null;
}

/** Asks the planner afresh for every leg. */
export async function checkRoute(
  session: Session,
  { steps, loop }: Pick<MissionDraft, 'steps' | 'loop'>,
  onProgress: (fraction: number) => Promise<void>,
): Promise<RouteVerdict> {
  const { robot, routes } = session;
  const refusal = unfinishedRun(session) ? 'A run is not finished.' : robot.planner.refusal();
  if (refusal) return { isSound: false, words: `The route cannot be checked now. ${refusal}` };
  const placed = placedWaypoints(steps);
  const poses = placed.map(({ pose }) => pose);
  const names = placed.map(({ label, number }) => nameOf(label, number));
  const fault = placeFault(session, steps);
  if (fault) return { isSound: false, words: fault };
  const legs = await routes.check({ poses, loop }, { isFresh: true, onProgress });
  const cutOff = names.filter((_, index) => isUnreachable(legs, index));
  if (cutOff.length > 0) return { isSound: false, words: `No route to ${firstFew(cutOff)}` };
  const open = legs.filter(({ answer }) => answer?.kind !== 'found');
  if (open.length > 0) {
    const ends = firstFew(open.map(({ index }) => names[index] ?? ''));
    const why = robot.planner.refusal() ?? 'Check that Nav2 is active and the robot localized.';
    return { isSound: false, words: `The way to ${ends} is not confirmed. ${why}` };
  }
  const travel = routes.travel.getState();
  const guesses = legs.map(({ from, to }) => legGuess(travel, from, to));
  const routeM = guesses.reduce((sum, guess) => sum + guess.routeM, 0);
  const drivingMs = guesses.reduce(
    (sum, guess) => sum + guess.extraMs,
    (1000 * routeM) / travel.speedMps,
  );
  const time = travel.isSpeedKnown
    ? `, about ${formatDuration(Math.ceil(drivingMs / 60_000) * 60_000)} of driving`
    : '';
  return {
    isSound: true,
    words: `${countOf(names.length, 'waypoint')} can be reached: ${formatDistance(routeM)}${time}`,
  };
}
