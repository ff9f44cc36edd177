import { isLeg, type StepActivity } from './activity';
import { formatDistance, formatDuration, formatTimeOfDay } from '../../base/text';
import { stepTitle } from '../../model/stepTitle';
import { stepAt, waypointOf } from '../plan';
import { goesRound, type Run } from '../state';

/** "Waypoint 17 of 40 · Pump 3 · 6 m to go · ends about 02:48", in parts. Any but the first may be empty. */
export interface RunLine {
  position: string;
  name: string;
  distance: string;
  finish: string;
}

const TRIP_WORDS = { leave: 'Leaving the dock', charge: 'Going home to charge', end: 'Going home' };

export function placeInRun({ plan, state }: Run): Pick<RunLine, 'position' | 'name'> {
  const { steps } = plan.mission;
  const { trip } = state;
  if (trip) {
    const position = trip.isWaiting ? 'At home' : TRIP_WORDS[trip.purpose];
    return { position, name: trip.purpose === 'leave' ? '' : (plan.home?.label ?? '') };
  }
  if (state.index >= steps.length) {
    return {
      position: goesRound({ plan, state }) ? `End of lap ${state.lap}` : 'No steps left',
      name: '',
    };
  }
  const waypoint = waypointOf(plan, state.index);
  const inScope = steps.filter((_, index) => {
    const code = state.results[index]?.code;
    return code !== undefined && code !== 'deleted' && code !== 'notRepeated';
  });
  const waypoints = inScope.filter(({ type }) => type === 'waypoint');
  if (!waypoint || waypoints.length === 0) {
    const step = stepAt(plan, state.index);
    const position = `Step ${inScope.indexOf(step) + 1} of ${inScope.length}`;
    return { position, name: stepTitle(step) };
  }
  const name = state.attempt?.isReturn ? `Returning to ${waypoint.label}` : waypoint.label;
  if (state.pass > 1 || plan.scope.kind === 'waypoints') {
    const turn = waypoints.findIndex(({ id }) => id === waypoint.id) + 1;
    const position = `Waypoint ${waypoint.number} (${turn} of ${waypoints.length})`;
    return { position, name };
  }
  const count = steps.filter(({ type }) => type === 'waypoint').length;
  return { position: `Waypoint ${waypoint.number} of ${count}`, name };
}

/** A paused run has no finish time, since nobody knows when it will go on. */
function finishWords(run: Run, leftMs: number, now: number): string {
  if (run.state.trip && run.state.trip.purpose !== 'leave') return '';
  if (run.state.status === 'running') {
    return `${goesRound(run) ? 'lap ends' : 'ends'} about ${formatTimeOfDay(now + leftMs)}`;
  }
  if (leftMs === 0) return '';
  const minutes = Math.round(leftMs / 60_000);
  if (minutes === 0) return 'under 1 min left';
  return `about ${minutes < 60 ? `${minutes} min` : formatDuration(minutes * 60_000)} left`;
}

export function outlookWords(
  run: Run,
  activity: StepActivity | null,
  leftMs: number,
  now: number,
): Pick<RunLine, 'distance' | 'finish'> {
  const distanceM = run.state.attempt && isLeg(activity) ? activity.distanceM : null;
  return {
    distance: distanceM === null ? '' : `${formatDistance(Math.round(distanceM * 10) / 10)} to go`,
    finish: finishWords(run, leftMs, now),
  };
}

export function lineWords({ position, name, distance, finish }: RunLine): string {
  return [position, name, distance, finish].filter(Boolean).join(' · ');
}
