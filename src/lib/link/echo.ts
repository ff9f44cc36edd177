import type { Clock } from '../base/time/clock';
import { isRecord } from '../model/payload';
import type { IncomingFrame, OutgoingFrame } from '../ros/frames';

const BEAT_TYPE = 'std_msgs/msg/Int32';
const BEAT_RANGE = 1_000_000_000;
const MOST_REMEMBERED = 256;

/** The topic through which this install hears itself. Its name never changes. */
export class EchoTopic {
  readonly name: string;
  /** A bridge need not echo at all, so silence means something only after a first answer. */
  hasAnswered = false;
  private roundTripsMs: number[] = [];
  private lastBeat: number;
  private readonly sentAtMs = new Map<number, number>();

  constructor(
    installId: string,
    private readonly clock: Clock,
  ) {
    this.name = `/robot_nav_control/echo_${installId.replace(/[^A-Za-z0-9]/g, '').slice(0, 32)}`;
    // The bridge replays the last second, so a new start must not reuse an earlier one's beats.
    this.lastBeat = Math.abs(Math.round(clock.now())) % BEAT_RANGE;
  }

  /** Of the recent ones: what the link takes with nothing queued. */
  get quickestRoundTripMs(): number {
    return this.roundTripsMs.length > 0 ? Math.min(...this.roundTripsMs) : 0;
  }

  noteRoundTrip(roundTripMs: number): void {
    this.hasAnswered = true;
    this.roundTripsMs = [...this.roundTripsMs.slice(-20), roundTripMs];
  }

  nextBeat(): number {
    this.sentAtMs.set(++this.lastBeat, this.clock.uptimeMs());
    this.sentAtMs.delete(this.lastBeat - MOST_REMEMBERED);
    return this.lastBeat;
  }

  /** When a recent beat left, on whichever socket. Every socket that listens hears them all. */
  departureOf(frame: IncomingFrame | null): number | undefined {
    if (frame?.op !== 'publish' || frame.topic !== this.name) return undefined;
    return isRecord(frame.msg) ? this.sentAtMs.get(Number(frame.msg.data)) : undefined;
  }
}

export interface EchoAnswer {
  beat: number;
  roundTripMs: number;
}

/** Round trips on one open socket. An answer proves that all sent before its beat was read. */
export class Echo {
  private readonly sentAtMs = new Map<number, number>();
  private isListening = false;

  constructor(
    private readonly topic: EchoTopic,
    private readonly clock: Clock,
    private readonly send: (frame: OutgoingFrame) => void,
  ) {}

  /** How long the oldest beat has waited. An answer settles the beats before it too. */
  get overdueMs(): number {
    const [oldestMs] = this.sentAtMs.values();
    return oldestMs === undefined ? 0 : this.clock.uptimeMs() - oldestMs;
  }

  /** From now on this socket hears every beat, whichever socket sent it. */
  listen(compression?: 'png' | 'none'): void {
    if (this.isListening && !compression) return;
    if (!this.isListening) this.send({ op: 'advertise', topic: this.topic.name, type: BEAT_TYPE });
    this.isListening = true;
    this.send({ op: 'subscribe', topic: this.topic.name, type: BEAT_TYPE, compression });
  }

  stopListening(): void {
    this.isListening = false;
    this.send({ op: 'unsubscribe', topic: this.topic.name });
  }

  /** Padding, which a bridge ignores, makes the round trip show the link's rate. */
  ping(paddingBytes = 0): number {
    const topic = this.topic.name;
    this.listen();
    const beat = this.topic.nextBeat();
    const [oldest] = this.sentAtMs.keys();
    if (oldest !== undefined && this.sentAtMs.size >= MOST_REMEMBERED) this.sentAtMs.delete(oldest);
    this.sentAtMs.set(beat, this.clock.uptimeMs());
    const padding = paddingBytes > 0 && { padding: ' '.repeat(paddingBytes) };
    this.send({ op: 'publish', topic, msg: { data: beat }, ...padding });
    return beat;
  }

  /** Null unless the frame answers a beat of this socket. */
  hear(frame: IncomingFrame | null): EchoAnswer | null {
    if (frame?.op !== 'publish' || frame.topic !== this.topic.name) return null;
    const beat = isRecord(frame.msg) ? frame.msg.data : null;
    if (typeof beat !== 'number') return null;
    const sentAtMs = this.sentAtMs.get(beat);
    if (sentAtMs === undefined) return null;
    for (const earlier of this.sentAtMs.keys()) if (earlier <= beat) this.sentAtMs.delete(earlier);
    const roundTripMs = this.clock.uptimeMs() - sentAtMs;
    this.topic.noteRoundTrip(roundTripMs);
    return { beat, roundTripMs };
  }
}
