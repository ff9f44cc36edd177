import { captureKind } from './capture';
import { actionKind, publishKind, serviceKind } from './commands';
import { HOME_LEG_KINDS } from './homeLeg';
import type { StepKind } from './stepKind';
import { waitKind } from './wait';
import { waitUntilKind } from './waitUntil';
import { waypointKind } from './waypoint';
import type { MissionStep, StepOf, StepType } from '../../model/mission';
import type { HomeLeg } from '../homeLegs';

const KINDS: { [Type in StepType]: StepKind<StepOf<Type>> } = {
  waypoint: waypointKind,
  service: serviceKind,
  publish: publishKind,
  action: actionKind,
  wait: waitKind,
  capture: captureKind,
};

export function kindOf(step: MissionStep | HomeLeg): StepKind {
  if (step.type === 'wait' && step.until !== 'time') return waitUntilKind;
  return 'homeLeg' in step ? HOME_LEG_KINDS[step.homeLeg] : KINDS[step.type];
}
