/* The dock itself, where the robot started, and the last stretch onto it and off it. */
import type { Nav2Parts } from './parts';
import { distanceM, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { Move } from '../robot/base';
import type { Battery } from '../robot/battery';

export const CONTACT_M = 0.05;
const IN_SIGHT_M = 1.5;
const SPEED_MPS = 0.15;
const LOOSE_AFTER_MS = 10_000;
const LIDAR_SPIN_UP_MS = 8000;

export const stepped = (pose: Pose2D, aheadM: number): Pose2D => ({
  ...pose,
  x: pose.x + aheadM * Math.cos(pose.theta),
  y: pose.y + aheadM * Math.sin(pose.theta),
});

export class Dock {
  /** The robot's own, while it is docked. */
  readonly pose: Pose2D;
  isOccupied = false;
  private cancelAftermath: Unsubscribe | null = null;

  constructor(
    private readonly parts: Nav2Parts,
    private readonly battery: Battery,
  ) {
    this.pose = parts.base.poseAt();
    parts.base.onDrive = () => this.isOccupied && this.setOccupied(false);
  }

  get isPowered(): boolean {
    return this.isOccupied && !this.parts.context.faults.has('dead-dock');
  }

  /** 1 for a robot that drives in forwards, and -1 for one that backs in. */
  get way(): number {
    return this.parts.context.faults.has('backs-onto-dock') ? -1 : 1;
  }

  /** The marker is on the dock's front. */
  isInSight(): boolean {
    const { base, context } = this.parts;
    const robot = base.poseAt();
    const isInFront =
      distanceM(robot, stepped(this.pose, -this.way)) <=
      distanceM(robot, stepped(this.pose, this.way)) + 2 * CONTACT_M;
    return (
      isInFront && distanceM(robot, this.pose) <= IN_SIGHT_M && !context.faults.has('hidden-dock')
    );
  }

  setOccupied(isOccupied: boolean): void {
    const { faults, timers } = this.parts.context;
    const hasLeft = this.isOccupied && !isOccupied;
    this.isOccupied = isOccupied;
    this.battery.set({ isCharging: this.isPowered });
    this.cancelAftermath?.();
    if (isOccupied && faults.has('lidar-off-on-dock')) faults.add('silent-lidar');
    if (isOccupied && faults.has('loose-dock')) {
      this.cancelAftermath = timers.after(LOOSE_AFTER_MS, () => this.setOccupied(false));
    }
    if (hasLeft && faults.has('lidar-off-on-dock')) {
      this.cancelAftermath = timers.after(LIDAR_SPIN_UP_MS, () => faults.delete('silent-lidar'));
    }
  }

  /** Call when the faults have changed. */
  notice(): void {
    if (this.isOccupied) this.battery.set({ isCharging: this.isPowered });
  }

  approach(onContact: () => void): Unsubscribe {
    return this.steer(this.pose, this.way, () => {
      this.setOccupied(true);
      onContact();
    });
  }

  leave(lengthM: number, onClear: () => void): Unsubscribe {
    return this.steer(stepped(this.parts.base.poseAt(), -this.way * lengthM), -this.way, onClear);
  }

  /** Docking writes straight to the base, past the collision monitor. */
  private steer(target: Pose2D, way: number, onDone: () => void): Unsubscribe {
    const { base, smoother, context } = this.parts;
    const turn = (rad: number): Move => ({
      linear: 0,
      angular: Math.sign(wrapAngle(rad)) * context.settings.turnRadps,
      durationMs: (1000 * Math.abs(wrapAngle(rad))) / context.settings.turnRadps,
    });
    const moves = (): Move[] => {
      const from = base.poseAt();
      const lengthM = distanceM(from, target);
      if (lengthM < CONTACT_M / 10) return [turn(target.theta - from.theta)];
      const heading = Math.atan2(way * (target.y - from.y), way * (target.x - from.x));
      const drive = {
        linear: way * SPEED_MPS,
        angular: 0,
        durationMs: (1000 * lengthM) / SPEED_MPS,
      };
      return [turn(heading - from.theta), drive, turn(target.theta - heading)];
    };
    const release = smoother.steer({ isDirect: true, moves, onDone: () => (release(), onDone()) });
    return release;
  }
}
