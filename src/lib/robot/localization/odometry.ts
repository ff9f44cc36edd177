import type { RobotFrames, Travel } from './robotFrames';
import { type Pose2D, wrapAngle } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe } from '../../base/time/clock';
import type { Subscription } from '../../link/robotLink';
import { inNamespace } from '../../model/profile';
import { ODOMETRY_TYPE, readPoseReport } from '../../ros/poseMessages';
import { listenTo, whileAwake, whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const UPDATE_PERIOD_MS = 100;
/** Speeds are measured over this long, which averages out a wheel encoder's ticks. */
const SPAN_MS = 250;
const UNHEARD_AFTER_MS = 1500;
const TF_WAIT_MS = 1000;
/** From a connect or a waking: long enough to have tried TF, and then measured by the topic. */
const FIRST_SPEED_MS = 1800;
const TOPIC_THROTTLE_MS = 200;
const STILL_BELOW = { linearMps: 0.01, angularRadps: 0.02 };
const LATE_AFTER_MS = 1000;

export type Odometry =
  | {
      kind: 'moving' | 'still';
      /** Over the ground, in whichever direction. */
      linearMps: number;
      /** Counter-clockwise. */
      angularRadps: number;
      /** In the odometry's own frame. */
      pose: Pose2D;
    }
  /** `isLate`: it is held up on the link, or is still looked for, so the robot may well be moving. */
  | { kind: 'unheard'; isLate: boolean };

const UNHEARD: Odometry = { kind: 'unheard', isLate: false };
const LATE: Odometry = { kind: 'unheard', isLate: true };

/** How long wheels may have turned without this showing it. Zero where nothing more will be heard. */
export function odometryLagMs(odometry: Odometry): number {
  if (odometry.kind === 'unheard') return odometry.isLate ? UNHEARD_AFTER_MS : 0;
  return odometry.kind === 'still' ? SPAN_MS + UPDATE_PERIOD_MS : 0;
}

export const isTelemetryLate = ({ link }: PartContext): boolean =>
  link.telemetryLagMs > LATE_AFTER_MS;

export function odometryTopic({ profile }: PartContext): Subscription {
  return { topic: inNamespace(profile, '/odom'), type: ODOMETRY_TYPE, delivery: 'stream' };
}

/** By the robot's stamps where it has them, since a link delivers in bursts. */
function spanMs(from: Travel, to: Travel): number {
  const stampedMs = from.stampMs !== null && to.stampMs !== null ? to.stampMs - from.stampMs : 0;
  return stampedMs > 0 ? stampedMs : to.heardAtMs - from.heardAtMs;
}

function measure(from: Travel, to: Travel): Odometry {
  const { pose } = to;
  const seconds = spanMs(from, to) / 1000;
  const linearMps = Math.hypot(pose.x - from.pose.x, pose.y - from.pose.y) / seconds;
  const angularRadps = wrapAngle(pose.theta - from.pose.theta) / seconds;
  const isStill =
    linearMps < STILL_BELOW.linearMps && Math.abs(angularRadps) < STILL_BELOW.angularRadps;
  return isStill
    ? { kind: 'still', linearMps: 0, angularRadps: 0, pose }
    : { kind: 'moving', linearMps, angularRadps, pose };
}

/** From TF. The odometry topic is heavier, and is subscribed only while TF has no odometry. */
export function followOdometry(context: PartContext, frames: RobotFrames): Live<Odometry> {
  const { clock } = context;
  const odometry = createLive(UNHEARD);
  const isRecent = (atMs: number): boolean => clock.uptimeMs() - atMs < UNHEARD_AFTER_MS;

  function follow(): Unsubscribe {
    let samples: Travel[] = [];
    let reported: Travel | null = null;
    let stopListening: Unsubscribe | null = null;
    const beganAtMs = clock.uptimeMs();
    const followedMs = (): number => clock.uptimeMs() - beganAtMs;

    function listenToTopic(): Unsubscribe {
      const subscription = { ...odometryTopic(context), throttleMs: TOPIC_THROTTLE_MS };
      return listenTo(context, subscription, (message) => {
        const report = readPoseReport(message);
        if (report) reported = { ...report, heardAtMs: clock.uptimeMs() };
      });
    }

    function newestSample(): Travel | null {
      const travel = frames.robotTravel();
      if (travel && isRecent(travel.heardAtMs)) {
        stopListening?.();
        stopListening = null;
        return travel;
      }
      if (followedMs() >= TF_WAIT_MS) stopListening ??= listenToTopic();
      return reported && isRecent(reported.heardAtMs) ? reported : null;
    }

    function read(): Odometry {
      if (isTelemetryLate(context)) return LATE;
      const newest = newestSample();
      if (newest?.pose.frame !== samples[0]?.pose.frame) samples = [];
      const unheard = followedMs() < FIRST_SPEED_MS ? LATE : UNHEARD;
      if (!newest) return unheard;
      if (newest.heardAtMs !== samples.at(-1)?.heardAtMs) samples.push(newest);
      while (samples[1] && spanMs(samples[1], newest) >= SPAN_MS) samples.shift();
      return spanMs(samples[0]!, newest) >= SPAN_MS ? measure(samples[0]!, newest) : unheard;
    }

    odometry.set(LATE);
    const stopUpdating = clock.every(UPDATE_PERIOD_MS, () => {
      const next = read();
      if (next.kind !== 'still' || odometry.getState().kind !== 'still') odometry.set(next);
    });
    return () => {
      stopUpdating();
      stopListening?.();
    };
  }

  whileConnected(context, () => {
    const stopFollowing = whileAwake(context, follow);
    return () => {
      stopFollowing();
      odometry.set(UNHEARD);
    };
  });

  return odometry;
}
