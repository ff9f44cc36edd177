/* What each kind of surface looks like along one vertical line. */
import { scatter } from '../random';
import { PAINT } from './palette';
import type { Fixture } from '../world/world';

/** From the floor upwards: each band's top in metres, and its paint. */
export type Bands = [topM: number, paint: number][];

export type Look = Fixture['look'] | 'wall' | 'cart';

export const CEILING_M = 4;

const ZONE_M = 4;
const ZONE_PAINTS = [PAINT.blue, PAINT.green, PAINT.orange, PAINT.teal, PAINT.plum, PAINT.red];
const GOODS = [PAINT.cardboard, PAINT.cardboard, PAINT.cardboard + 2, PAINT.tape, PAINT.teal];
const SHELF_M = 0.8;
const BAY_M = 1.25;

const within = (alongM: number, periodM: number): number =>
  alongM - periodM * Math.floor(alongM / periodM);
const pick = (paints: number[], key: number): number =>
  paints[Math.floor(scatter(key) * paints.length)]!;

/** Each zone has its own stripe, so that two places differ on a map that is all walls. */
function wall(alongM: number, acrossM: number): Bands {
  const zone = Math.floor(alongM / ZONE_M) * 131 + Math.floor(acrossM / ZONE_M + 0.37);
  const panel = PAINT.wall + (within(alongM, 2) < 0.03 ? 3 : 0);
  const isWindow = Math.abs(within(alongM, 2) - 1) < 0.7;
  return [
    [0.14, PAINT.black + 1],
    [1.1, panel + 2],
    [1.3, pick(ZONE_PAINTS, zone)],
    [2.7, panel],
    [3.4, isWindow ? PAINT.white : panel],
    [CEILING_M, panel],
  ];
}

function rack(alongM: number, acrossM: number): Bands {
  if (within(alongM + 0.04, BAY_M) < 0.08) return [[3 * SHELF_M + 0.3, PAINT.blue]];
  const slot = Math.floor(alongM / (BAY_M / 2)) * 17 + Math.round(acrossM) * 1009;
  const fromMiddleM = Math.abs(within(alongM, BAY_M / 2) - BAY_M / 4);
  const bands: Bands = [];
  for (let level = 0; level < 3; level++) {
    const size = scatter(slot + level + 5000);
    const floorM = level * SHELF_M;
    bands.push([floorM + 0.1, PAINT.orange]);
    if (size > 0.12 && fromMiddleM < 0.17 + 0.1 * size) {
      const goods = pick(GOODS, slot + level);
      if (fromMiddleM < 0.07) bands.push([floorM + 0.2, goods], [floorM + 0.29, PAINT.white]);
      bands.push([floorM + 0.36 + 0.32 * size, goods]);
    }
    bands.push([floorM + SHELF_M, PAINT.black + 8]);
  }
  bands.push([3 * SHELF_M + 0.1, PAINT.orange]);
  return bands;
}

function crate(alongM: number): Bands {
  const atM = within(alongM, 0.5);
  const side =
    atM < 0.015 ? PAINT.wood + 4 : atM > 0.22 && atM < 0.29 ? PAINT.tape : PAINT.cardboard;
  return [
    [0.1, atM < 0.12 ? PAINT.wood : PAINT.black],
    [0.15, PAINT.wood],
    [0.68, side],
    [0.695, PAINT.wood + 4],
    [1.2, side],
  ];
}

function machine(alongM: number, paint: number): Bands {
  const fromSeamM = Math.abs(within(alongM, 1) - 0.5);
  const cabinet = paint + (fromSeamM < 0.006 ? 7 : 0);
  const bands: Bands = [[0.16, within(alongM, 0.3) < 0.15 ? PAINT.yellow : PAINT.black]];
  if (Math.abs(fromSeamM - 0.09) < 0.008) bands.push([0.82, cabinet], [1.02, PAINT.steel]);
  for (let slatM = 1.4; fromSeamM > 0.2 && slatM < 1.65; slatM += 0.06) {
    bands.push([slatM, cabinet], [slatM + 0.025, PAINT.black + 2]);
  }
  bands.push([1.74, cabinet], [1.8, PAINT.steel]);
  return bands;
}

function cart(alongM: number): Bands {
  return [
    [0.12, PAINT.black],
    [0.3, within(alongM, 0.24) < 0.12 ? PAINT.yellow : PAINT.black],
    [1, PAINT.red],
    [1.06, PAINT.steel],
  ];
}

/** `alongM` runs along the surface, and `acrossM` says which of the parallel surfaces it is. */
export const SURFACES: Record<Look, (alongM: number, acrossM: number) => Bands> = {
  wall,
  rack,
  crate,
  pump: (alongM) => machine(alongM, PAINT.teal),
  compressor: (alongM) => machine(alongM, PAINT.blue),
  boiler: (alongM) => machine(alongM, PAINT.red),
  cart,
};
