import { offsetBetween, type Pose2D } from '../../base/geometry/pose';
import type { SimContext } from '../context';
import type { Base } from './base';
import { header, poseMessage } from '../graph/messages';
import { flatPose, poseWithCovariance, read } from '../graph/schemas';
import { once, type Sample } from '../graph/topic';

const POSE_TYPE = 'geometry_msgs/msg/PoseWithCovarianceStamped';
const WITHOUT_AMCL = ['no-pose-topic', 'shared-tf', 'lio-frames'] as const;
const AMCL_STEP = { distanceM: 0.25, turnRad: 0.2 };
const ANY_STEP = { distanceM: 1e-6, turnRad: 1e-6 };
const VARIANCES: Record<number, number> = { 0: 0.012, 7: 0.008, 35: 0.006 };
const COVARIANCE = Array.from({ length: 36 }, (_, index) => VARIANCES[index] ?? 0);
const LOST_COVARIANCE = COVARIANCE.map((variance) => variance && 9999);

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
      pose: {
        pose: poseMessage(pose),
        covariance: faults.has('lost-localizer') ? LOST_COVARIANCE : COVARIANCE,
      },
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
    exists: () => !WITHOUT_AMCL.some((fault) => faults.has(fault)),
    latched() {
      if (isSlam) return null;
      return faults.has('unlocalized') ? [] : [report()];
    },
    stream: (publish) =>
      timers.atRate(settings.rates.poseHz, () => {
        const isRunning = !faults.has('unlocalized') && !faults.has('silent-lidar');
        if (isRunning && hasMoved()) publish(report());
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
