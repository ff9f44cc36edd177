import { isLeg, type StepActivity } from './activity';
import { formatDistance, formatDuration, formatTimeOfDay } from '../../base/text';
import { stepTitle } from '../../model/stepTitle';
import { stepAt, waypointOf } from '../plan';
import type { LiveRun } from '../runner/liveRun';
import { goesHome, goesRound, type Phase, type Run } from '../state';

/** "Waypoint 17 of 40 · Pump 3 · 6 m to go · ends about 02:48", in parts. Any but the first may be empty. */
export interface RunLine {
  position: string;
  name: string;
  distance: string;
  finish: string;
}

const HOME_WORDS: Partial<Record<Phase['kind'], string>> = {
  toCharge: 'Going home to charge',
  atHome: 'At home',
  toEnd: 'Going home',
};

export function placeInRun({ plan, state }: Run): Pick<RunLine, 'position' | 'name'> {
  const { steps } = plan.mission;
  const { kind } = state.phase;
  if (kind === 'undocking') return { position: 'Leaving the dock', name: '' };
  const homeWords = HOME_WORDS[kind];
  if (homeWords) return { position: homeWords, name: plan.home!.label };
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
  const name = kind === 'returning' ? `Returning to ${waypoint.label}` : waypoint.label;
  if (state.pass > 1 || plan.scope.kind === 'waypoints') {
    const turn = waypoints.findIndex(({ id }) => id === waypoint.id) + 1;
    const position = `Waypoint ${waypoint.number} (${turn} of ${waypoints.length})`;
    return { position, name };
  }
  const count = steps.filter(({ type }) => type === 'waypoint').length;
  return { position: `Waypoint ${waypoint.number} of ${count}`, name };
}

/** By what earlier rounds took. The battery rule acts only ahead of a waypoint. */
function expectsChargeStop(run: LiveRun): boolean {
  const { plan, state, usualUsedPercent } = run;
  const { phase, index, results, chargePercent } = state;
  if (phase.kind === 'toCharge' || phase.kind === 'atHome') return true;
  if (!goesHome(run) || chargePercent === null || phase.kind === 'toEnd') return false;
  const lastIndex = plan.mission.steps.map(({ type }) => type).lastIndexOf('waypoint');
  const usedByThen = (usualUsedPercent * (lastIndex - index)) / results.length;
  return lastIndex > index && chargePercent - usedByThen < plan.home!.lowPercent;
}

/** A paused run has no finish time, since nobody knows when it will go on. */
function timeWords(run: Run, leftMs: number, now: number): string {
  if (run.state.status === 'running') {
    return `${goesRound(run) ? 'lap ends' : 'ends'} about ${formatTimeOfDay(now + leftMs)}`;
  }
  if (leftMs === 0) return '';
  const minutes = Math.round(leftMs / 60_000);
  if (minutes === 0) return 'under 1 min left';
  return `about ${minutes < 60 ? `${minutes} min` : formatDuration(minutes * 60_000)} left`;
}

export function outlookWords(
  run: LiveRun,
  activity: StepActivity | null,
  leftMs: number,
  now: number,
): Pick<RunLine, 'distance' | 'finish'> {
  const distanceM = run.state.attempt && isLeg(activity) ? activity.distanceM : null;
  return {
    distance: distanceM === null ? '' : `${formatDistance(Math.round(distanceM * 10) / 10)} to go`,
    finish: `${timeWords(run, leftMs, now)}${expectsChargeStop(run) ? ', plus charging' : ''}`,
  };
}

export function lineWords({ position, name, distance, finish }: RunLine): string {
  return [position, name, distance, finish].filter(Boolean).join(' · ');
}
