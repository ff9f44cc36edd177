import { createCamera } from './camera/createCamera';
import { createConnection } from './connection';
import { createDiscovery } from './discovery/createDiscovery';
import { createLocalization } from './localization/createLocalization';
import { createMapFeed } from './map/createMapFeed';
import { createMotion } from './motion/createMotion';
import type { Debts } from './motion/motion';
import type { PartContext, Robot } from './robot';
import { createSensors } from './sensors/createSensors';
import { createLive } from '../base/live';
import type { Dial } from '../base/socket';
import type { Clock } from '../base/time/clock';
import { BridgeLink } from '../link/bridgeLink';
import { deliverGrid } from '../link/gridDelivery';
import { deliverPictures } from '../link/pictureDelivery';
import { bridgeUrl } from '../model/address';
import type { RobotProfile } from '../model/profile';

export interface RobotOptions {
  profile: RobotProfile;
  dial: Dial;
  clock: Clock;
  /** The same for every start of this install. */
  installId: string;
  /** From the connection to the same robot that this one replaces. */
  debts?: Debts;
}

export function createRobot({ profile, dial, clock, installId, debts }: RobotOptions): Robot {
  const deliveries = { grid: deliverGrid, pictures: deliverPictures };
  const link = new BridgeLink({ url: bridgeUrl(profile), dial, clock, installId, deliveries });
  const closer = new AbortController();
  const context: PartContext = { profile, link, clock, closed: closer.signal };
  const isInForeground = createLive(true);
  let closing: Promise<Debts> | undefined;

  const connection = createConnection(link);
  const discovery = createDiscovery(context);
  const localization = createLocalization(context, { discovery });
  const motion = createMotion(context, { discovery, isInForeground, debts });

  async function close(): Promise<Debts> {
    const owed = await motion.windDown();
    closer.abort();
    await link.close();
    return { ...owed, hasZeros: link.health.owesZeros };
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
