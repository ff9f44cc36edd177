/* What docking and undocking share: their parts, and the sending of one goal. */
import { type Dock, DOCK_ACTIONS, dockGoal } from './dockActions';
import type { DockingServer } from './dockingServer';
import type { Clock } from '../../base/time/clock';
import { waitUntil } from '../../base/time/waiting';
import type { Payload } from '../../model/payload';
import type { Localization } from '../localization/localization';
import type { Motion } from '../motion/motion';
import { GOAL_REJECTED, type Outcome } from '../outcome';
import type { DockingPower } from '../power/power';

const TIMEOUTS_SEC = { undock: 60, dock: 900 };

export type DockingPhase = 'docking' | 'undocking' | 'checkingCharge';

export interface DockingRequest {
  /** Every goal goes through this, so that the caller's interlock sees each one. */
  motion: Pick<Motion, 'navigate' | 'sendAction'>;
  signal: AbortSignal;
  onPhase?(phase: DockingPhase): void;
}

export interface DockingJob extends DockingRequest {
  dock: Dock;
  clock: Clock;
  power: DockingPower;
  localization: Pick<Localization, 'estimate' | 'odometry'>;
  server: DockingServer;
}

export const failure = (message: string): Outcome => ({ kind: 'failed', code: 'refused', message });

/** Whether the condition holds within the time. */
export async function comesTrue(
  { clock, signal }: DockingJob,
  timeoutMs: number,
  condition: () => boolean,
): Promise<boolean> {
  await waitUntil(clock, { timeoutMs, signal }, condition);
  return condition();
}

/** By the bridge, which lacks the type or finds no server of it, and not by a server. */
const isUndelivered = (outcome: Outcome): boolean =>
  outcome.kind === 'failed' && outcome.code === 'rejected' && outcome.reply !== GOAL_REJECTED;

async function send(
  job: DockingJob,
  action: 'dock' | 'undock',
  payload: Payload,
): Promise<Outcome> {
  const { dock, motion, server, signal } = job;
  const { target, msgType } = DOCK_ACTIONS[dock.dock][action];
  const [type = msgType, otherType] = dock.dock === 'nav2' ? await server.typesFor(msgType) : [];
  const goal = { target, payload, signal, timeoutSec: TIMEOUTS_SEC[action], outlastsOutage: true };
  const outcome = await motion.sendAction({ ...goal, type });
  if (!otherType || !isUndelivered(outcome)) return outcome;
  const second = await motion.sendAction({ ...goal, type: otherType });
  return isUndelivered(second) ? outcome : second;
}

export const sendUndock = (job: DockingJob): Promise<Outcome> => send(job, 'undock', {});

export async function sendDock(job: DockingJob, fields: Payload = {}): Promise<Outcome> {
  const { dock, server } = job;
  const backsIn = dock.dock === 'nav2' && dock.dockId === '' && (await server.backsIn());
  return send(job, 'dock', { ...dockGoal(dock, backsIn), ...fields });
}
