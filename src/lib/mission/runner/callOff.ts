import type { Takeover } from '../../robot/motion/motion';
import type { Robot } from '../../robot/robot';
import type { Cancel } from '../../time/clock';

export type CallOff = Takeover | 'leftScreen';

/** After any of these, a run that was asked for and has not begun is no longer wanted. */
export function onCallOff(robot: Robot, listener: (cause: CallOff) => void): Cancel {
  const stops = [
    robot.motion.onTakeover(listener),
    robot.isInForeground.subscribe((isOnScreen) => void (isOnScreen || listener('leftScreen'))),
  ];
  return () => stops.forEach((stop) => stop());
}
