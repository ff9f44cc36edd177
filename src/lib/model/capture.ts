import type { MissionContent } from './mission';
import type { PhotoWaypoint } from './photo';
import { type Scale, scaleOf } from './scale';
import { groupSteps } from './stepGroups';
import { stepTitle } from './stepTitle';

/** A capture step in its place in a mission. Its photos and readings go by `stepId`. */
export interface Capture extends Scale {
  stepId: string;
  stepLabel: string;
  waypoint: PhotoWaypoint | null;
  /** Empty where its reading is a number. */
  choices: readonly string[];
  /** Into the mission's steps. */
  index: number;
}

export function capturesOf({ steps }: MissionContent): Capture[] {
  return groupSteps(steps).flatMap(({ waypoint: at, waypointNumber: number, start, end }) => {
    const waypoint = at && { id: at.id, number, label: stepTitle(at), taughtPose: at.pose };
    return steps.slice(start, end).flatMap((step, offset) => {
      if (step.type !== 'capture') return [];
      const { id: stepId, label: stepLabel, choices } = step;
      return { stepId, stepLabel, waypoint, choices, index: start + offset, ...scaleOf(step) };
    });
  });
}
