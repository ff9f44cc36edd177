import { clamp } from '../../base/geometry/pose';
import { formatDuration } from '../../base/text';
import type { CapturePhase } from '../../capture/photographer';
import type { DockingPhase } from '../../robot/docking/dockingJob';
import type { Run } from '../state';

export interface LegActivity {
  /** `goalSent` is all that can be said of a robot that reports neither feedback nor a pose. */
  phase: 'goalSent' | 'planning' | 'driving' | 'recovering' | 'stalled' | 'unheard';
  /** From 0 to just under 1. It never falls. */
  fraction: number;
  distanceM: number | null;
  /** Measured over this leg, once it has gone far enough to tell. */
  speedMps: number | null;
  recoveries: number;
  stalledMs: number;
}

/** What the active step is doing right now. It is shown, and never stored. */
export type StepActivity =
  | LegActivity
  | { phase: 'counting'; endsAt: number; durationMs: number }
  /** Only the runner's own has `confirm`. Screens send a command. */
  | { phase: 'waitingForPerson'; prompt: string; confirm?(): void }
  | { phase: 'waitingForTopic'; heard: string | null }
  | { phase: CapturePhase | 'sending' | 'waitingForReply' | DockingPhase };

export function isLeg(activity: StepActivity | null): activity is LegActivity {
  return activity !== null && 'fraction' in activity;
}

export function isStuck(activity: StepActivity | null): boolean {
  return activity?.phase === 'recovering' || activity?.phase === 'stalled';
}

/** The activity, where it is the present step's own and not that of an earlier step or a return. */
export function activityOfStep(
  { plan, state }: Run,
  activity: StepActivity | null,
): StepActivity | null {
  if (state.phase.kind !== 'steps') return null;
  const isWaypoint = plan.mission.steps[state.index]?.type === 'waypoint';
  const isActive = state.results[state.index]?.state === 'active';
  return isActive && isLeg(activity) === isWaypoint ? activity : null;
}

/** Null where a step has no measure of how far along it is. */
export function fractionOf(activity: StepActivity | null, now: number): number | null {
  if (isLeg(activity)) return activity.fraction;
  if (activity?.phase !== 'counting') return null;
  return clamp(1 - (activity.endsAt - now) / activity.durationMs, 0, 1);
}

function ordinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  return `${count}${(!isTeen && ['th', 'st', 'nd', 'rd'][count % 10]) || 'th'}`;
}

const PHASE_WORDS = {
  goalSent: 'Goal sent',
  planning: 'Planning',
  driving: 'Driving',
  unheard: 'No word from the robot',
  facing: 'Turning to face the subject',
  settling: 'Settling',
  waitingForFrame: 'Waiting for a frame',
  checking: 'Checking the photo',
  retaking: 'Taking it once more',
  saving: 'Saving',
  sending: 'Sending',
  docking: 'On the way to the dock',
  checkingCharge: 'Checking that it charges',
  undocking: 'Backing off the dock',
  waitingForPerson: 'Waiting for a person',
  waitingForReply: 'Waiting for a reply',
};

export function phaseWords(activity: StepActivity, now: number): string {
  switch (activity.phase) {
    case 'counting': {
      const leftMs = clamp(activity.endsAt - now, 1, activity.durationMs);
      return `${formatDuration(Math.ceil(leftMs / 1000) * 1000)} left`;
    }
    case 'waitingForTopic':
      return activity.heard ?? 'No message yet';
    case 'recovering':
      return `Recovering (${ordinal(activity.recoveries)} time)`;
    case 'stalled':
      return `No progress for ${formatDuration(activity.stalledMs)}`;
    default:
      return PHASE_WORDS[activity.phase];
  }
}
