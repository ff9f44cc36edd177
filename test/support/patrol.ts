import type { World } from '@/lib/sim/world/world';

import { aMission, aPose, aStep } from './builders';
import { ROOM } from './simulator';

const CORNERS = [aPose(5, -2), aPose(5, 3.2), aPose(-3, 3), aPose(-3, -2)];

/** Round and round the test room, with a photo in each corner. */
export const endlessPatrol = () =>
  aMission(
    CORNERS.flatMap((pose) => [aStep('waypoint', { pose }), aStep('capture')]),
    { loop: true, carryOnAfterLinkLoss: true },
  );

/** The test room on a map that has grown northwards. */
export function grownRoom(rowCount: number): World {
  const height = ROOM.grid.height + rowCount;
  const cells = new Int8Array(ROOM.grid.width * height);
  cells.set(ROOM.grid.cells);
  return { ...ROOM, grid: { ...ROOM.grid, height, cells } };
}
