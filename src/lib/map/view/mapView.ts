/* Where a map canvas looks. It moves by itself only to open, and to keep up with the robot. */
import { distanceM, type Point } from '../../base/geometry/pose';
import {
  clearMiddle,
  drag,
  fitTo,
  type Insets,
  nearestClear,
  placeAt,
  type Size,
  toScreen,
  type Viewport,
} from '../../base/geometry/viewport';
import { createLive, type Live } from '../../base/live';
import type { Grid } from '../grid';
import { knownBounds } from '../knownBounds';

/** `opening` lasts until the user moves the view. */
export type ViewMode = 'opening' | 'following' | 'free';

export interface Scene {
  size: Size | null;
  insets: Insets;
  grid: Grid | null;
  /** Opened on instead of the known area, where there are any. */
  fitPoints: readonly Point[];
  robot: Point | null;
}

export interface MapView {
  /** Null until the canvas has a size. */
  viewport: Live<Viewport | null>;
  /** The first viewport, for good. */
  opening: Live<Viewport | null>;
  mode: Live<ViewMode>;
  update(changes: Partial<Scene>): void;
  /** In screen points. See `drag`. */
  move(from: Point, to: Point, factor: number): void;
  /** About the robot while following it, and otherwise about the middle. */
  zoom(factor: number): void;
  /** Follows the robot, or without one opens afresh. */
  recenter(): void;
  /** While held, as under a finger that places a pose, the view does not move by itself. */
  setHeld(isHeld: boolean): void;
}

const MAP_MARGIN = 8;
/** Room for a pin and its label. */
const PIN_MARGIN = 36;
const ROBOT_MARGIN = 16;
/** Following from further out than this shows nothing of what the robot drives among. */
const LEAST_FOLLOWING_POINTS_PER_M = 20;
const BARE_REACH_M = 4;
const MOST_LOST_BY_SLAM_M = 1;
/** Zooming out ends where the whole scene is this share of the screen. */
const LEAST_SHARE_OF_FIT = 0.4;
const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

function widen({ top, right, bottom, left }: Insets, margin: number): Insets {
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}

function openingView(size: Size, { insets, grid, fitPoints, robot }: Scene): Viewport {
  const robots = robot ? [robot] : [];
  if (fitPoints.length > 0)
    return fitTo(size, widen(insets, PIN_MARGIN), [...fitPoints, ...robots]);
  const { x, y } = robot ?? { x: 0, y: 0 };
  const around = [-BARE_REACH_M, BARE_REACH_M].map((reach) => ({ x: x + reach, y: y + reach }));
  return fitTo(size, widen(insets, MAP_MARGIN), grid ? [...knownBounds(grid), ...robots] : around);
}

function hasOnlyGrown(before: Grid, now: Grid): boolean {
  const [[oldLow, oldHigh], [low, high]] = [knownBounds(before), knownBounds(now)];
  const lostM = Math.max(
    low.x - oldLow.x,
    low.y - oldLow.y,
    oldHigh.x - high.x,
    oldHigh.y - high.y,
  );
  return lostM <= MOST_LOST_BY_SLAM_M;
}

function hasNewSubject(before: Scene, now: Scene): boolean {
  const hasMoved = (point: Point, index: number): boolean =>
    distanceM(point, before.fitPoints[index]!) > 0;
  if (now.fitPoints.length !== before.fitPoints.length || now.fitPoints.some(hasMoved)) return true;
  if (!now.grid && now.robot && !before.robot) return true;
  if (now.grid === before.grid || now.fitPoints.length > 0) return false;
  return !before.grid || !now.grid || !hasOnlyGrown(before.grid, now.grid);
}

export function createMapView(): MapView {
  const viewport = createLive<Viewport | null>(null);
  const opening = createLive<Viewport | null>(null);
  const mode = createLive<ViewMode>('opening');
  let scene: Scene = { size: null, insets: NO_INSETS, grid: null, fitPoints: [], robot: null };
  let isHeld = false;

  const keepUpWithRobot = (view: Viewport): Viewport => {
    const { robot, insets, size } = scene;
    if (!robot || !size || isHeld || mode.getState() === 'free') return view;
    const shownAt = toScreen(view, robot);
    const isFollowing = mode.getState() === 'following';
    const wanted = isFollowing
      ? clearMiddle(view, insets)
      : nearestClear(view, widen(insets, ROBOT_MARGIN), shownAt);
    const offBy = distanceM(shownAt, wanted);
    if (offBy < 0.01) return view;
    // A robot that drives to the edge nudges the view. One that turns up beyond it is opened on.
    const hasTurnedUp = !isFollowing && offBy > 2 * ROBOT_MARGIN;
    return hasTurnedUp ? openingView(size, scene) : placeAt(view, robot, wanted);
  };

  const update = (changes: Partial<Scene>): void => {
    const before = scene;
    scene = { ...scene, ...changes };
    const { size } = scene;
    if (!size) return;
    const view = viewport.getState();
    const isResized = view?.width !== size.width || view.height !== size.height;
    const mayReopen = mode.getState() === 'opening' && !isHeld;
    const reopens = !view || (mayReopen && (isResized || hasNewSubject(before, scene)));
    viewport.set(
      keepUpWithRobot(reopens ? openingView(size, scene) : isResized ? { ...view, ...size } : view),
    );
    if (!view) opening.set(viewport.getState());
  };

  const change = (nextMode: ViewMode, next: (view: Viewport) => Viewport): void => {
    const view = viewport.getState();
    if (!view) return;
    mode.set(nextMode);
    viewport.set(keepUpWithRobot(next(view)));
  };

  const dragged = (view: Viewport, from: Point, to: Point, factor: number): Viewport => {
    if (factor >= 1) return drag(view, from, to, factor);
    const fits = [scene, { ...scene, fitPoints: [] }].map((all) => openingView(view, all));
    const least = Math.min(...fits.map(({ pointsPerM }) => pointsPerM)) * LEAST_SHARE_OF_FIT;
    return drag(view, from, to, Math.max(factor, Math.min(1, least / view.pointsPerM)));
  };

  const zoomed = (view: Viewport, factor: number): Viewport => {
    const middle = clearMiddle(view, scene.insets);
    return dragged(view, middle, middle, factor);
  };

  return {
    viewport,
    opening,
    mode,
    update,
    move: (from, to, factor) => change('free', (view) => dragged(view, from, to, factor)),
    zoom: (factor) =>
      change(mode.getState() === 'following' ? 'following' : 'free', (view) =>
        zoomed(view, factor),
      ),
    recenter() {
      if (!scene.robot) return change('opening', (view) => openingView(view, scene));
      change('following', (view) =>
        zoomed(view, Math.max(1, LEAST_FOLLOWING_POINTS_PER_M / view.pointsPerM)),
      );
    },
    setHeld(held) {
      isHeld = held;
    },
  };
}
