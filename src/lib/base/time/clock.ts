import {
  unstable_cancelCallback as cancelTask,
  unstable_NormalPriority as NORMAL_PRIORITY,
  unstable_scheduleCallback as scheduleTask,
} from 'scheduler';

export type Unsubscribe = () => void;

/** Time is passed in everywhere, so that an hour-long run is tested in milliseconds. */
export interface Clock {
  /** Wall time in ms since 1970, for records. It can jump. */
  now(): number;
  /** Steady time in ms, for measuring short spans. */
  uptimeMs(): number;
  after(delayMs: number, action: () => void): Unsubscribe;
  every(periodMs: number, action: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  uptimeMs: () => performance.now(),
  after(delayMs, action) {
    // A phone's timers wait for the next frame. React's scheduler only lets what is due go first.
    if (delayMs <= 0) {
      const task = scheduleTask(NORMAL_PRIORITY, () => void action());
      return () => cancelTask(task);
    }
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
  every(periodMs, action) {
    const timer = setInterval(action, periodMs);
    return () => clearInterval(timer);
  },
};
