import type { StickFault, StickTouch } from './motion';
import { STILL, type VelocityOutput } from './velocityOutput';
import { logEvent } from '../../base/diagnostics';
import { clamp } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { groundSpeedMps, isStill, type Velocity } from '../../ros/velocity';
import type { Odometry } from '../localization/odometry';
import type { PartContext } from '../partContext';

const PERIOD_MS = 100;
const DEAD_MAN_MS = 500;
export const BRAKING_MS = 1500;
const NOT_MOVING_MS = 3000;
/** Slower than this, a base may rightly not turn its wheels. */
const CREEP: Velocity = { linear: 0.04, angular: 0.15 };
/** Velocity written this shortly before its socket was lost may be delivered minutes later. */
const HELD_UP_MS = 5000;
const LATE_MOTION_MS = 300_000;
/** A robot that still moves after this many more zeros is being driven by someone else. */
const MOST_EXTRA_ZEROS = 3;

const deflection = (value: number): number => (Number.isFinite(value) ? clamp(value, -1, 1) : 0);

interface TeleopParts {
  output: VelocityOutput;
  odometry: Live<Odometry>;
  mayDrive(): boolean;
  /** The app was killed, or left this robot, with motion sent and no zero behind it. */
  wasLeftDriving: boolean;
  /** As the last connection stored it. */
  lateMotionSince: number | null;
  hasGoal(): boolean;
  /** The stick has left its dead zone. What this returns is called while it stays out. */
  onPush(): () => void;
}

/** Velocity from the stick, or for a moment from a mission step. Either ends in zeros. */
export interface Teleop {
  fault: Live<StickFault | null>;
  source(): 'stick' | 'step' | null;
  isBraking(): boolean;
  /** Since the latest touch, or the latest message of a step. */
  ageMs(): number;
  /** The wall time since which held-up velocity is watched for, or null. Store it. */
  lateMotionSince(): number | null;
  grab(): StickTouch;
  /** One message on the velocity topic itself, and zeros 500 ms later. */
  sendOnce(velocity: Velocity): boolean;
  /** Ends what is being driven. The stick then needs a new touch. An idle app publishes nothing. */
  letGo(): void;
  sendZeros(): void;
}

export function createTeleop({ profile, link, clock }: PartContext, parts: TeleopParts): Teleop {
  const { output, odometry } = parts;
  const fault = createLive<StickFault | null>(null);
  const isAllowed = (): boolean => link.health.isResponsive && parts.mayDrive();
  const ageOf = (atMs: number): number => clock.uptimeMs() - atMs;
  let source: ReturnType<Teleop['source']> = null;
  let liveTouch: StickTouch | null = null;
  let wanted = STILL;
  let cancelTicks: Unsubscribe | undefined;
  let cancelDeadMan: Unsubscribe | undefined;
  let beganAtMs = -Infinity;
  let droveAtMs = -Infinity;
  /** When the wheels last agreed with what was commanded, by the stick or by a goal. */
  let explainedAtMs = -Infinity;
  let hasStood = true;
  let extraZerosLeft = MOST_EXTRA_ZEROS;
  /** When held-up velocity could first arrive: as the link returns, and Infinity until it has. */
  let lateMotionFrom = parts.wasLeftDriving ? Infinity : (parts.lateMotionSince ?? -Infinity);
  const mayArriveLate = (): boolean => clock.now() - lateMotionFrom < LATE_MOTION_MS;

  function grab(): StickTouch {
    if (source === 'stick') sendZeros();
    beganAtMs = clock.uptimeMs();
    void output.askSmoother();
    let isDown = true;
    const touch: StickTouch = {
      report(forward, turn, slide = 0) {
        const asked = {
          linear: deflection(forward) * profile.maxLinear,
          angular: deflection(turn) * profile.maxAngular,
          lateral: profile.isHolonomic ? deflection(slide) * profile.maxLinear : 0,
        };
        if (liveTouch === touch) steer(asked);
        else if (isDown && !liveTouch && !isStill(asked)) fault.set('interrupted');
      },
      release() {
        isDown = false;
        if (liveTouch && liveTouch !== touch) return;
        liveTouch = null;
        if (source === 'stick') sendZeros();
        fault.set(null);
      },
    };
    liveTouch = isAllowed() ? touch : null;
    fault.set(null);
    return touch;
  }

  function steer(asked: Velocity): void {
    if (isStill(asked)) return void (source === 'stick' && sendZeros());
    wanted = asked;
    armDeadMan();
    if (source === 'stick') return;
    source = 'stick';
    explainedAtMs = clock.uptimeMs();
    cancelTicks = clock.every(PERIOD_MS, () => (whilePushed(), send(wanted)));
    const whilePushed = parts.onPush();
    send(wanted);
  }

  function sendOnce(velocity: Velocity): boolean {
    if (!isAllowed() || source === 'stick' || !output.isAsked.getState()) return false;
    source = 'step';
    beganAtMs = clock.uptimeMs();
    explainedAtMs = clock.uptimeMs();
    armDeadMan();
    return send(velocity);
  }

  function send(velocity: Velocity): boolean {
    if (source === null || !output.send(velocity, source === 'step')) return false;
    droveAtMs = clock.uptimeMs();
    extraZerosLeft = MOST_EXTRA_ZEROS;
    const isCreeping =
      groundSpeedMps(velocity) < CREEP.linear && Math.abs(velocity.angular) < CREEP.angular;
    if (isCreeping || odometry.getState().kind !== 'still') explainedAtMs = droveAtMs;
    fault.set(ageOf(explainedAtMs) >= NOT_MOVING_MS ? 'notMoving' : null);
    return true;
  }

  function armDeadMan(): void {
    cancelDeadMan?.();
    cancelDeadMan = clock.after(DEAD_MAN_MS, sendZeros);
  }

  function letGo(): void {
    liveTouch = null;
    if (source !== null) sendZeros();
  }

  function sendZeros(): void {
    if (source !== null) hasStood = odometry.getState().kind !== 'moving';
    source = null;
    explainedAtMs = clock.uptimeMs();
    cancelTicks?.();
    cancelDeadMan?.();
    output.halt();
  }

  // A zero can be lost, and motion can arrive late. A base with no timeout then drives for good.
  odometry.subscribe(({ kind }) => {
    if (source !== null || kind === 'unheard') return;
    if (kind === 'still' || parts.hasGoal()) {
      hasStood = true;
      if (kind === 'moving') explainedAtMs = clock.uptimeMs();
      return void (fault.getState() === 'stillMoving' && fault.set(null));
    }
    const mayBeOurs = !hasStood || mayArriveLate();
    if (!mayBeOurs || extraZerosLeft === 0 || ageOf(explainedAtMs) < BRAKING_MS) return;
    extraZerosLeft--;
    logEvent('stop', 'The robot moves though the stick is released, so zero is sent again');
    fault.set('stillMoving');
    sendZeros();
  });
  link.on('status', (status) => {
    if (status === 'connected') lateMotionFrom = Math.min(lateMotionFrom, clock.now());
    else if (ageOf(droveAtMs) < HELD_UP_MS) lateMotionFrom = Infinity;
  });
  link.on('health', () => isAllowed() || letGo());

  const isBraking = (): boolean => ageOf(droveAtMs) < BRAKING_MS;
  const ageMs = (): number => ageOf(beganAtMs);
  const lateMotionSince = (): number | null =>
    mayArriveLate() && lateMotionFrom !== Infinity ? lateMotionFrom : null;
  return {
    fault,
    source: () => source,
    isBraking,
    ageMs,
    lateMotionSince,
    grab,
    sendOnce,
    letGo,
    sendZeros,
  };
}
