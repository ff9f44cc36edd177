import { offsetBetween, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import type { Base } from './base';
import { LASER_FRAME, laserMount } from './laser';
import { header, poseMessage, transform } from '../graph/messages';
import { flatPose, poseWithCovariance, read } from '../graph/schemas';
import { once, type Sample, sampleOf } from '../graph/topic';
import { mapPose } from '../world/world';

const POSE_TYPE = 'geometry_msgs/msg/PoseWithCovarianceStamped';
/** Far from identity, so that a client which takes odom for map is plainly wrong. */
const ODOM_IN_MAP = mapPose(1.3, -0.7, 0.4);
/** AMCL stamps its transform this far ahead. */
const TRANSFORM_LEAD_MS = 1000;
const MAP_TRANSFORM_HZ = 5;
const AMCL_STEP = { distanceM: 0.25, turnRad: 0.2 };
const ANY_STEP = { distanceM: 1e-6, turnRad: 1e-6 };
const VARIANCES: Record<number, number> = { 0: 0.012, 7: 0.008, 35: 0.006 };
const COVARIANCE = Array.from({ length: 36 }, (_, index) => VARIANCES[index] ?? 0);

function inOdom({ x, y, theta }: Pose2D): Pose2D {
  const [dx, dy] = [x - ODOM_IN_MAP.x, y - ODOM_IN_MAP.y];
  const [cos, sin] = [Math.cos(ODOM_IN_MAP.theta), Math.sin(ODOM_IN_MAP.theta)];
  const turned = wrapAngle(theta - ODOM_IN_MAP.theta);
  return { x: dx * cos + dy * sin, y: dy * cos - dx * sin, theta: turned, frame: 'odom' };
}

/** Each edge comes in a message of its own, as it does from separate nodes. */
export function serveTransforms(context: SimContext, base: Base): void {
  const { graph, timers, settings, faults, stamp } = context;
  const edge = (message: object): Sample => sampleOf(() => ({ transforms: [message] }));
  const onBase = (x: number, frame = 'base_link'): Pose2D => ({ x, y: 0, theta: 0, frame });

  graph.addTopic('/tf', {
    type: 'tf2_msgs/msg/TFMessage',
    stream(publish) {
      const ticksPerMapEdge = Math.ceil(settings.rates.tfHz / MAP_TRANSFORM_HZ);
      let tick = 0;
      return timers.atRate(settings.rates.tfHz, () => {
        publish(edge(transform(stamp(), 'base_footprint', inOdom(base.poseAt()))));
        if (faults.has('no-map-transform') || faults.has('unlocalized')) return;
        if (tick++ % ticksPerMapEdge !== 0) return;
        publish(edge(transform(stamp(timers.nowMs + TRANSFORM_LEAD_MS), 'odom', ODOM_IN_MAP)));
      });
    },
  });

  const startedAt = stamp();
  graph.addTopic('/tf_static', {
    type: 'tf2_msgs/msg/TFMessage',
    latched() {
      const { aheadM, rotation } = laserMount(faults);
      return [
        edge(transform(startedAt, 'base_link', onBase(0, 'base_footprint'), { z: 0.01 })),
        edge(transform(startedAt, LASER_FRAME, onBase(aheadM), { z: 0.18, rotation })),
        edge(transform(startedAt, 'camera_link', onBase(0), { z: 0.9 })),
      ];
    },
  });
}

/**
 * The pose topic, and /initialpose, which puts the robot there. AMCL reports only every 0.25 m or
 * 0.2 rad; `isOnlySource` reports every change, for a bridge that has no TF.
 */
export function servePose(
  context: SimContext,
  { base, place, isOnlySource }: { base: Base; place(pose: Pose2D): void; isOnlySource: boolean },
): void {
  const { graph, timers, settings, faults, recorder, stamp } = context;
  const isSlam = settings.mode === 'slam' && !isOnlySource;
  const step = isOnlySource ? ANY_STEP : AMCL_STEP;
  let reported: Pose2D | null = null;
  let reportCount = 0;

  const report = (): Sample => {
    const pose = (reported = base.poseAt());
    const message = {
      header: header(stamp(), 'map'),
      pose: { pose: poseMessage(pose), covariance: COVARIANCE },
    };
    const hasNan = faults.has('nan-covariance') && reportCount++ % 2 === 0;
    return once(() => JSON.stringify(message).replace(/\[[\d.]+/, hasNan ? '[NaN' : '$&'));
  };
  const hasMoved = (): boolean => {
    if (!reported) return true;
    const { distanceM, turnRad } = offsetBetween(reported, base.poseAt());
    return distanceM >= step.distanceM || turnRad >= step.turnRad;
  };

  const poseTopic = graph.addTopic(isSlam ? '/pose' : '/amcl_pose', {
    type: POSE_TYPE,
    isBasic: true,
    exists: () => !faults.has('no-pose-topic'),
    latched() {
      if (isSlam) return null;
      return faults.has('unlocalized') ? [] : [report()];
    },
    stream: (publish) =>
      timers.atRate(settings.rates.poseHz, () => {
        if (!faults.has('unlocalized') && hasMoved()) publish(report());
      }),
  });

  if (isSlam) return;
  graph.addTopic('/initialpose', {
    type: POSE_TYPE,
    isBasic: true,
    receive(message) {
      const reading = read(poseWithCovariance, POSE_TYPE, message);
      if (reading.error !== undefined) return reading.error;
      const { pose } = reading.value.pose;
      const isUnit = Math.abs(Math.hypot(...Object.values(pose.orientation)) - 1) < 1e-3;
      if (reading.value.header.frame_id !== 'map' || !isUnit) {
        return 'An initial pose needs the map frame and a unit quaternion';
      }
      faults.delete('unlocalized');
      place(flatPose(pose, 'map'));
      recorder.add('initialPoses', { pose: base.poseAt() });
      poseTopic.publish(report());
      return undefined;
    },
  });
}
