import type { Point } from '../../base/geometry/pose';
import { compose, floorProjection, IDENTITY, transformOfPose } from '../../base/geometry/transform';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import { inNamespace } from '../../model/profile';
import { stampToMs } from '../../ros/geometry';
import { type Scan, SCAN_TYPE, scanPoints, scanSchema } from '../../ros/sensorMessages';
import { listenTo, whileAwake, whileConnected } from '../listening';
import { type FramedLocalization, poseOf } from '../localization/localization';
import type { PartContext } from '../partContext';

const UPDATE_PERIOD_MS = 100;
const STALE_AFTER_MS = 3000;
const MOST_BYTES_PER_SEC = 24_000;
const NO_POINTS: readonly Point[] = [];

export interface Laser {
  /** Changes 10 times a second at most. */
  laser: Live<readonly Point[]>;
  /** Scans are arriving, whether or not they can be placed on the map. */
  isLaserHeard: Live<boolean>;
  /** The scan's frame where TF does not place it, so that it is drawn from the robot's centre. */
  unplacedLaserFrame: Live<string | null>;
}

export function followLaser(
  context: PartContext,
  { estimate, odometry, frames, time }: FramedLocalization,
): Laser {
  const { profile, clock, closed } = context;
  const laser = createLive(NO_POINTS);
  const isLaserHeard = createLive(false);
  const unplacedLaserFrame = createLive<string | null>(null);
  /** The newest first. A scan waits here for the transform of its own moment. */
  let recent: { scan: Scan; heardAtMs: number }[] = [];
  let drawn: Scan | null = null;
  let wokeAtMs = -Infinity;

  function canPlace({ header }: Scan): boolean {
    const moment = frames.momentOf(stampToMs(header.stamp));
    // Under a robot that stands still, every moment's transform is the same.
    return moment === 'known' || (moment === 'otherClock' && odometry.getState().kind !== 'moving');
  }

  function update(): void {
    recent = recent.filter(({ heardAtMs }) => clock.uptimeMs() - heardAtMs <= STALE_AFTER_MS);
    const isAwaited = isLaserHeard.getState() && clock.uptimeMs() - wokeAtMs <= STALE_AFTER_MS;
    isLaserHeard.set(recent.length > 0 || isAwaited);
    const pose = poseOf(estimate.getState());
    const newest = recent.find(({ scan }) => scan === drawn || canPlace(scan));
    const scan = pose && newest ? newest.scan : null;
    if (scan === drawn) return;
    drawn = scan;
    if (!pose || !scan) return laser.set(NO_POINTS);
    const { frame_id: frame, stamp } = scan.header;
    const onMap = frames.onMap(frame, stampToMs(stamp));
    const onRobot = onMap ? null : frames.onRobot(frame);
    unplacedLaserFrame.set(onMap || onRobot ? null : frame);
    const robot = frames.robotOnMap(stampToMs(stamp));
    const place = robot?.kind === 'found' ? robot.transform : transformOfPose(pose);
    laser.set(scanPoints(scan, floorProjection(onMap ?? compose(place, onRobot ?? IDENTITY))));
  }

  function hear(message: unknown): void {
    const { data: scan } = scanSchema.safeParse(message);
    if (!scan) return;
    recent.unshift({ scan, heardAtMs: clock.uptimeMs() });
    time.note('laser', stampToMs(scan.header.stamp));
  }

  const topic = inNamespace(profile, profile.scanTopic);
  const pace = { throttleMs: UPDATE_PERIOD_MS, mostBytesPerSec: MOST_BYTES_PER_SEC };
  const listen = (): Unsubscribe =>
    listenTo(context, { topic, type: SCAN_TYPE, delivery: 'bulk', ...pace }, hear);
  closed.addEventListener('abort', whileAwake(context, listen));

  whileConnected(context, () => {
    const stopUpdating = whileAwake(context, (hasDozed) => {
      if (hasDozed) wokeAtMs = clock.uptimeMs();
      return clock.every(UPDATE_PERIOD_MS, update);
    });
    return () => {
      stopUpdating();
      wokeAtMs = -Infinity;
      recent = [];
      update();
    };
  });

  return { laser, isLaserHeard, unplacedLaserFrame };
}
