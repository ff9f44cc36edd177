/* How a step's result and a timeline's entries read. */
import type { TimelineEntry } from './timeline';
import type { PoseOffset } from '../../base/geometry/pose';
import { formatDistance, formatDuration } from '../../base/text';
import { isOffPose } from '../../capture/photoMarks';
import type { MissionStep } from '../../model/mission';
import { stepTitle } from '../../model/stepTitle';
import { type RunPlan, stepAt } from '../plan';
import { PAUSE_TITLES } from '../progress/pauseWords';
import type { StepResult, StepState } from '../state';

export const STEP_STATE_WORDS: Record<StepState, string> = {
  pending: 'Pending',
  active: 'Active',
  succeeded: 'Succeeded',
  failed: 'Failed',
  skipped: 'Skipped',
};

/**
 * Nav2 reports success as much as a metre from a blocked goal. The heading is left to the photos:
 * a goal ends with a turn on the spot, and the pose at hand then is a moment old.
 */
export function endedOffTarget({ state, offset }: StepResult): boolean {
  return state === 'succeeded' && offset !== null && isOffPose({ ...offset, turnRad: 0 });
}

const ON_TARGET_M = 0.05;

/** "On target" beside a failure would read as a success. */
function offsetWords({ distanceM }: PoseOffset, isReached: boolean): string {
  if (distanceM >= ON_TARGET_M) return `${formatDistance(distanceM)} from target`;
  return isReached ? 'On target' : '';
}

export function attemptWords(step: MissionStep, { attemptNumber }: StepResult): string {
  if (attemptNumber === 1) return '';
  return `attempt ${attemptNumber} of ${Math.max(attemptNumber, step.retries + 1)}`;
}

/** "No route · 6 m from target · attempt 2 of 2". */
export function resultWords(step: MissionStep, result: StepResult): string {
  const { state, message, offset } = result;
  return [
    message !== STEP_STATE_WORDS[state] && message,
    offset && offsetWords(offset, state === 'succeeded'),
    attemptWords(step, result),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Follows a step's own time. An instant step has no time worth comparing. */
export function usualWords(usualMs: number | null): string {
  return usualMs !== null && usualMs >= 1000 ? ` · usual ${formatDuration(usualMs)}` : '';
}

export function timelineTitle(plan: RunPlan, entry: TimelineEntry): string {
  switch (entry.kind) {
    case 'attempt': {
      const title = stepTitle(stepAt(plan, entry.index));
      if (entry.isReturn) return `Back to ${title}`;
      return entry.attemptNumber > 1 ? `${title}, attempt ${entry.attemptNumber}` : title;
    }
    case 'lap':
      return `Lap ${entry.lap}`;
    case 'pause':
      return entry.reason === 'operator' ? PAUSE_TITLES.operator : 'Paused';
    case 'outage':
      return 'No link';
    case 'offScreen':
      return 'App off the screen';
    case 'appClosed':
      return 'App closed';
  }
}

export function timelineDetail(entry: TimelineEntry): string {
  if (entry.kind === 'attempt') return entry.ending === 'succeeded' ? '' : entry.message;
  return entry.kind === 'pause' && entry.reason !== 'operator' ? PAUSE_TITLES[entry.reason] : '';
}
