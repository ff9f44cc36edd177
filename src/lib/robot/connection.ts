import { createLive, type Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import type { LinkFault, LinkStatus, RobotLink } from '../link/robotLink';

export type ConnectionStatus = LinkStatus;

export interface Connection {
  status: Live<ConnectionStatus>;
  /** Why it is not connected. `unresponsive`: sockets open, and a bridge that used to answer does not. */
  fault: Live<LinkFault | null>;
  /** Null until the heartbeat has been answered. */
  roundTripMs: Live<number | null>;
  /** Dials now unless connected: for the Retry button and for a network change. */
  retry(): void;
  /** Keeps dialling past Error until the returned function is called. */
  keepTrying(): Unsubscribe;
  /** The user's word that this address now has another bridge, which need not answer the heartbeat. */
  noteBridgeChanged(): void;
  /** While the robot is in use, the bridge is spared the risk of releasing a camera. */
  setInUse(isInUse: boolean): void;
}

export function createConnection(link: RobotLink): Connection {
  const status = createLive(link.status);
  const fault = createLive(link.health.fault);
  const roundTripMs = createLive(link.health.roundTripMs);
  link.on('health', (health) => {
    fault.set(health.fault);
    roundTripMs.set(health.roundTripMs);
    status.set(link.status);
  });
  return {
    status,
    fault,
    roundTripMs,
    retry: () => link.retry(),
    keepTrying: () => link.keepTrying(),
    noteBridgeChanged: () => link.forgetEcho(),
    setInUse: (isInUse) => link.setInUse(isInUse),
  };
}
