import { createCamera } from './camera/createCamera';
import { createConnection } from './connection';
import { createDiscovery } from './discovery/createDiscovery';
import { createLocalization } from './localization/createLocalization';
import { createMapFeed } from './map/createMapFeed';
import { createMotion } from './motion/createMotion';
import type { PartContext, Robot } from './robot';
import { createSensors } from './sensors/createSensors';
import { BridgeLink } from '../link/bridgeLink';
import { deliverGrid } from '../link/gridDelivery';
import { deliverPictures } from '../link/pictureDelivery';
import { createLive } from '../live/live';
import { bridgeUrl } from '../model/address';
import type { RobotProfile } from '../model/profile';
import type { Clock } from '../time/clock';
import type { Dial } from '../transport/socket';

export interface RobotOptions {
  profile: RobotProfile;
  dial: Dial;
  clock: Clock;
  /** The same for every start of this install. */
  installId: string;
}

export function createRobot({ profile, dial, clock, installId }: RobotOptions): Robot {
  const deliveries = { grid: deliverGrid, pictures: deliverPictures };
  const link = new BridgeLink({ url: bridgeUrl(profile), dial, clock, installId, deliveries });
  const closer = new AbortController();
  const context: PartContext = { profile, link, clock, closed: closer.signal };
  const isInForeground = createLive(true);
  let closing: Promise<void> | undefined;

  const connection = createConnection(link);
  const discovery = createDiscovery(context);
  const motion = createMotion(context, { discovery, isInForeground });
  const localization = createLocalization(context, { discovery });

  async function close(): Promise<void> {
    await motion.windDown();
    closer.abort();
    await link.close();
  }

  return {
    profile,
    connection,
    discovery,
    motion,
    localization,
    sensors: createSensors(context, { localization, goal: motion.goal }),
    map: createMapFeed(context),
    camera: createCamera(context, { discovery, localization }),
    isInForeground,
    setInForeground(isNow) {
      const hasReturned = isNow && !isInForeground.getState();
      isInForeground.set(isNow);
      if (hasReturned) link.retry();
    },
    close: () => (closing ??= close()),
  };
}
