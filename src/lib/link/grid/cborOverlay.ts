/*
 * On a fast link CBOR brings a map sooner than a PNG, and spares the bridge five sixths of its work.
 * But a bridge drops CBOR over its size limit in silence, so it is never the standing request. It
 * is laid over that one under an id of its own, and lifted unless maps keep coming, and quickly.
 */
import { logEvent } from '../../base/diagnostics';
import type { Clock, Unsubscribe } from '../../base/time/clock';
import { firstValue } from '../../base/time/waiting';
import type { IncomingFrame } from '../../ros/frames';
import type { Channel } from '../delivery';
import type { Echo, EchoTopic } from '../echo';
import type { Subscription } from '../robotLink';

const ID = 'cbor';

/** Every console hears both. The small one keeps the large one off a link that it would hold up. */
const SMALL_BEAT = { bytes: 2000, mostMs: 30, tries: 3, busyBridgeMs: 80 };
/** It goes out once and comes back on three sockets, so about 20 Mbit/s passes. */
const LARGE_BEAT = { bytes: 16_000, mostExtraMs: 20 };
const FIRST_PROBE_GAP_MS = 10_000;

/** A smaller map is cheap in any encoding. */
const LEAST_CELLS = 200_000;
/** A subscribe brings the latched map again. */
const COPY_DUE_MS = 3000;
/** Two of slam_toolbox's usual gaps. */
const UPDATE_DUE_MS = 11_000;
/** The slack is for the gap between beats and the bridge's own work. */
const SLOWEST_TRANSIT = { bytesPerMs: 3000, slackMs: 600 };

interface OverlayContext {
  channel: Channel;
  echo: Echo;
  beats: EchoTopic;
  clock: Clock;
  subscription: Subscription;
  /** Sends the standing request again, which brings any map that was dropped. */
  askAgain(): void;
}

export class CborOverlay {
  private readonly ended = new AbortController();
  private laid: { topic: string; isForOneMap: boolean } | null = null;
  private onAnswer: ((beat: number, roundTripMs: number) => void) | null = null;
  private cancelDeadline: Unsubscribe | undefined;
  private probeGapMs = FIRST_PROBE_GAP_MS;
  private nextProbeAtMs = 0;

  constructor(private readonly context: OverlayContext) {}

  get isLaid(): boolean {
    return this.laid !== null;
  }

  /** A busy phone or bridge can make a fast link seem slow, but nothing makes a slow one seem fast. */
  async isLinkFast(): Promise<boolean> {
    for (let turn = 0; turn < SMALL_BEAT.tries; turn++) {
      const waitMs = this.context.beats.hasAnswered ? SMALL_BEAT.busyBridgeMs : SMALL_BEAT.mostMs;
      const smallMs = await this.roundTripMs(SMALL_BEAT.bytes, waitMs);
      if (smallMs > SMALL_BEAT.mostMs) continue;
      // As a PNG the padding would come back weighing nothing.
      this.context.echo.listen('none');
      const mostMs = smallMs + LARGE_BEAT.mostExtraMs;
      return (await this.roundTripMs(LARGE_BEAT.bytes, mostMs)) <= mostMs;
    }
    return false;
  }

  hear(frame: IncomingFrame | null): boolean {
    const answer = this.context.echo.hear(frame);
    if (answer) this.onAnswer?.(answer.beat, answer.roundTripMs);
    return answer !== null;
  }

  /** With no queue, the throttle drops the copy that the standing request brings just after. */
  layForOneMap(topic: string): void {
    this.lay(topic, true);
  }

  /** `silenceMs` is how long the socket, which hears every beat, had been silent before it. */
  noteCbor(byteCount: number, silenceMs: number): void {
    const { bytesPerMs, slackMs } = SLOWEST_TRANSIT;
    if (this.laid?.isForOneMap || silenceMs > slackMs + byteCount / bytesPerMs) this.lift();
    else if (this.laid) this.expectMap(UPDATE_DUE_MS);
  }

  noteText(): void {
    if (this.laid?.isForOneMap) this.lift();
  }

  /** For each map after the first that has come as text. */
  async noteUpdate(topic: string, cellCount: number): Promise<void> {
    const nowMs = this.context.clock.uptimeMs();
    if (this.laid || cellCount < LEAST_CELLS || nowMs < this.nextProbeAtMs) return;
    this.nextProbeAtMs = nowMs + this.probeGapMs;
    this.probeGapMs *= 2;
    if (!(await this.isLinkFast())) return;
    logEvent('link', 'The link is fast, so map updates are asked for as CBOR');
    this.lay(topic, false);
    this.expectMap(COPY_DUE_MS);
  }

  lift(): void {
    this.cancelDeadline?.();
    if (this.laid) this.context.channel.send({ op: 'unsubscribe', id: ID, topic: this.laid.topic });
    this.laid = null;
  }

  end(): void {
    this.cancelDeadline?.();
    this.ended.abort();
    this.laid = null;
  }

  private lay(topic: string, isForOneMap: boolean): void {
    const { type, throttleMs = 0 } = this.context.subscription;
    const pace = { throttle_rate: throttleMs, queue_length: isForOneMap ? 0 : 1 };
    this.laid = { topic, isForOneMap };
    this.context.channel.send({
      op: 'subscribe',
      id: ID,
      topic,
      type,
      compression: 'cbor',
      ...pace,
    });
  }

  private expectMap(withinMs: number): void {
    this.cancelDeadline?.();
    this.cancelDeadline = this.context.clock.after(withinMs, () => {
      logEvent('link', 'No map has come as CBOR, which is given up');
      this.nextProbeAtMs = Infinity;
      this.lift();
      this.context.askAgain();
    });
  }

  /** Of a beat that carries so many bytes. Infinite where it is not back in time. */
  private async roundTripMs(bytes: number, timeoutMs: number): Promise<number> {
    const { clock, echo } = this.context;
    const limits = { timeoutMs, signal: this.ended.signal };
    const tookMs = await firstValue<number>(clock, limits, (report) => {
      const sent = echo.ping(bytes);
      this.onAnswer = (beat, roundTripMs) => void (beat === sent && report(roundTripMs));
      return () => (this.onAnswer = null);
    });
    return tookMs ?? Infinity;
  }
}
