import type { PauseReason } from '../../model/run';
import { stepTitle } from '../../model/stepTitle';
import { stepAt } from '../plan';
import { resumerOf } from '../resumePolicy';
import { hasPresentStep, presentStep, type Run } from '../state';

export const PAUSE_TITLES: Record<PauseReason, string> = {
  operator: 'Paused by you',
  stick: 'You took the stick',
  goal: 'You sent another goal',
  storage: 'The run could not be saved',
  robotClosed: 'You left this robot, or changed its settings',
  linkLost: 'Link lost',
  leftScreen: 'The app left the screen',
  restarted: 'The app was closed during this run',
  notSent: 'The step could not be sent',
  outcomeUnknown: 'Outcome unknown',
  goalCanceled: 'The goal was canceled',
  goalReplaced: 'Another goal took over',
  goalsRejected: 'Nav2 keeps refusing goals',
  returnFailed: 'Could not return to the waypoint',
  leftWaypoint: 'The robot has left its waypoint',
  otherDriver: 'Someone else took the robot',
  navigatorInactive: 'Nav2 is not active',
  waypointsMissed: 'Three waypoints missed in a row',
  emptyLap: 'A whole lap reached nothing',
  photoStorage: 'The photo could not be stored',
  charging: 'Charging on the dock',
  batteryLow: 'Home, with a low battery',
  homeFailed: 'Could not get to or from Home',
  otherMap: 'The robot has another map now',
  homeOnOtherMap: 'Home is on another map',
  lostLocalizer: 'The robot is lost',
  cable: 'The robot may be on a cable',
  notCharging: 'Not charging on the dock',
};

const HINTS: Partial<Record<PauseReason, string>> = {
  storage: 'Free some space on this device, then resume.',
  goalReplaced: 'Someone else may be commanding this robot.',
  goalsRejected: 'Check that Nav2 is active, then resume.',
  otherDriver: 'Nothing is sent to the robot until you resume.',
  navigatorInactive: 'Set the initial pose or restart Nav2, then resume.',
  waypointsMissed: 'The robot may be stuck or lost. Check it, then resume.',
  batteryLow: 'Charge the robot, take any cable off, then resume.',
  otherMap: 'Its waypoints may now point at other places. Load their map, then resume.',
  homeOnOtherMap:
    'It may now point at another place. Load its map and resume, or skip the way home.',
  lostLocalizer: 'Set the initial pose in Mapping, then resume.',
  cable: 'It is charging, and not on its dock. Take the cable off, then resume.',
  notCharging:
    'Check the dock’s power, and that the robot is on it. The run goes on once it has charged.',
  emptyLap: 'The robot may be stuck or lost. Resume starts another lap.',
};

/** Empty unless a goal of the run may be driving on through the pause. */
function drivingHint(run: Run): string {
  const step = run.state.attempt && presentStep(run);
  if (step && 'homeLeg' in step) return 'The robot may be driving on.';
  return step?.type === 'waypoint' ? 'The robot may be driving on to this waypoint.' : '';
}

function offlineHint(run: Run): string {
  return [
    drivingHint(run),
    run.state.doubt === 'mayHaveRun' && 'This step may have run, or may still be running.',
    resumerOf(run) === 'link' ? 'The run goes on when the link is back.' : 'Waiting for the link.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Empty where it waits for a person. */
function byItselfHint(run: Run, reason: PauseReason): string {
  const inDoubt = run.state.doubt === 'mayHaveRun' ? 'It is not sent again. ' : '';
  const { home } = run.plan;
  const charged = `The run goes on by itself at ${home?.chargedPercent}%, or on Resume from ${home?.lowPercent}%.`;
  return {
    person: '',
    link: 'The run goes on by itself, after a countdown if the robot stands.',
    retry: `${inDoubt}Left alone, the robot may set off again in a minute, after a countdown.`,
    charge: HINTS[reason] ?? charged,
  }[resumerOf(run)];
}

function forPersonHint(run: Run, reason: PauseReason, detail: string): string {
  const { doubt, attempt, phase } = run.state;
  if (doubt === 'mayHaveRun')
    return 'It may or may not have run. It is sent again only if you retry.';
  if (attempt) return drivingHint(run) || 'This step finishes, and the next one waits for Resume.';
  if (phase.kind === 'atHome') return HINTS[reason] ?? 'Resume goes on once the robot has charged.';
  const next = hasPresentStep(run.state)
    ? `Resume goes on with ${stepTitle(presentStep(run))}.`
    : 'Resume to go on.';
  return HINTS[reason] ?? (detail || next);
}

/** Why a run waits, and what the operator can do about it. Null where it is not paused. */
export function pauseWords(run: Run): { title: string; hint: string } | null {
  const { pause, doubt, isLinkUp, index } = run.state;
  if (!pause) return null;
  const hint = isLinkUp
    ? byItselfHint(run, pause.reason) || forPersonHint(run, pause.reason, pause.detail)
    : offlineHint(run);
  const cause =
    pause.reason === 'linkLost' && isLinkUp ? 'The link is back' : PAUSE_TITLES[pause.reason];
  const isCauseEnough = doubt !== 'mayHaveRun' || pause.reason === 'restarted' || !isLinkUp;
  const title = isCauseEnough ? cause : `Did ${stepTitle(stepAt(run.plan, index))} run?`;
  return { title, hint };
}
