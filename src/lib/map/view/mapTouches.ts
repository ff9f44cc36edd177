/* What fingers on the map mean: one pans, or places a pose while a tool is armed; two pinch. */
import type { MapView } from './mapView';
import { distanceM as distance, type Point } from '../../base/geometry/pose';
import { toWorld } from '../../base/geometry/viewport';
import { createLive, type Live } from '../../base/live';

/** A touch that strays less than this is a press: it neither pans nor gives a heading. */
const PRESS_SLOP = 10;
const FINGERTIP_REACH = 22;

/** In the map frame. `heading` is null until the finger has been dragged. */
export interface PoseDraft {
  at: Point;
  heading: number | null;
  /** Where the finger is now. */
  to: Point;
}

export interface TouchListener {
  onPose?(draft: PoseDraft): void;
  /** A tap while unarmed, in the map frame. `reachM` is a fingertip's reach at the present zoom. */
  onPress?(at: Point, reachM: number): void;
}

export interface MapTouches {
  draft: Live<PoseDraft | null>;
  listen(listener: TouchListener): void;
  down(id: number, screen: Point): void;
  /** All the fingers that moved together, so that a pinch sees them at one moment. */
  move(fingers: readonly (Point & { id: number })[]): void;
  up(id: number): void;
  /** The system took the touches away: nothing is placed. */
  cancel(): void;
}

type Gesture = { kind: 'press' | 'pose'; start: Point } | { kind: 'move' } | null;

function pinchOf(fingers: Map<number, Point>): { middle: Point; spread: number } {
  const [first = { x: 0, y: 0 }, second = first] = fingers.values();
  const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { middle, spread: Math.max(PRESS_SLOP, distance(first, second)) };
}

export function createMapTouches(view: MapView): MapTouches {
  const draft = createLive<PoseDraft | null>(null);
  const fingers = new Map<number, Point>();
  let gesture: Gesture = null;
  let listener: TouchListener = {};

  const begin = (next: Gesture): void => {
    gesture = next;
    draft.set(null);
    view.setHeld(next?.kind === 'pose');
  };

  const aim = (start: Point, finger: Point): void => {
    const viewport = view.viewport.getState();
    if (!viewport) return;
    const at = draft.getState()?.at ?? toWorld(viewport, start);
    const to = toWorld(viewport, finger);
    const isDragged = distance(start, finger) >= PRESS_SLOP;
    draft.set({ at, to, heading: isDragged ? Math.atan2(to.y - at.y, to.x - at.x) : null });
  };

  return {
    draft,
    listen(next) {
      listener = next;
      if (gesture?.kind === 'pose' && !next.onPose) begin(null);
    },
    down(id, screen) {
      fingers.set(id, screen);
      if (fingers.size > 1) return begin({ kind: 'move' });
      begin({ kind: listener.onPose ? 'pose' : 'press', start: screen });
      if (gesture?.kind === 'pose') aim(screen, screen);
    },
    move(moved) {
      const before = pinchOf(fingers);
      for (const { id, x, y } of moved) if (fingers.has(id)) fingers.set(id, { x, y });
      const { middle, spread } = pinchOf(fingers);
      if (gesture?.kind === 'pose') aim(gesture.start, middle);
      else if (gesture?.kind === 'move') view.move(before.middle, middle, spread / before.spread);
      else if (gesture && distance(gesture.start, middle) >= PRESS_SLOP) {
        view.move(gesture.start, middle, 1);
        begin({ kind: 'move' });
      }
    },
    up(id) {
      if (!fingers.delete(id) || fingers.size > 0) return;
      const [ended, placed] = [gesture, draft.getState()];
      begin(null);
      const viewport = view.viewport.getState();
      if (placed) listener.onPose?.(placed);
      else if (ended?.kind === 'press' && viewport) {
        listener.onPress?.(toWorld(viewport, ended.start), FINGERTIP_REACH / viewport.pointsPerM);
      }
    },
    cancel() {
      fingers.clear();
      begin(null);
    },
  };
}
