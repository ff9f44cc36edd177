/*
 * A robot that stands, and that nobody looks at, need not send TF and scans. While it dozes its
 * pose stays as it was, and one odometry message a second shows that this is still true.
 */
import { listenTo } from './listening';
import { type FramedLocalization, hasMoved } from './localization/localization';
import { odometryTopic } from './localization/odometry';
import type { PartContext } from './partContext';
import type { Pose2D } from '../base/geometry/pose';
import type { Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import { waitUntil } from '../base/time/waiting';
import { readPoseReport } from '../ros/poseMessages';

const DOZE_AFTER_MS = 20_000;
const WATCH = { throttleMs: 1000, unheardAfterMs: 3500 };
const STANDING = { distanceM: 0.02, turnRad: 0.03 };
const LONGEST_WAKING_MS = 2000;

export interface Doze {
  isOn: Live<boolean>;
  /** Off at first. Any call wakes the robot. */
  setAllowed(isAllowed: boolean): void;
  /** For whatever shows the pose, until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Resolves once the pose and odometry are live again, or are known not to be. */
  wake(): Promise<void>;
}

export function createDoze(
  context: PartContext,
  { localization, news }: { localization: FramedLocalization; news: readonly Live<unknown>[] },
): Doze {
  const { link, clock, closed } = context;
  const { estimate, odometry, isPoseHeld } = localization;
  const holds = new Set<object>();
  let isAllowed = false;
  let endWaitOrWatch: Unsubscribe | undefined;

  /** A robot without the topic stays awake, since another driver would go unseen. */
  function watchWheels(): Unsubscribe {
    let stoodAt: Pose2D | undefined;
    let cancelSilence: Unsubscribe | undefined;
    const topic = { ...odometryTopic(context), throttleMs: WATCH.throttleMs };
    const stopListening = listenTo(context, topic, (message) => {
      const pose = readPoseReport(message)?.pose;
      if (!pose) return;
      stoodAt ??= pose;
      if (hasMoved(STANDING, stoodAt, pose)) return stir();
      cancelSilence?.();
      cancelSilence = clock.after(WATCH.unheardAfterMs, stir);
      link.isQuiet.set(true);
    });
    return () => {
      cancelSilence?.();
      stopListening();
    };
  }

  /** Wakes the robot, and starts the wait for its next doze. */
  function stir(): void {
    endWaitOrWatch?.();
    endWaitOrWatch = undefined;
    link.isQuiet.set(false);
    const stands = estimate.getState().kind !== 'late' && odometry.getState().kind === 'still';
    if (!stands || !isAllowed || holds.size > 0 || closed.aborted) return;
    endWaitOrWatch ??= clock.after(DOZE_AFTER_MS, () => (endWaitOrWatch = watchWheels()));
  }

  const hasWoken = (): boolean => {
    const wheels = odometry.getState();
    return !isPoseHeld() && !(wheels.kind === 'unheard' && wheels.isLate);
  };

  estimate.subscribe((next, before) => next.kind !== before.kind && stir());
  for (const source of [odometry, ...news]) source.subscribe(stir);
  closed.addEventListener('abort', stir);

  return {
    isOn: link.isQuiet,
    setAllowed(isNow) {
      isAllowed = isNow;
      stir();
    },
    keepAwake() {
      const hold = {};
      holds.add(hold);
      stir();
      return () => void (holds.delete(hold) && stir());
    },
    async wake() {
      stir();
      if (!isPoseHeld()) return;
      await waitUntil(clock, { timeoutMs: LONGEST_WAKING_MS, signal: closed }, hasWoken);
    },
  };
}
