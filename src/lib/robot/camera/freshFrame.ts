/* Which frame was made after a capture began. */
import type { CameraFrame, FreshFrame } from './cameraFrame';
import { isSameExposure, lagBehind } from './cameraMessages';
import { type FrameSearch, type SearchParts, startFrameSearch } from './frameSearch';
import type { Clock } from '../../base/time/clock';

/** A stamp further ahead of the robot's clock than this is on another clock. */
const MOST_LEAD_MS = 1000;
/** The bridge drops a latched publisher's older frames under this throttle. */
const THROTTLE_MS = 500;
/** The gap that sets those older frames apart where the bridge ignores the throttle. */
const LEAST_SECOND_FRAME_GAP_MS = 250;
const SECOND_FRAME_WAIT_MS = 2000;
const REDELIVERY_WAIT_MS = 1000;

type MaybeFrame = Promise<CameraFrame | null>;

/** The first frame stamped after `sinceMs`, or the first whose stamp cannot be compared with it. */
function firstNotBefore(search: FrameSearch, clock: Clock, sinceMs: number): MaybeFrame {
  const startedAtMs = clock.uptimeMs();
  let previous: CameraFrame | null = null;
  return search.listen({}, (frame, choose) => {
    const lagMs = lagBehind(sinceMs, frame);
    if (lagMs === null) return choose(frame);
    if (previous === null || isSameExposure(frame, previous)) search.noteStopped();
    else search.noteLate(lagMs + clock.uptimeMs() - startedAtMs);
    previous = frame;
  });
}

/** The second frame of a fresh subscription. With `patienceMs`, the first where no other follows. */
async function secondFrame(
  search: FrameSearch,
  clock: Clock,
  patienceMs?: number,
): Promise<{ frame: CameraFrame; firstTookMs: number; isLone: boolean } | null> {
  const startedAtMs = clock.uptimeMs();
  let first: CameraFrame | undefined;
  let firstTookMs = 0;
  let cancelPatience = (): void => undefined;
  const frame = await search.listen({ throttleMs: THROTTLE_MS }, (next, choose) => {
    const tookMs = clock.uptimeMs() - startedAtMs;
    if (!first) {
      [first, firstTookMs] = [next, tookMs];
      if (patienceMs !== undefined) cancelPatience = clock.after(patienceMs, () => choose(next));
    } else if (
      !search.isRepublished(next, first) &&
      tookMs - firstTookMs >= LEAST_SECOND_FRAME_GAP_MS
    ) {
      choose(next);
    }
  });
  cancelPatience();
  return frame && { frame, firstTookMs, isLone: frame === first };
}

/** For a camera that may have stopped: only a frame that follows another shows that it has not. */
async function frameOfRunningCamera(search: FrameSearch, clock: Clock): MaybeFrame {
  search.noteStopped();
  return (await secondFrame(search, clock))?.frame ?? null;
}

/** A lone frame that comes again to a new subscription is a latched one. */
async function likelyFreshFrame(search: FrameSearch, clock: Clock): MaybeFrame {
  const found = await secondFrame(search, clock, SECOND_FRAME_WAIT_MS);
  if (!found?.isLone) return found?.frame ?? null;
  // A bridge that answers each subscriber with one unstamped frame would look latched for ever.
  if (found.frame.stampMs === null && !search.isStream()) return found.frame;
  const limits = { throttleMs: THROTTLE_MS, timeoutMs: found.firstTookMs + REDELIVERY_WAIT_MS };
  const next = await search.listen(limits, (frame, choose) => choose(frame));
  if (!next) return found.frame;
  const isLatched = next.stampMs === found.frame.stampMs && next.base64 === found.frame.base64;
  return isLatched ? frameOfRunningCamera(search, clock) : next;
}

export async function takeFreshFrame(
  parts: SearchParts,
  topic: string,
  signal: AbortSignal,
): Promise<FreshFrame> {
  const { localization, clock } = parts;
  const search = startFrameSearch(parts, topic, signal);
  const startedAtMs = clock.uptimeMs();
  const sinceMs = await localization.readRobotClock(signal);

  if (sinceMs === null) {
    // The robot's newest stamp cannot prove a frame fresh, but it rules out frames stamped before it.
    const passedMs = localization.latestStampMs();
    if (passedMs !== null) await firstNotBefore(search, clock, passedMs);
    return search.end(await likelyFreshFrame(search, clock), false);
  }

  const frame = await firstNotBefore(search, clock, sinceMs);
  if (!frame || frame.stampMs === null) {
    return search.end(await likelyFreshFrame(search, clock), false);
  }
  // A simulated clock can outrun the phone's, so a stamp that seems too new is checked again.
  const reckonedMs = sinceMs + clock.uptimeMs() - startedAtMs;
  const seemsTooNew = frame.stampMs > reckonedMs + MOST_LEAD_MS;
  const robotMs = (seemsTooNew ? await localization.readRobotClock(signal) : null) ?? reckonedMs;
  if (frame.stampMs > sinceMs && frame.stampMs <= robotMs + MOST_LEAD_MS) {
    return search.end(frame, true);
  }
  return search.end(await frameOfRunningCamera(search, clock), false);
}
