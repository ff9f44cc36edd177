/*
 * rosbridge queues every frame for a slow reader, so a plain subscription falls behind for good.
 * The pacer asks for one frame at a time, and lets the camera stream only while an echo on the
 * same socket shows that nothing is queuing.
 */
import type { Unsubscribe, Clock } from '../base/time/clock';

/** A subscription throttled this hard gives one frame. With no frame, it is renewed as often. */
const PULL_THROTTLE_MS = 5000;
/** A pull that brought only the last frame again is followed by one that lets a second through. */
const PATIENT_THROTTLE_MS = 100;
/** A latched frame answers a pull at once, which must not become a busy loop. */
const LEAST_PULL_MS = 40;
const QUICK_PULL_MS = 300;
const QUICK_PULLS_TO_STREAM = { first: 3, most: 200 };
const ECHO_LAG_MS = 300;
const ECHO_GAP_MS = 100;
const ECHO_RESEND_MS = 1000;
/** Where nothing echoes, only a spell of silence shows that the socket is empty. */
const SILENCE_CHECK_GAP_MS = 2000;
const SILENCE_PER_PULL = 1.5;
const LONGEST_SILENCE_MS = 2500;

export interface PacedSocket {
  subscribe(throttleMs: number): void;
  unsubscribe(): void;
  /** False on a bridge that is silent about the echo topic. */
  canEcho(): boolean;
  /** Its answer comes behind all that is queued on this socket. Beats count up. */
  ping(): number;
  /** Gives up the socket with its queue. */
  abandon(): void;
}

export interface Pacer {
  onFrame(): void;
  /** The last frame again, as the first of a subscription. */
  onRedelivery(): void;
  onEcho(beat: number): void;
  end(): void;
}

export function startPacer(socket: PacedSocket, clock: Clock): Pacer {
  let onFrame = (): void => undefined;
  let onRedelivery = (): void => onFrame();
  let wasRedelivered = false;
  let awaited: { beat: number; action(): void } | null = null;
  let cancelTimer: Unsubscribe = () => undefined;
  let pulledAtMs = 0;
  let quickPulls = 0;
  let quickPullsToStream = QUICK_PULLS_TO_STREAM.first;
  let trustedUntilMs = 0;

  const setTimer = (delayMs: number, action: () => void): void => {
    cancelTimer();
    cancelTimer = clock.after(delayMs, action);
  };

  const afterEcho = (action: () => void): void => void (awaited = { beat: socket.ping(), action });

  function pull(): void {
    pulledAtMs = clock.uptimeMs();
    const isPatient = wasRedelivered;
    wasRedelivered = false;
    socket.subscribe(isPatient ? PATIENT_THROTTLE_MS : PULL_THROTTLE_MS);
    onFrame = endPull;
    onRedelivery = () => {
      wasRedelivered = true;
      if (!isPatient) endPull();
    };
    setTimer(PULL_THROTTLE_MS, endPull);
  }

  function endPull(): void {
    const tookMs = clock.uptimeMs() - pulledAtMs;
    quickPulls = tookMs < QUICK_PULL_MS ? quickPulls + 1 : 0;
    socket.unsubscribe();
    onFrame = () => undefined;
    onRedelivery = () => onFrame();
    if (socket.canEcho()) awaitEcho();
    else if (clock.uptimeMs() < trustedUntilMs) carryOn();
    else awaitSilence(Math.max(tookMs, LEAST_PULL_MS) * SILENCE_PER_PULL);
  }

  function carryOn(): void {
    onFrame = () => undefined;
    if (socket.canEcho() && quickPulls >= quickPullsToStream) return stream();
    setTimer(pulledAtMs + LEAST_PULL_MS - clock.uptimeMs(), pull);
  }

  function awaitEcho(): void {
    cancelTimer();
    cancelTimer = clock.every(ECHO_RESEND_MS, socket.ping);
    afterEcho(carryOn);
  }

  /** A bridge that ignores the throttle has queued more frames. It is checked after every pull. */
  function awaitSilence(silenceMs: number): void {
    const startedAtMs = clock.uptimeMs();
    const wait = (trustMs: number): void =>
      setTimer(Math.min(silenceMs, LONGEST_SILENCE_MS), () => {
        trustedUntilMs = clock.uptimeMs() + trustMs;
        carryOn();
      });
    onFrame = () => {
      if (clock.uptimeMs() - startedAtMs > LONGEST_SILENCE_MS) socket.abandon();
      else wait(0);
    };
    wait(SILENCE_CHECK_GAP_MS);
  }

  function stream(): void {
    socket.subscribe(0);
    const probe = (): void => {
      setTimer(ECHO_LAG_MS, fallBack);
      afterEcho(() => setTimer(ECHO_GAP_MS, probe));
    };
    probe();
  }

  /** Each failed try at streaming costs a stale moment, so the next one comes later. */
  function fallBack(): void {
    quickPulls = 0;
    quickPullsToStream = Math.min(quickPullsToStream * 3, QUICK_PULLS_TO_STREAM.most);
    socket.unsubscribe();
    awaitEcho();
  }

  socket.ping();
  pull();
  return {
    onFrame: () => onFrame(),
    onRedelivery: () => onRedelivery(),
    onEcho(beat) {
      if (!awaited || beat < awaited.beat) return;
      const { action } = awaited;
      awaited = null;
      action();
    },
    end: () => cancelTimer(),
  };
}
