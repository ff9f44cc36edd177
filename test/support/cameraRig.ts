import { createLive } from '@/lib/base/live';
import { withDeadline } from '@/lib/base/time/waiting';
import { inNamespace, type RobotProfile } from '@/lib/model/profile';
import { createCamera } from '@/lib/robot/camera/camera';
import type { Catalog } from '@/lib/robot/discovery/catalog';
import type { Discovery } from '@/lib/robot/discovery/discovery';
import type { PoseEstimate, Localization } from '@/lib/robot/localization/localization';
import type { Odometry } from '@/lib/robot/localization/odometry';

import { aPose, aProfile } from './builders';
import { CameraBridge } from './cameraBridge';
import { ManualClock } from './manualClock';

export const TOPIC = aProfile().imageTopic;

interface RigOptions {
  clock?: ManualClock;
  profile?: RobotProfile;
  periodMs?: number;
  /** Name to type. Left out, the robot cannot be asked. */
  topics?: Record<string, string>;
}

/** The real camera over a `CameraBridge`, on a robot whose pose and clock the test sets. */
export function cameraRig(options: RigOptions = {}) {
  const { clock = new ManualClock(), profile = aProfile(), periodMs, topics } = options;
  const bridge = new CameraBridge(clock, periodMs);
  const closing = new AbortController();
  const estimate = createLive<PoseEstimate>({ kind: 'localized', pose: aPose(), source: 'tf' });
  const robotClock = {
    read: (): number | null => clock.uptimeMs(),
    latest: (): number | null => robotClock.read(),
  };
  let movedAtStampMs: number | null = null;
  estimate.subscribe(() => (movedAtStampMs = robotClock.latest()));
  const localization = {
    estimate,
    odometry: createLive<Odometry>({ kind: 'unheard', isLate: false }) as Localization['odometry'],
    readRobotClock: async () => robotClock.read(),
    latestStampMs: () => robotClock.latest(),
    movedAtStampMs: () => movedAtStampMs,
  } as Localization;
  const catalog = createLive<Catalog>({
    topics: topics ? new Map(Object.entries(topics)) : null,
    services: null,
    actions: null,
  });
  const discovery = {
    catalog,
    topicType: async (name) => topics?.[inNamespace(profile, name)] ?? null,
  } as Discovery;
  const context = { profile, link: bridge, clock, closed: closing.signal };
  const camera = createCamera(context, { discovery, localization });
  return {
    clock,
    bridge,
    camera,
    robotClock,
    estimate,
    robot: { profile, camera, localization },
    standAt: (pose = aPose()) => estimate.set({ kind: 'localized', pose, source: 'tf' }),
    takeFresh: (topic = TOPIC, timeoutMs = 20_000) =>
      clock.advanceThrough(
        withDeadline(clock, { timeoutMs, signals: [] }, (signal) =>
          camera.takeFresh(topic, signal),
        ),
      ),
    close: () => closing.abort(),
  };
}
