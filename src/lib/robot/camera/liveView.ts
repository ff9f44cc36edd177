import type { CameraFrame, CameraState } from './cameraFrame';
import { isRepublished, isSameExposure, lagBehind, type Arrival } from './cameraMessages';
import type { FrameMemory } from './frameMemory';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';

const NO_IMAGE_AFTER_MS = 5000;
const OLD_AFTER_MS = 2000;
const RATE_WINDOW_MS = 3000;
const REFRESH_MS = 500;

const FROZEN_WORDS = 'Camera frozen: the robot has moved, and the image has not';

const NO_VIEW: CameraState = { frame: null, framesPerSec: 0, notice: null };

/** What the screen shows of one topic: its newest frame, how fast they come, and how old it is. */
export interface LiveView {
  view: Live<CameraState>;
  /** Starts afresh on another topic. Null ends the view. */
  turnTo(topic: string | null): void;
  show(arrival: Arrival): void;
  /** While paused no frames are expected, so their absence is not a fault. */
  setPaused(isPaused: boolean): void;
}

interface Watch {
  topic: string;
  frame: CameraFrame | null;
  problem: string | null;
  expectedSinceMs: number;
  arrivalsMs: number[];
  /** How old the frame already was when it came, as far as its stamp shows. */
  lagMs: number;
}

export function createLiveView(
  clock: Clock,
  memory: FrameMemory,
  latestStampMs: () => number | null,
): LiveView {
  const view = createLive(NO_VIEW);
  let watch: Watch | null = null;
  let isPaused = false;
  let stopRefreshing: Unsubscribe = () => undefined;

  function noticeOf(watched: Watch): string | null {
    const { topic, frame, problem, expectedSinceMs, arrivalsMs, lagMs } = watched;
    const nowMs = clock.uptimeMs();
    const silentMs = nowMs - (arrivalsMs.at(-1) ?? expectedSinceMs);
    const ageMs = silentMs + lagMs;
    if (problem !== null && (!frame || ageMs >= OLD_AFTER_MS)) return problem;
    if (!isPaused && Math.min(silentMs, nowMs - expectedSinceMs) >= NO_IMAGE_AFTER_MS) {
      memory.noteSilence(topic);
      return `No image on ${topic}`;
    }
    if (frame && memory.isFrozen(topic)) return FROZEN_WORDS;
    if (isPaused) return ageMs >= OLD_AFTER_MS ? 'Paused while a photo is taken' : null;
    return frame && ageMs >= OLD_AFTER_MS ? `Image is ${Math.floor(ageMs / 1000)} s old` : null;
  }

  function framesPerSecOf({ topic, arrivalsMs }: Watch): number {
    if (memory.isFrozen(topic)) return 0;
    const nowMs = clock.uptimeMs();
    const [firstMs, ...later] = arrivalsMs.filter((atMs) => nowMs - atMs <= RATE_WINDOW_MS);
    const spanMs = (later.at(-1) ?? 0) - (firstMs ?? 0);
    return spanMs > 0 ? Math.round((later.length * 10_000) / spanMs) / 10 : 0;
  }

  function isNews(arrival: Arrival & { kind: 'frame' }, shown: CameraFrame | null): boolean {
    const { frame, isFirst } = arrival;
    return !(isFirst ? isSameExposure(frame, shown) : isRepublished(latestStampMs(), frame, shown));
  }

  function refresh(): void {
    if (!watch) return view.set(NO_VIEW);
    const shown = view.getState();
    const [framesPerSec, notice] = [framesPerSecOf(watch), noticeOf(watch)];
    const isSame =
      shown.frame === watch.frame && shown.framesPerSec === framesPerSec && shown.notice === notice;
    if (!isSame) view.set({ frame: watch.frame, framesPerSec, notice });
  }

  return {
    view,
    turnTo(topic) {
      if (topic === (watch?.topic ?? null)) return;
      stopRefreshing();
      watch = null;
      if (topic !== null) {
        const expectedSinceMs = clock.uptimeMs();
        watch = { topic, frame: null, problem: null, expectedSinceMs, arrivalsMs: [], lagMs: 0 };
        stopRefreshing = clock.every(REFRESH_MS, refresh);
      }
      refresh();
    },
    show(arrival) {
      if (!watch) return;
      if (arrival.kind !== 'frame') watch.problem = arrival.message;
      else if (isNews(arrival, watch.frame)) {
        const nowMs = clock.uptimeMs();
        const recentMs = watch.arrivalsMs.filter((atMs) => nowMs - atMs <= RATE_WINDOW_MS);
        const lagMs = lagBehind(latestStampMs(), arrival.frame) ?? 0;
        const arrivalsMs = [...recentMs, nowMs];
        watch = { ...watch, frame: arrival.frame, problem: null, arrivalsMs, lagMs };
      }
      refresh();
    },
    setPaused(paused) {
      if (watch && isPaused && !paused) watch.expectedSinceMs = clock.uptimeMs();
      isPaused = paused;
    },
  };
}
