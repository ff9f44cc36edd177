import type { Motion, StickTouch } from './motion/motion';
import type { Unsubscribe, Clock } from '../base/time/clock';

const DEAD_ZONE = 0.22;
const REPORT_PERIOD_MS = 100;

/** Turns a finger or a key into reports to the owner of motion. */
export interface StickHold {
  begin(): void;
  /** In screen directions, where 1 is the stick's full travel. Ignored unless held. */
  move(right: number, down: number): void;
  end(): void;
}

/** Read at each report, since a second thumb can change it while the first one drives. */
export interface StickMode {
  speedShare: number;
  /** Left and right slide the robot, and do not turn it. */
  isStrafing: boolean;
}

export function createStickHold(
  motion: Pick<Motion, 'grabStick'>,
  clock: Clock,
  readMode: () => StickMode,
): StickHold {
  let held: {
    touch: StickTouch;
    stopRepeating: Unsubscribe;
    forward: number;
    left: number;
  } | null = null;
  const report = (): void => {
    if (!held) return;
    const { speedShare, isStrafing } = readMode();
    const [forward, left] = [held.forward * speedShare, held.left * speedShare];
    if (isStrafing) held.touch.report(forward, 0, left);
    else held.touch.report(forward, left);
  };
  const end = (): void => {
    held?.stopRepeating();
    held?.touch.release();
    held = null;
  };
  return {
    begin() {
      end();
      // A resting thumb makes no events.
      const stopRepeating = clock.every(REPORT_PERIOD_MS, report);
      held = { touch: motion.grabStick(), stopRepeating, forward: 0, left: 0 };
    },
    move(right, down) {
      if (!held) return;
      const reach = Math.hypot(right, down);
      const strength = (Math.min(reach, 1) - DEAD_ZONE) / (1 - DEAD_ZONE);
      held.forward = strength > 0 ? 0 - (down / reach) * strength : 0;
      held.left = strength > 0 ? 0 - (right / reach) * strength : 0;
      report();
    },
    end,
  };
}
