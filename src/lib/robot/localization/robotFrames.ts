import type { RobotTime } from './robotTime';
import { FrameTree, type HeardLink, type Lookup } from '../../base/geometry/frameTree';
import type { Pose2D } from '../../base/geometry/pose';
import { compose, poseOfTransform, type Transform } from '../../base/geometry/transform';
import type { Unsubscribe } from '../../base/time/clock';
import { inNamespace } from '../../model/profile';
import { readFrameLinks, TF_TYPE } from '../../ros/tf';
import { listenTo, whileAwake, whileConnected } from '../listening';
import type { PartContext } from '../partContext';

/** REP 105 and REP 120. Any other is named in the profile. */
const USUAL_BASE_FRAMES = ['base_footprint', 'base_link'];
const MOST_SKEW_MS = 2500;
const OWN_TF_WAIT_MS = 1500;

/** The robot by its odometry, which a localizer's corrections do not move. */
export interface Travel {
  pose: Pose2D;
  stampMs: number | null;
  heardAtMs: number;
}

/** A bridge replays all of /tf_static to two clients at most, so one can pass it on to the others. */
interface StaticFrames {
  /** The latest message about each frame. */
  messages(): unknown[];
  add(message: unknown): void;
}

export interface RobotFrames {
  statics: StaticFrames;
  /** The robot in the map frame, or the link that keeps it from there. Null without any TF. */
  robotOnMap(stampMs?: number | null): Lookup | null;
  robotTravel(): Travel | null;
  /** `unknown`: odometry for that moment has yet to come, or is gone. `otherClock`: it never will. */
  momentOf(stampMs: number | null): 'known' | 'unknown' | 'otherClock';
  onMap(frame: string, stampMs: number | null): Transform | null;
  onRobot(frame: string): Transform | null;
  baseFrameOffers(): string[];
}

const transformIn = (lookup: Lookup): Transform | null =>
  lookup.kind === 'found' ? lookup.transform : null;

interface TfSource {
  tree: FrameTree;
  baseFrames: readonly string[];
  isHeard: boolean;
  staticMessages: Map<string, unknown>;
}

function addStatic(source: TfSource, message: unknown): void {
  for (const link of readFrameLinks(message)) {
    source.tree.add(link, 'fixed');
    source.staticMessages.set(link.child, message);
  }
}

/** A namespaced robot has a TF of its own, or else shares the global one under prefixed frames. */
export function followFrames(context: PartContext, time: RobotTime): RobotFrames {
  const { profile, clock, closed } = context;
  const { mapFrame, namespace, baseFrame } = profile;
  const prefixed = namespace
    ? USUAL_BASE_FRAMES.map((name) => `${namespace.slice(1)}/${name}`)
    : [];
  const sourceOf = (usual: string[]): TfSource => ({
    tree: new FrameTree(() => clock.uptimeMs()),
    baseFrames: baseFrame ? [baseFrame] : usual,
    isHeard: false,
    staticMessages: new Map(),
  });
  const own = sourceOf([...USUAL_BASE_FRAMES, ...prefixed]);
  const shared = sourceOf(prefixed);
  const inUse = (): TfSource => (shared.isHeard && !own.isHeard ? shared : own);
  let stopSharing: Unsubscribe | null = null;

  /** Neither topic is throttled: several nodes publish on each, and a throttle starves the slowest. */
  function listen(topic: string, source: TfSource): Unsubscribe {
    const listenToMoving = (): Unsubscribe =>
      listenTo(context, { topic, type: TF_TYPE, delivery: 'stream' }, (message) => {
        for (const link of readFrameLinks(message)) {
          source.tree.add(link, 'moving');
          source.isHeard = true;
          if (source.baseFrames.includes(link.child)) time.note('odometry', link.stampMs);
        }
        if (!own.isHeard) return;
        stopSharing?.();
        stopSharing = null;
      });
    const cancels = [
      whileAwake(context, listenToMoving),
      listenTo(
        context,
        { topic: `${topic}_static`, type: TF_TYPE, delivery: 'latched' },
        (message) => addStatic(source, message),
      ),
    ];
    return () => cancels.forEach((cancel) => cancel());
  }

  const stopOwn = listen(inNamespace(profile, '/tf'), own);
  closed.addEventListener('abort', () => {
    stopOwn();
    stopSharing?.();
  });
  whileConnected(context, () => {
    const cancelWait = clock.after(OWN_TF_WAIT_MS, () => {
      if (namespace && !own.isHeard) stopSharing ??= listen('/tf', shared);
    });
    return () => {
      cancelWait();
      for (const source of [own, shared]) {
        // Fixed links are kept, since a second subscription may bring only some of them.
        source.tree.forgetMoving();
        source.isHeard = false;
      }
    };
  });

  function knownBases(): string[] {
    const { tree, baseFrames } = inUse();
    return baseFrames.filter((frame) => tree.rootOf(frame) !== frame);
  }

  /** The link that hangs on the map is the localizer's, unless it is the only one that moves. */
  function odometryLink(): HeardLink | undefined {
    const [base] = knownBases();
    const links = base === undefined ? [] : inUse().tree.movingLinksAbove(base, mapFrame);
    return links.filter(({ latest }) => latest.parent !== mapFrame).at(-1) ?? links[0];
  }

  /** By the odometry of that moment, and the localizer's newest correction, whatever its stamp. */
  function lookUpOnMap(frame: string, stampMs: number | null): Lookup {
    const { tree } = inUse();
    const now = tree.lookup(mapFrame, frame);
    const odometryFrame = odometryLink()?.latest.parent;
    if (now.kind !== 'found' || stampMs === null || odometryFrame === undefined) return now;
    const correction = transformIn(tree.lookup(mapFrame, odometryFrame));
    const travel = transformIn(tree.lookup(odometryFrame, frame, stampMs));
    return correction && travel ? { kind: 'found', transform: compose(correction, travel) } : now;
  }

  /** Frames that move on the map, the furthest from it first. */
  function movingOnMap(): { frame: string; linkCount: number }[] {
    const { tree } = inUse();
    return tree.children
      .filter((frame) => tree.movingLinksAbove(frame)[0]?.latest.child === frame)
      .filter((frame) => frame !== mapFrame && tree.lookup(mapFrame, frame).kind === 'found')
      .map((frame) => ({ frame, linkCount: tree.movingLinksAbove(frame, mapFrame).length }))
      .sort((one, other) => other.linkCount - one.linkCount);
  }

  function baseFrameOffers(): string[] {
    const { tree, baseFrames } = inUse();
    const isAnotherRobots = (frame: string): boolean =>
      inUse() === shared && frame.includes('/') && !frame.startsWith(`${namespace.slice(1)}/`);
    const moving = movingOnMap().filter(({ frame }) => !isAnotherRobots(frame));
    // What hangs on the map itself is odometry's frame, unless the robot shows no other base.
    const hasOtherBase =
      moving.some(({ linkCount }) => linkCount > 1) ||
      tree.children.some(
        (frame) => baseFrames.includes(frame) || baseFrames.includes(tree.rootOf(frame)),
      );
    return moving
      .filter(({ linkCount }) => linkCount > 1 || !hasOtherBase)
      .sort((one, other) => one.linkCount - other.linkCount)
      .map(({ frame }) => frame);
  }

  return {
    statics: {
      messages: () => [...new Set(inUse().staticMessages.values())],
      add: (message) => addStatic(inUse(), message),
    },
    robotOnMap(stampMs = null) {
      const lookups = knownBases().map((base) => lookUpOnMap(base, stampMs));
      const best = lookups.find(({ kind }) => kind === 'found') ?? lookups[0];
      if (best && best.kind !== 'missing') return best;
      const { isHeard, baseFrames } = inUse();
      if (!best && !isHeard) return null;
      // The gap lies below whatever the localizer has joined to the map.
      const parent = movingOnMap()[0]?.frame ?? mapFrame;
      return { kind: 'missing', parent, child: best?.child ?? baseFrames.at(-1)! };
    },
    robotTravel() {
      const link = odometryLink();
      if (!link) return null;
      const { parent, stampMs } = link.latest;
      const transform = transformIn(inUse().tree.lookup(parent, knownBases()[0]!));
      const { heardAtMs } = link;
      return transform && { pose: poseOfTransform(transform, parent), stampMs, heardAtMs };
    },
    momentOf(stampMs) {
      const link = odometryLink();
      if (!link || stampMs === null || inUse().tree.spans(link.latest.child, stampMs))
        return 'known';
      return Math.abs(stampMs - (link.latest.stampMs ?? 0)) > MOST_SKEW_MS
        ? 'otherClock'
        : 'unknown';
    },
    onMap: (frame, stampMs) => transformIn(lookUpOnMap(frame, stampMs)),
    onRobot(frame) {
      const { tree, baseFrames } = inUse();
      return baseFrames.map((base) => transformIn(tree.lookup(base, frame))).find(Boolean) ?? null;
    },
    baseFrameOffers,
  };
}
