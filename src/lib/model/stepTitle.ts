import type { MissionStep, StepType } from './mission';

export const STEP_TYPE_NAMES: Record<StepType, string> = {
  waypoint: 'Waypoint',
  service: 'Service call',
  publish: 'Publish',
  action: 'Action goal',
  wait: 'Wait',
  capture: 'Capture image',
};

/** The step's label, or what it does where it has none. */
export function stepTitle(step: MissionStep): string {
  if (step.label !== '') return step.label;
  switch (step.type) {
    case 'waypoint':
      return `Point ${step.pose.x.toFixed(1)}, ${step.pose.y.toFixed(1)}`;
    case 'wait':
      return `Wait ${step.durationSec} s`;
    case 'capture':
      return STEP_TYPE_NAMES.capture;
    default:
      return step.target;
  }
}
