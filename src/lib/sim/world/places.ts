import { distanceM, type Pose2D } from '../../base/geometry/pose';
import { seededRandom } from '../random';
import type { ClearanceMap } from './clearance';
import { Terrain } from './terrain';
import { mapPose, type World } from './world';

const FITS_M = 0.25;
const ROOMY_M = 0.5;
/** More room than this makes a start no better, and puts walls beyond the laser. */
const AMPLE_M = 1.5;

/** The cells of the largest known area that a robot can drive around in. */
function largestArea(map: ClearanceMap): number[] {
  const isSeen = new Uint8Array(map.clearanceM.length);
  const claim = (cell: number): boolean => {
    if (isSeen[cell] || map.isUnknown[cell] || map.clearanceM[cell]! <= FITS_M) return false;
    isSeen[cell] = 1;
    return true;
  };
  const steps = [1, -1, map.width, -map.width];
  let largest: number[] = [];
  for (let first = 0; first < isSeen.length; first++) {
    if (!claim(first)) continue;
    const area = [first];
    for (const cell of area)
      for (const step of steps) if (claim(cell + step)) area.push(cell + step);
    if (area.length > largest.length) largest = area;
  }
  if (largest.length === 0) throw new Error('The map has no free area that a robot fits in');
  return largest;
}

/** The roomy spot nearest to the middle of the largest free area. */
export function findStart(world: World): Pose2D {
  const map = new Terrain(world).clearanceMap;
  const area = largestArea(map);
  const middle = { x: 0, y: 0 };
  let roomM = 0;
  for (const cell of area) {
    const { x, y } = map.centreOf(cell);
    middle.x += x / area.length;
    middle.y += y / area.length;
    roomM = Math.max(roomM, map.clearanceM[cell]!);
  }
  const { x, y } = area
    .filter((cell) => map.clearanceM[cell]! >= Math.min(AMPLE_M, roomM * 0.6))
    .map((cell) => map.centreOf(cell))
    .reduce((best, spot) => (distanceM(spot, middle) < distanceM(best, middle) ? spot : best));
  return mapPose(x, y);
}

/** Reachable poses all over the largest free area, each the nearest one left to the one before. */
export function findRound(world: World, count: number, seed = 1): Pose2D[] {
  const map = new Terrain(world).clearanceMap;
  const roomy = largestArea(map).filter((cell) => map.clearanceM[cell]! >= ROOMY_M);
  const random = seededRandom(seed);
  let left = Array.from({ length: count }, () => {
    const { x, y } = map.centreOf(roomy[Math.floor(random() * roomy.length)]!);
    return mapPose(x, y, (random() * 2 - 1) * Math.PI);
  });
  const round = [world.start ?? findStart(world)];
  while (left.length > 0) {
    const last = round.at(-1)!;
    left = left.sort((one, other) => distanceM(last, one) - distanceM(last, other));
    round.push(left.shift()!);
  }
  return round.slice(1);
}
