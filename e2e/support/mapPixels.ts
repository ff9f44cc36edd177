import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point } from '@/lib/base/geometry/pose';
import type { GridInfo } from '@/lib/map/grid';

import { boxOf } from './fingers';

/** Where the map frame lies on screen, read from the tiles themselves. */
export async function mapOnScreen(page: Page | Locator, grid: GridInfo) {
  await boxOf(page.getByTestId('map-tile').first());
  const boxes = await page
    .getByTestId('map-tile')
    .evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON() as DOMRect));
  const left = Math.min(...boxes.map((box) => box.left));
  const right = Math.max(...boxes.map((box) => box.right));
  const bottom = Math.max(...boxes.map((box) => box.bottom));
  const pointsPerM = (right - left) / (grid.width * grid.resolution);
  const screenOf = ({ x, y }: Point) => ({
    x: left + (x - grid.origin.x) * pointsPerM,
    y: bottom - (y - grid.origin.y) * pointsPerM,
  });
  return { pointsPerM, screenOf };
}

/** The grey level that the screen really shows at each place, or null where it is a colour. */
export async function greysAt(page: Page, grid: GridInfo, places: Point[]) {
  const { screenOf } = await mapOnScreen(page, grid);
  const { width, data } = PNG.sync.read(await page.screenshot());
  return places.map(screenOf).map(({ x, y }) => {
    const [red, green, blue] = data.subarray((Math.floor(y) * width + Math.floor(x)) * 4);
    return red === green && green === blue ? red : null;
  });
}
