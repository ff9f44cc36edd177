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
    const timer = setTimeout(action, delayMs);
    return () => clearTimeout(timer);
  },
  every(periodMs, action) {
    const timer = setInterval(action, periodMs);
    return () => clearInterval(timer);
  },
};
