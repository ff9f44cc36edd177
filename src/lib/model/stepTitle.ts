import type { MissionStep, StepOf, StepType } from './mission';

export const STEP_TYPE_NAMES: Record<StepType, string> = {
  waypoint: 'Waypoint',
  service: 'Service call',
  publish: 'Publish',
  action: 'Action goal',
  wait: 'Wait',
  capture: 'Capture image',
};

/** "/lift/raise_arm" reads "lift raise arm". */
const inWords = (rosName: string): string => rosName.replace(/[/_]+/g, ' ').trim();

export function waitWords({ until, durationSec, prompt, topic }: StepOf<'wait'>): string {
  return { time: `Wait ${durationSec} s`, person: prompt, topic: `Wait for ${inWords(topic)}` }[
    until
  ];
}

/** The step's label, or what it does where it has none. */
export function stepTitle(step: MissionStep): string {
  if (step.label !== '') return step.label;
  switch (step.type) {
    case 'waypoint':
      return `Point ${step.pose.x.toFixed(1)}, ${step.pose.y.toFixed(1)}`;
    case 'wait':
      return waitWords(step);
    case 'capture':
      return STEP_TYPE_NAMES.capture;
    default:
      return inWords(step.target).replace(/^./, (first) => first.toUpperCase());
  }
}
