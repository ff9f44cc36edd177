import type { ActionClients } from './actionClients';
import type { StopDoubt, StopState } from './motion';
import type { Teleop } from './teleop';
import { logEvent } from '../../base/diagnostics';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { isRecord } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import { listenTo } from '../listening';
import type { Odometry } from '../localization/odometry';
import type { PartContext } from '../robot';

const REVIEW_MS = 100;
/** A robot that has not braked to a stand by now is being driven by something. */
const BRAKING_MS = 1000;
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
  flush: 'due' | 'open' | 'done';
  hasCanceledUnlisted: boolean;
  /** All that was running has been reached. Goals that others send from here on are theirs to keep. */
  isDelivered: boolean;
  isMoving: boolean;
  /** Something was seen moving or running, so its end is evidence. It may also have set a speed. */
  hasSeenMotion: boolean;
  owesLastZeros: boolean;
}

interface StopParts {
  clients: ActionClients;
  teleop: Teleop;
  odometry: Live<Odometry>;
  onRemoteStop(): void;
}

/** A pressed Stop. Its state is derived from the action clients and from odometry. */
export class Stop {
  readonly state = createLive<StopState>('idle');
  readonly doubt = createLive<StopDoubt | null>(null);
  /** Wall time. Null once nothing is left to deliver. */
  readonly pendingSince = createLive<number | null>(null);
  private attempt: Attempt | null = null;
  private cleanUps: Unsubscribe[] = [];
  private readonly topic: string;
  private readonly sender = Math.random().toString(36).slice(2);

  constructor(
    private readonly context: PartContext,
    private readonly parts: StopParts,
  ) {
    const review = (): void => this.review();
    this.topic = inNamespace(context.profile, STOP_TOPIC);
    context.link.on('health', review);
    parts.clients.on('change', review).on('sending', () => this.drop());
    parts.odometry.subscribe(review);
    listenTo(context, { topic: this.topic, type: STOP_TYPE, delivery: 'stream' }, (message) => {
      if (!isRecord(message) || message.data === this.sender) return;
      logEvent('stop', 'Pressed on another console');
      parts.onRemoteStop();
    });
    context.closed.addEventListener('abort', () => this.clear());
  }

  /** `pressedAt` is earlier for a Stop that an earlier connection could not deliver. */
  press(pressedAt = this.context.clock.now()): void {
    const { link, clock } = this.context;
    const { clients, teleop } = this.parts;
    const { attempt } = this;
    this.clear();
    this.pendingSince.set(pressedAt);
    if (this.isExpired) return this.show('expired');
    teleop.halt();
    // A press during an attempt must not put off what that has yet to cancel.
    attempt?.cancelExternal();
    clients.cancelOwn();
    if (link.status !== 'connected') {
      link.retry();
      // An unresponsive bridge may still pass a cancel on.
      clients.navigator.cancelAll();
    }
    this.cleanUps = [link.keepTrying(), clock.every(REVIEW_MS, () => this.review())];
    this.review();
  }

  /** The operator drives on, or has given it up. */
  drop(): void {
    this.clear();
    this.pendingSince.set(null);
    this.show('idle');
  }

  private get isExpired(): boolean {
    return this.context.clock.now() - this.pendingSince.getState()! >= EXPIRY_MS;
  }

  private review(): void {
    const { link, clock, closed } = this.context;
    const { clients, odometry } = this.parts;
    const state = this.state.getState();
    if (closed.aborted) return;
    if (!this.attempt && this.pendingSince.getState() === null) {
      // "Stopped" stays on screen for a moment, in which it can cease to be true.
      const isMoving = clients.running.length > 0 || odometry.getState().kind === 'moving';
      return void (state !== 'idle' && isMoving && this.drop());
    }
    if (this.cleanUps.length === 0) return;
    if (link.status !== 'connected' && !this.attempt?.isDelivered) this.attempt = null;
    if (!this.attempt && this.isExpired) {
      this.clear();
      return this.show('expired');
    }
    if (!this.attempt && link.status !== 'connected') return this.show('pending');
    this.pursue(
      (this.attempt ??= {
        sentAtMs: clock.uptimeMs(),
        cancelExternal: clients.beginCancelingExternal(true),
        flush: 'due',
        hasCanceledUnlisted: false,
        isDelivered: false,
        isMoving: false,
        hasSeenMotion: false,
        owesLastZeros: false,
      }),
    );
  }

  private pursue(attempt: Attempt): void {
    const { link, clock } = this.context;
    const { clients, teleop, odometry } = this.parts;
    const ageMs = clock.uptimeMs() - attempt.sentAtMs;
    const hasCanceledAll = attempt.isDelivered || attempt.cancelExternal();
    if (this.attempt !== attempt) return;
    if (attempt.flush === 'due') void this.flush(attempt);

    const wheels = odometry.getState();
    if (wheels.kind !== 'unheard') attempt.isMoving = wheels.kind === 'moving';
    const { running } = clients;
    const hasExternal = running.some(({ state }) => state.isExternal);
    if (attempt.isDelivered && hasExternal) return this.drop();
    attempt.hasSeenMotion ||= attempt.isMoving || running.length > 0;
    attempt.owesLastZeros ||= running.length > 0;
    const isDrivenOn = attempt.isMoving && ageMs >= BRAKING_MS && !attempt.hasCanceledUnlisted;
    if (isDrivenOn) {
      attempt.hasCanceledUnlisted = true;
      clients.cancelUnlisted();
    }
    if (isDrivenOn || (attempt.owesLastZeros && running.length === 0)) {
      attempt.owesLastZeros = false;
      teleop.sendZeros();
      if (this.attempt !== attempt) return;
    }

    const { isResponsive, owesZeros, roundTripMs } = link.health;
    const isHeard = isResponsive && !owesZeros && attempt.flush === 'done' && clients.isSettled;
    const isAnswered = isHeard && hasCanceledAll && !clients.isCancelingAll;
    const isLate = wheels.kind === 'unheard' && wheels.isLate;
    if (isAnswered && running.length === 0 && !attempt.isMoving && !isLate) {
      return this.finish(roundTripMs !== null || attempt.hasSeenMotion ? 'stopped' : 'sent');
    }
    if (ageMs < CONFIRM_MS) return this.show('stopping');
    attempt.isDelivered ||= isAnswered && !hasExternal;
    if (attempt.isDelivered) this.pendingSince.set(null);
    if (isResponsive && running.length > 0) return this.show('unconfirmed', 'goalRunning');
    this.show('unconfirmed', isResponsive && attempt.isMoving ? 'stillMoving' : 'noAnswer');
  }

  private async flush(attempt: Attempt): Promise<void> {
    const { link, closed } = this.context;
    attempt.flush = 'open';
    const isTold = await link.publish(this.topic, STOP_TYPE, { data: this.sender }, closed);
    const isDrained = (await link.drainTelemetry(closed)) || link.health.roundTripMs === null;
    attempt.flush = isTold && isDrained ? 'done' : 'due';
    if (attempt.flush === 'done') this.review();
  }

  private finish(state: 'stopped' | 'sent'): void {
    this.clear();
    this.cleanUps = [this.context.clock.after(SHOW_DONE_MS, () => this.drop())];
    this.pendingSince.set(null);
    this.show(state);
  }

  private show(state: StopState, doubt: StopDoubt | null = null): void {
    const isNews = state !== this.state.getState() || doubt !== this.doubt.getState();
    if (isNews && state !== 'idle') logEvent('stop', doubt ? `${state}: ${doubt}` : state);
    this.doubt.set(doubt);
    this.state.set(state);
  }

  private clear(): void {
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
    this.attempt = null;
  }
}
