import { inflateSync } from 'node:zlib';

import fc from 'fast-check';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { aGrid, anyGrid } from '@test/support/grids';

import { closeUpPatches } from './closeUp';
import { deflateRuns } from './runDeflater';
import { cutPixels, type TileBox, tilePng } from './tilePng';
import { tileGrid } from './tileSet';
import { toWorld } from '../../base/geometry/viewport';
import { runWhole } from '../../base/time/slices';
import type { Grid } from '../grid';

const GREYS = { free: 255, unknown: 205 };
const decode = (uri: string) => PNG.sync.read(Buffer.from(uri.split(',')[1]!, 'base64'));
const specGrey = (cell: number) =>
  cell < 0 || cell > 100 ? GREYS.unknown : Math.round(255 - 2.55 * cell + 1e-9);

function showsItsCells(grid: Grid, box: TileBox, uri: string, scale: number) {
  const { width, height, data } = decode(uri);
  expect([width, height]).toEqual([box.width * scale, box.height * scale]);
  return data.every((byte, at) => {
    const column = box.left + Math.floor(((at >> 2) % width) / scale);
    const row = grid.height - 1 - box.top - Math.floor((at >> 2) / width / scale);
    return byte === (at % 4 === 3 ? 255 : specGrey(grid.cells[row * grid.width + column]!));
  });
}

test('runs of every length inflate, checksum included, with zlib', () => {
  const runs = Array.from({ length: 1100 }, (_, index) =>
    Buffer.alloc(index + 1, (index * 7) % 256),
  );
  const expected = Buffer.concat(runs);
  const packed = runs.map((run) => run.length * 256 + run[0]!);
  expect(inflateSync(deflateRuns(packed, expected.length)).equals(expected)).toBe(true);
});

test('pngjs sees each cell in its place and grey, and the tiles cover the grid', () => {
  fc.assert(
    fc.property(anyGrid(600), (grid) => {
      const { tiles } = runWhole(tileGrid(grid, GREYS, null));
      const covered = new Uint8Array(grid.cells.length);
      for (const { left, top, width, height } of tiles) {
        for (let row = top; row < top + height; row++) {
          covered.fill(1, row * grid.width + left, row * grid.width + left + width);
        }
      }
      return !covered.includes(0) && tiles.every((tile) => showsItsCells(grid, tile, tile.uri, 1));
    }),
    { seed: 6, numRuns: 30 },
  );
});

test('a tile of noise, which does not pack at all, still fits', () => {
  const grid = aGrid(257, 257, (x, y) => -1 - ((x + y) % 2));
  const [tile] = runWhole(tileGrid(grid, GREYS, null)).tiles;
  expect(showsItsCells(grid, tile!, tile!.uri, 1)).toBe(true);
});

test('only changed tiles are made again, and all of them for another grey', () => {
  const first = runWhole(tileGrid(aGrid(700, 600), GREYS, null));
  const changed = aGrid(700, 600, (x, y) => (x === 300 && y === 599 ? 100 : 0));
  const remade = (greys: typeof GREYS) =>
    runWhole(tileGrid(changed, greys, first)).tiles.filter((tile) => !first.tiles.includes(tile));
  expect(remade(GREYS)).toMatchObject([{ left: 256, top: 0 }]);
  expect(remade({ free: 150, unknown: 72 })).toHaveLength(9);
});

test('close-up patches are sharp, few, and cover the cells on screen', () => {
  const anyShare = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      anyGrid(500),
      anyShare,
      anyShare,
      fc.integer({ min: 31, max: 600 }),
      (grid, x, y, pointsPerM) => {
        const centre = { x: x * grid.width * 0.05, y: y * grid.height * 0.05 };
        const viewport = { width: 844, height: 390, centre, pointsPerM };
        const patches = closeUpPatches(grid, viewport);
        expect(patches.length).toBeLessThanOrEqual(24);
        const corner = toWorld(viewport, { x: 843, y: 389 });
        const left = Math.min(grid.width - 1, Math.floor(corner.x / 0.05));
        const top = Math.min(grid.height - 1, Math.floor(grid.height - corner.y / 0.05));
        const patch = patches.findLast((it) => it.left <= left && it.top <= top)!;
        expect([patch.left + patch.width > left, patch.top + patch.height > top]).toEqual([
          true,
          true,
        ]);
        const uri = tilePng(cutPixels(grid, patch), patch, {
          palette: GREYS,
          scale: patch.scale,
        });
        return showsItsCells(grid, patch, uri, patch.scale);
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});

test('from afar there are no close-up patches', () => {
  const viewport = { width: 844, height: 390, centre: { x: 1, y: 1 }, pointsPerM: 20 };
  expect(closeUpPatches(aGrid(50, 50), viewport)).toEqual([]);
});
