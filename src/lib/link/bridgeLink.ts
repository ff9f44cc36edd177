import { EventEmitter } from 'eventemitter3';

import { CameraHolds } from './cameraHolds';
import type { ChannelHandlers } from './delivery';
import { DriveLine } from './driveLine';
import { EchoTopic } from './echo';
import { deliverGrid } from './gridDelivery';
import { deliverPaced } from './pacedDelivery';
import { Paces } from './paces';
import { RequestSockets } from './requestSockets';
import { callService, type RequestContext, sendGoal } from './requests';
import type {
  ActionGoal,
  DriveTopic,
  GoalHandlers,
  LinkEvents,
  LinkHealth,
  LinkStatus,
  RobotLink,
  SentGoal,
  ServiceCall,
  ServiceReply,
  Subscription,
} from './robotLink';
import { SideSocket, type SideSocketOptions } from './sideSocket';
import { Telemetry } from './telemetry';
import type { Bridge } from './wire';
import { catchAndLog, logEvent } from '../base/diagnostics';
import { createLive, type LiveSource } from '../base/live';
import type { Dial } from '../base/socket';
import type { Unsubscribe, Clock } from '../base/time/clock';
import { waitUntil } from '../base/time/waiting';
import type { Payload } from '../model/payload';

const DRAIN_DEADLINE_MS = 10_000;
const BEAT_GAP_MS = 250;
const PARTING_MS = 500;

export interface LinkOptions {
  url: string;
  dial: Dial;
  clock: Clock;
  /** Whether this address has echoed before. The link keeps it up to date. */
  hasAnswered?: LiveSource<boolean>;
}

/** The `RobotLink` to a real rosbridge. It starts dialling when it is made. */
export class BridgeLink extends EventEmitter<LinkEvents> implements RobotLink {
  status: LinkStatus = 'connecting';
  readonly isQuiet = createLive(false);
  private isLineUp = false;
  private readonly bridge: Bridge;
  private readonly line: DriveLine;
  private readonly telemetry: Telemetry;
  private readonly paces: Paces;
  private readonly cameras: CameraHolds;
  private readonly requests: RequestContext;
  private readonly sideSockets = new Set<SideSocket>();
  private readonly deliveries = new Set<Unsubscribe>();

  constructor(options: LinkOptions) {
    super();
    const { url, dial, clock, hasAnswered } = options;
    const sender = Math.random().toString(36).slice(2, 10).padEnd(8, '0');
    const echoTopic = new EchoTopic(sender, clock, hasAnswered);
    let idCount = 0;
    const nextId = (): string => `${sender}:${++idCount}`;
    this.bridge = { url, dial, clock, echoTopic, nextId, isQuiet: this.isQuiet };
    this.telemetry = new Telemetry(
      this.bridge,
      (handlers) => this.openSideSocket(handlers, { overlaps: true }),
      {
        emitMessage: (topic, message) => this.announce(`message:${topic}`, message),
        emitFault: (topic, words) => this.announce(`fault:${topic}`, words),
      },
    );
    this.paces = new Paces(clock);
    this.cameras = new CameraHolds(clock, (topic) => this.telemetry.release(topic));
    this.requests = {
      bridge: this.bridge,
      sockets: new RequestSockets(this.bridge),
      onLinkLoss: (listener) => {
        this.on('status', listener);
        return () => this.off('status', listener);
      },
    };
    this.line = new DriveLine(this.bridge, () => this.followLine());
  }

  get health(): LinkHealth {
    const { health } = this.line;
    if (this.status !== 'disconnected') return health;
    return { ...health, fault: null, isResponsive: false };
  }

  get telemetryLagMs(): number {
    const roundTripMs = this.health.roundTripMs ?? 0;
    // A beat's age includes its way out, and the wait for the next beat.
    return Math.max(0, this.telemetry.beatAgeMs - roundTripMs / 2 - BEAT_GAP_MS);
  }

  subscribe(subscription: Subscription): Unsubscribe {
    const { topic, type, delivery } = subscription;
    if (this.status === 'disconnected') return () => undefined;
    if (delivery === 'stream' || delivery === 'latched') {
      return this.telemetry.subscribe(subscription);
    }
    const { clock, echoTopic } = this.bridge;
    // Ahead of the dial, so that the hold is in place before that socket can leave.
    this.telemetry.hold(topic, type);
    const endDelivery = (delivery === 'grid' ? deliverGrid : deliverPaced)(subscription, {
      clock,
      beats: echoTopic,
      paces: this.paces,
      openChannel: (handlers) =>
        this.openSideSocket(handlers, {
          onSend: ({ op, topic: name }) => {
            if (op === 'subscribe' && name !== echoTopic.name)
              this.telemetry.hold(String(name), type);
          },
        }),
      emitMessage: (message) => this.announce(`message:${topic}`, message),
      emitFault: (words) => this.announce(`fault:${topic}`, words),
    });
    const endUse = delivery === 'camera' ? this.cameras.use(topic) : undefined;
    const end = (): void => {
      if (!this.deliveries.delete(end)) return;
      endDelivery();
      endUse?.();
    };
    this.deliveries.add(end);
    return end;
  }

  setInUse(isInUse: boolean): void {
    this.cameras.setRobotInUse(isInUse);
  }

  async publish(
    topic: string,
    type: string,
    message: Payload,
    signal?: AbortSignal,
  ): Promise<boolean> {
    return this.status === 'connected' && this.telemetry.publish(topic, type, message, signal);
  }

  async callService(call: ServiceCall, signal?: AbortSignal): Promise<ServiceReply> {
    const isWorthTrying = call.isUrgent && this.status !== 'disconnected';
    if ((this.status !== 'connected' && !isWorthTrying) || signal?.aborted) {
      return { kind: 'notSent' };
    }
    return callService(this.requests, call, signal);
  }

  async drainTelemetry(signal?: AbortSignal): Promise<boolean> {
    if (this.status !== 'connected' || !this.bridge.echoTopic.hasAnswered) return false;
    return this.telemetry.drain({ timeoutMs: DRAIN_DEADLINE_MS, signal });
  }

  sendGoal(goal: ActionGoal, handlers: GoalHandlers): SentGoal {
    if (this.status === 'connected') return sendGoal(this.requests, goal, handlers);
    void Promise.resolve({ kind: 'notSent' } as const).then(handlers.onEnd);
    return { hasLeft: false, cancel: () => undefined, forget: () => undefined };
  }

  setDriveTopics(topics: readonly DriveTopic[]): void {
    this.line.setDriveTopics(topics);
  }

  drive(topic: string, message: Payload): boolean {
    return this.status === 'connected' && this.line.drive(topic, message);
  }

  halt(): void {
    if (this.status !== 'disconnected') this.line.halt();
  }

  retry(): void {
    this.line.retry();
  }

  keepTrying(): Unsubscribe {
    return this.line.keepTrying();
  }

  forgetEcho(): void {
    this.line.forgetEcho();
  }

  /** To its listeners the link is closed, but the bridge keeps all that it holds for us. */
  async detach(): Promise<void> {
    await this.flush();
    this.showStatus('disconnected');
    this.announce('health', this.health);
    for (const end of [...this.deliveries]) end();
    this.requests.sockets.close();
    this.removeAllListeners();
    this.line.forgetUser();
  }

  /** After `detach`, for the next user of the same address. */
  attach(): void {
    this.showStatus(this.line.status);
    this.requests.sockets.setLinkUp(this.status === 'connected');
    this.retry();
  }

  async close(): Promise<void> {
    await this.detach();
    this.line.close();
    this.cameras.close();
    for (const socket of [...this.sideSockets]) socket.close();
  }

  /** A bridge drops what it has not yet read when a socket closes. */
  private async flush(): Promise<void> {
    if (this.status === 'disconnected') return;
    const { line, telemetry, bridge } = this;
    const limits = { timeoutMs: PARTING_MS };
    await Promise.all([
      telemetry.hasPublished && telemetry.roundTrip(limits),
      waitUntil(bridge.clock, limits, () => !line.hasZerosUnderWay),
    ]);
  }

  private openSideSocket(handlers: ChannelHandlers, options: SideSocketOptions): SideSocket {
    const onClosedForGood = (): void => void this.sideSockets.delete(socket);
    const socket = new SideSocket(this.bridge, handlers, { ...options, onClosedForGood });
    this.sideSockets.add(socket);
    socket.setLinkUp(this.isLineUp);
    return socket;
  }

  private followLine(): void {
    const { status } = this.line;
    const isUp = status === 'connected';
    const hasChanged = this.status !== 'disconnected' && status !== this.status;
    if (hasChanged) this.requests.sockets.setLinkUp(isUp);
    if (isUp !== this.isLineUp) {
      this.isLineUp = isUp;
      for (const socket of [...this.sideSockets]) socket.setLinkUp(isUp);
      if (!isUp) this.telemetry.noteLinkDown();
    }
    if (hasChanged) this.showStatus(status);
    this.announce('health', this.health);
  }

  private showStatus(status: LinkStatus): void {
    if (status === this.status) return;
    this.status = status;
    logEvent('link', `${status}${this.health.fault ? ` (${this.health.fault})` : ''}`);
    this.announce('status', status);
  }

  private announce<Name extends keyof LinkEvents>(name: Name, ...args: LinkEvents[Name]): void {
    for (const listener of this.listeners(name)) {
      catchAndLog(() => (listener as (...given: unknown[]) => void)(...args));
    }
  }
}
