/* Which way each waypoint faces. Units, and the order of a quaternion, are settled for the whole file. */
import { type Entry, numberAt, titleOf, TITLES, type WaypointTable } from './entry';
import { wrapAngle } from '../../../base/geometry/pose';
import { type Quaternion, unitQuaternion, yawOf } from '../../../base/geometry/transform';
import type { Sliced } from '../../../base/time/slices';
import { numberField } from '../../../model/fields';

const angleField = numberField({ min: -360, max: 360 });
const partField = numberField({ min: -1000, max: 1000 });
/** A robot stands upright, so x and y of its quaternion are about 0. This much is a lean of 20°. */
const MOST_LEAN = 0.17;
const MOST_DISAGREEMENT_RAD = 0.05;
const MOST_RADIANS = 6.3;

/** What an entry says of its heading. A list of four numbers can be read in two orders. */
interface Turn {
  where: string;
  angle: { title: string; value: number } | null;
  wLast: Quaternion | null;
  wFirst: Quaternion | null;
}

function namedQuaternion(entry: Entry): Quaternion | null {
  const read = (title: string | undefined): number =>
    title ? numberAt(entry, title, partField) : 0;
  const [x, y, z, w] = [TITLES.qx, TITLES.qy, TITLES.qz, TITLES.qw].map((form) =>
    titleOf(entry, form),
  );
  if (z ?? w) return { x: read(x), y: read(y), z: read(z), w: read(w) };
  // People often write x, y, z and w side by side, of which the last two are the quaternion's.
  if (!entry.fields.has('w') || !entry.fields.has('z')) return null;
  const flat = { x: 0, y: 0, z: read('z'), w: read('w') };
  return Math.abs(Math.hypot(flat.z, flat.w) - 1) < 0.05 ? flat : null;
}

function turnOf(entry: Entry): Turn {
  const title = titleOf(entry, TITLES.heading);
  const angle = title ? { title, value: numberAt(entry, title, angleField) } : null;
  const { where, fields } = entry;
  if (!fields.has('q0')) {
    const named = namedQuaternion(entry);
    return { where, angle, wLast: named, wFirst: named };
  }
  const [a = 0, b = 0, c = 0, d = 0] = [0, 1, 2, 3].map((at) =>
    numberAt(entry, `q${at}`, partField),
  );
  return { where, angle, wLast: { x: a, y: b, z: c, w: d }, wFirst: { w: a, x: b, y: c, z: d } };
}

function uprightYaw(given: Quaternion): number | null {
  const rotation = unitQuaternion(given);
  return rotation && Math.hypot(rotation.x, rotation.y) <= MOST_LEAN ? yawOf(rotation) : null;
}

/** The order in which the robot stands upright everywhere. The layout decides where both do. */
function orderOf(turns: readonly Turn[], usual: 'wFirst' | 'wLast'): 'wFirst' | 'wLast' {
  const other = usual === 'wFirst' ? 'wLast' : 'wFirst';
  const fits = (order: typeof usual): boolean =>
    turns.every((turn) => !turn[order] || uprightYaw(turn[order]) !== null);
  return !fits(usual) && fits(other) ? other : usual;
}

function radiansPerUnit(turns: readonly Turn[], usualUnit: WaypointTable['usualUnit']): number {
  const bare = turns.flatMap(({ angle }) => (angle && /^[a-z]+$/.test(angle.title) ? angle : []));
  const values = bare.map(({ value }) => Math.abs(value));
  if (values.some((value) => value > MOST_RADIANS)) return Math.PI / 180;
  const title = bare[0]?.title;
  if (usualUnit === 'rad' && title !== 'heading') return 1;
  if (values.every(Number.isInteger)) return Math.PI / 180;
  throw new Error(
    `These headings could be degrees or radians. Name them “${title} (deg)” or “${title} (rad)”.`,
  );
}

function headingOf({ where, angle }: Turn, rotation: Quaternion | null, perUnit: number): number {
  const named = angle?.title.includes('rad') ? 1 : Math.PI / 180;
  const typed = angle && wrapAngle(angle.value * (/^[a-z]+$/.test(angle.title) ? perUnit : named));
  if (!rotation) {
    if (typed !== null) return typed;
    throw new Error(`${where} has no heading. Add “heading”, in degrees from +x towards +y.`);
  }
  const yaw = uprightYaw(rotation);
  if (yaw === null)
    throw new Error(
      `${where}: Its orientation is not that of an upright robot. Check its four numbers and their order.`,
    );
  if (typed !== null && Math.abs(wrapAngle(typed - yaw)) > MOST_DISAGREEMENT_RAD)
    throw new Error(`${where}: Its ${angle?.title} and its orientation disagree. Remove one.`);
  return yaw;
}

/** In radians, one for each entry. */
export function* headingsOf({ entries, usualUnit }: WaypointTable): Sliced<number[]> {
  const turns: Turn[] = [];
  for (const entry of entries) {
    turns.push(turnOf(entry));
    yield;
  }
  const order = orderOf(turns, entries[0]?.fields.has('w first') ? 'wFirst' : 'wLast');
  const perUnit = radiansPerUnit(turns, usualUnit);
  yield;
  return turns.map((turn) => headingOf(turn, turn[order], perUnit));
}
