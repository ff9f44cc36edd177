import type { Dial, Socket, SocketHandlers } from '../../base/socket';
import type { Unsubscribe } from '../../base/time/clock';
import type { Settings } from '../settings';
import type { Timers } from '../timers';
import { type Lane, Medium } from './medium';

export type Frame = string | Uint8Array;

/** A client, as the bridge sees it. */
export interface Peer {
  send(frame: Frame): void;
  /** Frames that have not left yet. */
  backlog(): number;
}

export interface Listener {
  receive(text: string): void;
  end(): void;
}

interface Connection {
  holds: number;
  drop(): void;
}

/** Everything between a client and the bridge: delay, bandwidth, stalls and drops. */
export class Network {
  isRefusing = false;
  /** The one path at which a dial is answered, or null for any. */
  path: string | null = null;
  private holds = 0;
  private readonly medium: Medium;
  private readonly uplink: Medium;
  private readonly loopback: Medium;
  private readonly connections = new Set<Connection>();

  constructor(
    private readonly timers: Timers,
    settings: Settings,
    private readonly accept: (peer: Peer) => Listener,
  ) {
    this.medium = new Medium(timers, settings);
    const uncapped = { ...settings, bandwidthMbit: Infinity };
    this.loopback = new Medium(timers, { ...uncapped, latencyMs: 0 });
    this.uplink = settings.hasFastUplink ? new Medium(timers, uncapped) : this.medium;
  }

  get socketCount(): number {
    return this.connections.size;
  }

  readonly dial: Dial = (url, handlers) => this.connect(url, handlers, this.medium, this.uplink);

  /** From the robot's own computer, with no radio between. */
  readonly dialOnRobot: Dial = (url, handlers) =>
    this.connect(url, handlers, this.loopback, this.loopback);

  private connect(url: string, handlers: SocketHandlers, medium: Medium, uplink: Medium): Socket {
    const isHeld = (): boolean => this.holds + connection.holds > 0;
    const up: Lane = { waiting: [], isHeld };
    const down: Lane = { waiting: [], isHeld };
    let client: SocketHandlers | null = handlers;
    let bridge: Listener | null = null;
    let isOpen = false;

    const end = (): void => {
      this.connections.delete(connection);
      isOpen = false;
      up.waiting = [];
      down.waiting = [];
      this.updateMedia();
      bridge?.end();
      bridge = null;
    };
    const toClient = (bytes: number, tell: (to: SocketHandlers) => void): void =>
      medium.send(down, bytes, () => client && this.connections.has(connection) && tell(client));
    const connection: Connection = {
      holds: 0,
      drop: () => {
        end();
        this.timers.after(0, () => client?.onClose());
      },
    };

    this.connections.add(connection);
    uplink.send(up, 0, () => {
      if (!this.connections.has(connection)) return;
      const path = url.replace(/^\w+:\/\/[^/]*|\?.*$/g, '');
      if (this.isRefusing || path !== (this.path ?? path)) return connection.drop();
      toClient(0, (to) => {
        isOpen = true;
        to.onOpen();
      });
      bridge = this.accept({
        send: (frame) =>
          toClient(frame.length, (to) =>
            typeof frame === 'string' ? to.onText(frame) : to.onBytes?.(frame),
          ),
        backlog: () => down.waiting.length,
      });
    });

    return {
      send(text) {
        if (isOpen) uplink.send(up, text.length, () => bridge?.receive(text));
      },
      close() {
        if (client === null) return;
        client = null;
        // What an open socket has written still arrives, ahead of its close.
        if (isOpen) uplink.send(up, 0, end);
        else end();
        isOpen = false;
      },
    };
  }

  dropAll(): void {
    for (const connection of [...this.connections]) connection.drop();
  }

  /** Nothing passes, dials included, and nothing closes, until the hold is released. */
  holdAll(): Unsubscribe {
    return this.hold((change) => (this.holds += change));
  }

  holdOpenSockets(): Unsubscribe {
    const held = [...this.connections];
    return this.hold((change) => held.forEach((connection) => (connection.holds += change)));
  }

  private hold(count: (change: number) => void): Unsubscribe {
    const apply = (change: number): void => {
      count(change);
      this.updateMedia();
    };
    apply(1);
    return () => apply(-1);
  }

  private updateMedia(): void {
    for (const medium of new Set([this.medium, this.uplink, this.loopback])) medium.update();
  }
}
