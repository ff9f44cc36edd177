import type { ActionClients } from './actionClients';
import type { StopDoubt, StopState } from './motion';
import { BRAKING_MS, type Teleop } from './teleop';
import { logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { isRecord } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import { listenTo } from '../listening';
import type { Odometry } from '../localization/odometry';
import type { PartContext } from '../robot';

const REVIEW_MS = 100;
const CONFIRM_MS = 2000;
const SHOW_DONE_MS = 2500;
const EXPIRY_MS = 600_000;
/** Where consoles tell each other of a Stop. */
const STOP_TOPIC = '/robot_nav_control/stop';
const STOP_TYPE = 'std_msgs/msg/String';

/** One try at delivering a Stop. It is lost with the link. */
interface Attempt {
  sentAtMs: number;
  cancelExternal(): boolean;
  /** `done` once the other consoles are told, and all that the bridge had queued has arrived. */
  flush?: 'open' | 'done';
  /** All that was running has been reached. Goals that others send from here on are theirs. */
  isDelivered?: boolean;
  isMoving?: boolean;
  /** Something was seen moving or running, so its end is evidence. */
  hasSeenMotion?: boolean;
  /** A goal may have set a speed after the first zeros. */
  needsLastZeros?: boolean;
  hasCanceledUnlisted?: boolean;
}

/** A pressed Stop. Its state is derived from the action clients and from odometry. */
export interface Stop {
  state: Live<StopState>;
  doubt: Live<StopDoubt | null>;
  /** Wall time. Null once nothing is left to deliver. */
  pendingSince: Live<number | null>;
  press(pressedAt: number): void;
  /** The operator drives on, or has given it up. */
  drop(): void;
}

export function createStop(
  context: PartContext,
  parts: { clients: ActionClients; teleop: Teleop; odometry: Live<Odometry> },
  onRemoteStop: () => void,
): Stop {
  const { profile, link, clock, closed } = context;
  const { clients, teleop, odometry } = parts;
  const state = createLive<StopState>('idle');
  const doubt = createLive<StopDoubt | null>(null);
  const pendingSince = createLive<number | null>(null);
  const topic = inNamespace(profile, STOP_TOPIC);
  const sender = Math.random().toString(36).slice(2);
  const isExpired = (): boolean => clock.now() - pendingSince.getState()! >= EXPIRY_MS;
  let attempt: Attempt | null = null;
  let cleanUps: Unsubscribe[] = [];
  /** Pressing again must not put off the inner cancels, which wait from the first press. */
  let firstSentAtMs: number | undefined;

  function press(pressedAt: number): void {
    firstSentAtMs = attempt ? firstSentAtMs : undefined;
    clear();
    pendingSince.set(pressedAt);
    if (isExpired()) return show('expired');
    if (teleop.source() === null) teleop.sendZeros();
    teleop.letGo();
    clients.cancelOwn();
    link.retry();
    // An unresponsive bridge may still pass a cancel on.
    if (link.status !== 'connected') clients.navigator.cancelAll();
    cleanUps = [link.keepTrying(), clock.every(REVIEW_MS, review)];
    review();
  }

  function review(): void {
    if (cleanUps.length === 0) return;
    if (!attempt && pendingSince.getState() === null) {
      // "Stopped" stays on screen for a moment, in which it can cease to be true.
      return void ((clients.running[0] || odometry.getState().kind === 'moving') && end('idle'));
    }
    const isConnected = link.status === 'connected';
    if (!isConnected && !attempt?.isDelivered) [attempt, firstSentAtMs] = [null, undefined];
    if (!attempt && isExpired()) return end('expired');
    if (!attempt && !isConnected) return show('pending');
    const sentAtMs = clock.uptimeMs();
    attempt ??= { sentAtMs, cancelExternal: clients.cancelInTurn((firstSentAtMs ??= sentAtMs)) };
    pursue(attempt);
  }

  function pursue(current: Attempt): void {
    const ageMs = clock.uptimeMs() - current.sentAtMs;
    const hasCanceledAll = current.isDelivered || current.cancelExternal();
    if (!current.flush) void flush(current);
    const wheels = odometry.getState();
    const { running } = clients;
    if (wheels.kind !== 'unheard') current.isMoving = wheels.kind === 'moving';
    current.hasSeenMotion ||= current.isMoving || running.length > 0;
    current.needsLastZeros ||= running.length > 0;
    const drivesOn = current.isMoving && ageMs >= BRAKING_MS && !current.hasCanceledUnlisted;
    current.hasCanceledUnlisted ||= drivesOn;
    if (drivesOn) clients.cancelUnlisted();
    if (drivesOn || (current.needsLastZeros && running.length === 0)) {
      current.needsLastZeros = false;
      teleop.sendZeros();
    }
    if (attempt !== current) return;

    const { isResponsive, hasPendingZeros, roundTripMs } = link.health;
    const isHeard =
      isResponsive && !hasPendingZeros && current.flush === 'done' && clients.isSettled;
    const isAnswered = isHeard && hasCanceledAll && !clients.isCancelingAll;
    const isStill = !current.isMoving && !(wheels.kind === 'unheard' && wheels.isLate);
    if (current.isDelivered && running.some((goal) => goal.state.isExternal)) return end('idle');
    if (isAnswered && isStill && running.length === 0) {
      return end(roundTripMs !== null || current.hasSeenMotion ? 'stopped' : 'sent');
    }
    if (ageMs < CONFIRM_MS) return show('stopping');
    const isOutOfReach = running.every((goal) => goal.state.outcome && !goal.state.isExternal);
    current.isDelivered ||= isAnswered && isOutOfReach;
    if (current.isDelivered) pendingSince.set(null);
    if (isResponsive && running.length > 0) return show('unconfirmed', 'goalRunning');
    show('unconfirmed', isResponsive && current.isMoving ? 'stillMoving' : 'noAnswer');
  }

  async function flush(current: Attempt): Promise<void> {
    current.flush = 'open';
    const isTold = await link.publish(topic, STOP_TYPE, { data: sender }, closed);
    const isDrained = (await link.drainTelemetry(closed)) || link.health.roundTripMs === null;
    current.flush = isTold && isDrained ? 'done' : undefined;
    if (current.flush) review();
  }

  function end(next: 'idle' | 'expired' | 'stopped' | 'sent'): void {
    clear();
    if (next !== 'expired') pendingSince.set(null);
    const isDone = next === 'stopped' || next === 'sent';
    if (isDone) cleanUps = [clock.after(SHOW_DONE_MS, () => end('idle'))];
    show(next);
  }

  function show(next: StopState, why: StopDoubt | null = null): void {
    const isNews = next !== state.getState() || why !== doubt.getState();
    if (isNews && next !== 'idle') logEvent('stop', why ? `${next}: ${why}` : next);
    doubt.set(why);
    state.set(next);
  }

  function clear(): void {
    for (const cleanUp of cleanUps.splice(0)) cleanUp();
    attempt = null;
  }

  listenTo(context, { topic, type: STOP_TYPE, delivery: 'stream' }, (message) => {
    if (!isRecord(message) || message.data === sender) return;
    logEvent('stop', 'Pressed on another console');
    onRemoteStop();
  });
  link.on('health', review);
  clients.on('change', review).on('sending', () => end('idle'));
  odometry.subscribe(review);
  closed.addEventListener('abort', clear);
  return { state, doubt, pendingSince, press, drop: () => end('idle') };
}
