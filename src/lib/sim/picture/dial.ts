/* A pressure gauge with a number plate under it. Lengths are in radii of its face. */
import { PAINT } from './palette';
import type { Dial } from '../../model/dial';
import type { Box } from '../../model/photo';
import type { Gauge } from '../world/world';

export const DIAL = { radiusM: 0.25, centreM: 1.01, top: 1.12, bottom: -1.72 };

/** Digits on three by five squares, row by row from the top, one octal digit a row. */
const DIGITS = [
  0o75557, 0o26227, 0o71747, 0o71717, 0o55711, 0o74717, 0o74757, 0o71111, 0o75757, 0o75717,
];

const SWEEP_RAD = 1.5 * Math.PI;
const TICKS = 40;
const MARK_RADIUS = 0.9;
const RED_FROM = 0.8;

const angleOf = (share: number): number => (share - 0.5) * SWEEP_RAD;

const LABELS = ['0', '2', '4', '6', '8', '10'].map((text, index) => ({
  text,
  x: 0.6 * Math.sin(angleOf(index / 5)),
  y: 0.6 * Math.cos(angleOf(index / 5)),
}));

/** Whether a point, measured from the middle of the text, is on a stroke. */
function isInk(text: string, x: number, y: number, square: number): boolean {
  const column = Math.floor(x / square + (4 * text.length - 1) / 2);
  const row = Math.floor(2.5 - y / square);
  if (row < 0 || row > 4 || column < 0 || column >= 4 * text.length || column % 4 === 3) {
    return false;
  }
  const digit = DIGITS[Number(text[column >> 2])]!;
  return ((digit >> (14 - 3 * row - (column % 4))) & 1) === 1;
}

function scale(radius: number, share: number): number {
  if (share < -0.006 || share > 1.006) return PAINT.white;
  const tick = Math.round(share * TICKS);
  const isMajor = tick % 8 === 0;
  const isOnTick = Math.abs(share * TICKS - tick) < (isMajor ? 0.2 : 0.1);
  if (isOnTick && radius > (isMajor ? 0.77 : 0.85)) return PAINT.black;
  if (radius < 0.88) return PAINT.white;
  if (share > RED_FROM) return PAINT.red;
  return share > 0.3 && share < 0.7 ? PAINT.green : PAINT.white;
}

/** The taps that teach a dial which fills this box, for a scale from 0 to 10. */
export function tapsOn({ left, top, right, bottom }: Box): Pick<Dial, 'hub' | 'marks'> {
  const hub = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const reach = MARK_RADIUS / DIAL.top / 2;
  const marks = [0, 2, 4, 8, 10].map((value) => ({
    x: hub.x + reach * (right - left) * Math.sin(angleOf(value / 10)),
    y: hub.y - reach * (bottom - top) * Math.cos(angleOf(value / 10)),
    value,
  }));
  return { hub, marks };
}

const ragAt = (x: number, y: number): number =>
  y < -1.2 ? -1 : PAINT.blue + Math.round(1.5 + 1.5 * Math.sin(9 * x + y));

/** What is printed under the needle. */
function faceAt(x: number, y: number, radius: number): number {
  if (radius > 0.96) return PAINT.white + 2;
  if (radius > 0.76) return scale(radius, Math.atan2(x, y) / SWEEP_RAD + 0.5);
  if (radius < 0.45) return PAINT.white;
  for (const label of LABELS) {
    const isNear = Math.abs(x - label.x) < 0.13 && Math.abs(y - label.y) < 0.1;
    if (isNear && isInk(label.text, x - label.x, y - label.y, 0.034)) return PAINT.black;
  }
  return PAINT.white;
}

/** Gives the paint at a point, or -1 beside the gauge. */
export function dialPainter({
  number,
  reading,
  isCovered,
}: Gauge): (x: number, y: number) => number {
  if (isCovered) return ragAt;
  const plate = String(number).padStart(2, '0');
  const [needleX, needleY] = [Math.sin(angleOf(reading)), Math.cos(angleOf(reading))];
  return (x, y) => {
    if (y < -1.24) {
      if (x < -0.45 || x > 0.45) return -1;
      return isInk(plate, x, y + 1.48, 0.065) ? PAINT.black : PAINT.yellow;
    }
    const radius = Math.sqrt(x * x + y * y);
    if (radius > DIAL.top) return -1;
    if (radius > 1.02) return PAINT.steel + (y > x ? 0 : 3);
    if (radius > 0.99 || radius < 0.08) return PAINT.black;
    const along = x * needleX + y * needleY;
    const aside = Math.abs(x * needleY - y * needleX);
    if (along > -0.24 && aside < 0.05 * (0.92 - along)) return PAINT.red;
    return faceAt(x, y, radius);
  };
}
