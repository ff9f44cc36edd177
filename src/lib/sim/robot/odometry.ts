/* /odom, /tf and /tf_static. */
import { type Point, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import type { Base } from './base';
import { type Frames, framesOf } from './frames';
import { laserMount } from './laser';
import { header, poseMessage, transform } from '../graph/messages';
import { type Sample, sampleOf } from '../graph/topic';
import { mapPose } from '../world/world';

/** Far from identity, so that a client which takes odom for map is plainly wrong. */
const ODOM_IN_MAP = mapPose(1.3, -0.7, 0.4);
/** Where the second robot of `shared-tf` stands. */
const NEIGHBOUR = mapPose(-2, 2, 1);
/** AMCL stamps its transform this far ahead. */
const TRANSFORM_LEAD_MS = 1000;
const MAP_TRANSFORM_HZ = 5;
const WITHOUT_MAP_EDGE = ['no-map-transform', 'unlocalized', 'silent-lidar'] as const;
const LATE_TF_MS = 300;
const JITTER_M = 0.04;
const COVARIANCE = Array.from({ length: 36 }, (_, index) => (index % 7 === 0 ? 0.001 : 0));

export function inOdom({ x, y, theta }: Pose2D, frame: string): Pose2D {
  const [dx, dy] = [x - ODOM_IN_MAP.x, y - ODOM_IN_MAP.y];
  const [cos, sin] = [Math.cos(ODOM_IN_MAP.theta), Math.sin(ODOM_IN_MAP.theta)];
  const turned = wrapAngle(theta - ODOM_IN_MAP.theta);
  return { x: dx * cos + dy * sin, y: dy * cos - dx * sin, theta: turned, frame };
}

export function fromOdom({ x, y }: Point): Point {
  const [cos, sin] = [Math.cos(ODOM_IN_MAP.theta), Math.sin(ODOM_IN_MAP.theta)];
  return { x: ODOM_IN_MAP.x + x * cos - y * sin, y: ODOM_IN_MAP.y + x * sin + y * cos };
}

export function serveOdometry(context: SimContext, base: Base): void {
  const { graph, timers, settings, faults, stamp } = context;
  graph.addTopic('/odom', {
    type: 'nav_msgs/msg/Odometry',
    stream: (publish) =>
      timers.atRate(settings.rates.odomHz, () => {
        const [madeAt, pose, { linear, angular }] = [stamp(), base.poseAt(), base.velocityAt()];
        publish(
          sampleOf(() => {
            const { odom, footprint } = framesOf(faults);
            const twist = {
              linear: { x: linear, y: 0, z: 0 },
              angular: { x: 0, y: 0, z: angular },
            };
            return {
              header: header(madeAt, odom),
              child_frame_id: footprint,
              pose: { pose: poseMessage(inOdom(pose, odom)), covariance: COVARIANCE },
              twist: { twist, covariance: COVARIANCE },
            };
          }),
        );
      }),
  });
}

/** Each edge comes in a message of its own, as it does from separate nodes. */
export function serveTransforms(context: SimContext, base: Base): void {
  const { graph, timers, settings, faults, stamp } = context;
  const edge = (message: object): Sample => sampleOf(() => ({ transforms: [message] }));
  const robotsAt = (atMs: number): { frames: Frames; pose: Pose2D }[] => [
    ...(faults.has('shared-tf') ? [{ frames: framesOf(faults, 'robot2'), pose: NEIGHBOUR }] : []),
    { frames: framesOf(faults), pose: base.poseAt(atMs) },
  ];

  graph.addTopic('/tf', {
    type: 'tf2_msgs/msg/TFMessage',
    stream(publish) {
      const ticksPerMapEdge = Math.ceil(settings.rates.tfHz / MAP_TRANSFORM_HZ);
      let tick = 0;
      return timers.atRate(settings.rates.tfHz, () => {
        const atMs = timers.nowMs - (faults.has('late-tf') ? LATE_TF_MS : 0);
        const isLocalized = !WITHOUT_MAP_EDGE.some((fault) => faults.has(fault));
        const mapEdges = tick++ / ticksPerMapEdge;
        const jitterM = faults.has('jittery-localizer') ? JITTER_M * ((mapEdges % 2) - 0.5) : 0;
        const odom = { ...ODOM_IN_MAP, x: ODOM_IN_MAP.x + jitterM };
        for (const { frames, pose } of robotsAt(atMs)) {
          publish(edge(transform(stamp(atMs), frames.footprint, inOdom(pose, frames.odom))));
          if (!isLocalized || !Number.isInteger(mapEdges)) continue;
          publish(edge(transform(stamp(atMs + TRANSFORM_LEAD_MS), frames.odom, odom)));
        }
      });
    },
  });

  const startedAt = stamp();
  const mounts = ({ footprint, base: body, laser, camera }: Frames): object[] => {
    const { aheadM, rotation } = laserMount(faults);
    const on = (frame: string, x = 0): Pose2D => ({ x, y: 0, theta: 0, frame });
    return [
      ...(body === footprint ? [] : [transform(startedAt, body, on(footprint), { z: 0.01 })]),
      transform(startedAt, laser, on(body, aheadM), { z: 0.18, rotation }),
      transform(startedAt, camera, on(body), { z: 0.9 }),
    ];
  };
  graph.addTopic('/tf_static', {
    type: 'tf2_msgs/msg/TFMessage',
    latched: () => robotsAt(timers.nowMs).flatMap(({ frames }) => mounts(frames).map(edge)),
  });
}
