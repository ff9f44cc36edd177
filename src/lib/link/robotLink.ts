import type { EventEmitter } from 'eventemitter3';

import type { Payload } from '../model/payload';
import type { Cancel } from '../time/clock';

export type LinkStatus = 'disconnected' | 'connecting' | 'connected' | 'error';

export type LinkEvents = {
  status: [status: LinkStatus];
  [message: `message:${string}`]: [message: unknown];
  /** Something arrived on the topic and could not be used. */
  [fault: `fault:${string}`]: [words: string];
};

export interface Subscription {
  topic: string;
  /** Always sent: without it, subscribing before the publisher exists fails for good. */
  type: string;
  /**
   * - `stream`: small messages, on the telemetry socket.
   * - `latched`: the same, for a topic whose last message is kept for late subscribers.
   * - `grid`: an occupancy grid, on a socket of its own. Its `data` arrives as an Int8Array.
   * - `pictures`: camera frames, on a socket of their own, at the pace that the link carries.
   */
  delivery: 'stream' | 'latched' | 'grid' | 'pictures';
  /** The least gap between messages. */
  throttleMs?: number;
}

export interface ServiceCall {
  service: string;
  type?: string;
  args: Payload;
  timeoutSec: number;
}

export type ServiceReply =
  | { kind: 'answered'; values: unknown }
  | { kind: 'refused'; message: string }
  /** It never left the phone. */
  | { kind: 'notSent' }
  /** It left the phone and may have run. */
  | { kind: 'unanswered'; cause: 'timeout' | 'linkLost' | 'aborted' };

/** One robot's rosbridge, over as many sockets as that takes. Names are given in full. */
export interface RobotLink extends Pick<EventEmitter<LinkEvents>, 'on' | 'off'> {
  readonly status: LinkStatus;
  /** Holds across reconnects. Messages arrive as `message:<topic>` events. */
  subscribe(subscription: Subscription): Cancel;
  /** For anything but velocity. False where nothing could be sent; it is never queued. */
  publish(topic: string, type: string, message: Payload): Promise<boolean>;
  callService(call: ServiceCall, signal?: AbortSignal): Promise<ServiceReply>;
  /**
   * True once all that the bridge had queued on the telemetry socket has arrived, so that later
   * messages are newer than this call. False where that cannot be shown.
   */
  drainTelemetry(signal?: AbortSignal): Promise<boolean>;
}
