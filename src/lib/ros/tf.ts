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

/** Empty where it is not a name. */
function readFrame(id: unknown): string {
  return typeof id === 'string' ? bareFrame(id) : '';
}

function readTransform(unchecked: UncheckedTransform['transform']): FrameLink['transform'] | null {
  const { translation, rotation: turn } = unchecked ?? {};
  if (!translation || !turn) return null;
  const x = numberOf(translation.x);
  const y = numberOf(translation.y);
  const z = numberOf(translation.z);
  const rotation = unitQuaternion({
    x: numberOf(turn.x),
    y: numberOf(turn.y),
    z: numberOf(turn.z),
    w: numberOf(turn.w),
  });
  return rotation && Number.isFinite(x + y + z) ? { x, y, z, rotation } : null;
}

function readLink(entry: UncheckedTransform): FrameLink | null {
  const parent = readFrame(entry.header?.frame_id);
  const child = readFrame(entry.child_frame_id);
  const transform = readTransform(entry.transform);
  if (!parent || !child || parent === child || !transform) return null;
  const stamp = entry.header?.stamp;
  const stampMs = stampToMs({
    sec: numberOf(stamp?.sec) || 0,
    nanosec: numberOf(stamp?.nanosec) || 0,
  });
  return { parent, child, transform, stampMs };
}

/** The usable transforms of a TFMessage. */
export function readFrameLinks(message: unknown): FrameLink[] {
  const entries = (message as Fields)?.transforms;
  const links: FrameLink[] = [];
  if (!Array.isArray(entries)) return links;
  for (const entry of entries) {
    const link = entry ? readLink(entry as UncheckedTransform) : null;
    if (link) links.push(link);
  }
  return links;
}
