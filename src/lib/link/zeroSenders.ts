import { DriveSocket, type DriveSocketHandlers } from './driveSocket';
import type { DriveTopic } from './robotLink';
import type { Bridge } from './wire';
import type { Unsubscribe } from '../base/time/clock';

/** Long enough for TCP to deliver what it holds after an ordinary radio hole. */
const STALLED_LIFE_MS = 60_000;

/**
 * Sockets kept only to deliver zeros. A bridge drops what it has not yet read when a socket
 * closes, so each stays open until a round trip shows that its zeros arrived.
 */
export class ZeroSenders {
  private readonly dismissals = new Set<Unsubscribe>();

  constructor(private readonly bridge: Bridge) {}

  /** Dials at once, outside the backoff. */
  rescue(topics: readonly DriveTopic[]): void {
    const dismiss = (): void => {
      this.dismissals.delete(dismiss);
      socket.close();
    };
    const socket = new DriveSocket(this.bridge, {
      ...endingWith(dismiss),
      onOpen: () => socket.halt(topics, 'atOnce'),
      onSilent: dismiss,
    });
    this.dismissals.add(dismiss);
  }

  /** Motion held up on a stalled socket can still arrive, so zeros go in behind it. */
  follow(stalled: DriveSocket, topics: readonly DriveTopic[]): void {
    const dismiss = (): void => {
      this.dismissals.delete(dismiss);
      cancelDeadline();
      stalled.close();
    };
    const cancelDeadline = this.bridge.clock.after(STALLED_LIFE_MS, dismiss);
    this.dismissals.add(dismiss);
    stalled.handlers = endingWith(dismiss);
    stalled.halt(topics, 'atOnce');
  }

  get isBusy(): boolean {
    return this.dismissals.size > 0;
  }

  close(): void {
    for (const dismiss of [...this.dismissals]) dismiss();
  }
}

function endingWith(dismiss: Unsubscribe): DriveSocketHandlers {
  return { onZerosArrived: dismiss, onClose: dismiss };
}
