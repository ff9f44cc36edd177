/*
 * Asks for the map on one socket until it comes. A bridge refuses in silence, so the heartbeat,
 * heard on this socket too, tells the silences apart: a beat that arrives as a PNG shows that the
 * encoding works, and any beat shows that no map is still on its way.
 */
import type { CborOverlay } from './cborOverlay';
import type { Clock } from '../../base/time/clock';
import { firstValue, sleep } from '../../base/time/waiting';
import type { Channel } from '../delivery';
import type { Echo } from '../echo';
import type { Subscription } from '../robotLink';
import { LATCHED_QOS } from '../topicFeed';

export type Encoding = 'png' | 'none';

export interface GridRequest {
  topic: string;
  encoding: Encoding;
}

const PNG_TRIAL_MS = 800;
const BEAT_TRIAL_MS = 500;
const RETRY_GAPS_MS = [2000, 3000, 4000];
const LAST_RETRY_GAP_MS = 6000;

export class GridSearch {
  private readonly ended = new AbortController();
  /** The encoding of each name that is subscribed now. */
  private readonly subscribed = new Map<string, Encoding>();
  private beatEncoding: Encoding | null = null;
  private onBeat: (() => void) | null = null;
  private blindRequestCount = 0;
  private isPngDistrusted = false;

  constructor(
    private readonly channel: Channel,
    private readonly subscription: Subscription,
    private readonly context: { clock: Clock; echo: Echo; overlay: CborOverlay },
    private readonly isReadingMap: () => boolean,
  ) {}

  /** Starts with PNG, under CBOR on a fast link, unless a request is already known to work. */
  start(known: GridRequest | null): void {
    if (!known) return void this.search();
    this.request(known);
    this.end();
  }

  hearBeat(encoding: Encoding): void {
    if (this.beatEncoding !== 'png') this.beatEncoding = encoding;
    this.onBeat?.();
  }

  distrustPng(): void {
    this.isPngDistrusted = true;
  }

  /** Keeps the request that was answered. True where needless copies may be queued behind it. */
  settleOn({ topic, encoding }: GridRequest): boolean {
    if (this.ended.signal.aborted) return false;
    this.end();
    this.context.echo.stopListening();
    const hasAskedForJson = this.subscribed.get(this.subscription.topic) === 'none';
    const isKnownName = this.subscribed.has(topic);
    const hasBothNames = this.subscribed.has(this.subscription.topic.slice(1));
    for (const name of [...this.subscribed.keys()]) {
      if (name !== topic && (isKnownName || name !== this.subscription.topic)) this.drop(name);
    }
    // A bridge that takes both names for one topic has just ended that topic's subscription.
    if (hasBothNames && isKnownName) this.request({ topic, encoding });
    return this.blindRequestCount > 1 || (encoding === 'png' && hasAskedForJson);
  }

  end(): void {
    this.ended.abort();
  }

  private async search(): Promise<void> {
    const { clock, echo, overlay } = this.context;
    const { signal } = this.ended;
    const { topic } = this.subscription;
    echo.listen('png');
    const isFast = await overlay.isLinkFast();
    if (signal.aborted) return;
    if (isFast && this.beatEncoding === 'png') overlay.layForOneMap(topic);
    this.request({ topic, encoding: 'png' });
    if (!(await sleep(clock, PNG_TRIAL_MS, signal))) return;
    if (!this.beatEncoding) {
      echo.listen('none');
      await this.nextBeat(BEAT_TRIAL_MS);
    }
    if (this.beatEncoding !== 'png' || overlay.isLaid) await this.retry(topic);
    // A bridge picks its QoS at the first subscribe, and all its clients share that subscription.
    // The name without its slash gets one of its own, once, so that is saved for the publisher.
    for (let round = 0, tries = 0; ; round++) {
      if (!(await sleep(clock, RETRY_GAPS_MS[round] ?? LAST_RETRY_GAP_MS, signal))) return;
      if ((await this.subscription.isPublished?.()) === false) continue;
      await this.retry(tries++ % 2 === 0 ? topic.slice(1) : topic);
    }
  }

  private async retry(topic: string): Promise<void> {
    if (this.beatEncoding) await this.nextBeat();
    if (this.ended.signal.aborted || this.isReadingMap()) return;
    if (!this.beatEncoding) this.blindRequestCount++;
    this.context.overlay.lift();
    this.drop(this.subscription.topic.slice(1));
    const isPngTrusted = this.beatEncoding === 'png' && !this.isPngDistrusted;
    this.request({ topic, encoding: isPngTrusted ? 'png' : 'none' });
  }

  private async nextBeat(timeoutMs?: number): Promise<void> {
    await firstValue(this.context.clock, { timeoutMs, signal: this.ended.signal }, (report) => {
      this.onBeat = () => report(true);
      return () => (this.onBeat = null);
    });
  }

  request({ topic, encoding }: GridRequest): void {
    const { type, throttleMs = 0 } = this.subscription;
    const qos = topic === this.subscription.topic ? undefined : LATCHED_QOS;
    const fields = { type, throttle_rate: throttleMs, queue_length: 1, qos };
    this.subscribed.set(topic, encoding);
    this.channel.send({ op: 'subscribe', topic, compression: encoding, ...fields });
    this.subscription.onAsked?.();
  }

  private drop(topic: string): void {
    if (this.subscribed.delete(topic)) this.channel.send({ op: 'unsubscribe', topic });
  }
}
