import { ClearanceMap } from './clearance';
import { OCCUPIED_FROM, type World } from './world';
import { distanceM, type Point } from '../../base/geometry/pose';

/** Something in the way that the map does not show. */
export interface Cart extends Point {
  radiusM: number;
}

export interface Hit {
  rangeM: number;
  /** A wall that runs along x or along y, or a cart. */
  face: 'alongX' | 'alongY' | 'cart';
}

const clearanceMaps = new WeakMap<World, ClearanceMap>();

/** The world as it stands: the map, and the carts on it. */
export class Terrain {
  carts: Cart[] = [];

  constructor(public world: World) {}

  get clearanceMap(): ClearanceMap {
    const { world } = this;
    const known = clearanceMaps.get(world);
    if (known) return known;
    const made = new ClearanceMap(world.grid, world.isUnknownBlocked ?? false);
    clearanceMaps.set(world, made);
    return made;
  }

  isOnMap({ x, y }: Point): boolean {
    const { origin, width, height, resolution } = this.world.grid;
    const [column, row] = [(x - origin.x) / resolution, (y - origin.y) / resolution];
    return column >= 0 && row >= 0 && column < width && row < height;
  }

  clearanceM(point: Point): number {
    const map = this.clearanceMap;
    let least = map.clearanceM[map.cellAt(point)]!;
    for (const cart of this.carts) least = Math.min(least, distanceM(point, cart) - cart.radiusM);
    return least;
  }

  /** Walks the map cell by cell. `visit` gets the index of each cell passed, and of the one hit. */
  // eslint-disable-next-line complexity -- The inner loop of every laser beam and picture column.
  castRay(from: Point, angle: number, mostM: number, visit?: (cell: number) => void): Hit | null {
    const { cells, width, height, resolution, origin } = this.world.grid;
    const isUnknownBlocked = this.world.isUnknownBlocked ?? false;
    const dx = Math.cos(angle);
    const dy = Math.sin(angle);
    const cartM = this.rangeToCart(from, dx, dy);
    const limitM = Math.min(mostM, cartM);
    const x = (from.x - origin.x) / resolution;
    const y = (from.y - origin.y) / resolution;
    let column = Math.floor(x);
    let row = Math.floor(y);
    const columnStep = dx > 0 ? 1 : -1;
    const rowStep = dy > 0 ? 1 : -1;
    const perColumnM = resolution / Math.abs(dx);
    const perRowM = resolution / Math.abs(dy);
    let nextColumnM = dx === 0 ? Infinity : (dx > 0 ? column + 1 - x : x - column) * perColumnM;
    let nextRowM = dy === 0 ? Infinity : (dy > 0 ? row + 1 - y : y - row) * perRowM;
    let rangeM = 0;
    let face: Hit['face'] = 'alongX';

    while (rangeM <= limitM && column >= 0 && row >= 0 && column < width && row < height) {
      const value = cells[row * width + column]!;
      visit?.(row * width + column);
      if (value >= OCCUPIED_FROM || (value < 0 && isUnknownBlocked)) return { rangeM, face };
      if (nextColumnM < nextRowM) {
        rangeM = nextColumnM;
        nextColumnM += perColumnM;
        column += columnStep;
        face = 'alongY';
      } else {
        rangeM = nextRowM;
        nextRowM += perRowM;
        row += rowStep;
        face = 'alongX';
      }
    }
    return cartM <= mostM ? { rangeM: cartM, face: 'cart' } : null;
  }

  private rangeToCart(from: Point, dx: number, dy: number): number {
    let least = Infinity;
    for (const { x, y, radiusM } of this.carts) {
      const aheadM = (x - from.x) * dx + (y - from.y) * dy;
      const asideM = (x - from.x) * dy - (y - from.y) * dx;
      const rangeM = aheadM - Math.sqrt(radiusM ** 2 - asideM ** 2);
      if (rangeM > 0) least = Math.min(least, rangeM);
    }
    return least;
  }
}
