import type { EchoTopic } from './echo';
import type { Paces } from './paces';
import type { Subscription } from './robotLink';
import type { Unsubscribe, Clock } from '../base/time/clock';

export interface ChannelHandlers {
  /** Runs after each dial. The bridge remembers nothing from the socket before. */
  onOpen(): void;
  /** One whole rosbridge frame, its fragments joined, not yet parsed. */
  onText(text: string): void;
  /** One CBOR frame. */
  onBytes?(bytes: Uint8Array): void;
  onClose(): void;
}

/** A side socket. It is dialled while the link is up, and redials by itself. */
export interface Channel {
  /** False where the socket is not open. Nothing is queued. */
  send(frame: { op: string } & Record<string, unknown>): boolean;
  /** Abandons this socket, with whatever is queued on it, and dials a new one. */
  redial(): void;
  close(): void;
}

export interface DeliveryContext {
  clock: Clock;
  openChannel(handlers: ChannelHandlers): Channel;
  beats: EchoTopic;
  paces: Paces;
  emitMessage(message: unknown): void;
  emitFault(words: string): void;
}

/** Carries one subscription that needs a socket of its own. */
export type Delivery = (subscription: Subscription, context: DeliveryContext) => Unsubscribe;
