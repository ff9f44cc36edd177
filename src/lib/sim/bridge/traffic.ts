export interface Counts {
  subscribes: number;
  /** How often the last subscriber left, so that the bridge destroyed its ROS subscription. */
  destroyed: number;
  /** Written to clients, whether or not they have arrived. */
  bytes: number;
}

/** What clients have cost the bridge, by the name of the topic, service or action. */
export class Traffic {
  private readonly byName = new Map<string, Counts>();

  add(name: string, kind: keyof Counts, amount = 1): void {
    if (!this.byName.has(name)) this.byName.set(name, this.of(name));
    this.byName.get(name)![kind] += amount;
  }

  /** Without a name, the sum of all. */
  of(name?: string): Counts {
    const all = name === undefined ? [...this.byName.values()] : [this.byName.get(name)];
    const sum = (kind: keyof Counts): number =>
      all.reduce((total, counts) => total + (counts?.[kind] ?? 0), 0);
    return { subscribes: sum('subscribes'), destroyed: sum('destroyed'), bytes: sum('bytes') };
  }
}
