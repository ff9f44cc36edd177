/* A robot's settings travel, but each device reaches it by an address of its own. */
import type { ChangePage } from '../../../merge/readChanges';
import type { Version } from '../../../merge/versions';
import { type ProfileSettings, STOCK_NAV2_SETTINGS } from '../../../model/profile';

export type OwnAddress = Pick<ProfileSettings, 'host' | 'port' | 'secure' | 'path' | 'namespace'>;

export function addressOf({ host, port, secure, path, namespace }: OwnAddress): OwnAddress {
  return { host, port, secure, path, namespace };
}

/** What is sent in place of one, since a proxy's path can hold a key. */
export const NO_ADDRESS = addressOf({ ...STOCK_NAV2_SETTINGS, host: 'localhost' });

/** Of a page that was read here, or has been parsed. */
export function withAddress(page: ChangePage, address: OwnAddress): ChangePage {
  function readdressed(version: Version): Version {
    if (!version.row) return version;
    const settings = { ...JSON.parse(String(version.row.settings)), ...addressOf(address) };
    return { ...version, row: { ...version.row, settings: JSON.stringify(settings) } };
  }
  const changes = page.changes.map((change) =>
    change.table === 'profiles'
      ? { ...change, versions: change.versions.map(readdressed) }
      : change,
  );
  return { ...page, changes };
}
