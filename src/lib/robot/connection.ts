import type { LinkStatus } from '../link/robotLink';
import type { Live } from '../live/live';
import type { Cancel } from '../time/clock';

export type ConnectionStatus = LinkStatus;

export interface Connection {
  status: Live<ConnectionStatus>;
  /** Why it is not connected. `deaf`: sockets open, and a bridge that used to answer does not. */
  fault: Live<'unreachable' | 'lost' | 'deaf' | null>;
  /** Null until the heartbeat has been answered. */
  roundTripMs: Live<number | null>;
  /** Dials now unless connected: for the Retry button and for a network change. */
  retry(): void;
  /** Keeps dialling past Error until the returned function is called. */
  keepTrying(): Cancel;
}
