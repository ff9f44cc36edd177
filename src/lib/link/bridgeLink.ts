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
  installId: string;
}

/** The `RobotLink` to a real rosbridge. It starts dialling when it is made. */
export class BridgeLink extends EventEmitter<LinkEvents> implements RobotLink {
  status: LinkStatus = 'connecting';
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
    const { url, dial, clock, installId } = options;
    const echoTopic = new EchoTopic(installId, clock);
    const idPrefix = `${installId}:${clock.now().toString(36)}`;
    let idCount = 0;
    this.bridge = { url, dial, clock, echoTopic, nextId: () => `${idPrefix}:${++idCount}` };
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
    return this.line.health;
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
    return this.line.drive(topic, message);
  }

  halt(): void {
    this.line.halt();
  }

  retry(): void {
    this.line.retry();
  }

  keepTrying(): Unsubscribe {
    return this.line.keepTrying();
  }

  /** A bridge drops what it has not yet read when a socket closes, hence the waits. */
  async close(): Promise<void> {
    const { line, telemetry, bridge } = this;
    const limits = { timeoutMs: PARTING_MS };
    await Promise.all([
      telemetry.hasPublished && telemetry.roundTrip(limits),
      waitUntil(bridge.clock, limits, () => !line.hasZerosUnderWay),
    ]);
    line.close();
    for (const end of [...this.deliveries]) end();
    this.cameras.close();
    for (const socket of [...this.sideSockets]) socket.close();
    this.requests.sockets.close();
  }

  private openSideSocket(handlers: ChannelHandlers, options: SideSocketOptions): SideSocket {
    const onClosedForGood = (): void => void this.sideSockets.delete(socket);
    const socket = new SideSocket(this.bridge, handlers, { ...options, onClosedForGood });
    this.sideSockets.add(socket);
    socket.setLinkUp(this.status === 'connected');
    return socket;
  }

  private followLine(): void {
    const { status } = this.line;
    if (status !== this.status) {
      const isUp = status === 'connected';
      this.status = status;
      logEvent('link', `${status}${this.health.fault ? ` (${this.health.fault})` : ''}`);
      this.requests.sockets.setLinkUp(isUp);
      for (const socket of [...this.sideSockets]) socket.setLinkUp(isUp);
      if (!isUp) this.telemetry.noteLinkDown();
      this.announce('status', status);
    }
    this.announce('health', this.health);
  }

  private announce<Name extends keyof LinkEvents>(name: Name, ...args: LinkEvents[Name]): void {
    for (const listener of this.listeners(name)) {
      catchAndLog(() => (listener as (...given: unknown[]) => void)(...args));
    }
  }
}
