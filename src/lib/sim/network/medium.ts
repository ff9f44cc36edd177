import type { Unsubscribe } from '../../base/time/clock';
import type { Settings } from '../settings';
import type { Timers } from '../timers';

interface Packet {
  bytesLeft: number;
  arrive(): void;
}

/** One direction of one socket. Its packets leave in order. */
export interface Lane {
  waiting: Packet[];
  isHeld(): boolean;
}

/** The radio. Lanes with something to send get equal shares of it, as TCP streams do. */
export class Medium {
  private readonly busy = new Set<Lane>();
  private sending: Lane[] = [];
  private readonly inFlight: { dueMs: number; arrive(): void }[] = [];
  private updatedMs = 0;
  private wake: { atMs: number; cancel: Unsubscribe } | null = null;

  constructor(
    private readonly timers: Timers,
    private readonly settings: Pick<Settings, 'latencyMs' | 'bandwidthMbit'>,
  ) {}

  send(lane: Lane, bytes: number, arrive: () => void): void {
    lane.waiting.push({ bytesLeft: bytes, arrive });
    this.busy.add(lane);
    this.update();
  }

  /** Call after a lane is held, released or emptied. */
  update(): void {
    const { nowMs } = this.timers;
    const isCapped = this.settings.bandwidthMbit !== Infinity;
    const sentBytes = isCapped ? (nowMs - this.updatedMs) * this.bytesPerMsEach() : 0;
    for (const { waiting } of this.sending) if (waiting[0]) waiting[0].bytesLeft -= sentBytes;
    this.updatedMs = nowMs;

    this.sending = [];
    for (const lane of this.busy) {
      if (lane.isHeld()) continue;
      const { waiting } = lane;
      while (waiting[0] && (!isCapped || waiting[0].bytesLeft < 1)) {
        const { bytesLeft, arrive } = waiting.shift()!;
        // A real timer fires late, and the time since then was the next packet's.
        if (waiting[0] && bytesLeft < 0) waiting[0].bytesLeft += bytesLeft;
        this.inFlight.push({ dueMs: nowMs + this.settings.latencyMs, arrive });
      }
      if (waiting.length === 0) this.busy.delete(lane);
      else this.sending.push(lane);
    }
    this.schedule(nowMs);
  }

  private bytesPerMsEach(): number {
    return (this.settings.bandwidthMbit * 125) / this.sending.length;
  }

  private schedule(nowMs: number): void {
    let atMs = this.inFlight[0]?.dueMs ?? Infinity;
    for (const { waiting } of this.sending) {
      atMs = Math.min(atMs, nowMs + waiting[0]!.bytesLeft / this.bytesPerMsEach());
    }
    if (atMs >= (this.wake?.atMs ?? Infinity)) return;
    this.wake?.cancel();
    this.wake = { atMs, cancel: this.timers.after(atMs - nowMs, () => this.deliver(atMs)) };
  }

  private deliver(dueMs: number): void {
    this.wake = null;
    const untilMs = Math.max(dueMs, this.timers.nowMs);
    const firstLater = this.inFlight.findIndex((packet) => packet.dueMs > untilMs);
    const arrived = this.inFlight.splice(0, firstLater < 0 ? Infinity : firstLater);
    this.update();
    for (const packet of arrived) packet.arrive();
  }
}
