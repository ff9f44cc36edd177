export interface Point {
  x: number;
  y: number;
}

/** Metres and radians, counter-clockwise from +x, in the named frame. */
export interface Pose2D extends Point {
  theta: number;
  frame: string;
  /** Of a bookmark or a waypoint: the known map on which it holds. */
  mapId?: string;
  /** The map that it was made on, once it has been confirmed on another. */
  madeOn?: string;
}

export function distanceM(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Undefined where none is within reach. */
export function nearestTo<Item>(
  point: Point,
  items: readonly Item[],
  placeOf: (item: Item) => Point,
  reachM = Infinity,
): Item | undefined {
  const awayM = (item: Item): number => distanceM(placeOf(item), point);
  return items.filter((item) => awayM(item) <= reachM).sort((a, b) => awayM(a) - awayM(b))[0];
}

/** The same direction, between -π and π. */
export function wrapAngle(radians: number): number {
  return Math.atan2(Math.sin(radians), Math.cos(radians));
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export interface PoseOffset {
  distanceM: number;
  turnRad: number;
}

export function offsetBetween(from: Pose2D, to: Pose2D): PoseOffset {
  return { distanceM: distanceM(from, to), turnRad: Math.abs(wrapAngle(to.theta - from.theta)) };
}

/** The move and turn that take one pose to another. */
export type Shift = Record<'from' | 'to', Pick<Pose2D, 'x' | 'y' | 'theta'>>;

export function shifted(pose: Pose2D, { from, to }: Shift): Pose2D {
  const turnRad = to.theta - from.theta;
  const [across, up] = [pose.x - from.x, pose.y - from.y];
  return {
    x: to.x + across * Math.cos(turnRad) - up * Math.sin(turnRad),
    y: to.y + across * Math.sin(turnRad) + up * Math.cos(turnRad),
    theta: wrapAngle(pose.theta + turnRad),
    frame: pose.frame,
  };
}
