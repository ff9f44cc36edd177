import type { Unsubscribe } from '../../base/time/clock';
import type { Takeover } from '../../robot/motion/motion';
import type { Robot } from '../../robot/robot';

export type CallOff = Takeover | 'leftScreen';

/** After any of these, a run that was asked for and has not begun is no longer wanted. */
export function onCallOff(robot: Robot, listener: (cause: CallOff) => void): Unsubscribe {
  const stops = [
    robot.motion.onTakeover(listener),
    robot.isInForeground.subscribe((isOnScreen) => void (isOnScreen || listener('leftScreen'))),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The list that `work` is given grows with each that comes meanwhile. */
export function withCallOffs<Result>(
  robot: Robot,
  work: (callOffs: readonly CallOff[]) => Promise<Result>,
): Promise<Result> {
  const callOffs: CallOff[] = [];
  const stopListening = onCallOff(robot, (cause) => callOffs.push(cause));
  return work(callOffs).finally(stopListening);
}
