/*
 * rosbridge queues every message for a slow reader, so a plain subscription falls behind for good.
 * Here one standing subscription is throttled to what the link carries. Beats share the socket:
 * the silence before a message shows how long it took, and a late beat shows a backlog, which a
 * new socket leaves behind.
 */
import type { Delivery } from './delivery';
import { Echo } from './echo';
import type { Subscription } from './robotLink';
import { logEvent } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import { parseFrame } from '../ros/frames';

const KINDS = {
  /** `busyShare`: how much of its time the socket may spend on its messages. */
  camera: { busyShare: 0.92, speedUpFactor: 1.2, lagSlackMs: 250 },
  bulk: { busyShare: 0.5, speedUpFactor: 1.6, lagSlackMs: 750 },
};
const FIRST_FRAME_GAP_MS = 500;
const LEAST_GAP_MS = 30;
/** A throttle is a least gap, and one of a whole period would skip a frame that comes a little early. */
const EARLY_SHARE = 0.95;
/** A heartbeat's gap, and 150 ms for the message. */
const ROOMY_SILENCE_MS = 400;
const HEARTBEAT_GAP_MS = 250;
const LONGEST_TRANSIT_MS = 10_000;
/** Out of step with the usual camera rates, so that some beat comes just ahead of a frame. */
const PING_GAP_MS = 90;
const TRANSITS_KEPT = 3;
const BACKLOG_GAPS = 1.5;
const OVER_BUDGET_FACTOR = 1.25;
/** Without beats no backlog shows, and only a new socket's first frame can be timed. */
const UNWATCHED_SOCKET_MS = 3500;
/** A first frame that takes less has spent most of that waiting for the camera. */
const QUICK_FRAME_MS = 200;
const HURRY_BEYOND_MS = 1000;

interface OpenSocket {
  openedAtMs: number;
  heardAtMs: number;
  /** When the newest beat that has come left the phone. Null until beats are listened to. */
  currentAsOfMs: number | null;
  messageCount: number;
  stopPinging?: Unsubscribe;
}

function firstGapMs(
  { delivery, throttleMs }: Subscription,
  foundMs: number | undefined,
  fullPaceMs: number,
): number {
  if (delivery === 'camera' && throttleMs !== undefined) return throttleMs;
  return Math.max(fullPaceMs, foundMs ?? throttleMs ?? FIRST_FRAME_GAP_MS);
}

/** A latched message answers every subscribe and is passed on once. */
export const deliverPaced: Delivery = (subscription, context) => {
  const { topic, type, throttleMs, mostBytesPerSec = Infinity } = subscription;
  const { mostPerSec = Infinity, roomyGapMs } = subscription;
  const { clock, beats, paces } = context;
  const isCamera = subscription.delivery === 'camera';
  const { busyShare, speedUpFactor, lagSlackMs } = isCamera ? KINDS.camera : KINDS.bulk;
  const isFixed = isCamera && throttleMs !== undefined;
  const fullPaceMs = throttleMs ?? Math.max(LEAST_GAP_MS, (EARLY_SHARE * 1000) / mostPerSec);
  let gapMs = firstGapMs(subscription, paces.gapsMs.get(topic), fullPaceMs);
  let transitsMs: number[] = [];
  let lastText = '';
  let isFirstOfSubscribe = false;
  let lastMessageAtMs = -Infinity;
  let socket: OpenSocket | null = null;

  // No `queue_length`: a message that the throttle held back would be an old one.
  function subscribe(): void {
    isFirstOfSubscribe = true;
    paces.noteSubscribe();
    channel.send({ op: 'subscribe', topic, type, throttle_rate: Math.round(gapMs) });
  }

  function setGap(nextMs: number): void {
    gapMs = nextMs;
    paces.gapsMs.set(topic, nextMs);
  }

  /** Not before the first message, which is all that a capture may want. */
  function listenToBeats(): void {
    if (!socket || socket.currentAsOfMs !== null) return;
    const echo = new Echo(beats, clock, (frame) => channel.send(frame));
    socket.currentAsOfMs = clock.uptimeMs();
    paces.noteSubscribe();
    echo.ping();
    // The heartbeat alone is too coarse to time a frame by, which only a quicker pace needs.
    if (!isCamera) return;
    socket.stopPinging = clock.every(PING_GAP_MS, () => {
      const isStreaming = clock.uptimeMs() - lastMessageAtMs < gapMs + LONGEST_TRANSIT_MS;
      if (isStreaming && !isAtFullPace()) echo.ping();
    });
  }

  function isAtFullPace(): boolean {
    return isCamera && gapMs <= fullPaceMs * speedUpFactor;
  }

  function leastGapMs(bytes: number): number {
    return Math.max(fullPaceMs, (1000 * bytes) / mostBytesPerSec);
  }

  function gapFor(transitMs: number, bytes: number): number {
    return Math.max(leastGapMs(bytes), Math.min(transitMs, LONGEST_TRANSIT_MS) / busyShare);
  }

  function changeGap(nextMs: number): void {
    setGap(nextMs);
    subscribe();
  }

  function adaptByBeats({ currentAsOfMs }: OpenSocket, silenceMs: number, bytes: number): void {
    const lagMs = clock.uptimeMs() - (currentAsOfMs ?? Infinity) - beats.quickestRoundTripMs;
    const beatSlackMs = isAtFullPace() ? HEARTBEAT_GAP_MS - PING_GAP_MS : 0;
    if (lagMs > gapMs * BACKLOG_GAPS + lagSlackMs + beatSlackMs) {
      logEvent('link', `${topic} fell ${Math.round(lagMs)} ms behind, and goes on more slowly`);
      transitsMs = [];
      setGap(Math.max(gapMs, gapFor(silenceMs, bytes)));
      return channel.redial();
    }
    transitsMs = [...transitsMs, silenceMs].slice(-TRANSITS_KEPT);
    const roomyMs = silenceMs <= ROOMY_SILENCE_MS ? roomyGapMs : undefined;
    const wantedMs = roomyMs ?? gapFor(Math.min(...transitsMs), bytes);
    const leastMs = roomyMs ?? leastGapMs(bytes);
    if (leastMs > gapMs * OVER_BUDGET_FACTOR) changeGap(leastMs);
    else if (gapMs > wantedMs * speedUpFactor) {
      if (paces.claimSpeedUp(topic)) changeGap(wantedMs);
      // The next subscription can start at it for nothing.
      else paces.gapsMs.set(topic, wantedMs);
    }
    listenToBeats();
  }

  function adaptWithoutBeats({ messageCount }: OpenSocket, silenceMs: number, bytes: number): void {
    if (isCamera && messageCount > 1) return;
    const wantedMs = gapFor(isCamera && silenceMs > QUICK_FRAME_MS ? silenceMs : 0, bytes);
    if (wantedMs * busyShare > gapMs || gapMs > wantedMs * speedUpFactor) changeGap(wantedMs);
  }

  function adapt(open: OpenSocket, silenceMs: number, bytes: number): void {
    const unwatchedMs = open.currentAsOfMs === null ? clock.uptimeMs() - open.openedAtMs : 0;
    if (isCamera && unwatchedMs > UNWATCHED_SOCKET_MS) channel.redial();
    else if (beats.hasAnswered) adaptByBeats(open, silenceMs, bytes);
    else adaptWithoutBeats(open, silenceMs, bytes);
  }

  function forgetSocket(): void {
    socket?.stopPinging?.();
    socket = null;
  }

  const channel = context.openChannel({
    onOpen() {
      forgetSocket();
      const nowMs = clock.uptimeMs();
      socket = { openedAtMs: nowMs, heardAtMs: nowMs, currentAsOfMs: null, messageCount: 0 };
      subscribe();
    },
    onText(text) {
      if (!socket) return;
      const nowMs = clock.uptimeMs();
      const silenceMs = nowMs - socket.heardAtMs;
      socket.heardAtMs = nowMs;
      const frame = parseFrame(text);
      const departureMs = beats.departureOf(frame);
      if (departureMs !== undefined) {
        socket.currentAsOfMs = Math.max(socket.currentAsOfMs ?? 0, departureMs);
      }
      if (frame?.op !== 'publish' || frame.topic !== topic) return;
      const mayBeLatched = isFirstOfSubscribe && text === lastText;
      [lastText, isFirstOfSubscribe, lastMessageAtMs] = [text, false, nowMs];
      socket.messageCount++;
      if (!mayBeLatched) context.emitMessage(frame.msg);
      // The listener may have ended this delivery.
      if (socket && !isFixed) adapt(socket, silenceMs, text.length);
    },
    onClose: forgetSocket,
  });

  const stopHurrying = subscription.hurries?.subscribe(() => {
    // So that the message which is about to come can be timed.
    if (beats.hasAnswered) listenToBeats();
    if (lastMessageAtMs + gapMs - clock.uptimeMs() > HURRY_BEYOND_MS) changeGap(leastGapMs(0));
  });

  return () => {
    stopHurrying?.();
    forgetSocket();
    channel.close();
  };
};
