import type { MissionContent, StepOf } from './mission';
import type { PhotoWaypoint } from './photo';
import { groupSteps } from './stepGroups';
import { stepTitle } from './stepTitle';

/** What a reading is given in, and held against. */
export type Scale = Pick<StepOf<'capture'>, 'unit' | 'low' | 'high'>;

/** A capture step in its place in a mission. Its photos and readings go by `stepId`. */
export interface Capture extends Scale {
  stepId: string;
  stepLabel: string;
  waypoint: PhotoWaypoint | null;
  /** Into the mission's steps. */
  index: number;
}

export function capturesOf({ steps }: MissionContent): Capture[] {
  return groupSteps(steps).flatMap(({ waypoint: at, waypointNumber: number, start, end }) => {
    const waypoint = at && { id: at.id, number, label: stepTitle(at), taughtPose: at.pose };
    return steps.slice(start, end).flatMap((step, offset) => {
      if (step.type !== 'capture') return [];
      const { id: stepId, label: stepLabel, unit, low, high } = step;
      return { stepId, stepLabel, waypoint, index: start + offset, unit, low, high };
    });
  });
}
