import { createCamera } from './camera/camera';
import { createConnection } from './connection';
import { createDiscovery } from './discovery/discovery';
import { createDocking } from './docking/docking';
import { createDoze } from './doze';
import { createLayers } from './layers';
import { listenTo } from './listening';
import { createLocalization } from './localization/localization';
import { createMapFeed } from './map/createMapFeed';
import { createMotion } from './motion/createMotion';
import type { PendingMotion } from './motion/pendingMotion';
import type { PartContext } from './partContext';
import { createPlanner } from './planner';
import { createPower } from './power/power';
import type { Robot } from './robot';
import { createSensors } from './sensors/sensors';
import type { SharedLink } from './sharedLink';
import { createTrouble } from './trouble';
import { createLive } from '../base/live';
import type { Dial } from '../base/socket';
import type { Clock } from '../base/time/clock';
import { BridgeLink } from '../link/bridgeLink';
import { bridgeUrl } from '../model/address';
import { inNamespace, type RobotProfile } from '../model/profile';

const LISTEN_GAP_MS = 100;

export interface RobotOptions {
  profile: RobotProfile;
  dial: Dial;
  clock: Clock;
  /** Without one, the robot dials a link of its own. */
  sharedLink?: SharedLink | null;
  /** From the last connection to this address. */
  pending?: PendingMotion | null;
}

export function createRobot({ profile, dial, clock, sharedLink, pending }: RobotOptions): Robot {
  const link = sharedLink ?? new BridgeLink({ url: bridgeUrl(profile), dial, clock });
  const closer = new AbortController();
  const context: PartContext = { profile, link, clock, closed: closer.signal };
  const isInForeground = createLive(true);
  let closing: Promise<PendingMotion | null> | undefined;

  const connection = createConnection(link);
  const discovery = createDiscovery(context);
  // Ahead of the sensors, since a browser opens sockets one at a time, and a map takes longest.
  const map = createMapFeed(context, discovery);
  const localization = createLocalization(context, { discovery });
  const motion = createMotion(context, { discovery, localization, isInForeground, pending });
  const planner = createPlanner(context, { discovery, motion });
  const power = createPower(context, { discovery, localization });

  async function close(): Promise<PendingMotion | null> {
    await motion.windDown();
    closer.abort();
    await (sharedLink ? link.detach() : link.close());
    return motion.pending.getState();
  }

  return {
    profile,
    connection,
    discovery,
    motion,
    localization,
    sensors: createSensors(context, { localization, goal: motion.goal, planner }),
    power,
    docking: createDocking(context, { discovery, motion, power, localization, isInForeground }),
    map,
    camera: createCamera(context, { discovery, localization }),
    planner,
    trouble: createTrouble(context, { localization, motion }),
    layers: createLayers(context, { localization, discovery }),
    doze: createDoze(context, { localization, news: [map.grid] }),
    listen: (topic, type, onMessage) =>
      listenTo(
        context,
        { topic: inNamespace(profile, topic), type, delivery: 'stream', throttleMs: LISTEN_GAP_MS },
        onMessage,
      ),
    isInForeground,
    setInForeground(isNow) {
      const hasReturned = isNow && !isInForeground.getState();
      isInForeground.set(isNow);
      if (hasReturned) link.retry();
    },
    close: () => (closing ??= close()),
  };
}
