import type { RunnerParts } from './liveRun';
import type { Home } from '../../model/home';
import type { Motion } from '../../robot/motion/motion';
import type { Driver, Observation } from '../observation';

export function isNotSeenToStop({
  stopState,
  mayStillBeMoving,
  isCancelUnconfirmed,
}: Motion): boolean {
  const isStopOwed = ['pending', 'expired', 'unconfirmed'].includes(stopState.getState());
  return isStopOwed || mayStillBeMoving.getState() || isCancelUnconfirmed.getState();
}

function driverOf({ mover, goal }: Motion): Driver | null {
  const ownGoal = goal.getState()?.owner === 'operator' ? 'operator' : 'run';
  const drivers = {
    nobody: null,
    stick: 'operator',
    ownGoal,
    externalGoal: 'externalGoal',
    unknown: 'unknown',
  } as const;
  return drivers[mover.getState()];
}

export function observe(
  { robot, maps }: Pick<RunnerParts, 'robot' | 'maps'>,
  home: Home | null,
): Observation {
  const { connection, localization, power } = robot;
  const estimate = localization.estimate.getState();
  return {
    isConnected: connection.status.getState() === 'connected',
    isOnScreen: robot.isInForeground.getState(),
    isNotSeenToStop: isNotSeenToStop(robot.motion),
    driver: driverOf(robot.motion),
    estimate: estimate.kind === 'localized' ? estimate : null,
    isLocalizerLost: localization.isLost.getState(),
    arrivalToleranceM: robot.profile.arrivalToleranceM,
    map: maps.identity.getState(),
    charge: power.state.getState().charge,
    contact: power.contact(home),
    robotWarnings: robot.trouble.warnings.getState(),
  };
}
