/* What is shown of the robot's motion as a whole. It is derived afresh after any change. */
import type { Motion, Mover } from './motion';
import type { Slots } from './slots';
import type { Teleop } from './teleop';
import { isOwn, type TrackedGoal } from './trackedGoal';
import type { VelocityOutput } from './velocityOutput';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { type Odometry, odometryLagMs } from '../localization/odometry';
import type { PartContext } from '../partContext';

const CANCEL_DUE_MS = 2000;

interface MoverParts {
  slots: Slots;
  teleop: Teleop;
  output: VelocityOutput;
  odometry: Live<Odometry>;
  /** The last connection to this address ended with a goal running, or with zeros undelivered. */
  wasLeftMoving: boolean;
}

export function watchMover(
  { link, clock, closed }: PartContext,
  { slots, teleop, output, odometry, wasLeftMoving }: MoverParts,
): Pick<Motion, 'mover' | 'mayStillBeMoving' | 'isCancelUnconfirmed'> {
  const mover = createLive<Mover>('nobody');
  const mayStillBeMoving = createLive(wasLeftMoving);
  const isCancelUnconfirmed = createLive(false);
  let wasConnected = false;
  let drivenUntilMs = -Infinity;
  let cancelLook: Unsubscribe | undefined;

  function whoDrives(): Mover {
    if (teleop.source() !== null) return 'stick';
    const goals = slots.goals.filter((goal) => slots.isActive(goal));
    if (goals.some((goal) => isOwn(goal.parent ?? goal))) return 'ownGoal';
    return goals.length > 0 ? 'externalGoal' : 'nobody';
  }

  /** A robot is at rest only once odometry has had the time to show it braking. */
  function whoMoves(): Mover {
    const driver = whoDrives();
    drivenUntilMs = driver === 'nobody' ? Math.min(drivenUntilMs, clock.uptimeMs()) : Infinity;
    if (driver !== 'nobody') return driver;
    const wheels = odometry.getState();
    const dueInMs = drivenUntilMs + odometryLagMs(wheels) - clock.uptimeMs();
    cancelLook?.();
    if (dueInMs > 0) cancelLook = closed.aborted ? undefined : clock.after(dueInMs, derive);
    else if (wheels.kind !== 'moving') return 'nobody';
    return teleop.isBraking() ? 'stick' : 'unknown';
  }

  function isCancelOverdue({ state: { cancel, phase } }: TrackedGoal): boolean {
    return !!cancel && phase !== 'abandoned' && clock.uptimeMs() - cancel.sinceMs >= CANCEL_DUE_MS;
  }

  function derive(): void {
    const isConnected = link.status === 'connected';
    const { hasPendingZeros } = link.health;
    const { running } = slots;
    if (isConnected && !hasPendingZeros) mayStillBeMoving.set(false);
    const wasMoving = hasPendingZeros || running.length > 0 || mover.getState() !== 'nobody';
    if (wasConnected && !isConnected && wasMoving) mayStillBeMoving.set(true);
    wasConnected = isConnected;
    isCancelUnconfirmed.set(isConnected && running.some(isCancelOverdue));
    mover.set(whoMoves());
  }

  closed.addEventListener('abort', () => cancelLook?.());
  link.on('health', derive);
  slots.on('change', derive);
  for (const source of [output.velocity, odometry]) source.subscribe(derive);
  return { mover, mayStillBeMoving, isCancelUnconfirmed };
}
