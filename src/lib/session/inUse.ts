import type { LocalSession } from './localSession';
import { isUnfinished } from '../mission/state';

/** While the robot is in use it does not doze, and no camera is released. */
export function followUse({ robot, runner, busy, countdown }: LocalSession): void {
  const { stopState } = robot.motion;
  let wasInUse: boolean | undefined;

  function update(): void {
    const status = runner.run.getState()?.state.status;
    const isInUse =
      busy.getState() !== null ||
      (status !== undefined && isUnfinished(status)) ||
      countdown.shown.getState() !== null ||
      stopState.getState() !== 'idle';
    if (isInUse === wasInUse) return;
    wasInUse = isInUse;
    robot.connection.setInUse(isInUse);
    robot.doze.setAllowed(!isInUse);
  }

  for (const source of [busy, runner.run, countdown.shown, stopState]) source.subscribe(update);
  update();
}
