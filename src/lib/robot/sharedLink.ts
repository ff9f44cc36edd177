import { BridgeLink, type LinkOptions } from '../link/bridgeLink';

/** A link that serves one robot after another at the same address. Its owner closes it. */
export type SharedLink = BridgeLink;

export const openSharedLink = (options: LinkOptions): SharedLink => new BridgeLink(options);
