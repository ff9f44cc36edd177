/* Building a mission by driving: each waypoint is where the robot stands, with what it sees there. */
import { MANUAL_FILING, type Photographer } from './photographer';
import type { Pose2D } from '../base/geometry/pose';
import { withDeadline } from '../base/time/waiting';
import { findMission, putMission } from '../db/missions';
import type { Storage } from '../db/storage';
import {
  type Mission,
  missionContentSchema,
  type MissionStep,
  STEP_DEFAULTS,
  type StepOf,
} from '../model/mission';
import type { PhotoWaypoint } from '../model/photo';
import { inNamespace } from '../model/profile';
import { groupSteps } from '../model/stepGroups';
import type { FreshFrame } from '../robot/camera/camera';
import { poseOf } from '../robot/localization/localization';
import type { Robot } from '../robot/robot';

const FRAME_TIMEOUT_MS = 8000;
/** A frame that is older may be from before the robot stopped. */
const MOST_FRAME_AGE_MS = 300;

export interface TeachSession {
  /** A mission that does not exist is created with its first waypoint. */
  mission: { id: string; name: string };
  /** The waypoint to teach again. Null adds new ones. */
  waypoint: StepOf<'waypoint'> | null;
}

/** Taken at the tap, since the robot can be driven on while the name is typed. */
export interface TaughtPose {
  pose: Pose2D;
  /** The topic in view. */
  topic: string;
  /** With where the robot stood when it came. */
  picture: Promise<FreshFrame & { pose: Pose2D }>;
}

export interface Taught {
  waypoint: PhotoWaypoint;
  /** Settles once its reference photo is kept, or with why it has none. */
  photoProblem: Promise<string | null>;
}

interface TeachingParts {
  robot: Pick<Robot, 'profile' | 'camera' | 'localization'>;
  storage: Storage;
  photographer: Photographer;
}

/** The frame in view serves unless it is old. Null where the robot is not localized. */
export function markTaughtPose(
  { robot, storage }: TeachingParts,
  topic: string,
): TaughtPose | null {
  const { camera, localization } = robot;
  const pose = poseOf(localization.estimate.getState());
  if (!pose) return null;
  const { frame, notice } = camera.view.getState();
  const robotMs = localization.latestStampMs();
  const ageMs = robotMs === null || !frame?.stampMs ? null : Math.abs(robotMs - frame.stampMs);
  const isInView = notice === null && frame?.topic === inNamespace(robot.profile, topic);
  const picture: TaughtPose['picture'] =
    isInView && (ageMs ?? 0) <= MOST_FRAME_AGE_MS
      ? Promise.resolve({ kind: 'frame', frame, isVerifiedFresh: ageMs !== null, pose })
      : withDeadline(
          storage.clock,
          { timeoutMs: FRAME_TIMEOUT_MS, signals: [] },
          async (signal) => ({
            ...(await camera.takeFresh(topic, signal)),
            pose: poseOf(localization.estimate.getState()) ?? pose,
          }),
        );
  return { pose, topic, picture };
}

/** Neither an unreachable waypoint nor a missing picture ends the round: both are listed as misses. */
function newSteps(
  parts: TeachingParts,
  id: string,
  label: string,
  spot: TaughtPose,
): MissionStep[] {
  const { storage } = parts;
  const { profile } = parts.robot;
  const { waypointTimeoutSec, timeoutSec, retries, settleSec } = STEP_DEFAULTS;
  const isUsualTopic =
    inNamespace(profile, spot.topic) === inNamespace(profile, profile.imageTopic);
  const waypoint: StepOf<'waypoint'> = {
    id,
    type: 'waypoint',
    label,
    bookmarkId: null,
    pose: spot.pose,
    facesSubject: true,
    timeoutSec: waypointTimeoutSec,
    retries,
    onFailure: 'skipWithSteps',
  };
  const capture: StepOf<'capture'> = {
    id: storage.newId(),
    type: 'capture',
    label: '',
    target: isUsualTopic ? '' : spot.topic,
    settleSec,
    unit: '',
    low: null,
    high: null,
    timeoutSec,
    retries,
    onFailure: 'skip',
  };
  return [waypoint, capture];
}

function emptyMission(profileId: string, { id, name }: TeachSession['mission']): Mission {
  return { id, profileId, name, loop: false, carryOnAfterLinkLoss: false, updatedAt: 0, steps: [] };
}

/** A waypoint taught again keeps its id, and so its history. Rejects in words, changing nothing. */
export async function teachWaypoint(
  parts: TeachingParts,
  teachSession: TeachSession,
  label: string,
  spot: TaughtPose,
): Promise<Taught> {
  const { robot, storage, photographer } = parts;
  const { pose } = spot;
  const id = teachSession.waypoint?.id ?? storage.newId();

  const { number, capture } = await storage.db.write(['missions'], async (sql) => {
    const mission =
      (await findMission(sql, teachSession.mission.id)) ??
      emptyMission(robot.profile.id, teachSession.mission);
    const steps = teachSession.waypoint
      ? mission.steps.map((step) =>
          step.id === id ? { ...step, label, pose, bookmarkId: null } : step,
        )
      : [...mission.steps, ...newSteps(parts, id, label, spot)];
    const group = groupSteps(steps).find(({ waypoint }) => waypoint?.id === id);
    if (!group) throw new Error(`This waypoint is no longer in “${mission.name}”`);
    const content = missionContentSchema.safeParse({ ...mission, steps });
    if (!content.success) throw new Error(content.error.issues[0]?.message);
    await putMission(sql, { ...mission, ...content.data, updatedAt: storage.clock.now() });
    const own = steps.slice(group.start, group.end);
    return { number: group.waypointNumber, capture: own.find(({ type }) => type === 'capture') };
  });

  const waypoint = { id, number, label, taughtPose: pose };
  const missionId = teachSession.mission.id;
  const filing = {
    ...MANUAL_FILING,
    kind: 'reference',
    missionId,
    stepId: capture?.id ?? null,
    stepLabel: capture?.label ?? '',
    waypoint,
  } as const;
  const photoProblem = spot.picture.then(async (fresh) => {
    const kept = fresh.kind === 'frame' ? await photographer.keep({ ...fresh, filing }) : fresh;
    return 'message' in kept ? kept.message : null;
  });
  return { waypoint, photoProblem };
}
