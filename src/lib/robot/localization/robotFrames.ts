import type { RobotTime } from './robotTime';
import { FrameTree, type Lookup } from '../../base/geometry/frameTree';
import type { Pose2D } from '../../base/geometry/pose';
import { poseOfTransform, type Transform } from '../../base/geometry/transform';
import { inNamespace } from '../../model/profile';
import { readFrameLinks, TF_TYPE } from '../../ros/tf';
import { listenTo, whileConnected } from '../listening';
import type { PartContext } from '../robot';

const BASE_FRAMES = ['base_footprint', 'base_link'];
const ODOMETRY_FRAME = 'odom';

/** The robot by its odometry, which a localizer's corrections do not move. */
export interface Travel {
  pose: Pose2D;
  stampMs: number | null;
  heardAtMs: number;
}

export interface RobotFrames {
  /** The robot in the map frame, or the link that keeps it from there. Null without any TF. */
  robotOnMap(): Lookup | null;
  robotTravel(): Travel | null;
  onMap(frame: string, stampMs: number | null): Transform | null;
  onRobot(frame: string): Transform | null;
}

const transformIn = (lookup: Lookup): Transform | null =>
  lookup.kind === 'found' ? lookup.transform : null;

/** Neither topic is throttled: several nodes publish on each, and a throttle starves the slowest. */
export function followFrames(context: PartContext, time: RobotTime): RobotFrames {
  const { profile, clock } = context;
  const { mapFrame } = profile;
  const tree = new FrameTree(() => clock.uptimeMs());
  const prefixes = profile.namespace ? ['', `${profile.namespace.slice(1)}/`] : [''];
  const baseFrames = profile.baseFrame
    ? [profile.baseFrame]
    : prefixes.flatMap((prefix) => BASE_FRAMES.map((frame) => prefix + frame));
  const isKnown = (frame: string): boolean => tree.rootOf(frame) !== frame;

  const topic = inNamespace(profile, '/tf');
  listenTo(context, { topic, type: TF_TYPE, delivery: 'stream' }, (message) => {
    for (const link of readFrameLinks(message)) {
      tree.add(link, 'moving');
      if (baseFrames.includes(link.child)) time.note('odometry', link.stampMs);
    }
  });
  listenTo(context, { topic: `${topic}_static`, type: TF_TYPE, delivery: 'latched' }, (message) => {
    for (const link of readFrameLinks(message)) tree.add(link, 'fixed');
  });
  // Fixed links are kept, since a second subscription may bring only some of them.
  whileConnected(context, () => () => tree.forgetMoving());

  return {
    robotOnMap() {
      const lookups = baseFrames.filter(isKnown).map((base) => tree.lookup(mapFrame, base));
      const best = lookups.find(({ kind }) => kind === 'found') ?? lookups[0];
      if (best && best.kind !== 'missing') return best;
      if (tree.lookup(mapFrame, ODOMETRY_FRAME).kind === 'missing') return best ?? null;
      return { kind: 'missing', parent: ODOMETRY_FRAME, child: best?.child ?? 'base_link' };
    },
    robotTravel() {
      const base = baseFrames.find(isKnown);
      if (base === undefined) return null;
      const links = tree.movingLinksAbove(base, mapFrame);
      // The link that hangs on the map is the localizer's, unless it is the only one that moves.
      const link = links.filter(({ latest }) => latest.parent !== mapFrame).at(-1) ?? links[0];
      if (!link) return null;
      const { parent, stampMs } = link.latest;
      const transform = transformIn(tree.lookup(parent, base));
      const { heardAtMs } = link;
      return transform && { pose: poseOfTransform(transform, parent), stampMs, heardAtMs };
    },
    onMap: (frame, stampMs) => transformIn(tree.lookup(mapFrame, frame, stampMs)),
    onRobot: (frame) =>
      baseFrames.map((base) => transformIn(tree.lookup(base, frame))).find(Boolean) ?? null,
  };
}
