import { captureKind } from './capture';
import { actionKind, publishKind, serviceKind } from './commands';
import { dockKind, undockKind } from './docking';
import { driveHomeKind } from './driveHome';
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

const HOME_LEG_KINDS: Record<HomeLeg['homeLeg'], StepKind> = {
  undock: undockKind,
  drive: driveHomeKind,
  dock: dockKind,
};

export function kindOf(step: MissionStep | HomeLeg): StepKind {
  if (step.type === 'wait' && step.until !== 'time') return waitUntilKind;
  return 'homeLeg' in step ? HOME_LEG_KINDS[step.homeLeg] : KINDS[step.type];
}
