import { clamp, type Point } from '@/lib/base/geometry/pose';
import type { Size } from '@/lib/base/geometry/viewport';

/** What the controls take from each edge of the safe area. The stick stands bottom left. */
interface Margins {
  top: number;
  left: number;
  right: number;
  bottom: number;
  stick: Size;
}

/** The nearest top left corner at which the view covers no control. */
export function clearOfControls(wanted: Point, view: Size, area: Size, margins: Margins): Point {
  const { top, left, right, bottom, stick } = margins;
  const x = clamp(wanted.x, left, area.width - right - view.width);
  const y = clamp(wanted.y, top, area.height - bottom - view.height);
  const aboveStick = area.height - stick.height - view.height;
  if (x >= stick.width || y <= aboveStick) return { x, y };
  const fitsAbove = aboveStick >= top && y - aboveStick < stick.width - x;
  return fitsAbove ? { x, y: aboveStick } : { x: stick.width, y };
}
