import { clamp, type Point } from '../../base/geometry/pose';
import type { Box } from '../../model/photo';

/** Of the photo's width and height. A smaller box has too few pixels to be told from another. */
const LEAST_SIDE = 0.05;

function span(from: number, to: number): [number, number] {
  const [start, end] = [clamp(Math.min(from, to), 0, 1), clamp(Math.max(from, to), 0, 1)];
  const length = Math.max(end - start, LEAST_SIDE);
  const first = clamp((start + end - length) / 2, 0, 1 - length);
  return [first, first + length];
}

/** Between two opposite corners, in shares of the photo. It stays inside, and is never too small. */
export function boxBetween(one: Point, other: Point): Box {
  const [[left, right], [top, bottom]] = [span(one.x, other.x), span(one.y, other.y)];
  return { left, top, right, bottom };
}

/** A drag from within `reach` of a corner moves that corner. Any other draws a new box. */
export function fixedCorner(box: Box | null, touch: Point, reach: Point): Point {
  if (!box) return touch;
  const isLeft = touch.x < (box.left + box.right) / 2;
  const isTop = touch.y < (box.top + box.bottom) / 2;
  const isOnCorner =
    Math.abs(touch.x - (isLeft ? box.left : box.right)) <= reach.x &&
    Math.abs(touch.y - (isTop ? box.top : box.bottom)) <= reach.y;
  return isOnCorner ? { x: isLeft ? box.right : box.left, y: isTop ? box.bottom : box.top } : touch;
}
