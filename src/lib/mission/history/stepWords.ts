/* How a step's result and a timeline's entries read. */
import type { PoseOffset } from '../../base/geometry/pose';
import { firstFew, formatDistance, formatDuration } from '../../base/text';
import type { MissionStep } from '../../model/mission';
import type {
  Reason,
  ReasonCode,
  RunPlan,
  StepResult,
  StepState,
  TimelineEntry,
} from '../../model/run';
import type { RunSummary } from '../../model/runSummary';
import { stepTitle } from '../../model/stepTitle';
import { homeLegStep } from '../homeLegs';
import { stepAt } from '../plan';
import { PAUSE_TITLES } from '../progress/pauseWords';

/** The other codes come with a message. */
const REASON_WORDS: Partial<Record<ReasonCode, string>> = {
  paused: 'Paused on the way',
  takenOver: 'Canceled when you took over',
  interrupted: 'Interrupted',
  canceled: 'Canceled before it finished',
  replaced: 'Another goal took its place',
  appClosed: 'The app closed during this step',
  markedDone: 'Marked done by the operator',
  skippedByOperator: 'Skipped by the operator',
  skippedWithWaypoint: 'Skipped with its waypoint',
  deleted: 'Left out: deleted from the mission',
  notRepeated: 'Left out: not to be sent again',
  abortedByOperator: 'Aborted by the operator',
  stop: 'Stop was pressed',
  remoteStop: 'Stop was pressed on another console',
  nobodyToAsk: 'It was paused, with nobody to resume it',
  homeNotReached: 'Not home',
  killed: 'The app or program that ran it ended without warning',
  signal: 'The program that ran it had to end',
  endLost: 'It ended while this device’s storage was full, so its last moments are not recorded',
  underWay: 'It was going on at the robot when last heard of',
  imported: 'It was unfinished when the backup was made',
  damaged: 'Its record was damaged, so it could not go on',
};

const DOUBT_WORDS = {
  mayHaveRun: 'It may have run',
  mayHaveDrivenOn: 'The robot may have driven on',
};

export function reasonWords({
  code,
  message,
  doubt,
}: Pick<Reason, 'code' | 'message' | 'doubt'>): string {
  return [code && REASON_WORDS[code], message, doubt && DOUBT_WORDS[doubt]]
    .filter(Boolean)
    .join('. ');
}

/** Why a run failed, was aborted or did not get home. Empty for any other. */
export function endWords(summary: Pick<RunSummary, 'endCode' | 'endMessage' | 'notHome'>): string {
  const { endCode, endMessage, notHome } = summary;
  const ending = reasonWords({ code: endCode, message: endMessage, doubt: null });
  if (!notHome) return ending;
  const why = reasonWords({ ...notHome, doubt: null });
  const isSaid = endCode === 'homeNotReached' || why === ending;
  return [!isSaid && ending, REASON_WORDS.homeNotReached, why].filter(Boolean).join('. ');
}

export const STEP_STATE_WORDS: Record<StepState, string> = {
  pending: 'Pending',
  active: 'Active',
  succeeded: 'Succeeded',
  failed: 'Failed',
  skipped: 'Skipped',
};

const AWAY_WORDS = 'Not at waypoint';
const ON_TARGET_M = 0.05;

/** "On target" beside a failure would read as a success. */
function offsetWords({ distanceM }: PoseOffset, isReached: boolean): string {
  if (distanceM >= ON_TARGET_M) return `${formatDistance(distanceM)} from target`;
  return isReached ? 'On target' : '';
}

export function attemptWords(
  step: Pick<MissionStep, 'retries'>,
  { attemptNumber }: StepResult,
): string {
  if (attemptNumber === 1) return '';
  return `attempt ${attemptNumber} of ${Math.max(attemptNumber, step.retries + 1)}`;
}

/** "No route · 6 m from target · attempt 2 of 2". */
export function resultWords(step: Pick<MissionStep, 'retries'>, result: StepResult): string {
  const { state, offset, isAway } = result;
  const why = reasonWords(result);
  return [
    isAway && AWAY_WORDS,
    why !== STEP_STATE_WORDS[state] && why !== AWAY_WORDS && why,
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

const ENTRY_TITLES = {
  redo: 'Redo of what was missing',
  outage: 'No link',
  offScreen: 'App off the screen',
  appClosed: 'App closed',
};

export function timelineTitle(plan: RunPlan, entry: TimelineEntry): string {
  switch (entry.kind) {
    case 'attempt': {
      const { homeLeg, index } = entry;
      const title = stepTitle(homeLeg ? homeLegStep(plan.home!, homeLeg) : stepAt(plan, index));
      if (entry.isReturn) return `Back to ${title}`;
      return entry.attemptNumber > 1 ? `${title}, attempt ${entry.attemptNumber}` : title;
    }
    case 'battery':
      return `Used ${entry.usedPercent}% of the battery`;
    case 'lap':
      return `Lap ${entry.lap}`;
    case 'pause':
      return entry.reason === 'operator' ? PAUSE_TITLES.operator : 'Paused';
    default:
      return ENTRY_TITLES[entry.kind];
  }
}

export function timelineDetail(entry: TimelineEntry): string {
  if (entry.kind === 'attempt') return entry.ending === 'succeeded' ? '' : reasonWords(entry);
  if (entry.kind === 'redo' && entry.deleted.length > 0) {
    return `Left out, since deleted from the mission: ${firstFew(entry.deleted)}`;
  }
  return entry.kind === 'pause' && entry.reason !== 'operator' ? PAUSE_TITLES[entry.reason] : '';
}
