/*
 * Whether poses from an earlier map still mean the same places on this one. A map that has grown,
 * or bent by a hand's width, is the same. One that has slid, turned or begun afresh is not.
 */
import { LEAST_OCCUPIED } from './cells';
import { EDGE_WALLS } from './fingerprint';
import type { Grid } from './grid';
import type { Wall } from '../model/knownMap';

/** Halfway between a small loop closure, 0.15 m, and the least shift to be noticed, 0.3 m. */
const MOST_SHIFT_M = 0.22;
const MOST_TURN_RAD = (0.35 * Math.PI) / 180;
/** How far a wall may lie from where the motion of the whole map takes it. */
const MOST_BEND_M = 0.13;
const REACH_M = 0.4;
const LEAST_SHARE_KEPT = 0.7;
const LEAST_SHARE_EXPLAINED = 0.75;
/** Walls without a facing cannot be counted by direction, so nearly all must be there. */
const LEAST_SHARE_UNFACED = 0.9;
/** A wall is also sought this far to each side, since it may be as small as a table's leg. */
const LANES_M = [0, 0.05, -0.05, 0.1, -0.1, 0.15, -0.15];
const LEAST_EDGE_SHARE_KEPT = 0.4;
/** A direction with less than this many walls' worth facing it says nothing. */
const LEAST_WALLS = 4;
const FIT_ROUNDS = 4;

type Direction = readonly [cos: number, sin: number];

const unitOf = (degrees: number): Direction => [
  Math.cos((degrees * Math.PI) / 180),
  Math.sin((degrees * Math.PI) / 180),
];

const DIRECTIONS = [0, 30, 60, 90, 120, 150].map(unitOf);

/** A wall, the way that it faces as a unit vector, and how far it has moved that way. */
interface Probe {
  x: number;
  y: number;
  right: number;
  up: number;
  /** Infinity where it is not within reach. */
  movedM: number;
}

function isWallAt({ cells, width, origin, resolution }: Grid, x: number, y: number): boolean {
  const column = Math.floor((x - origin.x) / resolution);
  const row = Math.floor((y - origin.y) / resolution);
  return column >= 0 && column < width && (cells[row * width + column] ?? 0) >= LEAST_OCCUPIED;
}

/** To the nearest wall that faces the same way. */
function probe(grid: Grid, [x, y, degrees = 0]: Wall, reachM: number): Probe {
  const [right, up] = unitOf(degrees);
  const stepM = Math.max(grid.resolution, reachM / 32);
  const steps = Math.floor(reachM / stepM);
  let movedM = Infinity;
  for (const laneM of LANES_M) {
    let wasWall = true;
    for (let step = steps + 1; step >= -steps; step--) {
      const outM = step * stepM;
      const isWall = isWallAt(grid, x + outM * right - laneM * up, y + outM * up + laneM * right);
      if (isWall && !wasWall && Math.abs(outM) < Math.abs(movedM)) movedM = outM;
      wasWall = isWall;
    }
    if (movedM !== Infinity) break;
  }
  return { x, y, right, up, movedM };
}

/** The share of the walls that face along that direction which have moved no further than that. */
function shareKept(probes: readonly Probe[], [cos, sin]: Direction, withinM: number): number {
  let [all, kept] = [0, 0];
  for (const { right, up, movedM } of probes) {
    const weight = (right * cos + up * sin) ** 4;
    all += weight;
    if (Math.abs(movedM) <= withinM) kept += weight;
  }
  return all < LEAST_WALLS ? 1 : kept / all;
}

/** A slide along aisles moves only the few walls that cross them, so each direction counts alone. */
function areKept(probes: readonly Probe[], withinM: number): boolean {
  return DIRECTIONS.every((direction) => shareKept(probes, direction, withinM) >= LEAST_SHARE_KEPT);
}

/** A slide by one whole aisle puts each rack on its neighbour, and shows only in the outer walls. */
function areEdgesKept(probes: readonly Probe[]): boolean {
  return DIRECTIONS.every((direction) => {
    const [cos, sin] = direction;
    const inOrder = probes
      .filter(({ right, up }) => Math.abs(right * cos + up * sin) > 0.9)
      .sort((one, other) => (one.x - other.x) * cos + (one.y - other.y) * sin);
    const edges = [inOrder.slice(0, EDGE_WALLS), inOrder.slice(-EDGE_WALLS)];
    return edges.every((edge) => shareKept(edge, direction, REACH_M) >= LEAST_EDGE_SHARE_KEPT);
  });
}

/** How far a wall moves, for one unit of each way in which a whole map can. */
const MOTIONS: readonly ((probe: Probe) => number)[] = [
  ({ right }) => right,
  ({ up }) => up,
  ({ x, y, right, up }) => up * x - right * y,
  ({ x, y, right, up }) => up * x + right * y,
  ({ x, y, right, up }) => right * x - up * y,
  ({ x, y, right, up }) => right * x + up * y,
];

const sum = (values: readonly number[]): number => values.reduce((all, one) => all + one, 0);

interface Motion {
  shiftM: number;
  turnRad: number;
  /** The walls, each with what the motion does not explain of its move. */
  unexplained: Probe[];
}

/** By least squares. A shear turns half of the walls, so a turn counts only beyond the shear. */
function motionOf(probes: readonly Probe[], counts: (index: number) => boolean): Motion {
  const middleX = sum(probes.map(({ x }) => x)) / probes.length;
  const middleY = sum(probes.map(({ y }) => y)) / probes.length;
  const unexplained = probes.map((one) => ({ ...one, x: one.x - middleX, y: one.y - middleY }));
  const counted = unexplained.filter((_, index) => counts(index));
  const amounts = MOTIONS.map(() => 0);
  for (let round = 0; round < FIT_ROUNDS; round++) {
    MOTIONS.forEach((effectOn, index) => {
      let [agreement, weight] = [0, LEAST_WALLS];
      for (const one of counted) {
        const effect = effectOn(one);
        agreement += effect * one.movedM;
        weight += effect * effect;
      }
      amounts[index]! += agreement / weight;
      for (const one of unexplained) one.movedM -= (effectOn(one) * agreement) / weight;
    });
  }
  const [x = 0, y = 0, turn = 0, shear = 0, squeeze = 0] = amounts;
  const turnRad = Math.abs(turn) - Math.hypot(shear, squeeze);
  return { shiftM: Math.hypot(x, y), turnRad, unexplained };
}

export const hasFacings = (walls: readonly Wall[]): boolean => walls[0]?.[2] !== undefined;

function keepsUnfacedWalls(walls: readonly Wall[], grid: Grid): boolean {
  const kept = walls.filter(([x, y]) =>
    LANES_M.some((right) => LANES_M.some((up) => isWallAt(grid, x + right, y + up))),
  );
  return kept.length >= walls.length * LEAST_SHARE_UNFACED;
}

/** Whether the walls are still on this map, each within that far of where it was. */
export function keepsWalls(walls: readonly Wall[], grid: Grid, withinM: number): boolean {
  return areKept(
    walls.map((wall) => probe(grid, wall, withinM)),
    withinM,
  );
}

export function isSameMap(walls: readonly Wall[], grid: Grid): boolean {
  if (!hasFacings(walls)) return keepsUnfacedWalls(walls, grid);
  const probes = walls.map((wall) => probe(grid, wall, REACH_M));
  if (!areKept(probes, MOST_SHIFT_M) || !areEdgesKept(probes)) return false;
  const rough = motionOf(probes, (index) => probes[index]!.movedM !== Infinity).unexplained;
  // Some probes have found another wall than their own, so the second fit leaves those out.
  const isOwnWall = (index: number): boolean => Math.abs(rough[index]!.movedM) <= MOST_BEND_M;
  const { shiftM, turnRad, unexplained } = motionOf(probes, isOwnWall);
  const explained = unexplained.filter(({ movedM }) => Math.abs(movedM) <= MOST_BEND_M);
  const isOneMotion = explained.length >= probes.length * LEAST_SHARE_EXPLAINED;
  return isOneMotion && shiftM < MOST_SHIFT_M && turnRad < MOST_TURN_RAD;
}
