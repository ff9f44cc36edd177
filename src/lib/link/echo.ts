import { createLive, type LiveSource } from '../base/live';
import type { Clock } from '../base/time/clock';
import { isRecord } from '../model/payload';
import type { IncomingFrame, OutgoingFrame } from '../ros/frames';

/** Where the topics lie that consoles have among themselves. */
export const CONSOLE_TOPICS = '/robot_nav_control/';
const BEAT_TYPE = 'std_msgs/msg/String';
const MOST_REMEMBERED = 256;

/**
 * The topic through which a console hears itself. All consoles share it, because a bridge destroys
 * what a leaving client held alone, and some releases hang on that. A beat reads "sender number".
 */
export class EchoTopic {
  readonly name = `${CONSOLE_TOPICS}echo`;
  private roundTripsMs: number[] = [];
  private lastBeat = 0;
  private readonly sentAtMs = new Map<number, number>();

  constructor(
    private readonly sender: string,
    private readonly clock: Clock,
    private readonly answered: LiveSource<boolean> = createLive(false),
  ) {}

  /** A bridge need not echo at all, so silence means something only after a first answer. */
  get hasAnswered(): boolean {
    return this.answered.getState();
  }

  forgetAnswers(): void {
    this.answered.set(false);
  }

  /** Of the recent ones: what the link takes with nothing queued. */
  get quickestRoundTripMs(): number {
    return this.roundTripsMs.length > 0 ? Math.min(...this.roundTripsMs) : 0;
  }

  noteRoundTrip(roundTripMs: number): void {
    this.answered.set(true);
    this.roundTripsMs = [...this.roundTripsMs.slice(-20), roundTripMs];
  }

  nextBeat(): number {
    this.sentAtMs.set(++this.lastBeat, this.clock.uptimeMs());
    this.sentAtMs.delete(this.lastBeat - MOST_REMEMBERED);
    return this.lastBeat;
  }

  textOf(beat: number): string {
    return `${this.sender} ${beat}`;
  }

  /** Null for another console's beat, and for all that is no beat. */
  beatIn(frame: IncomingFrame | null): number | null {
    if (frame?.op !== 'publish' || frame.topic !== this.name || !isRecord(frame.msg)) return null;
    const [sender, beat] = String(frame.msg.data).split(' ', 2);
    return sender === this.sender ? Number(beat) : null;
  }

  /** When a recent beat left, on whichever socket. Every socket that listens hears them all. */
  departureOf(frame: IncomingFrame | null): number | undefined {
    const beat = this.beatIn(frame);
    return beat === null ? undefined : this.sentAtMs.get(beat);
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

  /** Padding travels both ways, and makes the round trip show the link's rate. */
  ping(paddingBytes = 0): number {
    const topic = this.topic.name;
    this.listen();
    const beat = this.topic.nextBeat();
    const [oldest] = this.sentAtMs.keys();
    if (oldest !== undefined && this.sentAtMs.size >= MOST_REMEMBERED) this.sentAtMs.delete(oldest);
    this.sentAtMs.set(beat, this.clock.uptimeMs());
    const data = this.topic.textOf(beat) + ' '.repeat(paddingBytes);
    this.send({ op: 'publish', topic, msg: { data } });
    return beat;
  }

  /** Null unless the frame answers a beat of this socket. */
  hear(frame: IncomingFrame | null): EchoAnswer | null {
    const beat = this.topic.beatIn(frame);
    if (beat === null) return null;
    const sentAtMs = this.sentAtMs.get(beat);
    if (sentAtMs === undefined) return null;
    for (const earlier of this.sentAtMs.keys()) if (earlier <= beat) this.sentAtMs.delete(earlier);
    const roundTripMs = this.clock.uptimeMs() - sentAtMs;
    this.topic.noteRoundTrip(roundTripMs);
    return { beat, roundTripMs };
  }
}
