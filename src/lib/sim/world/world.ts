import type { Point, Pose2D } from '../../base/geometry/pose';
import type { Grid } from '../../map/grid';

export interface Box extends Point {
  widthM: number;
  depthM: number;
}

export interface Fixture extends Box {
  look: 'rack' | 'crate' | 'pump' | 'compressor' | 'boiler';
}

/** A numbered dial, centred on a point of a wall. */
export interface Gauge extends Point {
  number: number;
  /** From 0 to 1. */
  reading: number;
  /** A rag hangs over it. */
  isCovered?: boolean;
}

export interface World {
  grid: Grid;
  /** Without one, the robot starts in the largest free area. */
  start?: Pose2D;
  /** For maps whose walls are pale. Nav2 plans through unknown cells. */
  isUnknownBlocked?: boolean;
  /** What the camera sees in place of plain walls. */
  fixtures?: Fixture[];
  gauges?: Gauge[];
}

export const OCCUPIED_FROM = 65;
export const ROBOT_RADIUS_M = 0.22;

export function mapPose(x: number, y: number, theta = 0): Pose2D {
  return { x, y, theta, frame: 'map' };
}

export function withGaugeCovered(world: World, number?: number): World {
  const gauges = world.gauges?.map((gauge) => ({ ...gauge, isCovered: gauge.number === number }));
  return { ...world, gauges };
}

/** A walled floor as SLAM would map it: each solid is an outline around unknown cells. */
export function drawFloor(floor: Box, solids: Box[], resolution: number): Grid {
  const marginM = 4 * resolution;
  const origin = mapPose(floor.x - marginM, floor.y - marginM);
  const toCells = (metres: number): number => Math.round(metres / resolution);
  const width = toCells(floor.widthM + 2 * marginM);
  const height = toCells(floor.depthM + 2 * marginM);
  const cells = new Int8Array(width * height).fill(-1);
  const paint = (box: Box, grownCells: number, value: number): void => {
    const left = toCells(box.x - origin.x) - grownCells;
    const right = toCells(box.x + box.widthM - origin.x) + grownCells;
    const top = toCells(box.y + box.depthM - origin.y) + grownCells;
    for (let row = toCells(box.y - origin.y) - grownCells; row < top; row++) {
      cells.fill(value, row * width + left, row * width + right);
    }
  };
  paint(floor, 2, 100);
  paint(floor, 0, 0);
  for (const solid of solids) {
    paint(solid, 0, 100);
    paint(solid, -2, -1);
  }
  return { width, height, resolution, origin, cells };
}
