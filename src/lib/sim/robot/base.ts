import { clamp, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import type { Terrain } from '../world/terrain';
import { mapPose, ROBOT_RADIUS_M } from '../world/world';

export interface Velocity {
  linear: number;
  angular: number;
}

export interface Move extends Velocity {
  durationMs: number;
}

/** Sums of all motion so far. Reversing and turning clockwise count down. */
export interface Odometer {
  drivenM: number;
  turnedRad: number;
}

interface Stretch extends Velocity, Odometer {
  startMs: number;
  from: Pose2D;
}

export const STILL: Velocity = { linear: 0, angular: 0 };
/** A late camera shows where the robot was, so the past is kept for this long. */
const MEMORY_MS = 30_000;
const PROBE_M = 0.04;
const FASTEST: Velocity = { linear: 20, angular: 20 };

function advanced({ x, y, theta }: Pose2D, { linear, angular }: Velocity, ms: number): Pose2D {
  const turn = (angular * ms) / 1000;
  const chordShare = Math.abs(turn) < 1e-9 ? 1 : Math.sin(turn / 2) / (turn / 2);
  const chordM = ((linear * ms) / 1000) * chordShare;
  const heading = theta + turn / 2;
  return mapPose(
    x + chordM * Math.cos(heading),
    y + chordM * Math.sin(heading),
    turn === 0 ? theta : wrapAngle(theta + turn),
  );
}

function counted(from: Odometer, { linear, angular }: Velocity, ms: number): Odometer {
  return {
    drivenM: from.drivenM + (linear * ms) / 1000,
    turnedRad: from.turnedRad + (angular * ms) / 1000,
  };
}

/**
 * A differential drive. Its motion is a timeline of constant velocities, worked out ahead up to
 * the next collision, so the pose at any moment is a formula and needs no timer.
 */
export class Base {
  private timeline: Stretch[];
  /** Told of any move forward or back, as it is commanded. */
  onDrive: (() => void) | null = null;

  constructor(
    private readonly context: SimContext,
    private readonly terrain: Terrain,
    start: Pose2D,
  ) {
    this.timeline = [
      { ...STILL, drivenM: 0, turnedRad: 0, startMs: context.timers.nowMs, from: start },
    ];
  }

  velocityAt(atMs = this.context.timers.nowMs): Velocity {
    const { linear, angular } = this.stretchAt(atMs);
    return { linear, angular };
  }

  poseAt(atMs = this.context.timers.nowMs): Pose2D {
    const stretch = this.stretchAt(atMs);
    return advanced(stretch.from, stretch, Math.max(0, atMs - stretch.startMs));
  }

  odometer(): Odometer {
    const { nowMs } = this.context.timers;
    const stretch = this.stretchAt(nowMs);
    return counted(stretch, stretch, nowMs - stretch.startMs);
  }

  /** Holds the velocity until the next one, the command timeout, or a wall. */
  command({ linear, angular }: Velocity): void {
    const move = {
      linear: clamp(linear, -FASTEST.linear, FASTEST.linear),
      angular: clamp(angular, -FASTEST.angular, FASTEST.angular),
      durationMs: this.context.settings.commandTimeoutMs,
    };
    this.replaceFuture([this.untilCollision(move)]);
  }

  untilCollision(move: Move, marginM = 0): Move {
    return { ...move, durationMs: Math.min(move.durationMs, this.freeRunMs(move, marginM)) };
  }

  /** Makes moves that are known to be clear, and then stands. */
  make(moves: Move[]): void {
    this.replaceFuture(moves);
  }

  place(pose: Pose2D): void {
    this.replaceFuture([], pose);
  }

  private stretchAt(atMs: number): Stretch {
    let index = this.timeline.length - 1;
    while (index > 0 && this.timeline[index]!.startMs > atMs) index--;
    return this.timeline[index]!;
  }

  private replaceFuture(moves: Move[], pose = this.poseAt()): void {
    const { nowMs } = this.context.timers;
    let odometer = this.odometer();
    const oldestMs = this.stretchAt(nowMs - MEMORY_MS).startMs;
    this.timeline = this.timeline.filter(({ startMs }) => startMs >= oldestMs && startMs < nowMs);
    let [startMs, from] = [nowMs, pose];
    const made = this.context.faults.has('wheels-held') ? [] : moves;
    if (made.some(({ linear, durationMs }) => linear !== 0 && durationMs > 0)) this.onDrive?.();
    for (const { durationMs, ...velocity } of [...made, { ...STILL, durationMs: Infinity }]) {
      this.timeline.push({ ...velocity, ...odometer, startMs, from });
      if (durationMs === Infinity) return;
      startMs += durationMs;
      from = advanced(from, velocity, durationMs);
      odometer = counted(odometer, velocity, durationMs);
    }
  }

  /** A robot that touches something can still move away from it. */
  private freeRunMs(velocity: Move, marginM: number): number {
    if (Math.abs(velocity.linear) < 1e-6) return Infinity;
    const from = this.poseAt();
    const leastM = Math.min(ROBOT_RADIUS_M + marginM, this.terrain.clearanceM(from));
    const circleMs = (2000 * Math.PI) / Math.abs(velocity.angular);
    const stepMs = (1000 * PROBE_M) / Math.abs(velocity.linear);
    for (let freeMs = 0; freeMs < Math.min(circleMs, velocity.durationMs); freeMs += stepMs) {
      const next = advanced(from, velocity, freeMs + stepMs);
      if (!this.terrain.isOnMap(next) || this.terrain.clearanceM(next) < leastM) return freeMs;
    }
    return Infinity;
  }
}
