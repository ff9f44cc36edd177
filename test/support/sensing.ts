import { createLive } from '@/lib/base/live';
import { FakeRobotLink } from '@/lib/link/fakeRobotLink';
import type { RobotProfile } from '@/lib/model/profile';
import { createDiscovery } from '@/lib/robot/discovery/discovery';
import { createLocalization } from '@/lib/robot/localization/localization';
import type { NavGoal } from '@/lib/robot/motion/motion';
import { createPower } from '@/lib/robot/power/power';
import { createSensors } from '@/lib/robot/sensors/sensors';

import { aProfile } from './builders';
import { ManualClock } from './manualClock';

export const header = (frame: string, stampMs = 0) => ({
  stamp: { sec: Math.floor(stampMs / 1000), nanosec: (stampMs % 1000) * 1e6 },
  frame_id: frame,
});

export const turnedBy = (yaw: number) => ({
  x: 0,
  y: 0,
  z: Math.sin(yaw / 2),
  w: Math.cos(yaw / 2),
});

export const rosPose = (x: number, y: number, yaw = 0) => ({
  position: { x, y, z: 0 },
  orientation: turnedBy(yaw),
});

export const amclPose = (x: number, y: number, yaw = 0, covariance: number[] = []) => ({
  header: header('map'),
  pose: { pose: rosPose(x, y, yaw), covariance },
});

export const tfEdge = (
  parent: string,
  child: string,
  { x = 0, y = 0, yaw = 0, stampMs = 0, rotation = turnedBy(yaw) } = {},
) => ({
  header: header(parent, stampMs),
  child_frame_id: child,
  transform: { translation: { x, y, z: 0 }, rotation },
});

/** Discovery, localization and sensors on a scripted link. */
export function sensingRig(
  changes: Partial<RobotProfile> = {},
  script: (link: FakeRobotLink) => unknown = () => undefined,
) {
  const clock = new ManualClock();
  const link = new FakeRobotLink(clock);
  script(link);
  const closing = new AbortController();
  const context = { profile: aProfile(changes), link, clock, closed: closing.signal };
  const goal = createLive<NavGoal | null>(null);
  const discovery = createDiscovery(context);
  const localization = createLocalization(context, { discovery });
  return {
    clock,
    link,
    goal,
    discovery,
    localization,
    sensors: createSensors(context, { localization, goal, planner: { wasJustAsked: () => false } }),
    power: createPower(context, { discovery, localization }),
    estimate: localization.estimate.getState,
    close: () => closing.abort(),
    sendTf: (...transforms: unknown[]) => link.emitMessage('/tf', { transforms }),
    sendFixedTf: (...transforms: unknown[]) => link.emitMessage('/tf_static', { transforms }),
  };
}
