import type { Session } from './session';
import { unfinishedRun } from './startRun';
import { countOf, firstFew, formatDistance, formatDuration } from '../base/text';
import type { MissionDraft } from '../mission/editing/missionDraft';
import { placedWaypoints } from '../mission/editing/stepList';
import { isUnreachable } from '../mission/preflight/routeCheck';
import { legGuess } from '../mission/progress/travel';
import { offMapOf } from '../model/place';

export interface RouteVerdict {
  isSound: boolean;
  words: string;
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
  const names = placed.map(({ label, number }) => label.trim() || `waypoint ${number}`);
  const offMap = offMapOf(session.maps.identity.getState(), session.profile.mapFrame);
  const elsewhere = names.filter((_, index) => offMap(poses[index]!));
  if (elsewhere.length > 0) {
    return { isSound: false, words: `Not placed on this map: ${firstFew(elsewhere)}` };
  }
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
