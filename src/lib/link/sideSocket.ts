import type { Channel, ChannelHandlers } from './delivery';
import { type BridgeAddress, Wire } from './wire';
import { catchAndLog } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import type { OutgoingFrame } from '../ros/frames';

export const SIDE_REDIAL_MS = 1000;

export interface SideSocketOptions {
  /** A socket that is given up stays open, unread, until `closePredecessor`. */
  overlaps?: boolean;
  onSend?(frame: OutgoingFrame): void;
  onClosedForGood?(): void;
}

/** A socket that is dialled while the link is up, and redials by itself. */
export class SideSocket implements Channel {
  wire: Wire | null = null;
  private predecessor: Wire | null = null;
  private isLinkUp = false;
  private isClosed = false;
  private hasOpened = false;
  private cancelRedial: Unsubscribe | undefined;

  constructor(
    private readonly bridge: BridgeAddress,
    private readonly handlers: ChannelHandlers,
    private readonly options: SideSocketOptions = {},
  ) {}

  get hasPredecessor(): boolean {
    return this.predecessor !== null;
  }

  closePredecessor(): void {
    this.predecessor?.close();
    this.predecessor = null;
  }

  setLinkUp(isLinkUp: boolean): void {
    this.isLinkUp = isLinkUp;
    this.redial();
  }

  send(frame: OutgoingFrame): boolean {
    this.options.onSend?.(frame);
    return this.wire?.send(frame) ?? false;
  }

  redial(): void {
    this.hangUp();
    if (!this.isLinkUp || this.isClosed || this.wire) return;
    const { onBytes } = this.handlers;
    const wire = new Wire(this.bridge, {
      onOpen: () => {
        this.hasOpened = true;
        this.handlers.onOpen();
      },
      onText: (text) => void (wire === this.wire && this.handlers.onText(text)),
      onBytes: onBytes && ((bytes) => void (wire === this.wire && onBytes(bytes))),
      onClose: () => {
        if (wire !== this.wire) return this.closePredecessor();
        this.hangUp();
        if (this.isClosed || this.wire) return;
        this.cancelRedial = this.bridge.clock.after(SIDE_REDIAL_MS, () => this.redial());
      },
    });
    this.wire = wire;
  }

  close(): void {
    this.isClosed = true;
    this.hangUp();
    this.closePredecessor();
    this.options.onClosedForGood?.();
  }

  /** The owner's handler may close or redial this socket in turn. */
  private hangUp(): void {
    const { hasOpened } = this;
    this.cancelRedial?.();
    // An earlier predecessor still holds all that this socket had yet to take over.
    if (this.options.overlaps && this.wire?.isOpen && !this.predecessor)
      this.predecessor = this.wire;
    else this.wire?.close();
    this.wire = null;
    this.hasOpened = false;
    if (hasOpened && !this.isClosed) catchAndLog(() => this.handlers.onClose());
  }
}
