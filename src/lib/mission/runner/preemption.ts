import type { Unsubscribe } from '../../base/time/clock';
import type { Takeover } from '../../robot/motion/motion';
import type { Robot } from '../../robot/robot';

export type Preemption = Takeover | 'leftScreen';

/** After any of these, a run that was asked for and has not begun is no longer wanted. */
export function onPreemption(robot: Robot, listener: (cause: Preemption) => void): Unsubscribe {
  const stops = [
    robot.motion.onTakeover((cause, _by, _ageMs, isEarlier) => void (isEarlier || listener(cause))),
    robot.isInForeground.subscribe((isOnScreen) => void (isOnScreen || listener('leftScreen'))),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The list that `work` is given grows with each that comes meanwhile. */
export function withPreemptions<Result>(
  robot: Robot,
  work: (preemptions: readonly Preemption[]) => Promise<Result>,
): Promise<Result> {
  const preemptions: Preemption[] = [];
  const stopListening = onPreemption(robot, (cause) => preemptions.push(cause));
  return work(preemptions).finally(stopListening);
}
