import { actionKind } from './action';
import { captureKind } from './capture';
import { publishKind } from './publish';
import { serviceKind } from './service';
import type { StepKind } from './stepKind';
import { waitKind } from './wait';
import { waypointKind } from './waypoint';
import type { MissionStep, StepOf, StepType } from '../../model/mission';

const KINDS: { [Type in StepType]: StepKind<StepOf<Type>> } = {
  waypoint: waypointKind,
  service: serviceKind,
  publish: publishKind,
  action: actionKind,
  wait: waitKind,
  capture: captureKind,
};

export function kindOf(step: MissionStep): StepKind {
  return KINDS[step.type];
}
