import type { EventEmitter } from 'eventemitter3';

import type { Live, LiveSource } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import type { Payload } from '../model/payload';

export type LinkStatus = 'disconnected' | 'connecting' | 'connected' | 'error';

/** `unresponsive`: sockets open, and a bridge that used to answer does not. */
export type LinkFault = 'unreachable' | 'lost' | 'unresponsive';

export interface LinkHealth {
  /** Why it is not connected. */
  fault: LinkFault | null;
  /** Null until the heartbeat has been answered. */
  roundTripMs: number | null;
  /** Connected, with no heartbeat overdue. Nothing may be driven otherwise. */
  isResponsive: boolean;
  /** From the first velocity or `halt` until a zero is known to have reached the bridge. */
  hasPendingZeros: boolean;
}

export type LinkEvents = {
  status: [status: LinkStatus];
  health: [health: LinkHealth];
  [message: `message:${string}`]: [message: unknown];
  /** Something arrived on the topic and could not be used. */
  [fault: `fault:${string}`]: [words: string];
};

export interface Subscription {
  topic: string;
  /** Null leaves it to the bridge, which then does nothing unless the topic already exists. */
  type: string | null;
  /**
   * - `stream`: small messages, on the telemetry socket.
   * - `latched`: the same, for a topic whose last message is kept for late subscribers.
   * - `grid`: an occupancy grid, on a socket of its own. Its `data` arrives as an Int8Array.
   * - `camera`: its frames, on a socket of their own, at the pace that the link carries.
   * - `bulk`: other large messages, the same way, but leaving most of the link to the rest.
   */
  delivery: 'stream' | 'latched' | 'grid' | 'camera' | 'bulk';
  /** The least gap between messages. For `camera` it is the pace, whatever the link carries. */
  throttleMs?: number;
  /** For `camera`, which otherwise comes as fast as the link allows. */
  mostPerSec?: number;
  /** For `bulk`: larger messages come more rarely, so as to cost no more than this. */
  mostBytesPerSec?: number;
  /** For `bulk`: the gap, whatever the size, where a message has been seen to come quickly. */
  roomyGapMs?: number;
  /** For `bulk`: each change asks for the next message without waiting out the pace. */
  hurries?: Live<unknown>;
  /** For `grid`: whether the topic has a publisher yet. Null where the robot cannot say. */
  isPublished?(): Promise<boolean | null>;
  /** For `grid`: the request has left. */
  onAsked?(): void;
}

export interface ServiceCall {
  service: string;
  type?: string;
  args: Payload;
  timeoutSec: number;
  /** For cancels, which may take the socket kept open for Stop, and dial while the link is down. */
  isUrgent?: boolean;
}

export type ServiceReply =
  | { kind: 'answered'; values: unknown }
  | { kind: 'refused'; message: string }
  /** It never left the phone. */
  | { kind: 'notSent' }
  /** It left the phone and may have run. */
  | { kind: 'unanswered'; cause: 'timeout' | 'linkLost' | 'aborted' };

export interface ActionGoal {
  action: string;
  type: string;
  args: Payload;
  /** On the goal's own socket, where it cannot be throttled. */
  wantsFeedback: boolean;
}

export type GoalEnd =
  | { kind: 'succeeded' | 'canceled' | 'aborted'; values: unknown }
  | { kind: 'refused'; message: string }
  | { kind: 'notSent' }
  /** Its socket closed. The goal runs on, and its result will never come. */
  | { kind: 'socketLost' };

/** None runs before `sendGoal` returns. */
export interface GoalHandlers {
  onFeedback(values: unknown): void;
  onEnd(end: GoalEnd): void;
}

export interface SentGoal {
  /** False while it waits for a socket. */
  readonly hasLeft: boolean;
  /** Sends `cancel_action_goal`, which Humble does not read. One that has not left never will. */
  cancel(): void;
  /** Stops listening, and frees the socket. */
  forget(): void;
}

export interface DriveTopic {
  topic: string;
  /** Null until it is known. Nothing is advertised meanwhile, because a wrong type sticks. */
  type: string | null;
  zero(): Payload;
}

/** One robot's rosbridge, over as many sockets as that takes. Names are given in full. */
export interface RobotLink extends Pick<EventEmitter<LinkEvents>, 'on' | 'off'> {
  readonly status: LinkStatus;
  readonly health: LinkHealth;
  /** How far `stream` messages lag behind the robot. Zero on a bridge that cannot show it. */
  readonly telemetryLagMs: number;
  /** Set it while nothing needs a quick heartbeat. */
  readonly isQuiet: LiveSource<boolean>;
  /**
   * Holds across reconnects. Messages arrive as `message:<topic>` events. Unsubscribing ends those,
   * and the bridge stays subscribed: only a camera is released, after minutes unused.
   */
  subscribe(subscription: Subscription): Unsubscribe;
  /** No camera is released while the robot is in use. */
  setInUse(isInUse: boolean): void;
  /** For anything but velocity. False where nothing could be sent; it is never queued. */
  publish(topic: string, type: string, message: Payload, signal?: AbortSignal): Promise<boolean>;
  callService(call: ServiceCall, signal?: AbortSignal): Promise<ServiceReply>;
  /**
   * True once all that the bridge had queued on the telemetry socket has arrived, so that later
   * messages are newer than this call. False where that cannot be shown.
   */
  drainTelemetry(signal?: AbortSignal): Promise<boolean>;
  /** The goal keeps its socket through an outage, since its result may still come. */
  sendGoal(goal: ActionGoal, handlers: GoalHandlers): SentGoal;
  /** Every topic that velocity may go to. Zeros go to them all, in this order. */
  setDriveTopics(topics: readonly DriveTopic[]): void;
  /** Publishes one velocity. False unless the link is responsive; it is never queued. */
  drive(topic: string, message: Payload): boolean;
  /** Publishes zero three times, now or first thing when the link is back. */
  halt(): void;
  /** Dials now unless connected. */
  retry(): void;
  /** Keeps dialling past Error until the returned function is called. */
  keepTrying(): Unsubscribe;
  /** For an address whose bridge was replaced by one that does not echo. It dials again. */
  forgetEcho(): void;
  /** Waits briefly for what was just sent to arrive, then closes every socket. */
  close(): Promise<void>;
}
