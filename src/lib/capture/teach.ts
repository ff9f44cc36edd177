/* Building a mission by driving: each waypoint is where the robot stands, with what it sees there. */
import { deletePhotos } from './photoStore';
import {
  type CaptureResult,
  MANUAL_FILING,
  type Photographer,
  type Sighting,
} from './photographer';
import { logError } from '../base/diagnostics';
import type { Pose2D } from '../base/geometry/pose';
import { withDeadline } from '../base/time/waiting';
import { findMission, listMissionSummaries, type MissionSummary, putMission } from '../db/missions';
import type { Storage } from '../db/storage';
import { MAX_LABEL_LENGTH } from '../model/fields';
import {
  type Mission,
  missionContentSchema,
  type MissionStep,
  STEP_DEFAULTS,
  type StepOf,
} from '../model/mission';
import type { CapturedImage, PhotoFlag, PhotoWaypoint } from '../model/photo';
import { inNamespace, type RobotProfile } from '../model/profile';
import { NO_SCALE } from '../model/scale';
import { captureStepsAt, groupSteps } from '../model/stepGroups';
import type { FreshFrame } from '../robot/camera/cameraFrame';
import { poseOf } from '../robot/localization/localization';
import type { Robot } from '../robot/robot';

const FRAME_TIMEOUT_MS = 8000;
const MOST_FRAME_AGE_MS = 300;
/** Nav2 loses about one leg in fourteen to an abort that does not come again. */
const WAYPOINT_RETRIES = 1;

export interface TeachSession {
  /** A mission that does not exist is created with its first waypoint. */
  mission: { id: string; name: string };
  /** The waypoint to teach again. Null adds new ones. */
  waypoint: StepOf<'waypoint'> | null;
  /** Its capture steps, whose cameras are used whichever is in view. */
  captures?: readonly StepOf<'capture'>[];
}

/** Taken at the tap, since the robot can be driven on while the name is typed. */
export interface TaughtPose {
  pose: Pose2D;
  /** The topic in view. */
  topic: string;
  /** By each camera's full topic, with where the robot stood when the frame came. */
  frames: ReadonlyMap<string, Promise<FreshFrame & { pose: Pose2D }>>;
}

export interface Taught {
  waypoint: PhotoWaypoint;
  /** Settles once a photo from each camera is kept, with why any is missing. */
  references: Promise<{ photos: CapturedImage[]; problem: string | null }>;
}

interface TeachingParts {
  robot: Pick<Robot, 'profile' | 'camera' | 'localization'>;
  storage: Storage;
  photographer: Photographer;
}

const cameraOf = (profile: RobotProfile, topic: string): string =>
  inNamespace(profile, topic || profile.imageTopic);

export function missionsToTeach({ robot, storage }: TeachingParts): Promise<MissionSummary[]> {
  return listMissionSummaries(storage.db, robot.profile.id);
}

/** "PI-104" after "PI-103", or else "Waypoint 7". It is none of those that are taken. */
export function nextName(names: readonly string[]): string {
  const [, start, digits, end] = /^(.*?)(\d{1,9})(\D*)$/su.exec(names.at(-1) ?? '') ?? [];
  const canCountOn = digits !== undefined && names.at(-1)!.length < MAX_LABEL_LENGTH;
  const taken = new Set(names);
  for (let step = 1; ; step++) {
    const name = canCountOn
      ? `${start}${String(Number(digits) + step).padStart(digits.length, '0')}${end}`
      : `Waypoint ${names.length + step}`;
    if (!taken.has(name)) return name;
  }
}

export async function offerName(
  { storage }: TeachingParts,
  { mission, waypoint }: TeachSession,
): Promise<string> {
  if (waypoint) return waypoint.label;
  const steps = (await findMission(storage.db, mission.id))?.steps ?? [];
  return nextName(steps.filter(({ type }) => type === 'waypoint').map(({ label }) => label));
}

/** The frame in view serves unless it is old, or from before the robot came to this pose. */
async function frameNow(
  { robot, storage }: TeachingParts,
  topic: string,
  pose: Pose2D,
): Promise<FreshFrame & { pose: Pose2D }> {
  const { camera, localization } = robot;
  const { frame, notice } = camera.view.getState();
  const robotMs = localization.latestStampMs();
  const ageMs = robotMs === null || !frame?.stampMs ? null : Math.abs(robotMs - frame.stampMs);
  const isInView = notice === null && frame?.topic === cameraOf(robot.profile, topic);
  const isFromHere = (frame?.stampMs ?? Infinity) >= (localization.movedAtStampMs() ?? 0);
  if (isInView && isFromHere && (ageMs ?? 0) <= MOST_FRAME_AGE_MS) {
    return { kind: 'frame', frame, isVerifiedFresh: ageMs !== null, isFrozen: false, pose };
  }
  const limits = { timeoutMs: FRAME_TIMEOUT_MS, signals: [] };
  const fresh = await withDeadline(storage.clock, limits, (signal) =>
    camera.takeFresh(topic || robot.profile.imageTopic, signal),
  );
  return { ...fresh, pose: poseOf(localization.estimate.getState()) ?? pose };
}

/** Null where the robot is not localized. */
export function markTaughtPose(
  parts: TeachingParts,
  topic: string,
  captures: TeachSession['captures'] = [],
): TaughtPose | null {
  const { profile, localization } = parts.robot;
  const pose = poseOf(localization.estimate.getState());
  if (!pose) return null;
  const frames = new Map<string, ReturnType<typeof frameNow>>();
  for (const wanted of captures.length > 0 ? captures.map(({ target }) => target) : [topic]) {
    const camera = cameraOf(profile, wanted);
    if (!frames.has(camera)) frames.set(camera, frameNow(parts, wanted, pose));
  }
  return { pose, topic, frames };
}

/** Neither an unreachable waypoint nor a missing photo ends the round: both are listed as misses. */
function newSteps(
  parts: TeachingParts,
  id: string,
  label: string,
  spot: TaughtPose,
): MissionStep[] {
  const { profile } = parts.robot;
  const { waypointTimeoutSec, timeoutSec, retries, settleSec } = STEP_DEFAULTS;
  const waypoint: StepOf<'waypoint'> = {
    id,
    type: 'waypoint',
    label,
    bookmarkId: null,
    pose: spot.pose,
    facesSubject: true,
    timeoutSec: waypointTimeoutSec,
    retries: WAYPOINT_RETRIES,
    onFailure: 'skipWithSteps',
  };
  const capture: StepOf<'capture'> = {
    id: parts.storage.newId(),
    type: 'capture',
    label: '',
    target: cameraOf(profile, spot.topic) === cameraOf(profile, '') ? '' : spot.topic,
    settleSec,
    ...NO_SCALE,
    choices: [],
    timeoutSec,
    retries,
    onFailure: 'skip',
  };
  return [waypoint, capture];
}

function emptyMission(profileId: string, { id, name }: TeachSession['mission']): Mission {
  return {
    id,
    profileId,
    name,
    loop: false,
    carryOnAfterLinkLoss: false,
    usesHome: true,
    updatedAt: 0,
    steps: [],
  };
}

const UNFIT_WORDS: Partial<Record<PhotoFlag, string>> = {
  frozen: 'The camera is frozen: it sent the same picture from somewhere else',
  dark: 'The picture is too dark',
};

/** Every later photo is judged by its reference, so none is better than a wrong one. */
async function keepIfFit(
  { storage, photographer }: TeachingParts,
  sighting: Sighting,
): Promise<CaptureResult> {
  const result = await photographer.keep(sighting);
  if (result.kind !== 'saved') return result;
  const message = result.photo.flags.map((flag) => UNFIT_WORDS[flag]).find(Boolean);
  if (!message) return result;
  await deletePhotos(storage, [result.photo.id]).catch((error: unknown) =>
    logError('storage', 'drop an unfit reference', error),
  );
  return { kind: 'failed', code: 'noImage', message };
}

/** A later capture on the same camera may follow a step that turns it, so a frame serves the first. */
async function keepReferences(
  parts: TeachingParts,
  { frames }: TaughtPose,
  place: { missionId: string; waypoint: PhotoWaypoint },
  captures: readonly StepOf<'capture'>[],
): Taught['references'] {
  const results: (CaptureResult | { kind: 'none'; message: string })[] = [];
  for (const [camera, coming] of frames) {
    const capture = captures.find(({ target }) => cameraOf(parts.robot.profile, target) === camera);
    const step = capture && { stepId: capture.id, stepLabel: capture.label };
    const filing = { ...MANUAL_FILING, ...place, ...step, kind: 'reference' } as const;
    const fresh = await coming;
    results.push(fresh.kind === 'frame' ? await keepIfFit(parts, { ...fresh, filing }) : fresh);
  }
  return {
    photos: results.flatMap((result) => (result.kind === 'saved' ? result.photo : [])),
    problem: results.find((result) => 'message' in result)?.message ?? null,
  };
}

/** A waypoint taught again keeps its id, and so its history. Rejects in words, changing nothing. */
export async function teachWaypoint(
  parts: TeachingParts,
  teachSession: TeachSession,
  label: string,
  spot: TaughtPose,
): Promise<Taught> {
  const { robot, storage } = parts;
  const { pose } = spot;
  const missionId = teachSession.mission.id;
  const id = teachSession.waypoint?.id ?? storage.newId();

  const { number, captures } = await storage.db.write(['missions'], async (sql) => {
    const mission =
      (await findMission(sql, missionId)) ?? emptyMission(robot.profile.id, teachSession.mission);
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
    return { number: group.waypointNumber, captures: captureStepsAt(steps, id) };
  });

  const waypoint = { id, number, label, taughtPose: pose };
  return { waypoint, references: keepReferences(parts, spot, { missionId, waypoint }, captures) };
}
