import { createLive, type Live } from '../base/live';
import type { Runner } from '../mission/runner/runner';
import { isUnderWay } from '../robot/isUnderWay';
import type { Motion } from '../robot/motion/motion';

/** Why the robot is moving, or may be. Where several hold, the first of these is given. */
export type Busy = 'notSeenToStop' | 'run' | 'goal' | 'externalGoal' | 'teleop';

function whyBusy(motion: Motion, runner: Runner): Busy | null {
  const stop = motion.stopState.getState();
  const isInDoubt = motion.mayStillBeMoving.getState() || motion.isCancelUnconfirmed.getState();
  if (isInDoubt || ['pending', 'expired', 'unconfirmed'].includes(stop)) return 'notSeenToStop';
  const run = runner.run.getState()?.state;
  if (run?.status === 'running' || (run?.status === 'paused' && run.attempt !== null)) return 'run';
  const goal = motion.goal.getState();
  if (isUnderWay(goal)) return goal?.owner === 'external' ? 'externalGoal' : 'goal';
  const { linear, angular } = motion.velocity.getState();
  return linear !== 0 || angular !== 0 ? 'teleop' : null;
}

/** The one meaning of "busy". Null is a robot at rest, for all that the app knows. */
export function watchBusy(motion: Motion, runner: Runner): Live<Busy | null> {
  const busy = createLive(whyBusy(motion, runner));
  const { stopState, mayStillBeMoving, isCancelUnconfirmed, goal, velocity } = motion;
  const sources = [stopState, mayStillBeMoving, isCancelUnconfirmed, goal, velocity, runner.run];
  for (const source of sources) source.subscribe(() => busy.set(whyBusy(motion, runner)));
  return busy;
}
