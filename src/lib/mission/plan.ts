import type { Consent } from '../model/consent';
import type { Home } from '../model/home';
import type { MissionContent, MissionStep } from '../model/mission';
import type { PhotoWaypoint } from '../model/photo';
import { type LapResults, PENDING, type RunPlan, type RunScope } from '../model/run';
import { groupSteps } from '../model/stepGroups';
import { stepTitle } from '../model/stepTitle';

/** One more pass over a lap of a run that has ended. */
export interface Redo {
  runId: string;
  lap: number;
  /** Pending where a step is to be done again. */
  results: LapResults;
  /** The titles of what is missing, and is no longer in the mission. */
  deleted: readonly string[];
}

export interface RunRequest extends Pick<RunPlan, 'missionId' | 'mission' | 'scope'> {
  redo?: Redo;
  home?: Home | null;
  isUnattended?: boolean;
  /** To the preflight's warnings. */
  consent?: Consent;
}

/** A run from a step drives to that step's waypoint first. A test does not. */
export function firstResults(request: RunRequest): LapResults {
  const { mission, scope, redo } = request;
  if (redo) return redo.results;
  const first = 'stepId' in scope ? mission.steps.findIndex(({ id }) => id === scope.stepId) : 0;
  const waypointIndex = waypointIndexOf(request, first);
  const isIn = (index: number): boolean =>
    scope.kind === 'oneStep' ? index === first : index >= first || index === waypointIndex;
  return mission.steps.map((_, index) => (first >= 0 && isIn(index) ? PENDING : null));
}

export function isLooping({ mission, scope, redo }: RunRequest): boolean {
  return mission.loop && !redo && (scope.kind === 'whole' || scope.kind === 'fromStep');
}

/** The steps that the run will come to. */
export function stepsAhead(request: RunRequest): MissionStep[] {
  const results = firstResults(request);
  const steps = request.mission.steps.filter((_, index) => results[index]?.state === 'pending');
  return steps.length > 0 && isLooping(request) ? request.mission.steps : steps;
}

/** A redo without a Home keeps the run's earlier one, only to name the legs in its record. */
export function homeInUse({ mission, home }: RunPlan): Home | null {
  return mission.usesHome ? home : null;
}

export function stepAt({ mission }: RunRequest, index: number): MissionStep {
  const step = mission.steps[index];
  if (!step) throw new RangeError(`The mission has no step ${index + 1}`);
  return step;
}

/** The index of the waypoint that this step is, or belongs to. */
export function waypointIndexOf({ mission }: RunRequest, index: number): number | null {
  for (let before = index; before >= 0; before--) {
    if (mission.steps[before]?.type === 'waypoint') return before;
  }
  return null;
}

export function waypointOf({ mission }: RunRequest, index: number): PhotoWaypoint | null {
  const group = groupSteps(mission.steps).find(({ end }) => index < end);
  if (!group?.waypoint) return null;
  const { waypoint, waypointNumber } = group;
  return {
    id: waypoint.id,
    number: waypointNumber,
    label: stepTitle(waypoint),
    taughtPose: waypoint.pose,
  };
}

/**
 * Runs the mission as it is saved now, since a missed waypoint may have been mended. The run's own
 * copy serves for a test of unsaved edits, and where the mission or those steps are gone.
 */
export function requestAgain(
  plan: RunPlan,
  saved: MissionContent | null,
  scope: RunScope,
): RunRequest {
  const asItWas = { missionId: plan.missionId, mission: plan.mission, scope };
  if (!saved || scope.kind === 'oneStep') return asItWas;
  const asItIs = { ...asItWas, mission: saved };
  return stepsAhead(asItIs).length > 0 ? asItIs : asItWas;
}
