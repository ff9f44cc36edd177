import type { StickFault, StickGrip } from './motion';
import { STILL, type VelocityOutput } from './velocityOutput';
import { logEvent } from '../../base/diagnostics';
import { clamp } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Velocity } from '../../ros/velocity';
import type { Odometry } from '../localization/odometry';
import type { PartContext } from '../robot';

const PERIOD_MS = 100;
const DEAD_MAN_MS = 500;
const BRAKING_MS = 1500;
const NOT_MOVING_MS = 3000;
/** Slower than this, a base may rightly not turn its wheels. */
const CREEP: Velocity = { linear: 0.04, angular: 0.15 };
/** What was written this lately on a socket that was lost may be delivered minutes later. */
const HELD_UP_MS = 5000;
const LATE_MOTION_MS = 300_000;
/** After this many, it is someone else who drives. */
const MOST_EXTRA_ZEROS = 3;

const deflection = (value: number): number => (Number.isFinite(value) ? clamp(value, -1, 1) : 0);

interface TeleopParts {
  output: VelocityOutput;
  odometry: Live<Odometry>;
  mayDrive: Live<boolean>;
  hasGoal(): boolean;
  /** The stick has left its dead zone. What this returns is called while it stays out. */
  onPush(): () => void;
}

/** Velocity from the stick, or for a moment from a mission step. Either ends in zeros. */
export class Teleop {
  readonly fault = createLive<StickFault | null>(null);
  source: 'stick' | 'step' | null = null;
  private grip: StickGrip | null = null;
  private wanted = STILL;
  private droveAtMs = -Infinity;
  /** When the wheels last did as they were told, or had a reason to turn. */
  private explainedAtMs = -Infinity;
  private hasStood = true;
  private extraZerosLeft = 0;
  private lateMotionUntilMs = -Infinity;
  private cancelTicks: Unsubscribe | undefined;
  private cancelDeadMan: Unsubscribe | undefined;

  constructor(
    private readonly context: PartContext,
    private readonly parts: TeleopParts,
  ) {
    const letGoUnlessAllowed = (): void => void (this.isAllowed || this.letGo());
    context.link.on('health', letGoUnlessAllowed).on('status', (status) => {
      const wasDriving = this.nowMs - this.droveAtMs < HELD_UP_MS;
      if (status !== 'connected' && wasDriving) this.expectLateMotion();
      if (status === 'connected' && this.lateMotionUntilMs === Infinity) {
        this.lateMotionUntilMs = this.nowMs + LATE_MOTION_MS;
      }
    });
    parts.mayDrive.subscribe(letGoUnlessAllowed);
    parts.odometry.subscribe((odometry) => this.watchWheels(odometry));
  }

  /** Whether turning wheels are this app's doing. */
  get isDrivingOrBraking(): boolean {
    const isBraking = this.nowMs - this.droveAtMs < BRAKING_MS;
    return this.source !== null || (isBraking && this.parts.odometry.getState().kind === 'moving');
  }

  grab(): StickGrip {
    if (this.source === 'stick') this.sendZeros();
    this.parts.output.survey();
    let isDown = true;
    const grip: StickGrip = {
      report: (forward, turn) => {
        if (this.grip === grip) this.steer(forward, turn);
        else if (isDown && !this.grip && (forward || turn)) this.fault.set('interrupted');
      },
      release: () => {
        isDown = false;
        if (this.grip && this.grip !== grip) return;
        this.grip = null;
        if (this.source === 'stick') this.sendZeros();
        this.fault.set(null);
      },
    };
    this.grip = this.isAllowed ? grip : null;
    this.fault.set(null);
    return grip;
  }

  /** One message on the velocity topic itself, and zeros 500 ms later. */
  sendOnce(velocity: Velocity): boolean {
    if (!this.isAllowed || this.source === 'stick' || !this.parts.output.isReady) return false;
    this.source = 'step';
    this.armDeadMan();
    return this.send(velocity);
  }

  /** Sends zeros whether or not anything was being driven. The stick then needs a new touch. */
  halt(): void {
    this.grip = null;
    this.sendZeros();
  }

  /** The same, but an idle app publishes nothing. */
  letGo(): void {
    this.grip = null;
    if (this.source !== null) this.sendZeros();
  }

  sendZeros(): void {
    if (this.source !== null) this.hasStood = this.parts.odometry.getState().kind !== 'moving';
    this.source = null;
    this.explainedAtMs = this.nowMs;
    this.cancelTicks?.();
    this.cancelDeadMan?.();
    this.parts.output.halt();
  }

  expectLateMotion(): void {
    this.lateMotionUntilMs = Infinity;
    this.extraZerosLeft = MOST_EXTRA_ZEROS;
  }

  private get nowMs(): number {
    return this.context.clock.uptimeMs();
  }

  private get isAllowed(): boolean {
    return this.context.link.health.isResponsive && this.parts.mayDrive.getState();
  }

  private steer(forward: number, turn: number): void {
    const { profile, clock } = this.context;
    const linear = deflection(forward) * profile.maxLinear;
    const angular = deflection(turn) * profile.maxAngular;
    if (linear === 0 && angular === 0) return void (this.source === 'stick' && this.sendZeros());
    this.wanted = { linear, angular };
    this.armDeadMan();
    if (this.source === 'stick') return;
    this.source = 'stick';
    this.explainedAtMs = this.nowMs;
    this.cancelTicks = clock.every(PERIOD_MS, () => drive());
    const whilePushed = this.parts.onPush();
    const drive = (): void => {
      whilePushed();
      if (this.source === 'stick') this.send(this.wanted);
    };
    drive();
  }

  private send(velocity: Velocity): boolean {
    const { output, odometry } = this.parts;
    if (!output.send(velocity, this.source === 'step')) return false;
    this.droveAtMs = this.nowMs;
    this.extraZerosLeft = MOST_EXTRA_ZEROS;
    const isCreeping =
      Math.abs(velocity.linear) < CREEP.linear && Math.abs(velocity.angular) < CREEP.angular;
    if (isCreeping || odometry.getState().kind !== 'still') this.explainedAtMs = this.nowMs;
    const isHeld = this.source === 'stick' && this.nowMs - this.explainedAtMs >= NOT_MOVING_MS;
    this.fault.set(isHeld ? 'notMoving' : null);
    return true;
  }

  /** A zero can be lost, and motion can arrive late. A base with no timeout then drives for good. */
  private watchWheels({ kind }: Odometry): void {
    if (this.source !== null || kind === 'unheard') return;
    if (kind === 'still' || this.parts.hasGoal()) {
      this.hasStood = true;
      if (kind === 'moving') this.explainedAtMs = this.nowMs;
      if (this.fault.getState() === 'stillMoving') this.fault.set(null);
      return;
    }
    const isSuspect = !this.hasStood || this.nowMs < this.lateMotionUntilMs;
    if (!isSuspect || this.extraZerosLeft === 0 || this.nowMs - this.explainedAtMs < BRAKING_MS)
      return;
    this.extraZerosLeft--;
    logEvent('stop', 'The robot moves though the stick is released, so zero is sent again');
    this.fault.set('stillMoving');
    this.sendZeros();
  }

  private armDeadMan(): void {
    this.cancelDeadMan?.();
    this.cancelDeadMan = this.context.clock.after(DEAD_MAN_MS, () => this.sendZeros());
  }
}
