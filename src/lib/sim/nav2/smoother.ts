import { clamp } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import { type Base, type Move, STILL, type Velocity } from '../robot/base';

/** A server that steers the robot. */
export interface Pilot {
  /** What is left to do from where the robot now is. Asked again after any disturbance. */
  moves(): Move[];
  onDone(): void;
  /** It writes to the base itself, so the collision monitor cannot hold it. */
  isDirect?: boolean;
}

/** Nav2 writes at 20 Hz, so another's velocity lasts for half that period on average. */
const CONTENDED_MS = 25;
const TIMEOUT_MS = 1000;
const LIMITS: Velocity = { linear: 0.5, angular: 2 };
const DECELERATION: Velocity = { linear: 2.5, angular: 3.2 };
const LONGEST_BRAKING_MS = 300;
const MONITOR_MARGIN_M = 0.1;

/** The ramp to zero, as one move of the same length. */
function braking({ linear, angular }: Velocity): Move {
  const seconds = Math.max(
    Math.abs(linear) / DECELERATION.linear,
    Math.abs(angular) / DECELERATION.angular,
  );
  return {
    linear: linear / 2,
    angular: angular / 2,
    durationMs: Math.min(LONGEST_BRAKING_MS, 1000 * seconds),
  };
}

/**
 * Nav2's velocity smoother and collision monitor, through which its servers reach the base.
 * While they write, zeros included, they take turns with whoever else writes to /cmd_vel.
 */
export class Smoother {
  /** The last one steers, and the others wait. */
  private pilots: Pilot[] = [];
  /** What is written with no pilot: one velocity until a time, and then zeros until another. */
  private held = { move: { ...STILL, durationMs: 0 }, sinceMs: 0, silentFromMs: -Infinity };
  private cancelNext: Unsubscribe | null = null;

  constructor(
    private readonly context: SimContext,
    private readonly base: Base,
    private readonly hasMonitor: boolean,
  ) {}

  steer(pilot: Pilot): Unsubscribe {
    this.pilots.push(pilot);
    this.write();
    return () => {
      if (!this.pilots.includes(pilot)) return;
      this.pilots = this.pilots.filter((other) => other !== pilot);
      this.hold(braking(this.base.velocityAt()));
    };
  }

  /** A message on /cmd_vel_nav. */
  take({ linear, angular }: Velocity): void {
    const { speedMps, turnRadps } = this.context.settings;
    const [mostMps, mostRadps] = [
      Math.max(LIMITS.linear, speedMps),
      Math.max(LIMITS.angular, turnRadps),
    ];
    const velocity = {
      linear: clamp(linear, -mostMps, mostMps),
      angular: clamp(angular, -mostRadps, mostRadps),
    };
    if (this.pilots.length > 0) return this.contend(this.isBlind ? STILL : velocity);
    this.hold({ ...velocity, durationMs: TIMEOUT_MS + braking(velocity).durationMs / 2 });
  }

  /** A message on /cmd_vel. */
  contend(velocity: Velocity): void {
    const { timers } = this.context;
    this.cancelNext?.();
    this.base.command(velocity);
    if (this.isWriting) this.cancelNext = timers.after(CONTENDED_MS, () => this.write());
  }

  /** Falls silent without a zero, so the base keeps its last velocity. */
  deactivate(): void {
    if (!this.isWriting) return;
    this.pilots = [];
    this.held.silentFromMs = -Infinity;
    this.contend(this.base.velocityAt());
  }

  /** Call when the robot or its surroundings have changed. */
  write(): void {
    const { timers, faults } = this.context;
    this.cancelNext?.();
    if (!this.isWriting) return;
    const pilot = this.pilots.at(-1);
    if (this.isBlind && !pilot?.isDirect) return this.base.make([]);
    const moves = pilot?.moves() ?? [this.heldMove()];
    this.base.make(moves);
    const durationMs = moves.reduce((total, move) => total + move.durationMs, 0);
    if (!pilot || durationMs === Infinity || faults.has('wheels-held')) return;
    this.cancelNext = timers.after(durationMs, pilot.onDone);
  }

  private get isWriting(): boolean {
    return this.pilots.length > 0 || this.context.timers.nowMs < this.held.silentFromMs;
  }

  /** The monitor lets nothing move without scans. */
  private get isBlind(): boolean {
    return this.hasMonitor && this.context.faults.has('silent-lidar');
  }

  private hold(move: Move): void {
    const sinceMs = this.context.timers.nowMs;
    this.held = { move, sinceMs, silentFromMs: sinceMs + Math.max(move.durationMs, TIMEOUT_MS) };
    this.write();
  }

  private heldMove(): Move {
    const { move, sinceMs } = this.held;
    const durationMs = Math.max(0, sinceMs + move.durationMs - this.context.timers.nowMs);
    return this.base.untilCollision(
      { ...move, durationMs },
      this.hasMonitor ? MONITOR_MARGIN_M : 0,
    );
  }
}
