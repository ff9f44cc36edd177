import type { MapFingerprint } from '../map/fingerprint';
import type { MissionContent, MissionStep } from '../model/mission';
import type { PhotoWaypoint } from '../model/photo';
import { groupSteps } from '../model/stepGroups';
import { stepTitle } from '../model/stepTitle';

/** Which of a mission's steps to run. Only the first two kinds loop. */
export type RunScope =
  | { kind: 'whole' }
  | { kind: 'fromStep'; stepId: string }
  /** Each with its steps. */
  | { kind: 'waypoints'; waypointIds: readonly string[] }
  | { kind: 'oneStep'; stepId: string };

/** What a run was asked to do. It never changes, whatever becomes of the mission. */
export interface RunPlan {
  id: string;
  profileId: string;
  /** Null for a mission that was never saved. */
  missionId: string | null;
  /** The whole mission, so that waypoints keep their numbers in a partial run. */
  mission: MissionContent;
  scope: RunScope;
  startedAt: number;
  /** The robot's map at the start, so that the next run can tell whether it is still the same. */
  map: MapFingerprint | null;
}

export type RunRequest = Pick<RunPlan, 'missionId' | 'mission' | 'scope'>;

/** For each step of the mission, whether the first lap runs it. */
export function stepsInScope({ mission: { steps }, scope }: RunRequest): boolean[] {
  switch (scope.kind) {
    case 'whole':
      return steps.map(() => true);
    case 'oneStep':
      return steps.map(({ id }) => id === scope.stepId);
    case 'fromStep': {
      const first = steps.findIndex(({ id }) => id === scope.stepId);
      return steps.map((_, index) => first >= 0 && index >= first);
    }
    case 'waypoints': {
      const ids = new Set(scope.waypointIds);
      return groupSteps(steps).flatMap(({ waypoint, start, end }) =>
        steps.slice(start, end).map(() => waypoint !== null && ids.has(waypoint.id)),
      );
    }
  }
}

export function isLooping({ mission, scope }: RunRequest): boolean {
  return mission.loop && (scope.kind === 'whole' || scope.kind === 'fromStep');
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
  return stepsInScope(asItIs).includes(true) ? asItIs : asItWas;
}
