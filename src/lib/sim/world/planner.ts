import type { ClearanceMap } from './clearance';
import type { Terrain } from './terrain';
import { ROBOT_RADIUS_M } from './world';
import { distanceM, type Point } from '../../base/geometry/pose';

const PLANNER_ERROR = { startOffMap: 203, goalOffMap: 204, startBlocked: 205, noRoute: 208 };

export type Plan = { corners: Point[]; errorCode?: undefined } | { errorCode: number };

/** As Nav2's planner does, end this far from a blocked goal along either axis, and call it reached. */
const TOLERANCE_M = 0.5;
/** Cells nearer than this to the robot's side cost more, so that routes keep off walls. */
const ELBOW_ROOM_M = 0.35;
const UNKNOWN_COST = 8;

/** What it costs to cross a cell: 1 in the open, Infinity where the robot does not fit. */
type Cost = (cell: number) => number;

function costOn(terrain: Terrain): Cost {
  const map = terrain.clearanceMap;
  const hasCarts = terrain.carts.length > 0;
  return (cell) => {
    const clearanceM = hasCarts ? terrain.clearanceM(map.centreOf(cell)) : map.clearanceM[cell]!;
    if (clearanceM <= ROBOT_RADIUS_M) return Infinity;
    if (map.isUnknown[cell]) return UNKNOWN_COST;
    return 1 + Math.ceil(Math.max(0, 1 - (clearanceM - ROBOT_RADIUS_M) / ELBOW_ROOM_M) * 4);
  };
}

function nearestFree(map: ClearanceMap, cost: Cost, point: Point): Point | null {
  if (cost(map.cellAt(point)) < Infinity) return point;
  let nearest: Point | null = null;
  const reach = Math.floor(TOLERANCE_M / map.cellM + 0.01);
  for (let row = -reach; row <= reach; row++) {
    for (let column = -reach; column <= reach; column++) {
      const near = { x: point.x + column * map.cellM, y: point.y + row * map.cellM };
      if (cost(map.cellAt(near)) === Infinity) continue;
      if (!nearest || distanceM(point, near) < distanceM(point, nearest)) nearest = near;
    }
  }
  return nearest;
}

/** A* over whole-number costs, so the open list is a row of buckets. */
function search(map: ClearanceMap, cost: Cost, start: number, goal: number): number[] | null {
  const { width } = map;
  const [straight, diagonal] = [5, 7];
  const steps = [1, -1, width, -width, width + 1, width - 1, 1 - width, -1 - width];
  const spent = new Int32Array(width * map.height);
  const cameFrom = new Int32Array(spent.length);
  const isDone = new Uint8Array(spent.length);
  const estimate = (cell: number): number => {
    const columns = Math.abs((cell % width) - (goal % width));
    const rows = Math.abs(Math.floor(cell / width) - Math.floor(goal / width));
    return straight * Math.max(columns, rows) + (diagonal - straight) * Math.min(columns, rows);
  };
  const leastTotal = estimate(start);
  const buckets: (number[] | undefined)[] = [[start]];
  for (let total = 0; total < buckets.length; total++) {
    for (let cell; (cell = buckets[total]?.pop()) !== undefined;) {
      if (isDone[cell]) continue;
      isDone[cell] = 1;
      if (cell === goal) {
        const cells = [goal];
        while (cell !== start) cells.push((cell = cameFrom[cell]!));
        return cells.reverse();
      }
      for (let way = 0; way < steps.length; way++) {
        const next = cell + steps[way]!;
        if (isDone[next]) continue;
        const spentThere = spent[cell]! + cost(next) * (way < 4 ? straight : diagonal);
        if (spentThere >= (spent[next] || Infinity)) continue;
        spent[next] = spentThere;
        cameFrom[next] = cell;
        (buckets[spentThere + estimate(next) - leastTotal] ??= []).push(next);
      }
    }
  }
  return null;
}

function worstCostBetween(map: ClearanceMap, cost: Cost, from: Point, to: Point): number {
  const count = Math.ceil((2 * distanceM(from, to)) / map.cellM) || 1;
  let worst = 0;
  for (let step = 0; step <= count && worst < Infinity; step++) {
    const x = from.x + ((to.x - from.x) * step) / count;
    const y = from.y + ((to.y - from.y) * step) / count;
    worst = Math.max(worst, cost(map.cellAt({ x, y })));
  }
  return worst;
}

/** Replaces stretches by straight lines that come no nearer to anything than the stretch did. */
function straighten(map: ClearanceMap, cost: Cost, points: Point[]): Point[] {
  const corners = [points[0]!];
  let allowed = cost(map.cellAt(points[0]!));
  for (let index = 1; index < points.length; index++) {
    const [before, point] = [points[index - 1]!, points[index]!];
    allowed = Math.max(allowed, cost(map.cellAt(point)));
    if (before === corners.at(-1)) continue;
    if (worstCostBetween(map, cost, corners.at(-1)!, point) <= allowed) continue;
    corners.push(before);
    allowed = Math.max(cost(map.cellAt(before)), cost(map.cellAt(point)));
  }
  return [...corners, points.at(-1)!];
}

export function planRoute(terrain: Terrain, from: Point, to: Point): Plan {
  if (!terrain.isOnMap(from)) return { errorCode: PLANNER_ERROR.startOffMap };
  if (!terrain.isOnMap(to)) return { errorCode: PLANNER_ERROR.goalOffMap };
  const map = terrain.clearanceMap;
  const cost = costOn(terrain);
  const start = nearestFree(map, cost, from);
  if (!start) return { errorCode: PLANNER_ERROR.startBlocked };
  const end = nearestFree(map, cost, to);
  if (!end) return { errorCode: PLANNER_ERROR.noRoute };
  const lead = start === from ? [] : [from];
  if (worstCostBetween(map, cost, start, end) === 1) return { corners: [...lead, start, end] };
  const cells = search(map, cost, map.cellAt(start), map.cellAt(end));
  if (!cells) return { errorCode: PLANNER_ERROR.noRoute };
  const between = cells.slice(1, -1).map((cell) => map.centreOf(cell));
  return { corners: [...lead, ...straighten(map, cost, [start, ...between, end])] };
}
