import type { Sensors } from './sensors';
import type { Point } from '../../base/geometry/pose';
import { compose, floorProjection, IDENTITY, transformOfPose } from '../../base/geometry/transform';
import { createLive } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { stampToMs } from '../../ros/geometry';
import { type Scan, SCAN_TYPE, scanPoints, scanSchema } from '../../ros/sensorMessages';
import { listenTo, whileConnected } from '../listening';
import type { FramedLocalization } from '../localization/createLocalization';
import { poseOf } from '../localization/localization';
import type { PartContext } from '../robot';

const UPDATE_PERIOD_MS = 100;
const STALE_AFTER_MS = 3000;
const NO_POINTS: readonly Point[] = [];

export function followLaser(
  context: PartContext,
  { estimate, frames, time }: FramedLocalization,
): Pick<Sensors, 'laser' | 'isLaserHeard' | 'unplacedLaserFrame'> {
  const { profile, clock } = context;
  const laser = createLive(NO_POINTS);
  const isLaserHeard = createLive(false);
  const unplacedLaserFrame = createLive<string | null>(null);
  let latest: { scan: Scan; heardAtMs: number } | null = null;
  let drawn: Scan | null = null;

  function update(): void {
    if (latest && clock.uptimeMs() - latest.heardAtMs > STALE_AFTER_MS) latest = null;
    isLaserHeard.set(latest !== null);
    const pose = poseOf(estimate.getState());
    const scan = pose && latest ? latest.scan : null;
    if (scan === drawn) return;
    drawn = scan;
    if (!pose || !scan) return laser.set(NO_POINTS);
    const { frame_id: frame, stamp } = scan.header;
    const onMap = frames.onMap(frame, stampToMs(stamp));
    const onRobot = onMap ? null : frames.onRobot(frame);
    unplacedLaserFrame.set(onMap || onRobot ? null : frame);
    const mount = onMap ?? compose(transformOfPose(pose), onRobot ?? IDENTITY);
    laser.set(scanPoints(scan, floorProjection(mount)));
  }

  const topic = inNamespace(profile, profile.scanTopic);
  const throttleMs = UPDATE_PERIOD_MS;
  listenTo(context, { topic, type: SCAN_TYPE, delivery: 'stream', throttleMs }, (message) => {
    const { data: scan } = scanSchema.safeParse(message);
    if (!scan) return;
    latest = { scan, heardAtMs: clock.uptimeMs() };
    time.note('laser', stampToMs(scan.header.stamp));
  });

  whileConnected(context, () => {
    const stopUpdating = clock.every(UPDATE_PERIOD_MS, update);
    return () => {
      stopUpdating();
      latest = null;
      update();
    };
  });

  return { laser, isLaserHeard, unplacedLaserFrame };
}
