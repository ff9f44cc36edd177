import type { StickGrip } from './motion';
import { STILL, type VelocityOutput } from './velocityOutput';
import { clamp } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Velocity } from '../../ros/velocity';
import type { PartContext } from '../robot';

const PERIOD_MS = 100;
const DEAD_MAN_MS = 500;

const deflection = (value: number): number => (Number.isFinite(value) ? clamp(value, -1, 1) : 0);

/** Velocity from the stick, or for a moment from a mission step. Either ends in zeros. */
export class HandDriving {
  private grip: StickGrip | null = null;
  private source: 'stick' | 'pulse' | null = null;
  private wanted = STILL;
  private cancelTicks: Unsubscribe | undefined;
  private cancelDeadMan: Unsubscribe | undefined;

  constructor(
    private readonly context: PartContext,
    private readonly output: VelocityOutput,
    private readonly isInForeground: Live<boolean>,
    /** The stick has left its dead zone. */
    private readonly onPush: () => void,
  ) {
    const letGoUnlessAllowed = (): void => void (this.isAllowed || this.letGo());
    context.link.on('health', letGoUnlessAllowed);
    const stopWatching = isInForeground.subscribe(letGoUnlessAllowed);
    context.closed.addEventListener('abort', () => {
      context.link.off('health', letGoUnlessAllowed);
      stopWatching();
      this.letGo();
    });
  }

  get isAllowed(): boolean {
    const { link, closed } = this.context;
    return link.health.isResponsive && this.isInForeground.getState() && !closed.aborted;
  }

  get isStickPushed(): boolean {
    return this.source === 'stick';
  }

  grab(): StickGrip {
    this.dropGrip();
    const grip: StickGrip = {
      report: (forward, turn) => void (this.grip === grip && this.steer(forward, turn)),
      release: () => void (this.grip === grip && this.dropGrip()),
    };
    if (this.isAllowed) this.grip = grip;
    return grip;
  }

  /** One message, and zeros 500 ms later. */
  pulse(velocity: Velocity): boolean {
    if (!this.isAllowed || this.isStickPushed || !this.output.send(velocity)) return false;
    this.source = 'pulse';
    this.armDeadMan();
    return true;
  }

  endPulse(): void {
    if (this.source === 'pulse') this.sendZeros();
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

  private dropGrip(): void {
    this.grip = null;
    if (this.isStickPushed) this.sendZeros();
  }

  private steer(forward: number, turn: number): void {
    const { profile, clock } = this.context;
    const linear = deflection(forward) * profile.maxLinear;
    const angular = deflection(turn) * profile.maxAngular;
    if (linear === 0 && angular === 0) {
      if (this.isStickPushed) this.sendZeros();
      return;
    }
    this.wanted = { linear, angular };
    this.armDeadMan();
    if (this.isStickPushed) return;
    this.source = 'stick';
    const send = (): void => void (this.isStickPushed && this.output.send(this.wanted));
    this.cancelTicks = clock.every(PERIOD_MS, send);
    this.onPush();
    send();
  }

  private armDeadMan(): void {
    this.cancelDeadMan?.();
    this.cancelDeadMan = this.context.clock.after(DEAD_MAN_MS, () => this.sendZeros());
  }

  sendZeros(): void {
    this.source = null;
    this.cancelTicks?.();
    this.cancelDeadMan?.();
    this.output.halt();
  }
}
