import { SIDE_REDIAL_MS } from './sideSocket';
import { type Bridge, Wire } from './wire';
import type { Unsubscribe } from '../base/time/clock';
import { type IncomingFrame, type OutgoingFrame, parseFrame } from '../ros/frames';

/** One of them is left for Stop, which must not wait for a dial. */
const SPARES = 2;
const MOST_IDLE = 4;
const TELL_MS = 1000;

export interface RequestHandlers {
  onFrame(frame: IncomingFrame): void;
  /** Never runs after `finish`. */
  onClose(): void;
}

export interface Request {
  /** False while it waits for its socket to open. */
  readonly hasLeft: boolean;
  /** A frame that belongs to this request, such as its cancel. */
  send(frame: OutgoingFrame): boolean;
  /** A socket whose request went unanswered may be blocked for good, so it is closed. */
  finish(how: 'answered' | 'abandoned'): void;
}

interface Slot {
  wire: Wire;
  user: (RequestHandlers & { onOpen(): void }) | null;
}

/** Sockets for calls and goals, one request each: on Humble a request blocks its socket. */
export class RequestSockets {
  private readonly slots = new Set<Slot>();
  private isLinkUp = false;
  private cancelTopUp: Unsubscribe | undefined;

  constructor(private readonly bridge: Bridge) {}

  /** Requests in flight are their owners' to end. */
  setLinkUp(isLinkUp: boolean): void {
    this.isLinkUp = isLinkUp;
    this.cancelTopUp?.();
    for (const slot of this.idle()) this.discard(slot);
    this.topUp();
  }

  /** Sends the frame as soon as it has a socket. No handler runs before this returns. */
  begin(frame: OutgoingFrame, isUrgent: boolean, handlers: RequestHandlers): Request {
    const slot = this.pick(isUrgent);
    let hasLeft = slot.wire.send(frame);
    const user = { ...handlers, onOpen: () => void (hasLeft = slot.wire.send(frame)) };
    slot.user = user;
    this.topUp();
    return {
      get hasLeft() {
        return hasLeft;
      },
      send: (later) => slot.user === user && slot.wire.send(later),
      finish: (how) => {
        if (slot.user !== user) return;
        slot.user = null;
        const isReusable = how === 'answered' && this.isLinkUp && this.idle().length <= MOST_IDLE;
        if (!isReusable) this.discard(slot);
      },
    };
  }

  /** For a frame that gets no reply, and may block its socket. */
  tell(frame: OutgoingFrame): void {
    if (!this.isLinkUp) return;
    const cancelDeadline = this.bridge.clock.after(TELL_MS, () => request.finish('abandoned'));
    const request = this.begin(frame, false, { onFrame: () => undefined, onClose: cancelDeadline });
  }

  close(): void {
    this.setLinkUp(false);
    for (const slot of [...this.slots]) this.lose(slot);
  }

  private idle(): Slot[] {
    return [...this.slots].filter((slot) => slot.user === null);
  }

  private pick(isUrgent: boolean): Slot {
    const idle = this.idle();
    const open = idle.filter(({ wire }) => wire.isOpen);
    const ready = isUrgent || open.length > 1 ? open.at(-1) : undefined;
    return ready ?? idle.find(({ wire }) => !wire.isOpen) ?? this.dial();
  }

  private topUp(): void {
    while (this.isLinkUp && this.idle().length < SPARES) this.dial();
  }

  private dial(): Slot {
    const slot: Slot = {
      user: null,
      wire: new Wire(this.bridge, {
        onOpen: () => slot.user?.onOpen(),
        onText: (text) => {
          const frame = slot.user && parseFrame(text);
          if (frame) slot.user?.onFrame(frame);
        },
        onClose: () => {
          this.cancelTopUp?.();
          if (this.isLinkUp) {
            this.cancelTopUp = this.bridge.clock.after(SIDE_REDIAL_MS, () => this.topUp());
          }
          this.lose(slot);
        },
      }),
    };
    this.slots.add(slot);
    return slot;
  }

  private lose(slot: Slot): void {
    const { user } = slot;
    this.discard(slot);
    user?.onClose();
  }

  private discard(slot: Slot): void {
    slot.user = null;
    slot.wire.close();
    this.slots.delete(slot);
  }
}
