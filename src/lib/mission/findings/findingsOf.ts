/* The one place that says what in a run needs a person. A step has one finding at most. */
import { groupBy } from '../../base/groupBy';
import { isOffPose } from '../../capture/photoMarks';
import { photoProblem } from '../../capture/photoProblem';
import type { RunRecord } from '../../db/runRecords';
import {
  type Finding,
  type FindingPlace,
  isAppsOwn,
  type Problem,
  type RunProblem,
  type StepProblem,
} from '../../model/finding';
import type { MissionStep } from '../../model/mission';
import { type CapturedImage, isCounting } from '../../model/photo';
import {
  type LapResults,
  type ReasonCode,
  type RunPlan,
  standingOf,
  type StepResult,
} from '../../model/run';
import { groupSteps, type StepGroup } from '../../model/stepGroups';
import { stepTitle } from '../../model/stepTitle';
import { reasonWords } from '../history/stepWords';

/**
 * Nav2 reports success as much as a metre from a blocked goal. The heading is left to the photos:
 * a goal ends with a turn on the spot, and the pose at hand then is a moment old.
 */
export function endedOffTarget({ state, offset }: StepResult): boolean {
  return state === 'succeeded' && offset !== null && isOffPose({ ...offset, turnRad: 0 });
}

/** What follows from a missed waypoint is that waypoint's problem alone. */
function stepProblemCode(
  step: MissionStep,
  result: StepResult,
  atWaypoint: StepResult | null,
): StepProblem['code'] | null {
  const standing = standingOf(result);
  if (standing === 'open') return null;
  if (step.type === 'waypoint') {
    if (result.state !== 'succeeded') return 'missed';
    return endedOffTarget(result) ? 'offTarget' : null;
  }
  if (standing === 'done') return null;
  const wasReached = atWaypoint?.state === 'succeeded';
  if (standing === 'away') return wasReached ? 'notAtWaypoint' : null;
  const wentWithIt = result.code === 'skippedWithWaypoint' || result.code === 'deleted';
  return wentWithIt && atWaypoint && !wasReached ? null : 'notDone';
}

export interface LapToJudge {
  plan: RunPlan;
  lap: number;
  results: LapResults;
  /** That lap's. */
  photos: readonly CapturedImage[];
  /** Whether `photos` is sure to hold all that still exist. Those of a run under way lag behind. */
  hasAllPhotos: boolean;
}

function placeOf(
  { waypoint, waypointNumber: number }: StepGroup,
  step: MissionStep,
  photo: CapturedImage | undefined,
): Omit<FindingPlace, 'lap' | 'index'> {
  const ownTitle = step.type === 'capture' ? (photo?.stepLabel ?? step.label) : stepTitle(step);
  return {
    waypoint: waypoint && { number, label: stepTitle(waypoint) },
    photoId: photo?.id ?? null,
    stepTitle: step === waypoint ? '' : ownTitle,
  };
}

/** In the mission's order. A lap that is under way has those of the steps that have ended. */
export function lapFindings({ plan, lap, results, photos, hasAllPhotos }: LapToJudge): Finding[] {
  const { id: runId, mission, startedAt } = plan;
  const counting = new Map(photos.filter(isCounting).map((photo) => [photo.stepId, photo]));
  const offPoseWaypointIds = new Set(
    [...counting.values()].map(({ flags, waypoint }) => flags.includes('offPose') && waypoint?.id),
  );

  function problemOf(step: MissionStep, result: StepResult, group: StepGroup): Problem | null {
    const code = stepProblemCode(step, result, (group.waypoint && results[group.start]) ?? null);
    // The photo says the same, and better.
    if (code === 'offTarget' && offPoseWaypointIds.has(step.id)) return null;
    if (code) return { code, result: { ...result, reply: null }, retries: step.retries };
    if (step.type !== 'capture' || standingOf(result) !== 'done') return null;
    const photo = counting.get(step.id);
    if (photo) return photoProblem(photo);
    return hasAllPhotos ? { code: 'photoDeleted' } : null;
  }

  const findings: Finding[] = [];
  for (const group of groupSteps(mission.steps)) {
    for (let index = group.start; index < group.end; index++) {
      const [step, result] = [mission.steps[index]!, results[index]];
      const problem = result && problemOf(step, result, group);
      if (!problem) continue;
      const at = result.endedAt ?? startedAt;
      const place = { lap, index, ...placeOf(group, step, counting.get(step.id)) };
      const id = [runId, lap, index, at, problem.code].join('/');
      findings.push({ ...problem, id, runId, at, place });
    }
  }
  return findings;
}

type JudgedRun = Pick<RunRecord, 'plan' | 'summary' | 'laps'>;

/** A person ended the run, or another finding says why it ended. */
const ENDS_ACCOUNTED_FOR: readonly (ReasonCode | null)[] = [
  null,
  'abortedByOperator',
  'stop',
  'remoteStop',
  'stepFailed',
  'homeNotReached',
];

function runProblems({ plan, summary, laps }: JudgedRun): RunProblem[] {
  const { endedAt, endCode: code, endMessage: message, notHome } = summary;
  if (endedAt === null || code === 'underWay') return [];
  if (code === 'notStarted') return [{ code, message }];
  // A loop always ends part-way through a lap, so only the first is owed.
  const left = plan.mission.steps.filter((_, index) => {
    const result = laps[0]?.[index];
    return result && standingOf(result) === 'open';
  });
  const waypointsLeft = left.filter(({ type }) => type === 'waypoint').length;
  const problems: RunProblem[] = [];
  if (left.length > 0 || !ENDS_ACCOUNTED_FOR.includes(code))
    problems.push({ code: 'unfinished', waypointsLeft, reason: { code, message } });
  if (notHome)
    problems.push({ code: 'notHome', message: reasonWords({ ...notHome, doubt: null }) });
  return problems;
}

/** Those of each lap in turn, then those of the run as a whole. `photos` are the run's. */
export function findingsOf(run: JudgedRun, photos: readonly CapturedImage[]): Finding[] {
  const { plan, summary, laps } = run;
  const { id: runId, endedAt } = summary;
  const byLap = groupBy(photos, ({ lap }) => lap);
  const hasAllPhotos = endedAt !== null && summary.endCode !== 'underWay';
  const at = endedAt ?? plan.startedAt;
  return [
    ...laps.flatMap((results, index) =>
      lapFindings({
        plan,
        lap: index + 1,
        results,
        photos: byLap.get(index + 1) ?? [],
        hasAllPhotos,
      }),
    ),
    ...runProblems(run).map((problem) => {
      return { ...problem, id: [runId, at, problem.code].join('/'), runId, at, place: null };
    }),
  ];
}

/** With `isGap`, the round itself left something undone. */
const KINDS: Record<Finding['code'], { urgency: number; isGap: boolean }> = {
  outOfLimits: { urgency: 5, isGap: false },
  unexpectedState: { urgency: 5, isGap: false },
  possiblyOut: { urgency: 4, isGap: false },
  notHome: { urgency: 4, isGap: true },
  notStarted: { urgency: 3, isGap: true },
  missed: { urgency: 3, isGap: true },
  notDone: { urgency: 2, isGap: true },
  notAtWaypoint: { urgency: 2, isGap: true },
  unfinished: { urgency: 2, isGap: true },
  notRead: { urgency: 2, isGap: false },
  flagged: { urgency: 2, isGap: false },
  retake: { urgency: 1, isGap: false },
  photoDeleted: { urgency: 1, isGap: false },
  doubtfulPhoto: { urgency: 0, isGap: false },
  offTarget: { urgency: 0, isGap: false },
};

export const urgencyOf = (problem: Problem | null): number =>
  problem ? KINDS[problem.code].urgency : -1;

export const mostUrgentFirst = (findings: readonly Finding[]): Finding[] =>
  [...findings].sort((a, b) => urgencyOf(b) - urgencyOf(a));

/** Its step was done, and has to be done again all the same. */
export const callsForRedo = ({ code }: Finding): boolean =>
  code === 'retake' || code === 'photoDeleted';

/** For a program's exit code, which a mere doubt about a photo leaves alone. */
export const failsRound = (finding: Finding): boolean =>
  KINDS[finding.code].isGap || isAppsOwn(finding);
