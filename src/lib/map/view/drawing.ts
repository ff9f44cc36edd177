/* Turns what lies on the map into what is worth drawing on a screen. */
import { clamp, type Point } from '../../base/geometry/pose';
import { toScreen, type Viewport } from '../../base/geometry/viewport';

/** Overlays are drawn this far beyond each edge, so that a short pan needs no redraw. */
export const OVERSCAN = 48;
/**
 * The scale that tiles are laid out at. From here no zoom shrinks the tiles, their sharp patches or
 * the overlays to under 1/316, where Android would stop drawing them.
 */
export const STAGE_POINTS_PER_M = 10;
const LEAST_SEGMENT = 2;
/** A drawing's box grows in these steps, so that it is not laid out anew for every scan. */
const BOX_STEP = 32;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

const pair = ({ x, y }: Point): string => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export function withOverscan(viewport: Viewport): Viewport {
  return {
    ...viewport,
    width: viewport.width + 2 * OVERSCAN,
    height: viewport.height + 2 * OVERSCAN,
  };
}

/** Whether a drawing made for one viewport, merely shifted, no longer serves the other. */
export function needsRedraw(drawn: Viewport, now: Viewport): boolean {
  const { x, y } = toScreen(drawn, now.centre);
  const shift = Math.max(Math.abs(x - now.width / 2), Math.abs(y - now.height / 2));
  const isResized = drawn.width !== now.width || drawn.height !== now.height;
  return isResized || drawn.pointsPerM !== now.pointsPerM || shift > OVERSCAN / 2;
}

/** The longest round length, 1, 2 or 5 times a power of ten, that is no longer than this. */
export function scaleBarM(mostM: number): number {
  const decade = 10 ** Math.floor(Math.log10(mostM));
  const step = [5, 2].find((times) => times * decade <= mostM) ?? 1;
  return Number((step * decade).toPrecision(1));
}

function isOnScreen({ width, height }: Viewport, { x, y }: Point): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** The part of the screen that holds these points with a margin. Null where that is none. */
export function boxAround(
  viewport: Viewport,
  points: readonly Point[],
  margin: number,
): Box | null {
  const [least, most] = [
    { x: Infinity, y: Infinity },
    { x: -Infinity, y: -Infinity },
  ];
  for (const { x, y } of points) {
    if (x < least.x) least.x = x;
    if (x > most.x) most.x = x;
    if (y < least.y) least.y = y;
    if (y > most.y) most.y = y;
  }
  const from = toScreen(viewport, { x: least.x, y: most.y });
  const to = toScreen(viewport, { x: most.x, y: least.y });
  const before = (at: number, limit: number): number =>
    clamp(Math.floor((at - margin) / BOX_STEP) * BOX_STEP, 0, limit);
  const after = (at: number, limit: number): number =>
    clamp(Math.ceil((at + margin) / BOX_STEP) * BOX_STEP, 0, limit);
  const [left, top] = [before(from.x, viewport.width), before(from.y, viewport.height)];
  const [width, height] = [after(to.x, viewport.width) - left, after(to.y, viewport.height) - top];
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

/** SVG path data of a dot at each point, for stroking with round caps. */
export function dotsPath(viewport: Viewport, points: readonly Point[]): string {
  let path = '';
  for (const point of points) {
    const at = toScreen(viewport, point);
    if (isOnScreen(viewport, at)) path += `M${pair(at)}h.1`;
  }
  return path;
}

/** SVG path data of a line through the points, without those too close together to tell apart. */
export function linePath(viewport: Viewport, points: readonly Point[]): string {
  let path = '';
  let last: Point | null = null;
  for (let index = 0; index < points.length; index++) {
    const at = toScreen(viewport, points[index]!);
    const isNear = last && Math.abs(at.x - last.x) + Math.abs(at.y - last.y) < LEAST_SEGMENT;
    if (isNear && index < points.length - 1) continue;
    path += `${last ? 'L' : 'M'}${pair(at)}`;
    last = at;
  }
  return path;
}

export interface PinLayout<Pin> {
  /** In drawing order, with the highlighted ones on top. */
  full: { pin: Pin; at: Point; hasLabelRoom: boolean }[];
  /** Those that would lie under another. */
  crowded: Pin[];
}

const MOST_FULL_PINS = 80;

/** Gives a full marker to each pin on screen that has room for one, highlighted pins first. */
export function layOutPins<Pin extends { at: Point; isHighlighted?: boolean }>(
  viewport: Viewport,
  pins: readonly Pin[],
  room: { pin: number; labelWidth: number },
): PinLayout<Pin> {
  const placed: { pin: Pin; at: Point }[] = [];
  const crowded: Pin[] = [];
  const highlighted = pins.filter((pin) => pin.isHighlighted);
  for (const pin of [...highlighted, ...pins.filter((it) => !it.isHighlighted)]) {
    const at = toScreen(viewport, pin.at);
    if (!isOnScreen(viewport, at)) continue;
    const hasRoom =
      placed.length < MOST_FULL_PINS &&
      placed.every((other) => Math.hypot(other.at.x - at.x, other.at.y - at.y) >= room.pin * 0.75);
    if (hasRoom) placed.push({ pin, at });
    else crowded.push(pin);
  }
  const full = placed.map(({ pin, at }, index) => {
    const isInTheWay = (other: { at: Point }, otherIndex: number): boolean => {
      const [aside, below] = [Math.abs(other.at.x - at.x), other.at.y - at.y];
      const coversPin = below > 0 && below < room.pin * 1.75 && aside < room.labelWidth / 2;
      return (
        coversPin || (otherIndex < index && Math.abs(below) < room.pin && aside < room.labelWidth)
      );
    };
    return { pin, at, hasLabelRoom: pin.isHighlighted === true || !placed.some(isInTheWay) };
  });
  return { full: full.reverse(), crowded };
}
