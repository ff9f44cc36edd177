import type { ChannelHandlers } from './delivery';
import type { EchoTopic } from './echo';
import { FragmentJoiner } from './fragments';
import { catchAndLog } from '../base/diagnostics';
import type { Live } from '../base/live';
import type { Dial, Socket } from '../base/socket';
import type { Unsubscribe, Clock } from '../base/time/clock';
import type { OutgoingFrame } from '../ros/frames';

/** In a radio hole a dial neither opens nor fails. */
const DIAL_DEADLINE_MS = 5000;

/** What every socket to one bridge shares. */
export interface Bridge {
  url: string;
  dial: Dial;
  clock: Clock;
  echoTopic: EchoTopic;
  isQuiet: Live<boolean>;
  /** Unique across clients too, since old releases share goal ids between sockets. */
  nextId(): string;
}

export type BridgeAddress = Pick<Bridge, 'url' | 'dial' | 'clock'>;

/** One socket that carries whole frames. It is dialled once. */
export class Wire {
  private state: 'dialling' | 'open' | 'closed' = 'dialling';
  private readonly advertised = new Map<string, string>();
  private readonly socket: Socket;
  private readonly cancelDeadline: Unsubscribe;

  constructor({ url, dial, clock }: BridgeAddress, handlers: ChannelHandlers) {
    const joiner = new FragmentJoiner();
    const fail = (): void => {
      this.close();
      catchAndLog(() => handlers.onClose());
    };
    this.cancelDeadline = clock.after(DIAL_DEADLINE_MS, fail);
    this.socket = dial(url, {
      onOpen: () => {
        this.cancelDeadline();
        this.state = 'open';
        catchAndLog(() => handlers.onOpen());
      },
      onText: (text) =>
        catchAndLog(() => {
          const whole = joiner.accept(text);
          if (whole !== null) handlers.onText(whole);
        }),
      onBytes: handlers.onBytes && ((bytes) => catchAndLog(() => handlers.onBytes?.(bytes))),
      onClose: fail,
    });
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  send(frame: OutgoingFrame): boolean {
    if (this.isOpen) this.socket.send(JSON.stringify(frame));
    return this.isOpen;
  }

  /** Once for each topic and type. It is never undone: an expiring publisher can leave a bridge unresponsive. */
  advertise(topic: string, type: string): void {
    if (this.advertised.get(topic) === type) return;
    if (this.send({ op: 'advertise', topic, type })) this.advertised.set(topic, type);
  }

  publish(topic: string, type: string | null, msg: unknown): boolean {
    if (type !== null) this.advertise(topic, type);
    return this.send({ op: 'publish', topic, msg });
  }

  close(): void {
    this.state = 'closed';
    this.cancelDeadline();
    this.socket.close();
  }
}
