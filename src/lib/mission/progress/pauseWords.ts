import type { PauseReason } from '../../model/run';
import { stepTitle } from '../../model/stepTitle';
import { stepAt } from '../plan';
import type { Run } from '../state';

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
};

const HINTS: Partial<Record<PauseReason, string>> = {
  storage: 'Free some space on this device, then resume.',
  goalReplaced: 'Someone else may be commanding this robot.',
  goalsRejected: 'Check that Nav2 is active, then resume.',
  otherDriver: 'Nothing is sent to the robot until you resume.',
  navigatorInactive: 'Set the initial pose or restart Nav2, then resume.',
  waypointsMissed: 'The robot may be stuck or lost. Check it, then resume.',
  batteryLow: 'Charge the robot, take any cable off, then resume.',
  otherMap: 'Its waypoints may now point at other places. Resume drives there all the same.',
  emptyLap: 'The robot may be stuck or lost. Resume starts another lap.',
};

const MAY_BE_DRIVING = 'The robot may be driving on to this waypoint.';

function hintFor({ plan, state }: Run, reason: PauseReason, detail: string): string {
  const busyWith = state.attempt && stepAt(plan, state.attempt.index);
  if (!state.isLinkUp) {
    const goesOn = reason === 'linkLost' && state.carriesOn && !state.isInDoubt;
    return [
      busyWith?.type === 'waypoint' && MAY_BE_DRIVING,
      state.isInDoubt && 'This step may have run, or may still be running.',
      goesOn ? 'The run goes on when the link is back.' : 'Waiting for the link.',
    ]
      .filter(Boolean)
      .join(' ');
  }
  if (plan.isUnattended && !state.isHeldByPerson && reason !== 'charging') {
    return `${state.isInDoubt ? 'It is not sent again. ' : ''}Left alone, the robot may set off again in a minute, after a countdown.`;
  }
  if (state.isInDoubt) return 'It may or may not have run. It is sent again only if you retry.';
  if (busyWith?.type === 'waypoint') return MAY_BE_DRIVING;
  if (busyWith) return 'This step finishes, and the next one waits for Resume.';
  if (reason === 'charging') return `The run goes on by itself at ${plan.home?.chargedPercent}%.`;
  const leg = state.trip?.legs[0];
  const next = leg === undefined ? plan.mission.steps[state.index] : stepAt(plan, leg);
  return (
    HINTS[reason] ??
    (detail || (next ? `Resume goes on with ${stepTitle(next)}.` : 'Resume to go on.'))
  );
}

/** Why a run waits, and what the operator can do about it. Null where it is not paused. */
export function pauseWords(run: Run): { title: string; hint: string } | null {
  const { pause, isInDoubt, isLinkUp, index } = run.state;
  if (!pause) return null;
  const hint = hintFor(run, pause.reason, pause.detail);
  const cause =
    pause.reason === 'linkLost' && isLinkUp ? 'The link is back' : PAUSE_TITLES[pause.reason];
  const isCauseEnough = !isInDoubt || pause.reason === 'restarted' || !isLinkUp;
  const title = isCauseEnough ? cause : `Did ${stepTitle(stepAt(run.plan, index))} run?`;
  return { title, hint };
}
