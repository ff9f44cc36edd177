/* Spots on a map's walls, by which `sameMap.ts` knows the map again. */
import { type CellKind, kindOfCell, LEAST_OCCUPIED, pointOfCell, UNKNOWN_CELL } from './cells';
import type { Grid } from './grid';
import { type CellBox, knownCells } from './knownBounds';
import type { Sliced } from '../base/time/slices';
import type { Wall } from '../model/knownMap';

const MOST_LINES = 128;
const MOST_FACES = 1200;
/** Each direction gets as many, or a warehouse's long aisles would outvote their few ends. */
const DIRECTIONS = 4;
const MOST_WALLS_PER_DIRECTION = 64;
export const EDGE_WALLS = 6;
const SURROUNDING_CELLS = 4;
const GOLDEN_RATIO = 0.618_034;

/** An occupied cell, and the step from it to the open cell beside it. */
interface Face {
  column: number;
  row: number;
  right: number;
  up: number;
}

/** Not at even steps, which could fall in time with a row of racks and always pass the same wall. */
function spreadOver<Item>(items: readonly Item[], most: number): Item[] {
  const count = Math.min(items.length, most);
  const indexOf = (at: number): number => ((at + ((at * GOLDEN_RATIO) % 1)) * items.length) / count;
  return Array.from({ length: count }, (_, at) => items[Math.floor(indexOf(at))]!);
}

const range = (first: number, end: number): number[] =>
  Array.from({ length: end - first }, (_, at) => first + at);

/** The back of a wall, and a gap in it, fill in as SLAM goes on. Its front stays. */
function facesFloor({ cells, width }: Grid, { column, row, right, up }: Face): boolean {
  const kindAt = (ahead: number): CellKind =>
    kindOfCell(cells[(row + ahead * up) * width + column + ahead * right] ?? UNKNOWN_CELL);
  return kindAt(2) !== 'occupied' && kindAt(3) === 'free';
}

/** Goes `count` cells from `start`, in its direction. */
function facesAlong(grid: Grid, start: Face, count: number): Face[] {
  const { cells, width } = grid;
  const { column, row, right, up } = start;
  const stride = right + up * width;
  const faces: Face[] = [];
  let index = row * width + column;
  for (let step = 1; step < count; step++, index += stride) {
    const isLeavingWall = cells[index]! >= LEAST_OCCUPIED;
    if (isLeavingWall === cells[index + stride]! >= LEAST_OCCUPIED) continue;
    const [at, way] = isLeavingWall ? [step - 1, 1] : [step, -1];
    const face = {
      column: column + at * right,
      row: row + at * up,
      right: right * way,
      up: up * way,
    };
    if (facesFloor(grid, face)) faces.push(face);
  }
  return faces;
}

function* findFaces(grid: Grid, box: CellBox): Sliced<Face[]> {
  const { firstColumn, endColumn, firstRow, endRow } = box;
  const lines: Face[][] = [];
  for (const row of spreadOver(range(firstRow, endRow), MOST_LINES)) {
    const start = { column: firstColumn, row, right: 1, up: 0 };
    lines.push(spreadOver(facesAlong(grid, start, endColumn - firstColumn), MOST_LINES));
    yield;
  }
  for (const column of spreadOver(range(firstColumn, endColumn), MOST_LINES)) {
    const start = { column, row: firstRow, right: 0, up: 1 };
    lines.push(spreadOver(facesAlong(grid, start, endRow - firstRow), MOST_LINES));
    yield;
  }
  return lines.flat();
}

/** At right angles to the line that the occupied cells around it lie along. */
function facingOf({ cells, width, height }: Grid, face: Face): number {
  const reach = SURROUNDING_CELLS;
  let [count, sumX, sumY, stretch, slant] = [0, 0, 0, 0, 0];
  for (let y = Math.max(-reach, -face.row); y <= reach && face.row + y < height; y++) {
    for (let x = Math.max(-reach, -face.column); x <= reach && face.column + x < width; x++) {
      const isWall = cells[(face.row + y) * width + face.column + x]! >= LEAST_OCCUPIED;
      if (!isWall || x * x + y * y > reach * reach + 1) continue;
      count++;
      sumX += x;
      sumY += y;
      stretch += x * x - y * y;
      slant += 2 * x * y;
    }
  }
  stretch -= (sumX * sumX - sumY * sumY) / count;
  slant -= (2 * sumX * sumY) / count;
  if (Math.hypot(stretch, slant) < count) return Math.atan2(face.up, face.right);
  const across = Math.atan2(slant, stretch) / 2 + Math.PI / 2;
  const isOutward = Math.cos(across) * face.right + Math.sin(across) * face.up >= 0;
  return isOutward ? across : across + Math.PI;
}

const toMillimetre = (metres: number): number => Math.round(metres * 1000) / 1000 + 0;

/** The outermost on both sides always stay. */
function thinOut(walls: readonly Wall[], facingRad: number): Wall[] {
  const [cos, sin] = [Math.cos(facingRad), Math.sin(facingRad)];
  const inner = [...walls].sort(([x, y], other) => (x - other[0]) * cos + (y - other[1]) * sin);
  const outer = [...inner.splice(0, EDGE_WALLS), ...inner.splice(-EDGE_WALLS)];
  return [...outer, ...spreadOver(inner, MOST_WALLS_PER_DIRECTION - outer.length)];
}

function* chooseWalls(grid: Grid): Sliced<Wall[]> {
  const box = knownCells(grid);
  const faces = box ? yield* findFaces(grid, box) : [];
  const byDirection = Array.from({ length: DIRECTIONS }, (): Wall[] => []);
  for (const face of spreadOver(faces, MOST_FACES)) {
    const { x, y } = pointOfCell(grid, face.column + 0.5, face.row + 0.5);
    const degrees = (Math.round((facingOf(grid, face) * 180) / Math.PI) + 360) % 360;
    const direction = Math.round((degrees * DIRECTIONS) / 180) % DIRECTIONS;
    byDirection[direction]!.push([toMillimetre(x), toMillimetre(y), degrees]);
    yield;
  }
  return byDirection.flatMap((walls, direction) =>
    thinOut(walls, (direction * Math.PI) / DIRECTIONS),
  );
}

const fingerprints = new WeakMap<Grid, readonly Wall[]>();

/** Empty for a map without walls. */
export function* fingerprintOf(grid: Grid): Sliced<readonly Wall[]> {
  const walls = fingerprints.get(grid) ?? (yield* chooseWalls(grid));
  fingerprints.set(grid, walls);
  return walls;
}
