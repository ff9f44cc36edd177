import type { Unsubscribe } from '@/lib/base/time/clock';

export interface DriveKeyHandlers {
  /** The first key of a press has gone down. */
  onPress(): void;
  /** Each is -1, 0 or 1. */
  onDirection(right: number, down: number): void;
  onRelease(): void;
}

/** Keys drive in the browser only. */
export function watchDriveKeys(_handlers: DriveKeyHandlers): Unsubscribe {
  return () => undefined;
}

export function watchStopKey(_onStop: () => void): Unsubscribe {
  return () => undefined;
}
