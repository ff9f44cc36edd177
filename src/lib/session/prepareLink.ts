/* A bridge that hangs still opens sockets, so an address that has once echoed is expected to. */
import type { KeyValues } from './device';
import { logError } from '../base/diagnostics';
import { createLive } from '../base/live';
import type { Dial } from '../base/socket';
import type { Clock } from '../base/time/clock';
import { bridgeUrl } from '../model/address';
import type { RobotProfile } from '../model/profile';
import { openSharedLink, type SharedLink } from '../robot/sharedLink';

export const echoKey = (profile: RobotProfile): string => `echoes ${bridgeUrl(profile)}`;

const logFailure = (error: unknown): void => logError('storage', 'remember the bridge', error);

/** The demo robot has no address: it starts afresh with each session. */
export function isSameBridge(one: RobotProfile, other: RobotProfile): boolean {
  return !one.isDemo && !other.isDemo && bridgeUrl(one) === bridgeUrl(other);
}

/** Reads what is known of the address, and gives the function that dials it. */
export async function prepareLink(
  { keyValues, dial, clock }: { keyValues: KeyValues; dial: Dial; clock: Clock },
  profile: RobotProfile,
): Promise<() => SharedLink> {
  const key = echoKey(profile);
  const hasAnswered = createLive(Boolean(await keyValues.getItem(key).catch(logFailure)));
  hasAnswered.subscribe((has) => {
    (has ? keyValues.setItem(key, 'yes') : keyValues.removeItem(key)).catch(logFailure);
  });
  return () => openSharedLink({ url: bridgeUrl(profile), dial, clock, hasAnswered });
}
