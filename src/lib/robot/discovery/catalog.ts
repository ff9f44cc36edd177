/** What the robot offers, by full name. Null means that it cannot be asked, never "has none". */
export interface Catalog {
  /** Name to type. It also lists topics that only this app subscribes to or advertises. */
  topics: ReadonlyMap<string, string> | null;
  services: readonly string[] | null;
  actions: readonly string[] | null;
}

export const UNKNOWN_CATALOG: Catalog = { topics: null, services: null, actions: null };
