import { cutPixels, type Palette, type TileBox, tilePng } from './tilePng';
import { haveSameBytes } from '../../base/bytes/words';
import type { Sliced } from '../../base/time/slices';
import type { Grid, GridInfo } from '../grid';

/** The overlap is at least a pixel wide when a large map fits the screen. */
const TILE = { side: 256, overlap: 8 };

export interface Tile extends TileBox {
  uri: string;
  pixels: Uint8Array;
}

export interface TileSet {
  grid: Grid;
  palette: Palette;
  tiles: Tile[];
}

/** Each box reaches under its neighbours to the right and below, or seams would show. */
export function tileBox(
  grid: GridInfo,
  left: number,
  top: number,
  { side, overlap }: typeof TILE,
): TileBox {
  return {
    left,
    top,
    width: Math.min(side + overlap, grid.width - left),
    height: Math.min(side + overlap, grid.height - top),
  };
}

function isUnchanged(tile: Tile, box: TileBox, pixels: Uint8Array): boolean {
  const isSameBox = tile.left === box.left && tile.top === box.top && tile.width === box.width;
  return isSameBox && haveSameBytes(tile.pixels, pixels);
}

/** The grid as pictures. A tile whose cells have not changed is the very same object as before. */
export function* tileGrid(grid: Grid, palette: Palette, previous: TileSet | null): Sliced<TileSet> {
  const earlier = previous?.palette === palette ? previous.tiles : [];
  // Where tints overlapped, they would be twice as strong.
  const shape = 'rgb' in palette ? { ...TILE, overlap: 0 } : TILE;
  const tiles: Tile[] = [];
  for (let top = 0; top < grid.height; top += TILE.side) {
    for (let left = 0; left < grid.width; left += TILE.side) {
      const box = tileBox(grid, left, top, shape);
      const pixels = cutPixels(grid, box);
      const before = earlier[tiles.length];
      if (before && isUnchanged(before, box, pixels)) tiles.push(before);
      else tiles.push({ ...box, pixels, uri: tilePng(pixels, box, { palette, scale: 1 }) });
      yield;
    }
  }
  return { grid, palette, tiles };
}
