/* Which frame is sure to have been made after a capture began. docs/capture.md has the rules. */
import type { CameraFrame, FreshFrame } from './camera';
import type { PictureSource } from './pictureSource';
import { isSameExposure } from './pictures';
import { formatDuration } from '../../text/format';
import type { Clock } from '../../time/clock';
import { firstValue } from '../../time/waiting';
import type { Localization } from '../localization/localization';

/** Past these, a stamp is on another clock than the robot's, and not merely late or skewed. */
const MOST_LAG_MS = 60_000;
const MOST_LEAD_MS = 1000;
/** The bridge drops a latched publisher's older frames under this throttle. */
const STEADY_THROTTLE_MS = 500;
/** The same, for a bridge that ignores the throttle. It allows for uneven arrival. */
const LEAST_SECOND_FRAME_GAP_MS = 250;
const SECOND_FRAME_WAIT_MS = 2000;
const REDELIVERY_WAIT_MS = 1000;

export interface FreshFrameParts {
  source: PictureSource;
  localization: Pick<Localization, 'readRobotClock'>;
  clock: Clock;
}

export async function takeFreshFrame(
  { source, localization, clock }: FreshFrameParts,
  topic: string,
  signal: AbortSignal,
): Promise<FreshFrame> {
  let whyNone = `No image on ${topic}`;
  let isRefused = false;
  const noteStopped = (): void =>
    void (whyNone = `No new image on ${topic}: the camera only repeats an old frame`);

  /** One fresh subscription, until `choose` reports. Null on abort, or where the topic is refused. */
  async function listen<T>(
    throttleMs: number | undefined,
    choose: (frame: CameraFrame, report: (value: T) => void) => void,
    timeoutMs?: number,
  ): Promise<T | null> {
    if (isRefused) return null;
    return firstValue<T | null>(clock, { signal, timeoutMs }, (report) =>
      source({ topic, throttleMs }, (picture) => {
        if (picture.kind === 'frame') return choose(picture.frame, report);
        whyNone = picture.message;
        isRefused = picture.kind === 'refused';
        if (isRefused) report(null);
      }),
    );
  }

  /** The first frame stamped after `sinceMs`, or the first whose stamp cannot be compared. */
  function firstStampedAfter(sinceMs: number): Promise<CameraFrame | null> {
    let previous: CameraFrame | null = null;
    return listen<CameraFrame>(undefined, (frame, report) => {
      const lagMs = sinceMs - (frame.stampMs ?? Infinity);
      if (lagMs < 0 || lagMs > MOST_LAG_MS) return report(frame);
      if (previous === null || isSameExposure(frame, previous)) noteStopped();
      else whyNone = `No fresh image on ${topic}: its frames are ${formatDuration(lagMs)} old`;
      previous = frame;
    });
  }

  /** A simulated clock can outrun the phone's, so a stamp that seems early is checked again. */
  async function isOnRobotClock(stampMs: number, latestMs: number): Promise<boolean> {
    if (stampMs <= latestMs + MOST_LEAD_MS) return true;
    return stampMs <= ((await localization.readRobotClock(signal)) ?? latestMs) + MOST_LEAD_MS;
  }

  function nextOtherThan(old: CameraFrame): Promise<CameraFrame | null> {
    noteStopped();
    return secondFrame(old);
  }

  /** With `old` it waits for as long as it takes. Without, a lone first frame is checked and taken. */
  async function secondFrame(old: CameraFrame | null): Promise<CameraFrame | null> {
    const startedAtMs = clock.uptimeMs();
    const seen: { first?: { frame: CameraFrame; atMs: number }; stopWaiting?(): void } = {};
    const chosen = await listen<CameraFrame>(STEADY_THROTTLE_MS, (frame, report) => {
      if (!seen.first) {
        seen.first = { frame, atMs: clock.uptimeMs() };
        if (!old) seen.stopWaiting = clock.after(SECOND_FRAME_WAIT_MS, () => report(frame));
      } else if (isSameExposure(frame, seen.first.frame) || isSameExposure(frame, old)) {
        noteStopped();
      } else if (clock.uptimeMs() - seen.first.atMs >= LEAST_SECOND_FRAME_GAP_MS) {
        report(frame);
      }
    });
    seen.stopWaiting?.();
    if (!chosen || chosen !== seen.first?.frame || chosen.stampMs === null) return chosen;
    return unlessLatched(chosen, REDELIVERY_WAIT_MS + seen.first.atMs - startedAtMs);
  }

  /** A frame that comes again to a new subscription is the last one of a camera that has stopped. */
  async function unlessLatched(lone: CameraFrame, waitMs: number): Promise<CameraFrame | null> {
    const next = await listen<CameraFrame>(STEADY_THROTTLE_MS, (f, report) => report(f), waitMs);
    return next && isSameExposure(next, lone) ? nextOtherThan(lone) : (next ?? lone);
  }

  const result = (frame: CameraFrame | null, isVerifiedFresh = false): FreshFrame =>
    frame && !signal.aborted
      ? { kind: 'frame', frame, isVerifiedFresh }
      : { kind: 'none', message: whyNone };

  const startedAtMs = clock.uptimeMs();
  const sinceMs = await localization.readRobotClock(signal);
  if (sinceMs === null) return result(await secondFrame(null));
  const frame = await firstStampedAfter(sinceMs);
  if (!frame) return result(null);
  if (frame.stampMs === null) return result(await secondFrame(null));
  const latestMs = sinceMs + clock.uptimeMs() - startedAtMs;
  if (frame.stampMs > sinceMs && (await isOnRobotClock(frame.stampMs, latestMs))) {
    return result(frame, true);
  }
  // Either the camera keeps its own clock or it stopped long ago. Only a newer frame tells which.
  return result(await nextOtherThan(frame));
}
