import { EventEmitter } from 'eventemitter3';

import type { ChannelHandlers } from './delivery';
import { CONSOLE_TOPICS, Echo } from './echo';
import type { Subscription } from './robotLink';
import type { SideSocket } from './sideSocket';
import { TopicFeed } from './topicFeed';
import type { Bridge } from './wire';
import { logEvent } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import { firstValue, sleep } from '../base/time/waiting';
import type { Payload } from '../model/payload';
import { type OutgoingFrame, parseFrame } from '../ros/frames';

const OPEN_WAIT_MS = 1000;
const PING_REPEAT_MS = 500;
const UNECHOED_TAKEOVER_MS = 1000;
const LATCHED_WAIT_MS = 250;
const BUSY_BRIDGE_MS = 5000;
const WATCH_MS = 2000;
/** This many looks in a row without a frame, on a bridge that echoes, mean a dead socket. */
const SILENT_LOOKS = 5;
const TOPIC_IN_TEXT = /"topic"\s*:\s*"([\w\\/]+)"/;

interface TelemetryOutlet {
  emitMessage(topic: string, message: unknown): void;
  emitFault(topic: string, words: string): void;
}

const withSlash = (name: string): string => (name.startsWith('/') ? name : `/${name}`);

/**
 * The long-lived socket for small subscriptions, and for publishes, which nothing blocks here.
 *
 * A bridge destroys its ROS subscription when a topic's last client leaves, and some releases die
 * of that. So this socket stays subscribed to every topic that any socket has read, and is closed
 * only once its successor has taken them over. The other sockets may then come and go.
 */
export class Telemetry {
  /** Whether closing this socket at once could lose a publish. */
  hasPublished = false;
  private readonly feeds = new Set<TopicFeed>();
  private readonly events = new EventEmitter<{ open: []; close: []; answer: [beat: number] }>();
  private readonly socket: SideSocket;
  private echo: Echo | null = null;
  private readonly floodingTopics = new Set<string>();
  private silentLooks = 0;
  /** Null while the link is down. It outlives a socket, whose successor has shown nothing yet. */
  private currentAsOfMs: number | null = null;
  private latchedWait: AbortController | undefined;
  private latchedSearch: Promise<void> | undefined;
  private cancelWatch: Unsubscribe | undefined;

  constructor(
    private readonly bridge: Bridge,
    openSocket: (handlers: ChannelHandlers) => SideSocket,
    private readonly outlet: TelemetryOutlet,
  ) {
    this.socket = openSocket({
      onOpen: () => this.start(),
      onText: (text) => this.hear(text),
      onClose: () => this.reset(),
    });
  }

  private readonly send = (frame: OutgoingFrame): boolean => this.socket.send(frame);

  /** How long ago the newest beat that came this way left. With no echo, how long it has been closed. */
  get beatAgeMs(): number {
    const nowMs = this.bridge.clock.uptimeMs();
    return this.isPresumedCurrent ? 0 : nowMs - (this.currentAsOfMs ?? nowMs);
  }

  private get isPresumedCurrent(): boolean {
    return this.echo !== null && !this.bridge.echoTopic.hasAnswered;
  }

  subscribe(subscription: Subscription): Unsubscribe {
    const feed = this.feedFor(subscription.topic, subscription.type);
    const leave = feed.want(subscription);
    this.replay(feed);
    if (subscription.delivery === 'latched') this.latchedSearch = this.fallBackWhereUnheard();
    return leave;
  }

  /** Keeps the bridge subscribed to a name that another socket reads, with or without its slash. */
  hold(name: string, type: string | null): void {
    const topic = withSlash(name);
    if (this.floodingTopics.has(topic)) return;
    const isNew = !this.feedsOf(topic).some((feed) => feed.type === type);
    const feed = this.feedFor(topic, type);
    if (isNew) feed.request();
    if (name !== topic) feed.fallBack();
  }

  /** Lets the bridge end its subscription to a topic that was only held. */
  release(topic: string): void {
    for (const feed of this.feedsOf(topic).filter(({ isOnlyHeld }) => isOnlyHeld)) {
      this.feeds.delete(feed);
      feed.release();
    }
  }

  async publish(
    topic: string,
    type: string,
    message: Payload,
    signal?: AbortSignal,
  ): Promise<boolean> {
    if (!this.echo) await this.opening(signal);
    if (signal?.aborted) return false;
    const isSent = this.socket.wire?.publish(topic, type, message) ?? false;
    this.hasPublished ||= isSent;
    return isSent;
  }

  /** A round trip that follows any fallback still to be tried, so that it covers latched messages. */
  async drain(limits: { timeoutMs: number; signal?: AbortSignal }): Promise<boolean> {
    await this.latchedSearch;
    return this.roundTrip(limits);
  }

  /** True once a beat sent now has come back, behind all that was queued either way. */
  async roundTrip(limits: { timeoutMs?: number; signal?: AbortSignal }): Promise<boolean> {
    if (limits.signal?.aborted) return false;
    if (!this.echo) await this.opening(limits.signal);
    const { echo, events, bridge } = this;
    if (!echo) return false;
    const isAnswered = await firstValue<boolean>(bridge.clock, limits, (report) => {
      const firstBeat = echo.ping();
      const stopRepeating = bridge.clock.every(PING_REPEAT_MS, () => echo.ping());
      const onAnswer = (beat: number): void => void (beat >= firstBeat && report(true));
      const onClose = (): void => report(false);
      events.on('answer', onAnswer).on('close', onClose);
      return () => {
        stopRepeating();
        events.off('answer', onAnswer).off('close', onClose);
      };
    });
    return isAnswered ?? false;
  }

  private feedsOf(topic: string): TopicFeed[] {
    return [...this.feeds].filter((feed) => feed.topic === topic);
  }

  private feedFor(topic: string, type: string | null): TopicFeed {
    const feed =
      this.feedsOf(topic).find((other) => other.type === type) ??
      new TopicFeed(topic, type, this.bridge.clock, this.send);
    this.feeds.add(feed);
    return feed;
  }

  private replay({ topic, latched }: TopicFeed): void {
    for (const message of latched.values()) this.outlet.emitMessage(topic, message);
  }

  private opening(signal?: AbortSignal): Promise<unknown> {
    return firstValue<void>(this.bridge.clock, { timeoutMs: OPEN_WAIT_MS, signal }, (report) => {
      this.events.on('open', report).on('close', report);
      return () => this.events.off('open', report).off('close', report);
    });
  }

  private start(): void {
    const { echoTopic, clock } = this.bridge;
    const echo = new Echo(echoTopic, clock, this.send);
    this.echo = echo;
    this.silentLooks = 0;
    this.currentAsOfMs ??= clock.uptimeMs();
    echo.listen();
    // The holds first: a bridge takes its time over each subscribe, and their sockets do not wait.
    for (const feed of this.feeds) if (feed.isOnlyHeld) feed.request();
    for (const feed of this.feeds) if (!feed.isOnlyHeld) feed.request();
    for (const feed of this.feeds) this.replay(feed);
    this.latchedSearch = this.fallBackWhereUnheard();
    this.cancelWatch = clock.every(WATCH_MS, () => {
      if (!echoTopic.hasAnswered) return;
      if (++this.silentLooks <= SILENT_LOOKS) return;
      logEvent('link', 'The telemetry socket went silent, and is dialled again');
      this.socket.redial();
    });
    this.events.emit('open');
    if (this.socket.hasPredecessor) void this.takeOver(echo);
  }

  private async fallBackWhereUnheard(): Promise<void> {
    this.latchedWait?.abort();
    if (!this.echo) return;
    const { signal } = (this.latchedWait = new AbortController());
    const { clock, echoTopic } = this.bridge;
    await sleep(clock, LATCHED_WAIT_MS, signal);
    // A busy bridge may not have read the subscribes yet.
    if (echoTopic.hasAnswered && (await this.roundTrip({ timeoutMs: BUSY_BRIDGE_MS, signal })))
      await sleep(clock, LATCHED_WAIT_MS, signal);
    if (signal.aborted) return;
    for (const feed of this.feeds) if (feed.needsFallback) feed.fallBack();
  }

  private async takeOver(echo: Echo): Promise<void> {
    const canEcho = this.bridge.echoTopic.hasAnswered;
    const isShown = await this.roundTrip({ timeoutMs: canEcho ? undefined : UNECHOED_TAKEOVER_MS });
    if (this.echo === echo && (isShown || !canEcho)) this.socket.closePredecessor();
  }

  /** Also ends whatever waits for a socket that has not opened yet. */
  noteLinkDown(): void {
    this.reset();
    this.currentAsOfMs = null;
  }

  private reset(): void {
    if (this.isPresumedCurrent) this.currentAsOfMs = this.bridge.clock.uptimeMs();
    this.echo = null;
    this.hasPublished = false;
    this.cancelWatch?.();
    this.latchedWait?.abort();
    for (const feed of this.feeds) feed.reset();
    this.events.emit('close');
  }

  private hear(text: string): void {
    this.silentLooks = 0;
    const frame = parseFrame(text);
    if (frame === null) return this.reportUnreadable(text);
    this.currentAsOfMs = Math.max(
      this.currentAsOfMs ?? 0,
      this.bridge.echoTopic.departureOf(frame) ?? 0,
    );
    const answer = this.echo?.hear(frame);
    if (answer) this.events.emit('answer', answer.beat);
    if (frame.op !== 'publish') return;
    const topic = withSlash(frame.topic);
    const feeds = this.feedsOf(topic);
    // A publisher that two consoles share is not destroyed when one of them leaves.
    if (topic.startsWith(CONSOLE_TOPICS) && feeds[0]?.type)
      this.socket.wire?.advertise(topic, feeds[0].type);
    const takers = feeds.filter((feed) => feed.accepts(frame, text.length));
    if (takers.length > 0) return this.outlet.emitMessage(topic, frame.msg);
    if (!feeds.some((feed) => feed.isFlooding)) return;
    this.floodingTopics.add(topic);
    this.release(topic);
  }

  private reportUnreadable(text: string): void {
    const name = TOPIC_IN_TEXT.exec(text.slice(0, 400))?.[1];
    const topic = withSlash(name?.replace(/\\/g, '') ?? '');
    if (this.feedsOf(topic).length === 0) return;
    this.outlet.emitFault(topic, `A message on ${topic} was not valid JSON, and was skipped`);
  }
}
