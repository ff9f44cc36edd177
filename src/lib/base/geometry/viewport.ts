/* The part of the map frame that is on screen. It is kept in metres, so a growing map stays put. */
import { clamp, type Point } from './pose';

export interface Size {
  width: number;
  height: number;
}

/** On screen, x runs right and y down, in points from the top left corner. */
export interface Viewport extends Size {
  /** The place in the map frame that lies in the middle. */
  centre: Point;
  pointsPerM: number;
}

/** The edges of the screen that controls cover. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const ZOOM_RANGE = { leastPointsPerM: 0.05, mostPointsPerM: 600 } as const;
/** A small area is not blown up beyond this to fill the screen. */
const CLOSEST_FIT_POINTS_PER_M = 100;

export function toScreen(viewport: Viewport, world: Point): Point {
  return {
    x: viewport.width / 2 + (world.x - viewport.centre.x) * viewport.pointsPerM,
    y: viewport.height / 2 - (world.y - viewport.centre.y) * viewport.pointsPerM,
  };
}

export function toWorld(viewport: Viewport, screen: Point): Point {
  return {
    x: viewport.centre.x + (screen.x - viewport.width / 2) / viewport.pointsPerM,
    y: viewport.centre.y - (screen.y - viewport.height / 2) / viewport.pointsPerM,
  };
}

/** Moves the view so that a place in the map frame lies at a point of the screen. */
export function placeAt(viewport: Viewport, world: Point, screen: Point): Viewport {
  const there = toWorld(viewport, screen);
  const { x, y } = viewport.centre;
  return { ...viewport, centre: { x: x + world.x - there.x, y: y + world.y - there.y } };
}

/** What was under `from` ends up under `to`, larger by `factor`: a pan, a zoom or a pinch. */
export function drag(viewport: Viewport, from: Point, to: Point, factor: number): Viewport {
  const { leastPointsPerM, mostPointsPerM } = ZOOM_RANGE;
  const pointsPerM = clamp(viewport.pointsPerM * factor, leastPointsPerM, mostPointsPerM);
  return placeAt({ ...viewport, pointsPerM }, toWorld(viewport, from), to);
}

export function clearMiddle({ width, height }: Size, insets: Insets): Point {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: (insets.top + height - insets.bottom) / 2,
  };
}

/** The screen point nearest to this one that the insets leave clear. */
export function nearestClear({ width, height }: Size, insets: Insets, screen: Point): Point {
  return {
    x: clamp(screen.x, insets.left, width - insets.right),
    y: clamp(screen.y, insets.top, height - insets.bottom),
  };
}

/** Shows all of at least one point, as large as the insets allow. */
export function fitTo({ width, height }: Size, insets: Insets, points: readonly Point[]): Viewport {
  const span = (axis: 'x' | 'y'): { middle: number; lengthM: number } => {
    const least = points.reduce((found, point) => Math.min(found, point[axis]), Infinity);
    const most = points.reduce((found, point) => Math.max(found, point[axis]), -Infinity);
    return { middle: (least + most) / 2, lengthM: most - least };
  };
  const [across, up] = [span('x'), span('y')];
  const fitting = Math.min(
    Math.max(1, width - insets.left - insets.right) / across.lengthM,
    Math.max(1, height - insets.top - insets.bottom) / up.lengthM,
  );
  const pointsPerM = clamp(fitting, ZOOM_RANGE.leastPointsPerM, CLOSEST_FIT_POINTS_PER_M);
  const centre = { x: across.middle, y: up.middle };
  return placeAt(
    { width, height, centre, pointsPerM },
    centre,
    clearMiddle({ width, height }, insets),
  );
}

export interface ViewTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

/** Turns a screen-sized drawing made for one viewport into the other's, scaling about its middle. */
export function transformBetween(from: Viewport, to: Viewport): ViewTransform {
  return {
    translateX: (from.centre.x - to.centre.x) * to.pointsPerM,
    translateY: (to.centre.y - from.centre.y) * to.pointsPerM,
    scale: to.pointsPerM / from.pointsPerM,
  };
}
