/* The one place in a run from which anything is sent to the robot. The linter allows no other. */
import type { Motion } from '../../robot/motion/motion';
import { CANCELED, type Outcome } from '../../robot/outcome';
import type { Sender } from '../steps/stepKind';

/** `mayGo` is asked just before each goal or command, and pauses the run where it says no. */
export function createSender(motion: Motion, mayGo: () => boolean): Sender {
  const guard =
    <Request>(send: (request: Request) => Promise<Outcome>) =>
    async (request: Request): Promise<Outcome> =>
      mayGo() ? send(request) : CANCELED;
  return {
    navigate: guard(motion.navigate),
    sendAction: guard(motion.sendAction),
    publish: guard(motion.publish),
    callService: guard(motion.callService),
  };
}
