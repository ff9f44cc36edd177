import type { MissionStep, StepOf } from './mission';

/** A waypoint and its steps: those after it, up to the next waypoint. */
export interface StepGroup {
  /** Null for the steps before the first waypoint. */
  waypoint: StepOf<'waypoint'> | null;
  /** Counts from 1. It is 0 where there is no waypoint. */
  waypointNumber: number;
  /** Indexes into the mission's steps; `end` is exclusive. */
  start: number;
  end: number;
}

export function groupSteps(steps: readonly MissionStep[]): StepGroup[] {
  const groups: StepGroup[] = [];
  steps.forEach((step, index) => {
    const last = groups.at(-1);
    if (last && step.type !== 'waypoint') {
      last.end = index + 1;
      return;
    }
    const waypoint = step.type === 'waypoint' ? step : null;
    const waypointNumber = waypoint ? (last?.waypointNumber ?? 0) + 1 : 0;
    groups.push({ waypoint, waypointNumber, start: index, end: index + 1 });
  });
  return groups;
}

export function captureStepsAt(
  steps: readonly MissionStep[],
  waypointId: string,
): StepOf<'capture'>[] {
  const group = groupSteps(steps).find(({ waypoint }) => waypoint?.id === waypointId);
  return group ? steps.slice(group.start, group.end).filter((step) => step.type === 'capture') : [];
}
