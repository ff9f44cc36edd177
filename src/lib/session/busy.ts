import { createLive, type Live } from '../base/live';
import { isNotSeenToStop } from '../mission/runner/observe';
import type { Runner } from '../mission/runner/runner';
import type { Motion, Mover } from '../robot/motion/motion';

/** Why the robot is moving, or may be. Where several hold, the first of these is given. */
export type Busy = 'notSeenToStop' | 'run' | Exclude<Mover, 'nobody'>;

/** False where the robot stands, or moves by nothing that this app began. */
export function isOurDoing(busy: Busy | null): boolean {
  return busy !== null && busy !== 'externalGoal' && busy !== 'unknown';
}

function whyBusy(motion: Motion, runner: Runner): Busy | null {
  if (isNotSeenToStop(motion)) return 'notSeenToStop';
  const run = runner.run.getState()?.state;
  if (run?.status === 'running' || (run?.status === 'paused' && run.attempt !== null)) return 'run';
  const mover = motion.mover.getState();
  return mover === 'nobody' ? null : mover;
}

/** The one meaning of "busy". Null is a robot at rest, for all that the app knows. */
export function watchBusy(motion: Motion, runner: Runner): Live<Busy | null> {
  const busy = createLive(whyBusy(motion, runner));
  const { stopState, mayStillBeMoving, isCancelUnconfirmed, mover } = motion;
  const sources = [stopState, mayStillBeMoving, isCancelUnconfirmed, mover, runner.run];
  for (const source of sources) source.subscribe(() => busy.set(whyBusy(motion, runner)));
  return busy;
}
