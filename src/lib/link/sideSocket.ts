import type { Channel, ChannelHandlers } from './delivery';
import { type Bridge, Wire } from './wire';
import { catchAndLog } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import type { OutgoingFrame } from '../ros/frames';

export const SIDE_REDIAL_MS = 1000;

/** A socket that is dialled while the link is up, and redials by itself. */
export class SideSocket implements Channel {
  wire: Wire | null = null;
  private isLinkUp = false;
  private isClosed = false;
  private hasOpened = false;
  private cancelRedial: Unsubscribe | undefined;

  constructor(
    private readonly bridge: Bridge,
    private readonly handlers: ChannelHandlers,
    private readonly onClosedForGood?: () => void,
  ) {}

  setLinkUp(isLinkUp: boolean): void {
    this.isLinkUp = isLinkUp;
    this.redial();
  }

  send(frame: OutgoingFrame): boolean {
    return this.wire?.send(frame) ?? false;
  }

  redial(): void {
    this.hangUp();
    if (!this.isLinkUp || this.isClosed || this.wire) return;
    this.wire = new Wire(this.bridge, {
      onOpen: () => {
        this.hasOpened = true;
        this.handlers.onOpen();
      },
      onText: (text) => this.handlers.onText(text),
      onClose: () => {
        this.hangUp();
        if (this.isClosed || this.wire) return;
        this.cancelRedial = this.bridge.clock.after(SIDE_REDIAL_MS, () => this.redial());
      },
    });
  }

  close(): void {
    this.isClosed = true;
    this.hangUp();
    this.onClosedForGood?.();
  }

  /** The owner's handler may close or redial this socket in turn. */
  private hangUp(): void {
    const { hasOpened } = this;
    this.cancelRedial?.();
    this.wire?.close();
    this.wire = null;
    this.hasOpened = false;
    if (hasOpened && !this.isClosed) catchAndLog(() => this.handlers.onClose());
  }
}
