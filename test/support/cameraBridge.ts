import { encode } from 'jpeg-js';

import type { Channel, ChannelHandlers } from '@/lib/link/delivery';
import { EchoTopic } from '@/lib/link/echo';
import { FakeRobotLink } from '@/lib/link/fakeRobotLink';
import { deliverPaced } from '@/lib/link/pacedDelivery';
import { Paces } from '@/lib/link/paces';
import type { Subscription } from '@/lib/link/robotLink';

import type { ManualClock } from './manualClock';

const ONE_WAY_MS = 5;

export const GREY_JPEG = encode({ width: 16, height: 8, data: Buffer.alloc(512, 128) }).data;

/** A real JPEG that says, after its end, when it was made. */
const jpegMadeAt = (madeAtMs: number) =>
  Buffer.concat([GREY_JPEG, Buffer.from(madeAtMs.toFixed(0).padStart(12, '0'))]);

export const madeAtOf = (picture: string | Uint8Array) =>
  Number(
    (typeof picture === 'string' ? Buffer.from(picture, 'base64') : Buffer.from(picture))
      .subarray(-12)
      .toString(),
  );

interface Peer {
  handlers: ChannelHandlers;
  pictures: { topic: string; throttleMs: number; sentAtMs: number } | null;
  busyUntilMs: number;
  stopBeats?: () => void;
}

/**
 * A camera behind a bridge that queues for a slow reader, reached by the real `deliverPaced`.
 * It reaches what the simulator does not: any clock, any lag, and bridges that break the rules.
 */
export class CameraBridge extends FakeRobotLink {
  isRunning = true;
  lagMs = 0;
  stampOf: (madeAtMs: number) => number = (madeAtMs) => madeAtMs;
  pictureOf: (madeAtMs: number) => Buffer = jpegMadeAt;
  /** How many past frames a new subscriber is given. */
  latchDepth = 0;
  megabitsPerSec = Infinity;
  /** What a frame costs the link, whatever it really holds. */
  frameBytes = 190_000;
  echoes = true;
  throttles = true;
  framesSent = 0;
  readonly stop: () => void;
  private echoTopic: EchoTopic;
  private paces: Paces;
  private peers = new Set<Peer>();
  private sockets = new WeakMap<Peer, { isOpen: boolean }>();
  private history: object[] = [];

  constructor(
    private time: ManualClock,
    periodMs = 100,
  ) {
    super(time);
    this.echoTopic = new EchoTopic('test', time);
    this.paces = new Paces(time);
    this.stop = time.every(periodMs, () => this.expose());
  }

  override subscribe(subscription: Subscription) {
    if (this.echoes) this.echoTopic.noteRoundTrip(2 * ONE_WAY_MS);
    const forget = super.subscribe(subscription);
    const end = deliverPaced(subscription, {
      clock: this.time,
      paces: this.paces,
      beats: this.echoTopic,
      openChannel: (handlers) => this.openChannel(handlers),
      emitMessage: (message) => this.emitMessage(subscription.topic, message),
      emitFault: (words) => this.emit(`fault:${subscription.topic}`, words),
    });
    return () => {
      forget();
      end();
    };
  }

  /** Every socket loses its queue, and is back after this long. */
  drop(forMs: number) {
    for (const peer of this.peers) {
      peer.handlers.onClose();
      this.reopen(peer, forMs);
    }
  }

  /** The drive socket's heartbeat, which every listening socket hears. */
  private beat(peer: Peer) {
    const { name } = this.echoTopic;
    const msg = { data: this.echoTopic.textOf(this.echoTopic.nextBeat()) };
    this.write(peer, name, msg, 60);
  }

  private expose() {
    if (!this.isRunning) return;
    const madeAtMs = this.time.uptimeMs();
    const stampMs = this.stampOf(madeAtMs);
    const stamp = { sec: Math.floor(stampMs / 1000), nanosec: Math.round((stampMs % 1000) * 1e6) };
    const data = this.pictureOf(madeAtMs).toString('base64');
    const publish = () => {
      const msg = { header: { stamp }, format: 'rgb8; jpeg compressed bgr8', data };
      this.history = [...this.history.slice(-9), msg];
      for (const peer of this.peers) this.offer(peer, msg);
    };
    if (this.lagMs > 0) this.time.after(this.lagMs, publish);
    else publish();
  }

  private offer(peer: Peer, msg: object) {
    const { pictures } = peer;
    const nowMs = this.time.uptimeMs();
    if (!pictures || (this.throttles && nowMs - pictures.sentAtMs < pictures.throttleMs)) return;
    pictures.sentAtMs = nowMs;
    this.framesSent += 1;
    this.write(peer, pictures.topic, msg, (this.frameBytes * 4) / 3);
  }

  private write(peer: Peer, topic: string, msg: unknown, byteCount: number) {
    const nowMs = this.time.uptimeMs();
    const sendingMs = (byteCount * 8) / (this.megabitsPerSec * 1000);
    peer.busyUntilMs = Math.max(peer.busyUntilMs, nowMs) + sendingMs;
    this.onSocket(peer, peer.busyUntilMs - nowMs + ONE_WAY_MS, () =>
      peer.handlers.onText(JSON.stringify({ op: 'publish', topic, msg })),
    );
  }

  private handle(peer: Peer, frame: Record<string, unknown>) {
    const topic = String(frame.topic);
    if (topic === this.echoTopic.name) {
      if (frame.op === 'advertise' && this.echoes)
        peer.stopBeats = this.time.every(250, () => this.beat(peer));
      if (frame.op === 'publish' && this.echoes) this.write(peer, topic, frame.msg, 60);
    } else if (frame.op === 'subscribe') {
      peer.pictures = {
        topic,
        throttleMs: Number(frame.throttle_rate),
        sentAtMs: peer.pictures?.sentAtMs ?? -Infinity,
      };
      for (const msg of this.latchDepth ? this.history.slice(-this.latchDepth) : []) {
        this.offer(peer, msg);
      }
    } else if (frame.op === 'unsubscribe') peer.pictures = null;
  }

  /** Runs later, unless the peer's socket has been closed or replaced by then. */
  private onSocket(peer: Peer, delayMs: number, action: () => void) {
    const socket = this.sockets.get(peer);
    this.time.after(delayMs, () => this.sockets.get(peer) === socket && action());
  }

  private reopen(peer: Peer, afterMs: number) {
    const socket = { isOpen: false };
    this.sockets.set(peer, socket);
    peer.stopBeats?.();
    Object.assign(peer, { pictures: null, busyUntilMs: 0 });
    this.onSocket(peer, afterMs + 4 * ONE_WAY_MS, () => {
      socket.isOpen = true;
      peer.handlers.onOpen();
    });
  }

  private openChannel(handlers: ChannelHandlers): Channel {
    const peer: Peer = { handlers, pictures: null, busyUntilMs: 0 };
    this.peers.add(peer);
    this.reopen(peer, 0);
    return {
      send: (frame) => {
        const isOpen = this.sockets.get(peer)?.isOpen ?? false;
        if (isOpen) this.onSocket(peer, ONE_WAY_MS, () => this.handle(peer, frame));
        return isOpen;
      },
      redial: () => this.reopen(peer, 0),
      close: () => {
        peer.stopBeats?.();
        this.peers.delete(peer);
        this.sockets.delete(peer);
      },
    };
  }
}
