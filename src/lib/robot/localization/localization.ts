import { watchForLost } from './lostLocalizer';
import { followOdometry, isTelemetryLate, type Odometry } from './odometry';
import { type Finding, findPose, isOnMap, type Uncertainty, uncertaintyOf } from './poseSources';
import { followPoseTopic } from './poseTopic';
import { followFrames, type RobotFrames } from './robotFrames';
import { createRobotTime, type RobotTime } from './robotTime';
import { distanceM, offsetBetween, type Pose2D, type PoseOffset } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import { firstValue } from '../../base/time/waiting';
import { inNamespace } from '../../model/profile';
import { initialPoseMessage, POSE_WITH_COVARIANCE_TYPE } from '../../ros/poseMessages';
import type { Discovery } from '../discovery/discovery';
import { whileAwake, whileConnected } from '../listening';
import type { PartContext } from '../partContext';

const UPDATE_PERIOD_MS = 100;
/** Odometry trembles by less than this on a parked robot. */
const STANDING_STILL: PoseOffset = { distanceM: 0.002, turnRad: 0.002 };
const NEAR_INITIAL_POSE: PoseOffset = { distanceM: 0.5, turnRad: 0.5 };
/** Of that nearness. Within it, a jump to the given pose cannot be told from drift. */
const ALREADY_THERE = 0.1;
/** After a doze, TF has this long to come back before the pose counts as lost. */
const WAKING_MS = 1000;
const RELOCATED: PoseOffset = { distanceM: 0.05, turnRad: 0.05 };
const CONFIRM_WITHIN_MS = 3000;
const NOT_CONNECTED = 'Not connected';

export interface LivePose {
  kind: 'localized';
  pose: Pose2D;
  source: 'tf' | 'poseTopic';
}

export type PoseEstimate =
  | LivePose
  /**
   * `late`: poses arrive, but too long after the robot stood there. `lastPose` is where it was last
   * known, for drawing dimmed and for nothing else.
   */
  | { kind: 'notLocalized' | 'late'; reason: string; lastPose: Pose2D | null };

export interface Localization {
  staticFrames: RobotFrames['statics'];
  /** In the map frame. Changes 10 times a second at most, and not while the robot stands still. */
  estimate: Live<PoseEstimate>;
  uncertainty: Live<Uncertainty | null>;
  /** The localizer itself keeps saying that it does not know where the robot is. */
  isLost: Live<boolean>;
  /** Changes 10 times a second at most, and not while the robot stands still. */
  odometry: Live<Odometry>;
  /** A time on the robot's clock, in ms, no earlier than this call. Null where it is not known. */
  readRobotClock(signal?: AbortSignal): Promise<number | null>;
  /**
   * The newest stamp heard from the robot's odometry, laser or pose. Its clock has passed this, so
   * whatever bears an earlier stamp is old, also where `readRobotClock` cannot prove what is new.
   */
  latestStampMs(): number | null;
  /** The newest stamp as `estimate` last changed. What is older may be from another place. */
  movedAtStampMs(): number | null;
  /** The frames in TF that could be the robot's base, the likeliest first. */
  baseFrameOffers(): string[];
  /** `confirmed` once a pose near this one has come back. */
  setInitialPose(pose: Pose2D): Promise<'confirmed' | 'sent' | 'notSent'>;
}

export function poseOf(estimate: PoseEstimate): Pose2D | null {
  return estimate.kind === 'localized' ? estimate.pose : null;
}

/** With what it takes to put other sensors' data on the map. */
export interface FramedLocalization extends Localization {
  frames: RobotFrames;
  time: RobotTime;
  /** `estimate` is the one from before a doze, and TF has yet to bear it out. */
  isPoseHeld(): boolean;
}

export function hasMoved(limit: PoseOffset, from: Pose2D, to: Pose2D): boolean {
  const offset = offsetBetween(from, to);
  return offset.distanceM > limit.distanceM || offset.turnRad > limit.turnRad;
}

/** The same object where nothing has changed, so that nothing is redrawn. */
function nextEstimate(estimate: PoseEstimate, finding: Finding): PoseEstimate {
  if ('reason' in finding) {
    const lastPose = estimate.kind === 'localized' ? estimate.pose : estimate.lastPose;
    const isSame = estimate.kind === 'notLocalized' && estimate.reason === finding.reason;
    return isSame ? estimate : { kind: 'notLocalized', ...finding, lastPose };
  }
  const isSame =
    estimate.kind === 'localized' &&
    estimate.source === finding.source &&
    !hasMoved(STANDING_STILL, estimate.pose, finding.pose);
  return isSame ? estimate : { kind: 'localized', ...finding };
}

export function createLocalization(
  context: PartContext,
  { discovery }: { discovery: Pick<Discovery, 'topicType' | 'catalog'> },
): FramedLocalization {
  const { profile, link, clock, closed } = context;
  const estimate = createLive<PoseEstimate>({
    kind: 'notLocalized',
    reason: NOT_CONNECTED,
    lastPose: null,
  });
  const uncertainty = createLive<Uncertainty | null>(null);
  const reported = createLive<Pose2D | null>(null);
  const lost = watchForLost(clock);
  const time = createRobotTime(context);
  const frames = followFrames(context, time);
  const odometry = followOdometry(context, frames);
  let reportedUncertainty: Uncertainty | null = null;
  let travelAtReport: Pose2D | null = null;
  let heldUntilMs = -Infinity;
  const isPoseHeld = (): boolean => clock.uptimeMs() < heldUntilMs;
  let movedAtStampMs: number | null = null;
  estimate.subscribe(() => (movedAtStampMs = time.latestStampMs()));

  function movedSinceReportM(): number {
    const travel = frames.robotTravel()?.pose;
    if (!travel) return 0;
    // A latched pose often arrives ahead of the first odometry.
    if (travelAtReport?.frame !== travel.frame) travelAtReport = travel;
    return distanceM(travelAtReport, travel);
  }

  function show(finding: Finding): void {
    estimate.set(nextEstimate(estimate.getState(), finding));
    uncertainty.set('pose' in finding ? reportedUncertainty : null);
  }

  function showLate(finding: Finding): void {
    const before = estimate.getState();
    const wasLocalized = before.kind !== 'notLocalized';
    const shownPose = before.kind === 'localized' ? before.pose : before.lastPose;
    if (!wasLocalized && 'reason' in finding) return show(finding);
    const lastPose = 'pose' in finding ? finding.pose : shownPose;
    const reason = `The pose is ${Math.round(link.telemetryLagMs / 1000)} s late on this link`;
    estimate.set({ kind: 'late', reason, lastPose });
    uncertainty.set(null);
  }

  function update(): void {
    const robotOnMap = frames.robotOnMap();
    // TF is newer than the topic's last message, which must not come back when TF stops.
    if (robotOnMap?.kind === 'found') reported.set(null);
    lost.age(movedSinceReportM());
    const movedM = reported.getState() ? movedSinceReportM() : 0;
    const finding = findPose(profile, { robotOnMap, movedM, reported: reported.getState() });
    if ('reason' in finding && isPoseHeld()) return;
    heldUntilMs = -Infinity;
    if (isTelemetryLate(context)) showLate(finding);
    else show(finding);
  }

  whileConnected(context, () => {
    const stopUpdating = whileAwake(context, (hasDozed) => {
      if (hasDozed) heldUntilMs = clock.uptimeMs() + WAKING_MS;
      return clock.every(UPDATE_PERIOD_MS, update);
    });
    update();
    return () => {
      stopUpdating();
      heldUntilMs = -Infinity;
      reported.set(null);
      reportedUncertainty = null;
      show({ reason: NOT_CONNECTED });
    };
  });

  followPoseTopic(context, {
    discovery,
    isNeeded: () => estimate.getState().kind === 'notLocalized',
    onReport(report) {
      time.note('pose', report.stampMs);
      reportedUncertainty = isOnMap(profile, report.pose) ? uncertaintyOf(report) : null;
      lost.hear(reportedUncertainty?.majorM ?? null);
      travelAtReport = frames.robotTravel()?.pose ?? null;
      reported.set(report.pose);
      const shown = poseOf(estimate.getState());
      if (!shown || hasMoved(RELOCATED, shown, report.pose)) link.isQuiet.set(false);
    },
  });

  async function setInitialPose(given: Pose2D): Promise<'confirmed' | 'sent' | 'notSent'> {
    const topic = inNamespace(profile, profile.initialPoseTopic);
    const message = initialPoseMessage({ ...given, frame: profile.mapFrame });
    const gapTo = (pose: Pose2D | null): number => {
      if (!pose || !isOnMap(profile, pose)) return Infinity;
      const { distanceM, turnRad } = offsetBetween(given, pose);
      return Math.max(distanceM / NEAR_INITIAL_POSE.distanceM, turnRad / NEAR_INITIAL_POSE.turnRad);
    };
    const before = estimate.getState();
    const gapBefore = gapTo(before.kind === 'late' ? before.lastPose : poseOf(before));
    const isAlreadyThere = gapBefore < ALREADY_THERE;
    if (!(await link.publish(topic, POSE_WITH_COVARIANCE_TYPE, message))) return 'notSent';
    const limits = { timeoutMs: CONFIRM_WITHIN_MS, signal: closed };
    const answer = await firstValue<'confirmed'>(clock, limits, (report) => {
      // A pose that was near before proves nothing, unless it has jumped most of the way.
      const considerJump = (now: PoseEstimate): void => {
        if (!isAlreadyThere && gapTo(poseOf(now)) < Math.min(1, gapBefore / 2)) report('confirmed');
      };
      // AMCL answers an initial pose on its topic, where a standing robot is otherwise silent.
      const considerAnswer = (pose: Pose2D | null): void => {
        if (gapTo(pose) < (isAlreadyThere ? 1 : Math.min(1, gapBefore / 2))) report('confirmed');
      };
      considerJump(estimate.getState());
      const cancels = [estimate.subscribe(considerJump), reported.subscribe(considerAnswer)];
      return () => cancels.forEach((cancel) => cancel());
    });
    return answer ?? 'sent';
  }

  const { read: readRobotClock, latestStampMs } = time;
  return {
    estimate,
    uncertainty,
    isLost: lost.isLost,
    odometry,
    readRobotClock,
    latestStampMs,
    movedAtStampMs: () => movedAtStampMs,
    staticFrames: frames.statics,
    baseFrameOffers: frames.baseFrameOffers,
    setInitialPose,
    frames,
    time,
    isPoseHeld,
  };
}
