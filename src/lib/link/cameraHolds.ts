import { logEvent } from '../base/diagnostics';
import type { Clock, Unsubscribe } from '../base/time/clock';

const RELEASE_AFTER_MS = 10 * 60_000;

/** A held camera keeps the robot encoding frames, so it is released once nothing has happened for long. */
export class CameraHolds {
  private readonly userCounts = new Map<string, number>();
  private isRobotInUse = false;
  private cancelRelease: Unsubscribe | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly release: (topic: string) => void,
  ) {}

  use(topic: string): Unsubscribe {
    const count = (change: number): void => {
      this.userCounts.set(topic, (this.userCounts.get(topic) ?? 0) + change);
      this.restartWait();
    };
    count(1);
    return () => count(-1);
  }

  setRobotInUse(isInUse: boolean): void {
    if (isInUse === this.isRobotInUse) return;
    this.isRobotInUse = isInUse;
    this.restartWait();
  }

  close(): void {
    this.userCounts.clear();
    this.restartWait();
  }

  private restartWait(): void {
    this.cancelRelease?.();
    const counts = [...this.userCounts.values()];
    if (this.isRobotInUse || counts.length === 0 || counts.some((count) => count > 0)) return;
    this.cancelRelease = this.clock.after(RELEASE_AFTER_MS, () => {
      for (const topic of this.userCounts.keys()) {
        logEvent('link', `Released the unused camera ${topic}`);
        this.release(topic);
      }
      this.userCounts.clear();
    });
  }
}
