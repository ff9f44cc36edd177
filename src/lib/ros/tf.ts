/* TF arrives hundreds of times a second, so it is read by hand: a schema costs too much without a JIT. */
import { bareFrame, stampToMs } from './geometry';
import type { FrameLink } from '../base/geometry/frameTree';
import { unitQuaternion } from '../base/geometry/transform';

export const TF_TYPE = 'tf2_msgs/msg/TFMessage';

type Fields = Record<string, unknown> | null | undefined;

interface UncheckedTransform {
  header?: { frame_id?: unknown; stamp?: Fields } | null;
  child_frame_id?: unknown;
  transform?: { translation?: Fields; rotation?: Fields } | null;
}

/** The bridge writes NaN and infinity as null. */
function numberOf(value: unknown): number {
  if (value === undefined) return 0;
  return typeof value === 'number' ? value : NaN;
}

function readLink(entry: UncheckedTransform | null): FrameLink | null {
  const parentId = entry?.header?.frame_id;
  const childId = entry?.child_frame_id;
  const { translation, rotation: turn } = entry?.transform ?? {};
  if (typeof parentId !== 'string' || typeof childId !== 'string' || !translation || !turn) {
    return null;
  }
  const parent = bareFrame(parentId);
  const child = bareFrame(childId);
  const x = numberOf(translation.x);
  const y = numberOf(translation.y);
  const z = numberOf(translation.z);
  const rotation = unitQuaternion({
    x: numberOf(turn.x),
    y: numberOf(turn.y),
    z: numberOf(turn.z),
    w: numberOf(turn.w),
  });
  if (!parent || !child || parent === child || !rotation || !Number.isFinite(x + y + z))
    return null;
  const stamp = entry?.header?.stamp;
  const stampMs = stampToMs({
    sec: numberOf(stamp?.sec) || 0,
    nanosec: numberOf(stamp?.nanosec) || 0,
  });
  return { parent, child, transform: { x, y, z, rotation }, stampMs };
}

/** The usable transforms of a TFMessage. */
export function readFrameLinks(message: unknown): FrameLink[] {
  const entries = (message as Fields)?.transforms;
  const links: FrameLink[] = [];
  if (!Array.isArray(entries)) return links;
  for (const entry of entries) {
    const link = readLink(entry as UncheckedTransform | null);
    if (link) links.push(link);
  }
  return links;
}
