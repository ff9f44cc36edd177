import { tileGrid, type TileSet } from './tileSet';
import { createLive, type Live } from '../../base/live';
import type { Clock } from '../../base/time/clock';
import { newestOnly, runSliced } from '../../base/time/slices';
import { sleep } from '../../base/time/waiting';
import type { Grid } from '../grid';

type Order = Pick<TileSet, 'grid' | 'palette'>;

export interface Tiler {
  /** The last set that was finished. It stays while the next is made. */
  tileSet: Live<TileSet | null>;
  order(order: Order): void;
}

/** So that the next screen to show a grid draws it at once. */
const finished = new WeakMap<Grid, TileSet>();

export function createTiler(clock: Clock): Tiler {
  const tileSet = createLive<TileSet | null>(null);
  const worker = newestOnly(async ({ grid, palette }: Order) => {
    const known = finished.get(grid);
    if (known?.palette === palette) return tileSet.set(known);
    // An order comes with a render, and so does its result. Timers get a turn beside each.
    await sleep(clock, 0);
    const made = await runSliced(clock, tileGrid(grid, palette, tileSet.getState()));
    finished.set(grid, made);
    await sleep(clock, 0);
    tileSet.set(made);
  });
  return { tileSet, order: worker.offer };
}
